// What the routes of all records that devices edit offline have in common.
import type { FieldKey } from "@garbage/protocol";
import { LIMITS } from "@garbage/recurrence";
import { z } from "@hono/zod-openapi";

import type { Outcome } from "../services/last-write-wins";
import { instantSchema } from "./schemas";

/** One edit may remove every date of a full type and add as many new ones. */
const MAX_CHANGED = 2 * (3 * LIMITS.datesPerList + LIMITS.slipsPerType) + 10;

type ChangeShape = {
  changed: z.ZodOptional<z.ZodArray<z.ZodString>>;
  changedAt: z.ZodOptional<z.ZodRecord<z.ZodString, typeof instantSchema>>;
  baseUpdatedAt: z.ZodOptional<typeof instantSchema>;
};

/** The fields of a request body that say what the edit changed, and when. */
export function changeShape(isKey: (key: FieldKey) => boolean): ChangeShape {
  const key = z.string().refine(isKey, "invalid");
  return {
    changed: z
      .array(key)
      .max(MAX_CHANGED, "too_many")
      .optional()
      .meta({ description: "What the author changed. Only that is written. Left out: everything" }),
    changedAt: z
      .record(key, instantSchema)
      .optional()
      .meta({ description: "When a key was changed, if that was before `updatedAt`" }),
    baseUpdatedAt: instantSchema
      .optional()
      .meta({ description: "The `updatedAt` of the version that the author started from" }),
  };
}

export const outcomeShape = {
  applied: z.boolean().meta({ description: "All of the edit stands" }),
  lost: z
    .array(z.string())
    .optional()
    .meta({ description: "Of an edit that was written in part, the keys that a newer one holds" }),
  unseen: z
    .array(z.string())
    .optional()
    .meta({ description: "The keys that it wrote over a change made since `baseUpdatedAt`" }),
};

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
