// Finds the pattern behind a whole list of dates.
import {
  type Holidays,
  type IsoDate,
  LIMITS,
  type Limits,
  NO_HOLIDAYS,
  type Schedule,
  daysFrom,
  monthNumberOf,
  occurrencesBetween,
} from "@garbage/recurrence";

import { type Day, exceptionsAmong, tallyOf } from "./days";
import { ANY_PATTERN, type Fit, NAMED_DAY_PRICE, fit, sizeOf } from "./fit";
import { handOver } from "./hand-over";
import { slippedCycle } from "./slipped-cycle";

export type Pattern = Pick<Schedule, "rules" | "skipHolidays" | "slips">;
type Trial = Pattern & { exceptions: number; cost: number };

/** This many dates make a long list. Half as many do, if they are spread over most of a year. */
const LONG_LIST = 11;
const MOST_OF_A_YEAR = 240;
const SHORTEST_STRETCH = 49;
const DATES_PER_EXCEPTION = 3;
const EXCEPTIONS_PER_YEAR = 12;
const DATES_PER_NAMED_DAY = 4;
/**
 * The cost of each complication, in exceptions. A plainer pattern wins unless it has that many
 * more.
 */
const PRICES = { anyException: 1, holidays: 1.5, limit: 2.5, slip: 2.5, change: 4.5 };

export function isLong(dates: IsoDate[]): boolean {
  if (dates.length < LONG_LIST / 2) return false;
  const stretch = daysFrom(dates[0] as IsoDate, dates.at(-1) as IsoDate);
  return stretch >= (dates.length >= LONG_LIST ? SHORTEST_STRETCH : MOST_OF_A_YEAR);
}

/** The closest fit. If the list is too short to support that many named days, a simpler one. */
function bestFit(days: Day[], due: Set<IsoDate>): Fit {
  const tally = tallyOf(days, due);
  const closest = fit(tally, ANY_PATTERN);
  const isBorneOut = tally.dueCount >= sizeOf(closest.rules) * DATES_PER_NAMED_DAY;
  return isBorneOut ? closest : fit(tally, { ...ANY_PATTERN, price: 1.5 });
}

function limited(found: Fit, limits: Limits): Fit {
  return { ...found, rules: found.rules.map((rule) => ({ ...rule, ...limits })) };
}

/** Fits for a type that is collected in some months only, or that starts or ends within the span. */
function limitedFits(days: Day[], dates: IsoDate[], due: Set<IsoDate>): Fit[] {
  const first = dates[0] as IsoDate;
  const last = dates.at(-1) as IsoDate;
  const months = [...new Set(dates.map(monthNumberOf))].sort((a, b) => a - b);
  const seen = new Set(days.map(({ month }) => month));
  const fits: Fit[] = [];
  if (seen.size === 12 && months.length < 12) {
    const inSeason = days.filter(({ month }) => months.includes(month));
    fits.push(limited(bestFit(inSeason, due), { months }));
  }
  const from = daysFrom(days[0]?.date ?? first, first) > 31 ? first : undefined;
  const until = daysFrom(last, days.at(-1)?.date ?? last) > 31 ? last : undefined;
  if (from || until) {
    const within = days.filter(({ date }) => date >= (from ?? date) && date <= (until ?? date));
    fits.push(limited(bestFit(within, due), { from, until }));
  }
  return fits;
}

/** Fits for a type that changes its pattern at the start of a month. */
function changingFits(days: Day[], due: Set<IsoDate>): Fit[] {
  const fits: Fit[] = [];
  for (let at = SHORTEST_STRETCH; at <= days.length - SHORTEST_STRETCH; at += 1) {
    const { date, month } = days[at] as Day;
    if (month === days[at - 1]?.month) continue;
    const before = bestFit(days.slice(0, at), due);
    const after = before.rules.length > 0 && bestFit(days.slice(at), due);
    if (!after || after.rules.length === 0) continue;
    fits.push({
      rules: handOver(before.rules, after.rules, date),
      exceptions: before.exceptions + after.exceptions,
    });
  }
  return fits;
}

/**
 * The pattern that ascending `dates` follow on `days`, if they are many and regular enough. A list
 * too long for a type to store gets the nearest pattern, however poor.
 */
export function findPattern(
  dates: IsoDate[],
  days: Day[],
  holidays: Holidays,
): Pattern | undefined {
  if (!isLong(dates)) return undefined;
  const due = new Set(dates);
  const trials: Trial[] = [];
  function add(found: Fit & Partial<Pattern>, price: number): void {
    const { rules, exceptions, skipHolidays = false } = found;
    const size = sizeOf(rules);
    if (size === 0 || rules.length > LIMITS.rulesPerType) return;
    if (dates.length < size * DATES_PER_NAMED_DAY) return;
    const cost =
      price +
      size * NAMED_DAY_PRICE +
      (exceptions > 0 ? exceptions + PRICES.anyException : 0) +
      (skipHolidays ? PRICES.holidays : 0);
    trials.push({ ...found, skipHolidays, cost });
  }
  const best = (): Trial | undefined => trials.sort((a, b) => a.cost - b.cost)[0];
  const couldWin = (price: number): boolean => price < (best()?.cost ?? Infinity);

  for (const skipHolidays of dates.some((date) => holidays.has(date)) ? [false] : [false, true]) {
    const open = skipHolidays ? days.filter(({ date }) => !holidays.has(date)) : days;
    add({ ...bestFit(open, due), skipHolidays }, 0);
    for (const found of limitedFits(open, dates, due))
      add({ ...found, skipHolidays }, PRICES.limit);
  }
  const slipped = couldWin(PRICES.slip) && days.length > 0 && slippedCycle(dates);
  if (slipped) {
    const from = (days[0] as Day).date;
    const to = (days.at(-1) as Day).date;
    const named = occurrencesBetween({ ...slipped, skipHolidays: false }, from, to, NO_HOLIDAYS);
    const exceptions = exceptionsAmong(days, due, new Set(named)).length;
    add({ ...slipped, exceptions }, PRICES.slip * Object.keys(slipped.slips ?? {}).length);
  }
  if (couldWin(PRICES.change)) {
    for (const found of changingFits(days, due)) add(found, PRICES.change);
  }

  const found = best();
  const allowed = Math.min(
    dates.length / DATES_PER_EXCEPTION,
    EXCEPTIONS_PER_YEAR * Math.max(1, days.length / 365),
  );
  if (!found || (found.exceptions > allowed && dates.length <= LIMITS.datesPerList))
    return undefined;
  const { rules, skipHolidays, slips } = found;
  return { rules, skipHolidays, ...(slips && { slips }) };
}
