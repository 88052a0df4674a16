// A delete zeroes its rows (secure_delete), but older copies of them stay in the write-ahead log,
// and in the unused parts of pages that SQLite has rearranged. These functions remove both.
import { sql } from "kysely";

import type { Db } from "./schema";

// Rewriting the file holds up every request, for a time that grows with its size.
const MAX_BYTES_AT_ONCE = 1024 * 1024;
const MAX_BYTES_WHILE_SERVING = 16 * 1024 * 1024;
const REWRITE_EVERY_MS = 60 * 60_000;

/** Call in the transaction that deletes, so that a crash cannot lose the erasure. */
export async function requestErasure(tx: Db): Promise<void> {
  // One erasure clears all earlier deletions too, so only the latest request is kept.
  await tx.deleteFrom("pending_erasures").execute();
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

/** False if the log could not be emptied afterwards. */
async function rewrite(db: Db): Promise<boolean> {
  try {
    await sql`vacuum`.execute(db);
  } catch (error) {
    // The unfinished copy is in the log, and may be what has filled the disk.
    await emptyLog(db);
    throw error;
  }
  return emptyLog(db);
}

/**
 * If an erasure is pending, empties the log, and rewrites a file of up to `maxBytes`. What is not
 * done stays pending for a later call.
 */
export async function finishErasures(
  db: Db,
  maxBytes = MAX_BYTES_AT_ONCE,
  onRewrite?: () => void,
): Promise<void> {
  const latest = await db
    .selectFrom("pending_erasures")
    .selectAll()
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  if (!latest) return;

  if ((await sizeOf(db)) <= maxBytes) {
    if (!(await emptyLog(db))) return;
    onRewrite?.();
    if (!(await rewrite(db))) return;
    await db.deleteFrom("pending_erasures").where("id", "<=", latest.id).execute();
  } else if (!latest.log_emptied && (await emptyLog(db))) {
    await db
      .updateTable("pending_erasures")
      .set({ log_emptied: 1 })
      .where("id", "=", latest.id)
      .execute();
  }
}

/** Finishes the erasures that deletions have left pending. */
export class Eraser {
  private triedAt = -Infinity;

  constructor(
    private readonly db: Db,
    private readonly now: () => number,
  ) {}

  /** No request is waiting yet, so a file of any size can be rewritten. */
  beforeServing(): Promise<void> {
    return this.finish(Infinity);
  }

  tick(): Promise<void> {
    // The absolute value, because the clock may have been put back.
    const isDue = Math.abs(this.now() - this.triedAt) >= REWRITE_EVERY_MS;
    return this.finish(isDue ? MAX_BYTES_WHILE_SERVING : 0);
  }

  private finish(maxBytes: number): Promise<void> {
    return finishErasures(this.db, maxBytes, () => {
      this.triedAt = this.now();
    });
  }
}
