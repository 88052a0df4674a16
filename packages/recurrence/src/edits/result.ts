// What every edit returns: valid new fields, or the reason why the edit is refused.
import type { Schedule } from "../rule";
import { isInRange } from "../validation/date";
import { hasRuleOrDate } from "../validation/garbage-type";
import { LIMITS } from "../validation/limits";

export type EditErrorCode =
  /** The type would have neither a rule nor a date. */
  | "last_date"
  | "too_many_dates"
  | "too_many_slips"
  | "out_of_range"
  /** The type goes out on that day anyway, so a move to it would drop a collection. */
  | "already_due"
  /** The schedule neither names nor lists the date. */
  | "nothing_to_move"
  /** No biweekly rule names the date. */
  | "not_in_cycle"
  /** The moved cycle would start on or before the old one's previous turn. */
  | "too_early";

export type EditResult<T> = { ok: true; fields: T } | { ok: false; reason: EditErrorCode };

export const refuse = (reason: EditErrorCode): EditResult<never> => ({ ok: false, reason });

export function checked<T extends Schedule>(fields: T): EditResult<T> {
  const { addedDates = [], skippedDates = [], movedDates = {}, slips = {} } = fields;
  const lists = [addedDates, skippedDates, Object.keys(movedDates), Object.values(movedDates)];
  if (!hasRuleOrDate(fields)) return refuse("last_date");
  if (Object.keys(slips).length > LIMITS.slipsPerType) return refuse("too_many_slips");
  if (lists.some((dates) => dates.length > LIMITS.datesPerList)) return refuse("too_many_dates");
  if (!lists.flat().every(isInRange)) return refuse("out_of_range");
  return { ok: true, fields };
}
