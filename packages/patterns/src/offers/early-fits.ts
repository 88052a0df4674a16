// The rules that a few taps suggest. Unlike a whole list, a few taps often fit several patterns.
import {
  type IsoDate,
  NO_HOLIDAYS,
  type Rule,
  daysFrom,
  occurrencesBetween,
  plusDays,
} from "@garbage/recurrence";

import { type Day, tallyOf } from "../days";
import {
  type FitOptions,
  NAMED_DAY_PRICE,
  NUMBERED_WEEKS,
  WEEKS_WITH_LAST,
  fit,
  sizeOf,
} from "../fit";

const WEEKLY: FitOptions = {
  weekSets: [],
  cycles: [],
  triesMonthDays: false,
  leastScore: 1,
  price: NAMED_DAY_PRICE,
};

/** The patterns that most towns use come first. */
const FAMILIES: FitOptions[] = [
  WEEKLY,
  { ...WEEKLY, weekSets: [NUMBERED_WEEKS] },
  { ...WEEKLY, weekSets: [NUMBERED_WEEKS], cycles: [2] },
  { ...WEEKLY, triesMonthDays: true },
  { ...WEEKLY, weekSets: [WEEKS_WITH_LAST] },
  { ...WEEKLY, cycles: [2, 3, 4] },
];

const COMMON_WEEKS = ["1,3", "2,4", "1,3,5"];

/** So many towns use these weeks that one month of them is enough for an offer. */
function isCommon(rule: Rule): boolean {
  if (rule.kind !== "nthWeekday") return false;
  const weekdays = new Set(rule.nthPairs.map(({ weekday }) => weekday));
  return weekdays.size === 1 && COMMON_WEEKS.includes(rule.nthPairs.map(({ n }) => n).join());
}

/** How many of the due days among `days` the rules name. */
export function hitsOf(rules: Rule[], days: Day[], due: ReadonlySet<IsoDate>): number {
  const from = days[0]?.date;
  const to = days.at(-1)?.date;
  if (!from || !to) return 0;
  const named = occurrencesBetween({ rules, skipHolidays: false }, from, to, NO_HOLIDAYS);
  return named.filter((date) => due.has(date)).length;
}

/** A cycle has no dates before its anchor, so the anchor goes back to the first turn from `start`. */
export function reachingBackTo(start: IsoDate, rule: Rule): Rule {
  if (rule.kind !== "biweekly") return rule;
  const length = 7 * (rule.everyWeeks ?? 2);
  const turns = Math.floor(daysFrom(start, rule.anchorDate) / length);
  return { ...rule, anchorDate: plusDays(rule.anchorDate, -turns * length) };
}

/**
 * The closest rules of each family, likeliest first. Any day fits some rule once, so each rule must
 * have repeated, unless it is a common one or only one week has been tapped.
 */
export function earlyFits(days: Day[], due: ReadonlySet<IsoDate>): Rule[][] {
  const tally = tallyOf(days, due);
  const isBorneOut = (rule: Rule): boolean =>
    (rule.kind === "weekly" && days.length <= 7) ||
    isCommon(rule) ||
    hitsOf([rule], days, due) > sizeOf([rule]);
  const fits = FAMILIES.map((family) => fit(tally, family).rules);
  const distinct = new Map(fits.map((rules) => [JSON.stringify(rules), rules]));
  return [...distinct.values()].filter((rules) => rules.length > 0 && rules.every(isBorneOut));
}
