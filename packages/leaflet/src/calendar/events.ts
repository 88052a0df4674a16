import { type IsoDate, instantIn, isIsoDate, plusDays, todayIn } from "@garbage/recurrence";
import ICAL from "ical.js";

import { LEAFLET_LIMITS } from "../leaflet";
import type { Source } from "../problem";
import type { Repeat } from "./repeat-rule";

/** A time as the event writes it. With no `zone` it is a time in Japan, or a whole day. */
export type Moment = { date: IsoDate; time: string; zone?: string };

export type CalendarEvent = {
  source: Source;
  uid: string;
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

const JAPAN = /tokyo|japan|^jst|\+0?9(?::?00)?\b/i;
const DAY = 24 * 60 * 60 * 1000;

export function momentOf(value: unknown, zone?: string): Moment {
  const [, date = "", time = "00:00", seconds, utc] =
    /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d)(:\d\d)?(Z)?)?/.exec(String(value)) ?? [];
  if (!isIsoDate(date)) throw new RangeError(`Not a date: ${String(value)}`);
  const isForeign = seconds && zone && !JAPAN.test(zone);
  return { date, time, zone: utc ? "UTC" : isForeign ? zone : undefined };
}

/** Throws for an unknown zone. */
export function dayInJapan({ date, time, zone }: Moment): IsoDate {
  if (zone === "UTC") return time < "15:00" ? date : plusDays(date, 1);
  return zone ? todayIn("Asia/Tokyo", instantIn(zone, date, time)) : date;
}

const wallTimeOf = ({ date, time }: Moment): number => Date.parse(`${date}T${time}:00Z`);

function eventOf(properties: Property[], line: number): CalendarEvent {
  const all = (name: string): Property[] => properties.filter(([own]) => own === name);
  const text = (name: string): string => String(all(name)[0]?.[3] ?? "");
  const moments = (name: string): Moment[] =>
    all(name).flatMap(([, { tzid }, , ...values]) => values.map((value) => momentOf(value, tzid)));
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
  const events: CalendarEvent[] = [];
  const damaged: Source[] = [];
  for (const { line, lines } of blocks) {
    try {
      const block = lines.join("\n");
      // ical.js takes quadratic time over one line's parameters or values.
      const unfolded = block.replace(/\n[ \t]/g, "").split("\n");
      if (unfolded.some(({ length }) => length > LEAFLET_LIMITS.lineLength))
        throw new RangeError("A line is too long");
      const [, properties] = ICAL.parse(block) as [string, Property[]];
      events.push(eventOf(properties, line));
    } catch {
      damaged.push({
        line,
        text: lines.find((own) => /^SUMMARY/i.test(own))?.replace(/^[^:]*:/, "") ?? "",
      });
    }
  }
  return { events, damaged };
}
