import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { SEED, calendar, codesOf, read, readAll } from "../test/helpers";
import { LEAFLET_LIMITS } from "./leaflet";

const bytes = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const repeating = (repeat) => `DTSTART:20270406T070000 RRULE:${repeat} SUMMARY:缶`;

describe("a refusal", () => {
  it.each([
    ["empty", ""],
    ["empty", new Uint8Array()],
    ["empty", "\uFEFF \r\n\u3000"],
    ["empty", calendar()],
    ["too_large", new Uint8Array(LEAFLET_LIMITS.bytes + 1).fill(65)],
    ["too_large", "あ".repeat(LEAFLET_LIMITS.bytes / 3 + 1)],
    ["too_long", "缶 月\n".repeat(LEAFLET_LIMITS.lines + 1)],
    ["too_long", `${"缶 月 ".repeat(1000)}\n`.repeat(LEAFLET_LIMITS.textLength / 4000 + 1)],
    ["too_long", `地名,可燃\n${"本町,月\n".repeat(LEAFLET_LIMITS.lines)}`],
    [
      "too_long",
      `地名${",可燃".repeat(19)}\n${`本町${",月".repeat(19)}\n`.repeat(LEAFLET_LIMITS.cells / 20)}`,
    ],
    ["too_long", `地名,可燃\n本町,${"月 ".repeat(5000)}\n${"東町,〃\n".repeat(500)}`],
    ["pdf", bytes("%PDF-1.7\n%\xE2\xE3")],
    ["picture", bytes("\x89PNG\r\n\x1A\n")],
    ["picture", bytes("\xFF\xD8\xFF\xE0".padEnd(LEAFLET_LIMITS.bytes + 1))],
    ["picture", bytes("\0\0\0\x18ftypheic")],
    ["workbook", bytes("PK\x03\x04\x14\0xl/workbook.xml")],
    ["workbook", bytes("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1")],
    ["binary", bytes("PK\x03\x04\x14\0word/document.xml")],
    ["binary", bytes("\x7FELF\x02\x01\x01\0\0\0\0\0")],
    ["binary", bytes("\x1F\x8B\x08\0\0\0\0\0\0\x03\xFF\xFE")],
    ["unbounded_calendar", calendar(repeating("FREQ=SECONDLY"))],
    ["calendar_too_large", calendar(repeating("FREQ=DAILY;COUNT=999999999"))],
    [
      "calendar_too_large",
      calendar(...Array(LEAFLET_LIMITS.repeatingEvents + 1).fill(repeating("FREQ=WEEKLY"))),
    ],
    ["calendar_too_large", "BEGIN:VEVENT\n".repeat(LEAFLET_LIMITS.expandedDates + 1)],
    ["calendar_too_large", calendar(...Array(110).fill(repeating("FREQ=DAILY;INTERVAL=100")))],
  ])("%s (%#)", (code, input) => {
    expect(readAll(input)).toEqual([
      {
        name: "",
        types: [],
        breaks: [],
        isWholeYear: false,
        listed: [],
        silentOnHolidays: [],
        isLittleUnderstood: true,
        problems: [{ line: 1, text: "", code }],
      },
    ]);
  });

  it("is not for one stray control character, or one endless line", () => {
    const district = read(`可\x08燃 月\n${"資源 第1・".repeat(5000)}`);
    expect([district.types[0].name, codesOf(district), district.problems[0].text.length]).toEqual([
      "可燃",
      ["unreadable"],
      300,
    ]);
  });
});

it("reads long lists that end in something else", () => {
  for (const item of ["6月9日(水)、", "4月・", "祝日、、", "第1・"]) {
    expect(codesOf(read(`資源 ${item.repeat(60)} ?`))).toHaveLength(1);
  }
});

const WORDS = [
  ..."可燃ごみ 資源 草木 Cans A地区 種類 地名 日付 備考 メモ ■ ※ 🗑 *1 令和9年度 朝8時まで 指定袋".split(
    " ",
  ),
  ..."月 木 日 水曜日 水1 第2 第1・3 最終 ① 1 5 31 99 15日 毎週 毎月 隔週 隔月 4週に1回 週2回 月1回 4月 12月 偶数月 冬期".split(
    " ",
  ),
  ..."6/9 2/29 12/31 1/3 20270405 2099年12月31日 2000年1月1日 01/02/2028 R9.4.6 2027年4月 祝日 年末年始 毎年 を除く 休み も収集 臨時 振替 基準日 から まで は の".split(
    " ",
  ),
  ..."Mon Thursdays 2nd last every other except from to until between and Apr holidays".split(" "),
  ...[
    "・",
    "、",
    ",",
    ",",
    ";",
    ":",
    "〜",
    "-",
    "(",
    ")",
    '"',
    " ",
    " ",
    " ",
    "\t",
    "\n",
    "\n",
    "\n",
    "\ud83d",
    "ごみ収集日（共有スケジュール）\n■",
  ],
];
const CALENDAR_LINES = [
  ..."DTSTART:20270406 DTSTART:20991231T230000Z DTSTART:00010101 DTSTART:99991231T230000Z DTSTART;TZID=Europe/Paris:19990406T230000 DTSTART: DTEND:20270407 DURATION:P DURATION:PT1H".split(
    " ",
  ),
  ..."FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU FREQ=WEEKLY;INTERVAL=0 FREQ=MONTHLY;BYMONTHDAY=31;BYMONTH=2 FREQ=MONTHLY;BYDAY=5MO;BYMONTHDAY=1 FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-30 FREQ=DAILY;INTERVAL=7;BYDAY=MO FREQ=MONTHLY;UNTIL=19990101 FREQ=YEARLY;COUNT=9000 FREQ=WEEKLY;UNTIL=x FREQ=WEEKLY;COUNT=-1 FREQ=MONTHLY;BYDAY=XX"
    .split(" ")
    .map((repeat) => `RRULE:${repeat}`),
  ..."EXDATE:20270413 RDATE;VALUE=PERIOD:20270501T000000Z/PT1H RECURRENCE-ID:20270406 UID:a STATUS:CANCELLED DESCRIPTION:\\n".split(
    " ",
  ),
];

describe("any input gives types that can be saved, and problems on its own lines", () => {
  const some = (words, maxLength) =>
    fc.array(fc.constantFrom(...words), { minLength: 1, maxLength, size: "max" });
  const event = some(CALENDAR_LINES, 4).map(
    (lines) => `${lines.join(" ")} DTSTART:20270406 SUMMARY:缶`,
  );
  it.each([
    ["words of the grammar", some(WORDS, 24).map((words) => words.join("")), 200],
    ["a name and a rule", some(WORDS.slice(17), 6).map((words) => `資源 ${words.join(" ")}`), 200],
    ["a calendar", fc.array(event, { maxLength: 3 }).map((events) => calendar(...events)), 100],
    ["bytes", fc.uint8Array({ maxLength: 60 }), 100],
  ])("%s", (_, inputs, numRuns) => {
    fc.assert(
      fc.property(fc.noBias(inputs), (input) => {
        const districts = readAll(input);
        const lines = typeof input === "string" ? input.split("\n").length : input.length + 1;
        expect(districts.length).toBeGreaterThan(0);
        expect(
          districts
            .flatMap(({ problems }) => problems)
            .filter(({ line }) => !(line >= 1 && line <= lines)),
        ).toEqual([]);
      }),
      { seed: SEED, numRuns },
    );
  });
});
