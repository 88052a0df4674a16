import {
  type Announced,
  DEFAULT_REMINDER,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSetting,
  kindsOn,
  reminderTime,
  slotsAfter,
  withTrueEvening,
} from "@garbage/protocol";
import type { Selectable } from "kysely";

import type { Tables, VersionColumns } from "../database/schema";
import { type Caller, requireSession } from "./callers";
import { type Context, inTransaction, toIso } from "./context";
import { type Edit, NEVER_WRITTEN, type Outcome, applyEdit } from "./last-write-wins";
import { readAnnounced } from "./reminder-ledger";

export type StoredReminder = ReminderSetting & {
  updatedAt: string;
  deviceTokens: string[];
  announced: Announced;
};

/** Browsers that were cleared never sign out, so past this many the oldest token is dropped. */
const MAX_DEVICES = 50;

export const TIMED_AT_COLUMNS = { daily: "timed_at", evening: "evening_timed_at" } as const;

type SettingRow = Selectable<Tables["reminder_settings"]>;

function settingOf(row: SettingRow): ReminderSetting {
  return withTrueEvening({
    enabled: row.enabled === 1,
    time: row.time,
    remindWhenEmpty: row.remind_when_empty === 1,
    eveningEnabled: row.evening_enabled === 1,
    eveningTime: row.evening_time,
  });
}

export async function deviceTokensOf({ db }: Context, userId: string): Promise<string[]> {
  const devices = await db
    .selectFrom("device_tokens")
    .select("token")
    .where("user_id", "=", userId)
    .orderBy("created_at")
    .execute();
  return devices.map(({ token }) => token);
}

async function readVersion(
  { db }: Context,
  userId: string,
): Promise<VersionColumns & { fields: ReminderSetting }> {
  const row = await db
    .selectFrom("reminder_settings")
    .selectAll()
    .where("user_id", "=", userId)
    .executeTakeFirst();
  return row ? { ...row, fields: settingOf(row) } : { ...NEVER_WRITTEN, fields: DEFAULT_REMINDER };
}

export async function getReminder(ctx: Context, userId: string): Promise<StoredReminder> {
  const { fields, updated_at } = await readVersion(ctx, userId);
  return {
    ...fields,
    updatedAt: toIso(updated_at),
    deviceTokens: await deviceTokensOf(ctx, userId),
    announced: await readAnnounced(ctx, userId),
  };
}

export type Recipient = SettingRow & {
  household_id: string;
  timezone: string;
  setting: ReminderSetting;
};

/** Undefined unless the user has a reminder on and is in a household. */
export async function findRecipient(
  { db }: Context,
  userId: string,
): Promise<Recipient | undefined> {
  const row = await db
    .selectFrom("reminder_settings as setting")
    .innerJoin("memberships", "memberships.user_id", "setting.user_id")
    .innerJoin("households", "households.id", "memberships.household_id")
    .selectAll("setting")
    .select(["household_id", "timezone"])
    .where("setting.user_id", "=", userId)
    .executeTakeFirst();
  const setting = row && settingOf(row);
  return setting && kindsOn(setting).length > 0 ? { ...row, setting } : undefined;
}

export function nextSlotAt({ setting, timezone }: Recipient, now: number): number {
  return slotsAfter(setting, timezone, now).next().value?.at ?? Infinity;
}

/** Call after the user's household changes, or the time of some `kinds` of reminder. */
export async function rescheduleReminder(
  ctx: Context,
  userId: string,
  kinds: readonly ReminderKind[] = REMINDER_KINDS,
): Promise<void> {
  const recipient = await findRecipient(ctx, userId);
  const now = ctx.now();
  // Never postpone the next visit: the other reminder may be just due, or waiting for a retry.
  const owedAt = Math.max(recipient?.next_at ?? Infinity, now + 1);
  await ctx.db
    .updateTable("reminder_settings")
    .set({
      ...Object.fromEntries(kinds.map((kind) => [TIMED_AT_COLUMNS[kind], now])),
      next_at: recipient ? Math.min(owedAt, nextSlotAt(recipient, now)) : null,
    })
    .where("user_id", "=", userId)
    .execute();
}

async function addDevice(
  tx: Context,
  { userId, sessionHash }: Caller,
  token: string,
): Promise<void> {
  const latest = { session_hash: sessionHash, created_at: tx.now() };
  await tx.db
    .insertInto("device_tokens")
    .values({ user_id: userId, token, ...latest })
    .onConflict((conflict) => conflict.columns(["user_id", "token"]).doUpdateSet(latest))
    .execute();
  for (const stale of (await deviceTokensOf(tx, userId)).slice(0, -MAX_DEVICES)) {
    await tx.db
      .deleteFrom("device_tokens")
      .where("user_id", "=", userId)
      .where("token", "=", stale)
      .execute();
  }
}

/** A field that the edit leaves out stays as stored. The API makes the evening fields optional. */
export function saveReminder(
  ctx: Context,
  caller: Caller,
  { fields, changed = Object.keys(fields), ...stamps }: Edit<Partial<ReminderSetting>>,
  deviceToken: string | null | undefined,
): Promise<Outcome<ReminderSetting> & StoredReminder> {
  const { userId } = caller;
  return inTransaction(ctx, async (tx) => {
    await requireSession(tx, caller);
    const current = await readVersion(tx, userId);
    async function save(setting: ReminderSetting, version: VersionColumns): Promise<void> {
      const columns = {
        ...version,
        enabled: setting.enabled ? 1 : 0,
        time: setting.time,
        remind_when_empty: setting.remindWhenEmpty ? 1 : 0,
        evening_enabled: setting.eveningEnabled ? 1 : 0,
        evening_time: setting.eveningTime,
      } as const;
      await tx.db
        .insertInto("reminder_settings")
        .values({ user_id: userId, timed_at: tx.now(), ...columns })
        .onConflict((conflict) => conflict.column("user_id").doUpdateSet(columns))
        .execute();
      const retimed = REMINDER_KINDS.filter(
        (kind) => reminderTime(setting, kind) !== reminderTime(current.fields, kind),
      );
      if (retimed.length > 0) await rescheduleReminder(tx, userId, retimed);
    }
    const outcome = await applyEdit(
      tx,
      userId,
      { name: "reminder", householdId: null, current, save },
      {
        fields: { ...DEFAULT_REMINDER, ...fields },
        changed: changed.filter((key) => key in fields),
        ...stamps,
      },
    );
    if (deviceToken) await addDevice(tx, caller, deviceToken);
    return { ...outcome, ...(await getReminder(tx, userId)) };
  });
}
