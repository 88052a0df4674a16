import {
  type DayKey,
  FIRST_KEY,
  LAST_KEY,
  dayOfKey,
  daysWithin,
  keyOf,
  monthOfKey,
} from "./day-key";
import { type DaySet, everyStep, only, span, startingOn } from "./day-set";
import type { IsoDate } from "./iso-date";
import { type Month, type MonthIndex, daysBefore, monthAt } from "./month";
import { type Handled, LAST_WEEK, type Limits, type Rule, cycleWeeksOf } from "./rule";

/** A rule's days in a month. It may name days that the month lacks, which are dropped, never moved. */
type Pattern = (month: Month) => DaySet;

function firstDayOn(weekday: number, month: Month): number {
  return 1 + ((weekday - month.firstWeekday + 7) % 7);
}

/** The seven days among which a month's Nth weekday lies. */
function nthWeek(n: number, monthLength: number): DaySet {
  const last = n === LAST_WEEK ? monthLength : 7 * n;
  return daysWithin(0, last - 6, last);
}

const EVERY_WEEK = everyStep(7);

const everyWeekOn = (weekday: number, month: Month): DaySet =>
  startingOn(EVERY_WEEK, firstDayOn(weekday, month));

/** The four patterns. Every date that the product shows, sends or speaks comes from here. */
function unlimitedPatternOf(rule: Rule): Pattern {
  switch (rule.kind) {
    case "weekly": {
      const { weekdays } = rule;
      return (month) => weekdays.reduce((days, weekday) => days | everyWeekOn(weekday, month), 0);
    }
    case "monthlyDate": {
      const days = daySetOf(rule.monthDays);
      return () => days;
    }
    case "nthWeekday":
      return (month) =>
        rule.nthPairs.reduce(
          (days, { n, weekday }) => days | (everyWeekOn(weekday, month) & nthWeek(n, month.length)),
          0,
        );
    case "biweekly": {
      const weeks = cycleWeeksOf(rule);
      const cycle = everyStep(7 * weeks);
      const anchor = keyOf(rule.anchorDate);
      const anchorDay = daysBefore(monthOfKey(anchor)) + dayOfKey(anchor);
      return (month) => {
        const firstDay = firstDayOn(rule.weekdays[0], month);
        const weeksSinceAnchor = Math.floor((daysBefore(month.index) + firstDay - anchorDay) / 7);
        const weeksToWait =
          weeksSinceAnchor < 0 ? -weeksSinceAnchor : (weeks - (weeksSinceAnchor % weeks)) % weeks;
        return startingOn(cycle, firstDay + 7 * weeksToWait);
      };
    }
  }
}

const daySetOf = (days: number[]): DaySet => days.reduce((set, day) => set | only(day), 0);

export const isAmong = (months: Limits["months"], month: MonthIndex): boolean =>
  months?.includes((month % 12) + 1) ?? true;

/** Whether the date lies between the rule's `from` and `until`. Its months are not checked. */
export const isInForce = ({ from, until }: Limits, date: IsoDate): boolean =>
  (from ?? date) <= date && date <= (until ?? date);

/** A rule has no date outside these two days. */
export function periodOf(rule: Handled<Rule, "kind" | "months" | "from" | "until" | "takesOver">): {
  first: DayKey;
  last: DayKey;
} {
  const from = rule.from === undefined ? FIRST_KEY : keyOf(rule.from);
  return {
    first: rule.kind === "biweekly" ? Math.max(from, keyOf(rule.anchorDate)) : from,
    last: rule.until === undefined ? LAST_KEY : keyOf(rule.until),
  };
}

/** Limits only hide days, so they shift neither the biweekly phase nor the Nth count. */
export function patternOf(rule: Rule): Pattern {
  const pattern = unlimitedPatternOf(rule);
  const { first, last } = periodOf(rule);
  const { months } = rule;
  return (month) => {
    const inPeriod = daysWithin(month.index, first, last);
    return inPeriod !== 0 && isAmong(months, month.index) ? pattern(month) & inPeriod : 0;
  };
}

/** The days of a month that the rule names in at least one year. */
function possibleDays(rule: Rule, monthLength: number): DaySet {
  switch (rule.kind) {
    case "weekly":
    case "biweekly":
      return rule.weekdays.length > 0 ? span(1, 31) : 0;
    case "monthlyDate":
      return daySetOf(rule.monthDays);
    case "nthWeekday":
      return rule.nthPairs.reduce((days, { n }) => days | nthWeek(n, monthLength), 0);
  }
}

/**
 * `possibleDays` within the rule's months and the month's length. It ignores `from` and `until`.
 */
export function possibleDaysIn(rule: Rule, month: MonthIndex): DaySet {
  if (!isAmong(rule.months, month)) return 0;
  const { length } = monthAt(month);
  return possibleDays(rule, length) & span(1, length);
}
