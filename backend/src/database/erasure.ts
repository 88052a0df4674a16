// A delete zeroes its rows (secure_delete), but older copies of them stay in the write-ahead log,
// and in the unused parts of pages that SQLite has rearranged. These functions remove both.
import { sql } from "kysely";

import type { Db } from "./schema";

/** Rewriting the file holds up every request, so a larger one is rewritten at the next start. */
const MAX_BYTES_WHILE_SERVING = 16 * 1024 * 1024;

/** Call in the transaction that deletes, so that a crash cannot lose the erasure. */
export async function requestErasure(tx: Db): Promise<void> {
  await tx.insertInto("pending_erasures").defaultValues().execute();
}

/** False while another process, such as a backup, is using the log. */
async function emptyLog(db: Db): Promise<boolean> {
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  return rows[0]?.busy === 0;
}

async function sizeOf(db: Db): Promise<number> {
  const { rows } = await sql<{ bytes: number }>`
    select page_count * page_size as bytes from pragma_page_count, pragma_page_size`.execute(db);
  return rows[0]?.bytes ?? 0;
}

/** Does what can be done now of the erasures requested. The rest stays pending for a later call. */
export async function finishErasures(db: Db, maxBytes = MAX_BYTES_WHILE_SERVING): Promise<void> {
  const latest = await db
    .selectFrom("pending_erasures")
    .selectAll()
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  if (!latest) return;

  if ((await sizeOf(db)) <= maxBytes) {
    if (!(await emptyLog(db))) return;
    await sql`vacuum`.execute(db);
    if (!(await emptyLog(db))) return;
    await db.deleteFrom("pending_erasures").where("id", "<=", latest.id).execute();
  } else if (!latest.log_emptied && (await emptyLog(db))) {
    await db
      .updateTable("pending_erasures")
      .set({ log_emptied: 1 })
      .where("id", "=", latest.id)
      .execute();
  }
}
