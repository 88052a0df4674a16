import { dayOf, monthNumberOf, weekdayOf } from "@garbage/recurrence";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  FRI,
  MON,
  SEED,
  THU,
  TUE,
  WED,
  codesOf,
  datesByName,
  nth,
  rulesByName,
  weekly,
} from "../../../test/helpers";
import { FROM_ABOVE, FROM_LEFT, drawTable } from "../../../test/pdf/draw-table";
import { districtsOf } from "../../../test/pdf/read";
import { sampleYear } from "../../../test/pdf/sample-year";
import { Paper } from "../../../test/pdf/write-pdf";

const titled = (turns = 0) =>
  new Paper(842, 1190, { turns }).text("令和9年度 ごみ収集日程表", 30, 20, 20);

describe("a table of districts", () => {
  const HEADER = ["町名", "燃やすごみ", "プラスチック製容器包装", "古紙"];
  const ROWS = [
    ["本町", "月・木", "火", "第1・3水曜日"],
    ["川原一丁目から三丁目", "火・金", "木", "第2水曜日"],
    ["山手", "火・金", "月", "第4水曜日"],
    ["港", "月・木", "金", "第2水曜日"],
  ];
  const types = (burnable, plastic, weeks) => ({
    燃やすごみ: [weekly(...burnable)],
    プラスチック製容器包装: [weekly(plastic)],
    古紙: [nth(weeks, WED)],
  });
  const DISTRICTS = [
    ["本町", types([MON, THU], TUE, [1, 3]), []],
    ["川原一丁目から三丁目", types([TUE, FRI], THU, [2]), []],
    ["山手", types([TUE, FRI], MON, [4]), []],
    ["港", types([MON, THU], FRI, [2]), []],
  ];
  const read = async (...papers) =>
    (await districtsOf(papers)).map((district) => [
      district.name,
      rulesByName(district),
      codesOf(district),
    ]);

  const anyStyle = fc.record({
    width: fc.integer({ min: 48, max: 120 }),
    height: fc.integer({ min: 40, max: 60 }),
    size: fc.integer({ min: 7, max: 11 }),
    align: fc.constantFrom("left", "centre"),
    turns: fc.nat(3),
  });
  test.each(fc.sample(anyStyle, { seed: SEED, numRuns: 4, unbiased: true }))(
    "is read from %j",
    async (style) => {
      expect(await read(drawTable(titled(style.turns), [HEADER, ...ROWS], style))).toEqual(
        DISTRICTS,
      );
    },
  );

  test("a date of issue and a telephone number above it change nothing", async () => {
    const paper = titled()
      .text("令和9年3月1日", 600, 60, 9)
      .text("問い合わせ 環境課 TEL 12-3456", 30, 90, 9);
    expect(await read(drawTable(paper, [HEADER, ...ROWS]))).toEqual(DISTRICTS);
  });

  test("the end of a wrapped 曜日 is no Sunday", async () => {
    const rows = ROWS.map((row) => row.map((cell) => cell.replace("曜日", "曜\n日")));
    expect(await read(drawTable(titled(), [HEADER, ...rows]))).toEqual(DISTRICTS);
  });

  test("a merged cell holds for each of its rows", async () => {
    const rows = ROWS.with(2, ROWS[2].with(1, FROM_ABOVE));
    expect(await read(drawTable(titled(), [HEADER, ...rows]))).toEqual(DISTRICTS);
  });

  test("two halves may share one frame", async () => {
    const rows = [HEADER.concat(HEADER), ROWS[0].concat(ROWS[2]), ROWS[1].concat(ROWS[3])];
    expect(await read(drawTable(titled(), rows))).toEqual(DISTRICTS);
  });

  test("it may go on to the next page without its header", async () => {
    const first = drawTable(titled(), [HEADER, ...ROWS.slice(0, 2)]);
    expect(await read(first, drawTable(new Paper(), ROWS.slice(2)))).toEqual(DISTRICTS);
  });

  test("it needs no lines if its columns line up", async () => {
    expect(
      await read(drawTable(titled(), [HEADER, ...ROWS], { isRuled: false, width: 130 })),
    ).toEqual(DISTRICTS);
  });

  test("without lines, a rule that wraps leaves no finished schedule", async () => {
    const paper = drawTable(titled(), [HEADER, ...ROWS], {
      isRuled: false,
      width: 130,
      align: "left",
    });
    const districts = await read(paper.text("第4水曜日", 422, 280, 9));
    for (const [, , codes] of districts) expect(codes).toContain("calendar_not_read");
  });
});

