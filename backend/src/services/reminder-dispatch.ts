import { setImmediate as yieldToRequests } from "node:timers/promises";

import { LOCAL_TOKEN_PREFIX } from "@garbage/protocol";
import { type Reminder, instantIn, reminderOn, todayIn } from "@garbage/recurrence";
import type { Logger } from "pino";

import { type Context, inTransaction } from "./context";
import { readSchedules } from "./garbage-types";
import { HOLIDAY_DATES } from "./holidays";
import { type Recipient, deviceTokensOf, findRecipient, nextReminderAt } from "./reminder-settings";

export type Device = { userId: string; token: string };

/** A way to bring a reminder to a device. */
export type ReminderTransport = {
  reaches(device: Device): boolean;
  send(device: Device, reminder: Reminder): Promise<void>;
};

/** How late a reminder may still go out, after downtime or to a browser that was not open. */
const GRACE_MS = 60 * 60_000;
const RETRY_MS = 60_000;
const BATCH_SIZE = 200;

export class ReminderDispatcher {
  constructor(
    private readonly ctx: Context,
    private readonly transport: ReminderTransport,
    private readonly log: Logger,
  ) {}

  /** Serves every user whose time has come. An index finds them, so the others cost nothing. */
  async tick(): Promise<void> {
    for (;;) {
      const batchAt = this.ctx.now();
      const due = await this.ctx.db
        .selectFrom("reminder_settings")
        .select("user_id")
        .where("next_at", "<=", batchAt)
        .orderBy("next_at")
        .limit(BATCH_SIZE)
        .execute();
      if (due.length === 0) return;
      const served: [string, number | null][] = [];
      for (const { user_id } of due) served.push([user_id, await this.serve(user_id)]);
      await this.advance(served, batchAt);
      await yieldToRequests();
    }
  }

  /**
   * Sends today's reminder if it is due and unsent, and returns when to look at the user again.
   * Also called when a device connects, since it may have just missed its tick.
   */
  async serve(userId: string): Promise<number | null> {
    const now = this.ctx.now();
    try {
      const recipient = await findRecipient(this.ctx, userId);
      if (!recipient) return null;
      await this.sendIfDue(recipient, now);
      return nextReminderAt(recipient.timezone, recipient.time, now);
    } catch (error) {
      this.log.error({ err: error, userId }, "reminder failed");
      return now + RETRY_MS;
    }
  }

  private async sendIfDue(recipient: Recipient, now: number): Promise<void> {
    const { userId, timezone } = recipient;
    const devices = (await deviceTokensOf(this.ctx, userId))
      .map((token) => ({ userId, token }))
      .filter(
        (device) => !device.token.startsWith(LOCAL_TOKEN_PREFIX) && this.transport.reaches(device),
      );
    if (devices.length === 0) return;

    // Always today's: a late reminder for yesterday would name the wrong garbage.
    const date = todayIn(timezone, new Date(now));
    const dueAt = instantIn(timezone, date, recipient.time).getTime();
    if (now < dueAt || now - dueAt > GRACE_MS || dueAt < recipient.timedAt) return;

    const types = await readSchedules(this.ctx, recipient.householdId);
    const remindWhenEmpty = recipient.remindWhenEmpty === 1;
    const reminder = reminderOn(types, date, HOLIDAY_DATES, { remindWhenEmpty });
    if (!reminder || !(await this.claim(userId, date))) return;

    try {
      await Promise.any(devices.map((device) => this.transport.send(device, reminder)));
    } catch (error) {
      // No device got it, so the day is free for the retry.
      await this.ctx.db
        .deleteFrom("reminder_sends")
        .where("user_id", "=", userId)
        .where("date", "=", date)
        .execute();
      throw error;
    }
  }

  /** Enters the day in the ledger. False if it is there already. */
  private claim(userId: string, date: string): Promise<boolean> {
    return inTransaction(this.ctx, async ({ db }) => {
      await db
        .deleteFrom("reminder_sends")
        .where("user_id", "=", userId)
        .where("date", "<", date)
        .execute();
      const { numInsertedOrUpdatedRows } = await db
        .insertInto("reminder_sends")
        .values({ user_id: userId, date })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      return numInsertedOrUpdatedRows === 1n;
    });
  }

  /** Leaves alone a user who chose a new time while the batch was being served. */
  private advance(served: [string, number | null][], batchAt: number): Promise<void> {
    return inTransaction(this.ctx, async ({ db }) => {
      for (const [userId, next_at] of served) {
        await db
          .updateTable("reminder_settings")
          .set({ next_at })
          .where("user_id", "=", userId)
          .where("next_at", "<=", batchAt)
          .execute();
      }
    });
  }
}
