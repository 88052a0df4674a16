// Phrases that several screens build from the message table in the same way.
import {
  type Break,
  type IsoDate,
  type LastOccurrence,
  type MonthIndex,
  type OneOff,
  type Schedule,
  dateIn,
  daysFrom,
  fieldErrorsOf,
  isIsoDate,
  monthAt,
  summarizeSchedule,
  wallClockIn,
  yearOf,
} from "@garbage/recurrence";
import type * as z from "zod";

import { isApiError } from "../api/request";
import type { Holiday } from "../storage/records";
import type { Messages } from "./en";

export function namesOf(types: readonly { name: string }[], t: Messages): string {
  return types.map(({ name }) => name).join(t.common.listSeparator);
}

/** The schedule as it stands on `from`. */
export function scheduleText(schedule: Schedule, from: IsoDate, t: Messages): string {
  const skips = schedule.skipHolidays && schedule.rules.length > 0;
  const summary = summarizeSchedule(schedule, t.language, from);
  return skips ? `${summary} · ${t.schedules.skipsHolidays}` : summary;
}

export function holidayName(holiday: Holiday, t: Messages): string {
  return t.language === "ja" ? holiday.name : holiday.nameEn;
}

/** "Today" or "Tomorrow", or undefined for any other day. */
export function nearDay(date: IsoDate, today: IsoDate, t: Messages): string | undefined {
  return [t.date.today, t.date.tomorrow][daysFrom(today, date)];
}

/** With its weekday, and its year when that is not this one. */
export function shortDate(date: IsoDate, today: IsoDate, t: Messages): string {
  return yearOf(date) === yearOf(today) ? t.date.short(date) : t.date.shortWithYear(date);
}

/** Like `shortDate`, without the weekday. */
export function monthAndDay(date: IsoDate, today: IsoDate, t: Messages): string {
  return yearOf(date) === yearOf(today) ? t.date.monthDay(date) : t.date.monthDayYear(date);
}

/** Undefined for a schedule that goes on. */
export function endText(end: LastOccurrence, today: IsoDate, t: Messages): string | undefined {
  if (end.kind !== "ends") return end.kind === "never" ? t.schedules.noDates : undefined;
  return (end.date < today ? t.schedules.ended : t.schedules.ends)(shortDate(end.date, today, t));
}

/** What was done to a type on `date`. */
export function oneOffText(oneOff: OneOff, date: IsoDate, today: IsoDate, t: Messages): string {
  if (oneOff.kind !== "cycle") return oneOff.kind === "added" ? t.today.added : t.cancelled.skipped;
  const { from, to } = oneOff.move;
  return date === from
    ? t.calendar.cycleMovedTo(shortDate(to, today, t))
    : t.calendar.cycleMovedFrom(shortDate(from, today, t));
}

export function monthName(index: MonthIndex, t: Messages): string {
  return t.date.monthTitle(dateIn(monthAt(index), 1), false).join("");
}

/** A break that comes once has its year. */
export function breakText({ from, to }: Break, t: Messages): string {
  // A leap year gives every "MM-DD" a real date.
  const say = (end: string): string =>
    isIsoDate(end) ? t.date.monthDayYear(end) : t.date.monthDay(`2000-${end}`);
  return from === to ? say(from) : t.date.range(say(from), say(to));
}

export function dateAndTime(instant: number | string, timeZone: string, t: Messages): string {
  const { date, time } = wallClockIn(timeZone, new Date(instant));
  return `${t.date.short(date)} ${time}`;
}

/** For a moment that may be years ago. */
export function fullDateAndTime(instant: string, timeZone: string, t: Messages): string {
  const { date, time } = wallClockIn(timeZone, new Date(instant));
  return `${t.date.monthDayYear(date)} ${time}`;
}

export function refusalText(code: string | undefined, t: Messages): string | undefined {
  return Object.entries(t.failure.byCode).find(([known]) => known === code)?.[1];
}

export function failureText(error: unknown, t: Messages): string {
  return isApiError(error) ? (refusalText(error.code, t) ?? t.failure.refused) : t.failure.general;
}

/** What is wrong with a text under its schema, or undefined. */
export function textProblem(schema: z.ZodString, text: string, t: Messages): string | undefined {
  const [problem] = fieldErrorsOf(schema.safeParse(text).error);
  return problem && t.textError(problem.code, Number(schema.meta()?.maxLength));
}
