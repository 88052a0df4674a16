import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDay } from "date-fns/getDay";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { isExists } from "date-fns/isExists";

/** "YYYY-MM-DD": a calendar day, with no time or zone. Such strings sort in date order. */
export type IsoDate = string;

const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;

const ZERO = "0".charCodeAt(0);

/** Reads two digits without cutting out a string, since every query reads each listed date. */
export const twoDigitsAt = (text: string, at: number): number =>
  (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;

export const yearOf = (date: IsoDate): number => twoDigitsAt(date, 0) * 100 + twoDigitsAt(date, 2);
/** 1 is January. */
export const monthNumberOf = (date: IsoDate): number => twoDigitsAt(date, 5);
export const dayOf = (date: IsoDate): number => twoDigitsAt(date, 8);

/** The same in every year, February aside. */
const MONTH_LENGTHS = Array.from({ length: 12 }, (_, month) =>
  getDaysInMonth(new Date(2001, month)),
);

/** 1 is January. A month that does not exist has no days. */
export function daysInMonth(year: number, month: number): number {
  return month === 2 && isExists(year, 1, 29) ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
}

/** `Date` reads a year below 100 as 19xx. */
export const FIRST_YEAR = 100;

export function isIsoDate(text: string): boolean {
  if (!ISO_DATE.test(text)) return false;
  const year = yearOf(text);
  const day = dayOf(text);
  return year >= FIRST_YEAR && day >= 1 && day <= daysInMonth(year, monthNumberOf(text));
}

export function assertIsoDate(text: string): void {
  if (!isIsoDate(text)) {
    throw new RangeError(`Expected a real date as YYYY-MM-DD, got ${JSON.stringify(text)}`);
  }
}

/** The day at noon on the device's clock, an hour that no clock change skips or repeats. */
export function toLocalNoon(date: IsoDate): Date {
  assertIsoDate(date);
  return new Date(yearOf(date), monthNumberOf(date) - 1, dayOf(date), 12);
}

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** The day that a device-local `Date` shows, such as one from a date picker. */
export function fromLocalDate(date: Date): IsoDate {
  return `${String(date.getFullYear()).padStart(4, "0")}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function plusDays(date: IsoDate, days: number): IsoDate {
  return fromLocalDate(addDays(toLocalNoon(date), days));
}

/** Negative when `to` comes before `from`. */
export function daysFrom(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(toLocalNoon(to), toLocalNoon(from));
}

/** 0 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  return getDay(toLocalNoon(date));
}

/** The first date on or after `date` that falls on `weekday`. */
export function weekdayOnOrAfter(date: IsoDate, weekday: number): IsoDate {
  return plusDays(date, (weekday - weekdayOf(date) + 7) % 7);
}
