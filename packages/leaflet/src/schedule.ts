// Turns what the input says of one type into a schedule that the engine can hold.
import {
  type IsoDate,
  LIMITS,
  type Schedule,
  hasTooManyRules,
  isNamed,
  occurrencesBetween,
} from "@garbage/recurrence";

import type { Entry, Sheet } from "./entry";
import { yearFrom } from "./grammar/date-context";
import type { LeafletContext, ProblemCode, Span } from "./leaflet";
import { sorted } from "./lists";
import { datesOfRules, mergeRules } from "./rules";

/** The same days, with none of them in two spans. */
function withoutOverlaps(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const { from, to } of [...spans].sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const last = joined.at(-1);
    if (!last || from > last.to) joined.push({ from, to });
    else if (to > last.to) last.to = to;
  }
  return joined;
}

/** The entry as it was written. A day that is both listed and off is off. */
export function writtenSchedule(entry: Entry, sheet: Sheet): Schedule {
  const { rules, dates, daysOff, skipHolidays = sheet.skipHolidays ?? false } = entry;
  const singles = new Set(daysOff.filter(({ from, to }) => from === to).map(({ from }) => from));
  const ranges = withoutOverlaps(daysOff.filter(({ from, to }) => from < to));
  const isOff = (date: IsoDate): boolean =>
    singles.has(date) || ranges.some(({ from, to }) => from <= date && date <= to);
  const merged = mergeRules(rules);
  return {
    rules: merged,
    skipHolidays,
    addedDates: sorted(dates).filter((date) => !isOff(date)),
    skippedDates: sorted([
      ...(rules.length > 0 ? singles : []),
      ...ranges.flatMap((days) => datesOfRules(merged, days)),
    ]),
  };
}

/** The schedule cut to a type's limits, and the problem to report if that lost any days. */
export function fitted(
  schedule: Schedule,
  { today, holidays }: LeafletContext,
): [Schedule, ProblemCode?] {
  const { rules, addedDates = [], skippedDates = [] } = schedule;
  const coming = (dates: IsoDate[]): IsoDate[] =>
    dates.length > LIMITS.datesPerList ? dates.filter((date) => date >= today) : dates;
  const added = coming(addedDates);
  const skipped = coming(skippedDates);
  if (hasTooManyRules(rules) || skipped.length > LIMITS.datesPerList) {
    const { from, to } = yearFrom(today);
    const listed = occurrencesBetween(schedule, from, to, holidays);
    return [
      { rules: [], skipHolidays: false, addedDates: listed, knownUntil: to },
      "listed_for_a_year",
    ];
  }
  const kept = added.slice(0, LIMITS.datesPerList);
  const within = { ...schedule, addedDates: kept, skippedDates: skipped };
  return kept.length < added.length
    ? [{ ...within, knownUntil: kept.at(-1) }, "too_many_dates"]
    : [within];
}

/** The same days, with a skipped and an added date stored as one move where the input says so. */
export function withMoves(schedule: Schedule, { moves = [] }: Entry): Schedule {
  const added = new Set(schedule.addedDates);
  const skipped = new Set(schedule.skippedDates);
  const movedDates: Record<IsoDate, IsoDate> = {};
  for (const [from, to] of moves) {
    if (!skipped.has(from) || !added.has(to) || !isNamed(schedule, from)) continue;
    movedDates[from] = to;
    skipped.delete(from);
    added.delete(to);
  }
  return { ...schedule, addedDates: [...added], skippedDates: [...skipped], movedDates };
}
