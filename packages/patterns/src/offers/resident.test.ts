import { moveCycle, plusDays, weekdayOf } from "@garbage/recurrence";
import fc from "fast-check";
import { expect, it } from "vitest";

import {
  CONTEXT,
  HOLIDAYS,
  YEAR,
  cycle,
  datesOf,
  monthly,
  nth,
  scheduleOf,
  stored,
  weekly,
} from "../../test/helpers";
import { copyPaper } from "../../test/resident";
import { startCopy, tapDay } from "./copy";
import { suggest } from "./suggest";

const SEED = 20270106;

const weekday = fc.integer({ min: 1, max: 6 });
const dayOfYear = (last) => fc.nat(last).map((day) => plusDays(YEAR.from, day));
const fortnightly = dayOfYear(13).map((date) => cycle(weekdayOf(date), date));
const rule = fc.oneof(
  fc.uniqueArray(weekday, { minLength: 1, maxLength: 2 }).map((days) => weekly(...days.sort())),
  fc
    .tuple(fc.constantFrom([1], [3], [-1], [1, 3], [2, 4], [1, 3, 5], [1, 2, 3, 4]), weekday)
    .map(([weeks, day]) => nth(weeks, day)),
  fc.integer({ min: 1, max: 14 }).map((day) => monthly(day, day + 15)),
  fortnightly,
);

function slippedAtNewYear(one) {
  const turn = datesOf({ rules: [one] }).find((date) => date >= "2027-12-29");
  return moveCycle(scheduleOf({ rules: [one] }), turn, plusDays(turn, 7)).fields;
}

/** What towns print: mostly plain patterns, and now and then one of their usual complications. */
const printedType = fc.oneof(
  { weight: 5, arbitrary: rule.map((one) => ({ rules: [one] })) },
  rule.map((one) => ({ rules: [one], skipHolidays: true })),
  rule.map((one) => ({ rules: [{ ...one, months: [4, 5, 6, 7, 8, 9, 10, 11] }] })),
  fortnightly.map(slippedAtNewYear),
  fc.tuple(rule, rule).map(([old, next]) => ({
    rules: [
      { ...old, until: "2027-09-30" },
      { ...next, from: "2027-10-01" },
    ],
  })),
  fc
    .uniqueArray(dayOfYear(365), { minLength: 2, maxLength: 12 })
    .map((addedDates) => ({ addedDates })),
);

const paper = fc
  .tuple(fc.array(printedType, { minLength: 3, maxLength: 6 }), fc.constantFrom("12-29", "12-31"))
  .map(([types, from]) => {
    const lists = types.map((type) => datesOf({ ...type, breaks: [{ from, to: "01-03" }] }));
    return { year: YEAR, datesByName: { ...lists } };
  });

it.each([
  ["checks the next month", 31],
  ["takes whatever gets the next day right", 0],
])("a resident who %s ends with exactly the printed days, in few taps", (_, looksAhead) => {
  const counts = fc.sample(fc.noBias(paper), { seed: SEED, numRuns: 30 }).flatMap((printed) =>
    copyPaper({ ...printed, looksAhead }, HOLIDAYS).map((type) => {
      expect(datesOf({ ...stored(type), breaks: type.breaks })).toEqual(
        printed.datesByName[type.name],
      );
      return type.taps.length;
    }),
  );
  counts.sort((a, b) => a - b);
  expect(counts[Math.floor(counts.length / 2)]).toBeLessThanOrEqual(8);
  expect(counts.at(-1)).toBeLessThanOrEqual(24);
});

it("every offer can be saved, and changes no tapped day and no coming day before the year", () => {
  const context = { ...CONTEXT, today: "2027-02-01" };
  const before = { from: context.today, to: "2027-03-31" };
  let offers = 0;
  fc.assert(
    fc.property(
      printedType,
      printedType,
      fc.infiniteStream(fc.boolean()),
      (old, printed, takes) => {
        const wanted = datesOf(printed);
        let copy = startCopy(scheduleOf(old));
        for (let taps = 0; taps < 12; taps += 1) {
          const due = datesOf(copy.schedule);
          const [wrong] = [...due, ...wanted]
            .filter((date) => due.includes(date) !== wanted.includes(date))
            .sort();
          if (!wrong) return;
          copy = tapDay(copy, wrong, HOLIDAYS).fields;
          const suggestion = suggest(copy, context);
          if (!suggestion) continue;
          const { taken, dates } = (suggestion.rival ?? suggestion).offer;
          offers += 1;
          const tapped = (all) => all.filter((date) => copy.checked.includes(date));
          expect(datesOf({ ...stored(taken.schedule), breaks: taken.schedule.breaks })).toEqual(
            dates,
          );
          expect(tapped(dates)).toEqual(tapped(datesOf(copy.schedule)));
          expect(datesOf(taken.schedule, before)).toEqual(datesOf(old, before));
          if (takes.next().value) copy = taken;
        }
      },
    ),
    { seed: SEED, numRuns: 100 },
  );
  expect(offers).toBeGreaterThan(100);
});
