import type { IsoDate } from "./iso-date";
import { unknownOn } from "./known";
import { occurrencesBetween, occursOn } from "./occurrences";
import type { Holidays, Schedule } from "./rule";
import { needsYearEndCheck } from "./year-end";

/** The types that go out on a date, in the order given. */
export function dueOn<T extends Schedule>(
  types: readonly T[],
  date: IsoDate,
  holidays: Holidays,
): T[] {
  return types.filter((type) => occursOn(type, date, holidays));
}

/** `dueOn` for a whole range at once. Dates with nothing due have no entry. */
export function dueBetween<T extends Schedule>(
  types: readonly T[],
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays,
): Map<IsoDate, T[]> {
  const agenda = new Map<IsoDate, T[]>();
  for (const type of types) {
    for (const date of occurrencesBetween(type, from, to, holidays)) {
      const due = agenda.get(date);
      if (due) due.push(type);
      else agenda.set(date, [type]);
    }
  }
  return agenda;
}

/** Each name once, in the order given: two types may share one. */
export function distinctNames(types: readonly { name: string }[]): string[] {
  return [...new Set(types.map(({ name }) => name))];
}

export type Reminder = {
  date: IsoDate;
  garbageTypeIds: string[];
  /** The names joined by "・". Empty when nothing is due: the device words that itself. */
  body: string;
  /** What a device needs to word the reminder in its own language. */
  due: { name: string; putOutBy?: string }[];
  /** Present when a due type may in truth fall in a year-end break that nobody has entered. */
  checkYearEnd?: true;
  /** The names of the types whose dates have run out. Absent if there are none. */
  unknown?: string[];
};

type NamedSchedule = Schedule & { id: string; name: string; putOutBy?: string };
type ReminderOptions = { remindWhenEmpty: boolean };

/** A day's reminder, or null when none is to be sent. */
export function reminderOn(
  types: readonly NamedSchedule[],
  date: IsoDate,
  holidays: Holidays,
  options: ReminderOptions,
): Reminder | null {
  return reminderAbout(types, dueOn(types, date, holidays), date, options);
}

/**
 * The reminder for a date on which these of the types are `due`. Phone and backend both decide here.
 * Silence would say that nothing goes out, so a day that is not known always has one.
 */
export function reminderAbout(
  types: readonly NamedSchedule[],
  due: readonly NamedSchedule[],
  date: IsoDate,
  { remindWhenEmpty }: ReminderOptions,
): Reminder | null {
  const unknown = unknownOn(types, date);
  if (due.length + unknown.length === 0 && !remindWhenEmpty) return null;
  return {
    date,
    garbageTypeIds: due.map(({ id }) => id),
    body: distinctNames(due).join("・"),
    due: due.map(({ name, putOutBy }) => ({ name, ...(putOutBy && { putOutBy }) })),
    ...(due.some((type) => needsYearEndCheck(type, date)) && { checkYearEnd: true }),
    ...(unknown.length > 0 && { unknown: distinctNames(unknown) }),
  };
}
