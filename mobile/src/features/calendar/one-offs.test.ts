import {
  LIMITS,
  cycleMovesOf,
  moveCycle,
  occurrencesBetween,
  oneOffsOf,
  plusDays,
  withLaterMoves,
  withoutCycleMove,
} from "@garbage/recurrence";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { adding, moving, otherHalvesOf, skipping, undoing, withRoom } from "./one-offs";

const holidays = new Set(["2027-01-11"]);
const breaks = [{ from: "12-31", to: "01-03" }];
const mondays = { rules: [{ kind: "weekly", weekdays: [1] }], skipHolidays: true, breaks };
const listed = { rules: [], skipHolidays: false, addedDates: ["2027-01-08", "2027-03-19"] };
const cycle = { kind: "biweekly", weekdays: [5], anchorDate: "2026-11-06" };
const fridays = { rules: [cycle], skipHolidays: false, breaks };

const after = (schedule, ...edits) =>
  edits.reduce((fields, edit) => {
    const result = edit(fields);
    expect(result).toMatchObject({ ok: true });
    return result.fields;
  }, schedule);
const datesOf = (schedule) => occurrencesBetween(schedule, "2026-01-01", "2028-12-31", holidays);
const kindsOf = (schedule) =>
  Object.fromEntries([...oneOffsOf(schedule)].map(([date, { kind }]) => [date, kind]));
const slipping = (from, to) => (schedule) => moveCycle(schedule, from, to, holidays);

describe.each([
  ["a weekly type", mondays, "2027-01-18"],
  ["a type of listed dates", listed, "2027-01-08"],
])("%s", (_, schedule, from) => {
  test("marks a skipped day, and has it back after Undo", () => {
    const skipped = after(schedule, skipping(from, holidays));
    expect(datesOf(skipped)).not.toContain(from);
    expect(kindsOf(skipped)).toEqual({ [from]: "skipped" });
    expect(datesOf(after(skipped, undoing(from)))).toEqual(datesOf(schedule));
  });

  test.each(["2027-01-20", "2027-01-02"])("undoes a move to %s from either day", (to) => {
    const moved = after(schedule, moving(from, to, holidays));
    expect([datesOf(moved).includes(from), datesOf(moved).includes(to)]).toEqual([false, true]);
    for (const [day, other] of [
      [from, to],
      [to, from],
    ]) {
      expect(otherHalvesOf(moved, day)).toEqual([other]);
      const undone = after(moved, undoing(day, other));
      expect([datesOf(undone), kindsOf(undone)]).toEqual([datesOf(schedule), {}]);
    }
  });

  test("has no change left after a date is moved and moved back", () => {
    const to = "2027-01-20";
    const back = after(schedule, moving(from, to, holidays), moving(to, from, holidays));
    expect([datesOf(back), kindsOf(back)]).toEqual([datesOf(schedule), {}]);
  });
});

test("a type is added in a break and on a holiday", () => {
  const added = after(mondays, adding("2027-01-02", holidays), adding("2027-01-11", holidays));
  expect(kindsOf(added)).toEqual({ "2027-01-02": "added", "2027-01-11": "added" });
  expect(datesOf(added)).toHaveLength(datesOf(mondays).length + 2);
});

test("the other half of a move is offered among its neighbours, and from far away", () => {
  const moved = after(
    mondays,
    moving("2027-01-18", "2027-01-27", holidays),
    moving("2027-01-25", "2027-01-19", holidays),
    moving("2027-06-07", "2027-09-01", holidays),
  );
  expect(otherHalvesOf(moved, "2027-01-18")).toEqual(["2027-01-19", "2027-01-27"]);
  expect(otherHalvesOf(moved, "2027-06-07")).toEqual(["2027-09-01"]);
});

test("a skip that the rules no longer name is no change", () => {
  expect(kindsOf({ ...mondays, skippedDates: ["2027-01-19"] })).toEqual({});
});

test("a cycle that slips out of a break is marked on both days", () => {
  const slipped = after(fridays, slipping("2027-01-01", "2027-01-08"));
  expect(kindsOf(slipped)).toEqual({ "2027-01-01": "cycle", "2027-01-08": "cycle" });
});

test("any moves of a cycle are read back, and undoing the first gives the dates before it", () => {
  const offset = fc.integer({ min: -13, max: 40 }).filter((days) => days !== 0);
  const moves = fc.array(fc.tuple(fc.integer({ min: 1, max: 6 }), offset), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(moves, (steps) => {
      let [schedule, anchor] = [fridays, cycle.anchorDate];
      const made = steps.map(([turns, days]) => {
        const from = plusDays(anchor, 14 * turns);
        anchor = plusDays(from, days);
        schedule = after(schedule, slipping(from, anchor));
        return { from, to: anchor };
      });
      const found = cycleMovesOf(schedule);
      expect(found).toMatchObject(made);
      expect(withLaterMoves(schedule, found[0])).toEqual(found);
      const undone = withoutCycleMove(schedule, found[0]);
      expect([undone.rules, datesOf(undone)]).toEqual([[cycle], datesOf(fridays)]);
    }),
    { seed: 10, numRuns: 300 },
  );
});

test("two seasons of a cycle are not a move", () => {
  const rules = [
    { ...cycle, until: "2027-03-31" },
    { ...cycle, anchorDate: "2027-10-01" },
  ];
  expect(cycleMovesOf({ rules, skipHolidays: false })).toEqual([]);
});

test("a full list drops what lies before the calendar, and only when it must", () => {
  const withDates = (start, length) => ({
    ...mondays,
    addedDates: Array.from({ length }, (_, day) => plusDays(start, day)),
  });
  const add = (schedule) => withRoom(adding("2028-06-01", holidays), schedule, "2026-01-01");
  expect(add(withDates("2025-12-30", 10)).fields.addedDates[0]).toBe("2025-12-30");
  expect(add(withDates("2025-12-30", LIMITS.datesPerList)).fields.addedDates[0]).toBe("2026-01-01");
  expect(add(withDates("2026-01-01", LIMITS.datesPerList))).toEqual({
    ok: false,
    reason: "too_many_dates",
  });
});
