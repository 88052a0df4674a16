// How a person gets about the app, and what they see there.
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { expect } from "./fixtures";

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const tab = (page, name) => page.getByRole("tab", { name }).click();
export const toggle = (scope, name) => scope.getByRole("checkbox", { name, exact: true });
export const option = (scope, name) => scope.getByRole("radio", { name, exact: true });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });
export const listRow = (page, name) => page.getByRole("button", { name: new RegExp(`^${name} `) });
export const card = (page, position) => page.getByRole("group", { name: `Rule ${position}` });
export const title = (page) => page.getByRole("heading", { level: 1 });
export const chips = (page, day) => page.getByRole("region", { name: day }).getByRole("listitem");
export const answer = (page, name) => button(page.getByRole("dialog"), name).click();

export async function openNewType(page, name = "") {
  await tab(page, "Schedules");
  await button(page, "Add garbage type").click();
  await page.getByLabel("Name").fill(name);
}

export async function openType(page, name) {
  await tab(page, "Schedules");
  await listRow(page, name).click();
}

export async function save(page) {
  await button(page, "Save").click();
  await expect(page).toHaveURL(/\/schedules$/);
}

export const preview = (page) => page.getByRole("region", { name: "Next 5 dates" });

export async function expectPreview(page, dates: string[]) {
  const tiles = preview(page).getByRole("listitem");
  await expect
    .poll(() => tiles.evaluateAll((all) => all.map((tile) => tile.ariaLabel)))
    .toEqual(dates);
}

export const shownMonth = (page) => page.getByTestId("shown-month");
export const dayCell = (page, date) => shownMonth(page).getByTestId(`day-${date}`);

export async function turnMonths(page, count: number) {
  for (let turn = 0; turn < Math.abs(count); turn++) {
    await button(page, count > 0 ? "Next month" : "Previous month").click();
  }
}

/** The dots of each day of the month, in order. Every day that is not listed must have none. */
export async function expectDots(page, month: string, days: number[]) {
  await expect(dayCell(page, `${month}-01`)).toBeVisible();
  // Found and read in one step, or a dot that a refresh removes in between would have no day.
  const dotted = () =>
    shownMonth(page).evaluateAll((months) =>
      months
        .flatMap((month) => [...month.querySelectorAll("[data-testid=dot]")])
        .map((dot) => Number(dot.closest("[data-testid^=day-]").dataset.testid.slice(-2))),
    );
  await expect.poll(dotted).toEqual(days);
}

/** A real touch drag. `midway` runs while the finger is still down. */
export async function swipe(page, target, distance: number, midway = async () => {}) {
  const { x, y, width, height } = await target.boundingBox();
  const from = { x: x + width / 2 - distance / 2, y: y + height / 2 };
  const touch = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => touch.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", [from]);
  for (let step = 1; step <= 10; step++)
    await send("touchMove", [{ ...from, x: from.x + (distance * step) / 10 }]);
  await midway();
  await send("touchEnd", []);
}

const AXE = readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8");

export async function expectAccessible(page, screen = undefined) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  // Every rule runs. `resultTypes` only spares the description of each element that passes.
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ["violations"] })).violations,
  );
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      screen,
    )
    .toEqual([]);
}

export const cutOff = (page) => page.route("**/api/**", (route) => route.abort());
export const reconnect = (page) => page.unroute("**/api/**");

/** The user leaves the app and comes back. */
export const resume = (page) =>
  page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
