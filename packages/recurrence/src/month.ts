import { getDay } from "date-fns/getDay";

import {
  type IsoDate,
  assertIsoDate,
  daysInMonth,
  monthNumberOf,
  twoDigits,
  yearOf,
} from "./iso-date";

/** Months since January of year 0, so that stepping and comparing months is integer arithmetic. */
export type MonthIndex = number;

/** All that a pattern needs to know about a month. */
export type Month = {
  readonly index: MonthIndex;
  /** "YYYY" */
  readonly year: string;
  readonly firstWeekday: number;
  readonly length: number;
};

/** The calendar repeats every 400 years, weekdays included. */
const CYCLE_MONTHS = 400 * 12;
const CYCLE_FIRST_YEAR = 2000;
const CYCLE_FIRST_WEEKDAY = getDay(new Date(CYCLE_FIRST_YEAR, 0, 1, 12));

/**
 * The days before each month of the 400 years, and last their total. A search then needs no `Date`.
 */
const DAYS_BEFORE = [0];
for (let month = 0, days = 0; month < CYCLE_MONTHS; month += 1) {
  days += daysInMonth(CYCLE_FIRST_YEAR + Math.floor(month / 12), (month % 12) + 1);
  DAYS_BEFORE.push(days);
}
const CYCLE_DAYS = DAYS_BEFORE[CYCLE_MONTHS] ?? 0;

/** "-MM-DD", at month * 32 + day. */
const DATE_ENDINGS = Array.from(
  { length: 12 * 32 },
  (_, at) => `-${twoDigits(Math.floor(at / 32) + 1)}-${twoDigits(at % 32)}`,
);

/** The days from the start of year 0 to the start of a month. */
export function daysBefore(index: MonthIndex): number {
  return Math.floor(index / CYCLE_MONTHS) * CYCLE_DAYS + (DAYS_BEFORE[index % CYCLE_MONTHS] ?? 0);
}

export function monthIndexOf(date: IsoDate): MonthIndex {
  assertIsoDate(date);
  return yearOf(date) * 12 + monthNumberOf(date) - 1;
}

export function monthAt(index: MonthIndex): Month {
  const year = Math.floor(index / 12);
  const inCycle = index % CYCLE_MONTHS;
  const start = DAYS_BEFORE[inCycle] ?? 0;
  return {
    index,
    year: year < 1000 ? `0${year}` : `${year}`,
    firstWeekday: (CYCLE_FIRST_WEEKDAY + start) % 7,
    length: (DAYS_BEFORE[inCycle + 1] ?? 0) - start,
  };
}

export function dateIn(month: Month, day: number): IsoDate {
  return month.year + DATE_ENDINGS[(month.index % 12) * 32 + day];
}

/** The month's 4, 5 or 6 weeks, Sunday first. Days of other months are null. */
export function monthGrid(index: MonthIndex): (IsoDate | null)[][] {
  const month = monthAt(index);
  const weeks = Math.ceil((month.firstWeekday + month.length) / 7);
  return Array.from({ length: weeks }, (_week, week) =>
    Array.from({ length: 7 }, (_day, weekday) => {
      const day = week * 7 + weekday - month.firstWeekday + 1;
      return day >= 1 && day <= month.length ? dateIn(month, day) : null;
    }),
  );
}
