// Random schedules for the property tests. Dates are made in UTC, without the engine's arithmetic.
import fc from "fast-check";

export const RUNS = { seed: 20270106, numRuns: 150 };

const dayNumber = (n) => new Date(Date.UTC(2000, 0, 1 + n));
const iso = (n) => dayNumber(n).toISOString().slice(0, 10);
const some = (item) => fc.array(item, { minLength: 1, maxLength: 4 });
const weekday = fc.nat(6);
const optional = (fields) => fc.record(fields, { requiredKeys: [], noNullPrototype: true });
const joined = (...parts) => fc.tuple(...parts).map((all) => Object.assign({}, ...all));

const patternNear = (start) =>
  fc.oneof(
    fc.record({ kind: fc.constant("weekly"), weekdays: some(weekday) }),
    fc.record({
      kind: fc.constant("monthlyDate"),
      monthDays: some(fc.integer({ min: 1, max: 31 })),
    }),
    fc.record({
      kind: fc.constant("nthWeekday"),
      nthPairs: some(fc.record({ n: fc.constantFrom(1, 2, 3, 4, 5, -1), weekday })),
    }),
    joined(
      fc.integer({ min: start - 3000, max: start + 300 }).map((n) => ({
        kind: "biweekly",
        weekdays: [dayNumber(n).getUTCDay()],
        anchorDate: iso(n),
      })),
      optional({ everyWeeks: fc.constantFrom(2, 3, 4) }),
    ),
  );

const sometimes = (fields) => fc.oneof(fc.constant({}), fc.record(fields));
const dateNear = (start, min, max) => fc.integer({ min: start + min, max: start + max }).map(iso);

const ruleNear = (start) =>
  joined(
    patternNear(start),
    sometimes({ months: fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], { minLength: 1 }) }),
    sometimes({ from: dateNear(start, -100, 250) }),
    sometimes({ until: dateNear(start, 150, 600) }),
  );

const breakNear = (start) =>
  fc.oneof(
    // Days of the leap year 2000, so that 02-29 is among them.
    fc.tuple(fc.nat(365), fc.oneof(fc.nat(40), fc.nat(365))).map(([first, length]) => ({
      from: iso(first).slice(5),
      to: iso((first + length) % 366).slice(5),
    })),
    fc.tuple(fc.nat(500), fc.nat(70)).map(([offset, length]) => ({
      from: iso(start + offset - 30),
      to: iso(start + offset - 30 + length),
    })),
  );

const situationOf = (scheduleNear) =>
  fc.noBias(
    fc.integer({ min: 3000, max: 35000 }).chain((start) => {
      const dates = (maxLength) => fc.array(dateNear(start, -20, 520), { maxLength, size: "max" });
      return fc.record({
        days: fc.nat(500).map((span) => Array.from({ length: span + 1 }, (_, i) => iso(start + i))),
        schedule: scheduleNear(start, dates),
        holidays: dates(80).map((list) => new Set(list)),
      });
    }),
  );

/** The four patterns alone. */
export const plainSituation = situationOf((start) =>
  fc.record({ rules: some(patternNear(start)), skipHolidays: fc.boolean() }),
);

/** With limits and exceptions. Lists are unsorted and may repeat or share dates. */
export const situation = situationOf((start, dates) =>
  joined(
    fc.record({ rules: fc.array(ruleNear(start), { maxLength: 4 }), skipHolidays: fc.boolean() }),
    optional({
      addedDates: dates(12),
      skippedDates: dates(60),
      movedDates: fc.dictionary(dateNear(start, -20, 520), dateNear(start, -20, 520), {
        noNullPrototype: true,
      }),
      breaks: fc.array(breakNear(start), { maxLength: 3 }),
    }),
  ),
);
