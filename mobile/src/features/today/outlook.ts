// What Today has to say, worked out from the types. No React.
import { NOON, nameWithKind } from "@garbage/protocol";
import {
  type IsoDate,
  dueOn,
  firstUnknownDay,
  needsYearEndCheck,
  nextOccurrences,
  oneOffOn,
  plusDays,
} from "@garbage/recurrence";

import { type DayAgenda, agendaOn } from "@/lib/dates/day-agenda";
import type { HolidayBook } from "@/lib/dates/holiday-book";
import { isOverAt, sharedTimeOf } from "@/lib/dates/put-out-by";
import type { Messages } from "@/lib/messages/en";
import { namesOf, nearDay, oneOffText, shortDate } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";

export type Day = DayAgenda & {
  date: IsoDate;
  /** The types that were due, and whose time has passed. */
  over: GarbageType[];
  /** The "Put out by" time, if all that is due has the same one. */
  sharedTime: string | undefined;
  /** How the day differs from the usual: what is added, moved or not known, and what is missing and why. */
  remarks: string[];
  /** Set while something is due on a day that may lie in a year-end break. */
  yearEndCheck: string | undefined;
  /** Only for the day that leads, when it has nothing due. */
  nextCollection: string | undefined;
};

export type Outlook = {
  today: Day;
  tomorrow: Day;
  /** The emphasised day: today until all its collections are over, and then tomorrow. */
  leading: Day;
  /** Collection days after tomorrow, with none left out. */
  comingUp: Day[];
  /** The next days of the types that come later still. */
  furtherAhead: Day[];
};

const WEEK = 7;

/** The days on which these types are next collected, in order. */
function nextDates(types: GarbageType[], from: IsoDate, holidays: HolidayBook): IsoDate[] {
  const dates = types.flatMap((type) => nextOccurrences(type, from, 1, holidays.dates));
  return [...new Set(dates)].sort();
}

/**
 * The days after tomorrow to list. `near` has every collection day until each type has appeared, up
 * to a week ahead, and always the first. `far` has the next days of the remaining types.
 */
function datesAhead(
  today: IsoDate,
  types: GarbageType[],
  holidays: HolidayBook,
): Record<"near" | "far", IsoDate[]> {
  const [first] = nextDates(types, plusDays(today, 2), holidays);
  if (!first) return { near: [], far: [] };
  const turns = nextDates(types, today, holidays).filter((date) => date > first);
  const lastTurn = turns.at(-1) ?? first;
  const weekEnd = plusDays(today, WEEK);
  const near = [first];
  for (
    let date = plusDays(first, 1);
    date <= weekEnd && date <= lastTurn;
    date = plusDays(date, 1)
  ) {
    if (dueOn(types, date, holidays.dates).length > 0) near.push(date);
  }
  return { near, far: turns.filter((date) => date > weekEnd) };
}

function yearEndCheckOn(date: IsoDate, due: GarbageType[], t: Messages): string | undefined {
  const unsure = due.filter((type) => needsYearEndCheck(type, date));
  if (unsure.length === 0) return undefined;
  return unsure.length === due.length
    ? t.checkYearEnd
    : t.common.labelled(t.checkYearEnd, namesOf(unsure, t));
}

/** A type that is not known may be due, so its time counts. An empty day ends at noon. */
function isDayOver({ due, unknown }: DayAgenda, time: string): boolean {
  const types = [...due, ...unknown];
  return types.length > 0 ? types.every((type) => isOverAt(type, time)) : time >= NOON;
}

/** `time` is "HH:mm" on the household's clock. */
export function outlookAt(
  today: IsoDate,
  time: string,
  types: GarbageType[],
  holidays: HolidayBook,
  t: Messages,
): Outlook {
  const tomorrow = plusDays(today, 1);
  const leadingDate = isDayOver(agendaOn(today, types, holidays), time) ? tomorrow : today;

  function nextCollectionAfter(date: IsoDate): string | undefined {
    const next = nextDates(types, date, holidays)[0];
    if (!next || types.some((type) => (firstUnknownDay(type, date) ?? next) < next))
      return undefined;
    const when = nearDay(next, today, t) ?? shortDate(next, today, t);
    return t.today.nextCollection(when);
  }

  function remarkOn(type: GarbageType, date: IsoDate, agenda: DayAgenda): string | undefined {
    if (agenda.unknown.includes(type)) return t.calendar.unknown;
    const oneOff = oneOffOn(type, date);
    if (oneOff) return oneOffText(oneOff, date, today, t);
    const reason = agenda.cancelled.find((entry) => entry.type === type)?.reason;
    return reason && t.cancelled[reason];
  }

  /** Types with the same remark share a line. A later day's row does not name them all again. */
  function remarksOn(date: IsoDate, agenda: DayAgenda): string[] {
    const remarks = types.map((type) => remarkOn(type, date, agenda));
    return [...new Set(remarks)].flatMap((remark) => {
      if (!remark) return [];
      const names = types
        .filter((_, at) => remarks[at] === remark)
        // A type that is due has its kind on its chip.
        .map((type) =>
          agenda.due.includes(type) ? type.name : nameWithKind(type.name, t.language),
        )
        .join(t.common.listSeparator);
      const isWholeRow = date > tomorrow && names === namesOf(agenda.due, t);
      return isWholeRow ? remark : t.common.labelled(remark, names);
    });
  }

  function dayOf(date: IsoDate): Day {
    const agenda = agendaOn(date, types, holidays);
    const { due } = agenda;
    const over = due.filter((type) => date === today && isOverAt(type, time));
    return {
      ...agenda,
      date,
      over,
      sharedTime: sharedTimeOf(due),
      remarks: remarksOn(date, agenda),
      yearEndCheck: date < leadingDate ? undefined : yearEndCheckOn(date, due, t),
      nextCollection:
        due.length === 0 && date === leadingDate ? nextCollectionAfter(date) : undefined,
    };
  }

  const days = { today: dayOf(today), tomorrow: dayOf(tomorrow) };
  const { near, far } = datesAhead(today, types, holidays);
  return {
    ...days,
    leading: leadingDate === today ? days.today : days.tomorrow,
    comingUp: near.map(dayOf),
    furtherAhead: far.map(dayOf),
  };
}
