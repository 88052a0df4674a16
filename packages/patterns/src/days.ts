// The days of a span, prepared so that one pass over them scores every candidate pattern.
import { type IsoDate, LAST_WEEK, dateIn, monthAt, monthIndexOf } from "@garbage/recurrence";

/** Both ends included. */
export type Span = { from: IsoDate; to: IsoDate };

export const isWithin = ({ from, to }: Span, date: IsoDate): boolean => from <= date && date <= to;

export type Day = {
  date: IsoDate;
  month: number;
  /** Towns stop at the New Year whatever their patterns, so a day off there counts against none. */
  isYearEnd: boolean;
  /** The ids of the candidate patterns that name this day. */
  candidates: number[];
};

export const CYCLES = [2, 3, 4] as const;

export const weeklyId = (weekday: number): number => weekday * 20;
export const nthId = (weekday: number, n: number): number =>
  weekday * 20 + (n === LAST_WEEK ? 6 : n);
export const cycleId = (weekday: number, every: number, phase: number): number =>
  weekday * 20 + every * 4 - 1 + phase;
export const monthDayId = (day: number): number => 140 + day;
const CANDIDATES = monthDayId(32);

export function daysOf({ from, to }: Span): Day[] {
  const days: Day[] = [];
  for (let index = monthIndexOf(from); index <= monthIndexOf(to); index += 1) {
    const month = monthAt(index);
    const number = (index % 12) + 1;
    for (let day = 1; day <= month.length; day += 1) {
      const date = dateIn(month, day);
      if (date < from || date > to) continue;
      const weekday = (month.firstWeekday + day - 1) % 7;
      const week = Math.floor(days.length / 7);
      const candidates = [weeklyId(weekday), nthId(weekday, Math.ceil(day / 7)), monthDayId(day)];
      for (const every of CYCLES) candidates.push(cycleId(weekday, every, week % every));
      if (day + 7 > month.length) candidates.push(nthId(weekday, LAST_WEEK));
      const isYearEnd = (number === 12 && day >= 29) || (number === 1 && day <= 3);
      days.push({ date, month: number, isYearEnd, candidates });
    }
  }
  return days;
}

export type Tally = {
  /** By candidate id: the due days that it names, minus the other days that it names. */
  scores: Int32Array;
  /** By candidate: the first due day that it names. */
  firstHits: IsoDate[];
  dueCount: number;
};

export function tallyOf(days: Day[], due: ReadonlySet<IsoDate>): Tally {
  const scores = new Int32Array(CANDIDATES);
  const firstHits: IsoDate[] = [];
  let dueCount = 0;
  for (const { date, isYearEnd, candidates } of days) {
    const isDue = due.has(date);
    if (isDue) dueCount += 1;
    else if (isYearEnd) continue;
    for (const id of candidates) {
      scores[id] = (scores[id] as number) + (isDue ? 1 : -1);
      if (isDue) firstHits[id] ??= date;
    }
  }
  return { scores, firstHits, dueCount };
}

/** The days that a pattern with the days `named` would need added or skipped. */
export function exceptionsAmong(
  days: Day[],
  due: ReadonlySet<IsoDate>,
  named: ReadonlySet<IsoDate>,
): IsoDate[] {
  return days
    .filter(({ date, isYearEnd }) =>
      due.has(date) ? !named.has(date) : !isYearEnd && named.has(date),
    )
    .map(({ date }) => date);
}
