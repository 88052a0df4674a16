// Works out the first and last day on which a schedule can be due, so that every search ends.
import { breakDaysOf, isYearly } from "./breaks";
import { type DayKey, FIRST_KEY, LAST_KEY, keyOf } from "./day-key";
import type { DaySet } from "./day-set";
import type { IsoDate } from "./iso-date";
import type { MonthIndex } from "./month";
import { periodOf, possibleDaysIn } from "./patterns";
import type { Handled, Rule, Schedule } from "./rule";
import { slipsOf } from "./slips";

/** The twelve months of a common year, and a leap year's February. */
const KINDS_OF_MONTH = [
  ...Array.from({ length: 12 }, (_, month) => 2001 * 12 + month),
  2004 * 12 + 1,
];

/**
 * Whether a rule would keep giving dates if it had no end. Only its months and yearly breaks can
 * stop that, since holidays, skipped dates and one-time breaks run out.
 */
export function recurs(rule: Rule, closedDays: (month: MonthIndex) => DaySet = () => 0): boolean {
  return KINDS_OF_MONTH.some((month) => (possibleDaysIn(rule, month) & ~closedDays(month)) !== 0);
}

/** The days that a person picked: added, moved to, or slipped to. In no order. */
export function chosenDates(
  schedule: Handled<
    Schedule,
    | "rules"
    | "skipHolidays"
    | "addedDates"
    | "skippedDates"
    | "movedDates"
    | "slips"
    | "knownUntil"
    | "breaks"
    | "collectsAtNewYear"
  >,
): IsoDate[] {
  const { rules, slips, addedDates = [], movedDates = {} } = schedule;
  const restarts = slips ? rules.flatMap((rule) => slipsOf(rule, slips)).map(({ to }) => to) : [];
  return addedDates.concat(Object.values(movedDates), restarts);
}

/**
 * The schedule has no date outside these two days, so a search may stop there. `last` is LAST_KEY
 * only if dates do keep coming, and lies before `first` if there can be none.
 */
export function reachOf(schedule: Schedule): { first: DayKey; last: DayKey } {
  const { rules, breaks = [] } = schedule;
  const closedDays = breakDaysOf(breaks.filter(({ from }) => isYearly(from)));
  let first = LAST_KEY;
  let last = FIRST_KEY;
  for (const rule of rules) {
    if (!recurs(rule, closedDays)) continue;
    const period = periodOf(rule);
    first = Math.min(first, period.first);
    last = Math.max(last, period.last);
  }
  for (const date of chosenDates(schedule)) {
    const key = keyOf(date);
    first = Math.min(first, key);
    last = Math.max(last, key);
  }
  return { first, last };
}
