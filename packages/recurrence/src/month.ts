import { getDay } from "date-fns/getDay";
import { getDaysInMonth } from "date-fns/getDaysInMonth";

import { type IsoDate, assertIsoDate, isoDate, monthNumberOf, yearOf } from "./iso-date";

/** Months since January of year 0, so that stepping and comparing months is integer arithmetic. */
export type MonthIndex = number;

/** All that a pattern needs to know about a month. */
export type Month = {
  readonly first: IsoDate;
  readonly firstWeekday: number;
  readonly length: number;
};

export function monthIndexOf(date: IsoDate): MonthIndex {
  assertIsoDate(date);
  return yearOf(date) * 12 + monthNumberOf(date) - 1;
}

export function monthAt(index: MonthIndex): Month {
  const year = Math.floor(index / 12);
  const noon = new Date(year, index % 12, 1, 12);
  return {
    first: isoDate(year, (index % 12) + 1, 1),
    firstWeekday: getDay(noon),
    length: getDaysInMonth(noon),
  };
}

const DAY_TEXT = Array.from({ length: 32 }, (_, day) => String(day).padStart(2, "0"));

export function dateIn(month: Month, day: number): IsoDate {
  return month.first.slice(0, 8) + DAY_TEXT[day];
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
