// When Today asks its two questions: about the year-end break, and for the new leaflet.
import {
  type HouseholdBreaks,
  type IsoDate,
  comingNewYear,
  daysFrom,
  isNewYearAnswered,
  lastOccurrence,
  plusDays,
} from "@garbage/recurrence";

import type { HolidayBook } from "@/lib/dates/holiday-book";
import type { Prompts } from "@/lib/storage/records";
import type { GarbageType } from "@/lib/store/garbage-type";

const MONTH = 31;
/** Types that end this close together come from the same leaflet. */
const SAME_LEAFLET = 92;

const december = (day: string, today: IsoDate): IsoDate => `${comingNewYear(today) - 1}-12-${day}`;

/**
 * When the card returns after Later: on 1 December. Within December it returns after a week, and by
 * the 28th. From then on the types that are due carry the question themselves.
 */
export function returnAfterLater(today: IsoDate): IsoDate {
  const [first, last] = [december("01", today), december("28", today)];
  if (today < first) return first;
  if (today >= last) return `${comingNewYear(today)}-12-01`;
  return plusDays(today, Math.min(7, daysFrom(today, last)));
}

export function asksYearEnd(
  setting: HouseholdBreaks,
  { yearEndFrom = "" }: Prompts,
  today: IsoDate,
): boolean {
  const year = comingNewYear(today);
  // Whoever enters each year's dates from the leaflet does not have the next ones in January.
  const isEarly = isNewYearAnswered(setting, year - 1) && today < december("01", today);
  return !isNewYearAnswered(setting, year) && !isEarly && today >= yearEndFrom;
}

export type Ending = { type: GarbageType; date: IsoDate; key: string };

/** The types whose last date is near, either way. New dates give a type a new key. */
export function endingsNear(types: GarbageType[], holidays: HolidayBook, today: IsoDate): Ending[] {
  return types.flatMap((type) => {
    const last = lastOccurrence(type, holidays.dates);
    if (last.kind !== "ends" || Math.abs(daysFrom(today, last.date)) > SAME_LEAFLET) return [];
    return [{ type, date: last.date, key: `${type.id} ${last.date}` }];
  });
}

/** Those to ask about now. One that ended while the app was closed still counts. */
export function endingsToAsk(
  endings: Ending[],
  { endingsSeen = [] }: Prompts,
  today: IsoDate,
): Ending[] {
  return endings.filter(
    ({ date, key }) => daysFrom(today, date) <= MONTH && !endingsSeen.includes(key),
  );
}
