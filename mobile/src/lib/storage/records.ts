// The shapes that the device stores. Replies pass through them too, so that what is written can be read.
import { reminderSettingSchema } from "@garbage/protocol";
import { garbageTypeSchema } from "@garbage/recurrence";
import * as z from "zod";

import type { components } from "../api/schema";

// Zod's compiled parsers need eval, which Hermes lacks and the web app's content policy forbids.
z.config({ jitless: true });

type Wire = components["schemas"];

export const sessionRecord = z.object({ token: z.string(), userId: z.string() });
export type Session = z.output<typeof sessionRecord>;

export const accountRecord = z.object({
  user: z.object({ id: z.string(), displayName: z.string(), createdAt: z.string() }),
  household: z
    .object({
      id: z.string(),
      name: z.string(),
      ownerId: z.string(),
      timezone: z.string(),
      createdAt: z.string(),
      members: z.array(
        z.object({
          userId: z.string(),
          displayName: z.string(),
          role: z.enum(["owner", "member"]),
          joinedAt: z.string(),
        }),
      ),
    })
    .nullable(),
  reminder: reminderSettingSchema.extend({ deviceTokens: z.array(z.string()) }),
}) satisfies z.ZodType<Wire["Account"]>;
export type Account = Wire["Account"];
export type Household = Wire["Household"];

export const typeRecord = garbageTypeSchema.extend({ id: z.string(), updatedAt: z.string() });
export type GarbageType = z.output<typeof typeRecord>;

/** The server's types as last seen. */
export const snapshotRecord = z.object({ types: z.array(typeRecord), syncedAt: z.number() });
export type Snapshot = z.output<typeof snapshotRecord>;

export const editRecord = z.object({
  householdId: z.string(),
  typeId: z.string(),
  updatedAt: z.string(),
  name: z.string(),
  /** Null for a delete. */
  fields: garbageTypeSchema.nullable(),
  /** A refused or lost edit stays until its author has dealt with it. */
  status: z.enum(["queued", "refused", "lost"]),
  refusalCode: z.string().optional(),
});
export type Edit = z.output<typeof editRecord>;

export const reminderEditRecord = reminderSettingSchema.extend({
  deviceToken: z.string().optional(),
});
export type ReminderEdit = z.output<typeof reminderEditRecord>;

/** Why the household has gone from this device, kept until the user has read it. */
export const removalRecord = z.object({ householdName: z.string(), unsentEdits: z.number() });
export type Removal = z.output<typeof removalRecord>;

/** Never empty: a year that is unavailable has no record. */
export const holidaysRecord = z
  .array(z.object({ date: z.string(), name: z.string(), nameEn: z.string() }))
  .min(1) satisfies z.ZodType<Wire["Holiday"][]>;
export type Holiday = Wire["Holiday"];

/** The reminders handed to the system. It outlives a sign-out, so that no day gets a second one. */
export const dayCacheRecord = z.object({
  userId: z.string(),
  /** The last day whose reminder has gone off. */
  remindedOn: z.string().nullable(),
  computedAt: z.number(),
  days: z.array(
    z.object({ date: z.string(), garbageTypeIds: z.array(z.string()), at: z.number() }),
  ),
});
export type DayCache = z.output<typeof dayCacheRecord>;
