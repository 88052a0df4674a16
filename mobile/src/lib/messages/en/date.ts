import { type IsoDate, WEEKDAY_NAMES, toLocalNoon } from "@garbage/recurrence";
import { format } from "date-fns/format";

const as =
  (pattern: string) =>
  (date: IsoDate): string =>
    format(toLocalNoon(date), pattern);

const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
export const weekday = (day: number): string => WEEKDAYS[day] ?? "";

export const date = {
  today: "Today",
  tomorrow: "Tomorrow",
  weekday,
  weekdayShort: (day: number): string => WEEKDAY_NAMES.en[day] ?? "",
  monthDay: as("MMM d"),
  monthDayYear: as("MMM d, yyyy"),
  tile: as("MMM d"),
  short: as("EEE, MMM d"),
  shortWithYear: as("EEE, MMM d, yyyy"),
  long: as("EEEE, MMMM d"),
  longWithYear: as("EEEE, MMMM d, yyyy"),
  year: as("yyyy"),
  /** The calendar's title: the month, and the year as a muted part before or after it. */
  monthTitle: (date: IsoDate, compact: boolean): [string, string, string] => [
    "",
    as(compact ? "MMM" : "MMMM")(date),
    as(" yyyy")(date),
  ],
  zone: (timeZone: string): string =>
    `Dates and times are in ${timeZone === "Asia/Tokyo" ? "Japan" : timeZone} time`,
  range: (from: string, to: string): string => `${from} – ${to}`,
  choose: "Choose a date",
  hour: "Hour",
  minute: "Minute",
};
