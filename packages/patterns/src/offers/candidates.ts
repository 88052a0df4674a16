// Finds other patterns that explain the days that the resident has checked. `suggest` picks among
// them.
import {
  type IsoDate,
  type Move,
  type Rule,
  type Schedule,
  cancellationsBetween,
  daysFrom,
  weekdayOf,
} from "@garbage/recurrence";

import { type Day, isWithin } from "../days";
import { type Pattern, findPattern } from "../find-pattern";
import { sizeOf } from "../fit";
import type { CopyContext } from "./copy";
import { earlyFits, hitsOf } from "./early-fits";
import { type Evidence, startOfMonth } from "./evidence";
import { startOfNewRules, withRules } from "./rewrite";
import { seasonsOf } from "./seasons";

/** An explanation of the checked days (no relation to a user's account), for a screen to word. */
export type Account =
  | { kind: "pattern"; rules: Rule[]; skipHolidays: boolean }
  | { kind: "change"; rules: Rule[]; from: IsoDate }
  | { kind: "holidays"; skipHolidays: boolean }
  | { kind: "noFifthWeek" }
  | { kind: "slip"; move: Move }
  | { kind: "noPattern"; until: IsoDate };

export type Candidate = {
  account: Account;
  pattern: Pattern;
  /** The number of exceptions that it must remove to be worth offering. */
  leastSaving: number;
};

export type Situation = {
  schedule: Schedule;
  evidence: Evidence;
  context: CopyContext;
  /** The days on which the present pattern differs from the paper. */
  exceptions: IsoDate[];
};

/** The days that the resident has checked since `start`. */
const daysSince = ({ days, span }: Evidence, start = span.from): Day[] =>
  days.filter(({ date }) => date >= start && date <= span.to);

const inMonths = (rules: Rule[], months: number[] | undefined): Rule[] =>
  rules.map((rule) => ({ ...rule, months }));

function otherHolidays({ schedule, evidence }: Situation): Candidate[] {
  if (evidence.rules.length === 0) return [];
  const skipHolidays = !schedule.skipHolidays;
  const pattern = { rules: schedule.rules, slips: schedule.slips, skipHolidays };
  return [{ account: { kind: "holidays", skipHolidays }, pattern, leastSaving: 1 }];
}

function withoutFifthWeek({ schedule, evidence, context }: Situation): Candidate[] {
  if (!evidence.rules.some(({ kind }) => kind === "weekly")) return [];
  const rules = evidence.rules.map((rule): Rule => {
    if (rule.kind !== "weekly") return rule;
    const nthPairs = [1, 2, 3, 4].flatMap((n) => rule.weekdays.map((weekday) => ({ n, weekday })));
    return { kind: "nthWeekday", nthPairs, months: rule.months };
  });
  const start = startOfNewRules(schedule, evidence, context);
  const pattern = withRules(schedule, evidence, rules, start, context);
  return [{ account: { kind: "noFifthWeek" }, pattern, leastSaving: 1 }];
}

/** Other rules, or other months, in place of those in force. */
function otherRules({ schedule, evidence, context }: Situation): Candidate[] {
  const { due, rules: old } = evidence;
  const months = old[0]?.months;
  if (old.some((rule) => String(rule.months) !== String(months))) return [];
  const start = startOfNewRules(schedule, evidence, context);
  const days = daysSince(evidence, start);
  const candidate = (rules: Rule[], skipHolidays: boolean, leastSaving: number): Candidate => ({
    account: { kind: "pattern", rules, skipHolidays },
    pattern: { ...withRules(schedule, evidence, rules, start, context), skipHolidays },
    leastSaving,
  });
  const fits = (season: number[] | undefined, skipHolidays: boolean): Candidate[] => {
    const open = days.filter(
      ({ date, month }) =>
        (season?.includes(month) ?? true) && !(skipHolidays && context.holidays.has(date)),
    );
    return earlyFits(open, due).map((rules) => candidate(inMonths(rules, season), skipHolidays, 1));
  };

  const seasons = seasonsOf(days, due);
  if (old.length === 0) {
    // Offer the other holiday setting only if it explains the taps better.
    const restsOnHoliday = ({ pattern }: Candidate): boolean =>
      evidence.exceptionsTo(pattern).length <
      evidence.exceptionsTo({ ...pattern, skipHolidays: schedule.skipHolidays }).length;
    return [undefined, ...seasons].flatMap((season) => [
      ...fits(season, schedule.skipHolidays),
      ...fits(season, !schedule.skipHolidays).filter(restsOnHoliday),
    ]);
  }
  const unbounded = old.map((rule) => ({ ...rule, from: undefined, until: undefined }));
  return [
    ...fits(months, schedule.skipHolidays),
    ...(months ? [...seasons, undefined] : seasons).map((season) =>
      candidate(inMonths(unbounded, season), schedule.skipHolidays, 2),
    ),
  ];
}

