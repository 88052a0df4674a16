// When each of a user's two reminders goes off, and which date it announces, for phone and backend.
import { type IsoDate, type Reminder, instantIn, plusDays, todayIn } from "@garbage/recurrence";

import type { ReminderSetting } from "./reminder";

export const REMINDER_KINDS = ["daily", "evening"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

const KINDS = {
  daily: { switchField: "enabled", timeField: "time", daysAhead: 0 },
  evening: { switchField: "eveningEnabled", timeField: "eveningTime", daysAhead: 1 },
} as const;

/** The name of each kind's server-sent event. */
export const REMINDER_EVENTS: Record<ReminderKind, string> = {
  daily: "reminder",
  evening: "evening-reminder",
};

/** A moment at which a reminder about `date` may go off. A kind announces each date once. */
export type ReminderSlot = { kind: ReminderKind; date: IsoDate; at: number };

export type SentReminder = Reminder & { kind: ReminderKind };

/** The last date that each kind has announced. */
export type Announced = Record<ReminderKind, IsoDate | null>;

export const NONE_ANNOUNCED: Announced = { daily: null, evening: null };

/** Null while that reminder is off. */
export function reminderTime(setting: ReminderSetting, kind: ReminderKind): string | null {
  const { switchField, timeField } = KINDS[kind];
  return setting[switchField] ? setting[timeField] : null;
}

export function kindsOn(setting: ReminderSetting): ReminderKind[] {
  return REMINDER_KINDS.filter((kind) => reminderTime(setting, kind) !== null);
}

/** The date that a reminder which goes off on `day` is about. */
export function announcedDate(kind: ReminderKind, day: IsoDate): IsoDate {
  return plusDays(day, KINDS[kind].daysAhead);
}

/** The slots on one of the household's days, the earlier first. */
export function slotsOn(setting: ReminderSetting, timeZone: string, day: IsoDate): ReminderSlot[] {
  return kindsOn(setting)
    .map((kind) => ({
      kind,
      date: announcedDate(kind, day),
      at: instantIn(timeZone, day, setting[KINDS[kind].timeField]).getTime(),
    }))
    .sort((a, b) => a.at - b.at);
}

/** The slots after `now`, in order. There is no last one, unless both reminders are off. */
export function* slotsAfter(
  setting: ReminderSetting,
  timeZone: string,
  now: number,
): Generator<ReminderSlot, undefined> {
  if (kindsOn(setting).length === 0) return;
  for (let day = todayIn(timeZone, new Date(now)); ; day = plusDays(day, 1)) {
    yield* slotsOn(setting, timeZone, day).filter(({ at }) => at > now);
  }
}
