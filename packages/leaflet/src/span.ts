// Works out which period a sheet's dates cover.
import {
  type IsoDate,
  dayOf,
  daysFrom,
  monthNumberOf,
  plusDays,
  yearOf,
} from "@garbage/recurrence";

import type { Sheet } from "./entry";
import { wholeMonth } from "./grammar/date-context";
import type { Span } from "./leaflet";
import { sorted } from "./lists";

const NEARLY_A_YEAR = 300;

export const isShort = ({ from, to }: Span): boolean => daysFrom(from, to) < NEARLY_A_YEAR;

const monthOf = (date: IsoDate): Span => wholeMonth(yearOf(date), monthNumberOf(date)) as Span;

/** A list of dates covers the fiscal year if it spans most of one, and otherwise whole months. */
function spanOfList(first: IsoDate, last: IsoDate): Span {
  const year = yearOf(first);
  const isFiscalYear = /-0[45]-/.test(first) && last >= `${year + 1}-02` && last < `${year + 1}-04`;
  if (isFiscalYear) return { from: `${year}-04-01`, to: `${year + 1}-03-31` };
  // A date such as 31 March, or 1 April, only spills over from the month beside it.
  return {
    from: dayOf(first) > 21 ? first : monthOf(first).from,
    to: dayOf(last) < 8 && monthNumberOf(last) !== 3 ? last : monthOf(last).to,
  };
}

/** Towns publish by the fiscal or the calendar year, and may start a few days early. */
export const opensAYear = ({ from }: Span): boolean =>
  [1, 4].includes(monthNumberOf(plusDays(from, 7)));

/** From the start of the first to the end of the last. */
export function spanning(spans: (Span | undefined)[]): Span | undefined {
  const ends = sorted(spans.flatMap((span) => (span ? [span.from, span.to] : [])));
  return ends[0] ? { from: ends[0], to: ends.at(-1) as IsoDate } : undefined;
}

/** The days for which a type's listed dates are all its dates. */
export function spanOf({ entries, period, covers, dating }: Sheet): Span | undefined {
  if (dating === "exact") return undefined;
  const dates = sorted(entries.flatMap(({ rules, dates: own }) => (rules.length === 0 ? own : [])));
  const first = dates[0];
  const last = dates.at(-1);
  if (!first || !last) return period;
  // A year in the title does not show that a calendar has all of that year's days.
  return dating === "calendar"
    ? spanning([{ from: first, to: last }, covers])
    : spanning([spanOfList(first, last), period]);
}

/** The end of the period that the input names, or else its last date. */
export function knownUntilOf({ entries, period, covers, dating }: Sheet): IsoDate | undefined {
  if (dating === "exact") return undefined;
  const dates = entries.flatMap(({ rules, dates: own }) => {
    const ends = rules.flatMap(({ until }) => until ?? []);
    // A type that goes on for ever has no last date.
    return ends.length < rules.length ? [] : [...own, ...ends];
  });
  const end = (covers ?? period)?.to;
  return sorted(end ? [...dates, end] : dates).at(-1);
}
