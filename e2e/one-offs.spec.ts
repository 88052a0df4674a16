import { openCalendar, setBreaks } from "./support/calendar";
import { change, choose, close, entry, sheet } from "./support/day-sheet";
import { expect, test } from "./support/fixtures";
import { biweekly, monthly, weekly } from "./support/schedules";
import {
  button,
  cutOff,
  dayCell,
  expectAccessible,
  expectDots,
  option,
  reconnect,
  resume,
  tab,
  text,
  turnMonths,
} from "./support/screens";

test("a day is skipped, moved and added offline, and each is undone where it shows", async ({
  town,
  owner,
  page,
}) => {
  await setBreaks(owner, [{ from: "12-31", to: "01-04" }]);
  await openCalendar({ town, owner, page }, [{ name: "Cans", rules: weekly(1) }]);
  await expect(dayCell(page, "2027-01-04")).toHaveCSS("border-style", "dashed");
  await cutOff(page);

  await dayCell(page, "2027-01-18").click();
  await button(page, "Change this day").click();
  await button(page, "Not collected").dblclick();
  await expect(entry(page, "Cans")).toContainText("Not collected");
  await expect(text(sheet(page), "Saved on this device")).toBeInViewport({ ratio: 1 });
  await close(page);

  await change(page, "2027-01-25", "Cans", "Move to another day");
  await expect(page.getByTestId("pick-2027-01-11")).toBeDisabled();
  await expectAccessible(page);
  await page.getByTestId("pick-2027-01-27").click();
  await expect(sheet(page)).toContainText("“Cans” moved to Wed, Jan 27.");
  await expect(button(sheet(page), /^Undo/)).toHaveCount(1);
  await close(page);

  await dayCell(page, "2027-01-04").click();
  await expect(sheet(page)).toContainText(/Dec 31 – Jan 4.*Cans.*No collection during the break/);
  await button(page, "Add a type").click();
  await button(sheet(page), "Cans").click();
  await expect(entry(page, "Cans")).toContainText("One-off collection");
  await expectAccessible(page);
  await close(page);

  await expectDots(page, "2027-01", [4, 11, 27]);
  await expect(page.getByRole("button", { name: /One-off change$/ })).toHaveCount(4);
  await reconnect(page);
  await resume(page);
  await expect.poll(owner.types).toMatchObject([
    {
      addedDates: ["2027-01-04"],
      skippedDates: ["2027-01-18"],
      movedDates: { "2027-01-25": "2027-01-27" },
    },
  ]);

  for (const [date, days] of [
    ["2027-01-18", [4, 11, 18, 27]],
    ["2027-01-27", [4, 11, 18, 25]],
    ["2027-01-04", [11, 18, 25]],
  ]) {
    await dayCell(page, date).click();
    await button(page, "Undo").click();
    await close(page);
    await expectDots(page, "2027-01", days);
  }
  await expect(text(page, "One-off change")).toBeHidden();
  await turnMonths(page, 1);
  await expect(text(page, "Collection break")).toBeHidden();
  await option(page, "Names").click();
  await expectAccessible(page);
  await button(page, "Print").click();
  await expect(sheet(page)).toContainText("February 2027");
  await expectAccessible(page);
});

test("a cycle slips a week at New Year, and goes back from its new day", async ({
  town,
  owner,
  page,
}) => {
  await setBreaks(owner, [{ from: "12-31", to: "01-03" }]);
  await openCalendar({ town, owner, page }, [
    { name: "Paper", rules: biweekly(5, "2026-12-04") },
    { name: "Cloth", rules: biweekly(2, "2027-01-12") },
  ]);
  await change(page, "2027-01-01", "Paper", "Move to another day");
  await page.getByTestId("pick-2027-01-08").click();
  await choose(page, "This and all later ones Jan 8, Jan 22, Feb 5");
  await close(page);
  await expectDots(page, "2027-01", [8, 12, 22, 26]);

  await change(page, "2027-01-12", "Cloth", "Move to another day");
  await page.getByTestId("pick-2027-01-19").click();
  await choose(page, "This and all later ones");
  await button(page, "Undo the move").click();
  await close(page);

  await dayCell(page, "2027-01-08").click();
  await expect(entry(page, "Paper")).toContainText("Cycle moved from Fri, Jan 1");
  await button(page, "Undo").click();
  await choose(page, "Go back to the earlier cycle Jan 15, Jan 29, Feb 12");
  await close(page);
  await expectDots(page, "2027-01", [12, 15, 26, 29]);
  await expect
    .poll(async () => (await owner.types()).map(({ rules }) => rules))
    .toEqual([biweekly(5, "2026-12-04"), biweekly(2, "2027-01-12")]);
});

