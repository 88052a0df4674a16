import { describe, expect, test } from "vitest";

import { nextOccurrences, occurrencesBetween, occursOn, skippedBetween } from ".";

const NONE = new Set();
const schedule = (...rules) => ({ rules, skipHolidays: false });
const skipping = (...rules) => ({ rules, skipHolidays: true });
const weekly = (...weekdays) => ({ kind: "weekly", weekdays });
const monthly = (...monthDays) => ({ kind: "monthlyDate", monthDays });
const nth = (weekday, ...ns) => ({ kind: "nthWeekday", nthPairs: ns.map((n) => ({ n, weekday })) });
const biweekly = (weekday, anchorDate) => ({ kind: "biweekly", weekdays: [weekday], anchorDate });
const next = (s, from, count, holidays = NONE) =>
  nextOccurrences(s, from, count, holidays).join(" ");
const between = (s, from, to, holidays = NONE) =>
  occurrencesBetween(s, from, to, holidays).join(" ");

describe("weekly", () => {
  test("includes the day of asking and crosses the year", () => {
    expect(next(schedule(weekly(2, 5)), "2027-12-28", 3)).toBe("2027-12-28 2027-12-31 2028-01-04");
  });

  test("keeps a Sunday whose midnight the device's clock skips", () => {
    expect(between(schedule(weekly(0)), "2027-09-04", "2027-09-06")).toBe("2027-09-05");
  });
});

describe("monthly date", () => {
  test("skips a day that the month lacks", () => {
    expect(between(schedule(monthly(31)), "2027-06-01", "2027-07-30")).toBe("");
    expect(next(schedule(monthly(30)), "2028-01-31", 1)).toBe("2028-03-30");
  });

  test("has 29 February in leap years only", () => {
    const on = (year) => between(schedule(monthly(29)), `${year}-02-01`, `${year}-03-01`);
    expect([on(2027), on(2028), on(2100)]).toEqual(["", "2028-02-29", ""]);
  });
});

describe("Nth weekday", () => {
  test("gives the 8th and 22nd in a month that starts on that weekday", () => {
    expect(between(schedule(nth(3, 2, 4)), "2027-09-01", "2027-09-30")).toBe(
      "2027-09-08 2027-09-22",
    );
  });

  test("counts by day of the month, not by row of the grid", () => {
    expect(next(schedule(nth(1, 2)), "2027-05-01", 2)).toBe("2027-05-10 2027-06-14");
  });

  test("finds five 5th weekdays however far they lie", () => {
    expect(next(schedule(nth(5, 5)), "2027-01-30", 5)).toBe(
      "2027-04-30 2027-07-30 2027-10-29 2027-12-31 2028-03-31",
    );
  });
});

describe("biweekly", () => {
  test("keeps its phase through a year of 53 ISO weeks", () => {
    expect(next(schedule(biweekly(3, "2032-12-15")), "2032-12-16", 3)).toBe(
      "2032-12-29 2033-01-12 2033-01-26",
    );
  });

  test("has the same phase whichever day it is asked on", () => {
    for (const from of ["2027-02-06", "2027-02-12", "2027-02-13", "2027-02-19"]) {
      expect(next(schedule(biweekly(5, "2027-01-08")), from, 1)).toBe("2027-02-19");
    }
  });

  test("is not shifted by clock changes in either direction", () => {
    const sundays = schedule(biweekly(0, "2027-02-28"));
    expect(next(sundays, "2027-03-01", 3)).toBe("2027-03-14 2027-03-28 2027-04-11");
    expect(next(sundays, "2027-10-20", 3)).toBe("2027-10-24 2027-11-07 2027-11-21");
  });

  test("starts at its anchor, however far ahead", () => {
    expect(next(schedule(biweekly(4, "2099-12-31")), "2027-01-01", 2)).toBe(
      "2099-12-31 2100-01-14",
    );
    expect(occursOn(schedule(biweekly(4, "2027-01-21")), "2027-01-07", NONE)).toBe(false);
  });
});

describe("holidays", () => {
  // A holiday, a day between two holidays, a holiday, and a substitute holiday.
  const holidays = new Set(["2026-09-21", "2026-09-22", "2026-09-23", "2027-03-22"]);

  test("are dropped only when the type skips them", () => {
    expect(occursOn(skipping(weekly(2)), "2026-09-22", holidays)).toBe(false);
    expect(occursOn(schedule(weekly(2)), "2026-09-22", holidays)).toBe(true);
  });

  test("are not moved, and do not count toward the dates asked for", () => {
    expect(next(skipping(weekly(1)), "2027-03-16", 2, holidays)).toBe("2027-03-29 2027-04-05");
  });

  test("shift neither the biweekly phase nor the Nth count", () => {
    expect(next(skipping(biweekly(1, "2027-03-08")), "2027-03-09", 1, holidays)).toBe("2027-04-05");
    expect(next(skipping(nth(1, 4)), "2027-03-01", 1, holidays)).toBe("2027-04-26");
  });

  test("are listed as skipped only where a rule names them", () => {
    const range = ["2026-09-01", "2026-09-30", holidays];
    expect(skippedBetween(skipping(weekly(1, 3)), ...range)).toEqual(["2026-09-21", "2026-09-23"]);
    expect(skippedBetween(schedule(weekly(1, 3)), ...range)).toEqual([]);
  });
});

describe("queries", () => {
  test("give a date once when several rules name it", () => {
    const mixed = schedule(weekly(5), monthly(1, 2), nth(5, 1), biweekly(5, "2027-01-01"));
    expect(next(mixed, "2027-01-01", 3)).toBe("2027-01-01 2027-01-02 2027-01-08");
  });

  test("give nothing for a backward range, a count of 0, or rules that name no day", () => {
    expect(between(schedule(weekly(1)), "2027-01-31", "2027-01-01")).toBe("");
    expect(next(schedule(weekly(1)), "2027-01-01", 0)).toBe("");
    expect(next(schedule(weekly(), monthly(32)), "2027-01-01", 5)).toBe("");
  });

  test.each([
    "2027-02-30",
    "2100-02-29",
    "2027-04-31",
    "2027-13-01",
    "2027-00-10",
    "2027-01-00",
    "0027-01-05",
    "2027-1-5",
    "2027-01-05T00:00:00Z",
    "",
  ])("refuse the date %j", (date) => {
    expect(() => occursOn(schedule(weekly(1)), date, NONE)).toThrow(/real date as YYYY-MM-DD/);
  });
});
