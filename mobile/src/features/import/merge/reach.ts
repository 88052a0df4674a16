// From which day a leaflet speaks, and where it overrules the household's breaks.
import type { District, Span } from "@garbage/leaflet";
import {
  type IsoDate,
  NO_HOLIDAYS,
  type Schedule,
  comingNewYear,
  isNewYearAnswered,
  needsYearEndCheck,
  nextOccurrences,
  yearOf,
} from "@garbage/recurrence";

import { type Setting, datesOf, differenceOf } from "./compare";
import type { Incoming } from "./plan";

/** Whether the span holds for every type. Some months' dates say nothing of the rules beside them. */
export const isDated = ({ types, isWholeYear, listed }: District): boolean =>
  isWholeYear || listed.length === types.length;

/** The first day on which the leaflet decides about this type, if it gives such a day. */
export function startOf(district: District, type: Incoming): IsoDate | undefined {
  const { span } = district;
  if (!span || !(type.isListed || isDated(district))) return undefined;
  return nextOccurrences(type, span.from, 1, NO_HOLIDAYS).length > 0 ? span.from : undefined;
}

/**
 * Whether the leaflet says on which days this type is not collected: by a New Year break, or by
 * dates of its own. "Every Monday except 3 May" is silent about the New Year, and so is a list
 * that never misses a day. Neither says that trucks come.
 */
export function tellsDaysOff({ breaks, problems }: District, type: Incoming, span: Span): boolean {
  if (problems.some(({ code }) => code === "break_without_dates")) return false;
  const newYears = [comingNewYear(span.from), yearOf(span.to)];
  return (
    newYears.some((year) => isNewYearAnswered({ breaks }, year)) ||
    (type.skippedDates ?? []).some((date) => type.isListed || needsYearEndCheck(type, date))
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