test("the sheet words a refusal, stops a move that another member overtook, and asks about the year's end", async ({
  town,
  owner,
  page,
}) => {
  await openCalendar({ town, owner, page }, [
    { name: "Cans", rules: weekly(4) },
    { name: "Lamps", rules: [], addedDates: ["2027-01-20"] },
  ]);
  await change(page, "2027-01-20", "Lamps", "Not collected");
  await expect(sheet(page).getByRole("alert")).toContainText("the type’s only date");
  await close(page);

  await change(page, "2027-01-14", "Cans", "Move to another day");
  const [{ id }] = await owner.types();
  await owner.put({ name: "Cans", rules: weekly(4), skippedDates: ["2027-01-14"] }, id);
  await resume(page);
  await expect(sheet(page)).toContainText(/changed on another device.*Cans.*Not collected/);
  await close(page);

  await turnMonths(page, 11);
  await expect(dayCell(page, "2027-12-30")).toHaveAccessibleName(/Cans, Check the year-end break$/);
  await dayCell(page, "2027-12-30").click();
  await expect(entry(page, "Cans")).toContainText("Check the year-end break");
  await button(page, "Enter the year-end break").click();
  await expect(page).toHaveURL(/\/breaks$/);
});

test("a cycle that ends says how far a move reaches, and Today marks both days", async ({
  town,
  owner,
  page,
}) => {
  const rules = [
    { ...biweekly(3, "2026-12-09")[0], until: "2027-01-31" },
    ...biweekly(5, "2027-02-05"),
  ];
  await openCalendar({ town, owner, page }, [{ name: "Paper", rules }]);
  await change(page, "2027-01-06", "Paper", "Move to another day");
  await page.getByTestId("pick-2027-01-13").click();
  await choose(page, "This and later ones until Jan 31 Jan 13, Jan 27, Feb 5");
  await expect(sheet(page)).toContainText("moved to Wed, Jan 13, with later ones until Jan 31.");
  await close(page);

  await tab(page, "Today");
  await expect(page.getByRole("region", { name: "Today" })).toContainText(
    "Cycle moved to Wed, Jan 13: Paper",
  );
  await expect(page.getByRole("region", { name: "Coming up" })).toContainText(
    "Cycle moved from Wed, Jan 6",
  );
});

test("a slip asks about a day that was moved, and its Undo brings the move back", async ({
  town,
  owner,
  page,
}) => {
  await openCalendar({ town, owner, page }, [{ name: "Paper", rules: biweekly(4, "2027-01-07") }]);
  await change(page, "2027-01-21", "Paper", "Move to another day");
  await page.getByTestId("pick-2027-01-07").click();
  await expect(sheet(page)).toContainText("That is already one of its collection days.");
  await button(page, "Back").click();
  await page.getByTestId("pick-2027-01-22").click();
  await choose(page, "Only this one");
  await close(page);

  for (const [answer, days] of [
    ["Not collected on Jan 22", [14, 28]],
    ["Keep Jan 22 as an extra", [14, 22, 28]],
  ]) {
    await change(page, "2027-01-07", "Paper", "Move to another day");
    await page.getByTestId("pick-2027-01-14").click();
    await choose(page, "This and all later ones");
    await choose(page, answer);
    await close(page);
    await expectDots(page, "2027-01", days);

    await dayCell(page, "2027-01-14").click();
    await button(page, "Undo").click();
    await choose(page, "Go back to the earlier cycle");
    await close(page);
    await expectDots(page, "2027-01", [7, 22]);
  }
});

test("a whole day is skipped or moved at once, and undone as one", async ({
  town,
  owner,
  page,
}) => {
  await setBreaks(owner, [{ from: "01-29", to: "01-30" }]);
  await openCalendar({ town, owner, page }, [
    { name: "Cans", rules: monthly(12, 14) },
    { name: "Paper", rules: monthly(12) },
    { name: "Lamps", rules: [], addedDates: ["2027-01-12", "2027-06-01"] },
  ]);
  async function onWholeDay(action) {
    await dayCell(page, "2027-01-12").click();
    await button(page, "Change the whole day").click();
    await choose(page, action);
  }

  await onWholeDay("Nothing is collected");
  await expect(sheet(page)).toContainText("Nothing to put out");
  await button(page, "Undo all").click();
  await close(page);
  await expectDots(page, "2027-01", [12, 12, 12, 14]);

  await onWholeDay("Move everything to another day");
  const day = (number) => page.getByTestId(`pick-2027-01-${number}`);
  await expect(day(11)).toHaveAccessibleName(/Coming of Age Day$/);
  await expect(day(29)).toHaveAccessibleName(/Collection break$/);
  await expect(day(14)).toHaveAccessibleName(/Collection day$/);
  await day(14).click();
  await expect(sheet(page)).toContainText(
    "“Paper, Lamps” moved to Thu, Jan 14. “Cans” goes out then anyway",
  );
  await close(page);
  await expectDots(page, "2027-01", [14, 14, 14]);

  await onWholeDay("Undo all");
  await close(page);
  await expectDots(page, "2027-01", [12, 12, 12, 14]);
});

