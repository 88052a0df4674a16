import { breakOn } from "./breaks";
import { type IsoDate, yearOf } from "./iso-date";
import type { HouseholdBreaks, Schedule } from "./rule";

/** The six days on which towns may stop, none of them a public holiday but 1 January. */
function yearEndDays(newYear: number): IsoDate[] {
  return [
    ...["29", "30", "31"].map((day) => `${newYear - 1}-12-${day}`),
    ...["01", "02", "03"].map((day) => `${newYear}-01-${day}`),
  ];
}

/** The year of the 1 January that matters now: this one through 3 January, then the next. */
export function comingNewYear(today: IsoDate): number {
  return yearOf(today) + (today.slice(5) <= "01-03" ? 0 : 1);
}

/** Whether a break touches 29 December to 3 January, or the household says that collection goes on. */
export function isNewYearAnswered(
  { breaks = [], collectsAtNewYear = false }: Partial<HouseholdBreaks>,
  year: number,
): boolean {
  return collectsAtNewYear || yearEndDays(year).some((date) => breakOn(breaks, date));
}

/** Whether a date of this schedule may fall in a year-end break that nobody has entered. */
export function needsYearEndCheck(schedule: Schedule, date: IsoDate): boolean {
  const year = comingNewYear(date);
  return (
    yearEndDays(year).includes(date) &&
    !schedule.addedDates?.includes(date) &&
    !isNewYearAnswered(schedule, year)
  );
}
