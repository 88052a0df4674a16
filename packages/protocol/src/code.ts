/**
 * Normalises a typed code to plain capitals. It accepts any case, full-width letters, spaces, and
 * every dash that a Japanese keyboard puts on the hyphen key.
 */
export function tidyCode(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}ー−]/gu, "")
    .toUpperCase();
}
