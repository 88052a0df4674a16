import type { Device } from "@/lib/store/device";
import { sync } from "@/lib/sync/sync";

import type { Alarms } from "./alarms";

/** The server writes the calendar, so this device's unsent edits go to it first. */
export async function fetchCalendar(device: Device, alarms: Alarms): Promise<string> {
  await sync(device);
  const calendar = await device.call((api) =>
    api.GET("/me/calendar.ics", { params: { query: alarms }, parseAs: "text" }),
  );
  // A Wi-Fi sign-in page can answer in the backend's place.
  if (!calendar.startsWith("BEGIN:VCALENDAR")) throw new Error("The reply is not a calendar");
  return calendar;
}
