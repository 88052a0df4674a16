// Layouts and wordings in which a part of the input, taken alone, gives wrong days.
import { describe, expect, it } from "vitest";

import {
  FRI,
  MON,
  THU,
  TUE,
  WED,
  nth,
  read,
  readAll,
  rulesByName,
  toCheck,
  weekly,
} from "../test/helpers";

const BURNABLE = { 可燃ごみ: [weekly(MON, THU)] };

const table = (...rows) =>
  `<table>${rows.map((row) => `<tr><td>${row.replaceAll("|", "<td>")}`).join("")}</table>`;
const withCans = (cell) => table("地区|可燃ごみ|缶", `北野|月・木|${cell}`, "南原|火・金|木");

describe("a plain rule", () => {
  it.each([
    [withCans("第2水曜<br>日"), [nth([2], WED)]],
    [table("種類|収集日", "缶|<p>水曜<p>日"), [weekly(WED)]],
    ["缶 月曜\n日・木曜日", [weekly(MON, THU)]],
    ["缶 水曜日 ※5週目はありません", [nth([1, 2, 3, 4], WED)]],
    [table("種類|収集日|予備日", "缶|第1水|第2水", "布|第3水|第4水"), [nth([1], WED)]],
    [table("種類|収集日|申込期限", "缶|第2水|第1金", "布|第3水|第2金"), [nth([2], WED)]],
    [table("月|火|水", "可燃|プラ|第1・3 缶<br>第2・4 びん"), [nth([1, 3], WED)]],
    [
      table("地区|月|火|水|木|金", "北野|可燃|プラ|缶|可燃|", "南原|プラ|可燃|缶||可燃"),
      [weekly(WED)],
    ],
    [table("曜日|種類", "月|可燃ごみ", "水|びん（第2・4）<br>缶（第1・3）"), [nth([1, 3], WED)]],
    [table("曜日|種類", "月|缶<br>プラ", "木|缶"), [weekly(MON, THU)]],
    [table("種類|収集日", "布|月", "缶（4月～6月）|水"), [{ ...weekly(WED), months: [4, 5, 6] }]],
    [table("種類|月|火|水|木|金", "缶|○||第1・3||", "布||○|||"), [weekly(MON), nth([1, 3], WED)]],
    [table("種類|収集日（第1・3週）", "缶|水", "布|木"), [nth([1, 3], WED)]],
    [`<h2>缶（第1・3）</h2>${table("地区|収集日", "北野|水", "南原|木")}`, [nth([1, 3], WED)]],
    [
      table("種類|収集月|収集日", "缶|6・12|第1水", "布|4|第2水"),
      [{ ...nth([1], WED), months: [6, 12] }],
    ],
    [table("種類|収集日", "布|月", "缶 (1st and 3rd)|Wed"), [nth([1, 3], WED)]],
    [
      `<h2>偶数月の収集</h2>${withCans("第1水")}`,
      [{ ...nth([1], WED), months: [2, 4, 6, 8, 10, 12] }],
    ],
  ])("is read from %j", (input, rules) => {
    expect(rulesByName(read(input)).缶).toEqual(rules);
  });

  it("may have more days in summer", () => {
    expect(rulesByName(read("缶 月曜日（7～9月は月・木曜日）")).缶).toContainEqual({
      ...weekly(MON, THU),
      months: [7, 8, 9],
    });
  });

  it.each([
    table("地区|可燃ごみ|缶（水曜日）", "北野|月・木|第1・3"),
    table("地区|毎週|第1・3週", "地区|可燃ごみ|缶", "北野|月・木|水"),
  ])("may have one half in the header of %j", (page) => {
    const { types } = read(page);
    expect(types[1].rules).toEqual([nth([1, 3], WED)]);
  });

  it("may have a column for each season", () => {
    const page = table("地区|缶（4月～9月）|缶（10月～3月）", "北野|水|第1水", "南原|木|第1木");
    expect(rulesByName(read(page))).toEqual({
      缶: [
        { ...weekly(WED), months: [4, 5, 6, 7, 8, 9] },
        { ...nth([1], WED), months: [1, 2, 3, 10, 11, 12] },
      ],
    });
  });
});

