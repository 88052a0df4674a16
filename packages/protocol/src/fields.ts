// An edit replaces only what its author changed. App and backend both compare and merge records here.
import { isIsoDate } from "@garbage/recurrence";
import stringify from "fast-json-stable-stringify";

/** A field's name, or a one-off date: two members can change different dates of one type. */
export type FieldKey = string;

const DATE_LISTS = ["addedDates", "skippedDates"];

/** Each field under its name, except that each listed date stands by itself, with its list's name. */
function flatten(fields: object | null): Map<FieldKey, unknown> {
  return new Map(
    Object.entries(fields ?? {}).flatMap(([name, value]): [FieldKey, unknown][] => {
      if (value === undefined) return [];
      return DATE_LISTS.includes(name)
        ? value.map((date: string) => [date, name])
        : [[name, value]];
    }),
  );
}

function unflatten(flat: Map<FieldKey, unknown>): object {
  const dates = [...flat.keys()].filter(isIsoDate).sort();
  const lists = DATE_LISTS.map(
    (name) => [name, dates.filter((date) => flat.get(date) === name)] as const,
  );
  return Object.fromEntries([
    ...[...flat].filter(([key]) => !isIsoDate(key)),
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
