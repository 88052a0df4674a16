// Joins two schedules into one, with the old dates before a day and the new ones from it on.
import { type HouseholdBreaks, type IsoDate, type Schedule, plusDays } from "@garbage/recurrence";

import { calendarStart } from "@/lib/dates/calendar-range";

import { type Setting, datesOf, differenceFrom, differenceOf } from "./compare";
import { rulesAcross } from "./rules-across";

export const NO_DATES: Schedule = { rules: [], skipHolidays: false };

/** `type` with all its schedule fields replaced by those of `schedule`. */
export function withDaysOf<T extends Schedule>(schedule: Schedule, type: T): T {
  const { rules, skipHolidays, addedDates, skippedDates, movedDates, slips, knownUntil } = schedule;
  const days = {
    rules,
    skipHolidays,
    addedDates,
    skippedDates,
    movedDates,
    slips,
    knownUntil,
  } satisfies Record<Exclude<keyof Schedule, keyof HouseholdBreaks>, unknown>;
  return { ...type, ...days };
}

/**
 * `next` from `start` on, and before that `old` as far back as the calendar goes. A move belongs
 * to the side that has its original day, so none is left with only one of its ends.
 */
export function takeOver<T extends Schedule>(
  old: Schedule,
  next: T,
  start: IsoDate,
  setting: Setting,
): T {
  const isEarlier = (date: IsoDate): boolean => date < start;
  const across = (earlier: IsoDate[] = [], later: IsoDate[] = []): IsoDate[] => [
    ...earlier.filter(isEarlier),
    ...later.filter((date) => !isEarlier(date)),
  ];
  const movedDates = Object.fromEntries([
    ...Object.entries(old.movedDates ?? {}).filter(([from]) => isEarlier(from)),
    ...Object.entries(next.movedDates ?? {}).filter(([from]) => !isEarlier(from)),
  ]);
  const joined = {
    ...next,
    ...rulesAcross(old, next, start, setting),
    addedDates: across(old.addedDates, next.addedDates),
    skippedDates: across(old.skippedDates, next.skippedDates),
    movedDates,
  };

  // A new holiday switch, or a slip across `start`, changes single days. Add or skip dates to fix
  // them.
  const daysBefore = (schedule: Schedule): IsoDate[] =>
    datesOf(schedule, calendarStart(setting.today), plusDays(start, -1), setting);
  const earlier = differenceOf(daysBefore(joined), daysBefore({ ...old, movedDates }));
  const later = differenceFrom(start, joined, { ...next, movedDates }, setting);
  return {
    ...joined,
    addedDates: [...joined.addedDates, ...across(earlier.gained, later.gained)].sort(),
    skippedDates: [...joined.skippedDates, ...across(earlier.lost, later.lost)].sort(),
  };
}
