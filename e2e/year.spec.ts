// Copying a paper calendar in the year view.
import { occurrencesBetween } from "@garbage/recurrence";

import { expect, test } from "./support/fixtures";
import { clippedAtDoubleSize } from "./support/large-text";
import { biweekly, weekly } from "./support/schedules";
import {
  answer,
  button,
  expectAccessible,
  openNewType,
  option,
  save,
  text,
} from "./support/screens";
import { smallMonth, tapDays, yearDay, yearFooter } from "./support/year";

test("a few taps give the year, its break and its slip, and the next types follow", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, owner);
  await openNewType(page, "Cans");
  await button(page, "Copy a calendar").click();
  await tapDays(page, "2026-04-08", "2026-04-22");
  await expect(yearFooter(page)).toContainText("Is it collected on Wed, May 6?");
  await expect(yearDay(page, "2026-05-13")).toHaveAccessibleName(/Suggested/);
  await expect(yearDay(page, "2026-05-13")).not.toBeChecked();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("Save only 2 days?");
  await answer(page, "Keep editing");

  await option(page, "Year").click();
  await button(page, "No: 2nd & 4th Wed").click();
  await expect(smallMonth(page, "2026-05")).toHaveAccessibleName("May 2026: 13, 27");
  await button(page, "Undo").click();
  await button(page, "Yes: Every other Wed").click();
  await tapDays(page, "2026-12-30");
  await button(page, "Use: New Year break").click();
  await tapDays(page, "2027-01-06");
  await button(page, "Use: Cycle slips to Jan 6").click();
  await expect(yearFooter(page)).toContainText("26 days · 2 exceptions");
  await button(page, "Save and next type").click();

  await expect(yearFooter(page)).toContainText("Same days as Cans");
  await button(page, "Use, save and next type").click();
  await expect(text(page, "Enter a name")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Glass");
  await button(page, "Save and next type").dblclick();

  await button(page, "Call it Burnable 燃やすごみ").click();
  await tapDays(page, "2026-04-02", "2026-04-06");
  await button(page, "Use: Mon & Thu").click();
  await option(page, "Year").click();
  await expect(smallMonth(page, "2026-12")).toHaveAccessibleName(/24, 28$/);
  await save(page);

  const slipped = {
    rules: biweekly(3, "2026-04-08"),
    slips: { "2026-12-30": { to: "2027-01-06" } },
    knownUntil: "2027-03-31",
  };
  await expect
    .poll(owner.types)
    .toMatchObject([
      { name: "Cans", ...slipped },
      { name: "Glass", ...slipped },
      { rules: weekly(1, 4) },
    ]);
  await expect(text(page, "Dec 30, 2026 – Jan 3, 2027")).toBeVisible();
});

test("next year's dates move the end on, as far as they were entered", async ({
  town,
  owner,
  page,
}) => {
  const lastYear = {
    rules: [],
    addedDates: ["2027-02-10", "2027-03-10"],
    knownUntil: "2027-03-31",
  };
  await owner.put({ name: "Glass", ...lastYear }, "glass");
  await owner.put({ name: "Burnable" });
  await owner.put({ name: "Cans", ...lastYear });
  await town.open(page, owner);
  await town.visit(page, "/schedule/glass?year=2027-04-01");
  await tapDays(page, "2027-04-16", "2027-05-11");
  await expect(yearFooter(page)).toContainText("Known until May 11, 2027");
  await option(page, "Year").click();
  await button(page, "Clear").click();
  await expect(text(page, "Known until")).toBeHidden();
  await button(page, "Complete until Mar 31, 2028").click();
  await button(page, "Save and next type").click();

  await expect(page.getByRole("heading", { name: "Cans" })).toBeVisible();
  await tapDays(page, "2027-04-06");
  await button(page, "Use: Every Tue").click();
  await save(page);
  await expect
    .poll(async () => (await owner.types()).map(({ knownUntil }) => knownUntil))
    .toEqual(["2028-03-31", undefined, "2028-03-31"]);
  const [, , cans] = await owner.types();
  expect(occurrencesBetween(cans, "2027-01-01", "2027-04-15", new Set())).toEqual([
    ...lastYear.addedDates,
    "2027-04-06",
    "2027-04-13",
  ]);
});

for (const [locale, colorScheme, year] of [
  ["en-US", "light", "Year"],
  ["ja-JP", "dark", "年"],
] as const) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 568 } });

    test("the year view is accessible on a small phone, and at 200% text", async ({
      town,
      owner,
      page,
    }) => {
      await town.open(page, owner);
      for (const showsYear of [false, true]) {
        await town.visit(page, "/schedule/new?year=2026-04-01");
        await tapDays(page, "2026-04-01", ...(showsYear ? ["2026-04-15"] : []));
        if (showsYear) await option(page, year).click();
        await expectAccessible(page);
        expect(await clippedAtDoubleSize(page.getByRole("main"), 20)).toEqual([]);
      }
    });
  });
}
