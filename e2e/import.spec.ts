import { readFileSync, readdirSync, writeFileSync } from "node:fs";

import { expect, test } from "./support/fixtures";
import { addTypes, nth, sameDayTypes, weekly } from "./support/schedules";
import {
  answer,
  button,
  dayCell,
  expectAccessible,
  expectDots,
  listRow,
  tab,
  text,
  toggle,
} from "./support/screens";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const OPEN = "Import from your town's leaflet";
const BUNDLES = "dist/web/_expo/static/js/web";
const READER = readdirSync(BUNDLES).filter(
  (name) => name.endsWith(".js") && readFileSync(`${BUNDLES}/${name}`, "utf8").includes("vevent"),
);

const copy = (page, words) => page.evaluate((value) => navigator.clipboard.writeText(value), words);
const namesOf = async (person) => (await person.types()).map(({ name }) => name);

async function paste(page, words) {
  await copy(page, words);
  await button(page, /^(Paste copied text|コピーした文字を貼り付け)$/).click();
}

async function chooseFile(page, content) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, /^(Choose a file|ファイルを選ぶ)$/).click();
  // A large buffer is slow to reach the browser, and a path is not.
  const path = test.info().outputPath("town");
  writeFileSync(path, content);
  await (await chooser).setFiles(path);
}

async function openImport(page, [schedules, open] = ["Schedules", OPEN]) {
  await tab(page, schedules);
  await button(page, open).click();
}

test("three taps lead from copied text to the calendar, offline too, and one takes it back", async ({
  town,
  owner,
  page,
}) => {
  expect(READER).toHaveLength(1);
  expect(readFileSync("dist/web/index.html", "utf8")).not.toContain(READER[0]);
  const fetched = page.waitForEvent("requestfinished", (sent) => sent.url().endsWith(READER[0]));
  await town.open(page, owner);
  await fetched;
  await page.route("**/*", (route) => route.abort());

  await button(page, OPEN).click();
  await paste(page, "Burnable: Mon and Thu\nCans: 2nd and 4th Wed\nNo collection Dec 31 - Jan 3");
  await expect(listRow(page, "Cans")).toContainText("2nd & 4th WedNext: Wed, Jan 13 · Wed, Jan 27");
  await expectAccessible(page);
  await button(page, "Save").dblclick();
  await expectDots(page, "2027-01", [4, 7, 11, 13, 14, 18, 21, 25, 27, 28]);

  await page.unroute("**/*");
  await town.passTimeUntil(town.now() + 60_000);
  await expect.poll(() => namesOf(owner)).toEqual(["Burnable", "Cans"]);
  await expectAccessible(page);
  await button(page, "Undo").click();
  await expect(text(page, "The import is undone.")).toBeVisible();
  await expect.poll(() => namesOf(owner)).toEqual([]);
});

test("what cannot be read is explained, and an unfinished rule opens half filled in", async ({
  town,
  owner,
  page,
}) => {
  await page.route(`**/${READER[0]}`, (route) => route.abort());
  await town.open(page, owner);
  await button(page, OPEN).click();
  await paste(page, "Burnable: Mon and Thu\nGlass: every other Saturday\nPaper: Tue");
  await expect(text(page, "has not been downloaded yet")).toBeVisible();
  await page.unroute(`**/${READER[0]}`);

  const large = "x".repeat(3_000_000);
  await chooseFile(page, large);
  await expect(text(page, "more than 2 MB")).toBeVisible();
  await chooseFile(
    page,
    Array.from(
      { length: 101 },
      (_, at) => `${String.fromCodePoint(0x9b00 + at)}ごみ 毎週月曜`,
    ).join("\n"),
  );
  await expect(text(page, "more than 100 garbage types")).toBeVisible();
  await chooseFile(page, `%PDF-1.7 ${large.repeat(7)}`);
  await expect(text(page, "more than 20 MB")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Read this text").click();
  await expect(text(page, "It does not say which weeks")).toBeVisible();
  await expectAccessible(page);
  await toggle(page, "Import Paper").click();
  await button(page, "Finish line 2 in the editor").click();
  await expect(page.getByLabel("Name")).toHaveValue("Glass");
  await page.getByLabel("Start date").fill("2027-01-16");
  await page.goBack();
  await answer(page, "Keep editing");
  await button(page, "Done").click();
  await expect(listRow(page, "Glass")).toContainText("Next: Sat, Jan 16 · Sat, Jan 30");
  await expect(text(page, "to check")).toBeHidden();

  await page.goBack();
  await answer(page, "Keep editing");
  expect(await namesOf(owner)).toEqual([]);
  await button(page, "Save").click();
  await expect.poll(() => namesOf(owner)).toEqual(["Burnable", "Glass"]);
});

test("a re-import shows what differs, holds to 30 types, and is undone around another member's edit", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, [
    { name: "Burnable", rules: weekly(1), note: "Drain", skippedDates: ["2027-01-18"] },
    { name: "Cans", rules: nth(3, 2) },
    ...sameDayTypes(28, nth(0, 5)),
  ]);
  const member = await town.newMember(owner);
  await town.open(page, owner);
  await openImport(page);
  await paste(page, "burnable: Mon and Thu\nCans: 2nd Wed\nPaper: Tue");
  await expect(listRow(page, "Burnable")).toContainText(/Changed.*one-off changes: Mon, Jan 18/);
  await expect(listRow(page, "Cans")).toContainText("Unchanged");
  await expect(text(page, "Leave out or delete 1.")).toBeVisible();
  await expect(button(page, "Save")).toBeHidden();
  await button(page, "Delete Type 1").click();
  await button(page, "Save").click();
  await expect.poll(async () => (await namesOf(owner)).at(-1)).toBe("Paper");

  const [burnable] = await member.types();
  expect(burnable).toMatchObject({ name: "Burnable", note: "Drain", rules: weekly(1, 4) });
  const updatedAt = new Date(town.now()).toISOString();
  await member.put({ ...burnable, rules: weekly(2, 5), updatedAt }, burnable.id);
  await button(page, "Undo").click();
  await expect(page.getByRole("dialog")).toContainText("left as it is now: “Burnable”");
  await answer(page, "Undo");
  await expect.poll(() => namesOf(owner)).toContain("Type 1");
  expect(await namesOf(owner)).not.toContain("Paper");
  expect((await owner.types())[0].rules).toEqual(weekly(2, 5));
});

