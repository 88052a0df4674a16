// An edit replaces only what its author changed. App and backend both compare and merge records here.
import { type Break, isIsoDate, twoDigits } from "@garbage/recurrence";
import stringify from "fast-json-stable-stringify";

/** A field's name, a one-off date, or one of `BREAK_KEYS`: what one member can change beside another. */
export type FieldKey = string;

const DATE_LISTS = ["addedDates", "skippedDates"];

/** One for the breaks that end in each month. December has none, see `keyOfBreak`. */
export const BREAK_KEYS: readonly FieldKey[] = Array.from(
  { length: 11 },
  (_, month) => `breaks.${twoDigits(month + 1)}`,
);

/**
 * A break has no id, so two versions of one are known by the month in which they end. December
 * counts as January, so that two answers for New Year always meet.
 */
function keyOfBreak({ to }: Break): FieldKey {
  const month = to.slice(-"MM-DD".length, -"-DD".length);
  return `breaks.${month === "12" ? "01" : month}`;
}

/**
 * Each field under its name, except that each listed date stands by itself, with its list's name,
 * and breaks stand under their keys.
 */
function flatten(fields: object | null): Map<FieldKey, unknown> {
  return new Map(
    Object.entries(fields ?? {}).flatMap(([name, value]): [FieldKey, unknown][] => {
      if (value === undefined) return [];
      if (DATE_LISTS.includes(name)) return value.map((date: string) => [date, name]);
      if (name !== "breaks") return [[name, value]];
      const keys: FieldKey[] = value.map(keyOfBreak);
      const under = (key: FieldKey): Break[] =>
        value.filter((one: Break) => keyOfBreak(one) === key);
      return [[name, []], ...keys.map((key): [FieldKey, Break[]] => [key, under(key)])];
    }),
  );
}

function unflatten(flat: Map<FieldKey, unknown>): object {
  const dates = [...flat.keys()].filter(isIsoDate).sort();
  const lists: [string, unknown[]][] = [
    ...DATE_LISTS.map((name): [string, unknown[]] => [
      name,
      dates.filter((date) => flat.get(date) === name),
    ]),
    ["breaks", BREAK_KEYS.flatMap((key) => flat.get(key) ?? [])],
  ];
  return Object.fromEntries([
    ...[...flat].filter(([key]) => !isIsoDate(key) && !BREAK_KEYS.includes(key)),
    ...lists.filter(([, listed]) => listed.length > 0),
  ]);
}

/** Where two versions of a record differ. Null is a record that does not exist. */
export function changedKeys(before: object | null, after: object | null): FieldKey[] {
  const [a, b] = [flatten(before), flatten(after)];
  return [...new Set([...a.keys(), ...b.keys()])].filter(
    (key) => stringify(a.get(key)) !== stringify(b.get(key)),
  );
}

/** `target`, with the `keys` as they are in `source`. */
export function mergeFields<F extends object>(target: F, source: F, keys: readonly FieldKey[]): F {
  const [merged, from] = [flatten(target), flatten(source)];
  for (const key of keys) {
    if (from.has(key)) merged.set(key, from.get(key));
    else merged.delete(key);
  }
  return unflatten(merged) as F;
}
