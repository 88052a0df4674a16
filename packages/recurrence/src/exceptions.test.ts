import { describe, expect, test } from "vitest";

import { breakOn, cancellationsBetween, lastOccurrence, nextOccurrences, skippedBetween } from ".";

const NONE = new Set();
const monday = { kind: "weekly", weekdays: [1] };
const type = (rule, fields) => ({ rules: rule ? [rule] : [], skipHolidays: false, ...fields });
const yearly = (...pairs) => ({ breaks: pairs.map(([from, to]) => ({ from, to })) });
const next = (schedule, count) => nextOccurrences(schedule, "2027-01-06", count, NONE).join(" ");

describe("cancellations", () => {
  const holidays = new Set(["2027-01-04", "2027-01-11", "2027-01-18", "2027-01-25"]);
  const schedule = type(monday, {
    skipHolidays: true,
    ...yearly(["12-31", "01-11"], ["01-25", "01-25"]),
    skippedDates: ["2027-01-05", "2027-01-04"],
    addedDates: ["2027-01-25"],
  });
  const range = ["2027-01-01", "2027-01-31", holidays];

  test("give the most direct reason, and an added date has none", () => {
    expect(cancellationsBetween(schedule, ...range)).toEqual([
      { date: "2027-01-04", reason: "skipped" },
      { date: "2027-01-11", reason: "break" },
      { date: "2027-01-18", reason: "holiday" },
    ]);
    expect(skippedBetween(schedule, ...range)).toEqual(["2027-01-18"]);
  });

  test("a date's break is found on both sides of New Year", () => {
    const dates = ["2026-12-30", "2026-12-31", "2027-01-11", "2027-01-12", "2027-01-25"];
    const found = dates.map((date) => breakOn(schedule.breaks, date)?.from);
    expect(found).toEqual([undefined, "12-31", "12-31", undefined, "01-25"]);
  });
});

test.each([
  ["no rule", type()],
  ["31 February", type({ kind: "monthlyDate", monthDays: [31], months: [2] })],
  ["breaks all year", type(monday, yearly(["04-01", "09-30"], ["10-01", "03-31"]))],
  ["its months in a break", type({ ...monday, months: [2] }, yearly(["02-01", "02-29"]))],
  [
    "its week in a break",
    type(
      { kind: "nthWeekday", nthPairs: [{ n: -1, weekday: 1 }], months: [2] },
      yearly(["02-22", "03-01"]),
    ),
  ],
  [
    "its one day skipped",
    type({ ...monday, from: "2027-02-01", until: "2027-02-07" }, { skippedDates: ["2027-02-01"] }),
  ],
])("a schedule has no date at all: %s", (_, schedule) => {
  expect(lastOccurrence(schedule, NONE)).toEqual({ kind: "never" });
  expect(next(schedule, 5)).toBe("");
});

test.each([
  ["2028-02-29 2032-02-29", type({ kind: "monthlyDate", monthDays: [29], months: [2] })],
  [
    "2044-02-29 2072-02-29 2112-02-29",
    type({ kind: "nthWeekday", nthPairs: [{ n: 5, weekday: 1 }], months: [2] }),
  ],
  ["2044-02-29 2072-02-29", type(monday, yearly(["03-01", "02-28"]))],
  [
    "2027-02-22 2038-02-22",
    type(
      { kind: "nthWeekday", nthPairs: [{ n: -1, weekday: 1 }], months: [2] },
      yearly(["02-23", "02-29"]),
    ),
  ],
  ["2099-12-28 2100-01-04", type({ ...monday, from: "2099-12-25" })],
  ["2100-01-04", type(monday, yearly(["2000-01-01", "2099-12-31"]))],
])("a rare schedule does not come back short: %s", (dates, schedule) => {
  expect(next(schedule, dates.split(" ").length)).toBe(dates);
  expect(lastOccurrence(schedule, NONE)).toEqual({ kind: "endless" });
});

test.each([2, 3, 4])("every %i weeks meets 29 February in each phase", (everyWeeks) => {
  for (const day of ["11", "18", "25", "04"]) {
    const anchorDate = `2027-01-${day}`;
    const schedule = type(
      { ...monday, kind: "biweekly", anchorDate, everyWeeks },
      yearly(["03-01", "02-28"]),
    );
    const weeks = next(schedule, 5)
      .split(" ")
      .map((date) => (Date.parse(date) - Date.parse(anchorDate)) / (7 * 86_400_000));
    expect(weeks.map((count) => count % everyWeeks)).toEqual([0, 0, 0, 0, 0]);
  }
});

test("a schedule that ends gives what is left, and its true last date", () => {
  const ending = type({ ...monday, until: "2027-01-24" }, { skipHolidays: true });
  expect(next(ending, 5)).toBe("2027-01-11 2027-01-18");
  expect(lastOccurrence(ending, new Set(["2027-01-18"]))).toEqual({
    kind: "ends",
    date: "2027-01-11",
  });
  const listed = { ...ending, addedDates: ["2031-05-05", "2027-01-06"] };
  expect(next(listed, 5)).toBe("2027-01-06 2027-01-11 2027-01-18 2031-05-05");
  expect(lastOccurrence(listed, NONE)).toEqual({ kind: "ends", date: "2031-05-05" });
});
