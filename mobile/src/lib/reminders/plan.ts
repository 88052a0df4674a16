import {
  type IsoDate,
  type Reminder,
  instantIn,
  plusDays,
  reminderOn,
  todayIn,
} from "@garbage/recurrence";

import type { DeviceState } from "../sync/device";
import { holidayBookOf, reminderOf, timeZoneOf, typesOf } from "../sync/views";

/** iOS keeps 64 pending notifications: these days, and one that asks to open the app. */
const WINDOW_DAYS = 60;

export type PlannedReminder = Reminder & { at: number };

export type Plan = {
  reminders: PlannedReminder[];
  /** The reminder time on the first day past the window. Null when reminders are off. */
  runsOutAt: number | null;
};

/** The reminders that lie after `now`, without a second one for the day `remindedOn`. */
export function planReminders(state: DeviceState, now: number, remindedOn: IsoDate | null): Plan {
  const setting = reminderOf(state);
  const types = typesOf(state);
  if (!setting.enabled || !types) return { reminders: [], runsOutAt: null };

  const timeZone = timeZoneOf(state);
  const today = todayIn(timeZone, new Date(now));
  const holidays = holidayBookOf(state.holidaysByYear).dates;
  const timeOn = (date: IsoDate): number => instantIn(timeZone, date, setting.time).getTime();
  const reminders = Array.from({ length: WINDOW_DAYS }, (_, offset) => plusDays(today, offset))
    .flatMap((date) => reminderOn(types, date, holidays, setting) ?? [])
    .map((reminder) => ({ ...reminder, at: timeOn(reminder.date) }))
    .filter(({ date, at }) => at > now && date !== remindedOn);
  return { reminders, runsOutAt: timeOn(plusDays(today, WINDOW_DAYS)) };
}

/** The last day on which this user's reminder has gone off on this device. */
export function remindedOnOf({ dayCache, session }: DeviceState, now: number): IsoDate | null {
  if (!dayCache || (session && session.userId !== dayCache.userId)) return null;
  return dayCache.days.filter(({ at }) => at <= now).at(-1)?.date ?? dayCache.remindedOn;
}
