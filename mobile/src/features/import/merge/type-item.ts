// Merges one of a leaflet's types into the household's type of the same name.
import { changedKeys } from "@garbage/protocol";
import {
  type GarbageTypeFields,
  type Handled,
  type IsoDate,
  type Schedule,
  garbageTypeSchema,
  oneOffsOf,
  withoutPast,
} from "@garbage/recurrence";

import { calendarStart } from "@/lib/dates/calendar-range";

import { type Setting, datesOf, differenceFrom, isSameFrom } from "./compare";
import { keepingLaterDays } from "./past-the-end";
import type { Incoming, OwnType, TypeItem } from "./plan";
import { NO_DATES, takeOver, withDaysOf } from "./take-over";

/**
 * Fails to compile when a type gains a field. Decide below whether an import keeps or replaces it.
 */
type Sorted = Handled<
  GarbageTypeFields,
  "name" | "color" | "note" | "putOutBy" | (keyof Schedule & keyof GarbageTypeFields)
>;

/** Where one of the leaflet's types goes. */
type Place = {
  own: OwnType | undefined;
  /** For a type that the household does not have yet. The leaflet's own time comes first. */
  defaults: Pick<GarbageTypeFields, "color" | "putOutBy">;
  /** The first and last day for which the leaflet decides, if it gives them. */
  start: IsoDate | undefined;
  end: IsoDate | undefined;
  /** The last day of a later leaflet that the household has, if any. */
  laterLeafletUntil: IsoDate | undefined;
};

/**
 * Whether the leaflet leaves holidays open. A list of dates does if its pattern never falls on one.
 */
function isSilentOnHolidays(incoming: Incoming, { start, end }: Place, setting: Setting): boolean {
  const { type, isListed, entered } = incoming;
  if (entered) return false;
  if (incoming.isSilentOnHolidays || type.rules.length === 0) return true;
  if (!isListed || !start || !end) return false;
  const count = (skipHolidays: boolean): number =>
    datesOf({ ...type, skipHolidays }, start, end, setting).length;
  return count(true) === count(false);
}

/**
 * The leaflet's type with the household's details and later days. `merged` adds the earlier days.
 */
function proposed(incoming: Incoming, place: Place, setting: Setting): GarbageTypeFields {
  const { type, entered } = incoming;
  const { defaults, end, laterLeafletUntil } = place;
  const old: Sorted | undefined = place.own?.fields;
  const limit = end && { end, isSuperseded: laterLeafletUntil !== undefined };
  if (!old) {
    // The later leaflet does not have this type.
    const later = { ...NO_DATES, knownUntil: laterLeafletUntil };
    const fields = { ...defaults, ...type, putOutBy: type.putOutBy ?? defaults.putOutBy };
    return limit && limit.isSuperseded ? keepingLaterDays(later, fields, limit, setting) : fields;
  }
  const { skipHolidays } = isSilentOnHolidays(incoming, place, setting) ? old : type;
  const fields = {
    ...withDaysOf({ ...type, skipHolidays }, old),
    putOutBy: old.putOutBy ?? type.putOutBy,
    ...entered?.details,
  };
  return limit ? keepingLaterDays(old, fields, limit, setting) : fields;
}

/** Undefined if a type cannot hold it all. */
function merged(incoming: Incoming, place: Place, setting: Setting): GarbageTypeFields | undefined {
  const { entered } = incoming;
  const { own, start } = place;
  // The user has seen and edited the merged type, unless a new name has since paired it with
  // another.
  if (entered && entered.own === own) return entered.fields;

  const next = proposed(incoming, place, setting);
  const since = calendarStart(setting.today);
  const old = own?.fields;
  const comparedFrom = start && start < since ? since : (start ?? setting.today);
  if (old && isSameFrom(comparedFrom, old, next, setting)) {
    const isNewer = (next.knownUntil ?? "") > (old.knownUntil ?? "");
    return withDaysOf(isNewer ? { ...old, knownUntil: next.knownUntil } : old, next);
  }
  const whole = start
    ? withoutPast(takeOver(old ?? NO_DATES, next, start, setting), start < since ? start : since)
    : next;
  return garbageTypeSchema.safeParse(whole).data;
}

/** One of the leaflet's types, merged into the household's type of that name if there is one. */
export function typeItemOf(
  incoming: Incoming,
  place: Place,
  setting: Setting,
): Omit<TypeItem, "isChosen" | "isDraft"> {
  const { key, type } = incoming;
  const { own, defaults, start } = place;
  const fields = merged(incoming, place, setting);
  const item = {
    key,
    own,
    givenName: type.name,
    from: start && start > setting.today ? start : setting.today,
    difference: { gained: [], lost: [] },
    replacedOneOffs: [],
  };
  if (!fields) return { ...item, fields: { ...defaults, ...type }, status: "doesNotFit" };
  if (!own) return { ...item, fields, status: "new" };
  const old = own.fields;
  if (changedKeys(old, fields).length === 0) return { ...item, fields: old, status: "unchanged" };

  const difference = differenceFrom(setting.today, old, fields, setting);
  const turned = new Set([...difference.gained, ...difference.lost]);
  const replacedOneOffs = [...oneOffsOf(old).keys()].filter((date) => turned.has(date)).sort();
  return { ...item, fields, status: "changed", difference, replacedOneOffs };
}
