// When Today asks about the year-end break, and for the new leaflet.
import {
  type HouseholdBreaks,
  type IsoDate,
  comingNewYear,
  daysFrom,
  firstUnknownDay,
  isListedOn,
  isNewYearAnswered,
  plusDays,
} from "@garbage/recurrence";

import type { Prompts } from "@/lib/storage/records";
import type { GarbageType } from "@/lib/store/garbage-type";

const december = (day: string, today: IsoDate): IsoDate => `${comingNewYear(today) - 1}-12-${day}`;

/** From 1 December to 3 January. */
export const isYearEndNear = (today: IsoDate): boolean => today >= december("01", today);

/**
 * When the card returns after Later: on 1 December, or within December after a week but by the
 * 28th. After that it waits a year, since each due type then shows its own year-end warning.
 */
export function returnAfterLater(today: IsoDate): IsoDate {
  const first = december("01", today);
  const last = december("28", today);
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
  // A household that enters the break year by year cannot know the next one yet. Ask in December.
  const isEarly = isNewYearAnswered(setting, year - 1) && !isYearEndNear(today);
  return !isNewYearAnswered(setting, year) && !isEarly && today >= yearEndFrom;
}

/** A new leaflet comes about this many days before the old one ends. */
export const LEAFLET_LEAD_DAYS = 31;

/** The types whose dates have run out, or soon will. */
export function runningOut(types: GarbageType[], today: IsoDate): GarbageType[] {
  return types.filter((type) => {
    const unknown = firstUnknownDay(type, today);
    return unknown && daysFrom(today, unknown) <= LEAFLET_LEAD_DAYS;
  });
}

/** Leaflet ends that are near or past, where a rule goes on and the user has not yet been told. */
export function leafletEndsToCompare(
  types: GarbageType[],
  { endingsSeen = [] }: Prompts,
  today: IsoDate,
): IsoDate[] {
  const ends = types.flatMap((type) => {
    const { knownUntil } = type;
    return knownUntil && !isListedOn(type, plusDays(knownUntil, 1)) ? knownUntil : [];
  });
  return [...new Set(ends)]
    .filter((end) => daysFrom(today, end) < LEAFLET_LEAD_DAYS && !endingsSeen.includes(end))
    .sort();
}
