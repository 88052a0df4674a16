import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  TYPE_COLORS,
  addDate,
  cycleOn,
  dayOf,
  garbageTypeSchema,
  lostMoves,
  moveCycle,
  moveDate,
  occurrencesBetween,
  occursOn,
  plusDays,
  restoreDate,
  skipDate,
  withoutPast,
} from "..";
import { RUNS, situation } from "../../test/situations";

const NONE = new Set();
const monday = { kind: "weekly", weekdays: [1] };
const cycle = { kind: "biweekly", weekdays: [2], anchorDate: "2027-01-05" };
const type = (rules, fields) => ({
  name: "Cans",
  color: TYPE_COLORS[0],
  skipHolidays: false,
  rules,
  ...fields,
});
const refused = (reason) => ({ ok: false, reason });

describe("one date", () => {
  test("a move stands under its original day, however often it is changed", () => {
    const once = moveDate(type([monday]), "2027-01-11", "2027-01-12").fields;
    expect(once).toStrictEqual(type([monday], { movedDates: { "2027-01-11": "2027-01-12" } }));
    for (const end of ["2027-01-11", "2027-01-12"]) {
      expect(moveDate(once, end, "2027-01-13").fields.movedDates).toEqual({
        "2027-01-11": "2027-01-13",
      });
      expect(restoreDate(once, end).fields).toStrictEqual(type([monday], { movedDates: {} }));
    }
    expect(moveDate(once, "2027-01-11", "2027-01-12").fields).toStrictEqual(once);
    expect(moveDate(once, "2027-01-12", "2027-01-11").fields.movedDates).toEqual({});
  });

  test("a move neither drops a collection nor makes one up", () => {
    expect(moveDate(type([monday]), "2027-01-11", "2027-01-18")).toEqual(refused("already_due"));
    expect(moveDate(type([monday]), "2027-01-12", "2027-01-13")).toEqual(
      refused("nothing_to_move"),
    );
    expect(moveCycle(type([cycle, monday]), "2027-01-05", "2027-01-11")).toEqual(
      refused("already_due"),
    );
  });

  test("skipping an added date records a skip only where a rule makes it due", () => {
    const added = type([monday], { skipHolidays: true, addedDates: ["2027-01-11", "2027-01-12"] });
    expect(skipDate(added, "2027-01-12").fields).toStrictEqual({
      ...added,
      addedDates: ["2027-01-11"],
    });
    expect(skipDate(added, "2027-01-11").fields.skippedDates).toEqual(["2027-01-11"]);
    expect(
      skipDate(added, "2027-01-11", new Set(["2027-01-11"])).fields.skippedDates,
    ).toBeUndefined();
  });

  test("a listed type's only date can move, but not go", () => {
    const listed = type([], { addedDates: ["2027-01-12"] });
    expect(skipDate(listed, "2027-01-12")).toEqual(refused("last_date"));
    expect(restoreDate(listed, "2027-01-12")).toEqual(refused("last_date"));
    expect(moveDate(listed, "2027-01-12", "2027-01-13").fields).toStrictEqual(
      type([], { addedDates: [], movedDates: { "2027-01-12": "2027-01-13" } }),
    );
  });

  test("a full list, a far year and a string that is no date are refused", () => {
    const addedDates = Array.from({ length: 400 }, (_, i) => plusDays("2027-01-01", i));
    expect(addDate(type([], { addedDates }), "2030-01-01")).toEqual(refused("too_many_dates"));
    expect(addDate(type([monday]), "2100-01-01")).toEqual(refused("out_of_range"));
    expect(() => addDate(type([monday]), "2027-02-30")).toThrow(RangeError);
  });
});

