// Sets what a type stores for one original day: added, skipped, moved, or nothing.
import { type IsoDate, assertIsoDate } from "../iso-date";
import type { Move, Schedule } from "../rule";

export function pickDays<V>(
  days: Record<IsoDate, V>,
  keep: (date: IsoDate, value: V) => boolean,
): Record<IsoDate, V> {
  return Object.fromEntries(Object.entries(days).filter(([date, value]) => keep(date, value)));
}

export const movesOf = ({ movedDates = {} }: Schedule): Move[] =>
  Object.entries(movedDates).map(([from, to]) => ({ from, to }));

/** The original days of the collections that were moved to a date. */
export const originsOf = (schedule: Schedule, date: IsoDate): IsoDate[] =>
  movesOf(schedule).flatMap(({ from, to }) => (to === date ? from : []));

/**
 * Removes a date's entry. An emptied list is kept, since a save ignores lists that are left out.
 */
export function cleared<T extends Schedule>(fields: T, date: IsoDate): T {
  assertIsoDate(date);
  const { addedDates, skippedDates, movedDates } = fields;
  const isOther = (other: IsoDate): boolean => other !== date;
  return {
    ...fields,
    ...(addedDates && { addedDates: addedDates.filter(isOther) }),
    ...(skippedDates && { skippedDates: skippedDates.filter(isOther) }),
    ...(movedDates && { movedDates: pickDays(movedDates, isOther) }),
  };
}

export function listed<T extends Schedule>(
  fields: T,
  list: "addedDates" | "skippedDates",
  date: IsoDate,
): T {
  const rest = cleared(fields, date);
  return { ...rest, [list]: [...(rest[list] ?? []), date].sort() };
}

export function moved<T extends Schedule>(fields: T, { from, to }: Move): T {
  const rest = cleared(fields, from);
  return { ...rest, movedDates: { ...rest.movedDates, [from]: to } };
}
