// What the day sheet, the editor and the breaks screen can do, for a test to do at random. Each
// action says which days it should switch, worked out here without the engine's edits.
import {
  addDate,
  cancelDate,
  cycleOn,
  lostMoves,
  moveCycle,
  moveDate,
  oneOffOn,
  plusDays,
  setDue,
  undoOneOff,
  withoutRule,
  withoutStranded,
} from "@garbage/recurrence";

export const HOLIDAYS = new Set(["2027-01-11", "2027-02-11", "2027-02-23"]);

/** Patterns keep to Monday, Tuesday and Thursday, so that any other day is some action's own. */
export const TYPES = {
  weekly: { rules: [{ kind: "weekly", weekdays: [1] }], skipHolidays: true },
  cycle: { rules: [{ kind: "biweekly", weekdays: [2], anchorDate: "2027-01-05" }] },
  listed: { rules: [], addedDates: ["2027-01-07", "2027-01-21", "2027-02-04", "2027-06-03"] },
};

const NEW_DAYS = { kind: "weekly", weekdays: [4], from: "2027-01-25", takesOver: true };

const repatterned = (type, rules) => ({
  ok: true,
  fields: withoutStranded(type, { ...type, rules }),
});

/** `day` is due, and `fresh` is a day that nothing has used yet. */
export const ACTIONS = {
  skip: ({ type, day }) => ({
    result: cancelDate(type, day, HOLIDAYS),
    switches: [day],
    undoOn: day,
  }),
  add: ({ type, fresh }) => ({
    result: setDue(type, fresh, true, HOLIDAYS),
    switches: [fresh],
    undoOn: type.rules.length > 0 && fresh,
  }),
  move: ({ type, day, fresh }) => ({
    result: moveDate(type, day, fresh, HOLIDAYS),
    switches: [day, fresh],
    undoOn: fresh,
    movedTo: fresh,
  }),
  slip: ({ type, day }) =>
    cycleOn(type, day) &&
    !oneOffOn(type, day) && {
      result: moveCycle(type, day, plusDays(day, 7), HOLIDAYS),
      undoOn: day,
    },
  undoRow: ({ type, changedDay }) => changedDay && { result: undoOneOff(type, changedDay) },
  newDays: ({ type }) => {
    const [first, second] = type.rules;
    if (!first) return undefined;
    const rules = second
      ? withoutRule(type.rules, 1)
      : [{ ...first, until: "2027-01-24" }, NEW_DAYS];
    return { result: repatterned(type, rules) };
  },
  holidays: ({ type }) => ({
    result: { ok: true, fields: { ...type, skipHolidays: !type.skipHolidays } },
  }),
};

/** The answer "Keep it as an extra" to the question about moves that lose their day. */
export function keepingMovedDays(before, after) {
  const kept = lostMoves(before, after, HOLIDAYS).map(({ to }) => to);
  return { kept, fields: kept.reduce((type, day) => addDate(type, day).fields, after) };
}
