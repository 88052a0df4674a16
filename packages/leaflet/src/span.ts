import { type IsoDate, dayOf, monthNumberOf, plusDays, yearOf } from "@garbage/recurrence";

import type { Sheet } from "./entry";
import { wholeMonth } from "./grammar/date-context";
import type { Span } from "./leaflet";
import { sorted } from "./lists";

const monthOf = (date: IsoDate): Span => wholeMonth(yearOf(date), monthNumberOf(date)) as Span;

/** A list tells its whole fiscal year if it has most of one, and otherwise whole months. */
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

/** The days for which a type's listed dates are all its dates. */
export function spanOf({ entries, period, dating }: Sheet): Span | undefined {
  if (dating === "exact") return undefined;
  const dates = sorted(entries.flatMap(({ rules, dates: own }) => (rules.length === 0 ? own : [])));
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return period;
  const { from, to } = dating === "calendar" ? { from: first, to: last } : spanOfList(first, last);
  const ends = sorted([from, to, ...(period ? [period.from, period.to] : [])]);
  return { from: ends[0] as IsoDate, to: ends.at(-1) as IsoDate };
}
