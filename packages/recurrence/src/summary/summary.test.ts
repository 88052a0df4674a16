import { expect, test } from "vitest";

import { summarize, summarizeSchedule } from "..";

const weekly = (...weekdays) => ({ kind: "weekly", weekdays });
const monthly = (...monthDays) => ({ kind: "monthlyDate", monthDays });
const nth = (...pairs) => ({
  kind: "nthWeekday",
  nthPairs: pairs.map(([n, weekday]) => ({ n, weekday })),
});
const biweekly = { kind: "biweekly", weekdays: [2], anchorDate: "2027-01-05" };

test.each([
  ["Every Mon", "毎週月曜", [weekly(1)]],
  ["Mon & Thu", "毎週月・木曜", [weekly(4, 1)]],
  ["Mon & Thu", "毎週月・木曜", [weekly(4), weekly(1, 4)]],
  ["Wed, Sat & Sun", "毎週水・土・日曜", [weekly(0, 3, 6)]],
  ["Every day", "毎日", [weekly(0, 1, 2, 3, 4, 5, 6), monthly(1)]],
  ["1st & 15th of the month", "毎月1日・15日", [monthly(15, 1)]],
  [
    "3rd, 11th, 12th, 22nd & 31st of the month",
    "毎月3日・11日・12日・22日・31日",
    [monthly(3, 11, 12, 22, 31)],
  ],
  ["2nd & 4th Wed", "第2・第4水曜", [nth([4, 3], [2, 3])]],
  ["1st & 3rd Tue & Fri", "第1・第3火・金曜", [nth([1, 2], [3, 2], [1, 5], [3, 5])]],
  ["1st & 3rd Fri; 2nd Mon", "第1・第3金曜、第2月曜", [nth([2, 1], [1, 5], [3, 5])]],
  ["Every other Tue", "隔週火曜", [biweekly]],
  [
    "Every Sat; Every other Tue; 5th Thu; 20th of the month",
    "毎週土曜、隔週火曜、第5木曜、毎月20日",
    [monthly(20), nth([5, 4]), biweekly, weekly(6)],
  ],
  ["1st & 3rd Mon & Thu", "第1・第3月曜・木曜", [nth([1, 1], [3, 1], [1, 4], [3, 4])]],
  ["Last Fri", "最終金曜", [nth([-1, 5])]],
  ["2nd & last Fri; Last Mon", "第2・最終金曜、最終月曜", [nth([-1, 1], [-1, 5], [2, 5])]],
  ["Every 3 weeks on Tue", "3週ごとの火曜", [{ ...biweekly, everyWeeks: 3 }]],
  [
    "2nd Wed, Apr–Nov",
    "第2水曜（4〜11月）",
    [{ ...nth([2, 3]), months: [4, 5, 6, 7, 8, 9, 10, 11] }],
  ],
  ["Every Mon, Nov–Mar", "毎週月曜（11〜3月）", [{ ...weekly(1), months: [1, 2, 3, 11, 12] }]],
  [
    "Every Mon, Apr, Jun–Aug & Dec",
    "毎週月曜（4月・6〜8月・12月）",
    [{ ...weekly(1), months: [4, 6, 7, 8, 12] }],
  ],
  [
    "Every Mon, even months",
    "毎週月曜（偶数月）",
    [{ ...weekly(1), months: [2, 4, 6, 8, 10, 12] }],
  ],
  [
    "Every Mon, until Mar 31, 2027; Every Tue, from Apr 1, 2027",
    "毎週月曜（2027年3月31日まで）、毎週火曜（2027年4月1日から）",
    [
      { ...weekly(1), until: "2027-03-31" },
      { ...weekly(2), from: "2027-04-01" },
    ],
  ],
  [
    "Every Mon, Jul, Apr 1, 2027 – Mar 31, 2029",
    "毎週月曜（7月、2027年4月1日〜2029年3月31日）",
    [{ ...weekly(1), months: [7], from: "2027-04-01", until: "2029-03-31" }],
  ],
  [
    "Every Mon; Thu & Fri, Jul–Aug",
    "毎週月曜、毎週木・金曜（7〜8月）",
    [{ ...weekly(4), months: [7, 8] }, weekly(1), { ...weekly(5), months: [7, 8] }],
  ],
  [
    "Every Mon; Every day, Aug",
    "毎週月曜、毎日（8月）",
    [weekly(1), { ...weekly(0, 1, 2, 3, 4, 5, 6), months: [8] }],
  ],
  ["Every other Tue", "隔週火曜", [biweekly, { ...biweekly, anchorDate: "2027-01-19" }]],
  ["Every Tue", "毎週火曜", [biweekly, { ...biweekly, anchorDate: "2027-01-12" }]],
  [
    "Every other Tue, from Jan 5, 2027; Every other Tue, from Jul 13, 2027",
    "隔週火曜（2027年1月5日から）、隔週火曜（2027年7月13日から）",
    [biweekly, { ...biweekly, anchorDate: "2027-07-13" }],
  ],
])("%s", (english, japanese, rules) => {
  expect([summarize(rules, "en"), summarize(rules, "ja")]).toEqual([english, japanese]);
});

const slipped = [
  { ...biweekly, until: "2027-07-05" },
  { ...biweekly, anchorDate: "2027-07-13" },
];

test.each([
  [
    "2nd & 4th Wed",
    "第2・第4水曜",
    "2027-01-06",
    { rules: [nth([2, 3], [4, 3])], skippedDates: ["2027-01-13"] },
  ],
  ["2 dates", "指定日2回", "2027-01-06", { rules: [], addedDates: ["2027-01-05", "2027-02-09"] }],
  [
    "Every Mon; 1 added date",
    "毎週月曜、追加1回",
    "2027-01-06",
    { rules: [weekly(1)], addedDates: ["2027-01-05", "2027-01-06"] },
  ],
  [
    "Every other Tue, until Jul 5; Every other Tue, from Jul 13",
    "隔週火曜（7月5日まで）、隔週火曜（7月13日から）",
    "2027-01-06",
    { rules: slipped },
  ],
  ["Every other Tue", "隔週火曜", "2027-07-13", { rules: slipped }],
  ["Every Tue", "毎週火曜", "2027-07-13", { rules: [biweekly, slipped[1]] }],
  [
    "Mon & Thu",
    "毎週月・木曜",
    "2027-04-01",
    { rules: [weekly(1), { ...weekly(4), from: "2027-04-01" }] },
  ],
  [
    "Every Mon, until Dec 28, 2026",
    "毎週月曜（2026年12月28日まで）",
    "2027-01-06",
    { rules: [{ ...weekly(1), until: "2026-12-28" }] },
  ],
  [
    "1 date",
    "指定日1回",
    "2027-01-06",
    { rules: [{ ...weekly(1), until: "2026-12-28" }], addedDates: ["2027-02-01"] },
  ],
])("a type reads %s", (english, japanese, today, fields) => {
  const inWords = (language) =>
    summarizeSchedule({ skipHolidays: false, ...fields }, language, today);
  expect([inWords("en"), inWords("ja")]).toEqual([english, japanese]);
});
