import * as z from "zod";

import { isYearly } from "../breaks";
import { isIsoDate } from "../iso-date";
import type { Break } from "../rule";
import { dateText, isInRange } from "./date";
import { whenValid } from "./field-errors";
import { LIMITS } from "./limits";

/** 2000 is a leap year, so 02-29 is a day. */
const asDate = (end: string): string => (isYearly(end) ? `2000-${end}` : end);

const end = dateText
  .refine((text) => isIsoDate(asDate(text)), "invalid_date")
  .refine((text) => isInRange(asDate(text)), "out_of_range")
  .meta({ description: "MM-DD for every year, or YYYY-MM-DD for once" });

const id = z.string().regex(/^[\w-]{1,64}$/, "invalid");

export const breakDaysShape = { from: end, to: end };

export const breakSchema = z
  .object({ id: id.optional(), ...breakDaysShape } satisfies Record<keyof Break, z.ZodType>)
  .refine(({ from, to }) => isYearly(from) === isYearly(to), {
    path: ["to"],
    error: "mixed_forms",
    when: whenValid("from", "to"),
  })
  .refine(({ from, to }) => isYearly(from) || from <= to, {
    path: ["to"],
    error: "end_before_start",
    when: whenValid("from", "to"),
  })
  .meta({ id: "Break" });

export const breaksSchema = z
  .array(breakSchema)
  .max(LIMITS.breaksPerHousehold, "too_many")
  .refine((breaks) => {
    const ids = breaks.flatMap((period) => period.id ?? []);
    return new Set(ids).size === ids.length;
  }, "repeated_id");
