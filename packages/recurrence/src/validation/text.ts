import * as z from "zod";

/** Text as it is stored: NFC, "\n" line breaks, and no outer spaces (full-width ones included). */
function tidyText(text: string): string {
  return text.normalize("NFC").replace(/\r\n?/g, "\n").trim();
}

/** The length that limits apply to: code points of the tidied text. */
export function textLength(text: string): number {
  return Array.from(tidyText(text)).length;
}

const LINE_BREAK = /[\n\u2028\u2029]/;
/** Control characters other than tab and line feed, and halves of a surrogate pair. */
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/u;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export function paragraph(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(tidyText)
    .refine((text) => textLength(text) <= maxLength, "too_long")
    .refine((text) => !UNPRINTABLE.test(text), "unprintable")
    .meta({ maxLength });
}

export function singleLine(maxLength: number): z.ZodString {
  return paragraph(maxLength)
    .refine((text) => VISIBLE.test(text), "required")
    .refine((text) => !LINE_BREAK.test(text), "line_break")
    .meta({ minLength: 1, maxLength });
}
