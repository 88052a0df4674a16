import { kindsOf } from "@garbage/recurrence";

import { foldName } from "@/lib/store/fold-name";

export function isTaken(name: string, taken: readonly string[]): boolean {
  const wanted = foldName(name);
  return taken.some((other) => foldName(other) === wanted);
}

/** By kind, each offer is a name's parts. A kind that the household has by any name is left out. */
export function unusedNames(
  offers: Record<string, string[]>,
  taken: readonly string[],
): string[][] {
  const kinds = new Set<string>(taken.flatMap((name) => kindsOf(name)));
  return Object.entries(offers)
    .filter(([kind]) => !kinds.has(kind))
    .map(([, parts]) => parts);
}
