import { createRequire } from "node:module";

import type { Rule } from "../src";
import { toPeerRule } from "./rrule-peer";

// rrule's ES module build does not load in Node.
const { RRule, Weekday } = createRequire(import.meta.url)("rrule") as typeof import("rrule");

/** A rule's dates by rrule, from `from` on, for as long as `wanted` says so. */
export function rruleDates(rule: Rule, from: string, wanted: (date: string) => boolean): void {
  const { frequency, interval, start, weekdays, monthDays } = toPeerRule(rule, from);
  new RRule(
    {
      freq: frequency === "weekly" ? RRule.WEEKLY : RRule.MONTHLY,
      interval,
      dtstart: new Date(`${start}T00:00:00Z`),
      // rrule counts weekdays from Monday.
      byweekday: weekdays?.map(({ weekday, n }) => new Weekday((weekday + 6) % 7, n)) ?? null,
      bymonthday: monthDays ?? null,
    },
    true,
  ).all((instant) => {
    const date = instant.toISOString().slice(0, 10);
    return date < from || wanted(date);
  });
}
