import { describe, expect, it } from "vitest";

import {
  FRI,
  MON,
  THU,
  TUE,
  WED,
  codesOf,
  datesByName,
  datesOf,
  nth,
  read,
  readAll,
  rulesByName,
  toCheck,
  weekly,
} from "../../test/helpers";
import { readLeaflet } from "../read-leaflet";
import { readPage } from "./read-page";

const rulesOf = (text) => readAll(text).map((district) => [district.name, rulesByName(district)]);

describe("several tables, or one among other text", () => {
  it.each([
    `${"くらし\n観光\n".repeat(100)}町名\t可燃\t缶\n北野\t月・木\t第1水\n南原\t火・金\t第2水`,
    "地区\t可燃\t缶\t地区\t可燃\t缶\n北野\t月・木\t第1水\t南原\t火・金\t第2水",
    "「1・3金」は「1回目と3回目の金曜日」という意味です。\n問い合わせ 環境課\n町名,可燃,缶\n北野,月・木,第1水\n南原,火・金,第2水",
    "ア行\n町名,可燃,缶\n北野,月・木,第1水\nマ行\n町名,可燃,缶\n南原,火・金,第2水",
    "可燃\n地域\t収集日\n北野\t月・木\n南原\t火・金\n缶の回収\n地域\t回収日\n南原\t第2水\n北野\t第1水",
    "可燃\n月・木\t火・金\n北野\t南原\nその他\n\t北野\t南原\n缶\t第1水\t第2水",
    "可燃\n曜日,地区\n月,北野\n火,南原\n木,北野\n金,南原\n缶\n地区,北野,南原\n収集日,第1水,第2水",
    "町名\t可燃\t缶\n北野\t月・木\t第1水\n南原\t火・金\t第2水\n受付時間\t月～金\n（祝日を除く）",
  ])("%#", (text) => {
    expect(rulesOf(text)).toEqual([
      ["北野", { 可燃: [weekly(MON, THU)], 缶: [nth([1], WED)] }],
      ["南原", { 可燃: [weekly(TUE, FRI)], 缶: [nth([2], WED)] }],
    ]);
    expect(readAll(text).flatMap(toCheck)).toEqual([]);
  });

  it.each([
    "種類,曜日,地区\n可燃,月,北野\n可燃,火,南原\n缶,水,全域",
    "可燃\n地区,曜日\n北野,月\n南原,火\n缶\n地区,曜日\n市内全域,水",
  ])("gives every district the days for all of them (%#)", (text) => {
    expect(rulesOf(text)).toEqual([
      ["北野", { 可燃: [weekly(MON)], 缶: [weekly(WED)] }],
      ["南原", { 可燃: [weekly(TUE)], 缶: [weekly(WED)] }],
    ]);
  });

  it("tells a district that one table leaves it out", () => {
    const [, south] = readAll("可燃\n地区,曜日\n北野,月\n南原,火\n缶\n地区,曜日\n北野,水");
    expect(south.problems).toMatchObject([{ code: "district_unsure", text: "缶" }]);
  });

  it("offers a table that groups the places differently as a draft", () => {
    const districts = readAll(
      "可燃\n地区\t曜日\n北野、南原\t月\n西谷\t火\n缶\n地区\t曜日\n北野\t水\n南原、西谷\t金",
    );
    expect(districts.map(({ name, problems }) => [name, problems[0].draft.rules])).toEqual([
      ["北野", [weekly(WED)]],
      ["南原", [weekly(FRI)]],
      ["西谷", [weekly(FRI)]],
    ]);
  });

  it("takes the captions of tables that repeat their types for districts", () => {
    expect(rulesOf("北野\n種類,収集日\n缶,月\n南原\n種類,収集日\n缶,火")).toEqual([
      ["北野", { 缶: [weekly(MON)] }],
      ["南原", { 缶: [weekly(TUE)] }],
    ]);
  });
});