describe("a table of months by types", () => {
  const { 燃やすごみ, ペットボトル, 古紙, 燃やさないごみ } = sampleYear();
  const YEAR = { ペットボトル, 古紙, 燃やさないごみ };
  const MONTHS = [4, 5, 6, 7, 8, 9, 10, 11, 12, 1, 2, 3];
  const inMonth = (dates, month) => dates.filter((date) => monthNumberOf(date) === month);

  test("may have vertical names, a cell for each day, deadlines, and a rule in a sentence", async () => {
    const header = [
      "",
      "↓ペットボトル",
      FROM_LEFT,
      "古紙\nひもで縛って出す",
      "↓燃やさないごみ",
      "↓申込期限",
    ];
    const rows = MONTHS.map((month) => [
      `${month}月`,
      ...Object.values(YEAR).flatMap((dates) =>
        inMonth(dates, month).map((date) => `${dayOf(date)}`),
      ),
      "1",
    ]);
    const paper = titled()
      .text("「燃やすごみ」は、月・木曜日に収集します。", 30, 60, 10)
      .text("12月31日から1月3日までは収集しません。", 30, 76, 10);
    const [district] = await districtsOf([
      drawTable(paper, [header, ...rows], { headerHeight: 90, width: 80 }),
    ]);
    expect(datesByName(district)).toEqual({ 燃やすごみ, ...YEAR });
    expect(district.problems).toEqual([]);
  });

  test("may have its months across, and a weekday with each day", async () => {
    const written = (date) => `${dayOf(date)}日(${"日月火水木金土"[weekdayOf(date)]})`;
    const rows = Object.entries(YEAR).map(([name, dates]) => [
      name,
      ...MONTHS.map((month) => inMonth(dates, month).map(written).join("\n")),
    ]);
    const header = ["種類", ...MONTHS.map((month) => `${month}月`)];
    const [district] = await districtsOf([drawTable(titled(), [header, ...rows], { width: 58 })]);
    expect(datesByName(district)).toEqual(YEAR);
    expect(district.problems).toEqual([]);
  });
});

test("a table of months may have the districts under each type", async () => {
  const rows = [
    ["月", "缶", FROM_LEFT],
    [FROM_ABOVE, "北部", "南部"],
    ["4月", "7", "14"],
    ["5月", "5", "12"],
    ["6月", "2", "9"],
  ];
  const districts = await districtsOf([drawTable(titled(), rows)]);
  expect(districts.map((district) => [district.name, datesByName(district)])).toEqual([
    ["北部", { 缶: ["2027-04-07", "2027-05-05", "2027-06-02"] }],
    ["南部", { 缶: ["2027-04-14", "2027-05-12", "2027-06-09"] }],
  ]);

  rows[1] = [FROM_ABOVE, "山手", "港"];
  const [unsure] = await districtsOf([drawTable(titled(), rows)]);
  expect(unsure.types).toEqual([]);
});

test("columns that touch, with no lines between them, give only a draft", async () => {
  const rows = [
    ["地区", "可燃ごみ", "缶", "古紙"],
    ["北野", "月・木", "第1・3水曜日", "第2金曜日"],
    ["南原", "火・金", "第2・4水曜日", "第1木曜日"],
    ["本町", "火・金", "第1・3水曜日", "第3木曜日"],
  ];
  const paper = drawTable(titled(), rows, { width: 32, height: 44, isRuled: false });
  for (const district of await districtsOf([paper]))
    expect(codesOf(district)).toContain("calendar_not_read");
});
