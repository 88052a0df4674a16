import { TYPE_COLORS } from "@garbage/recurrence";

import { expect, japan, test } from "./support/fixtures";
import { addTypes, biweekly, monthly, nth, sameDayTypes, weekly } from "./support/schedules";
import {
  answer,
  button,
  card,
  dayCell,
  expectDots,
  expectPreview,
  listRow,
  openNewType,
  openType,
  option,
  save,
  tab,
  text,
  toggle,
} from "./support/screens";

test("one to four rule cards keep every pattern's input, and save only the chosen one's", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, owner);
  await openNewType(page, "Mixed");
  await expect(button(page, "Remove rule 1")).toBeHidden();
  await toggle(page, "Saturday").click();
  await option(page, "Monthly date").click();
  await toggle(page, "Day 15").click();
  await toggle(page, "Day 1").click();
  await expect(card(page, 1)).toContainText("1st & 15th of the month");
  await option(page, "Weekly").click();
  await expect(toggle(page, "Saturday")).toBeChecked();
  await option(page, "Monthly date").click();

  for (let added = 0; added < 3; added++) await button(page, "Add another rule").click();
  await expect(button(page, "Add another rule")).toBeHidden();
  await toggle(card(page, 3), "Sunday").click();
  await expect(text(page, "An unfinished rule is left out.")).toBeVisible();
  await button(page, "Remove rule 4").click();
  await button(page, "Remove rule 2").click();
  await save(page);
  expect((await owner.types())[0].rules).toEqual([...monthly(1, 15), ...weekly(0)]);
});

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

test("Save shows every error, moves to the first, and cuts no text off", async ({
  town,
  owner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await town.open(page, owner);
  await openNewType(page);
  await page.getByLabel("Note").fill("あ".repeat(201));
  await expect(text(page, "201/200")).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText([
    "Enter a name",
    "Choose at least one weekday",
    "Shorten this to 200 characters",
  ]);
  await expect(page.getByLabel("Name")).toBeFocused();

  const keyboard = await page.context().newCDPSession(page);
  const reading = "ぷらすちっくせいようきほうそうとぺっとぼとる";
  await keyboard.send("Input.imeSetComposition", {
    text: reading,
    selectionStart: 22,
    selectionEnd: 22,
  });
  await expect(page.getByLabel("Name")).toHaveValue(reading);
  await keyboard.send("Input.insertText", { text: "プラスチック製容器包装とペットボトル" });
  await expect(text(page, "18/20")).toBeVisible();

  await toggle(page, "Monday").click();
  await button(page, "Save").click();
  await expect(text(page, "Shorten this to 200 characters")).toBeInViewport();
  expect(await owner.types()).toEqual([]);
});

test("a new type starts on an unused colour, and a double tap on Save makes one", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, [{ name: "Red" }, { name: "Green", color: TYPE_COLORS[2] }]);
  await town.open(page, owner);
  await openNewType(page, "Cans");
  await expect(option(page, "Blue")).toBeChecked();
  await toggle(page, "Monday").press("Space");
  await button(page, "Save").dblclick();
  await expect(page.getByRole("heading", { name: "Schedules" })).toBeVisible();
  await expect(listRow(page, "Cans")).toHaveCount(1);
  await expect.poll(owner.types).toHaveLength(3);
});

test("leaving a changed form asks first, by the close button or the browser's Back", async ({
  town,
  owner,
  page,
}) => {
  await owner.put();
  await town.open(page, owner);
  await openType(page, "Burnable");
  await toggle(page, "Monday").click();
  await toggle(page, "Monday").click();
  await button(page, "Close").click();
  await listRow(page, "Burnable").click();

  await page.getByLabel("Name").fill("Changed");
  await page.evaluate(() => history.back());
  await answer(page, "Keep editing");
  await expect(page.getByLabel("Name")).toHaveValue("Changed");
  await button(page, "Close").click();
  await answer(page, "Discard");
  await expect(listRow(page, "Burnable")).toBeVisible();
  await expect(page).toHaveURL(/\/schedules$/);
});