test("after a move, next year's leaflet replaces everything from today, and can be undone", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, [
    { name: "缶", rules: weekly(3), note: "By the old shop" },
    { name: "Glass", rules: nth(5, 1) },
  ]);
  await town.open(page, owner);
  await openImport(page);
  await paste(page, "令和9年度 ごみ収集日\n缶 毎週木曜");
  await page.getByRole("switch", { name: "Replace my whole schedule" }).click();
  await expect(text(page, "no collection days until then")).toBeVisible();
  await button(page, /^Change the start \(Apr 1, 20\d\d\)$/).click();
  await page.getByLabel("Use the leaflet from").fill("2029-01-01");
  await expect(text(page, "to Mar 31, 2028.")).toBeVisible();
  await button(page, "Start today").click();
  await button(page, "Replace and save").click();
  await expectDots(page, "2027-01", [7, 14, 21, 28]);
  const notes = async () => (await owner.types()).map(({ name, note }) => [name, note]).sort();
  await expect.poll(notes).toEqual([["缶", undefined]]);

  await button(page, "Undo").click();
  await expect.poll(notes).toEqual([
    ["Glass", undefined],
    ["缶", "By the old shop"],
  ]);
});

test.describe("in Japanese", () => {
  test.use({ locale: "ja-JP" });
  const JA = ["収集日", "自治体の案内から取り込む"];

  test("a district is found among 1,000, saved once, and shared with a neighbour", async ({
    town,
    owner,
    page,
    otherPage,
  }) => {
    const rows = Array.from({ length: 999 }, (_, at) => `東町${at + 1}区,月 木,水1 水3,金`);
    const table = [
      "地区,燃やすごみ,びん,古紙",
      ...rows,
      "みどり台二・三丁目,火 金,水2,隔週土",
    ].join("\r\n");
    await town.open(page, owner);
    async function pickDistrict() {
      await openImport(page, JA);
      await chooseFile(page, table);
      await expect(text(page, "1000地区")).toBeVisible();
      await page.getByLabel("町名や丁目で検索").fill("ﾐﾄﾞﾘ台 ３丁目");
      await expect(text(page, /^1地区$/)).toBeVisible();
      await listRow(page, "みどり台二・三丁目").click();
    }
    await pickDistrict();
    await expect(text(page, "1001行目")).toBeVisible();
    await page.goBack();
    await expectAccessible(page);
    await listRow(page, "みどり台二・三丁目").click();
    await button(page, "保存").click();
    await expectDots(page, "2027-01", [1, 5, 8, 12, 13, 15, 19, 22, 26, 29]);

    await pickDistrict();
    await expect(text(page, "すべて登録済みです。")).toBeVisible();
    await button(page, "閉じる").click();
    await tab(page, "収集日");
    await button(page, "テキストで送る").click();
    await expect(text(page, "収集日をコピーしました")).toBeVisible();
    const shared = await page.evaluate(() => navigator.clipboard.readText());

    await town.open(otherPage, await town.newOwner());
    await button(otherPage, JA[1]).click();
    await otherPage.getByLabel("または、ここに入力").fill(shared);
    await button(otherPage, "戻る").click();
    await answer(otherPage, "編集を続ける");
    await button(otherPage, "この文字を読み取る").click();
    await button(otherPage, "保存").click();
    await expectDots(otherPage, "2027-01", [1, 5, 8, 12, 13, 15, 19, 22, 26, 29]);
  });

  test("next year's leaflet starts in April, and can be undone", async ({ town, owner, page }) => {
    await addTypes(owner, [
      { name: "燃やすごみ", rules: weekly(3) },
      { name: "古布", rules: nth(5, 1) },
    ]);
    const before = await owner.types();
    await town.open(page, owner);
    await openImport(page, JA);
    await paste(page, "令和9年度 ごみ収集日\n燃やすゴミ 毎週木曜\n缶 第1月曜");
    await expect(text(page, "2027年4月1日から始まります")).toContainText("2028年3月31日までです");
    await button(page, "古布を終了する").click();
    await button(page, "保存").click();
    await expect(dayCell(page, "2027-01-06")).toBeVisible();
    await button(page, "次の月").click();
    await button(page, "次の月").click();
    await expectDots(page, "2027-03", [3, 5, 10, 17, 24, 31]);
    await button(page, "次の月").click();
    await expectDots(page, "2027-04", [1, 5, 8, 15, 22, 29]);

    await button(page, "元に戻す").click();
    const rulesOf = (types) => types.map(({ rules }) => rules);
    await expect.poll(async () => rulesOf(await owner.types())).toEqual(rulesOf(before));
  });
});
