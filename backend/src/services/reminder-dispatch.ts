// Sends each user's reminders to their open browsers on time. Phones schedule their own.
import { setImmediate as yieldToRequests } from "node:timers/promises";

import {
  LOCAL_TOKEN_PREFIX,
  type ReminderSlot,
  type SentReminder,
  slotsOn,
} from "@garbage/protocol";
import { reminderOn, todayIn } from "@garbage/recurrence";
import type { Logger } from "pino";

import { storageFaultOf } from "../database/storage-fault";
import { type Context, inTransaction } from "./context";
import { readSchedules } from "./garbage-types";
import { HOLIDAY_DATES } from "./holidays";
import { claimSlot, doubtLaterDays, releaseSlot } from "./reminder-ledger";
import {
  type Recipient,
  TIMED_AT_COLUMNS,
  deviceTokensOf,
  findRecipient,
  nextSlotAt,
} from "./reminder-settings";

export type Device = { userId: string; token: string };

/** A way to bring a reminder to a device. */
export type ReminderTransport = {
  reaches(device: Device): boolean;
  send(device: Device, reminder: SentReminder): Promise<void>;
};

/** How late a reminder may still go out, after downtime or to a browser that was not open. */
const GRACE_MS = 60 * 60_000;
const RETRY_MS = 60_000;
const BATCH_SIZE = 200;

type Visit = { userId: string; servedAt: number; nextAt: number | null };

export class ReminderDispatcher {
  constructor(
    private readonly ctx: Context,
    private readonly transport: ReminderTransport,
    private readonly log: Logger,
  ) {}

  /** Serves every user whose time has come. An index finds them, so the others cost nothing. */
  async tick(): Promise<void> {
    await this.followClockBack();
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
      const visits: Visit[] = [];
      for (const { user_id } of due) visits.push(await this.visit(user_id));
      await this.advance(visits, batchAt);
      await yieldToRequests();
    }
  }

  /** For a device that has just connected, and so may have missed its tick. */
  async serve(userId: string): Promise<void> {
    await this.visit(userId).catch((err: unknown) => this.log.error({ err }, "reminder failed"));
  }

  /** After the clock is put back, revisits the users whose stored times now lie in the future. */
  private async followClockBack(): Promise<void> {
    const { db } = this.ctx;
    for (const column of [...Object.values(TIMED_AT_COLUMNS), "served_at"] as const) {
      const now = this.ctx.now();
      // Read first, so that an idle tick never needs the write lock.
      const ahead = db.selectFrom("reminder_settings").select("user_id").where(column, ">", now);
      if (!(await ahead.limit(1).executeTakeFirst())) continue;
      await db
        .updateTable("reminder_settings")
        // The true time is unknown. Guess early: a needless reminder is better than a missed one.
        .set({ [column]: now - GRACE_MS, next_at: now })
        .where(column, ">", now)
        .execute();
    }
  }

  /** Sends today's reminders that are due and unsent, and tells when to look at the user again. */
  private async visit(userId: string): Promise<Visit> {
    const servedAt = this.ctx.now();
    try {
      const recipient = await findRecipient(this.ctx, userId);
      if (!recipient) return { userId, servedAt, nextAt: null };
      await this.sendIfDue(recipient, servedAt);
      return { userId, servedAt, nextAt: nextSlotAt(recipient, servedAt) };
    } catch (error) {
      // A storage fault would hit every user, so stop. They all stay due for the next tick.
      if (storageFaultOf(error)) throw error;
      this.log.error({ err: error }, "reminder failed");
      return { userId, servedAt, nextAt: servedAt + RETRY_MS };
    }
  }

  private async sendIfDue(recipient: Recipient, now: number): Promise<void> {
    const { user_id: userId, timezone, setting } = recipient;
    // Always today's: a late reminder for yesterday would name the wrong garbage.
    const today = todayIn(timezone, new Date(now));
    await doubtLaterDays(this.ctx, userId, today);

    const devices = (await deviceTokensOf(this.ctx, userId))
      .map((token) => ({ userId, token }))
      .filter(
        (device) => !device.token.startsWith(LOCAL_TOKEN_PREFIX) && this.transport.reaches(device),
      );
    if (devices.length === 0) return;

    for (const slot of slotsOn(setting, timezone, today)) {
      const wasAskedFor = slot.at >= recipient[TIMED_AT_COLUMNS[slot.kind]];
      if (wasAskedFor && slot.at <= now && now - slot.at <= GRACE_MS) {
        await this.send(recipient, devices, slot, now);
      }
    }
  }

  private async send(
    { user_id: userId, household_id: householdId, setting }: Recipient,
    devices: Device[],
    slot: ReminderSlot,
    now: number,
  ): Promise<void> {
    const types = await readSchedules(this.ctx, householdId);
    const reminder = reminderOn(types, slot.date, HOLIDAY_DATES, setting);
    if (!reminder || !(await claimSlot(this.ctx, userId, slot, now))) return;

    const sent = { ...reminder, kind: slot.kind };
    try {
      await Promise.any(devices.map((device) => this.transport.send(device, sent)));
    } catch (error) {
      // No device got it, so the slot is free for the retry.
      await releaseSlot(this.ctx, userId, slot);
      throw error;
    }
  }

  /** Stores when to visit each user next, except one who chose a new time during the batch. */
  private advance(visits: Visit[], batchAt: number): Promise<void> {
    return inTransaction(this.ctx, async ({ db }) => {
      for (const { userId, servedAt, nextAt } of visits) {
        await db
          .updateTable("reminder_settings")
          .set({ served_at: servedAt, next_at: nextAt })
          .where("user_id", "=", userId)
          .where("next_at", "<=", batchAt)
          .execute();
      }
    });
  }
}
