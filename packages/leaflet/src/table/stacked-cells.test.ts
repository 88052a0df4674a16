import { expect, it } from "vitest";

import {
  FRI,
  MON,
  SAT,
  THU,
  TUE,
  WED,
  nth,
  read,
  readAll,
  rulesByName,
  toCheck,
  weekly,
} from "../../test/helpers";
import { drawTable } from "../../test/pdf/draw-table";
import { districtsOf } from "../../test/pdf/read";
import { Paper } from "../../test/pdf/write-pdf";

const cellsOf = (rows) => rows.map((row) => row.split("|"));
const html = (rows) =>
  `<table>${rows.map((row) => `<tr><td>${row.replaceAll("|", "<td>").replaceAll("\n", "<br>")}`).join("")}</table>`;
const csv = (rows) =>
  cellsOf(rows)
    .map((cells) => `"${cells.join('","')}"`)
    .join("\n");
const pdf = (rows, width) =>
  districtsOf([drawTable(new Paper(842, 1190), cellsOf(rows), { width })]);

it.each([
  ["a page", (rows) => readAll(html(rows))],
  ["a CSV file", (rows) => readAll(csv(rows))],
  ["a PDF", (rows) => pdf(rows, 70)],
  ["a PDF with narrow cells", (rows) => pdf(rows, 40)],
])("gives each stacked place the rule beside it, in %s", async (_, readRows) => {
  const districts = await readRows([
    "地区|可燃ごみ|古紙",
    "北野\n南原|月・木\n火・金|水",
    "西谷|水・土|金",
  ]);
  expect(districts.map((district) => [district.name, rulesByName(district)])).toEqual([
    ["北野", { 可燃ごみ: [weekly(MON, THU)], 古紙: [weekly(WED)] }],
    ["南原", { 可燃ごみ: [weekly(TUE, FRI)], 古紙: [weekly(WED)] }],
    ["西谷", { 可燃ごみ: [weekly(WED, SAT)], 古紙: [weekly(FRI)] }],
  ]);
});

it.each([
  [["地区|古紙|缶", "北野\n南原|月|第1水\n第3水", "西谷|火|第2水"]],
  [["地区|古紙|可燃ごみ", "北野\n南原\n東山|月|月・木\n火・金", "西谷|火|水・土"]],
  [["町名|丁目|古紙|缶", "青葉|1丁目\n2丁目|月|第1水\n第2水", "若葉|1丁目|火|第3水"]],
  [["地区|古紙|缶|地区|古紙|缶", "北野\n南原|月|第1水\n第3水|西谷|火|第2水"]],
  [["地区|古紙|缶\nびん", "北野|月|第1水\n第3水", "南原|火|第2水\n第4水"]],
  [["種類|地区|収集日", "缶|北野\n南原|第1水\n第3水", "古紙|北野\n南原|月"]],
  [["種類|北野\n南原|西谷", "缶|第1水\n第3水|第2水", "古紙|月|火"]],
  [["種類|収集日", "缶\nびん|第1水\n第3水", "古紙|月"]],
  [["曜日|種類", "第1水\n第3水|缶\nびん", "月|古紙"]],
])("reports stacked rules that may be one each or shared: %j", (rows) => {
  const district = read(html(rows));
  expect(rulesByName(district)).toEqual({ 古紙: [weekly(MON)] });
  expect(toCheck(district)).not.toEqual([]);
});

it("shares stacked rules where a single place has them stacked too", () => {
  const rows = ["地区|古紙|缶", "北野\n南原|月|第1水\n第3水", "西谷|火|第2水\n第4水"];
  expect(rulesByName(read(html(rows))).缶).toEqual([nth([1, 3], WED)]);
});
