import { expect, test } from "vitest";

import {
  TYPE_COLORS,
  fieldErrorsOf,
  garbageTypeFieldsSchema,
  garbageTypeSchema,
  plusDays,
} from "..";

const weekly = { kind: "weekly", weekdays: [1] };
const tuesdays = { kind: "biweekly", weekdays: [2], anchorDate: "2027-01-05" };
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
  [
    "rules.0.nthPairs.0.n",
    "out_of_range",
    rule({ kind: "nthWeekday", nthPairs: [{ n: 0, weekday: 1 }] }),
  ],
  [
    "rules.0.nthPairs.0.n",
    "out_of_range",
    rule({ kind: "nthWeekday", nthPairs: [{ n: -2, weekday: 1 }] }),
  ],
  ["rules.0.everyWeeks", "out_of_range", rule({ ...tuesdays, everyWeeks: 5 })],
  ["rules.0.months", "required", rule({ ...weekly, months: [] })],
  ["rules.0.months.0", "out_of_range", rule({ ...weekly, months: [13] })],
  ["rules.0.from", "invalid_date", rule({ ...weekly, from: "2027-02-30", until: "2027-01-01" })],
  ["rules.0.until", "out_of_range", rule({ ...weekly, until: "2100-01-01" })],
  [
    "rules.0.until",
    "end_before_start",
    rule({ ...weekly, from: "2027-04-01", until: "2027-03-31" }),
  ],
  [
    "rules.0.until",
    "never_in_period",
    rule({ ...weekly, from: "2027-01-05", until: "2027-01-08" }),
  ],
  ["rules.0.until", "never_in_period", rule({ ...tuesdays, months: [8], until: "2027-07-31" })],
  [
    "rules.0.months",
    "never_in_months",
    rule({ kind: "monthlyDate", monthDays: [31], months: [2, 4] }),
  ],
  ["rules.0.anchorDate", "anchor_after_end", rule({ ...tuesdays, until: "2027-01-04" })],
  ["rules.0", "invalid", rule(null)],
  ["rules", "required", { rules: [], addedDates: [], skippedDates: ["2027-01-04"] }],
  ["rules", "invalid", { rules: undefined }],
  ["addedDates", "invalid", { rules: [], addedDates: "2027-01-04" }],
  ["addedDates.0", "invalid_date", { addedDates: ["2027-02-29"] }],
  ["skippedDates.0", "out_of_range", { skippedDates: ["1999-12-31"] }],
  [
    "skippedDates",
    "added_and_skipped",
    { addedDates: ["2027-01-04"], skippedDates: ["２０２７-01-04"] },
  ],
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

test("errors across fields show while other fields are wrong", () => {
  const errors = (fields) =>
    fieldErrorsOf(parse({ name: undefined, ...fields }).error).map(
      ({ path, code }) => `${path} ${code}`,
    );
  const dates = ["2027-01-04"];
  const rules = [
    { kind: "weekly", weekdays: [], from: "2027-04-01", until: "2027-03-31" },
    { kind: "monthlyDate", monthDays: [30], months: [2], from: "" },
    { ...tuesdays, weekdays: [3], months: [] },
  ];
  expect(errors({ rules, addedDates: dates, skippedDates: dates })).toEqual([
    "name invalid",
    "rules.0.weekdays required",
    "rules.0.until end_before_start",
    "rules.1.from required",
    "rules.1.months never_in_months",
    "rules.2.months required",
    "rules.2.anchorDate anchor_weekday",
    "skippedDates added_and_skipped",
  ]);
  expect(errors({ rules: [] })).toEqual(["name invalid", "rules required"]);
});

test.each([
  { kind: "monthlyDate", monthDays: [29], months: [2] },
  { kind: "nthWeekday", nthPairs: [5, -1].map((n) => ({ n, weekday: 1 })), months: [2] },
  { ...weekly, from: "2027-01-04", until: "2027-01-04" },
  { ...tuesdays, everyWeeks: 4, until: "2027-01-05" },
])("a rare or short rule is valid: %j", (fields) => {
  expect(parse(rule(fields)).data.rules).toStrictEqual([fields]);
});

test("what only restates a default is not stored", () => {
  const months = [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 1];
  const rules = [
    { ...tuesdays, months, everyWeeks: 2, from: undefined },
    { ...weekly, months: undefined, until: undefined },
  ];
  expect(parse({ rules }).data.rules).toStrictEqual([tuesdays, weekly]);
});

test("a date list is sorted and de-duplicated, and stays empty or missing", () => {
  const { data } = parse({
    rules: [],
    addedDates: ["2027-03-01", " ２０２７－０２－０１", "2027-03-01"],
  });
  expect(data.addedDates).toEqual(["2027-02-01", "2027-03-01"]);
  expect(data).not.toHaveProperty("skippedDates");
  expect(parse({ skippedDates: [] }).data.skippedDates).toEqual([]);
});

test("a list holds 400 different dates", () => {
  const dates = Array.from({ length: 401 }, (_, i) => plusDays("2027-01-01", i));
  expect(parse({ addedDates: [...dates.slice(1), dates[1]] }).success).toBe(true);
  expect(fieldErrorsOf(parse({ addedDates: dates }).error)).toEqual([
    { path: "addedDates", code: "too_many" },
  ]);
});

test("the fields alone need no rule, since a save may leave the stored dates out", () => {
  expect(garbageTypeFieldsSchema.parse({ ...parse({}).data, rules: [] }).rules).toEqual([]);
});
