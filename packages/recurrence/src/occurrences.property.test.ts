import fc from "fast-check";
import { expect, test } from "vitest";

import {
  breakOn,
  cancellationsBetween,
  dueBetween,
  dueOn,
  lastOccurrence,
  nextOccurrences,
  occurrencesBetween,
  occursOn,
} from ".";
import { rruleSetDates } from "../test/rrule-oracle";
import { RUNS, plainSituation, situation } from "../test/situations";

test.each([
  ["plain", plainSituation],
  ["with limits and exceptions", situation],
])("a range has the dates that rrule gives: %s", (_, situations) => {
  fc.assert(
    fc.property(situations, ({ days, schedule, holidays }) => {
      const query = [schedule, days[0], days.at(-1), holidays];
      expect(occurrencesBetween(...query)).toEqual(rruleSetDates(...query));
    }),
    RUNS,
  );
});

test("the day, range and next-dates queries agree", () => {
  fc.assert(
    fc.property(fc.oneof(plainSituation, situation), ({ days, schedule, holidays }) => {
      const dates = occurrencesBetween(schedule, days[0], days.at(-1), holidays);
      expect(days.filter((day) => occursOn(schedule, day, holidays))).toEqual(dates);
      const oneMore = nextOccurrences(schedule, days[0], dates.length + 1, holidays);
      const end = oneMore[dates.length] ?? "2500-12-31";
      expect(oneMore).toEqual(occurrencesBetween(schedule, days[0], end, holidays));
    }),
    RUNS,
  );
});

test("the last date is the one after which none comes", () => {
  const seen = new Set();
  fc.assert(
    fc.property(situation, ({ schedule, holidays }) => {
      const last = lastOccurrence(schedule, holidays);
      seen.add(last.kind);
      const from = { endless: "2101-01-01", ends: last.date, never: "1900-01-01" }[last.kind];
      const dates = occurrencesBetween(schedule, from, "2200-12-31", holidays);
      if (last.kind === "endless") expect(dates).not.toEqual([]);
      else expect(dates).toEqual(last.kind === "ends" ? [last.date] : []);
    }),
    RUNS,
  );
  expect(seen.size).toBe(3);
});

test("every date that a rule names is due, or cancelled for a true reason", () => {
  fc.assert(
    fc.property(situation, ({ days, schedule, holidays }) => {
      const range = [days[0], days.at(-1), holidays];
      const due = occurrencesBetween(schedule, ...range);
      const named = occurrencesBetween({ rules: schedule.rules, skipHolidays: false }, ...range);
      const cancellations = cancellationsBetween(schedule, ...range);
      expect(cancellations.map(({ date }) => date)).toEqual(named.filter((d) => !due.includes(d)));
      const holds = {
        skipped: (date) => schedule.skippedDates?.includes(date) || schedule.movedDates[date],
        break: (date) => breakOn(schedule.breaks, date),
        holiday: (date) => schedule.skipHolidays && holidays.has(date),
      };
      expect(cancellations.filter(({ date, reason }) => !holds[reason](date))).toEqual([]);
    }),
    RUNS,
  );
});

test("a range's agenda is each day's, with types in their given order", () => {
  fc.assert(
    fc.property(situation, ({ days, schedule, holidays }) => {
      const types = schedule.rules.map((rule) => ({ ...schedule, rules: [rule] }));
      const agenda = dueBetween(types, days[0], days.at(-1), holidays);
      expect(days.map((day) => agenda.get(day) ?? [])).toEqual(
        days.map((day) => dueOn(types, day, holidays)),
      );
    }),
    { ...RUNS, numRuns: 40 },
  );
});
