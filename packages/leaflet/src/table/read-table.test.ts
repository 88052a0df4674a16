import Encoding from "encoding-japanese";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import {
  FRI,
  MON,
  THU,
  TUE,
  WED,
  codesOf,
  cycle,
  datesByName,
  nth,
  read,
  readAll,
  rulesByName,
  weekly,
} from "../../test/helpers";

const BY_TYPE = [
  ["種類", "収集日", "備考"],
  ["燃やすごみ", "月,木", "指定袋"],
  ["びん①", "第1;第3水曜日", "祝日を除く"],
];
const BY_DISTRICT = [
  ["No", "地名", "センター", "可燃", "古紙", "枝葉"],
  ["1", "髙田1～3丁目", "月・木コース", "火 金 *1", "隔月20270405", "水1:4 5; 水2:6"],
  ["2", "東町", "", "", "", ""],
  ["3", "カレンダー(2)", "", "月 木", "", "2027-04-14 2027-04-28"],
];
const BY_DATE = [
  ["年月日", "曜", "北", "南"],
  ["2027-04-06", "火", "可燃、缶", "資源"],
  ["2027-04-07", "水", "", ""],
  ["2027-04-23", "金", "可燃", "可燃"],
];

const csv = (rows, options = {}) => Papa.unparse(rows, { newline: "\n", ...options });
const encoded = (text, to, bom?) =>
  new Uint8Array(Encoding.convert(Encoding.stringToCode(text), { from: "UNICODE", to, bom }));
const withDates = (rows, spelling) =>
  csv(rows.map((row) => row.map((cell) => cell.replace(/(\d{4})-(\d\d)-(\d\d)/g, spelling))));
const summaryOf = (input) =>
  readAll(input).map((district) => ({ ...district, problems: codesOf(district) }));

describe("the three shapes", () => {
  it("reads a row per type", () => {
    expect(read(csv(BY_TYPE))).toMatchObject({
      types: [
        { name: "燃やすごみ", note: "指定袋", rules: [weekly(MON, THU)], skipHolidays: false },
        { name: "びん①", rules: [nth([1, 3], WED)], skipHolidays: true },
      ],
      problems: [],
    });
  });

  it("reads a row per district", () => {
    const [first, second, ...rest] = readAll(csv(BY_DISTRICT));
    expect([first.name, second.name, rest]).toEqual(["髙田1～3丁目", "カレンダー(2)", []]);
    expect(rulesByName(first)).toEqual({
      可燃: [weekly(TUE, FRI)],
      古紙: [cycle(MON, "2027-04-05")],
      枝葉: [
        { ...nth([1], WED), months: [4, 5] },
        { ...nth([2], WED), months: [6] },
      ],
    });
    expect(first.types[0].note).toMatch(/\*1.*別のファイル/);
    expect(second.types).toMatchObject([
      { name: "可燃" },
      { name: "枝葉", addedDates: ["2027-04-14", "2027-04-28"] },
    ]);
  });

  it("reads a row per date", () => {
    expect(readAll(csv(BY_DATE)).map((district) => [district.name, datesByName(district)])).toEqual(
      [
        ["北", { 可燃: ["2027-04-06", "2027-04-23"], 缶: ["2027-04-06"] }],
        ["南", { 資源: ["2027-04-06"], 可燃: ["2027-04-23"] }],
      ],
    );
  });
});

