import Encoding from "encoding-japanese";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  MON,
  SEED,
  THU,
  WED,
  codesOf,
  datesByName,
  read,
  readAll,
  rulesByName,
  toCheck,
  weekly,
} from "../../test/helpers";
import { LAYOUT_NAMES, pageOf } from "../../test/pages";

it.each(LAYOUT_NAMES)("a page with %s gives each district its days, and nothing else", (layout) => {
  fc.assert(
    fc.property(pageOf(layout), ({ html, districts }) => {
      const found = readAll(html);
      expect(found.map(({ name, types }) => ({ name, types }))).toEqual(districts);
      expect(found.flatMap((district) => [...district.breaks, ...toCheck(district)])).toEqual([]);
    }),
    { seed: SEED, numRuns: 25 },
  );
});

it("a page that is cut anywhere gives only types that can be saved, each name once", () => {
  const page = fc.oneof(...LAYOUT_NAMES.map(pageOf));
  fc.assert(
    fc.property(page, fc.nat(2000), fc.nat(200), ({ html }, start, length) => {
      const cut = start % html.length;
      const districts = readAll(html.slice(0, cut) + html.slice(cut + length));
      expect(districts.length).toBeGreaterThan(0);
      for (const { types } of districts)
        expect(new Set(types.map(({ name }) => name)).size).toBe(types.length);
    }),
    { seed: SEED, numRuns: 100 },
  );
});

describe("what a person sees", () => {
  const LIST = "<dl><dt><a href=/a>可燃ごみ</a><dd>月・木<dt>缶<dd>水曜</dl>";
  it.each([
    LIST,
    new Uint8Array(Encoding.convert(Encoding.stringToCode(LIST), { from: "UNICODE", to: "SJIS" })),
    `Version:0.9\r\nStartHTML:0000000105\r\n<html><body>${LIST}`,
    "<tr><td>可燃ごみ</td><td>月&#x30FB;木</td></tr><tr><td>缶</td><td>水<sup>1</sup></td></tr>",
    "<p><ruby>可燃<rp>(</rp><rt>かねん</rt><rp>)</rp></ruby>ごみ 月・木<br>缶 <del>火</del>水</p>",
    '<meta charset="utf-8"><div>種類,収集日</div><div>可燃ごみ,月・木</div><div>缶,水</div>',
    "<pre>可燃ごみ\t月・木\n缶\t水</pre>",
    "<h2>可燃ごみ</h2><p>生ごみは水を切ってください。<h3>収集日</h3><p>月・木<h2>缶</h2><table><tr><th>収集日<td>水曜<tr><th>出し方<td>かごに入れる</table>",
    '<table><tr><th>月<th>火<th>水<th>木<tr><td><img alt="可燃ごみ"><td><td><img alt="缶">缶<td>可燃ごみ</table>',
  ])("%#", (html) => {
    const district = read(html);
    expect([rulesByName(district), toCheck(district)]).toEqual([
      { 可燃ごみ: [weekly(MON, THU)], 缶: [weekly(WED)] },
      [],
    ]);
  });
});

describe("a month grid", () => {
  /** `blanks` cells stand before the 1st. */
  function grid(title, blanks, length, names) {
    const cells = Array.from({ length: blanks + length }, (_, at) => {
      const day = at - blanks + 1;
      return `${at % 7 === 0 ? "<tr>" : ""}<td>${day > 0 ? `${day}<br>${names[day] ?? ""}` : 31 + day}`;
    });
    const weekdays = [..."日月火水木金土"].map((letter) => `<th>${letter}`);
    return `<table><caption>${title}</caption><tr>${weekdays.join("")}${cells.join("")}</table>`;
  }

  it("gives the days of its names, and is known to the end of its month", () => {
    const district = read(
      grid("2027年4月", 4, 30, { 6: "缶<br>びん", 29: "昭和の日" }) +
        grid("5月", 6, 31, { 11: "缶" }),
    );
    expect(datesByName(district)).toEqual({
      缶: ["2027-04-06", "2027-05-11"],
      びん: ["2027-04-06"],
    });
    expect([district.types[0].knownUntil, toCheck(district)]).toEqual(["2027-05-31", []]);
  });

  it.each([
    ["days that are not its month's", grid("2027年4月", 2, 30, { 6: "缶" })],
    ["no month", grid("", 4, 30, { 6: "缶" })],
    ["only colours", grid("2027年4月", 4, 30, {})],
  ])("with %s makes the rules beside it a draft", (_, html) => {
    const district = read(`<p>可燃 月・木</p>${html}`);
    expect([district.isLittleUnderstood, toCheck(district)]).toEqual([true, ["calendar_not_read"]]);
  });

  it("is not joined to another district's for the same month", () => {
    const district = read(grid("4月", 4, 30, { 6: "缶" }) + grid("4月", 4, 30, { 7: "缶" }));
    expect([district.types, toCheck(district)]).toEqual([[], ["repeated_name", "repeated_name"]]);
  });
});

it.each([
  ["nested too deeply", "<div>".repeat(100_000)],
  ["merged into too many cells", `<table>${"<tr><td rowspan=0 colspan=1000>月<td>".repeat(1000)}`],
])("a page that is %s is turned down", (_, html) => {
  expect(codesOf(read(html))).toEqual(["too_long"]);
});
