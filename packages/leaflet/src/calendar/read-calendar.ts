// Turns an iCalendar file's events into one district's types and their days.
import { type IsoDate, LIMITS } from "@garbage/recurrence";

import { type DayTitle, readDayTitle } from "../day-title";
import { remembering } from "../deferred";
import {
  type Entry,
  type Sheet,
  byName,
  emptyEntry,
  emptySheet,
  joinEntries,
  leftOut,
} from "../entry";
import { LEAFLET_LIMITS, type RefusalCode } from "../leaflet";
import { groupBy, unique } from "../lists";
import { nameKey, tidy } from "../names";
import { problemAt } from "../problem";
import { datesOfRules } from "../rules";
import { type CalendarEvent, eventsIn } from "./events";
import { dayInJapan } from "./moment";
import { joinOwnEvents } from "./own-calendar";
import { repeatsWithinADay } from "./repeat-rule";
import { type Expansion, seriesOf } from "./series";

export const isCalendar = (text: string): boolean => /^BEGIN:V(?:CALENDAR|EVENT) *$/im.test(text);

/** The app's own calendar. Each title is one type's name as it was typed, whatever it looks like. */
const OWN_CALENDAR = /^PRODID:-\/\/Garbage Day\/\//m;

const isHeld = (date: IsoDate): boolean =>
  date >= LIMITS.earliestAnchor && date <= LIMITS.latestAnchor;

/** One event's days, less those that are excluded, moved or cancelled. */
function daysOf(
  event: CalendarEvent,
  replaced: Set<IsoDate>,
  sheet: Sheet,
  expansion: Expansion,
): Omit<Entry, "name"> {
  const series = event.repeats.map((repeat) => seriesOf(repeat, event, expansion));
  const own = series.length > 0 ? series.flatMap(({ dates }) => dates) : [dayInJapan(event.start)];
  const isSeries = series.length > 0 || event.added.length > 0;
  const off = new Set([...event.excluded, ...(isSeries ? replaced : [])]);
  const dates = [...own, ...event.added].filter(
    (date) => !off.has(date) && (isSeries || !replaced.has(date)),
  );
  const codes = [
    ...series.map(({ problem }) => problem),
    dates.every(isHeld) ? undefined : ("invalid_date" as const),
  ];
  const rules = series.flatMap((one) => one.rules);
  // An event may have no day at all, as when it repeats every 30 February.
  if (rules.length + own.length === 0 && !codes.some(Boolean)) codes.push("invalid_date");
  for (const code of codes) if (code) sheet.problems.push(problemAt(event.source, code));
  return {
    ...emptyEntry("", event.source),
    rules,
    moves: event.replaces ? [[event.replaces, dayInJapan(event.start)]] : [],
    dates: dates.filter(isHeld),
    daysOff: [...off].filter(isHeld).map((date) => ({ from: date, to: date })),
    notes: [event.description.replace(/[^\n\u2028\u2029]+/g, tidy).trim()],
  };
}

/** A day that one event leaves out stays if another event of the type has it. */
function joinEvents(same: Entry[]): Entry {
  const entry = joinEntries(same);
  const listed = new Set(entry.dates);
  const series = same
    .filter(({ rules }) => rules.length > 0)
    .map(({ rules, daysOff }) => ({ rules, off: new Set(daysOff.map(({ from }) => from)) }));
  const daysOff = entry.daysOff.filter(
    (day) =>
      !listed.has(day.from) &&
      series.every(({ rules, off }) => off.has(day.from) || datesOfRules(rules, day).length === 0),
  );
  // What differs from day to day is not the type's note.
  const notes = unique(entry.notes);
  const shortest = notes.reduce((a, b) => (b.length < a.length ? b : a), notes[0] ?? "");
  const isShared = shortest && notes.every((note) => `\n${note}`.endsWith(`\n${shortest}`));
  return { ...entry, daysOff, notes: isShared ? [shortest] : [] };
}

/** Each day off is held against each series of its type. A town's file has a few dozen such pairs. */
const MOST_PAIRS = 50_000;

const pairsIn = (same: Entry[]): number =>
  same.flatMap(({ daysOff }) => daysOff).length *
  same.filter(({ rules }) => rules.length > 0).length;

