import type { IsoDate } from "@garbage/recurrence";

import { STORAGE_KEYS } from "../storage/keys";
import type { DayCache } from "../storage/records";
import type { Device, DeviceState } from "../store/device";

export function keepDayCache(device: Device, record: Omit<DayCache, "computedAt">): Promise<void> {
  const dayCache = { ...record, computedAt: device.connection.now() };
  device.set({ dayCache });
  return device.storage.cache(STORAGE_KEYS.dayCache, dayCache);
}

/** The last day on which this user's reminder has gone off on this device. */
export function remindedOnOf({ dayCache, session }: DeviceState, now: number): IsoDate | null {
  if (!dayCache || (session && session.userId !== dayCache.userId)) return null;
  return dayCache.days.filter(({ at }) => at <= now).at(-1)?.date ?? dayCache.remindedOn;
}
