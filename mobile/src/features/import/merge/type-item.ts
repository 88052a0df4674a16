import { changedKeys } from "@garbage/protocol";
import {
  type GarbageTypeFields,
  type Handled,
  type IsoDate,
  type Schedule,
  garbageTypeSchema,
  oneOffsOf,
} from "@garbage/recurrence";

import { type Setting, differenceFrom, isSameFrom } from "./compare";
import type { Incoming, OwnType, TypeItem } from "./plan";
import { takeOver, withDaysOf } from "./take-over";

const NO_DATES: Schedule = { rules: [], skipHolidays: false };

/** A type's new field must be sorted here: does it stay as the household has it, or follow the leaflet? */
type Sorted = Handled<
  GarbageTypeFields,
  "name" | "color" | "note" | "putOutBy" | (keyof Schedule & keyof GarbageTypeFields)
>;

/** One of the leaflet's types, merged into the household's type of that name if there is one. */
export function typeItemOf(
  { key, entered, isListed: _isListed, ...type }: Incoming,
  own: OwnType | undefined,
  color: string,
  start: IsoDate | undefined,
  setting: Setting,
): Omit<TypeItem, "isChosen"> {
  const old: Sorted | undefined = own?.fields;
  const next = old ? { ...withDaysOf(type, old), ...entered?.looks } : { color, ...type };

  function merged(): GarbageTypeFields | undefined {
    // The editor showed the outcome, unless a new name has since paired it with another type.
    if (entered && entered.own === own) return entered.fields;
    if (old && isSameFrom(start ?? setting.today, old, next, setting)) {
      const isNewer = (next.knownUntil ?? "") > (old.knownUntil ?? "");
      return { ...old, ...entered?.looks, ...(isNewer && { knownUntil: next.knownUntil }) };
    }
    return start
      ? takeOver(old ?? NO_DATES, next, start, setting)
      : garbageTypeSchema.safeParse(next).data;
  }

  const fields = merged();
  const from = start && start > setting.today ? start : setting.today;
  const item = { key, own, from, difference: { gained: [], lost: [] }, replacedOneOffs: [] };
  if (!fields) return { ...item, fields: next, status: "doesNotFit" };
  if (!old) return { ...item, fields, status: "new" };
  if (changedKeys(old, fields).length === 0) return { ...item, fields, status: "unchanged" };

  const difference = differenceFrom(from, old, fields, setting);
  const turned = new Set([...difference.gained, ...difference.lost]);
  const replacedOneOffs = [...oneOffsOf(old).keys()].filter((date) => turned.has(date)).sort();
  return { ...item, fields, status: "changed", difference, replacedOneOffs };
}
