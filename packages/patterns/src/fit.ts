// Chooses the rules that name the most due days and the fewest others.
import { LAST_WEEK, type NthPair, type Rule } from "@garbage/recurrence";

import { CYCLES, type Tally, cycleId, monthDayId, nthId, weeklyId } from "./days";

const upTo = (count: number): number[] => Array.from({ length: count }, (_, at) => at);
const WEEKDAYS = upTo(7);
const MONTH_DAYS = upTo(32).slice(1);

export const NUMBERED_WEEKS = [1, 2, 3, 4, 5];
export const WEEKS_WITH_LAST = [1, 2, 3, LAST_WEEK];

/** Weekly rules are always tried. */
export type FitOptions = {
  /** Each is a set of weeks from which Nth weekdays may be taken. */
  weekSets: number[][];
  cycles: readonly (2 | 3 | 4)[];
  triesMonthDays: boolean;
  /** The score that a weekday, Nth weekday or day of the month needs to be named. */
  leastScore: number;
  /** The cost of naming each such day, in exceptions. */
  price: number;
};

/** So low that five named weeks without an exception beat a weekly rule with one. */
export const NAMED_DAY_PRICE = 0.2;

export const ANY_PATTERN: FitOptions = {
  weekSets: [NUMBERED_WEEKS, WEEKS_WITH_LAST],
  cycles: CYCLES,
  triesMonthDays: true,
  leastScore: 2,
  price: NAMED_DAY_PRICE,
};

export type Fit = { rules: Rule[]; exceptions: number };

/** The number of weekdays, Nth weekdays and days of the month that the rules name. */
export function sizeOf(rules: readonly Rule[]): number {
  return rules.reduce((size, rule) => {
    if (rule.kind === "nthWeekday") return size + rule.nthPairs.length;
    return size + (rule.kind === "monthlyDate" ? rule.monthDays : rule.weekdays).length;
  }, 0);
}

/** One way to account for one weekday. */
type Choice = { ids: number[]; isWeekly?: true; weeks?: number[]; every?: 2 | 3 | 4 };

export function fit({ scores, firstHits, dueCount }: Tally, options: FitOptions): Fit {
  const scoreOf = (ids: number[]): number =>
    ids.reduce((sum, id) => sum + (scores[id] as number), 0);
  const worthOf = (ids: number[]): number => scoreOf(ids) - options.price * ids.length;
  const pays = (id: number): boolean => (scores[id] as number) >= options.leastScore;

  function bestChoiceOn(weekday: number): Choice {
    const choices = options.weekSets.map((weekSet): Choice => {
      const weeks = weekSet.filter((n) => pays(nthId(weekday, n)));
      return { ids: weeks.map((n) => nthId(weekday, n)), weeks };
    });
    choices.push({ ids: [weeklyId(weekday)], isWeekly: true });
    for (const every of options.cycles) {
      for (let phase = 0; phase < every; phase += 1) {
        choices.push({ ids: [cycleId(weekday, every, phase)], every });
      }
    }
    return choices
      .filter(({ ids }) => ids.every(pays))
      .reduce((best, next) => (worthOf(next.ids) > worthOf(best.ids) ? next : best), { ids: [] });
  }

  const chosen: number[] = [];
  const weekdays: number[] = [];
  const nthPairs: NthPair[] = [];
  const cycles: Rule[] = [];
  for (const weekday of WEEKDAYS.filter((day) => firstHits[weeklyId(day)])) {
    const { ids, isWeekly, weeks = [], every } = bestChoiceOn(weekday);
    chosen.push(...ids);
    if (isWeekly) weekdays.push(weekday);
    for (const n of weeks) nthPairs.push({ n, weekday });
    const anchorDate = firstHits[ids[0] ?? 0];
    if (every && anchorDate) {
      cycles.push({
        kind: "biweekly",
        weekdays: [weekday],
        anchorDate,
        ...(every > 2 && { everyWeeks: every }),
      });
    }
  }

  const monthDays = options.triesMonthDays ? MONTH_DAYS.filter((day) => pays(monthDayId(day))) : [];
  const byDate = monthDays.map(monthDayId);
  if (worthOf(byDate) > worthOf(chosen)) {
    return { rules: [{ kind: "monthlyDate", monthDays }], exceptions: dueCount - scoreOf(byDate) };
  }
  const rules: Rule[] = [
    ...(weekdays.length > 0 ? [{ kind: "weekly" as const, weekdays }] : []),
    ...(nthPairs.length > 0 ? [{ kind: "nthWeekday" as const, nthPairs }] : []),
    ...cycles,
  ];
  return { rules, exceptions: dueCount - scoreOf(chosen) };
}
