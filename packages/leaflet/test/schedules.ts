// Random schedules that can be saved, with dates around 2027.
import { TYPE_COLORS, garbageTypeSchema, plusDays, weekdayOf } from "@garbage/recurrence";
import fc from "fast-check";

const date = fc.nat(800).map((days) => plusDays("2026-10-01", days));
const some = (item, maxLength = 4) => fc.array(item, { minLength: 1, maxLength });
const optional = (fields) => fc.record(fields, { requiredKeys: [], noNullPrototype: true });
const joined = (...parts) => fc.tuple(...parts).map((all) => Object.assign({}, ...all));
const weekday = fc.nat(6);

const pattern = fc.oneof(
  some(weekday, 12).map((weekdays) => ({ kind: "weekly", weekdays })),
  some(fc.integer({ min: 1, max: 31 })).map((monthDays) => ({ kind: "monthlyDate", monthDays })),
  some(fc.record({ n: fc.constantFrom(1, 2, 3, 4, 5, -1), weekday }), 8).map((nthPairs) => ({
    kind: "nthWeekday",
    nthPairs,
  })),
  joined(
    date.map((anchorDate) => ({ kind: "biweekly", weekdays: [weekdayOf(anchorDate)], anchorDate })),
    optional({ everyWeeks: fc.constantFrom(2, 3, 4) }),
  ),
);

const months = fc.oneof(
  some(fc.integer({ min: 1, max: 12 }), 12),
  fc.constantFrom([1, 3, 5, 7, 9, 11], [2, 4, 6, 8, 10, 12]),
);
const limits = fc.oneof(
  fc.constant({}),
  fc.record({ months }),
  optional({ months, from: date, until: date }),
);

export const saved = (type) =>
  garbageTypeSchema.safeParse({ name: "a", color: TYPE_COLORS[0], ...type }).data;

export const validSchedule = fc.noBias(
  joined(
    fc.record({
      rules: fc.array(joined(pattern, limits), { maxLength: 4 }),
      skipHolidays: fc.boolean(),
    }),
    optional({
      addedDates: fc.array(date, { maxLength: 15, size: "max" }),
      skippedDates: fc.array(date, { maxLength: 15, size: "max" }),
    }),
  )
    .map(saved)
    .filter(Boolean),
);

/** Days of a leap year, so that 02-29 is among them. */
const monthDay = fc
  .oneof(fc.constant(59), fc.nat(365))
  .map((days) => plusDays("2000-01-01", days).slice(5));

export const validBreak = fc.oneof(
  fc.record({ from: monthDay, to: monthDay }, { noNullPrototype: true }),
  fc.tuple(date, fc.nat(40)).map(([from, days]) => ({ from, to: plusDays(from, days) })),
);