it.each([
  withCans("第1水→第2水"),
  "可燃ごみ 月・木\n缶 火⇒金",
  table("種類|収集日", "可燃ごみ|月・木", "剪定枝※冬期休止|水"),
  table("地区|可燃ごみ|有害ごみ（年4回）", "北野|月・木|第1水"),
  table("地区|可燃ごみ|缶（第1・3）びん（第2・4）", "北野|月・木|水"),
  table("地区|可燃ごみ|缶", "北野|月・木|水", "回数|週2回|月2回"),
  table("種類|収集日", "可燃ごみ（週2回）|月・木", "缶（月2回）|水"),
  "可燃ごみ 月・木\n缶 北部 水\n缶 南部 金",
  "可燃ごみ 月・木\n缶（A地区） 水\n缶（B地区） 金",
  table("地区|可燃ごみ|缶（変更前）|缶（変更後）", "北野|月・木|水|金"),
  table("地区|可燃ごみ|粗大ごみ申込締切", "北野|月・木|第1金"),
  table("種類|収集日", "可燃ごみ|月・木", "一斉清掃|第1日曜日"),
  "<h2>事業系ごみ</h2><p>可燃ごみ 月～土<h2>家庭ごみ</h2><p>可燃ごみ 月・木",
  `${withCans("水")}<p>缶は隔週で収集します。`,
  `${table("地区|可燃ごみ|缶|びん", "北野|月・木|水|水")}<p>※缶とびんは交互に収集します。`,
])("days that may not be the household's are left to check in %j", (input) => {
  const district = read(input);
  expect(rulesByName(district)).toEqual(BURNABLE);
  expect(toCheck(district)).not.toEqual([]);
});

describe("a note below the schedule", () => {
  it.each([
    [`${withCans("水<sup>※1</sup>")}<p>※1 第5週を除く`, { rules: [nth([1, 2, 3, 4], WED)] }],
    [`${withCans("水")}<p>※第5水曜日は収集しません`, { rules: [nth([1, 2, 3, 4], WED)] }],
    [`${withCans("水")}<p>※缶は第1・3週のみ`, { rules: [nth([1, 3], WED)] }],
    [`${withCans("水")}<p>※缶は祝日は収集しません`, { skipHolidays: true }],
    [`${withCans("水")}<p>※缶は1月～9月は収集しません。`, { rules: [{ months: [10, 11, 12] }] }],
    [`${withCans("水")}<p>※缶は偶数月のみ`, { rules: [{ months: [2, 4, 6, 8, 10, 12] }] }],
  ])("changes only the type that it is about in %j", (input, cans) => {
    expect(read(input).types).toMatchObject([
      { rules: BURNABLE.可燃ごみ, skipHolidays: false },
      cans,
    ]);
  });

  it.each([
    "祝日は収集しません。ただし、ハッピーマンデーは収集します。",
    "<h2>直接持ち込み</h2><p>※可燃ごみは祝日を除く",
    "祝日は収集しません（山間部）",
    "粗大ごみは予約制です。祝日は収集しません。",
    "し尿の収集について<br>12月29日～1月3日は収集しません",
    "<h2>粗大ごみの出し方</h2><p>有料です。<p>土日祝日は収集しません。",
    "<h2>ふれあい収集</h2><p>祝日は収集しません。",
  ])("takes no day from the other types in %j", (note) => {
    for (const schedule of [withCans("水"), "<p>可燃ごみ 月・木<p>缶 水"]) {
      const district = read(`${schedule}<p>${note}`);
      expect(district.types[0]).toMatchObject({ name: "可燃ごみ", skipHolidays: false });
      expect(district.breaks).toEqual([]);
      expect(toCheck(district)).not.toEqual([]);
    }
  });

  it("may name two breaks", () => {
    const note = "お盆（8月13日～16日）と年末年始（12月29日～1月3日）は収集しません";
    expect(read(`缶 水\n${note}`).breaks).toEqual([
      { from: "08-13", to: "08-16" },
      { from: "12-29", to: "01-03" },
    ]);
  });
});

it.each([
  "【北部】\n可燃ごみ 月・木\n【南部】\n可燃ごみ 火・金",
  "<h3>北野</h3><dl><dt>可燃ごみ<dd>月・木</dl><h3>南原</h3><dl><dt>可燃ごみ<dd>火・金</dl>",
  "<h2>北地区</h2><div hidden>可燃ごみ 月・木</div><h2>南地区</h2><div hidden>可燃ごみ 火・金</div>",
  '<a href="#a">北地区</a><a href="#b">南地区</a><div id=a>可燃ごみ 月・木</div><div id=b hidden>可燃ごみ 火・金</div>',
  `<button aria-controls=a>北野</button><button aria-controls=b>南原</button>
   <div id=a role=tabpanel>${table("可燃ごみ|月・木")}</div><div id=b role=tabpanel>${table("可燃ごみ|火・金")}</div>`,
])("each section or tab is a district in %j", (input) => {
  expect(readAll(input).map((district) => [district.name[0], rulesByName(district)])).toEqual([
    ["北", BURNABLE],
    ["南", { 可燃ごみ: [weekly(TUE, FRI)] }],
  ]);
});

it.each([
  ["1月5日は1月12日に振替", "2027-01-05", "2027-01-12"],
  ["12月20日は1月12日に振替", "2026-12-20", "2027-01-12"],
  ["1月20日は1月4日に振替", "2027-01-20", "2027-01-04"],
])("a move across today keeps its two dates together: %s", (move, skipped, added) => {
  const [type] = read(`缶 毎月5日・20日 ${move}`, "2027-01-06").types;
  expect(type).toMatchObject({ skippedDates: [skipped], addedDates: [added] });
});