test("Delete confirms, and a link to the deleted type says so", async ({ town, owner, page }) => {
  await owner.put({}, "burnable");
  await town.open(page, owner);
  await openType(page, "Burnable");
  await button(page, "Delete garbage type").click();
  await answer(page, "Cancel");
  await button(page, "Delete garbage type").click();
  await answer(page, "Delete");
  await expect(text(page, "Add your first garbage type")).toBeVisible();
  await expect.poll(owner.types).toEqual([]);
  await town.visit(page, "/schedule/burnable");
  await expect(text(page, "This garbage type was deleted")).toBeVisible();
});

test("a refused save shows a toast and keeps the form; at 30 types + explains the limit", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, sameDayTypes(29, weekly(1)));
  await town.open(page, owner);
  await openNewType(page, "One too many");
  await toggle(page, "Friday").click();
  await owner.put({ name: "Thirtieth" });
  await town.passTimeUntil(japan("2027-01-06 06:02"));
  await expect(page.getByText("Thirtieth").first()).toBeAttached();
  await button(page, "Save").click();
  await expect(text(page, "A household can have 30 garbage types")).toBeVisible();
  await expect(page.getByLabel("Name")).toHaveValue("One too many");

  await button(page, "Close").click();
  await answer(page, "Discard");
  await button(page, "Add garbage type").click();
  await expect(page.getByRole("dialog")).toContainText("Delete one to add another");
});

test("a refresh never touches an open form", async ({ town, owner, page }) => {
  await owner.put({ rules: nth(3, 2) }, "t");
  await town.open(page, owner);
  await openType(page, "Burnable");
  await page.getByLabel("Name").fill("Mine");
  await owner.put({ name: "Theirs" }, "t");
  await town.passTimeUntil(japan("2027-01-06 06:02"));
  await expect(page.getByText("Theirs").first()).toBeAttached();
  await expect(page.getByLabel("Name")).toHaveValue("Mine");
  await expect(toggle(page, "2nd Wednesday")).toBeChecked();
  await button(page, "Save").click();
  await answer(page, "Replace");
  await expect.poll(owner.types).toMatchObject([{ name: "Mine", rules: weekly(1, 4) }]);
});

test.describe("in Japanese", () => {
  test.use({ locale: "ja-JP" });

  // A district of Kamagaya, as published by the 5374-kamagaya project (MPL-2.0).
  const LEAFLET = [
    ["燃やすごみ", "毎週", ["月曜日", "水曜日", "金曜日"], "毎週月・水・金曜"],
    ["プラスチック製容器包装", "毎週", ["土曜日"], "毎週土曜"],
    ["ペットボトル", "毎週", ["土曜日"], "毎週土曜"],
    ["燃やさないごみ", "第〇△曜日", ["第2火曜日", "第4火曜日"], "第2・第4火曜"],
    ["資源になるもの", "毎週", ["月曜日"], "毎週月曜"],
  ];

  test("a real district's leaflet gives the right month", async ({ town, owner, page }) => {
    await town.open(page, owner);
    for (const [name, pattern, days, summary] of LEAFLET) {
      await button(page, "ごみの種類を追加").click();
      await page.getByLabel("名前").fill(name);
      await option(page, pattern).click();
      for (const day of days) await toggle(page, day).click();
      await button(page, "保存").click();
      await expect(listRow(page, name)).toContainText(summary);
    }
    await tab(page, "カレンダー");
    await button(page, "次の月").click();
    const weeks = [0, 7, 14, 21].flatMap((week) => [1, 1, 3, 5, 6, 6].map((day) => day + week));
    await expectDots(
      page,
      "2027-02",
      [...weeks, 9, 23].sort((a, b) => a - b),
    );
    await expect(dayCell(page, "2027-02-23")).toHaveAccessibleName(
      "2027年2月23日 火曜日、天皇誕生日、燃やさないごみ",
    );
    await expect(dayCell(page, "2027-02-08")).toHaveAccessibleName(
      "2027年2月8日 月曜日、燃やすごみ、資源になるもの",
    );
  });
});
