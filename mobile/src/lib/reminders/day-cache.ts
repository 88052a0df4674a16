// Stores which reminders this device has scheduled or shown, so that no date is announced twice.
import {
  type Announced,
  NONE_ANNOUNCED,
  type ReminderKind,
  announcedDate,
} from "@garbage/protocol";
import { type IsoDate, todayIn } from "@garbage/recurrence";

import { STORAGE_KEYS } from "../storage/keys";
import type { DayCache } from "../storage/records";
import type { Device, DeviceState } from "../store/device";
import { timeZoneOf } from "../store/selectors";

export function keepDayCache(
  device: Device,
  userId: string,
  { daily, evening }: Announced,
  days: DayCache["days"],
): Promise<void> {
  const computedAt = device.connection.now();
  const dayCache = { userId, remindedOn: daily, eveningRemindedOf: evening, days, computedAt };
  device.set({ dayCache });
  return device.storage.cache(STORAGE_KEYS.dayCache, dayCache);
}

/** What this user's reminders have announced on this device by `now`. */
export function announcedHere(state: DeviceState, now: number): Announced {
  const { dayCache, session } = state;
  if (!dayCache || (session && session.userId !== dayCache.userId)) return NONE_ANNOUNCED;
  const today = todayIn(timeZoneOf(state), new Date(now));
  const last = (kind: ReminderKind, before: IsoDate | null): IsoDate | null => {
    const date =
      dayCache.days.findLast((day) => day.kind === kind && day.at <= now)?.date ?? before;
    // A future date was announced while the clock ran ahead, and still needs its true reminder.
    return date !== null && date <= announcedDate(kind, today) ? date : null;
  };
  return {
    daily: last("daily", dayCache.remindedOn),
    evening: last("evening", dayCache.eveningRemindedOf),
  };
}
