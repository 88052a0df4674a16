// The shapes that the device stores. Replies pass through them too, so that what is written can be read.
import {
  DEFAULT_REMINDER,
  NONE_ANNOUNCED,
  NO_BREAKS,
  REMINDER_KINDS,
  type ReminderSetting,
  withBreakIds,
} from "@garbage/protocol";
import type { GarbageTypeFields, HouseholdBreaks } from "@garbage/recurrence";
import * as z from "zod";

import type { components } from "../api/schema";
import { breakRecord } from "./schedule-records";
import { withKnownUntil } from "./upgrade";

export type { Change, Edit, FieldsOf, RecordKind } from "./edit-record";

// Zod's compiled parsers need eval, which Hermes lacks and the web app's content policy forbids.
z.config({ jitless: true });

type Wire = components["schemas"];

const NEVER = new Date(0).toISOString();

export const sessionRecord = z.object({ token: z.string(), userId: z.string() });
export type Session = z.output<typeof sessionRecord>;

/** How the last session ended, for the sign-in screen. "server": it no longer knew the token. */
export const lastSessionRecord = z.object({
  endedBy: z.enum(["user", "server", "deletion"]),
  displayName: z.string().optional(),
});
export type LastSession = z.output<typeof lastSessionRecord>;

/** A token that the device has given up, and that its server has yet to hear of. */
export const revocationRecord = z.object({ serverUrl: z.string(), token: z.string() });
export type Revocation = z.output<typeof revocationRecord>;

const timeRecord = z.string().regex(/^\d\d:\d\d$/);

export const reminderFieldsRecord = z.object({
  enabled: z.boolean(),
  time: timeRecord,
  remindWhenEmpty: z.boolean(),
  eveningEnabled: z.boolean().default(DEFAULT_REMINDER.eveningEnabled),
  eveningTime: timeRecord.default(DEFAULT_REMINDER.eveningTime),
}) satisfies z.ZodType<ReminderSetting>;

export const reminderRecord = reminderFieldsRecord.extend({
  updatedAt: z.string().default(NEVER),
  deviceTokens: z.array(z.string()),
  /** What the server has sent to the user's browsers. */
  announced: z
    .object({ daily: z.string().nullable(), evening: z.string().nullable() })
    .default(NONE_ANNOUNCED),
});

export const breakFieldsRecord = z.object({
  breaks: z.array(breakRecord),
  collectsAtNewYear: z.boolean(),
}) satisfies z.ZodType<HouseholdBreaks>;

/** Release 0.2.0 stored breaks without ids. */
export const breakSettingRecord = breakFieldsRecord
  .extend({ updatedAt: z.string() })
  .transform(({ updatedAt, ...setting }) => ({ ...withBreakIds(setting), updatedAt }));

const householdRecord = z.object({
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
  breakSetting: breakSettingRecord.default({ ...NO_BREAKS, updatedAt: NEVER }),
  dateFields: z.array(z.string()).default([]),
});
export type Household = z.output<typeof householdRecord>;

/** "unknown": the server has no record of it, or gives a reason that is newer than this release. */
const departureReason = z
  .enum(["left", "removed", "deletedByUser", "deletedByOwner", "unknown"])
  .catch("unknown");

export const accountRecord = z.object({
  user: z.object({ id: z.string(), displayName: z.string(), createdAt: z.string() }),
  household: householdRecord.nullable(),
  reminder: reminderRecord,
  departure: z
    .object({ householdId: z.string(), joinedAt: z.string(), reason: departureReason })
    .optional(),
}) satisfies z.ZodType<Omit<Wire["Account"], "departure">>;
export type Account = z.output<typeof accountRecord>;

/**
 * Unknown fields from a newer server are kept, so that a later release of the app can read them.
 */
export const storedTypeRecord = z
  .looseObject({ id: z.string(), name: z.string(), updatedAt: z.string() })
  .transform(({ householdId: _household, updatedBy: _author, ...type }) => type);
export type StoredType = z.output<typeof storedTypeRecord>;

/** As the server sent them. Check `isUnderstood` before taking dates from them. */
export function fieldsOfStored({
  id: _id,
  updatedAt: _at,
  ...fields
}: StoredType): GarbageTypeFields {
  return fields as GarbageTypeFields;
}

/** The server's types as last seen. */
export const snapshotRecord = z
  .object({ format: z.number().optional(), types: z.array(storedTypeRecord), syncedAt: z.number() })
  .transform((stored) =>
    stored.format ? stored : { ...stored, types: stored.types.map(withKnownUntil) },
  );
export type Snapshot = z.output<typeof snapshotRecord>;

/** Why the household has gone from this device, kept until the user has read it. */
export const removalRecord = z.object({
  /** Absent if the device had cleared its copy of the account, and kept only its unsent edits. */
  householdName: z.string().optional(),
  unsentEdits: z.number(),
  /** Release 0.1.0 stored none. */
  reason: departureReason.optional(),
});
export type Removal = z.output<typeof removalRecord>;

/** Today's questions that this device has put off, or has asked already. */
export const promptsRecord = z.object({
  yearEndFrom: z.string().optional(),
  endingsSeen: z.array(z.string()).optional(),
  reminderAnswered: z.boolean().optional(),
});
export type Prompts = z.output<typeof promptsRecord>;

/** Never empty: a year that is unavailable has no record. */
export const holidaysRecord = z
  .array(z.object({ date: z.string(), name: z.string(), nameEn: z.string() }))
  .min(1) satisfies z.ZodType<Wire["Holiday"][]>;
export type Holiday = z.output<typeof holidaysRecord>[number];

/** The reminders handed to the system. It outlives a sign-out, so that no day gets a second one. */
export const dayCacheRecord = z.object({
  userId: z.string(),
  /** The last dates that the daily and the evening reminder have announced. */
  remindedOn: z.string().nullable(),
  eveningRemindedOf: z.string().nullable().default(null),
  computedAt: z.number(),
  days: z.array(
    z.object({
      kind: z.enum(REMINDER_KINDS).default("daily"),
      date: z.string(),
      garbageTypeIds: z.array(z.string()),
      at: z.number(),
    }),
  ),
});
export type DayCache = z.output<typeof dayCacheRecord>;
