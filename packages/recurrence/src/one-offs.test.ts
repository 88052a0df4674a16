import fc from "fast-check";
import { expect, test } from "vitest";

import {
  moveCycle,
  nextOccurrences,
  oneOffOn,
  oneOffsOf,
  occurrencesBetween,
  plainDaysOf,
  plusDays,
} from ".";
import { RUNS, situation } from "../test/situations";

test("one day's change is what the list of all changes says, and the plain form has the same days", () => {
  const kinds = new Set();
  fc.assert(
    fc.property(situation, ({ days, schedule, holidays }) => {
      const [due = days[0]] = nextOccurrences(schedule, days[0], 1, holidays);
      const edited = moveCycle(schedule, due, plusDays(due, 7), holidays).fields ?? schedule;
      const all = oneOffsOf(edited);
      const dates = [...all.keys(), ...(edited.skippedDates ?? []), ...days.slice(0, 7)];
      expect(dates.map((date) => oneOffOn(edited, date))).toEqual(
        dates.map((date) => all.get(date)),
      );
      const plain = { ...edited, movedDates: undefined, slips: undefined, ...plainDaysOf(edited) };
      const range = [days[0], days.at(-1), holidays];
      expect(occurrencesBetween(plain, ...range)).toEqual(occurrencesBetween(edited, ...range));
      for (const { kind } of all.values()) kinds.add(kind);
    }),
    RUNS,
  );
  expect(kinds).toEqual(new Set(["added", "skipped", "moved", "cycle"]));
});
