import { TYPE_COLORS } from "@garbage/recurrence";

import { expect, japan, test } from "./support/fixtures";
import { addTypes, monthly, nth, sameDayTypes, weekly } from "./support/schedules";
import {
  answer,
  button,
  card,
  dayCell,
  expectDots,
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
