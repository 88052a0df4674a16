import {
  type IsoDate,
  dateIn,
  monthAt,
  monthIndexOf,
  needsYearEndCheck,
  occurrencesBetween,
  plusDays,
  type Schedule,
} from "@garbage/recurrence";
import ICAL from "ical.js";

import { HOLIDAY_DATES } from "./holidays";
import { fingerprint } from "./secrets";

// The library leaves the space that starts a folded line out of its count, and 75 octets is the most.
ICAL.foldLength = 74;

const MONTHS_BACK = 3;
const MONTHS_AHEAD = 13;

/** `readLeaflet` knows its own files by this. */
const PRODUCT = "-//Garbage Day//Calendar//EN";
// A calendar app asks in no language. The household's name is left out: it is often a surname.
const NAME = "ごみの日 Garbage Day";
const YEAR_END_CHECK = "年末年始の休みを確認してください。Check the year-end break.";
const REFRESH = "PT6H";

type CalendarType = Schedule & {
  id: string;
  householdId: string;
  name: string;
  note?: string;
  /** When anything that its events show last changed. */
  updatedAt: string;
};

/** Properties and components as jCal (RFC 7265), which the library writes fastest. */
type Property = [name: string, parameters: object, type: string, value: string];
type Component = [name: string, properties: Property[], components: Component[]];

const text = (name: string, value: string): Property => [name, {}, "text", value];

function eventsOf(type: CalendarType, dates: IsoDate[]): Component[] {
  const uid = fingerprint(`${type.householdId} ${type.id}`).slice(0, 20);
  return dates.map((date) => {
    const isUnsure = needsYearEndCheck(type, date);
    const description = [isUnsure && YEAR_END_CHECK, type.note].filter(Boolean).join("\n");
    const properties: Property[] = [
      text("uid", `${date}-${uid}`),
      ["dtstamp", {}, "date-time", `${type.updatedAt.slice(0, 19)}Z`],
      ["dtstart", {}, "date", date],
      ["dtend", {}, "date", plusDays(date, 1)],
      text("summary", type.name),
      // Or the whole day would count as busy.
      text("transp", "TRANSPARENT"),
    ];
    if (description) properties.push(text("description", description));
    if (isUnsure) properties.push(text("status", "TENTATIVE"));
    return ["vevent", properties, []];
  });
}

/** One all-day event per type and date. It covers whole months, so it is the same all month. */
export function writeCalendar(types: CalendarType[], today: IsoDate): string {
  const month = monthIndexOf(today);
  const from = dateIn(monthAt(month - MONTHS_BACK), 1);
  const to = plusDays(dateIn(monthAt(month + MONTHS_AHEAD + 1), 1), -1);
  const calendar: Component = [
    "vcalendar",
    [
      text("version", "2.0"),
      text("prodid", PRODUCT),
      ["x-wr-calname", {}, "unknown", NAME],
      ["refresh-interval", {}, "duration", REFRESH],
      ["x-published-ttl", {}, "unknown", REFRESH],
    ],
    types.flatMap((type) => eventsOf(type, occurrencesBetween(type, from, to, HOLIDAY_DATES))),
  ];
  return ICAL.stringify(calendar);
}
