import {
  type FieldKey,
  NEW_YEAR_KEY,
  NO_BREAKS,
  keyOfBreak,
  withBreakIds,
} from "@garbage/protocol";
import { type Break, type HouseholdBreaks, breaksSchema } from "@garbage/recurrence";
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

/** Checks no access: the caller must have done that. */
export async function readBreaks(ctx: Context, householdId: string): Promise<BreakSetting> {
  const { fields, updated_at } = await readVersion(ctx, householdId);
  return { ...fields, updatedAt: toIso(updated_at) };
}

/** In `changed`, "breaks.08" selects the breaks that end in August. January takes in December. */
export const MONTH_SELECTOR = /^breaks\.(0[1-9]|1[01])$/;

function keysSelectedBy(name: string, breaks: Break[]): FieldKey[] {
  const month = MONTH_SELECTOR.exec(name)?.[1];
  if (!month) return [name === "collectsAtNewYear" ? NEW_YEAR_KEY : name];
  return breaks.filter(({ to }) => to.slice(-5, -3).replace("12", "01") === month).map(keyOfBreak);
}

/** A break that comes without an id is the stored one with the same days, if there is one. */
function withStoredIds(sent: Break[], stored: Break[]): Break[] {
  const free = stored.filter(({ id }) => !sent.some((period) => period.id === id));
  return sent.map((period) => {
    const at = free.findIndex(({ from, to }) => from === period.from && to === period.to);
    return period.id || at < 0 ? period : { ...period, id: free.splice(at, 1)[0]?.id };
  });
}

/** A field that is left out stays as stored, and a break without an id gets one. */
export function writeBreaks(
  ctx: Context,
  userId: string,
  householdId: string,
  edit: Edit<Partial<HouseholdBreaks>>,
): Promise<Outcome<HouseholdBreaks> & BreakSetting> {
  return inTransaction(ctx, async (tx) => {
    await requireMember(tx, userId, householdId);
    const current = await readVersion(tx, householdId);
    const { breaks, collectsAtNewYear } = { ...current.fields, ...edit.fields };
    const edited = withBreakIds({
      breaks: withStoredIds(breaks, current.fields.breaks),
      collectsAtNewYear,
    });
    const both = [...current.fields.breaks, ...edited.breaks];
    const changed = edit.changed?.flatMap((name) => keysSelectedBy(name, both));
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
      { ...edit, fields: edited, changed },
    );
    return { ...outcome, ...(await readBreaks(tx, householdId)) };
  });
}
