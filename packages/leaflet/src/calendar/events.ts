// Parses an iCalendar file's events, and keeps the latest revision of each.
import { type IsoDate, isIsoDate } from "@garbage/recurrence";
import ICAL from "ical.js";

import { LEAFLET_LIMITS } from "../leaflet";
import type { Source } from "../problem";
import { type Moment, type Zones, dayInJapan, momentOf, zonesIn } from "./moment";
import type { Repeat } from "./repeat-rule";

export type CalendarEvent = {
  source: Source;
  uid: string;
  /** Counts the revisions of an event. */
  sequence: number;
  title: string;
  description: string;
  start: Moment;
  spansDays: boolean;
  isCancelled: boolean;
  repeats: Repeat[];
  added: IsoDate[];
  excluded: IsoDate[];
  /** The day of its series that this event moves or cancels. */
  replaces?: IsoDate;
  /** In the app's own calendar, the indexes of the listed types that go out. */
  due?: number[];
};

/** A property as ical.js parses it. */
type Property = [
  name: string,
  parameters: Record<string, string>,
  type: string,
  ...values: unknown[],
];

const DAY = 24 * 60 * 60 * 1000;

/** The standard allows these in any case, and ical.js takes only capitals. */
const CASELESS = /^RRULE[:;].*|[:,]\d{8}t\d{6}z?(?=,|$)/gi;

const wallTimeOf = ({ date, time }: Moment): number => Date.parse(`${date}T${time}:00Z`);

function eventOf(properties: Property[], line: number, zones: Zones): CalendarEvent {
  const all = (name: string): Property[] => properties.filter(([own]) => own === name);
  const text = (name: string): string => String(all(name)[0]?.[3] ?? "");
  const moments = (name: string): Moment[] =>
    all(name).flatMap(([, { tzid }, , ...values]) =>
      values.map((value) => momentOf(value, tzid, zones)),
    );
  const [start] = moments("dtstart");
  const [replaced] = moments("recurrence-id");
  const begins = start ?? replaced;
  if (!begins || all("exrule").length > 0 || all("recurrence-id")[0]?.[1].range) {
    throw new RangeError("The event has no start, or changes a whole range of its series");
  }
  const repeats = all("rrule").map(([, , , data]) => ICAL.Recur.fromData(data as object));
  if (
    !isIsoDate(dayInJapan(begins)) ||
    repeats.some(({ freq, count }) => !freq || (count ?? 1) < 1)
  ) {
    throw new RangeError("The event's start or repeat makes no sense");
  }
  const [end = begins] = moments("dtend");
  const duration = text("duration")
    ? ICAL.Duration.fromString(text("duration")).toSeconds() * 1000
    : 0;
  const due = text("x-garbage-due");
  return {
    source: { line, text: text("summary") },
    uid: text("uid"),
    sequence: Number(text("sequence")) || 0,
    title: text("summary"),
    description: text("description"),
    start: begins,
    spansDays: Math.max(duration, wallTimeOf(end) - wallTimeOf(begins)) > DAY,
    isCancelled: text("status").toUpperCase() === "CANCELLED",
    repeats,
    added: moments("rdate").map(dayInJapan),
    excluded: moments("exdate").map(dayInJapan),
    replaces: replaced && dayInJapan(replaced),
    due: due ? (due.match(/\d+/g) ?? []).map(Number) : undefined,
  };
}

/** A file may hold an event as it first was, and again as it was changed or cancelled. */
function latestRevisions(events: CalendarEvent[]): CalendarEvent[] {
  const keyOf = ({ uid, replaces }: CalendarEvent): string => `${replaces} ${uid}`;
  const latest = new Map<string, number>();
  for (const event of events)
    latest.set(keyOf(event), Math.max(event.sequence, latest.get(keyOf(event)) ?? -Infinity));
  return events.filter((event) => !event.uid || event.sequence === latest.get(keyOf(event)));
}

/** Each event is parsed by itself, so that it has a line number and a damaged one takes no other with it. */
export function eventsIn(text: string): { events: CalendarEvent[]; damaged: Source[] } {
  const blocks: { line: number; lines: string[] }[] = [];
  let open: string[] | undefined;
  for (const [at, line] of text.split("\n").entries()) {
    if (/^BEGIN:VEVENT\s*$/i.test(line)) blocks.push({ line: at + 1, lines: (open = []) });
    const isEdge = /^(?:BEGIN|END):/i.test(line);
    if (line !== "") open?.push(isEdge ? line.trimEnd() : line);
    if (/^END:VEVENT\s*$/i.test(line)) open = undefined;
  }
  const zones = zonesIn(text);
  const events: CalendarEvent[] = [];
  const damaged: Source[] = [];
  for (const { line, lines } of blocks) {
    try {
      // ical.js takes quadratic time over one line's parameters or values.
      const unfolded = lines
        .join("\n")
        .replace(/\n[ \t]/g, "")
        .split("\n");
      if (unfolded.some(({ length }) => length > LEAFLET_LIMITS.lineLength))
        throw new RangeError("A line is too long");
      const block = unfolded.map((own) => own.replace(CASELESS, (part) => part.toUpperCase()));
      const [, properties] = ICAL.parse(block.join("\n")) as [string, Property[]];
      events.push(eventOf(properties, line, zones));
    } catch {
      damaged.push({
        line,
        text: lines.find((own) => /^SUMMARY/i.test(own))?.replace(/^[^:]*:/, "") ?? "",
      });
    }
  }
  return { events: latestRevisions(events), damaged };
}
