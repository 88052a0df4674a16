import { NO_BREAKS } from "@garbage/protocol";
import { type HouseholdBreaks, breaksSchema } from "@garbage/recurrence";
import * as z from "zod";

import type { VersionColumns } from "../database/schema";
import { requireMember } from "./access";
import { type Context, inTransaction, toIso } from "./context";
import { type Edit, NEVER_WRITTEN, type Outcome, applyEdit } from "./last-write-wins";
import { invalidRequest } from "./service-error";

export const breakFieldsSchema = z.object({ breaks: breaksSchema, collectsAtNewYear: z.boolean() });
export const breakSettingSchema = breakFieldsSchema
  .extend({ updatedAt: z.iso.datetime() })
  .meta({ id: "BreakSetting" });

export type BreakSetting = z.output<typeof breakSettingSchema>;

async function readVersion(
  { db }: Context,
  householdId: string,
): Promise<VersionColumns & { fields: HouseholdBreaks }> {
  const row = await db
    .selectFrom("household_breaks")
    .selectAll()
    .where("household_id", "=", householdId)
    .executeTakeFirst();
  return row
    ? { ...row, fields: JSON.parse(row.document) }
    : { ...NEVER_WRITTEN, fields: NO_BREAKS };
}

/** For use cases that have already checked access. */
export async function readBreaks(ctx: Context, householdId: string): Promise<BreakSetting> {
  const { fields, updated_at } = await readVersion(ctx, householdId);
  return { ...fields, updatedAt: toIso(updated_at) };
}

/** A field that is left out stays as stored. */
export function writeBreaks(
  ctx: Context,
  userId: string,
  householdId: string,
  edit: Edit<Partial<HouseholdBreaks>>,
): Promise<Outcome<HouseholdBreaks> & BreakSetting> {
  return inTransaction(ctx, async (tx) => {
    await requireMember(tx, userId, householdId);
    const current = await readVersion(tx, householdId);
    const outcome = await applyEdit(
      tx,
      userId,
      {
        name: `breaks ${householdId}`,
        householdId,
        current,
        save(fields, version) {
          // Two valid edits can merge into too many breaks.
          const { error } = breakFieldsSchema.safeParse(fields);
          if (error) throw invalidRequest(error);
          const columns = { ...version, document: JSON.stringify(fields) };
          return tx.db
            .insertInto("household_breaks")
            .values({ household_id: householdId, ...columns })
            .onConflict((conflict) => conflict.column("household_id").doUpdateSet(columns))
            .execute();
        },
      },
      { ...edit, fields: { ...current.fields, ...edit.fields } },
    );
    return { ...outcome, ...(await readBreaks(tx, householdId)) };
  });
}