/** A slip begins at a turn without collection, and goes to an extra day on the cycle's weekday. */
function slips({ schedule, evidence, context, exceptions }: Situation): Candidate[] {
  const { rules, skipHolidays } = schedule;
  const { span, due } = evidence;
  return evidence.rules.flatMap((rule) => {
    if (rule.kind !== "biweekly") return [];
    const missed = cancellationsBetween(
      { ...schedule, rules: [rule] },
      span.from,
      span.to,
      context.holidays,
    );
    const extras = exceptions.filter(
      (date) => due.has(date) && weekdayOf(date) === rule.weekdays[0],
    );
    return extras.flatMap((to): Candidate[] => {
      const from = missed.find(({ date }) => Math.abs(daysFrom(date, to)) <= 14)?.date;
      if (!from) return [];
      const slipped = { ...schedule.slips, [from]: { to, anchorDate: rule.anchorDate } };
      const pattern = { rules, skipHolidays, slips: slipped };
      return [{ account: { kind: "slip", move: { from, to } }, pattern, leastSaving: 1 }];
    });
  });
}

function withoutSlips({ schedule, evidence }: Situation): Candidate[] {
  const { rules, skipHolidays } = schedule;
  const all = Object.entries(schedule.slips ?? {});
  return all
    .filter(([from]) => isWithin(evidence.span, from))
    .map((slip) => ({
      account: { kind: "pattern", rules: evidence.rules, skipHolidays },
      pattern: {
        rules,
        skipHolidays,
        slips: Object.fromEntries(all.filter((other) => other !== slip)),
      },
      leastSaving: 2,
    }));
}

/** How many of the latest corrections to try as the start of a new pattern. */
const STARTS_TRIED = 6;
/**
 * A new pattern's hits plus the exceptions that it removes must reach this. One moved day does not.
 */
const PROOF_OF_CHANGE = 5;

function laterChanges({ schedule, evidence, context, exceptions }: Situation): Candidate[] {
  if (evidence.rules.length === 0 || exceptions.length < 2) return [];
  const earliest = startOfNewRules(schedule, evidence, context) ?? evidence.span.from;
  const starts = new Set([...exceptions.map(startOfMonth), ...exceptions.slice(-STARTS_TRIED)]);
  return [...starts]
    .filter((from) => from > earliest)
    .flatMap((from) => {
      const days = daysSince(evidence, from);
      return earlyFits(days, evidence.due).flatMap((rules): Candidate[] => {
        const hits = hitsOf(rules, days, evidence.due);
        if (hits < 2 * sizeOf(rules)) return [];
        const pattern = withRules(schedule, evidence, rules, from, context);
        const leastSaving = Math.max(2, PROOF_OF_CHANGE - hits);
        return [{ account: { kind: "change", rules, from }, pattern, leastSaving }];
      });
    });
}

/** For a new type whose whole year was tapped before any offer was taken. */
function wholeList({ schedule, evidence, context, exceptions }: Situation): Candidate[] {
  const found =
    schedule.rules.length === 0 && findPattern(exceptions, evidence.days, context.holidays);
  if (!found) return [];
  const start = startOfNewRules(schedule, evidence, context);
  const rules = found.rules.map((rule) => ({ ...rule, from: rule.from ?? start }));
  return [{ account: { kind: "pattern", ...found }, pattern: { ...found, rules }, leastSaving: 1 }];
}

/** The plainest first. */
export function candidatesOf(situation: Situation): Candidate[] {
  const sources = [
    otherHolidays,
    withoutFifthWeek,
    otherRules,
    withoutSlips,
    slips,
    laterChanges,
    wholeList,
  ];
  return sources.flatMap((source) => source(situation));
}
