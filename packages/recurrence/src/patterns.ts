import { daysFrom } from "./iso-date";
import type { Month } from "./month";
import type { Rule } from "./rule";

/** Days of one month as bits: bit 0 is the 1st. Joining sets sorts and de-duplicates for free. */
export type DaySet = number;

export const hasDay = (days: DaySet, day: number): boolean => (days & (1 << (day - 1))) !== 0;

/** A day that the month lacks is skipped, never moved. */
function only(day: number, month: Month): DaySet {
  return day >= 1 && day <= month.length ? 1 << (day - 1) : 0;
}

function every(step: number, firstDay: number, month: Month): DaySet {
  let days = 0;
  for (let day = firstDay; day <= month.length; day += step) days |= only(day, month);
  return days;
}

function firstDayOn(weekday: number, month: Month): number {
  return 1 + ((weekday - month.firstWeekday + 7) % 7);
}

function union<T>(values: readonly T[], daysOf: (value: T) => DaySet): DaySet {
  let days = 0;
  for (const value of values) days |= daysOf(value);
  return days;
}

/** The four patterns. Every date that the product shows, sends or speaks comes from here. */
function daysOfRule(rule: Rule, month: Month): DaySet {
  switch (rule.kind) {
    case "weekly":
      return union(rule.weekdays, (weekday) => every(7, firstDayOn(weekday, month), month));
    case "monthlyDate":
      return union(rule.monthDays, (day) => only(day, month));
    case "nthWeekday":
      return union(rule.nthPairs, ({ n, weekday }) =>
        only(firstDayOn(weekday, month) + 7 * (n - 1), month),
      );
    case "biweekly": {
      const firstDay = firstDayOn(rule.weekdays[0], month);
      const sinceAnchor = daysFrom(rule.anchorDate, month.first) + firstDay - 1;
      const week = Math.floor(sinceAnchor / 7);
      const weeksToWait = week < 0 ? -week : week % 2;
      return every(14, firstDay + 7 * weeksToWait, month);
    }
  }
}

export function daysOfRules(rules: readonly Rule[], month: Month): DaySet {
  return union(rules, (rule) => daysOfRule(rule, month));
}