test("a whole day spares a booked pickup, and names a type that a holiday takes back", async ({
  town,
  owner,
  page,
}) => {
  const movedDates = { "2027-01-11": "2027-01-12" };
  await openCalendar({ town, owner, page }, [
    { name: "Cans", rules: monthly(11), skipHolidays: true, movedDates },
    { name: "Paper", rules: monthly(12) },
    { name: "Sofa", rules: [], addedDates: ["2027-01-12"] },
  ]);
  await dayCell(page, "2027-01-12").click();
  await button(page, "Change the whole day").click();
  await choose(page, "Nothing is collected");
  await expect(sheet(page)).toContainText("“Cans, Paper” skipped on this day. “Sofa” stays");
  await button(page, "Undo all").click();

  await button(page, "Change the whole day").click();
  await choose(page, "Move everything to another day Cans, Paper, Sofa");
  await page.getByTestId("pick-2027-01-11").click();
  await expect(sheet(page)).toContainText(
    "“Paper, Sofa” moved to Mon, Jan 11. “Cans” is back on Mon, Jan 11, when it is not collected.",
  );
});

test("a listed type's added and skipped dates can be undone", async ({ town, owner, page }) => {
  const addedDates = ["2027-01-08", "2027-01-20"];
  await openCalendar({ town, owner, page }, [{ name: "Lamps", rules: [], addedDates }]);
  await dayCell(page, "2027-01-14").click();
  await button(page, "Add a type").click();
  await button(sheet(page), "Lamps").click();
  await expect(sheet(page)).toContainText("“Lamps” added on this day.");
  await button(page, "Undo").click();
  await expect(sheet(page)).toContainText("Nothing to put out");
  await close(page);

  await change(page, "2027-01-20", "Lamps", "Not collected");
  await button(page, "Undo").click();
  await expect(entry(page, "Lamps")).not.toContainText("Not collected");
  await close(page);
  await expectDots(page, "2027-01", [8, 20]);
});

test("the sheet calls no day empty while a type cannot be read", async ({ town, owner, page }) => {
  await openCalendar({ town, owner, page });
  const document = JSON.stringify({ name: "Glass", rules: [{ kind: "lunar" }] });
  await town.db.updateTable("garbage_types").set({ document }).execute();
  await owner.put({ name: "Cans", rules: weekly(1) });
  await resume(page);
  await dayCell(page, "2027-01-14").click();
  await expect(sheet(page)).toContainText("Update the app to see the dates of: Glass");
  await expect(sheet(page)).not.toContainText("Nothing to put out");
});

test("the sheet and its editor return to Today when Today opened them", async ({
  town,
  owner,
  page,
}) => {
  await openCalendar({ town, owner, page }, [{ name: "Cans", rules: weekly(1) }]);
  await tab(page, "Today");
  await page.getByRole("button", { name: /Cans/ }).click();
  await close(page);
  await expect(page).toHaveURL(/\/today$/);

  await page.getByRole("button", { name: /Cans/ }).click();
  await choose(page, "Cans");
  await button(page, "Save").click();
  await expect(page).toHaveURL(/\/today$/);
});

test("a move made unawares replaces another member's, and does not outlive their new pattern", async ({
  town,
  owner,
  page,
}) => {
  const cans = { name: "Cans", rules: weekly(1) };
  await openCalendar({ town, owner, page }, [cans]);
  const [{ id }] = await owner.types();
  async function moveUnawares(from, to, elsewhere) {
    await cutOff(page);
    await town.passTimeUntil(town.now() + 2000);
    await owner.put({ ...cans, ...elsewhere }, id);
    await town.passTimeUntil(town.now() + 2000);
    await change(page, `2027-01-${from}`, "Cans", "Move to another day");
    await page.getByTestId(`pick-2027-01-${to}`).click();
    await close(page);
    await reconnect(page);
    await resume(page);
  }

  const theirs = { movedDates: { "2027-01-18": "2027-01-19" } };
  await moveUnawares(18, 20, theirs);
  await expect(text(page, "You replaced a change")).toContainText("Moved: Jan 18, 2027 → Jan 19");
  await expectDots(page, "2027-01", [4, 11, 20, 25]);
  await button(page, "Put it back").click();
  await expectDots(page, "2027-01", [4, 11, 19, 25]);
  await expect.poll(owner.types).toMatchObject([theirs]);
  await expect(page.getByText(/to review/)).toBeHidden();

  await moveUnawares(25, 27, { rules: monthly(15), movedDates: {} });
  await expect(text(page, "this no longer fits them")).toContainText("Jan 25, 2027 → Jan 27");
  await expectDots(page, "2027-01", [15]);
  await expect(button(page, "Apply again")).toBeHidden();
});
