import {
  type IsoDate,
  NO_HOLIDAYS,
  type Schedule,
  isListed,
  nextOccurrences,
} from "@garbage/recurrence";

/**
 * Whether the type is a one-off pickup (dates, but no rule or leaflet) that is over before `day`.
 */
export function isPastPickup(type: Schedule, day: IsoDate): boolean {
  return (
    isListed(type) && !type.knownUntil && nextOccurrences(type, day, 1, NO_HOLIDAYS).length === 0
  );
}
