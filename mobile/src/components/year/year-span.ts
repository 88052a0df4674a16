// Which twelve months the year view shows.
import type { Span } from "@garbage/patterns";
import { type IsoDate, type MonthIndex, dateIn, monthAt, monthIndexOf } from "@garbage/recurrence";

const APRIL = 3;

/** Japan's fiscal year, which most leaflets follow, starts in April. */
export function fiscalYearOf(today: IsoDate): MonthIndex {
  const month = monthIndexOf(today);
  return month - ((month - APRIL) % 12);
}

/** The year that starts in the month of `date`, moved on by whole years if it is already over. */
export function yearStartingAt(date: IsoDate, today: IsoDate): MonthIndex {
  const first = monthIndexOf(date);
  return first + 12 * Math.max(0, Math.floor((monthIndexOf(today) - first) / 12));
}

export const monthsFrom = (first: MonthIndex): MonthIndex[] =>
  Array.from({ length: 12 }, (_, later) => first + later);

export function spanFrom(first: MonthIndex): Span {
  const last = monthAt(first + 11);
  return { from: dateIn(monthAt(first), 1), to: dateIn(last, last.length) };
}
