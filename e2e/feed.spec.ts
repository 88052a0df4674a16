import { readFileSync } from "node:fs";

import { expect, test } from "./support/fixtures";
import { answer, button, expectAccessible, option, tab } from "./support/screens";

test("a link and a saved file give the same calendar, and a chosen language lasts", async ({
  town,
  owner,
  page,
  otherPage,
}) => {
  await owner.put({ name: "びん, 缶" });
  await town.open(page, owner);
  await tab(page, "Settings");
  await button(page, "Calendar feed").click();
  const download = page.waitForEvent("download");
  await button(page, "Save as a file").click();
  expect((await download).suggestedFilename()).toBe("garbage.ics");
  const file = readFileSync(await (await download).path(), "utf8");
  expect(file).toContain("SUMMARY:びん\\, 缶");

  await button(page, "Create link").click();
  const link = await page.getByTestId("feed-link").innerText();
  expect(await (await fetch(link)).text()).toBe(file);
  await expectAccessible(page);

  await town.open(otherPage, owner);
  await town.visit(otherPage, "/feed");
  await expect(otherPage.getByTestId("feed-link")).toHaveText(link);
  await button(otherPage, "End link").click();
  await answer(otherPage, "End");
  await expect(button(otherPage, "Create link")).toBeVisible();
  expect((await fetch(link)).status).toBe(404);

  await town.visit(page, "/settings");
  await page.getByRole("button", { name: /^Language/ }).click();
  await option(page, "日本語").click();
  await expect(page.locator("html")).toHaveAttribute("lang", "ja");
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole("heading", { name: "設定", exact: true })).toBeVisible();
});

test("Settings leads a browser to the calendar's alarms, which the link and the file carry", async ({
  town,
  owner,
  page,
}) => {
  await owner.put();
  await town.open(page, owner);
  await tab(page, "Settings");
  await page.getByRole("button", { name: /^Let your calendar app remind you/ }).click();
  await expect(page.getByRole("switch", { name: "In the morning" })).toBeChecked();
  await page.getByRole("switch", { name: "The evening before" }).click();
  const hour = page.getByRole("group", { name: "Evening alarm" }).getByLabel("Hour");
  await expect(hour.locator("option").first()).toHaveText("12");
  await hour.selectOption("21");
  await button(page, "Create link").click();
  const link = await page.getByTestId("feed-link").innerText();
  expect(new URL(link).search).toBe("?morning=07:00&evening=21:00");
  const feed = await (await fetch(link)).text();
  expect(feed).toContain("BEGIN:VALARM");
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await button(page, "Save as a file").click();
  expect(readFileSync(await (await download).path(), "utf8")).toBe(feed);

  await town.visit(page, "/feed");
  await expect(page.getByTestId("feed-link")).toHaveText(link);
  // Stopped before it leaves the browser for another program.
  await page.evaluate(() =>
    navigation.addEventListener("navigate", (event) => {
      window.opened = event.destination.url;
      event.preventDefault();
    }),
  );
  await button(page, "Subscribe").click();
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toBe(link.replace("http:", "webcal:"));
});
