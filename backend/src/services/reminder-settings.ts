import { DEFAULT_REMINDER, type ReminderSetting } from "@garbage/protocol";
import { instantIn, plusDays, todayIn } from "@garbage/recurrence";

import { type Caller, requireSession } from "./callers";
import { type Context, inTransaction } from "./context";

export type StoredReminder = ReminderSetting & { deviceTokens: string[] };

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

export async function getReminder(ctx: Context, userId: string): Promise<StoredReminder> {
  const row = await ctx.db
    .selectFrom("reminder_settings")
    .selectAll()
    .where("user_id", "=", userId)
    .executeTakeFirst();
  const setting = row
    ? { enabled: row.enabled === 1, time: row.time, remindWhenEmpty: row.remind_when_empty === 1 }
    : DEFAULT_REMINDER;
  return { ...setting, deviceTokens: await deviceTokensOf(ctx, userId) };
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
  { enabled, time, remindWhenEmpty }: ReminderSetting,
  deviceToken: string | null | undefined,
): Promise<StoredReminder> {
  return inTransaction(ctx, async (tx) => {
    await requireSession(tx, caller);
    const before = await getReminder(tx, caller.userId);
    const columns = {
      enabled: enabled ? 1 : 0,
      time,
      remind_when_empty: remindWhenEmpty ? 1 : 0,
    } as const;
    await tx.db
      .insertInto("reminder_settings")
      .values({ user_id: caller.userId, timed_at: tx.now(), ...columns })
      .onConflict((conflict) => conflict.column("user_id").doUpdateSet(columns))
      .execute();
    if (before.enabled !== enabled || before.time !== time)
      await rescheduleReminder(tx, caller.userId);
    if (deviceToken) await addDevice(tx, caller, deviceToken);
    return getReminder(tx, caller.userId);
  });
}