describe("a cycle", () => {
  test("slips from a date on, with its limits and length", () => {
    const rule = { ...cycle, everyWeeks: 3, months: [1, 2, 3], until: "2028-03-31" };
    const { fields } = moveCycle(type([rule]), "2027-01-26", "2027-02-03");
    expect(fields).toStrictEqual(
      type([rule], { slips: { "2027-01-26": { to: "2027-02-03", anchorDate: "2027-01-05" } } }),
    );
    expect(occurrencesBetween(fields, "2027-01-01", "2029-12-31", NONE).join(" ")).toBe(
      "2027-01-05 2027-02-03 2027-02-24 2027-03-17 2028-01-05 2028-01-26 2028-02-16 2028-03-08 2028-03-29",
    );
  });

  test("slips from a date that a break took away, and may land in the break", () => {
    const paused = type([cycle], { breaks: [{ from: "01-18", to: "01-21" }] });
    const { fields } = moveCycle(paused, "2027-01-19", "2027-01-20");
    expect(occurrencesBetween(fields, "2027-01-01", "2027-02-10", NONE)).toEqual([
      "2027-01-05",
      "2027-01-20",
      "2027-02-03",
    ]);
  });

  test("slips alone, and takes no room from the rules", () => {
    const thursdays = { kind: "biweekly", weekdays: [4], anchorDate: "2027-01-07" };
    const first = { kind: "monthlyDate", monthDays: [1] };
    const { fields } = moveCycle(
      type([cycle, thursdays, first, first]),
      "2027-01-05",
      "2027-01-12",
    );
    expect(occurrencesBetween(fields, "2027-01-02", "2027-01-31", NONE).map(dayOf)).toEqual([
      7, 12, 21, 26,
    ]);
  });

  test("is not moved twice, nor back over its previous turn", () => {
    const { fields } = moveCycle(type([cycle]), "2027-01-19", "2027-01-26");
    expect(moveCycle(fields, "2027-01-19", "2027-01-26")).toEqual(refused("not_in_cycle"));
    expect(moveCycle(type([cycle]), "2027-01-19", "2027-01-05")).toEqual(refused("too_early"));
    expect(cycleOn(type([monday]), "2027-01-11")).toBeUndefined();
  });
});

test("the past is dropped, but a type that has ended keeps what ended last", () => {
  const ended = { ...monday, until: "2025-12-31" };
  const dates = { addedDates: ["2025-06-03", "2026-01-01"], skippedDates: ["2025-06-02"] };
  expect(withoutPast(type([ended, cycle], dates), "2026-01-01")).toStrictEqual(
    type([cycle], { addedDates: ["2026-01-01"], skippedDates: [] }),
  );
  expect(withoutPast(type([ended], dates), "2027-01-01")).toStrictEqual(
    type([], { addedDates: ["2026-01-01"], skippedDates: [] }),
  );
  expect(withoutPast(type([ended]), "2027-01-01")).toStrictEqual(type([ended]));
});

test("any edit leaves a valid type, and changes only the days that it should", () => {
  let cycles = 0;
  fc.assert(
    fc.property(
      situation,
      fc.nat(),
      fc.integer({ min: -13, max: 20 }),
      ({ days, schedule, holidays }, pick, shift) => {
        const { breaks, ...own } = schedule;
        const stored = garbageTypeSchema.safeParse(type([], own)).data;
        fc.pre(stored !== undefined);
        const fields = { ...stored, breaks };
        const datesOf = (edited, first, last) => occurrencesBetween(edited, first, last, holidays);
        const range = [plusDays(days[0], -40), plusDays(days.at(-1), 40)];
        const before = datesOf(fields, ...range);
        const due = datesOf(fields, days[0], days.at(-1));
        const from = due[pick % due.length];
        fc.pre(from !== undefined && shift !== 0);
        const to = plusDays(from, shift);
        // Moving a date home leaves it to the rules, which may not make it due.
        fc.pre(!before.includes(to) && fields.movedDates?.[to] !== from);

        function valid(edited) {
          expect({ ...garbageTypeSchema.parse(edited), breaks }).toStrictEqual(edited);
          return edited;
        }
        const moved = [...new Set([...before.filter((date) => date !== from), to])].sort();
        expect(datesOf(valid(moveDate(fields, from, to, holidays).fields), ...range)).toEqual(
          moved,
        );
        expect(datesOf(valid(withoutPast(fields, from)), from, range[1])).toEqual(
          before.filter((date) => date >= from),
        );
        const result = moveCycle(fields, from, to, holidays);
        const isMoved = Object.values(fields.movedDates ?? {}).includes(from);
        if (result.reason === "not_in_cycle" || isMoved) return;

        cycles += 1;
        const slipped = valid(result.fields);
        const asked = lostMoves(fields, slipped, holidays).map((move) => move.to);
        expect(datesOf(slipped, range[0], from)).toEqual(
          moved.filter((date) => date <= from && !asked.includes(date)),
        );
        expect(occursOn(slipped, to, holidays)).toBe(true);
      },
    ),
    { ...RUNS, numRuns: 200 },
  );
  expect(cycles).toBeGreaterThan(10);
});
