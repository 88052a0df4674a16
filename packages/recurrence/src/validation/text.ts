import { countGraphemes } from "unicode-segmenter/grapheme";
import * as z from "zod";

import { isValidSoFar } from "./field-errors";

/** The longest emoji has ten code points. Without a cap one character could hold any number. */
const CODE_POINTS_PER_CHARACTER = 10;

/**
 * Runs of anything but the compatibility kanji. NFC would swap those for their common forms, such
 * as U+FA10 for U+585A, and they occur in people's names.
 */
const COMPOSABLE = /[^\uF900-\uFAFF\u{2F800}-\u{2FA1F}]+/gu;

/** Text as it is stored: composed, "\n" line breaks, and no outer spaces (full-width included). */
function tidyText(text: string): string {
  return text
    .trim()
    .replace(COMPOSABLE, (run) => run.normalize("NFC"))
    .replace(/\r\n?/g, "\n");
}

/** The length that limits apply to: the characters that a person sees in the tidied text. */
export function textLength(text: string): number {
  return countGraphemes(tidyText(text));
}

/** A code point is one or two UTF-16 units, so huge text is known by its length alone. */
function isUnderCap(text: string, maxLength: number): boolean {
  const cap = maxLength * CODE_POINTS_PER_CHARACTER;
  return text.length <= 2 * cap && Array.from(text).length <= cap;
}

const LINE_BREAK = /[\n\u2028\u2029]/;
/** Control characters other than tab and line feed, and halves of a surrogate pair. */
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/u;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export function paragraph(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => (isUnderCap(text, maxLength) ? tidyText(text) : text))
    .refine((text) => isUnderCap(text, maxLength) && countGraphemes(text) <= maxLength, "too_long")
    .refine((text) => !UNPRINTABLE.test(text), { error: "unprintable", when: isValidSoFar })
    .meta({ maxLength });
}

export function singleLine(maxLength: number): z.ZodString {
  return paragraph(maxLength)
    .refine((text) => VISIBLE.test(text), { error: "required", when: isValidSoFar })
    .refine((text) => !LINE_BREAK.test(text), { error: "line_break", when: isValidSoFar })
    .meta({ minLength: 1, maxLength });
}
