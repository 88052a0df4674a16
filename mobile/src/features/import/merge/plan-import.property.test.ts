import { LIMITS, TYPE_COLORS, garbageTypeSchema, plusDays, weekdayOf } from "@garbage/recurrence";
import fc from "fast-check";
import { expect, test } from "vitest";

import {
  collections,
  collectionsOf,
  districtOf,
  householdOf,
  importInto,
} from "../../../../test/importing";

const YEARS = [2027, 2028, 2029, 2030, 2031];
const holidays = new Set(
  [2025, 2026, ...YEARS, 2032].flatMap((year) =>
    ["01-01", "02-11", "03-20", "04-29", "05-05", "11-03"].map((day) => `${year}-${day}`),
  ),
);
const sometimes = (fields) => fc.oneof(fc.constant({}), fc.constant({}), fc.record(fields));
const some = (item, maxLength = 2) => fc.array(item, { minLength: 1, maxLength });

/** A made-up leaflet for the fiscal year that starts in `year`. Names repeat, and few patterns do too. */
function leafletOf(year) {
  const span = { from: `${year}-04-01`, to: `${year + 1}-03-31` };
  const date = fc.nat(364).map((days) => plusDays(span.from, days));
  const pattern = fc.oneof(
    fc.record({ kind: fc.constant("weekly"), weekdays: some(fc.nat(2)) }),
    fc.record({ kind: fc.constant("monthlyDate"), monthDays: some(fc.constantFrom(1, 15, 31)) }),
    fc.record({
      kind: fc.constant("nthWeekday"),
      nthPairs: some(fc.record({ n: fc.constantFrom(1, 3, 5, -1), weekday: fc.nat(2) })),
    }),
    fc.integer({ min: -30, max: 30 }).map((days) => {
      const anchorDate = plusDays(span.from, days);
      return { kind: "biweekly", weekdays: [weekdayOf(anchorDate)], anchorDate };
    }),
  );
  const rule = fc
    .tuple(
      pattern,
      sometimes({ months: fc.constant([1, 3, 7, 12]) }),
      sometimes({ from: date }),
      sometimes({ until: date }),
    )
    .map((parts) => Object.assign({}, ...parts));
  const type = fc
    .record({
      name: fc.constantFrom("Burnable", "Cans", "Paper"),
      color: fc.constant(TYPE_COLORS[0]),
      skipHolidays: fc.boolean(),
      rules: fc.array(rule, { maxLength: LIMITS.rulesPerType }),
      addedDates: fc.array(date, { minLength: 1, maxLength: 40 }),
      skippedDates: fc.array(date, { maxLength: 6 }),
    })
    .map((fields) => garbageTypeSchema.safeParse(fields).data)
    .filter(Boolean)
    .map(({ color: _color, ...fields }) => fields);
  const yearEnd = fc.constantFrom(
    { from: "12-29", to: "01-03" },
    { from: "12-31", to: "01-02" },
    { from: `${year}-12-31`, to: `${year + 1}-01-02` },
  );
  const otherBreak = fc.oneof(
    fc.constant({ from: "02-29", to: "04-03" }),
    date.map((from) => ({ from, to: plusDays(from, 3) })),
  );
  return fc
    .tuple(some(type, 4), yearEnd, fc.array(otherBreak, { maxLength: 1 }))
    .map(([types, first, others]) => districtOf(types, { span, breaks: [first, ...others] }));
}

test("year after year, a leaflet changes no earlier day, gives exactly its dates, and nothing the second time", () => {
  fc.assert(
    fc.property(fc.tuple(...YEARS.map(leafletOf)), fc.boolean(), (leaflets, endsAbsent) => {
      let household = householdOf();
      for (const district of leaflets) {
        const { from, to } = district.span;
        const year = Number(from.slice(0, 4));
        const context = { today: `${year}-03-10`, holidays };
        const { absent } = importInto(household, district, context).plan;
        const ending = absent.filter(({ fields }) => endsAbsent && fields).map(({ key }) => key);
        const { plan, after } = importInto(household, district, context, {
          toggled: new Set(ending),
        });

        const earlier = [`${year - 1}-03-01`, `${year}-03-31`, holidays];
        expect(collectionsOf(after, ...earlier)).toEqual(collectionsOf(household, ...earlier));

        const staying = plan.absent.filter(({ isChosen }) => !isChosen).map(({ own }) => own.id);
        const imported = { ...after, types: after.types.filter(({ id }) => !staying.includes(id)) };
        expect(collectionsOf(imported, from, to, holidays)).toEqual(
          collections(district.types, district.breaks, from, to, holidays),
        );

        const looks = ({ id, fields: { name, color, note } }) => ({ id, name, color, note });
        expect(after.types.map(looks).slice(0, household.types.length)).toEqual(
          household.types.map(looks),
        );
        for (const { fields } of after.types) garbageTypeSchema.parse(fields);
        for (const today of [context.today, `${year}-04-01`, `${year + 1}-02-01`]) {
          expect(importInto(after, district, { today, holidays }).changes).toEqual([]);
        }
        household = after;
      }
    }),
    { seed: 20270310, numRuns: 25 },
  );
});

test("a leaflet with no year replaces the coming dates, and nothing the second time", () => {
  const context = { today: "2027-06-15", holidays };
  fc.assert(
    fc.property(leafletOf(2027), leafletOf(2027), (first, { span: _span, ...second }) => {
      const household = householdOf(first.types);
      const { plan, after } = importInto(household, second, context);
      const absent = plan.absent.map(({ own }) => own.id);
      const imported = { ...after, types: after.types.filter(({ id }) => !absent.includes(id)) };
      const coming = [context.today, "2029-06-30", holidays];
      expect(collectionsOf(imported, ...coming)).toEqual(
        collections(second.types, second.breaks, ...coming),
      );
      expect(importInto(after, second, context).changes).toEqual([]);
    }),
    { seed: 20270615, numRuns: 100 },
  );
});
