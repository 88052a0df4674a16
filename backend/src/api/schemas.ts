import { reminderSettingSchema } from "@garbage/protocol";
import { z } from "@hono/zod-openapi";

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, "invalid");
export const idParams = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({ offset: true });

/** An id that another system chose, such as a device token: any text that SQLite stores intact. */
export const opaqueSchema = z
  .string()
  .min(1, "required")
  .max(512, "too_long")
  .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), "unprintable");

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.array(z.object({ path: z.string(), code: z.string() })).optional(),
  })
  .meta({ id: "ApiError" });

export const userSchema = z
  .object({ id: idSchema, displayName: z.string(), createdAt: instantSchema })
  .meta({ id: "User" });

export const storedReminderSchema = reminderSettingSchema
  .extend({
    updatedAt: instantSchema,
    deviceTokens: z.array(z.string()),
    announced: z
      .object({ daily: z.string().nullable(), evening: z.string().nullable() })
      .meta({ description: "The last date that the server announced in each kind of reminder" }),
  })
  .meta({ id: "ReminderSetting" });
