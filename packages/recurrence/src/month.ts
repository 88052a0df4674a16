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

const firstNoonOf = (index: MonthIndex): Date =>
  new Date(Math.floor(index / 12), index % 12, 1, 12);
const yearTextOf = (index: MonthIndex): string => String(Math.floor(index / 12)).padStart(4, "0");

/** "-MM-DD", at month * 32 + day. */
const DATE_ENDINGS = Array.from(
  { length: 12 * 32 },
  (_, at) => `-${twoDigits(Math.floor(at / 32) + 1)}-${twoDigits(at % 32)}`,
);

export function lengthOf(index: MonthIndex): number {
  return daysInMonth(Math.floor(index / 12), (index % 12) + 1);
}

export function monthIndexOf(date: IsoDate): MonthIndex {
  assertIsoDate(date);
  return yearOf(date) * 12 + monthNumberOf(date) - 1;
}

export function monthAt(index: MonthIndex): Month {
  return {
    index,
    year: yearTextOf(index),
    firstWeekday: getDay(firstNoonOf(index)),
    length: lengthOf(index),
  };
}

/** Equal to `monthAt(month.index + 1)`, without asking the calendar what the last month has told. */
export function monthAfter(month: Month): Month {
  const index = month.index + 1;
  return {
    index,
    year: index % 12 === 0 ? yearTextOf(index) : month.year,
    firstWeekday: (month.firstWeekday + month.length) % 7,
    length: lengthOf(index),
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
