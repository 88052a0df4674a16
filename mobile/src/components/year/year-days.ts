// What the year view shows on each day.
import type { Span, Suggestion } from "@garbage/patterns";
import {
  type IsoDate,
  type MonthIndex,
  NO_HOLIDAYS,
  type OneOff,
  type Schedule,
  cancellationsBetween,
  monthGrid,
  occurrencesBetween,
  oneOffsOf,
} from "@garbage/recurrence";

import type { HolidayBook } from "@/lib/dates/holiday-book";

/** An offer would make an `offered` day due, and would take a `leaving` one away. */
export type DayState = "off" | "due" | "offered" | "leaving";

export type YearDays = {
  dueDates: IsoDate[];
  stateOn: (date: IsoDate) => DayState;
  hasOffered: boolean;
  /** The year's days that depart from the pattern. */
  departures: Map<IsoDate, OneOff>;
  /** The day that an offer asks about. */
  asked: IsoDate | undefined;
};

export function yearDaysOf(
  schedule: Schedule,
  suggestion: Suggestion | undefined,
  { from, to }: Span,
  holidays: HolidayBook,
): YearDays {
  const dueDates = occurrencesBetween(schedule, from, to, holidays.dates);
  const due = new Set(dueDates);
  // Show an offer's days only once a day is tapped. Before that they would be in the way.
  const offered = suggestion && due.size > 0 ? new Set(suggestion.offer.dates) : due;
  return {
    dueDates,
    stateOn(date) {
      if (due.has(date)) return offered.has(date) ? "due" : "leaving";
      return offered.has(date) ? "offered" : "off";
    },
    hasOffered: [...offered].some((date) => !due.has(date)),
    departures: new Map([...oneOffsOf(schedule)].filter(([date]) => from <= date && date <= to)),
    asked: suggestion?.rival?.date,
  };
}

const EVERY_DAY: Schedule = {
  rules: [{ kind: "weekly", weekdays: [0, 1, 2, 3, 4, 5, 6] }],
  skipHolidays: false,
};

export function breakDaysIn({ from, to }: Span, breaks: Schedule["breaks"]): Set<IsoDate> {
  const stopped = cancellationsBetween({ ...EVERY_DAY, breaks }, from, to, NO_HOLIDAYS);
  return new Set(stopped.map(({ date }) => date));
}

/** All that a month needs to draw itself, large or small. */
export type YearFacts = YearDays & {
  color: string;
  today: IsoDate;
  holidays: HolidayBook;
  breakDays: Set<IsoDate>;
};

/** Whether a month needs no drawing again. One with a departure always does. */
export function showAlike(month: MonthIndex, old: YearFacts, next: YearFacts): boolean {
  const isAlikeOn = (date: IsoDate | null): boolean =>
    !date ||
    (old.stateOn(date) === next.stateOn(date) &&
      old.departures.get(date) === next.departures.get(date) &&
      (date === old.asked) === (date === next.asked));
  const shared = ["color", "today", "holidays", "breakDays"] as const;
  return shared.every((key) => old[key] === next[key]) && monthGrid(month).flat().every(isAlikeOn);
}
