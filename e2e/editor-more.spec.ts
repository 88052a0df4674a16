// What towns publish around the four patterns, entered as their residents would.
import { plusDays } from "@garbage/recurrence";

import { expect, test } from "./support/fixtures";
import { biweekly, monthly, nth, weekly } from "./support/schedules";
import {
  answer,
  button,
  card,
  expectAccessible,
  expectPreview,
  listRow,
  openNewType,
  openType,
  option,
  preview,
  save,
  text,
  toggle,
} from "./support/screens";
import { tapDays } from "./support/year";

const limit = (scope, name) => scope.getByRole("switch", { name });

test("a season, a last weekday, a longer cycle and a period are all under More", async ({
  town,
  owner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await town.open(page, owner);
  await openNewType(page);
  await expect(toggle(page, "Monday")).toBeInViewport({ ratio: 1 });
  await button(page, "Call it Burnable 燃やすごみ").click();
  await expect(page.getByRole("group", { name: "Common types" })).toBeHidden();

  await option(page, "Nth weekday").click();
  await expect(toggle(page, "Last Friday")).toBeHidden();
  await expect(limit(page, "Only in certain months")).toBeHidden();
  await button(page, "More").click();
  await expect(limit(page, "Only in certain months")).toBeInViewport();
  await toggle(page, "Last Friday").click();
  await limit(page, "Only in certain months").click();
  for (const month of ["April", "May", "June"]) await toggle(page, month).click();
  await expect(card(page, 1)).toContainText("Last Fri, Apr–Jun");
  await expectAccessible(page);

  await button(page, "Add another rule").click();
  await option(card(page, 2), "Biweekly").click();
  await option(card(page, 2), "Tuesday").click();
  await button(card(page, 2), "More").click();
  await option(page, "Every 3 weeks").click();
  await button(page, "Start on Tue, Jan 26").click();
  await limit(card(page, 2), "Until a date").click();
  await page.getByLabel("Last day").fill("2027-03-01");
  await expectPreview(page, [
    "Tue, Jan 26",
    "Tue, Feb 16",
    "Fri, Apr 30",
    "Fri, May 28",
    "Fri, Jun 25",
  ]);
  await save(page);
  await expect(listRow(page, "Burnable")).toContainText(
    "Last Fri, Apr–Jun; Every 3 weeks on Tue, until Mar 1",
  );
  await expect.poll(owner.types).toMatchObject([
    {
      name: "Burnable 燃やすごみ",
      rules: [
        { ...nth(5, -1)[0], months: [4, 5, 6] },
        { ...biweekly(2, "2027-01-26")[0], everyWeeks: 3, until: "2027-03-01" },
      ],
    },
  ]);
});

test("limits that leave no date are errors, also when More was folded", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({ rules: monthly(31) });
  await town.open(page, owner);
  await openType(page, "Burnable");
  await button(page, "More").click();
  await limit(page, "Only in certain months").click();
  await button(page, "More").click();
  await button(page, "Save").click();
  await expect(text(page, "Choose at least one month")).toBeInViewport();
  await toggle(page, "June").click();
  await expect(page.getByRole("alert")).toContainText("These months never have that day");
  await limit(page, "Only in certain months").click();

  await limit(page, "From a date").click();
  await page.getByLabel("First day").fill("2027-04-01");
  await limit(page, "Until a date").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Choose a date, or switch this off");
  await page.getByLabel("Last day").fill("2027-03-31");
  await expect(page.getByRole("alert")).toContainText("The last day is before the first");
  await page.getByLabel("Last day").fill("2027-05-30");
  await expect(page.getByRole("alert")).toContainText("The rule has no date in this period");
  await page.getByLabel("Last day").fill("2027-08-01");
  await expectPreview(page, ["Mon, May 31", "Sat, Jul 31"]);
  await expect(preview(page)).toContainText("Last date: Sat, Jul 31");
});

test("new days from 1 April take five taps, and alter no day before it", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({ rules: weekly(1, 4) });
  await town.open(page, owner);
  await openType(page, "Burnable");
  await button(page, "More").click();
  await button(page, "New days from Apr 1").click();
  await toggle(card(page, 2), "Tuesday").click();
  await toggle(card(page, 2), "Friday").click();
  await expect(text(page, "First collection: Fri, Apr 2")).toBeInViewport();
  await save(page);
  await expect
    .poll(async () => (await owner.types())[0].rules)
    .toEqual([
      { ...weekly(1, 4)[0], until: "2027-03-31" },
      { ...weekly(2, 5)[0], from: "2027-04-01", takesOver: true },
    ]);

  await listRow(page, "Burnable").click();
  await button(card(page, 1), "More").click();
  await expect(button(page, "New days from Apr 1")).toBeHidden();
  await button(page, "Other").click();
  await page.getByTestId("pick-2027-01-12").click();
  await toggle(card(page, 2), "Saturday").click();
  await expectPreview(page, [
    "Thu, Jan 7, Tomorrow",
    "Mon, Jan 11",
    "Sat, Jan 16",
    "Sat, Jan 23",
    "Sat, Jan 30",
  ]);
});

