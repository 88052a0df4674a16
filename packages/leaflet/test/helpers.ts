import {
  TYPE_COLORS,
  breaksSchema,
  garbageTypeSchema,
  occurrencesBetween,
} from "@garbage/recurrence";

import { readLeaflet } from "../src";

export const SEED = 20270106;
const TODAY = "2027-04-01";
const YEAR_END = "2028-03-31";
const HOLIDAYS = new Set(
  "2027-04-29 2027-05-03 2027-05-04 2027-05-05 2027-07-19 2027-08-11 2027-09-20 2027-09-23 2027-10-11 2027-11-03 2027-11-23 2028-01-01 2028-01-10 2028-02-11 2028-02-23 2028-03-20".split(
    " ",
  ),
);

export const SUN = 0;
export const MON = 1;
export const TUE = 2;
export const WED = 3;
export const THU = 4;
export const FRI = 5;
export const SAT = 6;

export const weekly = (...weekdays) => ({ kind: "weekly", weekdays });
export const monthly = (...monthDays) => ({ kind: "monthlyDate", monthDays });
export const nth = (weeks, ...weekdays) => ({
  kind: "nthWeekday",
  nthPairs: weeks.flatMap((n) => weekdays.map((weekday) => ({ n, weekday }))),
});
export const cycle = (weekday, anchorDate, everyWeeks?) => ({
  kind: "biweekly",
  weekdays: [weekday],
  anchorDate,
  ...(everyWeeks ? { everyWeeks } : {}),
});

/** Every result is checked to be one that can be saved. */
export function readAll(input, today = TODAY) {
  const { districts } = readLeaflet(input, { today, holidays: HOLIDAYS });
  for (const { types, breaks } of districts) {
    breaksSchema.parse(breaks);
    for (const type of types) garbageTypeSchema.parse({ ...type, color: TYPE_COLORS[0] });
  }
  return districts;
}

export const read = (input, today = TODAY) => readAll(input, today)[0];

export const codesOf = ({ problems }) => problems.map(({ code }) => code);

/** Without the lines that state no schedule. */
export const toCheck = (district) =>
  codesOf(district).filter((code) => code !== "other_text" && code !== "notice");

export const rulesByName = ({ types }) =>
  Object.fromEntries(types.map(({ name, rules }) => [name, rules]));

export const datesOf = (schedule, breaks = [], from = TODAY, to = YEAR_END) =>
  occurrencesBetween({ rules: [], skipHolidays: false, ...schedule, breaks }, from, to, HOLIDAYS);

export const datesByName = ({ types, breaks }, from = TODAY, to = YEAR_END) =>
  Object.fromEntries(types.map((type) => [type.name, datesOf(type, breaks, from, to)]));

/** Each event is its lines, parted by spaces. The title comes last and may hold spaces. */
export function calendar(...events) {
  const lines = events.flatMap((event, at) => {
    const [head, title] = event.split(/ (?=SUMMARY:)/);
    const uid = head.includes("UID:") ? [] : [`UID:${at}`];
    return ["BEGIN:VEVENT", ...uid, ...head.split(" "), ...(title ? [title] : []), "END:VEVENT"];
  });
  return ["BEGIN:VCALENDAR", "VERSION:2.0", ...lines, "END:VCALENDAR", ""].join("\r\n");
}

/** One all-day event for each name and date. */
export const calendarOfDates = (datesByType) =>
  calendar(
    ...Object.entries(datesByType).flatMap(([name, dates]) =>
      dates.map((date) => `DTSTART;VALUE=DATE:${date.replaceAll("-", "")} SUMMARY:${name}`),
    ),
  );
