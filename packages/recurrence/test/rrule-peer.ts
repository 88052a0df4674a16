// Plain rules as RFC 5545 options, for the two libraries that the engine is tested and timed against.
import type { Rule } from "../src";

export type PeerRule = {
  frequency: "weekly" | "monthly";
  interval: number;
  start: string;
  weekdays?: { weekday: number; n?: number }[];
  monthDays?: number[];
  months?: number[];
  until?: string;
};

/**
 * `from` starts every pattern but biweekly, whose phase hangs on its anchor. So the caller drops
 * the dates before `startOf(rule, from)`.
 */
export function toPeerRule(rule: Rule, from: string): PeerRule {
  const common = {
    interval: 1,
    start: startOf(rule, from),
    months: rule.months,
    until: rule.until,
  };
  switch (rule.kind) {
    case "monthlyDate":
      return { ...common, frequency: "monthly", monthDays: rule.monthDays };
    case "nthWeekday":
      return { ...common, frequency: "monthly", weekdays: rule.nthPairs };
    case "weekly":
      return {
        ...common,
        frequency: "weekly",
        weekdays: rule.weekdays.map((weekday) => ({ weekday })),
      };
    case "biweekly":
      return {
        ...common,
        frequency: "weekly",
        interval: rule.everyWeeks ?? 2,
        start: rule.anchorDate,
        weekdays: [{ weekday: rule.weekdays[0] }],
      };
  }
}

export const startOf = (rule: Rule, from: string): string =>
  rule.from && rule.from > from ? rule.from : from;
