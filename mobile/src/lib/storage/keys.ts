// Where each record lives. A change of shape needs a new version here and a migration from the old.
import * as z from "zod";

import {
  type Account,
  type DayCache,
  type Edit,
  type Holiday,
  type ReminderEdit,
  type Removal,
  type Session,
  type Snapshot,
  accountRecord,
  dayCacheRecord,
  editRecord,
  holidaysRecord,
  reminderEditRecord,
  removalRecord,
  sessionRecord,
  snapshotRecord,
} from "./records";

export type StorageKey<T> = { key: string; schema: z.ZodType<T> };

const entry = <T>(key: string, schema: z.ZodType<T>): StorageKey<T> => ({ key, schema });

export const userFolder = (userId: string): string => `v1/users/${userId}/`;
export const householdFolder = (userId: string, householdId: string): string =>
  `${userFolder(userId)}households/${householdId}/`;

/** One key per edit, so that a damaged record or a second browser tab cannot take others with it. */
export const editKey = ({ updatedAt, typeId }: Edit): string => `outbox/${updatedAt}/${typeId}`;

export const STORAGE_KEYS = {
  session: entry<Session>("v1/session", sessionRecord),
  clockOffset: entry<number>("v1/clock-offset", z.number()),
  deviceId: entry<string>("v1/device-id", z.string()),
  dayCache: entry<DayCache>("v1/day-cache", dayCacheRecord),
  holidays: (year: number | ""): StorageKey<Holiday[]> =>
    entry(`v1/holidays/${year}`, holidaysRecord),
  account: (userId: string): StorageKey<Account> =>
    entry(`${userFolder(userId)}account`, accountRecord),
  removal: (userId: string): StorageKey<Removal> =>
    entry(`${userFolder(userId)}removal`, removalRecord),
  reminderEdit: (userId: string): StorageKey<ReminderEdit> =>
    entry(`${userFolder(userId)}reminder-edit`, reminderEditRecord),
  snapshot: (userId: string, householdId: string): StorageKey<Snapshot> =>
    entry(`${householdFolder(userId, householdId)}types`, snapshotRecord),
  edit: (userId: string, edit: Edit): StorageKey<Edit> =>
    entry(householdFolder(userId, edit.householdId) + editKey(edit), editRecord),
};
