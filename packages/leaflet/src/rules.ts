import {
  type IsoDate,
  NO_HOLIDAYS,
  type Rule,
  type Schedule,
  firstDateOf,
  occurrencesBetween,
  ruleSchema,
} from "@garbage/recurrence";

import type { RuleLimits, Span, UnfinishedRule } from "./leaflet";
import { ascending, groupBy, range } from "./lists";

export const ALL_MONTHS = range(1, 12);

const scheduleOf = (rules: Rule[]): Schedule => ({ rules, skipHolidays: false });

/** The dates that the rules name, holidays included. */
export const datesOfRules = (rules: Rule[], { from, to }: Span): IsoDate[] =>
  occurrencesBetween(scheduleOf(rules), from, to, NO_HOLIDAYS);

/** The rule with no date before `start`. A limit is set only if it takes away a date from `seen` on. */
export function startingOn(rule: Rule, start: IsoDate, seen: IsoDate): Rule {
  const first = firstDateOf(rule, seen);
  return first && first < start ? { ...rule, from: start } : rule;
}

export function weekdaysOfRule(rule: Rule | UnfinishedRule): number[] {
  if ("weekdays" in rule) return rule.weekdays;
  return rule.kind === "nthWeekday" ? rule.nthPairs.map(({ weekday }) => weekday) : [];
}

/** A rule for each weekday, Nth weekday or day of the month that the rule names. */
function atomsOf(rule: Rule): Rule[] {
  if (rule.kind === "weekly") return rule.weekdays.map((day) => ({ ...rule, weekdays: [day] }));
  if (rule.kind === "nthWeekday")
    return rule.nthPairs.map((pair) => ({ ...rule, nthPairs: [pair] }));
  if (rule.kind === "monthlyDate")
    return rule.monthDays.map((day) => ({ ...rule, monthDays: [day] }));
  return [rule];
}

/** Takes rules of one kind with the same limits. */
function joined(alike: Rule[]): Rule {
  const first = alike[0] as Rule;
  if (first.kind === "biweekly") return first;
  if (first.kind === "weekly")
    return { ...first, weekdays: ascending(alike.flatMap(weekdaysOfRule)) };
  if (first.kind === "monthlyDate") {
    return {
      ...first,
      monthDays: ascending(
        alike.flatMap((rule) => (rule.kind === first.kind ? rule.monthDays : [])),
      ),
    };
  }
  return {
    ...first,
    nthPairs: alike.flatMap((rule) => (rule.kind === first.kind ? rule.nthPairs : [])),
  };
}

const periodOf = ({ from, until }: RuleLimits): string => `${from} ${until}`;

function patternKey(rule: Rule): string {
  if (rule.kind === "biweekly") return `${rule.anchorDate} ${rule.everyWeeks ?? 2}`;
  if (rule.kind === "nthWeekday")
    return rule.nthPairs.map(({ n, weekday }) => `${n}/${weekday}`).join();
  return `${rule.kind} ${rule.kind === "weekly" ? rule.weekdays : rule.monthDays}`;
}

const joinAlike = (rules: Rule[]): Rule[] =>
  [
    ...groupBy(rules, (rule) => {
      const kind = rule.kind === "biweekly" ? patternKey(rule) : rule.kind;
      return `${kind} ${periodOf(rule)} ${ascending(rule.months ?? ALL_MONTHS)}`;
    }).values(),
  ].map(joined);

/** The same dates in as few rules as joining by months, or by days, gives. */
export function mergeRules(rules: Rule[]): Rule[] {
  const byMonths = joinAlike(rules);
  if (byMonths.length < 2) return byMonths;
  const atoms = groupBy(rules.flatMap(atomsOf), (atom) => `${patternKey(atom)} ${periodOf(atom)}`);
  const byDays = joinAlike(
    [...atoms.values()].map((same) => ({
      ...(same[0] as Rule),
      months: ascending(same.flatMap(({ months }) => months ?? ALL_MONTHS)),
    })),
  );
  // Parted from its neighbours, a day such as 31 June would be a rule with no dates.
  const isBetter =
    byDays.length < byMonths.length && byDays.every((rule) => ruleSchema.safeParse(rule).success);
  return isBetter ? byDays : byMonths;
}
