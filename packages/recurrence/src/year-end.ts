import { breakOn, isYearly } from "./breaks";
import { type IsoDate, yearOf } from "./iso-date";
import { chosenDates } from "./reach";
import type { Break, HouseholdBreaks, Schedule } from "./rule";

/** The six days on which towns may stop. Only 1 January is a public holiday. */
const YEAR_END = ["12-29", "12-30", "12-31", "01-01", "01-02", "01-03"];

const yearEndDays = (newYear: number): IsoDate[] =>
  YEAR_END.map((day) => `${day.startsWith("12") ? newYear - 1 : newYear}-${day}`);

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

/** Whether the break covers any day from 29 December to 3 January. */
export function touchesYearEnd(period: Break): boolean {
  const anyStart = isYearly(period.from) ? `2000-${period.from}` : period.from;
  return isNewYearAnswered({ breaks: [period] }, comingNewYear(anyStart));
}

/** Whether a date of this schedule may fall in a year-end break that nobody has entered. */
export function needsYearEndCheck(schedule: Schedule, date: IsoDate): boolean {
  return (
    YEAR_END.includes(date.slice(5)) &&
    !chosenDates(schedule).includes(date) &&
    !isNewYearAnswered(schedule, comingNewYear(date))
  );
}
