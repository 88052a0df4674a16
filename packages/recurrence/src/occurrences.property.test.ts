import fc from "fast-check";
import { expect, test } from "vitest";

import { dueBetween, dueOn, nextOccurrences, occurrencesBetween, occursOn } from ".";
import { rruleDates } from "../test/rrule-oracle";

const RUNS = { seed: 20270106, numRuns: 150 };

// Test dates are made in UTC, without the engine's own arithmetic.
const dayNumber = (n) => new Date(Date.UTC(2000, 0, 1 + n));
const iso = (n) => dayNumber(n).toISOString().slice(0, 10);
const some = (item) => fc.array(item, { minLength: 1, maxLength: 4 });
const weekday = fc.nat(6);

const ruleNear = (start) =>
  fc.oneof(
    fc.record({ kind: fc.constant("weekly"), weekdays: some(weekday) }),
    fc.record({
      kind: fc.constant("monthlyDate"),
      monthDays: some(fc.integer({ min: 1, max: 31 })),
    }),
    fc.record({
      kind: fc.constant("nthWeekday"),
      nthPairs: some(fc.record({ n: fc.integer({ min: 1, max: 5 }), weekday })),
    }),
    fc.integer({ min: start - 3000, max: start + 300 }).map((n) => ({
      kind: "biweekly",
      weekdays: [dayNumber(n).getUTCDay()],
      anchorDate: iso(n),
    })),
  );

const situation = fc.integer({ min: 3000, max: 36000 }).chain((start) =>
  fc.record({
    days: fc.nat(500).map((span) => Array.from({ length: span + 1 }, (_, i) => iso(start + i))),
    schedule: fc.record({ rules: some(ruleNear(start)), skipHolidays: fc.boolean() }),
    holidays: fc
      .array(fc.nat(500), { maxLength: 80, size: "max" })
      .map((offsets) => new Set(offsets.map((offset) => iso(start + offset)))),
  }),
);

test("a range has the dates that rrule gives", () => {
  fc.assert(
    fc.property(situation, ({ days, schedule, holidays }) => {
      const [from, to] = [days[0], days.at(-1)];
      const named = new Set();
      for (const rule of schedule.rules) {
        rruleDates(rule, from, (date) => date <= to && Boolean(named.add(date)));
      }
      const expected = [...named].filter((d) => !(schedule.skipHolidays && holidays.has(d))).sort();
      expect(occurrencesBetween(schedule, from, to, holidays)).toEqual(expected);
    }),
    RUNS,
  );
});

test("the day, range and next-dates queries agree", () => {
  fc.assert(
    fc.property(situation, ({ days, schedule, holidays }) => {
      const dates = occurrencesBetween(schedule, days[0], days.at(-1), holidays);
      expect(days.filter((day) => occursOn(schedule, day, holidays))).toEqual(dates);
      const oneMore = nextOccurrences(schedule, days[0], dates.length + 1, holidays);
      expect(oneMore.slice(0, -1)).toEqual(dates);
      expect(oneMore.at(-1) > days.at(-1)).toBe(true);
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
