// Turns a type's days off at the New Year into a household break, since they apply to every type.
import {
  type Break,
  type IsoDate,
  type Schedule,
  breakOn,
  isYearly,
  occursOn,
  yearOf,
} from "@garbage/recurrence";

import { type Span, daysOf, isWithin } from "../days";
import type { Copy, CopyContext } from "./copy";

function breakAround(
  newYear: number,
  { schedule, checked }: Copy,
  context: CopyContext,
): Span | undefined {
  const { breaks = [], skippedDates = [], slips = {} } = schedule;
  const longest = { from: `${newYear - 1}-12-28`, to: `${newYear}-01-04` };
  const usual = { from: `${newYear - 1}-12-31`, to: `${newYear}-01-03` };
  const reached = [...checked].sort().at(-1) ?? "";
  const daysOff = [...skippedDates, ...Object.keys(slips)]
    .filter((date) => isWithin(longest, date) && isWithin(context.year, date))
    .filter((date) => date <= reached && !breakOn(breaks, date))
    .sort();
  const firstOff = daysOff[0];
  const lastOff = daysOff.at(-1);
  if (!firstOff || !lastOff) return undefined;

  // A day on which the resident has left the type due ends the break.
  const days = daysOf(longest).map(({ date }) => date);
  const due = days.filter((date) => date <= reached && occursOn(schedule, date, context.holidays));
  const isCutOff = (day: IsoDate): boolean =>
    due.some((date) => (day <= date && date < lastOff) || (firstOff < date && date <= day));
  if (daysOff.some(isCutOff)) return undefined;

  const entered = days.filter((date) => breakOn(breaks, date));
  const likely = entered.length > 0 ? entered : days.filter((date) => isWithin(usual, date));
  const all = [...daysOff, ...likely.filter((date) => !isCutOff(date))].sort();
  return { from: all[0] as IsoDate, to: all.at(-1) as IsoDate };
}

/** The break that the type's days off suggest. It is for one year, like the paper. */
export function newYearBreakOf(copy: Copy, context: CopyContext): Span | undefined {
  if (!context.offersBreak || copy.schedule.collectsAtNewYear) return undefined;
  const first = yearOf(context.year.from);
  return breakAround(first + 1, copy, context) ?? breakAround(first, copy, context);
}

/** The breaks with `period` among them. It takes the place, and the id, of one that it covers. */
export function withBreak(breaks: readonly Break[], period: Span): Break[] {
  const once = breaks.filter(({ from }) => !isYearly(from));
  const covers = (outer: Span, { from, to }: Span): boolean =>
    isWithin(outer, from) && isWithin(outer, to);
  if (once.some((other) => covers(other, period))) return [...breaks];
  const covered = once.find((other) => covers(period, other));
  if (!covered) return [...breaks, period];
  return breaks.map((other) => (other === covered ? { ...covered, ...period } : other));
}

/** The schedule with the break in place of its skips. */
export function breakingOn(period: Span, schedule: Schedule): Schedule {
  return {
    ...schedule,
    breaks: withBreak(schedule.breaks ?? [], period),
    skippedDates: schedule.skippedDates?.filter((date) => !isWithin(period, date)),
  };
}
