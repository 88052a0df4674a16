import { type IsoDate, weekdayOf } from "../iso-date";
import { firstDateOf, isNamed } from "../occurrences";
import {
  type Handled,
  type NthPair,
  type Rule,
  type Schedule,
  cycleWeeksOf,
  weekRank,
} from "../rule";
import { slippedRules, slipsOf } from "../slips";
import { withCyclesToldApart } from "./cycles";
import { ascending, limitPhrases } from "./limits";
import { type Language, PHRASES, WEEKDAY_NAMES } from "./phrases";

/** Monday first, as people say them: "Sat & Sun". */
const inSpokenOrder = (weekdays: number[]): number[] =>
  [1, 2, 3, 4, 5, 6, 0].filter((weekday) => weekdays.includes(weekday));

/** Weekdays that share the same weeks are said together: "2nd & 4th Tue & Fri". */
function groupByWeeks(pairs: NthPair[]): { weeks: number[]; weekdays: number[] }[] {
  const groups = new Map<string, { weeks: number[]; weekdays: number[] }>();
  for (const weekday of inSpokenOrder(pairs.map((pair) => pair.weekday))) {
    const weeks = [...new Set(pairs.filter((pair) => pair.weekday === weekday).map(({ n }) => n))];
    weeks.sort((a, b) => weekRank(a) - weekRank(b));
    const key = weeks.map(weekRank).join();
    groups.set(key, { weeks, weekdays: [...(groups.get(key)?.weekdays ?? []), weekday] });
  }
  return [...groups].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, group]) => group);
}

/** Most frequent pattern first. Rules of one kind are merged. */
function patternPhrases(rules: Rule[], language: Language): string[] {
  const say = PHRASES[language];
  const nameOf = (weekday: number): string => WEEKDAY_NAMES[language][weekday] ?? "";
  const weekly = inSpokenOrder(rules.flatMap((r) => (r.kind === "weekly" ? r.weekdays : [])));
  if (weekly.length === 7) return [say.everyDay];

  const cycles = rules.filter((rule) => rule.kind === "biweekly");
  const nth = groupByWeeks(rules.flatMap((r) => (r.kind === "nthWeekday" ? r.nthPairs : [])));
  const monthly = ascending(rules.flatMap((r) => (r.kind === "monthlyDate" ? r.monthDays : [])));
  const byKind: Record<Rule["kind"], string[]> = {
    weekly: weekly.length > 0 ? [say.weekly(weekly.map(nameOf))] : [],
    biweekly: cycles.map((rule) => say.cycle(cycleWeeksOf(rule), nameOf(rule.weekdays[0]))),
    nthWeekday: nth.map(({ weeks, weekdays }) => say.nth(weeks, weekdays.map(nameOf))),
    monthlyDate: monthly.length > 0 ? [say.monthly(monthly)] : [],
  };
  return [...new Set(Object.values(byKind).flat())];
}

/** Only rules with the same limits are merged. Those with none come first. */
function rulePhrases(rules: readonly Rule[], language: Language, today?: IsoDate): string[] {
  const say = PHRASES[language];
  const groups = new Map([["", { limits: [] as string[], rules: [] as Rule[] }]]);
  for (const rule of withCyclesToldApart(rules, today)) {
    const limits = limitPhrases(rule, say, today);
    const key = limits.join();
    groups.set(key, { limits, rules: [...(groups.get(key)?.rules ?? []), rule] });
  }
  return [...groups.values()].flatMap(({ limits, rules: alike }) =>
    patternPhrases(alike, language).map((pattern) =>
      limits.length > 0 ? say.limited(pattern, limits) : pattern,
    ),
  );
}

/** The rules as people say them. */
export function summarize(rules: readonly Rule[], language: Language): string {
  return rulePhrases(rules, language).join(PHRASES[language].separator);
}

/** A slip needs words only if it takes its cycle to another weekday. */
function spokenRules({ rules, slips }: Schedule): Rule[] {
  return rules.flatMap((rule) =>
    rule.kind === "biweekly" &&
    slipsOf(rule, slips).some(({ to }) => weekdayOf(to) !== rule.weekdays[0])
      ? slippedRules({ rules: [rule], slips }).rules
      : [rule],
  );
}

/** The dates that no rule accounts for. A listed date is still one after a move. */
function extraDates(schedule: Schedule): IsoDate[] {
  const { addedDates = [], movedDates = {} } = schedule;
  const moved = Object.entries(movedDates).filter(([from]) => !isNamed(schedule, from));
  return [...addedDates, ...moved.map(([, to]) => to)];
}

/**
 * Summarises a type as of today. It leaves out a start date that has passed, rules that have ended
 * (unless nothing else is left), and skipped days, which the calendar shows.
 */
export function summarizeSchedule(
  schedule: Handled<
    Schedule,
    | "rules"
    | "skipHolidays"
    | "addedDates"
    | "skippedDates"
    | "movedDates"
    | "slips"
    | "knownUntil"
    | "breaks"
    | "collectsAtNewYear"
  >,
  language: Language,
  today: IsoDate,
): string {
  const say = PHRASES[language];
  const rules = spokenRules(schedule);
  const addedDates = extraDates(schedule);
  const coming = addedDates.filter((date) => date >= today);
  const live = rules.filter((rule) => firstDateOf(rule, today) !== undefined);
  const shown = live.length > 0 || coming.length > 0 ? live : rules;
  if (shown.length === 0) return say.listedDates(addedDates.length);

  const started = shown.map((rule) =>
    rule.from && rule.from <= today ? { ...rule, from: undefined } : rule,
  );
  return [
    ...rulePhrases(started, language, today),
    ...(coming.length > 0 ? [say.addedDates(coming.length)] : []),
  ].join(say.separator);
}