it.each([
  [
    "a row that has lost a merged cell",
    "音\t町名\t可燃\t缶\nあ\t青葉\t月\t水\n旭台\t火\t土",
    "uneven_row",
  ],
  ["a row that has lost merged days", "地区,可燃,缶,古紙\n北野,月,火,金\n南原,水", "uneven_row"],
  ["a short row of a week", "地区\t月\t火\t水\n北野\t可燃\t缶\t紙\n南原\tびん\t紙", "uneven_row"],
  ["a header that has lost its corner", "北野\t南原\n缶\t第1火曜\t第1水曜", "ambiguous"],
  ["days off", "名称,休止開始日,休止終了日\n北部センター,2027/12/30,2028/1/3", "ambiguous"],
  ["days off for each type", "種類,休止日\n可燃ごみ,2027/12/31", "ambiguous"],
  ["days for bringing it in", "持ち込み\n種類,曜日\n可燃ごみ,月～金", "ambiguous"],
  ["months whose year is unknown", "種類,3月,4月,5月\n缶,7,5,2", "calendar_not_read"],
])("a table with %s gives no type", (_, text, code) => {
  const district = readAll(text).at(-1);
  expect([district.types, toCheck(district)]).toEqual([[], [code]]);
});

it.each([
  "地区,種類,曜日,祝日の収集\n本町,可燃,月,×\n本町,缶,火,○",
  "種類,曜日,祝日休み\n可燃,月,○\n缶,火,",
  "Type,Day,Holidays\nPaper,Mon,No\nCans,Tue,Yes",
])("reads a column for holidays (%#)", (text) => {
  expect(read(text)).toMatchObject({
    types: [{ skipHolidays: true }, { skipHolidays: false }],
    problems: [],
  });
});

it("keeps a note as a note, unless it speaks of days", () => {
  expect(
    read("種類,収集日,備考\n可燃,月,1回3袋まで\n缶,水,水ですすぐ\n紙,金,第5週は休み").types,
  ).toMatchObject([
    { note: "1回3袋まで" },
    { note: "水ですすぐ" },
    { rules: [nth([1, 2, 3, 4], FRI)] },
  ]);
});

it.each([
  "令和9年度\n月\t不燃\tびん\n4月\t7・21\t14\n5月\t5日(水)\t",
  "種類,2027年4月,5月\n不燃,7 21,5\nびん,14,-",
  "年,月,日,種類\n2027,4,7,不燃\n,,14,びん\n,,21,不燃\n,5,5,不燃",
  "日付,種類\n4/7,不燃\n4/14,びん\n4/21,不燃\n4/29,昭和の日\n5/5,不燃、こどもの日",
])("reads dates by month (%#)", (text) => {
  expect(datesByName(read(text))).toEqual({
    不燃: ["2027-04-07", "2027-04-21", "2027-05-05"],
    びん: ["2027-04-14"],
  });
});

describe("a town's long table", () => {
  const dates = datesOf({ rules: [weekly(TUE, FRI)] });
  const rows = Array.from({ length: 30 }, (_, at) =>
    dates.map((date) => `第${at}区域（${"青葉台、".repeat(20)}北野）,${date},可燃ごみ`),
  );
  const text = ["収集地域,年月日,分別区分", ...rows.flat()].join("\n");

  it("may have a row for each district and date", () => {
    const districts = readAll(text);
    expect([districts.length, rulesByName(districts[29])]).toEqual([
      30,
      { 可燃ごみ: [weekly(TUE, FRI)] },
    ]);
  });

  it("is searched for patterns only once a district is chosen", () => {
    let lookups = 0;
    const holidays = Object.assign(new Set(), { has: () => (lookups += 1) < 0 });
    const { districts } = readLeaflet(text, { today: "2027-04-01", holidays });
    expect(districts.map(({ name, sample }) => [name, sample])).toHaveLength(30);
    expect(lookups).toBe(0);
    expect(JSON.parse(JSON.stringify(districts[3])).types).toHaveLength(1);
    expect(lookups).toBeGreaterThan(0);
  });
});

it("reports a part's problems at the line that it is given", () => {
  const rows = [
    ["種類", "収集日"],
    ["缶", "隔週土"],
  ];
  const [sheet] = readPage(
    [
      { text: "可燃 月", line: 1 },
      { rows, line: 7 },
    ],
    "2027-04-01",
  );
  expect([sheet.problems[0].line, codesOf(sheet)]).toEqual([7, ["needs_start_date"]]);
});

it("takes 1・3月 for Mondays only in a table that counts weeks that way", () => {
  expect(rulesByName(read("地区,紙\n北,1･3月\n南,2･4水"))).toEqual({ 紙: [nth([1, 3], MON)] });
  expect(read("地区,紙\n北,1･3月\n南,水").types).toEqual([]);
});
