import {
  type Holidays,
  type IsoDate,
  LIMITS,
  type Rule,
  daysFrom,
  monthNumberOf,
  plusDays,
} from "@garbage/recurrence";

import type { RuleLimits } from "../leaflet";
import { ascending } from "../lists";
import { type Day, type Fit, fit } from "./fit";

export type Pattern = { rules: Rule[]; skipHolidays: boolean };
type Trial = Fit & { skipHolidays: boolean; cost: number };

/** So many dates make a long list. Half as many do, if they are spread over most of a year. */
const LONG_LIST = 11;
const MOST_OF_A_YEAR = 240;
const SHORTEST_STRETCH = 49;
const DATES_PER_EXCEPTION = 3;
const EXCEPTIONS_PER_YEAR = 12;
const DATES_PER_NAMED_DAY = 4;
/** In exceptions. A plainer pattern wins unless the other saves more than this. */
const PRICES = { namedDay: 0.2, holidays: 1.5, limit: 2.5, change: 4.5 };

export function isLong(dates: IsoDate[]): boolean {
  if (dates.length < LONG_LIST / 2) return false;
  const stretch = daysFrom(dates[0] as IsoDate, dates.at(-1) as IsoDate);
  return stretch >= (dates.length >= LONG_LIST ? SHORTEST_STRETCH : MOST_OF_A_YEAR);
}

function limited(found: Fit, limits: RuleLimits): Fit {
  return { ...found, rules: found.rules.map((rule) => ({ ...rule, ...limits })) };
}

/** Fits for a type that is collected in some months only, or that starts or ends within the span. */
function limitedFits(days: Day[], dates: IsoDate[], due: Set<IsoDate>): Fit[] {
  const [first, last] = [dates[0] as IsoDate, dates.at(-1) as IsoDate];
  const months = ascending(dates.map(monthNumberOf));
  const seen = new Set(days.map(({ month }) => month));
  const fits: Fit[] = [];
  if (seen.size === 12 && months.length < 12) {
    fits.push(
      limited(
        fit(
          days.filter(({ month }) => months.includes(month)),
          due,
        ),
        { months },
      ),
    );
  }
  const startsLate = daysFrom(days[0]?.date ?? first, first) > 31;
  const endsEarly = daysFrom(last, days.at(-1)?.date ?? last) > 31;
  if (startsLate || endsEarly) {
    const [from, until] = [startsLate ? first : undefined, endsEarly ? last : undefined];
    const within = days.filter(({ date }) => date >= (from ?? date) && date <= (until ?? date));
    fits.push(limited(fit(within, due), { from, until }));
  }
  return fits;
}

/** Fits for a type that changes its pattern, or its phase, at the start of a month. */
function changingFits(days: Day[], due: Set<IsoDate>): Fit[] {
  const fits: Fit[] = [];
  for (let at = SHORTEST_STRETCH; at <= days.length - SHORTEST_STRETCH; at += 1) {
    const { date, month } = days[at] as Day;
    if (month === days[at - 1]?.month) continue;
    const before = fit(days.slice(0, at), due);
    const after = before.rules.length > 0 && fit(days.slice(at), due);
    if (!after || after.rules.length === 0) continue;
    fits.push({
      rules: [
        ...limited(before, { until: plusDays(date, -1) }).rules,
        ...limited(after, { from: date }).rules,
      ],
      exceptions: before.exceptions + after.exceptions,
      size: before.size + after.size,
    });
  }
  return fits;
}

/**
 * The pattern that ascending `dates` follow on `days`, if they are many and regular enough.
 * A list that no type could hold takes the nearest pattern, however poor.
 */
export function findPattern(
  dates: IsoDate[],
  days: Day[],
  holidays: Holidays,
): Pattern | undefined {
  if (!isLong(dates)) return undefined;
  const due = new Set(dates);
  const trials: Trial[] = [];
  const add = (found: Fit, skipHolidays: boolean, price: number): void => {
    const cost =
      found.exceptions +
      found.size * PRICES.namedDay +
      price +
      (skipHolidays ? PRICES.holidays : 0);
    const fits = found.rules.length > 0 && found.rules.length <= LIMITS.rulesPerType;
    if (fits && dates.length >= found.size * DATES_PER_NAMED_DAY)
      trials.push({ ...found, skipHolidays, cost });
  };
  const best = (): Trial | undefined => trials.sort((a, b) => a.cost - b.cost)[0];

  for (const skipHolidays of dates.some((date) => holidays.has(date)) ? [false] : [false, true]) {
    const open = skipHolidays ? days.filter(({ date }) => !holidays.has(date)) : days;
    add(fit(open, due), skipHolidays, 0);
    for (const found of limitedFits(open, dates, due)) add(found, skipHolidays, PRICES.limit);
  }
  if ((best()?.cost ?? Infinity) > PRICES.change) {
    for (const found of changingFits(days, due)) add(found, false, PRICES.change);
  }

  const found = best();
  const allowed = Math.min(
    dates.length / DATES_PER_EXCEPTION,
    EXCEPTIONS_PER_YEAR * Math.max(1, days.length / 365),
  );
  return found && (found.exceptions <= allowed || dates.length > LIMITS.datesPerList)
    ? found
    : undefined;
}
