import { createRequire } from "node:module";

import type { RRule as RRuleType } from "rrule";

import type { Break, Holidays, Rule, Schedule } from "../src";
import { startOf, toPeerRule } from "./rrule-peer";

// rrule's ES module build does not load in Node.
const { RRule, RRuleSet, Weekday } = createRequire(import.meta.url)(
  "rrule",
) as typeof import("rrule");

const toInstant = (date: string): Date => new Date(`${date}T00:00:00Z`);
export const toDate = (instant: Date): string => instant.toISOString().slice(0, 10);

/** A rule in rrule, with its result cache off. */
export function toRrule(rule: Rule, from: string): RRuleType {
  const { frequency, interval, start, weekdays, monthDays, months, until } = toPeerRule(rule, from);
  return new RRule(
    {
      freq: frequency === "weekly" ? RRule.WEEKLY : RRule.MONTHLY,
      interval,
      dtstart: toInstant(start),
      until: until ? toInstant(until) : null,
      // rrule counts weekdays from Monday.
      byweekday: weekdays?.map(({ weekday, n }) => new Weekday((weekday + 6) % 7, n)) ?? null,
      bymonthday: monthDays ?? null,
      bymonth: months ?? null,
    },
    true,
  );
}

/** A break's stretches that touch the years from `first` to `last`, as pairs of date strings. */
function stretchesOf({ from, to }: Break, first: number, last: number): [string, string][] {
  if (from.length > 5) return [[from, to]];
  return Array.from({ length: last - first + 2 }, (_, i) => first - 1 + i).map((year) => [
    `${year}-${from}`,
    `${from <= to ? year : year + 1}-${to}`,
  ]);
}

/** A whole schedule's dates by rrule's rule sets. */
export function rruleSetDates(
  schedule: Schedule,
  from: string,
  to: string,
  holidays: Holidays,
): string[] {
  const start = toInstant(from);
  const end = toInstant(to);
  const named = new RRuleSet(true);
  for (const rule of schedule.rules) {
    // rrule looks at `until` only when it finds a date, so a rule with none would run to 9999.
    const days = rule.kind === "monthlyDate" ? rule.monthDays : [1];
    const months = rule.months ?? [1];
    if (
      !months.some((month) =>
        days.some((day) => new Date(Date.UTC(2000, month - 1, day)).getUTCDate() === day),
      )
    )
      continue;
    const peer = toRrule(rule, from);
    const first = peer.after(toInstant(startOf(rule, from)), true);
    if (first) named.rrule(new RRule({ ...peer.origOptions, dtstart: first }, true));
  }
  const { addedDates = [], skippedDates = [], movedDates = {} } = schedule;
  const excluded = [
    ...skippedDates,
    ...Object.keys(movedDates),
    ...(schedule.skipHolidays ? holidays : []),
  ];
  for (const date of excluded) named.exdate(toInstant(date));

  const stretches = (schedule.breaks ?? []).flatMap((period) =>
    stretchesOf(period, start.getUTCFullYear(), end.getUTCFullYear()),
  );
  // In RFC 5545 an exclusion beats an RDATE. Here an added date wins, so it goes in a second set.
  const due = new RRuleSet(true);
  for (const instant of named.between(start, end, true)) {
    const date = toDate(instant);
    if (!stretches.some(([first, last]) => first <= date && date <= last)) due.rdate(instant);
  }
  for (const date of [...addedDates, ...Object.values(movedDates)]) due.rdate(toInstant(date));
  return [...new Set(due.between(start, end, true).map(toDate))];
}
