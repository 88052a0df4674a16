// What a change does to a record, and whose work it overwrites. No state and no I/O.
import { type FieldKey, changedKeys, mergeEdit, mergeFields } from "@garbage/protocol";
import { isIsoDate } from "@garbage/recurrence";

import type { Change, FieldsOf, RecordKind } from "../storage/records";
import { isUnderstood } from "../storage/schedule-records";

type Side<K extends RecordKind> = FieldsOf[K] | null;

export function isKind<K extends RecordKind, C extends Change>(
  change: C,
  kind: K,
): change is C & Change<K> {
  return change.kind === kind;
}

export const sameRecord = (a: Change, b: Change): boolean => a.kind === b.kind && a.id === b.id;

export const keysOf = ({ base, fields }: Change): FieldKey[] => changedKeys(base, fields);

export function effectOf({ base, fields }: Change): "create" | "update" | "delete" {
  if (!fields) return "delete";
  return base ? "update" : "create";
}

/**
 * Applies the change's `keys` to `found`. A record that is new or was deleted is replaced whole.
 */
export function applyChange<K extends RecordKind>(
  found: Side<K>,
  change: Change<K>,
  keys = keysOf(change),
): Side<K> {
  const { kind, base, fields } = change;
  if (!found || !base || !fields) return fields;
  // `mergeEdit` needs the engine, which cannot read a newer server's rules.
  const merge = kind === "type" && !isUnderstood(found as object) ? mergeFields : mergeEdit;
  return merge(found, fields, keys);
}

/** The same change, as if its author had seen `found`. */
export function rebase<K extends RecordKind>(change: Change<K>, found: Side<K>): Change<K> {
  return { kind: change.kind, id: change.id, base: found, fields: applyChange(found, change) };
}

/** Whether `found` still has every value that the change wrote. */
export function stands(change: Change, found: Side<RecordKind>): boolean {
  const different = new Set(changedKeys(found, change.fields));
  return !keysOf(change).some((key) => different.has(key));
}

export function inverseOf<K extends RecordKind>({ kind, id, base, fields }: Change<K>): Change<K> {
  return { kind, id, base: fields, fields: base };
}

/**
 * Whether applying the change to `found` overwrites something that its author had not seen. If so,
 * returns the change that would restore it.
 */
export function overwrittenBy<K extends RecordKind>(
  change: Change<K>,
  found: Side<K>,
  written = keysOf(change),
  alsoUnseen: FieldKey[] = [],
): Change<K> | undefined {
  const after = applyChange(found, change, written);
  const undo: Change<K> = { kind: change.kind, id: change.id, base: after, fields: found };
  const touched = keysOf(undo);
  const unseen = new Set([...changedKeys(change.base, found), ...alsoUnseen]);
  if (!after || !found) return unseen.size > 0 && touched.length > 0 ? undo : undefined;

  // If the new pattern dropped a move, restoring the move needs the old rules too.
  const own = new Set(written);
  const droppedMove = touched.some((key) => !own.has(key));
  const keys = touched.filter(
    (key) => unseen.has(key) || (droppedMove && (key === "rules" || isIsoDate(key))),
  );
  return keys.length > 0 ? { ...undo, fields: mergeFields(after, found, keys) } : undefined;
}

/** Whether `later` overwrites everything that `change` touched. */
export function supersedes(later: Change, change: Change): boolean {
  if (!sameRecord(later, change)) return false;
  if (!later.fields || !change.base) return true;
  const covered = new Set(keysOf(later));
  return keysOf(change).every((key) => covered.has(key));
}
