import { DEFAULT_REMINDER, type ReminderSetting } from "@garbage/protocol";
import { instantIn, plusDays, todayIn } from "@garbage/recurrence";

import type { VersionColumns } from "../database/schema";
import { type Caller, requireSession } from "./callers";
import { type Context, inTransaction, toIso } from "./context";
import { type Edit, NEVER_WRITTEN, type Outcome, applyEdit } from "./last-write-wins";

export type StoredReminder = ReminderSetting & { updatedAt: string; deviceTokens: string[] };

/** Browsers that were cleared never sign out, so past this many the oldest token is dropped. */
const MAX_DEVICES = 50;

/** The first instant after `now` at which the household's clock shows `time`. */
export function nextReminderAt(timeZone: string, time: string, now: number): number {
  const today = todayIn(timeZone, new Date(now));
  const todays = instantIn(timeZone, today, time).getTime();
  return todays > now ? todays : instantIn(timeZone, plusDays(today, 1), time).getTime();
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
  if (!row) return { ...NEVER_WRITTEN, fields: DEFAULT_REMINDER };
  const { enabled, time, remind_when_empty } = row;
  return {
    ...row,
    fields: { enabled: enabled === 1, time, remindWhenEmpty: remind_when_empty === 1 },
  };
}

export async function getReminder(ctx: Context, userId: string): Promise<StoredReminder> {
  const { fields, updated_at } = await readVersion(ctx, userId);
  return {
    ...fields,
    updatedAt: toIso(updated_at),
    deviceTokens: await deviceTokensOf(ctx, userId),
  };
}

export type Recipient = {
  userId: string;
  householdId: string;
  timezone: string;
  time: string;
  remindWhenEmpty: number;
  timedAt: number;
};

/** Undefined unless the user has the reminder on and is in a household. */
export function findRecipient({ db }: Context, userId: string): Promise<Recipient | undefined> {
  return db
    .selectFrom("reminder_settings as setting")
    .innerJoin("memberships", "memberships.user_id", "setting.user_id")
    .innerJoin("households", "households.id", "memberships.household_id")
    .select(["setting.user_id as userId", "household_id as householdId", "timezone", "time"])
    .select(["remind_when_empty as remindWhenEmpty", "timed_at as timedAt"])
    .where("setting.user_id", "=", userId)
    .where("enabled", "=", 1)
    .executeTakeFirst();
}

/** Call after the user's reminder time or household changes. */
export async function rescheduleReminder(ctx: Context, userId: string): Promise<void> {
  const { db, now } = ctx;
  const active = await findRecipient(ctx, userId);
  const next_at = active ? nextReminderAt(active.timezone, active.time, now()) : null;
  await db
    .updateTable("reminder_settings")
    .set({ timed_at: now(), next_at })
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

export function saveReminder(
  ctx: Context,
  caller: Caller,
  edit: Edit<ReminderSetting>,
  deviceToken: string | null | undefined,
): Promise<Outcome<ReminderSetting> & StoredReminder> {
  const { userId } = caller;
  return inTransaction(ctx, async (tx) => {
    await requireSession(tx, caller);
    const current = await readVersion(tx, userId);
    async function save(
      { enabled, time, remindWhenEmpty }: ReminderSetting,
      version: VersionColumns,
    ): Promise<void> {
      const columns = {
        ...version,
        enabled: enabled ? 1 : 0,
        time,
        remind_when_empty: remindWhenEmpty ? 1 : 0,
      } as const;
      await tx.db
        .insertInto("reminder_settings")
        .values({ user_id: userId, timed_at: tx.now(), ...columns })
        .onConflict((conflict) => conflict.column("user_id").doUpdateSet(columns))
        .execute();
      if (current.fields.enabled !== enabled || current.fields.time !== time)
        await rescheduleReminder(tx, userId);
    }
    const outcome = await applyEdit(
      tx,
      userId,
      { name: "reminder", householdId: null, current, save },
      edit,
    );
    if (deviceToken) await addDevice(tx, caller, deviceToken);
    return { ...outcome, ...(await getReminder(tx, userId)) };
  });
}
