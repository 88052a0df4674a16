import { kindsOf } from "@garbage/recurrence";

import { foldName } from "@/lib/store/fold-name";

import type { Editor } from "./use-editor";

export function isTaken(name: string, taken: readonly string[]): boolean {
  const wanted = foldName(name);
  return taken.some((other) => foldName(other) === wanted);
}

/**
 * The common names to offer, each in parts. It leaves out kinds that the household has by any name.
 */
export function unusedNames(
  offers: Record<string, string[]>,
  taken: readonly string[],
): string[][] {
  const kinds = new Set<string>(taken.flatMap((name) => kindsOf(name)));
  return Object.entries(offers)
    .filter(([kind]) => !kinds.has(kind))
    .map(([, parts]) => parts);
}

/** A common name comes with a colour, which a new type takes unless one has been chosen for it. */
export function rename({ subject, draft, change }: Editor, name: string, color?: string): void {
  const isColorOpen = subject.typeId === undefined && draft.color === subject.draft.color;
  change(color && isColorOpen ? { name, color } : { name });
}
