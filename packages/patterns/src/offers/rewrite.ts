// Replaces a type's pattern without changing the days that the resident has checked.
import {
  type IsoDate,
  LIMITS,
  type Rule,
  type Schedule,
  firstDateOf,
  nextOccurrences,
  occurrencesBetween,
  plusDays,
  setDue,
  withoutStranded,
} from "@garbage/recurrence";

import type { Pattern } from "../find-pattern";
import { handOver } from "../hand-over";
import type { CopyContext } from "./copy";
import { reachingBackTo } from "./early-fits";
import type { Evidence } from "./evidence";

/**
 * The day from which new rules apply, or undefined if they simply replace the old ones. The paper
 * says nothing about the days before it, so next year's pattern must not reach into this year.
 */
export function startOfNewRules(
  schedule: Schedule,
  { span, rules, due }: Evidence,
  { year, today, holidays }: CopyContext,
): IsoDate | undefined {
  const starts = rules.flatMap(({ from }) => from ?? []);
  if (year.from > today) starts.push(year.from);
  if (rules.length === 0) {
    const [first = span.from] = nextOccurrences(schedule, LIMITS.earliestAnchor, 1, holidays);
    if (first < year.from) starts.push(year.from);
    if ([...due].some((date) => date < span.from)) starts.push(span.from);
    for (const { until } of schedule.rules) {
      if (until && until < span.to) starts.push(plusDays(until, 1));
    }
  }
  return starts.sort().at(-1);
}

/** The schedule's pattern, with `next` in place of the rules in force from `start` on. */
export function withRules(
  schedule: Schedule,
  { span, rules: old }: Evidence,
  next: Rule[],
  start: IsoDate | undefined,
  { year }: CopyContext,
): Pattern {
  const laterStarts = schedule.rules.flatMap(({ from }) => (from && from > span.to ? from : []));
  const ends =
    old.length > 0
      ? old.flatMap((rule) => rule.until ?? [])
      : laterStarts.map((from) => plusDays(from, -1));
  const until = ends.sort()[0];
  const bounded = next.map((rule): Rule => ({
    ...reachingBackTo(start ?? year.from, rule),
    from: start,
    until,
    takesOver: undefined,
  }));

  const ended = old.filter(
    (rule) => start && (firstDateOf(rule, LIMITS.earliestAnchor) ?? start) < start,
  );
  const replacing =
    start && ended.length > 0
      ? handOver(ended, bounded, start)
      : bounded.map((rule, at) => (at === 0 ? { ...rule, takesOver: old[0]?.takesOver } : rule));
  const rules =
    old.length > 0
      ? schedule.rules.flatMap((rule) =>
          rule === old[0] ? replacing : old.includes(rule) ? [] : [rule],
        )
      : [...schedule.rules, ...replacing];
  return { rules, skipHolidays: schedule.skipHolidays, slips: schedule.slips };
}

/**
 * Applies the pattern, with exceptions that keep the checked days. Undefined if it needs too many.
 */
export function withPattern(
  schedule: Schedule,
  pattern: Pattern,
  evidence: Evidence,
  { year, today, holidays }: CopyContext,
): Schedule | undefined {
  const checked = new Set(evidence.days.map(({ date }) => date));
  const isUnchecked = (date: IsoDate): boolean => !checked.has(date);
  let next: Schedule = withoutStranded(schedule, {
    ...schedule,
    ...pattern,
    addedDates: schedule.addedDates?.filter(isUnchecked),
    skippedDates: schedule.skippedDates?.filter(isUnchecked),
  });

  // The days from today until the year starts must not change either.
  const from = today < year.from ? today : year.from;
  const keptDays = (version: Schedule): Set<IsoDate> =>
    new Set(
      occurrencesBetween(version, from, year.to, holidays).filter(
        (date) => date < year.from || checked.has(date),
      ),
    );
  const wanted = keptDays(schedule);
  const given = keptDays(next);
  for (const date of new Set([...wanted, ...given])) {
    if (wanted.has(date) === given.has(date)) continue;
    const result = setDue(next, date, wanted.has(date), holidays);
    if (!result.ok) return undefined;
    next = result.fields;
  }
  return next;
}
