import {
  type IsoDate,
  type Reminder,
  instantIn,
  plusDays,
  reminderOn,
  todayIn,
} from "@garbage/recurrence";

import { holidayBookOf } from "../dates/holiday-book";
import type { DeviceState } from "../store/device";
import { reminderOf, timeZoneOf, typesOf } from "../store/selectors";
import { remindedOnOf } from "./day-cache";

/** iOS keeps 64 pending notifications: these days, and one that asks to open the app. */
const WINDOW_DAYS = 60;

type PlannedReminder = Reminder & { at: number };

export type Plan = {
  reminders: PlannedReminder[];
  /** The reminder time on the first day past the window. Null when reminders are off. */
  runsOutAt: number | null;
};

/** The reminders that lie after `now`, without a second one for a day that has had its own. */
export function planReminders(state: DeviceState, now: number): Plan {
  const setting = reminderOf(state);
  const types = typesOf(state);
  if (!setting.enabled || !types) return { reminders: [], runsOutAt: null };

  const remindedOn = remindedOnOf(state, now);
  const timeZone = timeZoneOf(state);
  const today = todayIn(timeZone, new Date(now));
  const holidays = holidayBookOf(state).dates;
  const timeOn = (date: IsoDate): number => instantIn(timeZone, date, setting.time).getTime();
  const reminders = Array.from({ length: WINDOW_DAYS }, (_, offset) => plusDays(today, offset))
    .flatMap((date) => reminderOn(types, date, holidays, setting) ?? [])
    .map((reminder) => ({ ...reminder, at: timeOn(reminder.date) }))
    .filter(({ date, at }) => at > now && date !== remindedOn);
  return { reminders, runsOutAt: timeOn(plusDays(today, WINDOW_DAYS)) };
}