test("saved new days follow their date, and removing them lets the old days go on", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({
    rules: [
      { ...weekly(1)[0], until: "2027-03-31" },
      { ...weekly(2)[0], from: "2027-04-01", takesOver: true },
    ],
  });
  await town.open(page, owner);
  await openType(page, "Burnable");
  await button(card(page, 2), "More").click();
  await page.getByLabel("First day").fill("2027-05-01");
  await expect(card(page, 1)).toContainText("until Apr 30");
  await button(page, "Remove rule 2").click();
  await save(page);
  await expect.poll(async () => (await owner.types())[0].rules).toEqual(weekly(1));
});

test("a new pattern that strands a moved day is saved only once that day is decided", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({ rules: weekly(2), movedDates: { "2027-01-12": "2027-01-13" } });
  await town.open(page, owner);
  await openType(page, "Burnable");
  await toggle(page, "Friday").click();
  await toggle(page, "Tuesday").click();
  await expectPreview(page, [
    "Fri, Jan 8",
    "Fri, Jan 15",
    "Fri, Jan 22",
    "Fri, Jan 29",
    "Fri, Feb 5",
  ]);
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Wed, Jan 13, moved from Tue, Jan 12");
  await button(page, "Keep as extra").click();
  await expectPreview(page, [
    "Fri, Jan 8",
    "Wed, Jan 13",
    "Fri, Jan 15",
    "Fri, Jan 22",
    "Fri, Jan 29",
  ]);
  await save(page);
  await expect.poll(owner.types).toMatchObject([{ rules: weekly(5), addedDates: ["2027-01-13"] }]);
  expect((await owner.types())[0].movedDates ?? {}).toEqual({});
});

test("a few listed dates are picked in the year view, and can be duplicated", async ({
  town,
  owner,
  page,
}) => {
  const dates = ["2027-01-23", "2027-02-08"];
  await town.open(page, owner);
  await openNewType(page, "Glass");
  await button(page, "More").click();
  await button(page, "No fixed pattern? Pick dates").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Pick at least one date");
  await tapDays(page, ...dates);
  await page.goBack();
  await expect(preview(page)).toContainText("Last date: Mon, Feb 8");
  await expect(button(page, "2 picked dates")).toBeVisible();
  await save(page);

  await listRow(page, "Glass").click();
  await page.getByLabel("Note").fill("Rinse");
  await button(page, "Duplicate").click();
  await answer(page, "Discard");
  await expect(page.getByRole("heading", { name: "New type" })).toBeVisible();
  await page.getByLabel("Name").fill("ＧＬＡＳＳ");
  await expect(text(page, "Another type already has this name")).toBeVisible();
  await page.getByLabel("Name").fill("Cans");
  await expect(text(page, "Another type already has this name")).toBeHidden();
  await save(page);
  await expect.poll(owner.types).toMatchObject([
    { name: "Glass", rules: [], addedDates: dates },
    { name: "Cans", rules: [], addedDates: dates },
  ]);
});

test("a full type makes room from its past", async ({ town, owner, page }) => {
  const addedDates = Array.from({ length: 400 }, (_, turn) => plusDays("2025-12-31", turn * 3));
  await owner.put({ addedDates });
  await town.open(page, owner);
  await openType(page, "Burnable");
  await button(page, "Whole year").click();
  await tapDays(page, "2027-01-08");
  await expect(text(page, "what ended before Jan 1, 2026 was taken out")).toBeVisible();
  await tapDays(page, "2027-01-09");
  await expect(text(page, "A list can hold 400 dates")).toBeVisible();
  await save(page);
  await expect
    .poll(async () => (await owner.types())[0].addedDates)
    .toEqual([...addedDates.slice(1), "2027-01-08"].sort());
});

test("a common name brings its kind's colour, unless one has been chosen", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, owner);
  await openNewType(page);
  await button(page, "Call it Plastic プラスチック").click();
  await expect(option(page, "Yellow")).toBeChecked();
  await option(page, "Purple").click();
  await page.getByLabel("Name").fill("");
  await button(page, "Call it Cans 缶").click();
  await expect(option(page, "Purple")).toBeChecked();
});
