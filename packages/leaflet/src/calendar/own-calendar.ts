// The app's own calendar lists its types once, and each event says which of them are due. A title is
// not enough: it may join a day's types, cut a name short, or be a notice.
import { LIMITS } from "@garbage/recurrence";
import ICAL from "ical.js";

import { LEAFLET_LIMITS } from "../leaflet";
import type { CalendarEvent } from "./events";
import { dayInJapan } from "./moment";

const TYPE_LINE = /\nX-GARBAGE-TYPE;VALUE=TEXT:([^\n]*)/g;

/** Each is a name, a line break and the note. */
function listedTypes(text: string): { title: string; description: string }[] {
  const lines = [...text.replace(/\n[ \t]/g, "").matchAll(TYPE_LINE)];
  return lines.slice(0, LIMITS.typesPerHousehold).map(([, escaped = ""]) => {
    const asDescription = `DESCRIPTION:${escaped.slice(0, LEAFLET_LIMITS.lineLength)}`;
    const [, , , value] = ICAL.parse.property(asDescription) as string[];
    const [title = "", ...note] = String(value).split("\n");
    return { title, description: note.join("\n") };
  });
}

/** One event for each listed type, with all its days. Notices go, and any other event stays. */
export function joinOwnEvents(text: string, events: CalendarEvent[]): CalendarEvent[] {
  if (!events.some(({ due }) => due)) return events;
  const types = listedTypes(text);
  const isAsWritten = ({ due, isCancelled, spansDays, repeats, added }: CalendarEvent): boolean =>
    due !== undefined &&
    due.every((index) => types[index]) &&
    !isCancelled &&
    !spansDays &&
    repeats.length + added.length === 0;

  const written = events.filter(isAsWritten);
  const joined = types.flatMap((type, index) => {
    const [first, ...others] = written.filter(({ due }) => due?.includes(index));
    return first ? { ...first, ...type, added: others.map(({ start }) => dayInJapan(start)) } : [];
  });
  return [...joined, ...events.filter((event) => !isAsWritten(event))];
}
