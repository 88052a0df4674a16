// Works out the coming reminders from the device's state: when each goes off, and what it names.
import {
  type Announced,
  type ReminderSlot,
  type SentReminder,
  announcedDate,
  slotsAfter,
} from "@garbage/protocol";
import { type IsoDate, dueBetween, plusDays, reminderAbout, todayIn } from "@garbage/recurrence";

import { holidayBookOf } from "../dates/holiday-book";
import type { DeviceState } from "../store/device";
import type { GarbageType } from "../store/garbage-type";
import { hasUnreadableTypes, reminderOf, timeZoneOf, typesOf } from "../store/selectors";

const WINDOW_DAYS = 60;
/**
 * iOS keeps 64 notifications. This leaves room for "open the app" and one of each kind going off.
 */
const MOST_PENDING = 60;

const STRETCH_DAYS = 14;

export type Plan = {
  reminders: (SentReminder & ReminderSlot)[];
  /** The first moment that the plan does not cover. Null when reminders are off. */
  runsOutAt: number | null;
};

/**
 * Looks up what is due, two weeks at a time, since each call to the engine reads all listed dates.
 */
function dueLookup(
  types: GarbageType[],
  holidays: ReadonlySet<IsoDate>,
): (date: IsoDate) => GarbageType[] {
  let known = { from: "", to: "", due: new Map<IsoDate, GarbageType[]>() };
  return (date) => {
    if (date < known.from || date > known.to) {
      const from = plusDays(date, -1);
      const to = plusDays(date, STRETCH_DAYS);
      known = { from, to, due: dueBetween(types, from, to, holidays) };
    }
    return known.due.get(date) ?? [];
  };
}

/** The first `limit` reminders after `now`, without those for a date that is `announced` already. */
export function planReminders(
  state: DeviceState,
  now: number,
  announced: Announced[],
  limit = MOST_PENDING,
): Plan {
  const setting = reminderOf(state);
  const types = typesOf(state);
  const timeZone = timeZoneOf(state);
  const end = plusDays(todayIn(timeZone, new Date(now)), WINDOW_DAYS);
  // Silence means that nothing is due, but a type that this release cannot read may be due.
  const remindWhenEmpty = setting.remindWhenEmpty || hasUnreadableTypes(state);

  const reminders: Plan["reminders"] = [];
  if (!types) return { reminders, runsOutAt: null };
  const dueOn = dueLookup(types, holidayBookOf(state).dates);
  for (const slot of slotsAfter(setting, timeZone, now)) {
    if (reminders.length === limit || slot.date >= announcedDate(slot.kind, end)) {
      return { reminders, runsOutAt: slot.at };
    }
    if (announced.some((last) => last[slot.kind] === slot.date)) continue;
    const reminder = reminderAbout(types, dueOn(slot.date), slot.date, { remindWhenEmpty });
    if (reminder) reminders.push({ ...reminder, ...slot });
  }
  return { reminders, runsOutAt: null };
}