const ownTitle = (title: string): DayTitle => ({
  names: title ? [title] : [],
  isNotice: false,
  namesGarbage: true,
  mark: "",
  fits: () => true,
});

/** The names that are garbage, are listed with garbage, or have the same mark before them. */
function knownNames(titles: DayTitle[]): Set<string> {
  const marks = new Set(titles.filter((title) => title.namesGarbage).map(({ mark }) => mark));
  return new Set(
    titles
      .filter(({ namesGarbage, mark }) => namesGarbage || (mark && marks.has(mark)))
      .flatMap(({ names }) => names.map(nameKey)),
  );
}

export function readCalendar(text: string, today: IsoDate): Sheet | RefusalCode {
  const count = text.match(/^BEGIN:VEVENT/gim)?.length ?? 0;
  if (count > LEAFLET_LIMITS.expandedDates) return "calendar_too_large";
  const { events: written, damaged } = eventsIn(text);
  const dueCount = written.reduce((sum, { due = [] }) => sum + due.length, 0);
  if (dueCount > LEAFLET_LIMITS.expandedDates) return "calendar_too_large";
  const events = joinOwnEvents(text, written);
  const repeats = events.flatMap((event) => event.repeats);
  if (repeats.some(repeatsWithinADay)) return "unbounded_calendar";
  if (repeats.length > LEAFLET_LIMITS.repeatingEvents) return "calendar_too_large";
  if (events.length + damaged.length === 0) return "empty";

  const sheet = emptySheet("", "calendar");
  sheet.problems = damaged.map((source) => problemAt(source, "broken_event"));
  const series = new Map(
    events.filter(({ replaces }) => !replaces).map((event) => [event.uid, event]),
  );
  const changes = groupBy(
    events.filter(({ replaces }) => replaces),
    ({ uid }) => uid,
  );
  const replacedIn = new Map(
    [...changes].map(([uid, all]) => [uid, new Set(all.map(({ replaces = "" }) => replaces))]),
  );
  const seen = events
    .map(({ start }) => dayInJapan(start))
    .filter(isHeld)
    .reduce((a, b) => (b < a ? b : a), today);
  const expansion = { today, seen, spent: 0, tried: 0 };

  const isOwn = OWN_CALENDAR.test(text);
  const readTitle = remembering(isOwn ? ownTitle : (title) => readDayTitle(title, "、"));
  const titles = new Set<DayTitle>();
  const entries: Entry[] = [];
  for (const event of events) {
    const parent = event.replaces ? series.get(event.uid) : undefined;
    if (event.isCancelled || parent?.isCancelled) continue;
    const title = readTitle(event.title || (parent?.title ?? ""));
    const { names } = title;
    if (event.spansDays || title.isNotice) {
      sheet.problems.push(problemAt(event.source, "notice"));
      continue;
    }
    // A moved event keeps the title of its series.
    if (!event.replaces && !title.fits(dayInJapan(event.start))) {
      sheet.problems.push(problemAt(event.source, "contradiction"));
      continue;
    }
    titles.add(title);
    if (names.length === 0) sheet.problems.push(problemAt(event.source, "no_name"));
    const days = daysOf(
      event,
      (!event.replaces && replacedIn.get(event.uid)) || new Set(),
      sheet,
      expansion,
    );
    if (names.length > 1)
      expansion.spent += (days.dates.length + days.daysOff.length - 1) * (names.length - 1);
    if (expansion.spent > LEAFLET_LIMITS.expandedDates) return "calendar_too_large";
    if (days.rules.length + days.dates.length > 0)
      for (const name of names) entries.push({ ...days, name });
  }
  const groups = isOwn ? [...groupBy(entries, ({ name }) => name).values()] : byName(entries);
  if (groups.reduce((sum, same) => sum + pairsIn(same), 0) > MOST_PAIRS)
    return "calendar_too_large";
  const known = knownNames([...titles]);
  for (const entry of groups.map(joinEvents)) {
    if (known.has(nameKey(entry.name))) sheet.entries.push(entry);
    else sheet.problems.push(leftOut(entry, "unknown_name"));
  }
  return sheet;
}
