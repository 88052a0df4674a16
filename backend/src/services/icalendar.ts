// Writes a household's calendar as iCalendar (RFC 5545).
import { plusDays } from "@garbage/recurrence";
import ICAL from "ical.js";

import { type Calendar, type CalendarEvent, eventsOf } from "./calendar-events";

// A line may have 75 octets, and the library does not count the space that starts a folded line.
ICAL.foldLength = 74;

/** `readLeaflet` knows its own files by this. */
const PRODUCT = "-//Garbage Day//Calendar//EN";
// The household's name is left out: it is often a surname.
const NAME = "ごみの日 Garbage Day";
const REFRESH = "PT6H";
const SECONDS_PER_DAY = 24 * 60 * 60;

/** Each is "HH:mm": on the day of a collection, and on the day before. */
export type AlarmTimes = { morning?: string; evening?: string };

/** Properties and components as jCal (RFC 7265), which the library writes fastest. */
type Property = [name: string, parameters: object, type: string, value: string];
type Component = [name: string, properties: Property[], components: Component[]];

const text = (name: string, value: string): Property => [name, {}, "text", value];

/** A calendar must hold a component. This one shows nothing, and makes an empty calendar valid. */
const UTC_ZONE: Component = [
  "vtimezone",
  [text("tzid", "UTC")],
  [
    [
      "standard",
      [
        ["dtstart", {}, "date-time", "1970-01-01T00:00:00"],
        ["tzoffsetfrom", {}, "utc-offset", "+00:00"],
        ["tzoffsetto", {}, "utc-offset", "+00:00"],
      ],
      [],
    ],
  ],
];

/** A duration from the midnight at which the event starts. */
function triggerAt(time: string, daysBefore: number): string {
  const minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return ICAL.Duration.fromSeconds(minutes * 60 - daysBefore * SECONDS_PER_DAY).toString();
}

function componentOf(event: CalendarEvent, changedAt: string, triggers: string[]): Component {
  const properties: Property[] = [
    text("uid", `${event.date}-${event.key}`),
    ["dtstamp", {}, "date-time", `${changedAt.slice(0, 19)}Z`],
    ["dtstart", {}, "date", event.date],
    ["dtend", {}, "date", plusDays(event.date, 1)],
    text("summary", event.title),
    // Without this, the whole day would show as busy.
    text("transp", "TRANSPARENT"),
  ];
  if (event.description) properties.push(text("description", event.description));
  if (event.isUnsure) properties.push(text("status", "TENTATIVE"));
  properties.push(["x-garbage-due", {}, "unknown", event.due.join(" ") || "NONE"]);

  const alarmAt = (trigger: string): Component => [
    "valarm",
    [
      text("action", "DISPLAY"),
      ["trigger", {}, "duration", trigger],
      text("description", event.title),
    ],
    [],
  ];
  return ["vevent", properties, event.rings ? triggers.map(alarmAt) : []];
}

/** Yields the file in small pieces, and does the work of each only when asked for it. */
export function* writeCalendar(
  calendar: Calendar,
  changedAt: string,
  { morning, evening }: AlarmTimes,
): Generator<string> {
  const triggers = [
    ...(evening ? [triggerAt(evening, 1)] : []),
    ...(morning ? [triggerAt(morning, 0)] : []),
  ];
  const properties: Property[] = [
    text("version", "2.0"),
    text("prodid", PRODUCT),
    ["x-wr-calname", {}, "unknown", NAME],
    ["refresh-interval", {}, "duration", REFRESH],
    ["x-published-ttl", {}, "unknown", REFRESH],
    // For `readLeaflet`, since an event's title may join several types or cut one short.
    ...calendar.types.map(({ name, note = "" }) => text("x-garbage-type", `${name}\n${note}`)),
  ];
  const design = ICAL.design.icalendar;

  yield "BEGIN:VCALENDAR\r\n";
  for (const property of properties)
    yield `${ICAL.stringify.property(property, design, false)}\r\n`;
  let isEmpty = true;
  for (const event of eventsOf(calendar, triggers.length > 0)) {
    isEmpty = false;
    yield ICAL.stringify(componentOf(event, changedAt, triggers));
  }
  if (isEmpty) yield ICAL.stringify(UTC_ZONE);
  yield "END:VCALENDAR\r\n";
}
