import fc from "fast-check";
import { expect, test } from "vitest";

import { MON, SEED, THU, WED, codesOf, nth, rulesByName, weekly } from "../../test/helpers";
import { drawCalendar } from "../../test/pdf/draw-calendar";
import { drawTable } from "../../test/pdf/draw-table";
import { SMALL, districtsOf } from "../../test/pdf/read";
import { sampleYear } from "../../test/pdf/sample-year";
import { Paper, writePdf } from "../../test/pdf/write-pdf";
import { PDF_LIMITS } from "../leaflet";

const notice = (options = {}) =>
  new Paper()
    .text("燃やすごみ 毎週月・木曜日", 30, 30, 12, options)
    .text("古紙 第2水曜日", 30, 50, 12, options);

function crowded() {
  const paper = new Paper();
  for (let line = 0; line * 200 <= PDF_LIMITS.charactersPerPage; line++)
    paper.text("ごみ".repeat(100), 0, line * 4, 4);
  return paper;
}

test.each([
  ["an empty file", "pdf_damaged", () => new Uint8Array()],
  ["a download that broke off", "pdf_damaged", () => writePdf([notice()]).subarray(0, 200)],
  ["a locked file", "pdf_locked", () => writePdf([notice()], { isLocked: true })],
  ["a huge file", "pdf_too_large", () => new Uint8Array(PDF_LIMITS.bytes + 1)],
  ["a book", "pdf_too_many_pages", () => Array(PDF_LIMITS.pages + 1).fill(notice())],
  ["a page of tiny print", "pdf_too_complex", () => [crowded()]],
])("%s is refused as %s", async (_file, code, file) => {
  expect(await districtsOf(file())).toMatchObject([{ types: [], problems: [{ code }] }]);
});

test("rules in plain lines are a finished schedule", async () => {
  const [district] = await districtsOf([notice()]);
  expect(rulesByName(district)).toEqual({ 燃やすごみ: [weekly(MON, THU)], 古紙: [nth([2], WED)] });
  expect(district.problems).toEqual([]);
});

test("the same rules over a page of drawings, which may be a calendar, are only a draft", async () => {
  const paper = notice();
  for (let day = 0; day < 365; day++)
    paper.fill(30 + (day % 21) * 36, 100 + Math.floor(day / 21) * 50, 12, 9, "0 0 0");
  const [district] = await districtsOf([paper]);
  expect(district.types).toHaveLength(2);
  expect(codesOf(district)).toEqual(["calendar_not_read"]);
});

test.each([
  ["white on white", () => notice({ colour: "1 1 1" })],
  [
    "a scanner's hidden layer",
    () => notice({ isInvisible: true }).fill(0, 35, 800, 1, "0 0 0").fill(0, 55, 800, 1, "0 0 0"),
  ],
])("text that is %s is not read, but the page is drawn", async (_kind, paper) => {
  const pictures = [];
  const districts = await districtsOf([paper()], (picture) => pictures.push(picture));
  expect(districts).toMatchObject([{ types: [], problems: [{ code: "calendar_not_read" }] }]);
  expect(pictures).toHaveLength(1);
});

test("a page whose text lies on its side is drawn upright", async () => {
  const pictures = [];
  await districtsOf([new Paper(800, 200, { turns: 1 }).text("ごみ", 9, 9, 12)], (picture) =>
    pictures.push(picture),
  );
  expect(pictures.map(({ width, height }) => width / height)).toEqual([4]);
});

const FUZZ = { seed: SEED, numRuns: 10 };

test("a file with spoiled bytes gives a leaflet that can be saved", async () => {
  const file = writePdf(drawCalendar(sampleYear(), { months: [0, 1] }), {
    ...SMALL,
    isCompressed: false,
  });
  // The file's structure is at its two ends.
  const place = fc.oneof(
    fc.nat(900),
    fc.nat(file.length - 1),
    fc.nat(250).map((back) => file.length - 1 - back),
  );
  const changes = fc.array(fc.tuple(place, fc.constantFrom(..."09-. /<[e\0\xff")), {
    minLength: 1,
    maxLength: 6,
  });
  const property = fc.asyncProperty(changes, async (own) => {
    const spoiled = Buffer.from(file);
    for (const [at, letter] of own) spoiled[at] = letter.charCodeAt(0);
    expect(await districtsOf(spoiled)).not.toHaveLength(0);
  });
  await fc.assert(property, FUZZ);
});

test("words and tables strewn over a page give a leaflet that can be saved", async () => {
  const word = fc.constantFrom(
    ..."燃やすごみ 缶・びん ↓ペットボトル 休み 月・木 第2 4月 13月 31 0 令和9年度 （ ・ 地区 ★".split(
      " ",
    ),
    "",
  );
  const place = {
    x: fc.integer({ min: -50, max: 500 }),
    top: fc.integer({ min: -50, max: 400 }),
    size: fc.integer({ min: 1, max: 30 }),
  };
  const words = fc.array(fc.record({ text: word, ...place }), { maxLength: 60, size: "max" });
  const tables = fc.array(fc.record({ rows: fc.array(fc.array(word)), ...place }), {
    maxLength: 2,
  });
  const property = fc.asyncProperty(
    fc.constantFrom([], [0, 1]),
    words,
    tables,
    async (months, ownWords, ownTables) => {
      const [paper] = drawCalendar(sampleYear(), { months });
      for (const { text, x, top, size } of ownWords) paper.text(text, x, top, size);
      for (const { rows, ...options } of ownTables) drawTable(paper, rows, options);
      expect(await districtsOf([paper])).not.toHaveLength(0);
    },
  );
  await fc.assert(property, FUZZ);
});
