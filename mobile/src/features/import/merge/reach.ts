// From which day a leaflet speaks, and where it overrules the household's breaks.
import type { District, Span } from "@garbage/leaflet";
import {
  type IsoDate,
  type Schedule,
  comingNewYear,
  daysFrom,
  isNewYearAnswered,
  nextOccurrences,
  yearOf,
} from "@garbage/recurrence";

import { type Setting, datesOf, differenceOf } from "./compare";

const NEARLY_A_YEAR = 300;

/**
 * The first day on which the leaflet decides about this type. Undefined if it gives no such day: it
 * has no dates, or only those of a short list that stands beside this type's rules.
 */
export function startOf(
  type: Schedule,
  span: Span | undefined,
  { today, holidays }: Pick<Setting, "today" | "holidays">,
): IsoDate | undefined {
  const firstFrom = (date: IsoDate): IsoDate | undefined =>
    nextOccurrences(type, date, 1, holidays)[0];
  if (!span || !firstFrom(span.from)) return undefined;
  const runsAlready = (firstFrom(today) ?? span.from) < span.from;
  return runsAlready && daysFrom(span.from, span.to) < NEARLY_A_YEAR ? undefined : span.from;
}

/**
 * Whether the leaflet says on which days this type is not collected: by a New Year break, or by
 * dates of its own. "Every Monday" alone is silent about the New Year. It does not say trucks come.
 */
export function tellsDaysOff({ breaks, problems }: District, type: Schedule, span: Span): boolean {
  if (problems.some(({ code }) => code === "break_without_dates")) return false;
  const newYears = [comingNewYear(span.from), yearOf(span.to)];
  return (
    newYears.some((year) => isNewYearAnswered({ breaks }, year)) || !!type.skippedDates?.length
  );
}

/** The type's dates in the span, by the leaflet's own breaks, that the household's would take away. */
export function datesInOwnBreaks(
  type: Schedule,
  { from, to }: Span,
  byLeaflet: Setting,
  byHousehold: Setting,
): IsoDate[] {
  return differenceOf(datesOf(type, from, to, byLeaflet), datesOf(type, from, to, byHousehold))
    .lost;
}
