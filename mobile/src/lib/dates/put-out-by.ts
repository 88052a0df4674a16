// When a type's collection is over for the day. Times are "HH:mm" on the household's clock.
import { NOON } from "@garbage/protocol";
import { type IsoDate, NO_HOLIDAYS, type Schedule, nextOccurrences } from "@garbage/recurrence";

type Timed = { putOutBy?: string };

/** A collection is over once its time has passed, or from noon if it has no time. */
export const isOverAt = ({ putOutBy }: Timed, time: string): boolean =>
  putOutBy ? time > putOutBy : time >= NOON;

/** The earliest put-out time that a reminder at `time` is too late for, ignoring ended types. */
export function timeMissedAt(
  types: readonly (Schedule & Timed)[],
  today: IsoDate,
  time: string,
): string | undefined {
  const missed = types.flatMap((type) => {
    const { putOutBy } = type;
    if (!putOutBy || putOutBy > time) return [];
    return nextOccurrences(type, today, 1, NO_HOLIDAYS).length > 0 ? [putOutBy] : [];
  });
  return missed.sort()[0];
}

/** The time by which all of these types must be out, if they have the same one. */
export function sharedTimeOf(types: readonly Timed[]): string | undefined {
  const time = types[0]?.putOutBy;
  return types.every(({ putOutBy }) => putOutBy === time) ? time : undefined;
}
