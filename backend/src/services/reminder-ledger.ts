// The days on which each user was reminded. It makes a reminder once a day, whatever the clock does.
import type { IsoDate } from "@garbage/recurrence";

import { type Context, inTransaction } from "./context";

/** Counted in entries and not by age, or a clock that jumps ahead would drop the true today. */
const EARLIER_DAYS_KEPT = 7;
const ON_TIME_MS = 60_000;

/** Marks entries after `today`. Either the clock ran ahead when they were made, or it is behind now. */
export async function doubtLaterDays(
  { db }: Context,
  userId: string,
  today: IsoDate,
): Promise<void> {
  const later = await db
    .selectFrom("reminder_sends")
    .select("date")
    .where("user_id", "=", userId)
    .where("date", ">", today)
    .where("doubted", "=", 0)
    .executeTakeFirst();
  if (!later) return;
  await db
    .updateTable("reminder_sends")
    .set({ doubted: 1 })
    .where("user_id", "=", userId)
    .where("date", ">", today)
    .execute();
}

/**
 * Enters the day. False if it is there already, unless the entry is doubted and the reminder is on
 * time: a clock that had run ahead reaches the day again by ticking, while one that had fallen
 * behind jumps back to some moment after the true reminder.
 */
export function claimDay(
  ctx: Context,
  userId: string,
  date: IsoDate,
  lateByMs: number,
): Promise<boolean> {
  return inTransaction(ctx, async ({ db }) => {
    const entries = db.deleteFrom("reminder_sends").where("user_id", "=", userId);
    const oldestKept = db
      .selectFrom("reminder_sends")
      .select("date")
      .where("user_id", "=", userId)
      .where("date", "<", date)
      .orderBy("date", "desc")
      .limit(1)
      .offset(EARLIER_DAYS_KEPT - 1);
    await entries.where("date", "<", oldestKept).execute();
    if (lateByMs < ON_TIME_MS) {
      await entries.where("date", "=", date).where("doubted", "=", 1).execute();
    }
    const { numInsertedOrUpdatedRows } = await db
      .insertInto("reminder_sends")
      .values({ user_id: userId, date })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    return numInsertedOrUpdatedRows === 1n;
  });
}

export async function releaseDay({ db }: Context, userId: string, date: IsoDate): Promise<void> {
  await db
    .deleteFrom("reminder_sends")
    .where("user_id", "=", userId)
    .where("date", "=", date)
    .execute();
}
