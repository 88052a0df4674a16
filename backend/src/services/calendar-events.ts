// Which all-day events a household's calendar holds, and what they say. A calendar app does not say
// which language it wants, so each text is in Japanese and English.
import { putOutByText } from "@garbage/protocol";
import {
  type IsoDate,
  type Schedule,
  distinctNames,
  monthIndexOf,
  needsYearEndCheck,
} from "@garbage/recurrence";

import { bytesOf, joinWithin } from "./calendar-text";
import { fingerprint } from "./secrets";

const YEAR_END_CHECK = "年末年始の休みを確認してください。Check the year-end break.";
const NOT_KNOWN = "収集日不明 Days not known: ";
const ENTER_NEW_DAYS = "新しい収集日をアプリに入力してください。Enter the new days in the app.";

/** A little under the largest file that the app's own import accepts. */
const MAX_CALENDAR_BYTES = 2_000_000;
/** The size of one event, not counting the type's name and note. */
const EVENT_BYTES = 210;
/** iCalendar folds long lines, which adds up to 3 bytes for every 71. */
const FOLDED = 74 / 71;
/** The most text on one day. With every day this full, a calendar still stays under 2 MiB. */
const DAY_BYTES = 2700;
/** A day's title is written up to three times: in the event, and in each of two alarms. */
const TITLE_BYTES = DAY_BYTES / 3;
const UNKNOWN_NAMES_BYTES = 300;

export type CalendarType = Schedule & {
  id: string;
  name: string;
  note?: string;
  putOutBy?: string;
  /** Its occurrences and its unknown days, within the calendar's months. */
  dates: IsoDate[];
  unknownDates: IsoDate[];
};

export type Calendar = { householdId: string; today: IsoDate; types: CalendarType[] };

export type CalendarEvent = {
  /** With the date, it makes the UID. */
  key: string;
  date: IsoDate;
  title: string;
  description: string;
  /** The types that go out, as indexes into the calendar's. A notice has none. */
  due: number[];
  isUnsure: boolean;
  /** Whether the event gets the alarms, if the subscriber has asked for any. */
  rings: boolean;
};

const keyOf = (...parts: string[]): string => fingerprint(parts.join(" ")).slice(0, 20);

const notKnown = (types: CalendarType[]): string =>
  NOT_KNOWN + joinWithin(distinctNames(types), "、", UNKNOWN_NAMES_BYTES);

/** The earliest of the types' times, if any has one. */
function deadlineOf(types: CalendarType[]): string | undefined {
  const [time] = types.flatMap(({ putOutBy }) => putOutBy ?? []).sort();
  return time && `${putOutByText(time, "ja")} ${putOutByText(time, "en")}`;
}

const detailsOf = (type: CalendarType): string =>
  [deadlineOf([type]), type.note].filter(Boolean).join("\n");

function* eventsPerType({ householdId, today, types }: Calendar): Generator<CalendarEvent> {
  for (const [index, type] of types.entries()) {
    const key = keyOf(householdId, type.id);
    const details = detailsOf(type);
    for (const date of type.dates) {
      const isUnsure = date >= today && needsYearEndCheck(type, date);
      const description = [isUnsure && YEAR_END_CHECK, details].filter(Boolean).join("\n");
      yield { key, date, title: type.name, description, due: [index], isUnsure, rings: false };
    }
  }
}

function fitsPerType({ types }: Calendar): boolean {
  // Plus one, because the file's list of types repeats each type's text.
  const sizes = types.map(
    (type) =>
      (type.dates.length + 1) * (EVENT_BYTES + bytesOf(type.name + detailsOf(type)) * FOLDED),
  );
  return sizes.reduce((sum, size) => sum + size, 0) <= MAX_CALENDAR_BYTES;
}

type TypesByDate = Map<IsoDate, CalendarType[]>;

function byDate(types: CalendarType[], list: "dates" | "unknownDates"): TypesByDate {
  const days: TypesByDate = new Map();
  for (const type of types) {
    for (const date of type[list]) {
      const others = days.get(date);
      if (others) others.push(type);
      else days.set(date, [type]);
    }
  }
  return days;
}

/** An alarm shows only the event's title, so the title has all that a reminder must say. */
function* eventsPerDay(
  { householdId, today, types }: Calendar,
  unknownDays: TypesByDate,
): Generator<CalendarEvent> {
  const key = keyOf("day", householdId);
  for (const [date, due] of byDate(types, "dates")) {
    const unknown = unknownDays.get(date) ?? [];
    const isUnsure = date >= today && due.some((type) => needsYearEndCheck(type, date));
    const remarks = [
      deadlineOf(due),
      isUnsure && YEAR_END_CHECK,
      unknown.length > 0 && notKnown(unknown),
    ]
      .flatMap((remark) => (remark ? `（${remark}）` : []))
      .join("");
    const title = joinWithin(distinctNames(due), "、", TITLE_BYTES - bytesOf(remarks)) + remarks;
    const notes = due.flatMap(({ name, note }) => (note ? `${name}: ${note}` : []));
    const description = joinWithin(notes, "\n", DAY_BYTES - 3 * bytesOf(title));
    const indexes = due.map((type) => types.indexOf(type));
    yield { key, date, title, description, due: indexes, isUnsure, rings: true };
  }
}

/**
 * Events that name the types whose dates are not known: one on the day that the dates run out, and
 * one on the 1st of each later month. Only the first has alarms, and only on a day with no
 * collection, since a collection's alarm already names those types.
 */
function* notices(
  { householdId, types }: Calendar,
  unknownDays: TypesByDate,
): Generator<CalendarEvent> {
  const key = keyOf("notice", householdId);
  let lastMonth: number | undefined;
  for (const date of [...unknownDays.keys()].sort()) {
    const unknown = unknownDays.get(date) ?? [];
    const isNews = unknown.some(({ unknownDates }) => unknownDates[0] === date);
    if (!isNews && monthIndexOf(date) === lastMonth) continue;
    lastMonth = monthIndexOf(date);
    const rings = isNews && !types.some(({ dates }) => dates.includes(date));
    const title = notKnown(unknown);
    yield { key, date, title, description: ENTER_NEW_DAYS, due: [], isUnsure: false, rings };
  }
}

/** An event for each type and date, or one for each date if there are alarms or too many events. */
export function* eventsOf(calendar: Calendar, hasAlarms: boolean): Generator<CalendarEvent> {
  const unknownDays = byDate(calendar.types, "unknownDates");
  yield* !hasAlarms && fitsPerType(calendar)
    ? eventsPerType(calendar)
    : eventsPerDay(calendar, unknownDays);
  yield* notices(calendar, unknownDays);
}
