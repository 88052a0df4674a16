import { type GarbageTypeFields, LIMITS } from "@garbage/recurrence";
import type { Selectable } from "kysely";

import type { Tables } from "../database/schema";
import { requireMember } from "./access";
import { type Context, atomically, toIso } from "./context";
import { Refusal } from "./refusal";

export type GarbageType = GarbageTypeFields & {
  id: string;
  householdId: string;
  updatedAt: string;
  updatedBy: string;
};

/** `type` is what now stands, whichever write won: null if that is a delete. */
export type WriteResult = { applied: boolean; type: GarbageType | null };

type Row = Omit<Selectable<Tables["garbage_types"]>, "position">;

function toType({ id, household_id, fields, updated_at, updated_by }: Row): GarbageType | null {
  if (fields === null) return null;
  return {
    id,
    householdId: household_id,
    ...(JSON.parse(fields) as GarbageTypeFields),
    updatedAt: toIso(updated_at),
    updatedBy: updated_by,
  };
}

/** In creation order. For use cases that have already checked access. */
export async function readTypes({ db }: Context, householdId: string): Promise<GarbageType[]> {
  const rows = await db
    .selectFrom("garbage_types")
    .selectAll()
    .where("household_id", "=", householdId)
    .where("fields", "is not", null)
    .orderBy("position")
    .execute();
  return rows.flatMap((row) => toType(row) ?? []);
}

export async function listTypes(
  ctx: Context,
  userId: string,
  householdId: string,
): Promise<GarbageType[]> {
  await requireMember(ctx, userId, householdId);
  return readTypes(ctx, householdId);
}

/**
 * A stamp from the future counts as now. A resend after a lost reply gets the same answer as its
 * first arrival, or it would overwrite whatever was written in between.
 */
async function effectiveStamp(tx: Context, sent: Row, current: Row | undefined): Promise<number> {
  const earlier = await tx.db
    .selectFrom("clamped_stamps")
    .select("clamped")
    .where("type_id", "=", sent.id)
    .where("user_id", "=", sent.updated_by)
    .where("sent", "=", sent.updated_at)
    .executeTakeFirst();
  const now = Math.max(tx.now(), (current?.updated_at ?? 0) + 1);
  return earlier?.clamped ?? Math.min(sent.updated_at, now);
}

/** Last write wins. A delete is a write whose `fields` are null. */
async function write(tx: Context, sent: Row): Promise<WriteResult> {
  const current = await tx.db
    .selectFrom("garbage_types")
    .selectAll()
    .where("id", "=", sent.id)
    .executeTakeFirst();
  if (current && current.household_id !== sent.household_id) throw new Refusal("not_member");

  const row = { ...sent, updated_at: await effectiveStamp(tx, sent, current) };
  if (current && row.updated_at <= current.updated_at) {
    const isResend = row.updated_at === current.updated_at && row.fields === current.fields;
    return { applied: isResend, type: toType(current) };
  }

  if (row.fields !== null && !current?.fields) {
    const types = await readTypes(tx, row.household_id);
    if (types.length >= LIMITS.typesPerHousehold) throw new Refusal("type_limit");
  }
  const { fields, updated_at, updated_by } = row;
  await tx.db
    .insertInto("garbage_types")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ fields, updated_at, updated_by }))
    .execute();
  if (updated_at !== sent.updated_at) {
    await tx.db
      .insertInto("clamped_stamps")
      .values({ type_id: row.id, user_id: updated_by, sent: sent.updated_at, clamped: updated_at })
      .execute();
  }
  return { applied: true, type: toType(row) };
}

type Edit = { id: string; updatedAt: string; householdId?: string };

/** Saves the type, or deletes it when `fields` is null. */
export function writeType(
  ctx: Context,
  userId: string,
  edit: Edit,
  fields: GarbageTypeFields | null,
): Promise<WriteResult> {
  return atomically(ctx, async (tx) => {
    const { householdId } = await requireMember(tx, userId, edit.householdId);
    return write(tx, {
      id: edit.id,
      household_id: householdId,
      fields: fields && JSON.stringify(fields),
      updated_at: Date.parse(edit.updatedAt),
      updated_by: userId,
    });
  });
}