describe.each([
  ["type", BY_TYPE],
  ["district", BY_DISTRICT],
  ["date", BY_DATE],
])("a row per %s, as people save it", (_, rows) => {
  const padding = ",".repeat(rows[0].length - 1);
  it.each(
    Object.entries({
      tabs: csv(rows, { delimiter: "\t" }),
      semicolons: csv(rows, { delimiter: ";" }),
      "quotes, CRLF and a BOM": `\uFEFF${csv(rows, { quotes: true, newline: "\r\n" })}\r\n`,
      "CR alone": csv(rows, { newline: "\r" }),
      "Excel's separator line": `sep=,\n${csv(rows)}`,
      "titles and empty rows": `みどり市 ごみ収集日程${padding}\nExported,2027-03-01\n${padding}\n${csv(rows, { newline: `\n${padding}\n\n` })}`,
      "padded cells": csv(rows.map((row) => row.map((cell) => ` ${cell}\u3000`))),
      "a repeated header": csv([...rows.slice(0, 2), rows[0], ...rows.slice(2)]),
      Markdown: `\`\`\`\n${[rows[0], rows[0].map(() => "---"), ...rows.slice(1)].map((row) => `| ${row.join(" | ")} |`).join("\n")}\n\`\`\``,
      "slashed dates": withDates(rows, "$1/$2/$3"),
      "Japanese dates": withDates(rows, "$1年$2月$3日"),
      "day-first dates": withDates(rows, "$3/$2/$1"),
      "dates with midnight": withDates(rows, "$1/$2/$3 0:00:00"),
      "UTF-8": new TextEncoder().encode(csv(rows)),
      Shift_JIS: encoded(csv(rows), "SJIS"),
      "UTF-16": encoded(csv(rows, { delimiter: "\t" }), "UTF16", "LE"),
    }),
  )("%s", (_variant, input) => {
    expect(summaryOf(input)).toEqual(summaryOf(csv(rows)));
  });
});

describe("other layouts", () => {
  const TWO_DISTRICTS = [
    ["本町", { 可燃: [weekly(MON, THU)], 資源: [nth([2], WED)] }],
    ["東町", { 可燃: [weekly(TUE, FRI)], 資源: [nth([1], WED)] }],
  ];
  it.each([
    "種類,本町,東町\n可燃,月・木,火・金\n資源,第2水,第1水",
    "地区,種類,収集日\n本町,可燃,月・木\n,資源,第2水\n東町,可燃,火・金\n,資源,第1水",
    "地区 可燃 資源\n本町 月・木 第2水\n東町 火・金 第1水",
    "地区,可燃,資源,\n,曜日,週,曜日\n本町,月・木,2,水\n東町,火・金,1,水",
    "地区,可燃（週2回）,資源\n,,月1回\n本町,月・木,第2水\n東町,火・金,第1水",
    "地区,可　燃,資源（週）,資源（曜日）\n本町,月・木,第2,水\n東町,火・金,1,〃",
    "地区,可燃_曜日,資源_曜日,資源_週\n本町,月・木,水,2\n東町,火・金,同上,1",
    "五十音,町名,可燃収集日,資源,URL,最終確認日\nほ,本町,月・木,第2水,/a.pdf,2021/02/08\nひ,東町,火・金,第1水,/b.pdf,2021/02/08",
  ])("%j", (text) => {
    const districts = readAll(text);
    expect(districts.map((district) => [district.name, rulesByName(district)])).toEqual(
      TWO_DISTRICTS,
    );
    expect(districts.flatMap(codesOf)).toEqual([]);
  });

  it.each([
    [
      "月\t火\t水\t木\n可燃\t資源（第2）\t-\t可燃",
      { 可燃: [weekly(MON, THU)], 資源: [nth([2], TUE)] },
    ],
    [
      "地名,可燃,電池・コード類\n本町,月,水2",
      { 可燃: [weekly(MON)], "電池・コード類": [nth([2], WED)] },
    ],
    [
      "Cans: Mon, Tue, Thu\nPaper: 1st, 3rd Wed",
      { Cans: [weekly(MON, TUE, THU)], Paper: [nth([1, 3], WED)] },
    ],
    ['地区,"燃やす\nごみ"\n本町,月', { 燃やすごみ: [weekly(MON)] }],
    ["品目,週,曜日\n可燃,毎週,月\n缶,1・3,水", { 可燃: [weekly(MON)], 缶: [nth([1, 3], WED)] }],
    [
      "地区,可燃,資源\n,毎週,第2・4\n本町,月,水",
      { 可燃: [weekly(MON)], "資源（第2・4）": [nth([2, 4], WED)] },
    ],
    [
      "地区,資源,\n,びん,缶\n本町,月,水",
      { "資源（びん）": [weekly(MON)], "資源（缶）": [weekly(WED)] },
    ],
    ["地区,資源（第2・4）\n本町,水", { "資源（第2・4）": [nth([2, 4], WED)] }],
    [
      "種類,4〜5月,6月\n草,水,金",
      {
        草: [
          { ...weekly(WED), months: [4, 5] },
          { ...weekly(FRI), months: [6] },
        ],
      },
    ],
    [
      "DISTRICT,BURNABLE,Cans\nNorth,MON & THU,2nd wed",
      { BURNABLE: [weekly(MON, THU)], Cans: [nth([2], WED)] },
    ],
  ])("%j", (text, rules) => {
    expect(rulesByName(read(text))).toEqual(rules);
  });

  it.each([
    "日付,可燃,不燃\n4/6,○,\n4/7,,○",
    "日付,種類\n4/6,可燃\n4/7,不燃",
    "北,南,日付\n可燃,缶,4/6\n不燃,缶,4/7",
  ])("%j", (text) => {
    expect(datesByName(read(text))).toEqual({ 可燃: ["2027-04-06"], 不燃: ["2027-04-07"] });
  });
});

