import { daysWithin, keyAt, keyOf, yearlyKeyOf } from "./day-key";
import { type DaySet, only } from "./day-set";
import { type IsoDate, dayOf } from "./iso-date";
import { type MonthIndex, monthIndexOf } from "./month";
import type { Break, HouseholdBreaks } from "./rule";

/** Tells a break's "MM-DD" from a full date. */
export const isYearly = (end: string): boolean => end.length === "MM-DD".length;

const NEW_YEARS_EVE = keyAt(11, 31);

function daysOf({ from, to }: Break, month: MonthIndex): DaySet {
  if (!isYearly(from)) return daysWithin(month, keyOf(from), keyOf(to));
  const first = yearlyKeyOf(from);
  const last = yearlyKeyOf(to);
  return first <= last
    ? daysWithin(month % 12, first, last)
    : daysWithin(month % 12, first, NEW_YEARS_EVE) | daysWithin(month % 12, 0, last);
}

/** The days of a month that lie in any of the breaks. */
export function breakDays(breaks: readonly Break[], month: MonthIndex): DaySet {
  let days = 0;
  for (const period of breaks) days |= daysOf(period, month);
  return days;
}

/** The first of the breaks that holds the date. */
export function breakOn(breaks: readonly Break[], date: IsoDate): Break | undefined {
  const month = monthIndexOf(date);
  return breaks.find((period) => (daysOf(period, month) & only(dayOf(date))) !== 0);
}

/** Types as the engine needs them. Each side joins here once, so no surface can forget a break. */
export function withBreaks<T extends object>(
  types: readonly T[],
  { breaks, collectsAtNewYear }: HouseholdBreaks,
): (T & HouseholdBreaks)[] {
  return types.map((type) => ({ ...type, breaks, collectsAtNewYear }));
}
