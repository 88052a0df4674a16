import { openCalendar } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { addTypes } from "./support/schedules";
import { button, shownMonth, swipe, tab, text, title, turnMonths } from "./support/screens";

const leftEdge = async (page) => (await shownMonth(page).boundingBox()).x;

test("a swipe follows the finger and turns the month, by touch or mouse", async ({
  town,
  owner,
  page,
}) => {
  await openCalendar({ town, owner, page });
  const rest = await leftEdge(page);
  await swipe(page, shownMonth(page), -220, () =>
    expect.poll(() => leftEdge(page)).toBeLessThan(rest - 150),
  );
  await expect(title(page)).toHaveText("February 2027");
  await expect.poll(() => leftEdge(page)).toBe(rest);

  await page.mouse.move(80, 250);
  await page.mouse.down();
  await page.mouse.move(320, 250, { steps: 10 });
  await page.mouse.up();
  await expect(title(page)).toHaveText("January 2027");
  await expect.poll(() => leftEdge(page)).toBe(rest);
  await expect(page).toHaveURL(/\/calendar$/);
});

test("the calendar stops 12 months back and 24 ahead, and Today returns", async ({
  town,
  owner,
  page,
}) => {
  await openCalendar({ town, owner, page });
  const rest = await leftEdge(page);
  for (const [turns, name, arrow, drag] of [
    [-12, "January 2026", "Previous month", 220],
    [24, "January 2029", "Next month", -220],
  ]) {
    await turnMonths(page, turns);
    await expect(button(page, arrow)).toBeDisabled();
    await expect.poll(() => leftEdge(page)).toBe(rest);
    await swipe(page, shownMonth(page), drag);
    await expect.poll(() => leftEdge(page)).toBe(rest);
    await expect(title(page)).toHaveText(name);
    await expect(text(page, "unavailable")).toBeHidden();
    await button(page, "Today").click();
    await expect(title(page)).toHaveText("January 2027");
  }
});

test("with reduced motion a month changes without sliding", async ({ town, owner, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openCalendar({ town, owner, page });
  const offsets = await button(page, "Next month").evaluate(async (next) => {
    const strip = document.querySelector("[data-testid=shown-month]").parentElement;
    const seen = new Set([strip.getBoundingClientRect().x]);
    next.click();
    for (let frame = 0; frame < 25; frame++) {
      await new Promise(requestAnimationFrame);
      seen.add(strip.getBoundingClientRect().x);
    }
    return seen.size;
  });
  expect(offsets).toBe(2);
});

test("the swipes come after Today, and the calendar and the list work without them", async ({
  town,
  owner,
  page,
  otherPage,
}) => {
  await addTypes(owner, [{ name: "Cans" }]);
  const fetched = page.waitForEvent("requestfinished", (sent) => sent.url().includes("/gestures-"));
  await town.open(page, owner);
  await fetched;
  await page.context().setOffline(true);
  await tab(page, "Calendar");
  await swipe(page, shownMonth(page), -220);
  await expect(title(page)).toHaveText("February 2027");

  // The download hangs until it is let through.
  const held = [];
  await otherPage.route("**/gestures-*", (route) => void held.push(route));
  await town.open(otherPage, owner);
  await tab(otherPage, "Calendar");
  await button(otherPage, "Next month").click();
  await expect(otherPage.getByTestId("day-2027-02-03")).toBeVisible();
  await tab(otherPage, "Schedules");
  await expect(otherPage.getByRole("button", { name: /^Cans / })).toBeVisible();
  await held[0].continue();
  await tab(otherPage, "Calendar");
  await swipe(otherPage, shownMonth(otherPage), -220);
  await expect(otherPage.getByRole("heading", { name: "March 2027" })).toBeVisible();
});
