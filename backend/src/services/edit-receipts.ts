import type { Selectable } from "kysely";

import type { Tables } from "../database/schema";
import { membershipOf } from "./access";
import type { Context } from "./context";
import { lastDeparture } from "./departures";
import { STORAGE_LIMITS } from "./storage-limits";

export type Receipt = Omit<Selectable<Tables["edit_receipts"]>, "position">;

export function findReceipts(
  { db }: Context,
  { user_id, record, sent }: Pick<Receipt, "user_id" | "record" | "sent">,
): Promise<Receipt[]> {
  return db
    .selectFrom("edit_receipts")
    .selectAll()
    .where((where) => where.and({ user_id, record, sent }))
    .execute();
}

export async function addReceipt({ db }: Context, receipt: Receipt): Promise<void> {
  const { user_id, record } = receipt;
  await db.insertInto("edit_receipts").values(receipt).execute();
  const newestFirst = db
    .selectFrom("edit_receipts")
    .select("position")
    .where("user_id", "=", user_id)
    .orderBy("position", "desc")
    .limit(-1);
  const excess = [
    newestFirst.where("record", "=", record).offset(STORAGE_LIMITS.receiptsPerUserAndRecord),
    newestFirst.offset(STORAGE_LIMITS.receiptsPerUser),
  ];
  for (const older of excess) {
    await db.deleteFrom("edit_receipts").where("position", "in", older).execute();
  }
}

/**
 * Call before deleting a user. Other members' receipts hold the types that their edits replaced, and
 * so perhaps this user's words. Nothing records who wrote which field, so all those copies go.
 */
export async function dropReplacedTypes(tx: Context, userId: string): Promise<void> {
  const present = (await membershipOf(tx, userId))?.householdId ?? null;
  const last = (await lastDeparture(tx, userId))?.householdId ?? null;
  const writtenIn = tx.db
    .selectFrom("edit_receipts")
    .select("household_id")
    .where("user_id", "=", userId);
  await tx.db
    .updateTable("edit_receipts")
    .set({ previous: null })
    .where((eb) => eb("household_id", "in", [present, last]).or("household_id", "in", writtenIn))
    .where("record", "like", "type %")
    // "null" only records that the type was deleted at the time. It holds nobody's words.
    .where("previous", "!=", "null")
    .execute();
}
