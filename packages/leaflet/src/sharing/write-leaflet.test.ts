import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  MON,
  SEED,
  THU,
  TUE,
  WED,
  cycle,
  datesOf,
  nth,
  read,
  readAll,
  weekly,
} from "../../test/helpers";
import { saved, validBreak, validSchedule } from "../../test/schedules";
import { writeLeaflet } from "./write-leaflet";

const TYPES = [
  { name: "燃やすごみ", note: "指定袋\n朝8時まで", skipHolidays: false, rules: [weekly(MON, THU)] },
  {
    name: "びん・缶",
    skipHolidays: true,
    rules: [
      { ...nth([1, 3], WED), months: [4, 5, 6] },
      { ...cycle(TUE, "2027-07-06"), until: "2028-03-31" },
    ],
    addedDates: ["2027-12-29"],
    skippedDates: ["2027-07-20", "2027-08-03"],
  },
  { name: "電池", skipHolidays: false, rules: [], addedDates: ["2027-06-09", "2027-10-13"] },
];
const BREAKS = [
  { from: "12-31", to: "01-03" },
  { from: "2027-08-13", to: "2027-08-13" },
];

describe("the text", () => {
  it("reads easily in Japanese", () => {
    expect(writeLeaflet(TYPES, BREAKS, "ja")).toMatchInlineSnapshot(`
      "ごみ収集日（共有スケジュール）

      ■ 燃やすごみ：毎週月・木曜
        メモ：指定袋
        メモ：朝8時まで
      ■ びん・缶：第1・第3水曜（4〜6月）；隔週火曜（基準日 2027年7月6日、2028年3月31日まで）
        祝日は休み
        追加：2027年12月29日
        除く日：2027年7月20日、2027年8月3日
      ■ 電池：2027年6月9日、2027年10月13日

      全品目の休み：毎年12月31日〜1月3日
      全品目の休み：2027年8月13日"
    `);
  });

  it("reads easily in English", () => {
    expect(writeLeaflet(TYPES, BREAKS, "en")).toMatchInlineSnapshot(`
      "Garbage collection days (shared schedule)

      ■ 燃やすごみ: Mon & Thu
        Note: 指定袋
        Note: 朝8時まで
      ■ びん・缶: 1st & 3rd Wed, Apr–Jun; Every other Tue (counted from Jul 6, 2027, until Mar 31, 2028)
        No collection on public holidays
        Also: Dec 29, 2027
        Except: Jul 20, 2027, Aug 3, 2027
      ■ 電池: Jun 9, 2027, Oct 13, 2027

      No collection for any type: Dec 31 – Jan 3 every year
      No collection for any type: Aug 13, 2027"
    `);
  });

  it.each(["ja", "en"])(
    "is read without its title, and with a greeting around it (%s)",
    (language) => {
      const text = writeLeaflet(TYPES, BREAKS, language);
      const untitled = text.slice(text.indexOf("\n"));
      expect(read(untitled)).toMatchObject({ types: TYPES, breaks: BREAKS, problems: [] });
      expect(read(`Hi!\n12:30 Aki ${text}`)).toMatchObject({
        types: TYPES,
        breaks: BREAKS,
        problems: [{ line: 1 }],
      });
    },
  );
});

const AWKWARD = [
  ...[
    "月・木",
    "第2水",
    "毎週",
    "祝日は休み",
    "メモ",
    "Note",
    "Except",
    "A地区",
    "令和9年度",
    "6/9",
    "BEGIN:VCALENDAR",
  ],
  ...[
    "ごみ収集日（共有スケジュール）",
    "■",
    ":",
    "：",
    '"',
    "\\",
    "\\u0020",
    ",",
    "、",
    ";",
    "\t",
    " ",
    "  ",
    "\u3000",
    "\u00a0",
  ],
  ...["ﾍﾟｯﾄ", "ＰＥＴ", "🗑", "👨‍👩‍👧", "\u200b", "\ufeff", "\uFA10", "e\u0301", "(", ")", "*1"],
];
const awkwardText = (...more) =>
  fc
    .array(
      fc.oneof(fc.constantFrom(...AWKWARD, ...more), fc.string({ unit: "grapheme", maxLength: 2 })),
      { minLength: 1, maxLength: 4 },
    )
    .map((parts) => parts.join(""));

const validType = fc
  .tuple(
    validSchedule,
    fc.oneof(awkwardText(), fc.constant("缶")),
    fc.option(awkwardText("\n", "\n\n", "\u2028"), { nil: undefined }),
  )
  .map(([schedule, name, note]) => saved({ ...schedule, name, note }))
  .filter(Boolean);

const CHAT_APPS = [
  (text) => text,
  (text) =>
    text
      .split("\n")
      .map((line) => line.trim().replace(/\s+/g, " "))
      .filter(Boolean)
      .join("\r\n"),
];

it.each(["ja", "en"])(
  "any schedule comes back with the same names, notes and dates (%s)",
  (language) => {
    const summaryOf = (types, breaks) => ({
      breaks,
      types: types.map((type) => [
        type.name,
        type.note,
        datesOf(type, [], "2026-01-01", "2030-12-31").join(),
      ]),
    });
    fc.assert(
      fc.property(
        fc.uniqueArray(validType, { maxLength: 4, selector: ({ name }) => name }),
        fc.uniqueArray(validBreak, { maxLength: 3, selector: JSON.stringify }),
        fc.constantFrom(...CHAT_APPS),
        fc.constantFrom("2001-01-01", "2027-12-31", "2028-02-29", "2090-06-15"),
        (types, breaks, send, today) => {
          const [district, ...rest] = readAll(send(writeLeaflet(types, breaks, language)), today);
          expect([district.problems, rest]).toEqual([[], []]);
          expect(summaryOf(district.types, district.breaks)).toEqual(summaryOf(types, breaks));
        },
      ),
      { seed: SEED, numRuns: 50 },
    );
  },
);

it.each(["ja", "en"])("the end of each type's leaflet comes back (%s)", (language) => {
  const types = [TYPES[0], { ...TYPES[2], knownUntil: "2028-03-31" }];
  expect(read(writeLeaflet(types, [], language)).types).toEqual(types);
});

it("keeps both of two types that have one name, and numbers the second", () => {
  const { types } = read(writeLeaflet([TYPES[2], { ...TYPES[0], name: "電池" }], [], "ja"));
  expect(types).toEqual([TYPES[2], { ...TYPES[0], name: "電池 2" }]);
});
