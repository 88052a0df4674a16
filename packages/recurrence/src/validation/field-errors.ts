import type * as z from "zod";

/** Stable codes, which the app words in its own language. Schemas give them as their message. */
const FIELD_ERROR_CODES = [
  "required",
  "too_long",
  "line_break",
  "unprintable",
  "unknown_color",
  "too_many",
  "out_of_range",
  "invalid_date",
  "anchor_weekday",
  "end_before_start",
  "anchor_after_end",
  "never_in_months",
  "never_in_period",
  "added_and_skipped",
  "same_day",
  "mixed_forms",
  "repeated_id",
  "invalid",
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** `path` is dotted, such as "rules.0.anchorDate". */
export type FieldError = { path: string; code: FieldErrorCode };

/** The first error of each field. A value of the wrong shape altogether is "invalid". */
export function fieldErrorsOf(error: z.ZodError | undefined): FieldError[] {
  const codes = new Map<string, FieldErrorCode>();
  for (const issue of error?.issues ?? []) {
    const path = issue.path.join(".");
    const code = FIELD_ERROR_CODES.find((known) => known === issue.message) ?? "invalid";
    if (!codes.has(path)) codes.set(path, code);
  }
  return Array.from(codes, ([path, code]) => ({ path, code }));
}

/** Runs a check across fields as soon as these are valid, whatever is wrong with the others. */
export function whenValid(...fields: string[]): (payload: z.core.ParsePayload) => boolean {
  return ({ issues }) =>
    issues.every(({ path: [field] = [] }) => typeof field === "string" && !fields.includes(field));
}

export const isValidSoFar = ({ issues }: z.core.ParsePayload): boolean => issues.length === 0;
