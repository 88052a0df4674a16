import { type IsoDate, dayOf } from "./iso-date";
import { dateIn, monthAt, monthIndexOf } from "./month";
import { daysOfRules, hasDay } from "./patterns";
import type { Holidays, Schedule } from "./rule";

/** The last day that an IsoDate can name, and so the only bound on a search. */
const END_OF_CALENDAR: IsoDate = "9999-12-31";

/** Walks month by month from `from`, and stops at `to` or after `limit` dates. */
function collect(
  { rules, skipHolidays }: Schedule,
  from: IsoDate,
  to: IsoDate,
  limit: number,
  holidays: Holidays,
): IsoDate[] {
  const dates: IsoDate[] = [];
  const firstMonth = monthIndexOf(from);
  const lastMonth = monthIndexOf(to);
  for (let index = firstMonth; index <= lastMonth && dates.length < limit; index++) {
    const month = monthAt(index);
    const days = daysOfRules(rules, month);
    const firstDay = index === firstMonth ? dayOf(from) : 1;
    const lastDay = index === lastMonth ? dayOf(to) : month.length;
    for (let day = firstDay; day <= lastDay && dates.length < limit; day++) {
      if (!hasDay(days, day)) continue;
      const date = dateIn(month, day);
      if (!(skipHolidays && holidays.has(date))) dates.push(date);
    }
  }
  return dates;
}

export function occursOn(schedule: Schedule, date: IsoDate, holidays: Holidays): boolean {
  return collect(schedule, date, date, 1, holidays).length > 0;
}

/** Both ends included, ascending, each date once. */
export function occurrencesBetween(
  schedule: Schedule,
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays,
): IsoDate[] {
  return collect(schedule, from, to, Infinity, holidays);
}

/** The first `count` dates on or after `from`. */
export function nextOccurrences(
  schedule: Schedule,
  from: IsoDate,
  count: number,
  holidays: Holidays,
): IsoDate[] {
  return collect(schedule, from, END_OF_CALENDAR, count, holidays);
}

/** The dates in the range that the rules name but a holiday takes away. */
export function skippedBetween(
  schedule: Schedule,
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays,
): IsoDate[] {
  if (!schedule.skipHolidays) return [];
  const unskipped = { rules: schedule.rules, skipHolidays: false };
  return occurrencesBetween(unskipped, from, to, holidays).filter((date) => holidays.has(date));
}
