import {
  type IsoDate,
  type Rule,
  type Schedule,
  nextOccurrences,
  occurrencesBetween,
} from "@garbage/recurrence";

import type { RuleLimits, Span, UnfinishedRule } from "./leaflet";
import { ascending, groupBy, range } from "./lists";

export const NO_HOLIDAYS: ReadonlySet<IsoDate> = new Set();

const scheduleOf = (rules: Rule[]): Schedule => ({ rules, skipHolidays: false });

/** The dates that the rules name, holidays included. */
export const datesOfRules = (rules: Rule[], { from, to }: Span): IsoDate[] =>
  occurrencesBetween(scheduleOf(rules), from, to, NO_HOLIDAYS);

export const firstDates = (rule: Rule, from: IsoDate, count: number): IsoDate[] =>
  nextOccurrences(scheduleOf([rule]), from, count, NO_HOLIDAYS);

/** The rule with no date before `start`. A limit is set only if it takes away a date from `seen` on. */
export function startingOn(rule: Rule, start: IsoDate, seen: IsoDate): Rule {
  const [first] = firstDates(rule, seen, 1);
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

function joined(a: Rule, b: Rule): Rule {
  if (a.kind === "weekly" && b.kind === a.kind)
    return { ...a, weekdays: [...a.weekdays, ...b.weekdays] };
  if (a.kind === "nthWeekday" && b.kind === a.kind)
    return { ...a, nthPairs: [...a.nthPairs, ...b.nthPairs] };
  if (a.kind === "monthlyDate" && b.kind === a.kind)
    return { ...a, monthDays: [...a.monthDays, ...b.monthDays] };
  return a;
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
      return `${kind} ${periodOf(rule)} ${ascending(rule.months ?? range(1, 12))}`;
    }).values(),
  ].map((alike) => alike.reduce(joined));

/** The same dates in as few rules as joining by months, or by days, gives. */
export function mergeRules(rules: Rule[]): Rule[] {
  if (rules.length < 2) return rules;
  const atoms = groupBy(rules.flatMap(atomsOf), (atom) => `${patternKey(atom)} ${periodOf(atom)}`);
  const byDay = joinAlike(
    [...atoms.values()].map((same) => ({
      ...(same[0] as Rule),
      months: ascending(same.flatMap(({ months }) => months ?? range(1, 12))),
    })),
  );
  // Repeats are what could make joining slow, and there are none without them.
  const count = [...atoms.values()].reduce((sum, same) => sum + same.length, 0);
  const asWritten = count <= atoms.size * 12 ? joinAlike(rules) : byDay;
  return asWritten.length <= byDay.length ? asWritten : byDay;
}
