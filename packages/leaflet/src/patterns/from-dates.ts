// Replaces a district's lists of dates with patterns and breaks that give the same days.
import { type Day, type Pattern, daysOf, findPattern, isLong } from "@garbage/patterns";
import {
  type Break,
  type IsoDate,
  LIMITS,
  type Schedule,
  daysFrom,
  occurrencesBetween,
  plusDays,
} from "@garbage/recurrence";

import type { LeafletContext, Span } from "../leaflet";
import { unique } from "../lists";
import { startingOn } from "../rules";

const LONGEST_BREAK = 14;
/** Of a longer span, only the years that matter now are searched for patterns. */
const LONGEST_SPAN = 3 * 366;

const YEAR_END = /-(?:12-(?:29|3\d)|01-0[1-3])$/;

function scheduleOf(
  pattern: Pattern,
  dates: IsoDate[],
  span: Span,
  breaks: Break[],
  { holidays }: LeafletContext,
): Schedule {
  const named = occurrencesBetween({ ...pattern, breaks }, span.from, span.to, holidays);
  const isNamed = new Set(named);
  const isDue = new Set(dates);
  return {
    ...pattern,
    addedDates: dates.filter((date) => !isNamed.has(date)),
    skippedDates: named.filter((date) => !isDue.has(date)),
  };
}

/**
 * Stretches with no collection at all, in which a pattern names a day: two such days, or one at the
 * New Year. Each is for its own year, because the dates do not show how next year's will fall.
 */
function findBreaks(days: Day[], lists: IsoDate[][], schedules: (Schedule | undefined)[]): Span[] {
  const busy = new Set(lists.flat());
  const missedByType = schedules.map(
    (schedule) =>
      new Set([...(schedule?.skippedDates ?? []), ...Object.keys(schedule?.slips ?? {})]),
  );
  const missed = new Set(missedByType.flatMap((dates) => [...dates]));
  const stretches: IsoDate[][] = [[]];
  for (const { date } of days) {
    if (busy.has(date)) stretches.push([]);
    else stretches.at(-1)?.push(date);
  }
  return stretches.flatMap((stretch) => {
    const stopped = stretch.filter((date) => missed.has(date));
    if (stopped.length === 0) return [];
    const isNewYear =
      stretch.some((date) => date.endsWith("01-01")) && stopped.some((date) => YEAR_END.test(date));
    const types = missedByType.filter((dates) => stopped.some((date) => dates.has(date)));
    const off = stretch.filter(
      (date) => missed.has(date) || (isNewYear && /-(?:12-31|01-0[1-3])$/.test(date)),
    );
    const from = off[0] as IsoDate;
    const to = off.at(-1) as IsoDate;
    const isBreak = isNewYear || (stopped.length > 1 && types.length > 1);
    return isBreak && daysFrom(from, to) < LONGEST_BREAK ? [{ from, to }] : [];
  });
}

function recentPart(span: Span, today: IsoDate): Span | undefined {
  if (daysFrom(span.from, span.to) <= LONGEST_SPAN) return span;
  const from = plusDays(span.to < today ? span.to : today, -366);
  const recent = { from: from > span.from ? from : span.from, to: span.to };
  return daysFrom(recent.from, recent.to) <= LONGEST_SPAN ? recent : undefined;
}

/**
 * For each ascending list, the schedule that has exactly its dates within the span, or undefined if
 * it is best left as a list. Breaks are looked for only when the lists are all of a district's types.
 */
export function fromDates(
  wholeLists: IsoDate[][],
  wholeSpan: Span,
  statedBreaks: Break[],
  areAllTypes: boolean,
  context: LeafletContext,
): { schedules: (Schedule | undefined)[]; breaks: Break[] } {
  const span = recentPart(wholeSpan, context.today);
  if (!span || !wholeLists.some(isLong)) return { schedules: [], breaks: statedBreaks };
  const days = daysOf(span);
  // Types that are collected together share one list.
  const keys = wholeLists.map((dates) => dates.filter((date) => date >= span.from).join());
  const lists = unique(keys).map((key) => (key ? key.split(",") : []));

  const search = (breaks: Span[]): (Schedule | undefined)[] => {
    const open = days.filter(
      ({ date }) => !breaks.some(({ from, to }) => from <= date && date <= to),
    );
    const byKey = new Map(
      lists.map((dates) => {
        const pattern = findPattern(dates, open, context.holidays);
        if (!pattern) return [dates.join(), undefined];
        const rules = pattern.rules.map((rule) =>
          rule.from ? rule : startingOn(rule, span.from, context.today),
        );
        return [
          dates.join(),
          scheduleOf({ ...pattern, rules }, dates, span, [...statedBreaks, ...breaks], context),
        ];
      }),
    );
    return keys.map((key) => byKey.get(key));
  };

  const schedules = search([]);
  const breaks = areAllTypes ? findBreaks(days, lists, schedules) : [];
  const kept = breaks.slice(0, LIMITS.breaksPerHousehold - statedBreaks.length);
  return {
    schedules: kept.length > 0 ? search(kept) : schedules,
    breaks: [...statedBreaks, ...kept],
  };
}
