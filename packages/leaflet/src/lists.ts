export const unique = <T>(values: Iterable<T>): T[] => [...new Set(values)];

export const sorted = (texts: Iterable<string>): string[] => unique(texts).sort();

export const ascending = (values: Iterable<number>): number[] =>
  unique(values).sort((a, b) => a - b);

/** Both ends included. */
export const range = (first: number, last: number): number[] =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, at) => first + at);

/** Groups keep the order of their first items. Hermes has no `Map.groupBy`. */
export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
