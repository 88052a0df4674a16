import type { IsoDate } from "./iso-date";
import { firstDateOf } from "./occurrences";
import type { Rule, Schedule } from "./rule";
import { slippedRules } from "./slips";
import { LIMITS } from "./validation/limits";

export type PlainDays = { rules: Rule[]; addedDates: IsoDate[]; skippedDates: IsoDate[] };

/**
 * Rewrites a schedule as rules, added dates and skipped dates, for formats with no moves or slips.
 */
export function plainDaysOf(schedule: Schedule): PlainDays {
  const { addedDates = [], skippedDates = [], movedDates = {} } = schedule;
  const { rules, restarts } = slippedRules(schedule);
  const skipped = new Set([...skippedDates, ...Object.keys(movedDates)]);
  const added = new Set([
    ...addedDates,
    ...Object.values(movedDates),
    ...restarts.filter((date) => !skipped.has(date)),
  ]);
  return {
    rules: rules.filter((rule) => firstDateOf(rule, LIMITS.earliestAnchor) !== undefined),
    addedDates: [...added].sort(),
    skippedDates: [...skipped].filter((date) => !added.has(date)).sort(),
  };
}
