import { type StorageFault, storageFaultOf } from "../database/storage-fault";
import { type Context, inTransaction } from "./context";

/** Anyone may call /health, so it writes to the disk at most this often. */
const PROBE_EVERY_MS = 5000;
/** Larger than any save, so the probe fails on a disk that is too full for a save. */
const PROBE_BYTES = 128 * 1024;

const OUTAGES: Record<StorageFault, string> = {
  locked: "Another program has locked the server's database",
  full: "The server's disk is full",
  unwritable: "The server cannot write to its disk",
  damaged: "The server's database is damaged",
};

/** Names the cause, if `error` is a fault of the database's file or disk. */
export function describeOutage(error: unknown): string | undefined {
  const fault = storageFaultOf(error);
  return fault && OUTAGES[fault];
}

export class HealthCheck {
  private probedAt = -Infinity;

  constructor(private readonly ctx: Context) {}

  /** Makes a real write and throws if it fails. Taking the lock alone would not touch the disk. */
  check(): Promise<void> {
    return inTransaction(this.ctx, async ({ db }) => {
      if (performance.now() - this.probedAt < PROBE_EVERY_MS) return;
      this.probedAt = performance.now();
      await db
        .insertInto("write_probe")
        .values((eb) => ({ filler: eb.fn("randomblob", [eb.lit(PROBE_BYTES)]) }))
        .execute();
      await db.deleteFrom("write_probe").execute();
    }).catch((error: unknown) => {
      this.noteFailure(error);
      throw error;
    });
  }

  /** After a storage fault, every check writes until one succeeds. */
  noteFailure(error: unknown): void {
    if (storageFaultOf(error)) this.probedAt = -Infinity;
  }
}
