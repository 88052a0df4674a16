import { type DayKey, daysWithin, keyAt, keyOf, monthOfKey, yearlyKeyOf } from "./day-key";
import { type DaySet, only } from "./day-set";
import { type IsoDate, dayOf, isIsoDate, yearOf } from "./iso-date";
import { type MonthIndex, monthIndexOf } from "./month";
import type { Break, HouseholdBreaks } from "./rule";

/** Tells a break's "MM-DD" from a full date. */
export const isYearly = (end: string): boolean => end.length === "MM-DD".length;

/** Reads the breaks once, and gives the days of any month that lie in one of them. */
export function breakDaysOf(breaks: readonly Break[]): (month: MonthIndex) => DaySet {
  const everyYear: (DaySet | undefined)[] = new Array(12);
  const once: { first: DayKey; last: DayKey }[] = [];
  for (const { from, to } of breaks) {
    if (!isYearly(from)) {
      once.push({ first: keyOf(from), last: keyOf(to) });
      continue;
    }
    const first = yearlyKeyOf(from);
    // A break that spans New Year ends in the next year.
    const last = yearlyKeyOf(to) + (to < from ? keyAt(12, 0) : 0);
    for (let month = monthOfKey(first); month <= monthOfKey(last); month += 1) {
      everyYear[month % 12] = (everyYear[month % 12] ?? 0) | daysWithin(month, first, last);
    }
  }
  return (month) => {
    let days = everyYear[month % 12] ?? 0;
    for (const { first, last } of once) days |= daysWithin(month, first, last);
    return days;
  };
}

/** The first of the breaks that holds the date. */
export function breakOn(breaks: readonly Break[], date: IsoDate): Break | undefined {
  const month = monthIndexOf(date);
  return breaks.find((period) => (breakDaysOf([period])(month) & only(dayOf(date))) !== 0);
}

/**
 * A break as full dates. For a yearly break, this is the first year's that has not ended before
 * `date`.
 */
export function turnOfBreak({ from, to }: Break, date: IsoDate): Break {
  if (!isYearly(from)) return { from, to };
  for (let year = yearOf(date) - 1; ; year += 1) {
    const endYear = from <= to ? year : year + 1;
    // Most years lack 29 February. The break then keeps its other days.
    const turn = {
      from: isIsoDate(`${year}-${from}`) ? `${year}-${from}` : `${year}-03-01`,
      to: isIsoDate(`${endYear}-${to}`) ? `${endYear}-${to}` : `${endYear}-02-28`,
    };
    if (turn.from <= turn.to && date <= turn.to) return turn;
  }
}

/**
 * Adds the household's breaks to each type. App and backend each call this in one place, so that no
 * screen or reminder can forget a break.
 */
export function withBreaks<T extends object>(
  types: readonly T[],
  { breaks, collectsAtNewYear }: HouseholdBreaks,
): (T & HouseholdBreaks)[] {
  return types.map((type) => ({ ...type, breaks, collectsAtNewYear }));
}
