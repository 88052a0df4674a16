// Plain rules as RFC 5545 options, for the two libraries that the engine is tested and timed against.
import type { Rule } from "../src";

export type PeerRule = {
  frequency: "weekly" | "monthly";
  interval: number;
  start: string;
  weekdays?: { weekday: number; n?: number }[];
  monthDays?: number[];
};

/** `from` starts every pattern but biweekly, whose phase hangs on its anchor. */
export function toPeerRule(rule: Rule, from: string): PeerRule {
  switch (rule.kind) {
    case "monthlyDate":
      return { frequency: "monthly", interval: 1, start: from, monthDays: rule.monthDays };
    case "nthWeekday":
      return { frequency: "monthly", interval: 1, start: from, weekdays: rule.nthPairs };
    default:
      return {
        frequency: "weekly",
        interval: rule.kind === "biweekly" ? 2 : 1,
        start: rule.kind === "biweekly" ? rule.anchorDate : from,
        weekdays: rule.weekdays.map((weekday) => ({ weekday })),
      };
  }
}
