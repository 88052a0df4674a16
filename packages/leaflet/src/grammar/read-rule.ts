// Combines a line's clauses into rules, dates and days off, and checks that they agree.
import {
  type IsoDate,
  NO_HOLIDAYS,
  type Rule,
  daysFrom,
  monthNumberOf,
  occursOn,
  yearOf,
} from "@garbage/recurrence";

import type { ProblemCode, UnfinishedRule } from "../leaflet";
import { range, sorted, unique } from "../lists";
import { ALL_MONTHS, datesOfRules } from "../rules";
import {
  type Clause,
  type DaysOff,
  type PatternClause,
  clausesOf,
  isFinished,
  nthRule,
} from "./clause";
import { type DateContext, dateFrom } from "./date-context";
import { parse } from "./parse";
import { scopePatterns, startCycle } from "./scope";

/** All that a piece of text says about one type's days. With a `problem` it is only a draft. */
export type Reading = {
  rules: Rule[];
  dates: IsoDate[];
  daysOff: DaysOff[];
  /** Undefined where the text does not say. */
  skipHolidays?: boolean;
  /** What the user has to be told although the rules are read. */
  cautions: ProblemCode[];
  remarks: string[];
  footnotes: string[];
  problem?: ProblemCode;
  unfinishedRule?: UnfinishedRule;
};

function withoutWeekdays(rule: Rule, off: { weeks: number[]; weekdays: number[] }): Rule[] | null {
  const isOff = (weekday: number): boolean =>
    off.weekdays.length === 0 || off.weekdays.includes(weekday);
  const staysIn = (n: number): boolean => off.weeks.length > 0 && !off.weeks.includes(n);
  if (rule.kind === "monthlyDate") return null;
  if (rule.kind === "biweekly") return isOff(rule.weekdays[0]) ? null : [rule];
  if (rule.kind === "nthWeekday") {
    if (rule.nthPairs.some(({ n, weekday }) => n < 0 && isOff(weekday))) return null;
    const nthPairs = rule.nthPairs.filter(({ n, weekday }) => !isOff(weekday) || staysIn(n));
    return [{ ...rule, nthPairs }];
  }
  const { kind: _kind, weekdays, ...limits } = rule;
  const whole = weekdays.filter((day) => !isOff(day));
  const thinned = weekdays.filter(isOff);
  const weeks = range(1, 5).filter(staysIn);
  return [
    ...(whole.length > 0 || weeks.length === 0 ? [{ ...rule, weekdays: whole }] : []),
    ...(thinned.length > 0 && weeks.length > 0 ? [{ ...nthRule(weeks, thinned), ...limits }] : []),
  ];
}

/** Null if the rules cannot hold what is left. */
export function withoutOff(rules: Rule[], clauses: Clause[]): Rule[] | null {
  const monthsOff = clausesOf(clauses, "monthsOff").flatMap(({ months }) => months);
  let left = rules.map((rule) => {
    const months = (rule.months ?? ALL_MONTHS).filter((month) => !monthsOff.includes(month));
    return monthsOff.length > 0 ? { ...rule, months } : rule;
  });
  for (const off of clausesOf(clauses, "weekdaysOff")) {
    const parts = left.map((rule) => withoutWeekdays(rule, off));
    if (parts.includes(null)) return null;
    left = parts.flatMap((part) => part ?? []);
  }
  return left;
}

/** How often a rule comes in a week (7), a month (30) or a year (365), as a leaflet would count. */
function timesIn(days: number, rule: Rule): number {
  if (rule.kind === "weekly" && days === 7) return rule.weekdays.length;
  const monthly =
    rule.kind === "weekly"
      ? rule.weekdays.length * 4
      : rule.kind === "biweekly"
        ? 4 / (rule.everyWeeks ?? 2)
        : rule.kind === "nthWeekday"
          ? rule.nthPairs.length
          : rule.monthDays.length;
  return days === 365 ? monthly * (rule.months?.length ?? 12) : days === 30 ? monthly : monthly / 4;
}

function checkFrequency(reading: Reading, clauses: Clause[]): ProblemCode | undefined {
  const { rules, dates } = reading;
  const unmet = clausesOf(clauses, "frequency").find(({ times, days }) => {
    if (rules.length === 0) return dates.length === 0;
    const counts = rules.map((rule) => timesIn(days, rule));
    return !counts.includes(times) && counts.reduce((a, b) => a + b) !== times;
  });
  if (!unmet) return undefined;
  const [rule] = rules;
  if (!rule) return "needs_weekday";
  if (rule.kind !== "weekly" || unmet.days === 7) return "contradiction";
  reading.rules = rules.slice(1);
  reading.unfinishedRule = { ...rule, kind: "nthWeekday", weeks: [] };
  return "needs_weeks";
}

const isNamedBy = (rules: Rule[], date: IsoDate): boolean =>
  occursOn({ rules, skipHolidays: false }, date, NO_HOLIDAYS);

/** A list that spells a rule out runs for months, and lacks little more than the New Year. */
const SHORTEST_SPELLING = 140;
const SHARE_SPELT = 0.8;

