import type { Selectable } from "kysely";

import type { Tables } from "../database/schema";
import type { Context } from "./context";

export type Receipt = Omit<Selectable<Tables["edit_receipts"]>, "position">;

/** A device sends one edit at a time, so this covers a user's edits from their other devices. */
const KEPT_PER_RECORD = 20;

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
  const older = db
    .selectFrom("edit_receipts")
    .select("position")
    .where((where) => where.and({ user_id, record }))
    .orderBy("position", "desc")
    .limit(-1)
    .offset(KEPT_PER_RECORD);
  await db.deleteFrom("edit_receipts").where("position", "in", older).execute();
}
