import { describe, expect, test } from "vitest";

import {
  addDate,
  cancelDate,
  cycleEndAfter,
  lostMoves,
  moveCycle,
  moveDate,
  occurrencesBetween,
  oneOffsOf,
  setDue,
  undoOneOff,
  withoutRule,
  withoutStranded,
} from "..";

const holidays = new Set(["2027-01-11"]);
const breaks = [{ from: "12-31", to: "01-03" }];
const mondays = { rules: [{ kind: "weekly", weekdays: [1] }], skipHolidays: true, breaks };
const listed = { rules: [], skipHolidays: false, addedDates: ["2027-01-08", "2027-03-19"] };
const cycle = { kind: "biweekly", weekdays: [4], anchorDate: "2026-12-17" };
const thursdays = { rules: [cycle], skipHolidays: false, breaks };

/** "01-13" is in 2027, and December in 2026. */
const on = (day) => `${day.startsWith("12") ? 2026 : 2027}-${day}`;
const skip = (day) => (type) => cancelDate(type, on(day), holidays);
const add = (day) => (type) => setDue(type, on(day), true, holidays);
const move = (from, to) => (type) => moveDate(type, on(from), on(to), holidays);
const slip = (from, to) => (type) => moveCycle(type, on(from), on(to), holidays);
const undo = (day) => (type) => undoOneOff(type, on(day));

const after = (schedule, ...edits) =>
  edits.reduce((fields, edit) => {
    const result = edit(fields);
    expect(result).toMatchObject({ ok: true });
    return result.fields;
  }, schedule);
const days = (schedule, from = "12-01", to = "11-30") =>
  occurrencesBetween(schedule, on(from), on(to), holidays)
    .map((date) => date.slice(5))
    .join(" ");
const marks = (schedule) =>
  Object.fromEntries([...oneOffsOf(schedule)].map(([date, { kind }]) => [date.slice(5), kind]));

describe.each([
  ["a weekly type", mondays, "01-18"],
  ["a type of listed dates", listed, "01-08"],
])("%s", (_, schedule, from) => {
  test.each([undo, add])("marks a skipped day, and has it back: %#", (back) => {
    const skipped = after(schedule, skip(from));
    expect([days(skipped, from, from), marks(skipped)]).toEqual(["", { [from]: "skipped" }]);
    const again = after(skipped, back(from));
    expect([days(again), marks(again)]).toEqual([days(schedule), {}]);
  });

  test.each(["01-20", "01-02"])("takes a move to %s back from either day", (to) => {
    const moved = after(schedule, move(from, to));
    expect(marks(moved)).toEqual({ [from]: "moved", [to]: "moved" });
    for (const back of [undo(from), undo(to), move(to, from)]) {
      const undone = after(moved, back);
      expect([days(undone), marks(undone)]).toEqual([days(schedule), {}]);
    }
  });

  test("switches either end of a move by itself", () => {
    const moved = after(schedule, move(from, "01-20"));
    expect(days(after(moved, add(from)), from, "01-20")).toBe(`${from} 01-20`);
    const skipped = after(moved, skip("01-20"));
    expect([days(skipped, from, "01-20"), marks(skipped)]).toEqual(["", { [from]: "skipped" }]);
  });
});

test("undoing a skip leaves a move nearby alone", () => {
  const undone = after(mondays, move("01-18", "01-19"), skip("01-25"), undo("01-25"));
  expect(days(undone, "01-12", "01-31")).toBe("01-19 01-25");
});

test("a skipped holiday that is moved twice is one collection, and marked on both days", () => {
  const moved = after(mondays, move("01-11", "01-13"), move("01-11", "01-12"));
  expect(days(moved, "01-11", "01-17")).toBe("01-12");
  expect(marks(moved)).toEqual({ "01-11": "moved", "01-12": "moved" });
});

test("a type is added in a break and on a holiday", () => {
  const added = after(mondays, add("01-02"), add("01-11"));
  expect(marks(added)).toEqual({ "01-02": "added", "01-11": "added" });
  expect(days(added, "01-01", "01-11")).toBe("01-02 01-04 01-11");
});

test("a skip that the rules no longer name is no change", () => {
  expect(marks({ ...mondays, skippedDates: ["2027-01-19"] })).toEqual({});
});

test("a cycle that slips out of a break and back leaves no collection in it", () => {
  const slipped = after(thursdays, slip("12-31", "01-07"));
  expect(days(slipped, "12-01", "01-31")).toBe("12-17 01-07 01-21");
  expect(marks(slipped)).toEqual({ "12-31": "cycle", "01-07": "cycle" });
  const back = after(slipped, slip("01-07", "12-31"));
  expect([days(back), marks(back)]).toEqual([days(thursdays), {}]);
});

test("each of two slips is undone by itself", () => {
  const twice = after(thursdays, slip("12-31", "01-07"), slip("02-04", "02-05"));
  expect(cycleEndAfter(twice, on("01-21"))).toBe(on("02-03"));
  expect(days(after(twice, undo("01-07")), "01-01", "02-28")).toBe("01-14 01-28 02-05 02-19");
  expect(days(after(twice, undo("02-05")), "01-01", "02-28")).toBe("01-07 01-21 02-04 02-18");
});

describe("new days from 1 April", () => {
  const april = {
    kind: "biweekly",
    weekdays: [1],
    anchorDate: "2027-04-05",
    from: "2027-04-01",
    takesOver: true,
  };
  const rules = [{ ...cycle, until: "2027-03-31" }, april];

  test("are no one-off change, and outlast the undoing of a slip", () => {
    expect(marks({ ...thursdays, rules })).toEqual({});
    const both = { ...after(thursdays, slip("12-31", "01-07")), rules };
    expect(days(both, "03-01", "04-30")).toBe("03-04 03-18 04-05 04-19");
    expect(days(after(both, undo("01-07")), "03-01", "04-30")).toBe("03-11 03-25 04-05 04-19");
  });

  test("give way to the old days when they are removed", () => {
    const july = { ...april, from: "2027-07-01" };
    const chain = [rules[0], { ...april, until: "2027-06-30" }, july];
    expect(withoutRule(rules, 1)).toEqual([cycle]);
    expect(withoutRule(chain, 1)).toEqual([{ ...cycle, until: "2027-06-30" }, july]);
    expect(withoutRule(rules, 0)).toEqual([{ ...april, takesOver: undefined }]);
  });
});

describe("a move whose original day goes", () => {
  const moved = after(thursdays, move("01-28", "01-29"));
  const theMove = [{ from: on("01-28"), to: on("01-29") }];

  test("is dropped by a slip and reported, and comes back with its Undo", () => {
    const slipped = after(moved, slip("12-31", "01-07"));
    expect(days(slipped, "01-01", "02-10")).toBe("01-07 01-21 02-04");
    expect(lostMoves(moved, slipped, holidays)).toEqual(theMove);
    for (const answered of [slipped, addDate(slipped, on("01-29")).fields]) {
      const undone = after(answered, undo("01-07"));
      expect([days(undone), marks(undone)]).toEqual([days(moved), marks(moved)]);
    }
  });

  test("is dropped by a new pattern, with the slips and skips of the old one", () => {
    const changed = after(moved, skip("01-14"), slip("02-11", "02-12"));
    const next = withoutStranded(changed, { ...changed, rules: mondays.rules });
    expect(next).toEqual({
      ...thursdays,
      rules: mondays.rules,
      movedDates: {},
      slips: {},
      skippedDates: [],
    });
    expect(lostMoves(changed, next, holidays)).toEqual(theMove);
  });
});
