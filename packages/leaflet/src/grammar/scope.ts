// Decides which of a line's patterns a limit such as 偶数月 belongs to.
import { weekdayOf } from "@garbage/recurrence";

import type { ProblemCode } from "../leaflet";
import { ALL_MONTHS, weekdaysOfRule } from "../rules";
import { type Clause, type LimitsClause, type PatternClause, isFinished } from "./clause";

type Run = { patterns: PatternClause[]; limits: LimitsClause[] };

/** Clauses of one sort that stand together. */
function runsOf(clauses: Clause[]): Run[] {
  const runs: Run[] = [];
  let sort: Clause["is"] | undefined;
  for (const clause of clauses) {
    if (clause.is !== "pattern" && clause.is !== "limits") continue;
    if (clause.is !== sort) runs.push({ patterns: [], limits: [] });
    sort = clause.is;
    if (clause.is === "pattern") runs.at(-1)?.patterns.push(clause);
    else runs.at(-1)?.limits.push(clause);
  }
  return runs;
}

/** 第2火・第4金(偶数月) limits both. 毎週月曜、第2水曜(偶数月) may limit one or both. */
function canShare(patterns: PatternClause[]): boolean {
  const areNth = patterns.every(({ rule, monthly }) => rule.kind === "nthWeekday" && !monthly);
  return patterns.length === 1 || areNth;
}

function apply(patterns: PatternClause[], all: LimitsClause[]): boolean {
  if (all.length > 0 && !canShare(patterns)) return false;
  for (const pattern of patterns) {
    for (const { limits, anchor } of all) {
      if (Object.keys(limits).some((key) => key in pattern.rule)) return false;
      if (anchor && pattern.rule.kind !== "biweekly") return false;
      pattern.rule = { ...pattern.rule, ...limits };
      pattern.anchor ??= anchor;
    }
  }
  return true;
}

/** 第2水曜(1月は第3水曜): the first rule gives way in the months of the others. */
function giveWay(usual: PatternClause[], others: PatternClause[]): boolean {
  const [first] = usual;
  if (!first || usual.length > 1) return false;
  const replaces = (other: PatternClause): boolean =>
    other.rule.months !== undefined &&
    (first.rule.kind === "monthlyDate") === (other.rule.kind === "monthlyDate") &&
    weekdaysOfRule(first.rule).every((weekday) => weekdaysOfRule(other.rule).includes(weekday));
  if (!others.every(replaces)) return false;
  const months = ALL_MONTHS.filter((month) =>
    others.every(({ rule }) => !rule.months?.includes(month)),
  );
  first.rule = { ...first.rule, months };
  return true;
}

/** Gives each limit to its rules, within one group. False if the wording does not show which. */
function scopeGroup(runs: Run[]): boolean {
  const first = runs[0];
  const last = runs.at(-1);
  if (!first || !last) return true;
  if (runs.length === 1) return first.limits.length === 0;
  const sides = runs
    .map(({ limits }) => limits.at(-1)?.side)
    .filter((_, at) => runs[at]?.limits.length);
  const toNeighbour = (step: number): boolean =>
    runs.every(
      ({ limits }, at) => limits.length === 0 || apply(runs[at + step]?.patterns ?? [], limits),
    );
  const opensWithLimit = first.limits.length > 0;
  const endsWithLimit = last.limits.length > 0;

  if (opensWithLimit && endsWithLimit) {
    return runs.length === 3 && apply(runs[1]?.patterns ?? [], [...first.limits, ...last.limits]);
  }
  if (opensWithLimit) return toNeighbour(1);
  if (endsWithLimit)
    return sides.every((side) => side !== "after" && side !== "instead") && toNeighbour(-1);
  if (sides.every((side) => side === "before")) return toNeighbour(-1);
  if (sides.every((side) => side === "after")) return toNeighbour(1);
  const others = runs.slice(1).flatMap(({ patterns }) => patterns);
  return (
    sides.every((side) => side === "instead") && toNeighbour(1) && giveWay(first.patterns, others)
  );
}

/** After 第2水曜 or 1日, a bare weekday may be part of that rule or a weekly one. */
function hasStrayWeekday(clauses: Clause[]): boolean {
  return clauses.some((clause, at) => {
    const before = clauses[at - 1];
    return (
      clause.is === "pattern" &&
      clause.bare &&
      before?.is === "pattern" &&
      !before.short &&
      before.rule.kind !== "weekly"
    );
  });
}

/** The patterns with their limits. `;` ends the reach of a limit. */
export function scopePatterns(clauses: Clause[]): PatternClause[] | ProblemCode {
  const groups: Clause[][] = [[]];
  for (const clause of clauses) {
    if (clause.is === "end") groups.push([]);
    else groups.at(-1)?.push({ ...clause });
  }
  if (groups.some(hasStrayWeekday)) return "ambiguous";
  const runs = groups.map(runsOf);
  return runs.every(scopeGroup) ? runs.flat().flatMap(({ patterns }) => patterns) : "ambiguous";
}

/** A cycle starts on its anchor, or on the day that its period starts, or on the first listed date. */
export function startCycle(
  pattern: PatternClause,
  listed: string | undefined,
): ProblemCode | undefined {
  const { rule, anchor } = pattern;
  if (rule.kind !== "biweekly" || isFinished(rule)) return undefined;
  const anchorDate = anchor ?? rule.from ?? listed;
  if (!anchorDate || rule.weekdays.length > 1) return "needs_start_date";
  const weekday = weekdayOf(anchorDate);
  if (weekday !== (rule.weekdays[0] ?? weekday)) return "wrong_weekday";
  const { from, ...rest } = rule;
  pattern.rule = { ...rest, ...(anchor && from ? { from } : {}), weekdays: [weekday], anchorDate };
  return undefined;
}
