import { TYPE_COLORS, garbageTypeSchema, occurrencesBetween } from "@garbage/recurrence";

export const YEAR = { from: "2027-04-01", to: "2028-03-31" };
export const HOLIDAYS = new Set(
  "2027-01-11 2027-04-29 2027-05-03 2027-05-04 2027-05-05 2027-07-19 2027-08-11 2027-09-20 2027-09-23 2027-10-11 2027-11-03 2027-11-23 2028-01-01 2028-01-10 2028-02-11 2028-02-23 2028-03-20".split(
    " ",
  ),
);
export const CONTEXT = {
  year: YEAR,
  today: YEAR.from,
  holidays: HOLIDAYS,
  others: [],
  offersBreak: true,
};

export const weekly = (...weekdays) => ({ kind: "weekly", weekdays });
export const monthly = (...monthDays) => ({ kind: "monthlyDate", monthDays });
export const nth = (weeks, weekday) => ({
  kind: "nthWeekday",
  nthPairs: weeks.map((n) => ({ n, weekday })),
});
export const cycle = (weekday, anchorDate) => ({
  kind: "biweekly",
  weekdays: [weekday],
  anchorDate,
});

export const scheduleOf = (fields = {}) => ({ rules: [], skipHolidays: false, ...fields });

export const datesOf = (fields, { from, to } = YEAR) =>
  occurrencesBetween(scheduleOf(fields), from, to, HOLIDAYS);

/** "MM-DD" days of the year, parted by spaces. */
export const days = (list) => list.split(" ").map((day) => `${day < "04" ? 2028 : 2027}-${day}`);

/** The schedule as it would be stored. Throws if it could not be. */
export const stored = (schedule) =>
  garbageTypeSchema.parse({ name: "a", color: TYPE_COLORS[0], ...schedule });
