import { expect, test } from "vitest";

import { summarize } from ".";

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
])("%s", (english, japanese, rules) => {
  expect([summarize(rules, "en"), summarize(rules, "ja")]).toEqual([english, japanese]);
});