function spellsOut(rules: Rule[], listed: IsoDate[], clauses: Clause[]): boolean {
  const [only, ...others] = clausesOf(clauses, "pattern");
  const isOneWeekday =
    others.length === 0 &&
    only?.bare &&
    only.rule.kind === "weekly" &&
    only.rule.weekdays.length === 1;
  const isCounted = clausesOf(clauses, "frequency").some(
    ({ times, days }) => days === 365 && times === listed.length,
  );
  if (isOneWeekday || isCounted) return true;
  const dates = sorted(listed);
  const span = { from: dates[0] as IsoDate, to: dates.at(-1) as IsoDate };
  return (
    daysFrom(span.from, span.to) >= SHORTEST_SPELLING &&
    dates.length >= datesOfRules(rules, span).length * SHARE_SPELT
  );
}

/**
 * Dates beside a rule, with no word such as 追加, may spell that rule out: 水曜 4/7、4/21. A few beside
 * 第1・3木 may as well be examples, or days off.
 */
function reconcile(
  reading: Reading,
  clauses: Clause[],
  listed: IsoDate[],
): ProblemCode | undefined {
  const { rules } = reading;
  if (rules.length > 0 && listed.length > 0) {
    if (!unique(listed).every((date) => isNamedBy(rules, date)))
      return clausesOf(clauses, "pattern").every(({ bare }) => bare)
        ? "wrong_weekday"
        : "ambiguous";
    if (rules.every((rule) => rule.kind === "biweekly")) return undefined;
    if (!spellsOut(rules, listed, clauses)) return "ambiguous";
    reading.rules = [];
  }
  reading.dates = [...reading.dates, ...listed];
  return undefined;
}

/** The year and month of rules that are for one month alone. */
function onlyMonthOf(rules: Rule[], { period, today }: DateContext): [number, number] | undefined {
  const start = period?.from ?? today;
  const [only, ...others] = unique(
    rules.flatMap(({ months = ALL_MONTHS, from, until }) =>
      from && from.slice(0, 7) === until?.slice(0, 7)
        ? yearOf(from) * 100 + monthNumberOf(from)
        : months.map(
            (month) => (yearOf(start) + (month < monthNumberOf(start) ? 1 : 0)) * 100 + month,
          ),
    ),
  );
  return only && others.length === 0 ? [Math.floor(only / 100), only % 100] : undefined;
}

function addMonthDaysOff(
  reading: Reading,
  clauses: Clause[],
  context: DateContext,
): ProblemCode | undefined {
  for (const day of unique(clausesOf(clauses, "monthDaysOff").flatMap(({ days }) => days))) {
    const month = onlyMonthOf(reading.rules, context);
    const date = month && dateFrom(...month, day);
    if (!date || !isNamedBy(reading.rules, date)) return "ambiguous";
    reading.daysOff.push({ from: date, to: date, dated: true, yearly: false });
  }
  return undefined;
}

function interpret(reading: Reading, clauses: Clause[]): ProblemCode | undefined {
  const datesOf = (added: boolean): IsoDate[] =>
    clausesOf(clauses, "dates").flatMap((clause) => (clause.added === added ? clause.dates : []));
  const listed = datesOf(false);
  const added = datesOf(true);
  const scoped = scopePatterns(clauses);
  const patterns: PatternClause[] =
    typeof scoped === "string" ? clausesOf(clauses, "pattern") : scoped;

  let cycleProblem: ProblemCode | undefined;
  for (const pattern of patterns) {
    cycleProblem ??= startCycle(pattern, patterns.length === 1 ? listed[0] : undefined);
  }
  reading.dates = added;
  reading.rules = patterns.map(({ rule }) => rule).filter(isFinished);
  const [unfinished] = patterns.flatMap(({ rule }) => (isFinished(rule) ? [] : [rule]));
  reading.unfinishedRule = unfinished;

  const stated = clausesOf(clauses, "problem")[0]?.code;
  if (stated || cycleProblem) return stated ?? cycleProblem;
  if (typeof scoped === "string") return scoped;
  if (unfinished) return unfinished.weekdays.length === 0 ? "needs_weekday" : "needs_weeks";
  if (unique(clausesOf(clauses, "holidays").map(({ skip }) => skip)).length > 1)
    return "contradiction";

  const left = withoutOff(reading.rules, clauses);
  if (!left) return "unsupported";
  reading.rules = left;
  return reconcile(reading, clauses, listed) ?? checkFrequency(reading, clauses);
}

const cautionsIn = (clauses: Clause[]): ProblemCode[] =>
  unique(
    clauses.flatMap((clause): ProblemCode[] => {
      if (clause.is === "newYearOff") return ["break_without_dates"];
      return clause.is === "pattern" && clause.saysWeek ? ["weeks_of_month"] : [];
    }),
  );

/** Reads one tidy line that holds no name. */
export function readRule(text: string, context: DateContext): Reading {
  const { clauses, remarks, footnotes } = parse(text, context);
  const reading: Reading = {
    rules: [],
    dates: [],
    daysOff: clausesOf(clauses, "daysOff").flatMap(({ days }) => days),
    skipHolidays: clausesOf(clauses, "holidays")[0]?.skip,
    cautions: cautionsIn(clauses),
    remarks,
    footnotes,
  };
  reading.problem = interpret(reading, clauses) ?? addMonthDaysOff(reading, clauses, context);
  // A draft with no rule starts from the dates that were read before the problem.
  if (reading.problem && clausesOf(clauses, "pattern").length === 0)
    reading.dates = clausesOf(clauses, "dates").flatMap(({ dates }) => dates);
  return reading;
}
