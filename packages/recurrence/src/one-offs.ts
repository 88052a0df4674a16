import { type CycleMove, cycleMovesOf } from "./cycle-moves";
import type { IsoDate } from "./iso-date";
import { NO_HOLIDAYS, cancellationsBetween } from "./occurrences";
import type { Schedule } from "./rule";

export type OneOff = { kind: "added" | "skipped" } | { kind: "cycle"; move: CycleMove };

/** Its dates are the schedule itself, not changes to one. */
export const isListed = ({ rules }: Schedule): boolean => rules.length === 0;

/** Without the skips that a later change of the rules has left with nothing to skip. */
function skipsOf(schedule: Schedule): IsoDate[] {
  const dates = [...(schedule.skippedDates ?? [])].sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (isListed(schedule) || !first || !last) return dates;
  return cancellationsBetween(schedule, first, last, NO_HOLIDAYS)
    .filter(({ reason }) => reason === "skipped")
    .map(({ date }) => date);
}

/** Each day on which the type departs from its pattern. */
export function oneOffsOf(schedule: Schedule): Map<IsoDate, OneOff> {
  const oneOffs = new Map<IsoDate, OneOff>();
  const moves = cycleMovesOf(schedule);
  const added = isListed(schedule) ? [] : (schedule.addedDates ?? []);
  for (const move of moves) oneOffs.set(move.from, { kind: "cycle", move });
  for (const date of added) oneOffs.set(date, { kind: "added" });
  // A cycle that starts in a break has its first date added, as part of the move.
  for (const move of moves) oneOffs.set(move.to, { kind: "cycle", move });
  for (const date of skipsOf(schedule)) oneOffs.set(date, { kind: "skipped" });
  return oneOffs;
}

export function oneOffOn(schedule: Schedule, date: IsoDate): OneOff | undefined {
  const only = (dates?: IsoDate[]): IsoDate[] => (dates?.includes(date) ? [date] : []);
  const [addedDates, skippedDates] = [only(schedule.addedDates), only(schedule.skippedDates)];
  return oneOffsOf({ ...schedule, addedDates, skippedDates }).get(date);
}
