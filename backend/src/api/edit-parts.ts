// What the routes of all records that devices edit offline have in common.
import { BREAK_KEYS } from "@garbage/protocol";
import { LIMITS, isIsoDate } from "@garbage/recurrence";
import { z } from "@hono/zod-openapi";

import type { Outcome } from "../services/last-write-wins";

/** Every date of two full lists can leave, and as many others can come. */
const MAX_CHANGED = 4 * LIMITS.datesPerList + 10;

/** The keys that an edit may name: these fields, with dates and break keys in place of the lists. */
export function changedSchema({ shape }: z.ZodObject): z.ZodOptional<z.ZodArray<z.ZodString>> {
  const { addedDates, skippedDates: _, breaks, ...fields } = shape;
  const isKey = (key: string): boolean =>
    Object.hasOwn(fields, key) ||
    (addedDates !== undefined && isIsoDate(key)) ||
    (breaks !== undefined && BREAK_KEYS.includes(key));
  return z
    .array(z.string().refine(isKey, "invalid"))
    .max(MAX_CHANGED, "too_many")
    .optional()
    .meta({ description: "What the author changed. Only that is written. Left out: everything" });
}

export const editQuery = z.object({
  previous: z
    .literal("true")
    .optional()
    .meta({ description: "Adds `previous` to the reply: the fields that a written edit found" }),
});

export function editReply<R extends Outcome<unknown>>(
  result: R,
  query: z.output<typeof editQuery>,
): R {
  return query.previous ? result : { ...result, previous: undefined };
}
