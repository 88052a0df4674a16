/**
 * A code as people type it, in plain capitals: any case, full-width, and with spaces or any of
 * the dashes that a Japanese keyboard puts on the hyphen key.
 */
export function tidyCode(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}ー−]/gu, "")
    .toUpperCase();
}
