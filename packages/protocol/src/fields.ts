// An edit replaces only what its author changed. App and backend both compare and merge records here.
import {
  type Break,
  type HouseholdBreaks,
  type Schedule,
  isIsoDate,
  isNamed,
  withoutStrandedChanges,
} from "@garbage/recurrence";
import stringify from "fast-json-stable-stringify";

import { NEW_YEAR_ID, withBreakIds } from "./breaks";

/**
 * The smallest part of a record that is merged on its own: a field's name, a date (for a move, the
 * original date), "break:" and a break's id, or `NEW_YEAR_KEY`.
 */
export type FieldKey = string;

export const NEW_YEAR_KEY = "newYear";
const BREAK_PREFIX = "break:";

export const keyOfBreak = ({ id }: Break): FieldKey =>
  id === NEW_YEAR_ID ? NEW_YEAR_KEY : BREAK_PREFIX + id;
export const isBreakKey = (key: FieldKey): boolean =>
  key === NEW_YEAR_KEY || key.startsWith(BREAK_PREFIX);

/** The fields that are merged date by date. Each is a list of dates, or a map keyed by date. */
export const DAY_FIELDS = {
  addedDates: "list",
  skippedDates: "list",
  movedDates: "map",
  slips: "map",
} as const satisfies Partial<Record<keyof Schedule, string>>;

export type DayField = keyof typeof DAY_FIELDS;

type Parts = Map<FieldKey, unknown>;

/**
 * Splits a record by `FieldKey`. A date maps to its entries, such as `{ movedDates: "2027-01-13"
 * }`.
 */
function partsOf(record: object | null): Parts {
  const {
    breaks = [],
    collectsAtNewYear = false,
    ...fields
  }: Partial<HouseholdBreaks> = record ?? {};
  const parts: Parts = new Map();
  for (const [name, value] of Object.entries<object | undefined>(fields)) {
    if (value === undefined) continue;
    if (!Object.hasOwn(DAY_FIELDS, name)) parts.set(name, value);
    else {
      const days = Array.isArray(value) ? value.map((day) => [day, true]) : Object.entries(value);
      for (const [day, held] of days)
        parts.set(day, { ...(parts.get(day) as object), [name]: held });
    }
  }
  const setting = withBreakIds({ breaks, collectsAtNewYear });
  if (setting.collectsAtNewYear) parts.set(NEW_YEAR_KEY, true);
  for (const period of setting.breaks) parts.set(keyOfBreak(period), period);
  return parts;
}

function breaksFrom(parts: Parts): HouseholdBreaks {
  const answers = [...parts].flatMap(([key, part]) =>
    isBreakKey(key) ? [part as Break | true] : [],
  );
  return {
    breaks: answers.filter((answer) => answer !== true),
    collectsAtNewYear: answers.includes(true),
  };
}

/** The reverse of `partsOf`. Empty date fields are left out. */
function fieldsFrom(parts: Parts): object {
  const fields = [...parts].filter(([key]) => !isIsoDate(key));
  const days = [...parts.keys()].filter(isIsoDate).sort();
  for (const [name, form] of Object.entries(DAY_FIELDS)) {
    const heldOn = (day: string): unknown => (parts.get(day) as Record<string, unknown>)[name];
    const own = days.filter(heldOn);
    if (own.length === 0) continue;
    fields.push([
      name,
      form === "list" ? own : Object.fromEntries(own.map((day) => [day, heldOn(day)])),
    ]);
  }
  return Object.fromEntries(fields);
}

/** Where two versions of a record differ. Null is a record that does not exist. */
export function changedKeys(before: object | null, after: object | null): FieldKey[] {
  const old = partsOf(before);
  const next = partsOf(after);
  return [...new Set([...old.keys(), ...next.keys()])].filter(
    (key) => stringify(old.get(key)) !== stringify(next.get(key)),
  );
}

/** `target`, with the `keys` as they are in `source`. */
export function mergeFields<F extends object>(target: F, source: F, keys: readonly FieldKey[]): F {
  const merged = partsOf(target);
  const given = partsOf(source);
  for (const key of keys) {
    if (given.has(key)) merged.set(key, given.get(key));
    else merged.delete(key);
  }
  return ("breaks" in source ? breaksFrom(merged) : fieldsFrom(merged)) as F;
}

const isSchedule = (record: object): record is Schedule => "rules" in record;

/**
 * Applies the `keys` of `edited` to the stored record, `found`. If one member moved a date that
 * another's new pattern no longer has, the move is dropped: it would be an extra collection.
 */
export function mergeEdit<F extends object>(found: F, edited: F, keys: readonly FieldKey[]): F {
  const merged = mergeFields(found, edited, keys);
  return isSchedule(merged) && isSchedule(found) && isSchedule(edited)
    ? withoutStrandedChanges([found, edited], merged)
    : merged;
}

/**
 * The keys to write, given those that `won` by their stamps. A new pattern or slip also clears the
 * dates that it makes needless. If it loses, those are not cleared: the stored pattern needs them.
 */
export function keysToWrite<F extends object>(
  found: F,
  edited: F,
  keys: readonly FieldKey[],
  won: FieldKey[],
): FieldKey[] {
  if (won.length === keys.length || !isSchedule(found) || !isSchedule(edited)) return won;
  const meant = mergeFields(found, edited, keys);
  const patternOf = ({ rules, slips }: Schedule): object => ({ rules, slips });
  const unmet = changedKeys(patternOf(meant), patternOf(mergeFields(found, edited, won)));
  if (unmet.length === 0) return won;

  const entered = partsOf(edited);
  const isNeeded = (day: string): boolean =>
    found.slips?.[day] !== undefined || isNamed(found, day) !== isNamed(meant, day);
  return won.filter((key) => !isIsoDate(key) || entered.has(key) || !isNeeded(key));
}
