// What Today has to say, worked out from the types. No React.
import {
  type IsoDate,
  daysFrom,
  firstUnknownDay,
  needsYearEndCheck,
  nextOccurrences,
  oneOffOn,
  plusDays,
} from "@garbage/recurrence";

import { type DayAgenda, agendaOn } from "@/lib/dates/day-agenda";
import type { HolidayBook } from "@/lib/dates/holiday-book";
import type { Messages } from "@/lib/messages/en";
import { namesOf, nearDay, oneOffText, shortDate } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";

export type Day = DayAgenda & {
  date: IsoDate;
  /** How the day differs from the usual: what is added, moved or not known, and what is missing and why. */
  remarks: string[];
  /** Set while something is due on a day that may lie in a year-end break. */
  yearEndCheck: string | undefined;
  /** For a day with nothing due. */
  nextCollection: string | undefined;
};

export type NextDate = { type: GarbageType; date: IsoDate };
export type Outlook = { today: Day; tomorrow: Day; comingUp: NextDate[] };

/** Soonest first, and in creation order within a day. A type that has ended is left out. */
function nextDates(types: GarbageType[], from: IsoDate, holidays: HolidayBook): NextDate[] {
  return types
    .flatMap((type, order) =>
      nextOccurrences(type, from, 1, holidays.dates).map((date) => ({ type, date, order })),
    )
    .sort((a, b) => daysFrom(b.date, a.date) || a.order - b.order);
}

/** How the type departs from its pattern on a date, if it does. */
export function changeText(
  type: GarbageType,
  date: IsoDate,
  today: IsoDate,
  t: Messages,
): string | undefined {
  const oneOff = oneOffOn(type, date);
  return oneOff && oneOffText(oneOff, date, today, t);
}

function yearEndCheckOn(date: IsoDate, due: GarbageType[], t: Messages): string | undefined {
  const unsure = due.filter((type) => needsYearEndCheck(type, date));
  if (unsure.length === 0) return undefined;
  return unsure.length === due.length
    ? t.checkYearEnd
    : t.common.labelled(t.checkYearEnd, namesOf(unsure, t));
}

export function outlookOn(
  today: IsoDate,
  types: GarbageType[],
  holidays: HolidayBook,
  t: Messages,
): Outlook {
  function nextCollectionAfter(date: IsoDate): string | undefined {
    const next = nextDates(types, date, holidays)[0]?.date;
    if (!next || types.some((type) => (firstUnknownDay(type, date) ?? next) < next))
      return undefined;
    const when = nearDay(next, today, t) ?? shortDate(next, today, t);
    return t.today.nextCollection(when);
  }

  /** Types with the same remark share a line. */
  function remarksOn(date: IsoDate, { cancelled, unknown }: DayAgenda): string[] {
    const remarked = types.flatMap((type) => {
      const reason = cancelled.find((entry) => entry.type === type)?.reason;
      const label = unknown.includes(type)
        ? t.calendar.unknown
        : (changeText(type, date, today, t) ?? (reason && t.cancelled[reason]));
      return label ? [{ label, name: type.name }] : [];
    });
    return [...new Set(remarked.map(({ label }) => label))].map((label) =>
      t.common.labelled(
        label,
        namesOf(
          remarked.filter((one) => one.label === label),
          t,
        ),
      ),
    );
  }

  function dayOf(date: IsoDate): Day {
    const agenda = agendaOn(date, types, holidays);
    return {
      ...agenda,
      date,
      remarks: remarksOn(date, agenda),
      yearEndCheck: yearEndCheckOn(date, agenda.due, t),
      nextCollection: agenda.due.length === 0 ? nextCollectionAfter(date) : undefined,
    };
  }

  const [now, next] = [dayOf(today), dayOf(plusDays(today, 1))];
  const remaining = types.filter((type) => !now.due.includes(type) && !next.due.includes(type));
  return { today: now, tomorrow: next, comingUp: nextDates(remaining, today, holidays) };
}
