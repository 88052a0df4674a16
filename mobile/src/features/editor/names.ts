import { foldName } from "@/lib/store/fold-name";

export function isTaken(name: string, taken: readonly string[]): boolean {
  const wanted = foldName(name);
  return taken.some((other) => foldName(other) === wanted);
}

/** Each offer is a name's parts. One that the household has, whole or by a part, is left out. */
export function unusedNames(offers: readonly string[][], taken: readonly string[]): string[][] {
  return offers.filter(
    (parts) => ![parts.join(" "), ...parts].some((name) => isTaken(name, taken)),
  );
}
