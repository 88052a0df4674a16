// The storage key of each record. A shape that old records do not fit needs a new version and a
// migration.
import type { Language } from "@garbage/recurrence";
import * as z from "zod";

import { editRecord } from "./edit-record";
import {
  type Account,
  type DayCache,
  type Edit,
  type Holiday,
  type Prompts,
  type LastSession,
  type Removal,
  type Revocation,
  type Session,
  type Snapshot,
  accountRecord,
  dayCacheRecord,
  holidaysRecord,
  promptsRecord,
  lastSessionRecord,
  removalRecord,
  revocationRecord,
  sessionRecord,
  snapshotRecord,
} from "./records";

export type StorageKey<T> = { key: string; schema: z.ZodType<T> };

const entry = <T>(key: string, schema: z.ZodType<T>): StorageKey<T> => ({ key, schema });

/** Each holds one folder per user. */
export const USER_ROOTS = { records: "v1/users/", outbox: "v2/outbox/" };

export const userFolder = (userId: string): string => `${USER_ROOTS.records}${userId}/`;
export const householdFolder = (userId: string, householdId: string): string =>
  `${userFolder(userId)}households/${householdId}/`;
export const outboxFolder = (userId: string): string => `${USER_ROOTS.outbox}${userId}/`;

/** One key per edit, so that a damaged record or a second browser tab cannot take others with it. */
export const editKey = ({ updatedAt, position = updatedAt, kind, id }: Edit): string =>
  `${position}/${kind}/${id}`;

/** In `device.sharedStorage`, whichever server is in use. */
export const SHARED_KEYS = {
  /** Absent until the user has chosen a server or signed in to one. */
  chosenServer: entry<string>("v1/chosen-server", z.string()),
  firstServer: entry<string>("v1/first-server", z.string()),
  deviceId: entry<string>("v1/device-id", z.string()),
  calendarView: entry("v1/calendar-view", z.enum(["dots", "names"])),
  exactAlarmsOffered: entry<boolean>("v1/exact-alarms-offered", z.boolean()),
  language: entry<Language>("v1/language", z.enum(["en", "ja"])),
  revocation: (token: string): StorageKey<Revocation> =>
    entry(`v1/revocations/${token}`, revocationRecord),
};

/** In `device.storage`, which belongs to one server. */
export const STORAGE_KEYS = {
  session: entry<Session>("v1/session", sessionRecord),
  lastSession: entry<LastSession>("v1/last-session", lastSessionRecord),
  /** The code of an invite link that was opened, until the user is in a household. */
  inviteCode: entry<string>("v1/invite-code", z.string()),
  /** The user who has seen or turned down a copy of this device's key. */
  keySeenBy: entry<string>("v1/key-seen-by", z.string()),
  clockOffset: entry<number>("v1/clock-offset", z.number()),
  dayCache: entry<DayCache>("v1/day-cache", dayCacheRecord),
  holidays: (year: number | ""): StorageKey<Holiday[]> =>
    entry(`v1/holidays/${year}`, holidaysRecord),
  account: (userId: string): StorageKey<Account> =>
    entry(`${userFolder(userId)}account`, accountRecord),
  removal: (userId: string): StorageKey<Removal> =>
    entry(`${userFolder(userId)}removal`, removalRecord),
  snapshot: (userId: string, householdId: string): StorageKey<Snapshot> =>
    entry(`${householdFolder(userId, householdId)}types`, snapshotRecord),
  prompts: (userId: string, householdId: string): StorageKey<Prompts> =>
    entry(`${householdFolder(userId, householdId)}prompts`, promptsRecord),
  /** The last role that the user was shown, so that a hand-over is announced once. */
  knownRole: (userId: string, householdId: string): StorageKey<"owner" | "member"> =>
    entry(`${householdFolder(userId, householdId)}known-role`, z.enum(["owner", "member"])),
  feedAlarms: (userId: string): StorageKey<{ morning?: string; evening?: string }> =>
    entry(
      `${userFolder(userId)}feed-alarms`,
      z.object({ morning: z.iso.time(), evening: z.iso.time() }).partial(),
    ),
  edit: (userId: string, edit: Edit): StorageKey<Edit> =>
    entry(outboxFolder(userId) + editKey(edit), editRecord),
};
