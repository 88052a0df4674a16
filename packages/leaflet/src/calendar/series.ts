// Works out a repeating event's days in Japan, within a limit on the work.
import {
  type IsoDate,
  LIMITS,
  NO_HOLIDAYS,
  type Rule,
  daysFrom,
  firstDateOf,
  nextOccurrences,
  plusDays,
} from "@garbage/recurrence";

import { yearFrom } from "../grammar/date-context";
import { LEAFLET_LIMITS, type ProblemCode } from "../leaflet";
import { datesOfRules, startingOn } from "../rules";
import type { CalendarEvent } from "./events";
import { clockInJapan, dayInJapan, momentOf } from "./moment";
import { type Repeat, choicesOf, expansionOf, rulesOf } from "./repeat-rule";

export type Series = { rules: Rule[]; dates: IsoDate[]; problem?: ProblemCode };

export type Expansion = {
  today: IsoDate;
  /** The first day that anyone will look at. */
  seen: IsoDate;
  /** Dates that the calendar's repeats have been expanded to so far. */
  spent: number;
  /** Days that ical.js has tried for them, once for each weekday or day that a repeat names. */
  tried: number;
};

/** ical.js may search this long for a repeat's next date, or to find that it has none. */
const PRICE_OF_A_SEARCH = 200;
/** A year of "the last working day" takes 1,825. Past this, repeats are reported and not expanded. */
const MOST_TRIED = 60_000;
/** ical.js gives up on a repeat after 28 years without a date. */
const FRUITLESS_DAYS = 28 * 365;

/** The last day in Japan on which the event can start. */
function lastDayOf({ until }: Repeat, { start }: CalendarEvent): IsoDate | undefined {
  if (!until) return undefined;
  const end = momentOf(until.toString());
  if (end.offset === undefined) return end.date;
  // Whole days have no zone. Their end is the date as written, or the midnight in Japan that it names.
  if (start.isWholeDay) return clockInJapan(end) === 0 ? dayInJapan(end) : end.date;
  return plusDays(
    dayInJapan(end),
    !start.zonedDay && clockInJapan(end) < clockInJapan(start) ? -1 : 0,
  );
}

/** An event at 22:00 UTC on Mondays is on Tuesdays in Japan. Only weekly rules can be moved so. */
function inJapan(rules: Rule[], { start }: CalendarEvent): Rule[] | undefined {
  if (start.zonedDay) return undefined;
  const shift = daysFrom(start.date, dayInJapan(start));
  if (shift !== 1) return shift === 0 ? rules : undefined;
  const moved = rules.flatMap((rule): Rule[] => {
    if (rule.months) return [];
    if (rule.kind === "weekly")
      return [{ ...rule, weekdays: rule.weekdays.map((day) => (day + 1) % 7) }];
    if (rule.kind !== "biweekly") return [];
    return [
      { ...rule, weekdays: [(rule.weekdays[0] + 1) % 7], anchorDate: plusDays(rule.anchorDate, 1) },
    ];
  });
  return moved.length === rules.length ? moved : undefined;
}

function limited(rules: Rule[], repeat: Repeat, event: CalendarEvent, { seen }: Expansion): Series {
  const first = dayInJapan(event.start);
  const counted = repeat.count
    ? nextOccurrences({ rules, skipHolidays: false }, first, repeat.count, NO_HOLIDAYS).at(-1)
    : undefined;
  const last = counted ?? lastDayOf(repeat, event);
  const end = last && last <= LIMITS.latestAnchor ? { until: last } : {};
  return {
    rules: rules
      .map((rule) => ({ ...rule, ...end }))
      .filter((rule) => firstDateOf(rule, first))
      .map((rule) => startingOn(rule, first, seen)),
    dates: [],
    // Calendars disagree on whether a start that the rule does not name is an occurrence.
    problem:
      datesOfRules(rules, { from: first, to: first }).length === 0 ? "wrong_weekday" : undefined,
  };
}

function expanded(repeat: Repeat, event: CalendarEvent, expansion: Expansion): Series {
  const next = expansion.tried < MOST_TRIED && expansionOf(repeat, event.start.date);
  if (!next) return { rules: [], dates: [], problem: "unsupported" };
  expansion.spent += PRICE_OF_A_SEARCH;
  const until = lastDayOf(repeat, event);
  const isEndless = !until && !repeat.count;
  const last = isEndless ? yearFrom(expansion.today).to : (until ?? LIMITS.latestAnchor);
  const dates: IsoDate[] = [];
  let reached = event.start.date;
  while (
    dates.length < (repeat.count ?? Infinity) &&
    expansion.spent <= LEAFLET_LIMITS.expandedDates
  ) {
    if (expansion.tried >= MOST_TRIED) return { rules: [], dates: [], problem: "unsupported" };
    const local = next();
    expansion.tried += (local ? daysFrom(reached, local) : FRUITLESS_DAYS) * choicesOf(repeat);
    const date = local && dayInJapan({ ...event.start, date: local });
    if (!date || date > last) break;
    reached = local;
    dates.push(date);
    expansion.spent += 1;
  }
  if (!isEndless || dates.length === 0) return { rules: [], dates };
  return {
    rules: [],
    dates: dates.filter((date) => date >= expansion.today),
    problem: "listed_for_a_year",
  };
}

/** A repeat as the engine's rules where it has them, and otherwise as dates. */
export function seriesOf(repeat: Repeat, event: CalendarEvent, expansion: Expansion): Series {
  expansion.spent += repeat.count ?? 0;
  if (expansion.spent > LEAFLET_LIMITS.expandedDates) return { rules: [], dates: [] };
  const local = rulesOf(repeat, event.start.date);
  const rules = local && inJapan(local, event);
  try {
    return rules ? limited(rules, repeat, event, expansion) : expanded(repeat, event, expansion);
  } catch {
    // ical.js throws on a repeat that makes no sense, at times only after a search.
    expansion.tried += FRUITLESS_DAYS;
    return { rules: [], dates: [], problem: "broken_event" };
  }
}
