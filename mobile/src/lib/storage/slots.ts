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

export type Slot<T> = { key: string; schema: z.ZodType<T> };

const slot = <T>(key: string, schema: z.ZodType<T>): Slot<T> => ({ key, schema });

export const userFolder = (userId: string): string => `v1/users/${userId}/`;
export const householdFolder = (userId: string, householdId: string): string =>
  `${userFolder(userId)}households/${householdId}/`;

/** One key per edit, so that a damaged record or a second browser tab cannot take others with it. */
export const editKey = ({ updatedAt, typeId }: Edit): string => `outbox/${updatedAt}/${typeId}`;

export const SLOTS = {
  session: slot<Session>("v1/session", sessionRecord),
  clockOffset: slot<number>("v1/clock-offset", z.number()),
  deviceId: slot<string>("v1/device-id", z.string()),
  dayCache: slot<DayCache>("v1/day-cache", dayCacheRecord),
  holidays: (year: number | ""): Slot<Holiday[]> => slot(`v1/holidays/${year}`, holidaysRecord),
  account: (userId: string): Slot<Account> => slot(`${userFolder(userId)}account`, accountRecord),
  removal: (userId: string): Slot<Removal> => slot(`${userFolder(userId)}removal`, removalRecord),
  reminderEdit: (userId: string): Slot<ReminderEdit> =>
    slot(`${userFolder(userId)}reminder-edit`, reminderEditRecord),
  snapshot: (userId: string, householdId: string): Slot<Snapshot> =>
    slot(`${householdFolder(userId, householdId)}types`, snapshotRecord),
  edit: (userId: string, edit: Edit): Slot<Edit> =>
    slot(householdFolder(userId, edit.householdId) + editKey(edit), editRecord),
};
