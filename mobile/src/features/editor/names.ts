/** Width, case and spaces aside, as a person would compare two names. */
const plain = (name: string): string => name.normalize("NFKC").toLowerCase().replace(/\s/g, "");

export function isTaken(name: string, taken: readonly string[]): boolean {
  const wanted = plain(name);
  return taken.some((other) => plain(other) === wanted);
}

/** Each offer is a name's parts. One that the household has, whole or by a part, is left out. */
export function unusedNames(offers: readonly string[][], taken: readonly string[]): string[][] {
  return offers.filter(
    (parts) => ![parts.join(" "), ...parts].some((name) => isTaken(name, taken)),
  );
}
