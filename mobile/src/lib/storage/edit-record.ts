// The outbox's records: a change to a type, the breaks or the reminder, and what has become of it.
import { type ReminderSetting, withBreakIds, withTrueEvening } from "@garbage/protocol";
import type { GarbageTypeFields, HouseholdBreaks } from "@garbage/recurrence";
import * as z from "zod";

import { FORMAT, withKnownUntil } from "./upgrade";

/** The kinds of record that can be edited offline, and the fields of each. */
export type FieldsOf = {
  type: GarbageTypeFields;
  reminder: ReminderSetting;
  breaks: HouseholdBreaks;
};
export type RecordKind = keyof FieldsOf;

/** One record before and after an edit. Null is a record that does not exist. */
export type Change<K extends RecordKind = RecordKind> = {
  kind: K;
  /** The type's id, the household's for its breaks, and the user's for their reminder. */
  id: string;
  /** The record as its author saw it before the edit. */
  base: FieldsOf[K] | null;
  fields: FieldsOf[K] | null;
};

const KINDS: { [K in RecordKind]: K } = { type: "type", reminder: "reminder", breaks: "breaks" };

/** A change's `base` or `fields`. It is not validated, so a newer server's fields pass through. */
export const sideRecord = z.custom<FieldsOf[RecordKind] | null>((side) => typeof side === "object");

export const storedEditRecord = z.object({
  format: z.number().optional(),
  kind: z.enum(KINDS),
  id: z.string(),
  base: sideRecord,
  fields: sideRecord,
  /** Null for the reminder, which belongs to the user and not to a household. */
  householdId: z.string().nullable(),
  updatedAt: z.string(),
  /** For edits that were joined into one: when each key was changed, if before `updatedAt`. */
  changedAt: z.record(z.string(), z.string()).optional(),
  /** The `updatedAt` of the newest version that its author knew. */
  baseUpdatedAt: z.string().optional(),
  /** Its place in the outbox, if that is not `updatedAt`. */
  position: z.string().optional(),
  /** No request has carried it yet, so a later edit may be joined to it. */
  neverSent: z.literal(true).optional(),
  /**
   * "lost": a newer write stands, and this change would apply the author's again.
   * "replaced": the author overwrote somebody's change unawares, and this would put it back.
   * "doubled": stored only by 0.2.0, when two moves of one date had both been saved.
   */
  status: z.enum(["queued", "refused", "lost", "replaced", "doubled"]),
  refusalCode: z.string().optional(),
}) satisfies z.ZodType<Change>;

/** A change in the outbox. One that is not queued stays as a notice until its author answers it. */
export type Edit<K extends RecordKind = RecordKind> = Omit<
  z.output<typeof storedEditRecord>,
  keyof Change
> &
  Change<K>;

const UPGRADES: { [K in RecordKind]: (side: FieldsOf[K]) => FieldsOf[K] } = {
  type: withKnownUntil,
  breaks: withBreakIds,
  reminder: withTrueEvening,
};

function upgraded<K extends RecordKind>(edit: Edit<K>): Edit<K> {
  if (edit.format) return edit;
  const { kind, base, fields } = edit;
  const upgrade = UPGRADES[kind];
  return {
    ...edit,
    format: FORMAT,
    base: base && upgrade(base),
    fields: fields && upgrade(fields),
  };
}

export const editRecord: z.ZodType<Edit> = storedEditRecord.transform(upgraded);
