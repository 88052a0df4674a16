// How far a type's days are known once the resident has entered some of a year.
import {
  type IsoDate,
  type Schedule,
  isListedOn,
  monthIndexOf,
  occurrencesBetween,
  plusDays,
} from "@garbage/recurrence";

import type { CopyContext } from "./copy";

/** Fewer dates than this count as booked pickups, unless they lie this many months apart. */
const LEAFLET_DATES = 3;

const gapsOf = (months: number[]): number[] =>
  months.slice(1).map((month, at) => month - (months[at] as number));

/** Whether ascending dates, at the pace that they have kept, would have no more in the year. */
function reachTheEnd(dates: IsoDate[], yearEnd: IsoDate): boolean {
  const all = dates.map(monthIndexOf);
  const months = [...new Set(all)];
  const counts = months.map((month) => all.filter((other) => other === month).length);
  const isLastMonthFull = (counts.at(-1) ?? 0) >= Math.min(...counts.slice(0, -1));
  return (
    isLastMonthFull && (months.at(-1) ?? 0) + Math.min(...gapsOf(months)) > monthIndexOf(yearEnd)
  );
}

/** Whether the gap before the new dates is no longer than the gaps between the known ones. */
function followsOn(
  first: IsoDate,
  { addedDates = [], knownUntil }: Schedule,
  today: IsoDate,
): boolean {
  if (!knownUntil || first <= today) return true;
  const gaps = gapsOf(addedDates.filter((date) => date <= knownUntil).map(monthIndexOf));
  const pause = monthIndexOf(first) - monthIndexOf(knownUntil > today ? knownUntil : today);
  return gaps.length === 0 || pause <= Math.max(1, ...gaps);
}

/**
 * `knownUntil` for a schedule that was `opened` and has become `edited`: the year's end if the days
 * that were entered reach it, and else the last of them. It never goes back.
 */
export function knownUntilOf(
  opened: Schedule,
  edited: Schedule,
  { year, today, holidays }: Pick<CopyContext, "year" | "today" | "holidays">,
): IsoDate | undefined {
  const known = opened.knownUntil;
  if (known && (known >= year.to || (year.from > today && year.from > plusDays(known, 1))))
    return known;
  const datesOf = (schedule: Schedule): IsoDate[] =>
    occurrencesBetween(schedule, year.from, year.to, holidays);
  const dates = datesOf(edited);
  const old = new Set(datesOf(opened));
  const firstNew = dates.find((date) => !old.has(date) && date > (known ?? ""));
  if (!firstNew) return known;
  if (!isListedOn(edited, year.to)) {
    return JSON.stringify(edited.rules) === JSON.stringify(opened.rules) ? known : year.to;
  }

  if (!followsOn(firstNew, opened, today)) return known;
  const listed = dates.filter((date) => isListedOn(edited, date));
  const isSpread = gapsOf(listed.map(monthIndexOf)).some((gap) => gap >= LEAFLET_DATES);
  const isLeaflet = listed.length >= LEAFLET_DATES;
  if ((isLeaflet || isSpread) && reachTheEnd(listed, year.to)) return year.to;
  const last = listed.at(-1) ?? "";
  return (known || isLeaflet) && last > (known ?? "") ? last : known;
}
