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

/** Only the `keys` are taken. A record that is new or was deleted is taken whole. */
export function applyChange<K extends RecordKind>(
  found: Side<K>,
  change: Change<K>,
  keys = keysOf(change),
): Side<K> {
  const { kind, base, fields } = change;
  if (!found || !base || !fields) return fields;
  // The engine cannot say which days a newer server's rule names.
  const merge = kind === "type" && !isUnderstood(found as object) ? mergeFields : mergeEdit;
  return merge(found, fields, keys);
}

/** The same change, as if its author had seen `found`. */
export function rebase<K extends RecordKind>(change: Change<K>, found: Side<K>): Change<K> {
  return { kind: change.kind, id: change.id, base: found, fields: applyChange(found, change) };
}

/** Whether `found` has all that the change made. */
export function stands(change: Change, found: Side<RecordKind>): boolean {
  const different = new Set(changedKeys(found, change.fields));
  return !keysOf(change).some((key) => different.has(key));
}

export function inverseOf<K extends RecordKind>({ kind, id, base, fields }: Change<K>): Change<K> {
  return { kind, id, base: fields, fields: base };
}

/**
 * If applying the change to `found` overwrites something that its author had not seen, the change
 * that puts that back.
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

  // A move that a new pattern has dropped can only come back with the old pattern.
  const own = new Set(written);
  const droppedMove = touched.some((key) => !own.has(key));
  const keys = touched.filter(
    (key) => unseen.has(key) || (droppedMove && (key === "rules" || isIsoDate(key))),
  );
  return keys.length > 0 ? { ...undo, fields: mergeFields(after, found, keys) } : undefined;
}

/** Whether `later` says all that there is to say about what `change` touched. */
export function supersedes(later: Change, change: Change): boolean {
  if (!sameRecord(later, change)) return false;
  if (!later.fields || !change.base) return true;
  const covered = new Set(keysOf(later));
  return keysOf(change).every((key) => covered.has(key));
}
