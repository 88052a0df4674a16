import { expect, test } from "vitest";

import { TYPE_COLORS, fieldErrorsOf, garbageTypeSchema } from "..";

const weekly = { kind: "weekly", weekdays: [1] };
const parse = (fields) =>
  garbageTypeSchema.safeParse({
    name: "Cans",
    color: TYPE_COLORS[0],
    skipHolidays: false,
    rules: [weekly],
    ...fields,
  });
const rule = (fields) => ({ rules: [fields] });
const biweekly = (weekdays, anchorDate) => rule({ kind: "biweekly", weekdays, anchorDate });

test.each([
  ["name", "required", { name: " \u3000\t" }],
  ["name", "required", { name: "\u200b" }],
  ["name", "too_long", { name: "あ".repeat(21) }],
  ["name", "line_break", { name: "Cans\nBottles" }],
  ["name", "unprintable", { name: "Cans\u0000" }],
  ["name", "unprintable", { name: "Cans\ud83d" }],
  ["name", "invalid", { name: 7 }],
  ["note", "too_long", { note: "x".repeat(201) }],
  ["color", "unknown_color", { color: "#123456" }],
  ["rules", "required", { rules: [] }],
  ["rules", "too_many", { rules: Array(5).fill(weekly) }],
  ["rules.0.kind", "invalid", rule({ kind: "yearly" })],
  ["rules.0.weekdays", "required", rule({ kind: "weekly", weekdays: [] })],
  ["rules.0.weekdays.0", "out_of_range", rule({ kind: "weekly", weekdays: [7] })],
  ["rules.0.monthDays", "required", rule({ kind: "monthlyDate", monthDays: [] })],
  ["rules.0.monthDays.1", "out_of_range", rule({ kind: "monthlyDate", monthDays: [1, 32] })],
  ["rules.0.monthDays.0", "invalid", rule({ kind: "monthlyDate", monthDays: [2.5] })],
  ["rules.0.nthPairs", "required", rule({ kind: "nthWeekday", nthPairs: [] })],
  [
    "rules.0.nthPairs.0.n",
    "out_of_range",
    rule({ kind: "nthWeekday", nthPairs: [{ n: 6, weekday: 1 }] }),
  ],
  ["rules.0.weekdays", "required", biweekly([], "2027-01-05")],
  ["rules.0.weekdays", "too_many", biweekly([2, 3], "2027-01-05")],
  ["rules.0.anchorDate", "required", biweekly([2], "")],
  ["rules.0.anchorDate", "invalid_date", biweekly([1], "2027-02-29")],
  ["rules.0.anchorDate", "out_of_range", biweekly([5], "1999-12-31")],
  ["rules.0.anchorDate", "out_of_range", biweekly([5], "2100-01-01")],
  ["rules.0.anchorDate", "anchor_weekday", biweekly([3], "2027-01-05")],
])("%s: %s for %j", (path, code, fields) => {
  expect(fieldErrorsOf(parse(fields).error)).toEqual([{ path, code }]);
});

test("every wrong field is reported at once", () => {
  const rules = [{ kind: "weekly", weekdays: [] }, ...biweekly([3], "2027-01-05").rules];
  expect(fieldErrorsOf(parse({ name: "", rules }).error).map(({ path }) => path)).toEqual([
    "name",
    "rules.0.weekdays",
    "rules.1.anchorDate",
  ]);
});

test.each(["缶・びん（資源）", "<b>Cans</b> & 'tins'", "🥫".repeat(20), "か\u3099".repeat(20)])(
  "%s is a name",
  (name) => expect(parse({ name }).data.name).toBe(name.normalize("NFC")),
);

test("input as people type it equals clean input", () => {
  const typed = parse({
    name: "\u3000Cans ",
    note: " Rinse\r\nfirst\n",
    color: TYPE_COLORS[0].toLowerCase(),
    rules: [
      { kind: "weekly", weekdays: [4, 1, 4], monthDays: [3] },
      { kind: "monthlyDate", monthDays: [10, 2, 10] },
      { kind: "nthWeekday", nthPairs: [4, 2, 4].map((n) => ({ n, weekday: 3 })) },
      { kind: "biweekly", weekdays: [2], anchorDate: " ２０２７－０１－０５" },
    ],
  });
  expect(typed.data).toEqual({
    name: "Cans",
    note: "Rinse\nfirst",
    color: TYPE_COLORS[0],
    skipHolidays: false,
    rules: [
      { kind: "weekly", weekdays: [1, 4] },
      { kind: "monthlyDate", monthDays: [2, 10] },
      { kind: "nthWeekday", nthPairs: [2, 4].map((n) => ({ n, weekday: 3 })) },
      { kind: "biweekly", weekdays: [2], anchorDate: "2027-01-05" },
    ],
  });
  expect(parse({ note: "  " }).data.note).toBeUndefined();
});
