// The engine's queries: on which dates a schedule is due.
import { breakDaysOf, breakOn } from "./breaks";
import { type DayKey, LAST_KEY, dayOfKey, daysWithin, keyAt, keyOf, monthOfKey } from "./day-key";
import { type DaySet, earliestOf, only, span, withoutEarliest } from "./day-set";
import { type IsoDate, assertIsoDate } from "./iso-date";
import { dateIn, monthAt } from "./month";
import { patternOf } from "./patterns";
import { reachOf } from "./reach";
import type { Handled, Holidays, Rule, Schedule } from "./rule";
import { slippedRules } from "./slips";

export const NO_HOLIDAYS: Holidays = new Set();

type Fields =
  | "rules"
  | "skipHolidays"
  | "addedDates"
  | "skippedDates"
  | "movedDates"
  | "slips"
  | "knownUntil"
  | "breaks"
  | "collectsAtNewYear";

function checkedKeyOf(date: IsoDate): DayKey {
  assertIsoDate(date);
  return keyOf(date);
}

/** Groups the dates within a range by month. Index 0 is the month of `first`. */
function daysByMonth(dates: IsoDate[], first: DayKey, last: DayKey): (DaySet | undefined)[] {
  const months: (DaySet | undefined)[] = [];
  for (const date of dates) {
    const key = keyOf(date);
    if (key < first || key > last) continue;
    const at = monthOfKey(key) - monthOfKey(first);
    months[at] = (months[at] ?? 0) | only(dayOfKey(key));
  }
  return months;
}

/** Walks month by month, straight to the matching days. Stops at `last` or after `limit` dates. */
function collect(
  schedule: Handled<Schedule, Fields>,
  first: DayKey,
  last: DayKey,
  limit: number,
  holidays: Holidays,
): IsoDate[] {
  const dates: IsoDate[] = [];
  if (first > last) return dates;
  const { skipHolidays, addedDates = [], skippedDates = [], movedDates, breaks = [] } = schedule;
  const { rules, restarts } = slippedRules(schedule);
  const patterns = rules.map(patternOf);
  const breakDays = breakDaysOf(breaks);
  const added = movedDates ? addedDates.concat(Object.values(movedDates)) : addedDates;
  const skipped = movedDates ? skippedDates.concat(Object.keys(movedDates)) : skippedDates;
  const addedByMonth = daysByMonth(added, first, last);
  const skippedByMonth = daysByMonth(skipped, first, last);
  const restartsByMonth = daysByMonth(restarts, first, last);

  const firstIndex = monthOfKey(first);
  const lastIndex = monthOfKey(last);
  for (let index = firstIndex; index <= lastIndex && dates.length < limit; index += 1) {
    const month = monthAt(index);
    let days = 0;
    for (const pattern of patterns) days |= pattern(month);
    days &= span(1, month.length) & daysWithin(index, first, last);
    const at = index - firstIndex;
    const off = skippedByMonth[at] ?? 0;
    days &= ~(breakDays(index) | off);
    const chosen = (addedByMonth[at] ?? 0) | ((restartsByMonth[at] ?? 0) & ~off);

    for (days |= chosen; days !== 0 && dates.length < limit; days = withoutEarliest(days)) {
      const day = earliestOf(days);
      const date = dateIn(month, day);
      if (!skipHolidays || (chosen & only(day)) !== 0 || !holidays.has(date)) dates.push(date);
    }
  }
  return dates;
}

export function occursOn(schedule: Schedule, date: IsoDate, holidays: Holidays): boolean {
  const key = checkedKeyOf(date);
  return collect(schedule, key, key, 1, holidays).length > 0;
}

/** Both ends included, ascending, each date once. */
export function occurrencesBetween(
  schedule: Schedule,
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays,
): IsoDate[] {
  return collect(schedule, checkedKeyOf(from), checkedKeyOf(to), Infinity, holidays);
}

/** The first `count` dates on or after `from`, or as many as are left. */
export function nextOccurrences(
  schedule: Schedule,
  from: IsoDate,
  count: number,
  holidays: Holidays,
): IsoDate[] {
  const { first, last } = reachOf(schedule);
  return collect(schedule, Math.max(checkedKeyOf(from), first), last, count, holidays);
}

const patternAlone = ({ rules, slips }: Schedule): Schedule => ({
  rules,
  slips,
  skipHolidays: false,
});

/** Whether a rule names the date, even if a holiday, break or skip cancels it. */
export function isNamed(schedule: Schedule, date: IsoDate): boolean {
  return occursOn(patternAlone(schedule), date, NO_HOLIDAYS);
}

/** The first date that a rule names on or after `from`. */
export function firstDateOf(rule: Rule, from: IsoDate): IsoDate | undefined {
  return nextOccurrences({ rules: [rule], skipHolidays: false }, from, 1, NO_HOLIDAYS)[0];
}

export type LastOccurrence =
  | { kind: "endless" }
  | { kind: "ends"; date: IsoDate }
  | { kind: "never" };

/** Whether a schedule goes on for ever, has a last date, past or coming, or has no date at all. */
export function lastOccurrence(schedule: Schedule, holidays: Holidays): LastOccurrence {
  const { first, last } = reachOf(schedule);
  if (last === LAST_KEY) return { kind: "endless" };
  // The walk only runs forwards, so look at ever longer stretches before the end.
  for (let months = 1; ; months *= 4) {
    const start = Math.max(first, keyAt(monthOfKey(last) - months, 1));
    const date = collect(schedule, start, last, Infinity, holidays).at(-1);
    if (date) return { kind: "ends", date };
    if (start === first) return { kind: "never" };
  }
}

export type Cancellation = { date: IsoDate; reason: "holiday" | "break" | "skipped" };

/**
 * The dates that a rule names but that are not due. Of several reasons the one that a person
 * entered most directly is given: skipped (or moved away), then break, then holiday.
 */
export function cancellationsBetween(
  schedule: Handled<Schedule, Fields>,
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays,
): Cancellation[] {
  const due = new Set(occurrencesBetween(schedule, from, to, holidays));
  const skipped = new Set(schedule.skippedDates);
  const reasonOn = (date: IsoDate): Cancellation["reason"] => {
    if (skipped.has(date) || schedule.movedDates?.[date]) return "skipped";
    return breakOn(schedule.breaks ?? [], date) ? "break" : "holiday";
  };
  return occurrencesBetween(patternAlone(schedule), from, to, NO_HOLIDAYS)
    .filter((date) => !due.has(date))
    .map((date) => ({ date, reason: reasonOn(date) }));
}

/** The dates in the range that would be due but for a holiday. */
export function skippedBetween(
  schedule: Schedule,
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays,
): IsoDate[] {
  return cancellationsBetween(schedule, from, to, holidays)
    .filter(({ reason }) => reason === "holiday")
    .map(({ date }) => date);
}
