import {
  type IsoDate,
  NO_HOLIDAYS,
  type Schedule,
  isListed,
  nextOccurrences,
} from "@garbage/recurrence";

/** Dates that come from no rule and no leaflet, and that all lie before `day`. */
export function isPastPickup(type: Schedule, day: IsoDate): boolean {
  return (
    isListed(type) && !type.knownUntil && nextOccurrences(type, day, 1, NO_HOLIDAYS).length === 0
  );
}
