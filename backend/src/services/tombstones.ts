// A deleted type leaves a tombstone, so that an older edit cannot bring it back. A household keeps
// only its latest ones. The rest are merged into one time, `forgotten_until`, and from then on any
// unknown id counts as a type that was deleted at that time.
import type { VersionColumns } from "../database/schema";
import type { Context } from "./context";
import { writtenWholeAt } from "./last-write-wins";
import { STORAGE_LIMITS } from "./storage-limits";

/** The tombstone of any id that has no row. Undefined if the household has dropped none. */
export async function sharedTombstone(
  { db }: Context,
  householdId: string,
): Promise<(VersionColumns & { fields: null }) | undefined> {
  const { forgotten_until } = await db
    .selectFrom("households")
    .select("forgotten_until")
    .where("id", "=", householdId)
    .executeTakeFirstOrThrow();
  if (forgotten_until === null) return undefined;
  return { ...writtenWholeAt(forgotten_until), fields: null };
}

export async function forgetOldTombstones(tx: Context, householdId: string): Promise<void> {
  const older = tx.db
    .selectFrom("garbage_types")
    .select("position")
    .where("household_id", "=", householdId)
    .where("document", "is", null)
    .orderBy("updated_at", "desc")
    .limit(-1)
    .offset(STORAGE_LIMITS.tombstonesPerHousehold);
  const forgotten = await tx.db
    .deleteFrom("garbage_types")
    .where("position", "in", older)
    .returning("updated_at")
    .execute();
  if (forgotten.length === 0) return;

  const before = (await sharedTombstone(tx, householdId))?.updated_at ?? -Infinity;
  const until = forgotten.reduce((latest, { updated_at }) => Math.max(latest, updated_at), before);
  await tx.db
    .updateTable("households")
    .set({ forgotten_until: until })
    .where("id", "=", householdId)
    .execute();
}
