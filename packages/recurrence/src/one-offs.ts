// Lists the one-off changes to a type's days (added, skipped, moved or slipped), and undoes them.
import { withoutCycleMove } from "./edits/cycles";
import { backHome } from "./edits/dates";
import { cleared, movesOf } from "./edits/day";
import { type EditResult, checked } from "./edits/result";
import type { IsoDate } from "./iso-date";
import { isListedOn } from "./known";
import { isNamed } from "./occurrences";
import type { Move, Schedule } from "./rule";
import { slipsOf } from "./slips";

export type OneOff = { kind: "added" | "skipped" } | { kind: "moved" | "cycle"; move: Move };

/** Whether the type has no rules, and so is only a list of dates. */
export const isListed = ({ rules }: Schedule): boolean => rules.length === 0;

/**
 * Each day on which the type departs from its pattern. A move or slip is listed under both its
 * days. If a day has several changes, it gets the one that decides whether it is due.
 */
export function oneOffsOf(schedule: Schedule): Map<IsoDate, OneOff> {
  const { rules, slips, addedDates = [], skippedDates = [] } = schedule;
  const oneOffs = new Map<IsoDate, OneOff>();
  for (const move of rules.flatMap((rule) => slipsOf(rule, slips))) {
    oneOffs.set(move.from, { kind: "cycle", move }).set(move.to, { kind: "cycle", move });
  }
  for (const date of skippedDates) {
    // After a slip, the rules may no longer name a skipped day. Such a skip is not listed.
    if (isListedOn(schedule, date) || isNamed(schedule, date))
      oneOffs.set(date, { kind: "skipped" });
  }
  const moves = movesOf(schedule);
  for (const move of moves) oneOffs.set(move.from, { kind: "moved", move });
  for (const date of addedDates) {
    if (!isListedOn(schedule, date)) oneOffs.set(date, { kind: "added" });
  }
  for (const move of moves) oneOffs.set(move.to, { kind: "moved", move });
  return oneOffs;
}

export function oneOffOn(schedule: Schedule, date: IsoDate): OneOff | undefined {
  const only = (dates?: IsoDate[]): IsoDate[] => (dates?.includes(date) ? [date] : []);
  const addedDates = only(schedule.addedDates);
  const skippedDates = only(schedule.skippedDates);
  return oneOffsOf({ ...schedule, addedDates, skippedDates }).get(date);
}

/** Takes back the change that `oneOffOn` gives for the date, if there is one. */
export function undoOneOff<T extends Schedule>(fields: T, date: IsoDate): EditResult<T> {
  const oneOff = oneOffOn(fields, date);
  switch (oneOff?.kind) {
    case undefined:
      return checked(fields);
    case "added":
      return checked(cleared(fields, date));
    case "skipped":
      return checked(backHome(fields, date));
    case "moved":
      return checked(backHome(fields, oneOff.move.from));
    case "cycle":
      return checked(withoutCycleMove(fields, oneOff.move));
  }
}
