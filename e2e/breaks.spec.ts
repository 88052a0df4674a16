import { setBreaks } from "./support/calendar";
import { expect, japan, test } from "./support/fixtures";
import { weekly } from "./support/schedules";
import {
  answer,
  button,
  chips,
  cutOff,
  expectAccessible,
  listRow,
  option,
  reconnect,
  tab,
  text,
} from "./support/screens";

const QUESTION = "Does collection stop at New Year?";
const card = (page) => page.getByRole("region", { name: QUESTION });
const pick = (page, date) => page.getByTestId(`pick-${date}`).click();
const stored = (person) => async () =>
  (await person.call("GET", "/me")).body.household.breakSetting;

test("the card waits for 1 December after Later, and Save closes the year's end", async ({
  town,
  owner,
  page,
}) => {
  /** A jump of months is too far for timers. */
  async function openOn(date) {
    await page.clock.setSystemTime(japan(`${date} 06:00`));
    await page.reload();
    await expect(text(page, "Coming up")).toBeVisible();
  }
  await owner.put({ rules: weekly(5) });
  await owner.put({ name: "Cans", rules: weekly(0) });
  await town.open(page, owner);
  await button(page, "No thanks").click();
  await button(page, QUESTION).click();
  await expect(card(page)).toContainText("Dec 31 – Jan 3");
  await button(page, "Later").click();
  await openOn("2027-11-30");
  await expect(card(page)).toBeHidden();
  await openOn("2027-12-01");
  await expect(card(page)).toBeVisible();

  await openOn("2027-12-31");
  const today = page.getByRole("region", { name: "Today" });
  await expect(chips(page, "Today")).toHaveText(["Burnable"]);
  await expect(button(today, "Check the year-end break")).toBeVisible();
  await expect(page.getByRole("region", { name: "Coming up" })).toContainText(
    "Check the year-end break",
  );
  await button(page, "Save").dblclick();
  await expect(today).toContainText(
    /Nothing to put out today.*No collection during the break: Burnable/,
  );
  await expect(card(page)).toBeHidden();
  await expect.poll(stored(owner)).toMatchObject({ breaks: [{ from: "12-31", to: "01-03" }] });
});

test("the card leaves another member's answer alone, and its own can be taken back", async ({
  town,
  owner,
  page,
}) => {
  const member = await town.newMember(owner);
  await owner.put();
  await town.open(page, owner);
  await button(page, "No thanks").click();
  await button(page, QUESTION).click();
  const theirs = [{ from: "12-29", to: "01-04" }];
  await setBreaks(member, theirs);
  await button(page, "Save").click();
  await expect(text(page, "Already answered on another device")).toBeVisible();
  expect(await stored(owner)()).toMatchObject({ breaks: theirs });

  await setBreaks(member, []);
  await page.reload();
  await button(page, QUESTION).click();
  await button(page, "Collection goes on").click();
  await expect.poll(stored(owner)).toMatchObject({ breaks: [], collectsAtNewYear: true });
  await tab(page, "Schedules");
  await listRow(page, "Breaks").click();
  await expect(page.getByRole("switch")).toBeChecked();
  await page.getByRole("switch").click();
  await expect.poll(stored(owner)).toMatchObject({ collectsAtNewYear: false });
});

test("a member adds, edits and deletes breaks, offline and beside another member", async ({
  town,
  owner,
  page,
}) => {
  const yearEnd = { from: "12-30", to: "01-03" };
  await owner.put();
  await setBreaks(owner, [yearEnd]);
  await town.open(page, await town.newMember(owner));
  await tab(page, "Schedules");
  await listRow(page, "Breaks").click();
  await expectAccessible(page);

  await cutOff(page);
  await button(page, "Add a break").click();
  await option(page, "Once").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Tap a day in the calendar");
  await pick(page, "2027-01-14");
  await pick(page, "2027-01-12");
  await expect(page.getByRole("alert")).toContainText("The last day is before the first");
  await expectAccessible(page);
  await pick(page, "2027-01-18");
  await button(page, "Save").click();
  await expect(listRow(page, "Jan 14 – Jan 18")).toContainText("Once: 2027");
  await reconnect(page);
  const once = { from: "2027-01-14", to: "2027-01-18" };
  await expect.poll(stored(owner)).toMatchObject({ breaks: [yearEnd, once] });
  await expect(text(page, "You are offline")).toBeHidden();

  await listRow(page, "Dec 30 – Jan 3").click();
  await pick(page, "2027-12-29");
  const summer = { from: "08-13", to: "08-15" };
  await setBreaks(owner, [yearEnd, once, summer]);
  await button(page, "Save").click();
  await listRow(page, "Jan 14").click();
  await button(page, "Delete break").click();
  await answer(page, "Delete");
  await expect
    .poll(stored(owner))
    .toMatchObject({ breaks: [{ from: "12-29", to: "01-03" }, summer] });

  await listRow(page, "Aug 13").click();
  await pick(page, "2027-08-12");
  const { id } = (await stored(owner)()).breaks[1];
  await setBreaks(owner, [{ id, from: "08-14", to: "08-16" }]);
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("Breaks: Aug 14 – Aug 16");
  await answer(page, "Cancel");
  await button(page, "Close").click();
  await answer(page, "Keep editing");
  await expect(option(page, "First day Aug 12")).toBeVisible();
  await button(page, "Close").click();
  await answer(page, "Discard");

  await listRow(page, "Aug 14 – Aug 16").click();
  await pick(page, "2027-08-17");
  await expect(text(page, "4 days")).toBeVisible();
});
