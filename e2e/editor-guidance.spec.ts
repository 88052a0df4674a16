// What the editor shows about a rule as it is entered: its next dates, hints, and start dates.

import { setBreaks } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { biweekly, monthly } from "./support/schedules";
import {
  button,
  expectPreview,
  listRow,
  openNewType,
  openType,
  option,
  preview,
  save,
  tab,
  text,
  toggle,
} from "./support/screens";
import { tapDays } from "./support/year";

test("the preview follows each tap on a small phone, with years and skipped holidays", async ({
  town,
  owner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await town.open(page, owner);
  await openNewType(page);
  await toggle(page, "Wednesday").click();
  await expectPreview(page, [
    "Wed, Jan 6, Today",
    "Wed, Jan 13",
    "Wed, Jan 20",
    "Wed, Jan 27",
    "Wed, Feb 3",
  ]);

  await option(page, "Nth weekday").click();
  await toggle(page, "5th Monday").click();
  await expectPreview(page, [
    "Mon, Mar 29",
    "Mon, May 31",
    "Mon, Aug 30",
    "Mon, Nov 29",
    "Mon, Jan 31, 2028",
  ]);
  await expect(page.getByRole("listitem").last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("listitem").last()).toContainText("2028");

  await toggle(page, "5th Monday").click();
  await toggle(page, "2nd Monday").click();
  await page.getByRole("switch").click();
  await expectPreview(page, [
    "Mon, Feb 8",
    "Mon, Mar 8",
    "Mon, Apr 12",
    "Mon, May 10",
    "Mon, Jun 14",
  ]);
  const skipped = page.getByRole("note", { name: "Mon, Jan 11 is skipped: Coming of Age Day" });
  await expect(skipped.getByText("Mon, Jan 11")).toHaveCSS("text-decoration-line", "line-through");
});

test("the preview says when a year's holidays are unavailable", async ({ town, owner, page }) => {
  await owner.put({ rules: biweekly(1, "2050-12-19"), skipHolidays: true });
  await town.open(page, owner);
  await openType(page, "Burnable");
  await expect(text(page, "Holidays for 2051 are unavailable")).toBeVisible();
});

test("the preview says why dates are missing, and each change can be undone", async ({
  town,
  owner,
  page,
}) => {
  await setBreaks(owner, [{ from: "2027-01-14", to: "2027-01-15" }]);
  await owner.put(
    { skipHolidays: true, addedDates: ["2027-01-09"], skippedDates: ["2027-01-07"] },
    "t",
  );
  await town.open(page, owner);
  await openType(page, "Burnable");
  await expectPreview(page, [
    "Sat, Jan 9",
    "Mon, Jan 18",
    "Thu, Jan 21",
    "Mon, Jan 25",
    "Thu, Jan 28",
  ]);
  await expect(preview(page).getByRole("note")).toHaveText([
    /Jan 7.*Not collected/,
    /Jan 11.*Coming of Age Day/,
    /Jan 14.*during the break/,
  ]);

  await button(page, "2 exceptions").click();
  await tapDays(page, "2027-01-09", "2027-01-07");
  await button(page, "Back").click();
  await expect(text(page, /exception/)).toBeHidden();
  await save(page);
  await expect
    .poll(async () =>
      (await owner.types()).flatMap(({ addedDates = [], skippedDates = [] }) => [
        ...addedDates,
        ...skippedDates,
      ]),
    )
    .toEqual([]);
});

test("a date at the year end is marked until the household has answered", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({ rules: [{ ...monthly(28, 30)[0], from: "2027-12-29", until: "2028-01-29" }] });
  await town.open(page, owner);
  await tab(page, "Schedules");
  await expect(listRow(page, "Burnable")).toContainText(
    /Next: Thu, Dec 30.*Check the year-end break/,
  );
  await listRow(page, "Burnable").click();
  await expectPreview(page, ["Thu, Dec 30, Check the year-end break", "Fri, Jan 28, 2028"]);
  await expect(preview(page)).toContainText("? Check the year-end break");
});

test("each hint shows only when it applies", async ({ town, owner, page }) => {
  await town.open(page, owner);
  await openNewType(page);
  async function expectHint(hint, action) {
    await expect(text(page, hint)).toBeHidden();
    await action.click();
    await expect(text(page, hint)).toBeVisible();
  }
  await option(page, "Monthly date").click();
  await toggle(page, "Day 28").click();
  await expectHint("A month without that day is skipped", toggle(page, "Day 29"));
  await option(page, "Nth weekday").click();
  await expectHint("“2nd Wednesday” is the one on days 8–14", toggle(page, "2nd Wednesday"));
  await expectHint("A month without a 5th one is skipped", toggle(page, "5th Wednesday"));
  await expectHint("For “2nd & 4th”, use Nth weekday", option(page, "Biweekly"));
  await expectHint("skipped, not moved", page.getByRole("switch"));
});

test("a start date is never moved, and the nearest right ones are offered", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, owner);
  await openNewType(page, "Paper");
  await option(page, "Biweekly").click();
  await option(page, "Tuesday").click();
  await button(page, "Start on Tue, Jan 19").click();
  await option(page, "Friday").click();
  await expect(page.getByLabel("Start date")).toHaveValue("2027-01-19");
  await expect(page.getByRole("alert")).toContainText("Jan 19 is a Tuesday. Choose a Friday.");
  await expect(text(page, "The start date is not on the chosen weekday.")).toBeInViewport();
  await expect(page.getByRole("button", { name: /^Start on/ })).toHaveText([
    "Fri, Jan 15",
    "Fri, Jan 22",
  ]);
  await button(page, "Start on Fri, Jan 22").click();
  await save(page);
  expect((await owner.types())[0].rules).toEqual(biweekly(5, "2027-01-22"));
});

test("another weekday for an old biweekly rule offers the coming dates", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({ rules: biweekly(2, "2025-04-01") });
  await town.open(page, owner);
  await openType(page, "Burnable");
  await option(page, "Friday").click();
  await expect(page.getByRole("button", { name: /^Start on/ })).toHaveText([
    "Fri, Jan 8",
    "Fri, Jan 15",
  ]);
});
