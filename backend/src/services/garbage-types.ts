import { type GarbageTypeFields, LIMITS } from "@garbage/recurrence";
import { CompiledQuery } from "kysely";

import { requireMember } from "./access";
import { type Context, inTransaction, toIso } from "./context";
import { ServiceError } from "./service-error";

export type GarbageType = GarbageTypeFields & {
  id: string;
  householdId: string;
  updatedAt: string;
  updatedBy: string;
};

/** `type` is what now stands, whichever write won: null if that is a delete. */
export type WriteResult = { applied: boolean; type: GarbageType | null };

const parse = (document: string | null): GarbageType | null => JSON.parse(document ?? "null");

/** In creation order. For use cases that have already checked access. */
export async function readTypes({ db }: Context, householdId: string): Promise<GarbageType[]> {
  const rows = await db
    .selectFrom("garbage_types")
    .select("document")
    .where("household_id", "=", householdId)
    .where("document", "is not", null)
    .orderBy("position")
    .execute();
  return rows.flatMap(({ document }) => parse(document) ?? []);
}

const LIST_FOR_MEMBER = `
  select (
    select cast('[' || ifnull(group_concat(document), '') || ']' as blob) from (
      select document from garbage_types
      where household_id = memberships.household_id and document is not null order by position
    )
  ) as json
  from memberships where user_id = ? and household_id = ?`;

/**
 * `readTypes` for a member, as JSON bytes. Every open app asks for this each minute, so it is one
 * ready-made statement, and the stored documents pass through unparsed.
 */
export async function listTypesAsJson(
  { db }: Context,
  userId: string,
  householdId: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const query = CompiledQuery.raw(LIST_FOR_MEMBER, [userId, householdId]);
  const [list] = (await db.executeQuery<{ json: ArrayBuffer }>(query)).rows;
  if (!list) throw new ServiceError("not_member");
  return new Uint8Array(list.json);
}

type Write = {
  id: string;
  householdId: string;
  userId: string;
  sentStamp: number;
  fields: GarbageTypeFields | null;
};

/**
 * A stamp from the future counts as now. A resend after a lost reply gets the same answer as its
 * first arrival, or it would overwrite whatever was written in between.
 */
async function effectiveStamp(
  tx: Context,
  { id, userId, sentStamp }: Write,
  currentStamp = 0,
): Promise<number> {
  const earlier = await tx.db
    .selectFrom("clamped_stamps")
    .select("clamped")
    .where("type_id", "=", id)
    .where("user_id", "=", userId)
    .where("sent", "=", sentStamp)
    .executeTakeFirst();
  return earlier?.clamped ?? Math.min(sentStamp, Math.max(tx.now(), currentStamp + 1));
}

/** Last write wins. A delete is a write without fields. */
async function apply(tx: Context, write: Write): Promise<WriteResult> {
  const { id, householdId, userId, sentStamp, fields } = write;
  const current = await tx.db
    .selectFrom("garbage_types")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (current && current.household_id !== householdId) throw new ServiceError("not_member");

  const stamp = await effectiveStamp(tx, write, current?.updated_at);
  const type = fields && { id, householdId, ...fields, updatedAt: toIso(stamp), updatedBy: userId };
  const version = { document: type && JSON.stringify(type), updated_at: stamp };
  if (current && stamp <= current.updated_at) {
    const isResend = stamp === current.updated_at && version.document === current.document;
    return { applied: isResend, type: parse(current.document) };
  }

  const isAdded = type !== null && !current?.document;
  if (isAdded && (await readTypes(tx, householdId)).length >= LIMITS.typesPerHousehold) {
    throw new ServiceError("type_limit");
  }
  await tx.db
    .insertInto("garbage_types")
    .values({ id, household_id: householdId, ...version })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(version))
    .execute();
  if (stamp !== sentStamp) {
    await tx.db
      .insertInto("clamped_stamps")
      .values({ type_id: id, user_id: userId, sent: sentStamp, clamped: stamp })
      .execute();
  }
  return { applied: true, type };
}

/** Saves the type, or deletes it when `fields` is null. */
export function writeType(
  ctx: Context,
  userId: string,
  edit: { id: string; updatedAt: string; householdId?: string },
  fields: GarbageTypeFields | null,
): Promise<WriteResult> {
  return inTransaction(ctx, async (tx) => {
    const { householdId } = await requireMember(tx, userId, edit.householdId);
    return apply(tx, {
      id: edit.id,
      householdId,
      userId,
      sentStamp: Date.parse(edit.updatedAt),
      fields,
    });
  });
}
