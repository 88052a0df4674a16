import { earliestOf, span, withoutEarliest } from "./day-set";
import { type IsoDate, dayOf } from "./iso-date";
import { dateIn, monthAfter, monthAt, monthIndexOf } from "./month";
import { patternOf } from "./patterns";
import type { Holidays, Schedule } from "./rule";

/** The last month that an IsoDate can name, and so the only bound on an open search. */
const END_OF_CALENDAR = monthIndexOf("9999-12-31");

/** Walks month by month from `from`, straight to the matching days. Stops at `to` or after `limit` dates. */
function collect(
  { rules, skipHolidays }: Schedule,
  from: IsoDate,
  to: IsoDate | null,
  limit: number,
  holidays: Holidays,
): IsoDate[] {
  const first = monthAt(monthIndexOf(from));
  const [lastIndex, lastDay] = to === null ? [END_OF_CALENDAR, 31] : [monthIndexOf(to), dayOf(to)];
  const patterns = rules.map((rule) => patternOf(rule, first));
  const dates: IsoDate[] = [];

  for (let month = first, elapsed = 0; month.index <= lastIndex; month = monthAfter(month)) {
    let days = 0;
    for (const pattern of patterns) days |= pattern(month, elapsed);
    days &= span(
      month === first ? dayOf(from) : 1,
      month.index === lastIndex ? lastDay : month.length,
    );

    for (; days !== 0 && dates.length < limit; days = withoutEarliest(days)) {
      const date = dateIn(month, earliestOf(days));
      if (!(skipHolidays && holidays.has(date))) dates.push(date);
    }
    if (dates.length >= limit || month.index === lastIndex) break;
    elapsed += month.length;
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
  return collect(schedule, from, null, count, holidays);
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
