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
  firstUnknownDay,
  isIsoDate,
  monthAt,
  summarizeSchedule,
  wallClockIn,
  yearOf,
} from "@garbage/recurrence";
import type * as z from "zod";

import { isApiError } from "../api/request";
import { StorageError } from "../storage/json-storage";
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
  if (!("move" in oneOff)) return oneOff.kind === "added" ? t.today.added : t.cancelled.skipped;
  const { from, to } = oneOff.move;
  const { movedTo, movedFrom, cycleMovedTo, cycleMovedFrom } = t.calendar;
  const isCycle = oneOff.kind === "cycle";
  return date === from
    ? (isCycle ? cycleMovedTo : movedTo)(shortDate(to, today, t))
    : (isCycle ? cycleMovedFrom : movedFrom)(shortDate(from, today, t));
}

export function unknownText(types: readonly { name: string }[], t: Messages): string {
  return t.common.labelled(t.calendar.unknown, namesOf(types, t));
}

/**
 * Names the types whose dates are not known in a range, one line for each day on which that starts.
 */
export function unknownLines(
  types: readonly (Schedule & { name: string })[],
  from: IsoDate,
  to: IsoDate,
  t: Messages,
): string[] {
  const starts = types.map((type) => firstUnknownDay(type, from));
  const days = new Set(starts.flatMap((start) => (start && start <= to ? start : [])));
  return [...days].sort().map((day) => {
    const label = day === from ? t.calendar.unknown : t.calendar.unknownFrom(t.date.monthDay(day));
    return t.common.labelled(
      label,
      namesOf(
        types.filter((_, at) => starts[at] === day),
        t,
      ),
    );
  });
}

export function monthName(index: MonthIndex, t: Messages): string {
  return t.date.monthTitle(dateIn(monthAt(index), 1), false).join("");
}

/** A break's days in words, with the year unless it repeats every year. */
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

/** The message for an error whose exact cause is known. Otherwise undefined. */
export function causeText(error: unknown, t: Messages): string | undefined {
  if (error instanceof StorageError) return t.failure.storage;
  return isApiError(error) ? refusalText(error.code, t) : undefined;
}

export function failureText(error: unknown, t: Messages): string {
  return causeText(error, t) ?? (isApiError(error) ? t.failure.refused : t.failure.general);
}

/** What is wrong with a text under its schema, or undefined. */
export function textProblem(schema: z.ZodString, text: string, t: Messages): string | undefined {
  const [problem] = fieldErrorsOf(schema.safeParse(text).error);
  return problem && t.textError(problem.code, Number(schema.meta()?.maxLength));
}
