import { formatInTimeZone, fromZonedTime, getTimezoneOffset } from "date-fns-tz";

import type { IsoDate } from "./iso-date";

/** What a wall clock in the zone shows at an instant. `time` is "HH:mm". */
export function wallClockIn(timeZone: string, instant: Date): { date: IsoDate; time: string } {
  // Only the offset is taken from formatInTimeZone: its date and time fields pass through a
  // device-local Date, and come out an hour late inside the device's own clock-change gap.
  const offset = getTimezoneOffset(formatInTimeZone(instant, timeZone, "xxx"));
  const wall = new Date(instant.getTime() + offset).toISOString();
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export function todayIn(timeZone: string, now: Date): IsoDate {
  return wallClockIn(timeZone, now).date;
}

/** The instant at which the zone's wall clock shows `time` ("HH:mm") on `date`. */
export function instantIn(timeZone: string, date: IsoDate, time: string): Date {
  return fromZonedTime(`${date}T${time}:00`, timeZone);
}
