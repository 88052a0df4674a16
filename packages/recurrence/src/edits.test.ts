import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  TYPE_COLORS,
  addDate,
  cycleOn,
  garbageTypeSchema,
  moveCycle,
  moveDate,
  occurrencesBetween,
  occursOn,
  plusDays,
  restoreDate,
  skipDate,
  withoutPast,
} from ".";
import { RUNS, situation } from "../test/situations";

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
  test("a move is one skipped and one added date, and each can be restored", () => {
    const { fields } = moveDate(type([monday]), "2027-01-11", "2027-01-12");
    expect(fields).toStrictEqual(
      type([monday], { skippedDates: ["2027-01-11"], addedDates: ["2027-01-12"] }),
    );
    const restored = restoreDate(restoreDate(fields, "2027-01-11").fields, "2027-01-12").fields;
    expect(restored).toStrictEqual(type([monday], { skippedDates: [], addedDates: [] }));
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
    expect(moveDate(listed, "2027-01-12", "2027-01-13").fields.addedDates).toEqual(["2027-01-13"]);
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
    expect(moveCycle(type([rule, monday]), "2027-01-26", "2027-02-03").fields).toStrictEqual(
      type([
        { ...rule, until: "2027-01-25" },
        { ...rule, weekdays: [3], anchorDate: "2027-02-03" },
        monday,
      ]),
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

  test("needs no further rule when its first date moves", () => {
    const full = type([cycle, monday, monday, monday]);
    expect(moveCycle(full, "2027-01-05", "2027-01-12").fields.rules[0]).toEqual({
      ...cycle,
      anchorDate: "2027-01-12",
    });
    expect(moveCycle(full, "2027-01-19", "2027-01-26")).toEqual(refused("too_many_rules"));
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
        if (["not_in_cycle", "too_many_rules"].includes(result.reason)) return;

        cycles += 1;
        const slipped = valid(result.fields);
        expect(datesOf(slipped, range[0], from)).toEqual(moved.filter((date) => date <= from));
        expect(occursOn(slipped, to, holidays)).toBe(true);
      },
    ),
    { ...RUNS, numRuns: 200 },
  );
  expect(cycles).toBeGreaterThan(10);
});
