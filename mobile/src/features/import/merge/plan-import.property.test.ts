import {
  LIMITS,
  TYPE_COLORS,
  garbageTypeSchema,
  moveCycle,
  moveDate,
  nextOccurrences,
  plusDays,
  weekdayOf,
} from "@garbage/recurrence";
import fc from "fast-check";
import { expect, test } from "vitest";

import {
  collections,
  collectionsOf,
  districtOf,
  householdOf,
  importInto,
  ticked,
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
    .map(([types, first, others]) =>
      districtOf(
        types.map((fields) => ({ ...fields, knownUntil: span.to })),
        { span, breaks: [first, ...others] },
      ),
    );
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
        const { plan, after } = importInto(household, district, context, ticked(...ending));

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

/** The type with some of its days from `since` on moved or slipped, as a person would. */
function changedByHand(type, since, edits) {
  return edits.reduce((fields, [edit, after, by]) => {
    const [date] = nextOccurrences(fields, plusDays(since, after), 1, holidays);
    const result = date && edit(fields, date, plusDays(date, by), holidays);
    return result?.ok ? result.fields : fields;
  }, type);
}
const handEdits = fc.array(
  fc.tuple(fc.constantFrom(moveDate, moveCycle), fc.nat(300), fc.integer({ min: 1, max: 8 })),
  { maxLength: 6 },
);

test("any leaflet for this year, opened after next year's, gives its own dates and changes no later day", () => {
  const context = { today: "2028-03-10", holidays };
  const years = fc.tuple(leafletOf(2027), leafletOf(2028), leafletOf(2027));
  fc.assert(
    fc.property(years, handEdits, ([first, next, again], edits) => {
      const both = importInto(importInto(householdOf(), first, context).after, next, context).after;
      const types = both.types.map(({ id, fields }) => ({
        id,
        fields: changedByHand(fields, next.span.from, edits),
      }));
      const household = { ...both, types };
      const { plan, after } = importInto(household, again, context);
      fc.pre(plan.isSuperseded);

      const later = [next.span.from, "2030-12-31", holidays];
      expect(collectionsOf(after, ...later)).toEqual(collectionsOf(household, ...later));
      const absent = plan.absent.map(({ own }) => own.id);
      const imported = { ...after, types: after.types.filter(({ id }) => !absent.includes(id)) };
      const within = [again.span.from, again.span.to, holidays];
      expect(collectionsOf(imported, ...within)).toEqual(
        collections(again.types, again.breaks, ...within),
      );
      expect(importInto(after, again, context).changes).toEqual([]);
    }),
    { seed: 20280310, numRuns: 40 },
  );
});

test("from a chosen start, the leaflet's slipped cycles give exactly its dates", () => {
  const context = { today: "2027-03-10", holidays };
  const slips = handEdits.map((edits) => edits.map(([, ...days]) => [moveCycle, ...days]));
  fc.assert(
    fc.property(leafletOf(2027), slips, slips, fc.nat(364), (leaflet, theirs, ours, days) => {
      const { from, to } = leaflet.span;
      const slipped = (edits) => leaflet.types.map((type) => changedByHand(type, from, edits));
      const district = { ...leaflet, types: slipped(theirs) };
      const household = householdOf(slipped(ours), leaflet.breaks);
      const start = plusDays(from, days);
      const { after } = importInto(household, district, context, { start });

      const earlier = [from, plusDays(start, -1), holidays];
      expect(collectionsOf(after, ...earlier)).toEqual(collectionsOf(household, ...earlier));
      expect(collectionsOf(after, start, to, holidays)).toEqual(
        collections(district.types, district.breaks, start, to, holidays),
      );
    }),
    { seed: 20270401, numRuns: 60 },
  );
});
