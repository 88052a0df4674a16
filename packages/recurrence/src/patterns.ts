import { type DaySet, everyStepFrom, only } from "./day-set";
import { daysFrom } from "./iso-date";
import { type Month, dateIn } from "./month";
import type { Rule } from "./rule";

/**
 * A rule's days in a month that begins `elapsed` days after the first month of the search.
 * It may name days that the month lacks. The caller drops those, and never moves them.
 */
export type Pattern = (month: Month, elapsed: number) => DaySet;

function firstDayOn(weekday: number, month: Month): number {
  return 1 + ((weekday - month.firstWeekday + 7) % 7);
}

/** The four patterns. Every date that the product shows, sends or speaks comes from here. */
export function patternOf(rule: Rule, firstMonth: Month): Pattern {
  switch (rule.kind) {
    case "weekly":
      return (month) =>
        rule.weekdays.reduce(
          (days, weekday) => days | everyStepFrom(firstDayOn(weekday, month), 7),
          0,
        );
    case "monthlyDate":
      return () => rule.monthDays.reduce((days, day) => days | only(day), 0);
    case "nthWeekday":
      return (month) =>
        rule.nthPairs.reduce(
          (days, { n, weekday }) => days | only(firstDayOn(weekday, month) + 7 * (n - 1)),
          0,
        );
    case "biweekly": {
      const anchorToFirstMonth = daysFrom(rule.anchorDate, dateIn(firstMonth, 1));
      return (month, elapsed) => {
        const firstDay = firstDayOn(rule.weekdays[0], month);
        const weeksSinceAnchor = Math.floor((anchorToFirstMonth + elapsed + firstDay - 1) / 7);
        const weeksToWait = weeksSinceAnchor < 0 ? -weeksSinceAnchor : weeksSinceAnchor % 2;
        return everyStepFrom(firstDay + 7 * weeksToWait, 14);
      };
    }
  }
}
