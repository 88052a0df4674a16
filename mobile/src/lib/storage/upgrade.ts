// The snapshot and the edits of 0.1.0 and 0.2.0 have no `format`. They are brought up to date as they
// are read, in the same way as the server's migration does it.
import type { Schedule } from "@garbage/recurrence";

export const FORMAT = 3;

/** With fewer dates, a type is more likely some booked pickups than a leaflet's year. */
const FEWEST_OF_A_LEAFLET = 6;

export function withKnownUntil<T extends object>(type: T): T {
  const { rules, addedDates = [], knownUntil }: Partial<Schedule> = type;
  const isFromLeaflet = rules?.length === 0 && addedDates.length >= FEWEST_OF_A_LEAFLET;
  return isFromLeaflet && !knownUntil ? { ...type, knownUntil: addedDates.at(-1) } : type;
}