it("carries a merged cell's town down to its blocks", () => {
  const districts = readAll("町名,丁目,可燃\n本町,1丁目,月\n,2丁目,火\n東町,,水");
  expect(districts.map(({ name }) => name)).toEqual(["本町 1丁目", "本町 2丁目", "東町"]);
});

it("takes 月日 for a heading, and not for Monday and Sunday", () => {
  expect(read("月日,品目\n4月5日(月),可燃").problems).toEqual([]);
});

describe("what cannot be read", () => {
  it("is reported with its line, and the other cells are read", () => {
    const [, district] = readAll(
      '地名,可燃,缶,粗大\n"本町\n北",月,水1,\n\n東町,火,20270407 2027042,申込制',
    );
    expect(rulesByName(district)).toEqual({ 可燃: [weekly(TUE)] });
    expect(district.problems).toMatchObject([
      { line: 5, text: "缶: 20270407 2027042", code: "invalid_date" },
      { line: 5, text: "粗大: 申込制", code: "no_rule" },
    ]);
  });

  it.each([
    ["an unquoted comma", "地名,可燃,資源\n本町,月,木,水", ["uneven_row"]],
    ["an open quote", '地名,可燃\n東町,火\n本町,"月\n西町,水', ["uneven_row"]],
    ["a cell lost between spaces", "地区 可燃 資源\n東町 火 金\n本町 水", ["uneven_row"]],
    ["no header", "本町,月 木,水2", ["no_name"]],
    ["a date on another weekday", "日付,曜,北\n2027-04-06,水,可燃", ["wrong_weekday"]],
    ["dates in either order", "日付,北\n06/04/2027,可燃", ["ambiguous_date"]],
    ["a notice for a type", "日付,ごみの種類\n2028-01-03,収集なし", ["notice"]],
    ["the weeks of a wall calendar", "月,火,水\n可燃,,缶\n可燃,,びん", ["ambiguous", "ambiguous"]],
  ])("%s gives no type", (_, text, codes) => {
    const district = readAll(text).at(-1);
    expect([district.types, codesOf(district)]).toEqual([[], codes]);
  });

  it("keeps a row that has a remark past its last column", () => {
    const district = read("地名,可燃,缶\n本町,月,水2,（見本）");
    expect([district.types.length, codesOf(district)]).toEqual([2, ["other_text"]]);
  });

  it("does not take a line about a type below the grid for a type with no days", () => {
    const district = read("地名,可燃,缶\n本町,月,水\n※缶は祝日の収集はありません");
    expect(district.types.map(({ skipHolidays }) => skipHolidays)).toEqual([false, true]);
    expect(codesOf(district)).toEqual([]);
  });

  it("gives every district the lines around the grid", () => {
    const districts = readAll(
      "地名,可燃\n本町,月\n東町,火\n年末年始（12/31〜1/3）は休み,\n雪の日は遅れます",
    );
    expect(districts).toMatchObject(
      Array(2).fill({
        breaks: [{ from: "12-31", to: "01-03" }],
        problems: [{ line: 5, code: "other_text" }],
      }),
    );
  });
});
