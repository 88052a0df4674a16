import { type IsoDate, type MonthIndex, dateIn, monthAt, monthIndexOf } from "@garbage/recurrence";

const MONTHS_BACK = 12;
const MONTHS_AHEAD = 24;

export type CalendarRange = { first: MonthIndex; current: MonthIndex; last: MonthIndex };

export function calendarRange(today: IsoDate): CalendarRange {
  const current = monthIndexOf(today);
  return { first: current - MONTHS_BACK, current, last: current + MONTHS_AHEAD };
}

/** The first and the last day that the calendar shows. */
export function calendarDays(today: IsoDate): { min: IsoDate; max: IsoDate } {
  const end = monthAt(calendarRange(today).last);
  return { min: calendarStart(today), max: dateIn(end, end.length) };
}

export function calendarYears(today: IsoDate): number[] {
  const { first, last } = calendarRange(today);
  const from = Number(monthAt(first).year);
  const to = Number(monthAt(last).year);
  return Array.from({ length: to - from + 1 }, (_, offset) => from + offset);
}

/** The earliest day that the calendar can show. */
export function calendarStart(today: IsoDate): IsoDate {
  return dateIn(monthAt(calendarRange(today).first), 1);
}
