import { DAY_FIELDS, mergeFields } from "@garbage/protocol";
import {
  type GarbageTypeFields,
  type HouseholdBreaks,
  LIMITS,
  garbageTypeSchema,
  withBreaks,
} from "@garbage/recurrence";
import type { Selectable } from "kysely";

import type { Tables } from "../database/schema";
import { requireMember } from "./access";
import { readBreaks } from "./breaks";
import { type Context, inTransaction, toIso } from "./context";
import { type Edit, type Outcome, applyEdit } from "./last-write-wins";
import { ServiceError, invalidRequest } from "./service-error";
import { forgetOldTombstones, sharedTombstone } from "./tombstones";

export type GarbageType = GarbageTypeFields & {
  id: string;
  householdId: string;
  updatedAt: string;
  /** Null once that user has deleted their account. */
  updatedBy: string | null;
};

type Row = Selectable<Tables["garbage_types"]>;

/** Only a write needs the stamps, which can be as large as the document. */
const TYPE_COLUMNS = ["id", "household_id", "document", "updated_at", "updated_by"] as const;
type TypeRow = Pick<Row, (typeof TYPE_COLUMNS)[number]>;

const fieldsOf = (row: TypeRow): GarbageTypeFields | null => JSON.parse(row.document ?? "null");

function typeOf(row: TypeRow): GarbageType | null {
  const fields = fieldsOf(row);
  const { id, household_id: householdId, updated_at, updated_by: updatedBy } = row;
  return fields && { id, householdId, ...fields, updatedAt: toIso(updated_at), updatedBy };
}

function findRow({ db }: Context, id: string): Promise<Row | undefined> {
  return db.selectFrom("garbage_types").selectAll().where("id", "=", id).executeTakeFirst();
}

/** Checks no access: the caller must have done that. */
export async function readTypes({ db }: Context, householdId: string): Promise<GarbageType[]> {
  const rows = await db
    .selectFrom("garbage_types")
    .select(TYPE_COLUMNS)
    .where("household_id", "=", householdId)
    .where("document", "is not", null)
    .orderBy("position")
    .execute();
  return rows.flatMap((row) => typeOf(row) ?? []);
}

/** In creation order. */
export async function listTypes(
  ctx: Context,
  userId: string,
  householdId: string,
): Promise<GarbageType[]> {
  await requireMember(ctx, userId, householdId);
  return readTypes(ctx, householdId);
}

/** The types with the household's breaks, ready for the engine. Checks no access. */
export async function readSchedules(
  ctx: Context,
  householdId: string,
): Promise<(GarbageType & HouseholdBreaks)[]> {
  const { updatedAt: _, ...breaks } = await readBreaks(ctx, householdId);
  return withBreaks(await readTypes(ctx, householdId), breaks);
}

function validated(fields: GarbageTypeFields): GarbageTypeFields {
  const { data, error } = garbageTypeSchema.safeParse(fields);
  if (error) throw invalidRequest(error);
  // Merging a type with itself drops its empty date lists.
  return mergeFields(data, data, []);
}

/**
 * For an edit with no `changed`: date fields that it leaves out keep their stored values, and
 * stored listed dates keep their `knownUntil`.
 */
function withStoredDays(sent: GarbageTypeFields, stored: GarbageTypeFields): GarbageTypeFields {
  const keepsListedDates = stored.addedDates && !sent.addedDates;
  const kept = Object.entries(stored).filter(
    ([name]) => name in DAY_FIELDS || (name === "knownUntil" && keepsListedDates),
  );
  return { ...Object.fromEntries(kept), ...sent };
}

/** Saves the type, or deletes it. `type` is what is stored afterwards, whichever write won. */
export function writeType(
  ctx: Context,
  userId: string,
  {
    id,
    householdId: named,
    ...edit
  }: Edit<GarbageTypeFields | null> & { id: string; householdId?: string },
): Promise<Outcome<GarbageTypeFields | null> & { type: GarbageType | null }> {
  return inTransaction(ctx, async (tx) => {
    const { householdId } = await requireMember(tx, userId, named);
    const row = await findRow(tx, id);
    if (row && row.household_id !== householdId) throw new ServiceError("not_member");
    const current = row
      ? { ...row, fields: fieldsOf(row) }
      : await sharedTombstone(tx, householdId);

    const kept = edit.changed ? null : current?.fields;
    const fields = edit.fields && validated(kept ? withStoredDays(edit.fields, kept) : edit.fields);

    const outcome = await applyEdit(
      tx,
      userId,
      {
        name: `type ${id}`,
        householdId,
        current,
        async save(merged, version) {
          const isAdded = merged && !current?.fields;
          if (isAdded && (await readTypes(tx, householdId)).length >= LIMITS.typesPerHousehold) {
            throw new ServiceError("type_limit");
          }
          // Two valid edits can merge into an invalid type, such as one with no rule and no date.
          const document = merged && JSON.stringify(validated(merged));
          const columns = { ...version, document, updated_by: userId };
          await tx.db
            .insertInto("garbage_types")
            .values({ id, household_id: householdId, ...columns })
            .onConflict((conflict) => conflict.column("id").doUpdateSet(columns))
            .execute();
          if (!merged) await forgetOldTombstones(tx, householdId);
        },
      },
      { ...edit, fields },
    );
    const standing = await findRow(tx, id);
    return { ...outcome, type: standing ? typeOf(standing) : null };
  });
}
