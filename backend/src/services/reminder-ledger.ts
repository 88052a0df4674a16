// Records which dates each user was reminded of, so that each reminder is sent once, even if the
// server's clock jumps.
import {
  type Announced,
  NONE_ANNOUNCED,
  REMINDER_KINDS,
  type ReminderSlot,
  announcedDate,
} from "@garbage/protocol";
import type { IsoDate } from "@garbage/recurrence";
import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import type { Tables } from "../database/schema";
import { type Context, inTransaction } from "./context";

/** A count of entries, not an age: a clock that jumps ahead would make today's entry look old. */
const EARLIER_DAYS_KEPT = 7;
const ON_TIME_MS = 60_000;

/**
 * Marks the entries for days after `today` as doubted. Either the clock was ahead when they were
 * made, or it is behind now.
 */
export async function doubtLaterDays(
  { db }: Context,
  userId: string,
  today: IsoDate,
): Promise<void> {
  const isLater = (eb: ExpressionBuilder<Tables, "reminder_sends">): Expression<SqlBool> =>
    eb
      .and({ user_id: userId, doubted: 0 })
      .and(
        eb.or(
          REMINDER_KINDS.map((kind) =>
            eb("kind", "=", kind).and("date", ">", announcedDate(kind, today)),
          ),
        ),
      );
  if (await db.selectFrom("reminder_sends").select("date").where(isLater).executeTakeFirst()) {
    await db.updateTable("reminder_sends").set({ doubted: 1 }).where(isLater).execute();
  }
}

/**
 * Records that a reminder is being sent. Returns false if it was sent already.
 *
 * A doubted entry is ignored if the reminder is due this very minute. A clock that was ahead and
 * has been corrected reaches that minute in the normal way, and the true reminder is still owed. A
 * clock that was behind jumps past it when corrected, and the reminder was really sent.
 */
export function claimSlot(
  ctx: Context,
  userId: string,
  { kind, date, at }: ReminderSlot,
  now: number,
): Promise<boolean> {
  const owner = { user_id: userId, kind };
  return inTransaction(ctx, async ({ db }) => {
    const entries = db.deleteFrom("reminder_sends").where((eb) => eb.and(owner));
    const oldestKept = db
      .selectFrom("reminder_sends")
      .select("date")
      .where((eb) => eb.and(owner))
      .where("date", "<", date)
      .orderBy("date", "desc")
      .limit(1)
      .offset(EARLIER_DAYS_KEPT - 1);
    await entries.where("date", "<", oldestKept).execute();
    if (now - at < ON_TIME_MS) {
      await entries.where("date", "=", date).where("doubted", "=", 1).execute();
    }
    const { numInsertedOrUpdatedRows } = await db
      .insertInto("reminder_sends")
      .values({ ...owner, date })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    return numInsertedOrUpdatedRows === 1n;
  });
}

export async function releaseSlot(
  { db }: Context,
  userId: string,
  { kind, date }: ReminderSlot,
): Promise<void> {
  await db
    .deleteFrom("reminder_sends")
    .where((eb) => eb.and({ user_id: userId, kind, date }))
    .execute();
}

/** The last date announced by each kind. Doubted dates are left out, as they may be sent again. */
export async function readAnnounced({ db }: Context, userId: string): Promise<Announced> {
  const entries = await db
    .selectFrom("reminder_sends")
    .select(["kind", "date"])
    .where("user_id", "=", userId)
    .where("doubted", "=", 0)
    .orderBy("kind")
    .orderBy("date")
    .execute();
  return {
    ...NONE_ANNOUNCED,
    ...Object.fromEntries(entries.map(({ kind, date }) => [kind, date])),
  };
}
