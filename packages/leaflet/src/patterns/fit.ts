import {
  type IsoDate,
  LAST_WEEK,
  type NthPair,
  type Rule,
  dateIn,
  monthAt,
  monthIndexOf,
} from "@garbage/recurrence";

import type { Span } from "../leaflet";
import { range } from "../lists";

/** A day of the span, with the candidate patterns that name it. */
export type Day = { date: IsoDate; month: number; candidates: number[] };

const CYCLES = [2, 3, 4] as const;
const WEEKS = [1, 2, 3, 4, 5];
const WEEKDAYS = range(0, 6);

// Every candidate has a number, so that one pass over the days scores them all.
const weeklyId = (weekday: number): number => weekday * 20;
const nthId = (weekday: number, n: number): number => weekday * 20 + (n === LAST_WEEK ? 6 : n);
const cycleId = (weekday: number, every: number, phase: number): number =>
  weekday * 20 + every * 4 - 1 + phase;
const monthDayId = (day: number): number => 140 + day;
const CANDIDATES = monthDayId(32);

/** A pattern has to explain this many more dates than it breaks to be worth naming. */
const PRICE = 1.5;

export function daysOf({ from, to }: Span): Day[] {
  const days: Day[] = [];
  for (let index = monthIndexOf(from); index <= monthIndexOf(to); index += 1) {
    const month = monthAt(index);
    for (let day = 1; day <= month.length; day += 1) {
      const date = dateIn(month, day);
      if (date < from || date > to) continue;
      const weekday = (month.firstWeekday + day - 1) % 7;
      const week = Math.floor(days.length / 7);
      const candidates = [weeklyId(weekday), nthId(weekday, Math.ceil(day / 7)), monthDayId(day)];
      for (const every of CYCLES) candidates.push(cycleId(weekday, every, week % every));
      if (day + 7 > month.length) candidates.push(nthId(weekday, LAST_WEEK));
      days.push({ date, month: (index % 12) + 1, candidates });
    }
  }
  return days;
}

/** `size` counts the weekdays, Nth weekdays and days that the rules name. */
export type Fit = { rules: Rule[]; exceptions: number; size: number };

type Choice = { ids: number[]; weekly?: true; weeks?: number[]; every?: 2 | 3 | 4 };

/** The rules that name the most of `dates` and the fewest other days among `days`. */
export function fit(days: Day[], dates: ReadonlySet<IsoDate>): Fit {
  const scores = new Int32Array(CANDIDATES);
  const firstHits: IsoDate[] = [];
  let hits = 0;
  for (const { date, candidates } of days) {
    const isHit = dates.has(date);
    if (isHit) hits += 1;
    for (const id of candidates) {
      scores[id] = (scores[id] as number) + (isHit ? 1 : -1);
      if (isHit) firstHits[id] ??= date;
    }
  }
  const scoreOf = (ids: number[]): number =>
    ids.reduce((sum, id) => sum + (scores[id] as number), 0);
  const worthOf = (ids: number[]): number => scoreOf(ids) - PRICE * ids.length;
  const pays = (id: number): boolean => (scores[id] as number) > PRICE;

  const weekdays: number[] = [];
  const nthPairs: NthPair[] = [];
  const cycles: Rule[] = [];
  const chosen = WEEKDAYS.flatMap((weekday) => {
    const nthChoice = (all: number[]): Choice => {
      const weeks = all.filter((n) => pays(nthId(weekday, n)));
      return { ids: weeks.map((n) => nthId(weekday, n)), weeks };
    };
    const choices: Choice[] = [
      nthChoice(WEEKS),
      nthChoice([1, 2, 3, LAST_WEEK]),
      { ids: [weeklyId(weekday)], weekly: true },
    ];
    for (const every of CYCLES) {
      for (let phase = 0; phase < every; phase += 1) {
        choices.push({ ids: [cycleId(weekday, every, phase)], every });
      }
    }
    const best = choices.reduce((a, b) => (worthOf(b.ids) > worthOf(a.ids) ? b : a));
    if (best.weekly) weekdays.push(weekday);
    for (const n of best.weeks ?? []) nthPairs.push({ n, weekday });
    const anchorDate = firstHits[best.ids[0] ?? 0];
    if (best.every && anchorDate) {
      cycles.push({ kind: "biweekly", weekdays: [weekday], anchorDate, everyWeeks: best.every });
    }
    return best.ids;
  });

  const monthDays = range(1, 31).filter((day) => pays(monthDayId(day)));
  const byDate = monthDays.map(monthDayId);
  if (worthOf(byDate) > worthOf(chosen)) {
    const rules: Rule[] = [{ kind: "monthlyDate", monthDays }];
    return { rules, exceptions: hits - scoreOf(byDate), size: byDate.length };
  }
  const rules: Rule[] = [
    ...(weekdays.length > 0 ? [{ kind: "weekly" as const, weekdays }] : []),
    ...(nthPairs.length > 0 ? [{ kind: "nthWeekday" as const, nthPairs }] : []),
    ...cycles,
  ];
  return { rules, exceptions: hits - scoreOf(chosen), size: chosen.length };
}
