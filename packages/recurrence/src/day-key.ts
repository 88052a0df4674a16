import { type DaySet, span } from "./day-set";
import { FIRST_YEAR, type IsoDate, dayOf, monthNumberOf, twoDigitsAt, yearOf } from "./iso-date";
import type { MonthIndex } from "./month";

/** A day as `month index * 32 + day`: it sorts like the date, and splits into month and day. */
export type DayKey = number;

export const keyAt = (month: MonthIndex, day: number): DayKey => month * 32 + day;
export const monthOfKey = (key: DayKey): MonthIndex => key >> 5;
export const dayOfKey = (key: DayKey): number => key & 31;

/** The ends of the calendar. */
export const FIRST_KEY = keyAt(FIRST_YEAR * 12, 1);
export const LAST_KEY = keyAt(9999 * 12 + 11, 31);

/** "MM-DD" as a day of year 0. */
export const yearlyKeyOf = (text: string): DayKey =>
  keyAt(twoDigitsAt(text, 0) - 1, twoDigitsAt(text, 3));

/** For a date that has been validated. */
export const keyOf = (date: IsoDate): DayKey =>
  keyAt(yearOf(date) * 12 + monthNumberOf(date) - 1, dayOf(date));

/** The days of a month that lie from `first` to `last`. */
export function daysWithin(month: MonthIndex, first: DayKey, last: DayKey): DaySet {
  const before = keyAt(month, 0);
  if (last <= before || first > before + 31) return 0;
  return span(Math.max(first - before, 1), Math.min(last - before, 31));
}
