// What a change does to a record, and whose work it overwrites. No state and no I/O.
import { type FieldKey, changedKeys, mergeFields } from "@garbage/protocol";

import type { Change, FieldsOf, RecordKind } from "../storage/records";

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

/** Only what the author changed is taken. A record that is new or was deleted is taken whole. */
export function applyChange<K extends RecordKind>(found: Side<K>, change: Change<K>): Side<K> {
  const { base, fields } = change;
  return found && base && fields ? mergeFields(found, fields, keysOf(change)) : fields;
}

/** The same change, as if its author had seen `found`. */
export function rebase<K extends RecordKind>(change: Change<K>, found: Side<K>): Change<K> {
  return { kind: change.kind, id: change.id, base: found, fields: applyChange(found, change) };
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
): Change<K> | undefined {
  const undo = inverseOf(rebase(change, found));
  const unseen = new Set(changedKeys(change.base, found));
  if (!undo.base || !found) return unseen.size > 0 && keysOf(undo).length > 0 ? undo : undefined;
  const keys = keysOf(undo).filter((key) => unseen.has(key));
  return keys.length > 0 ? { ...undo, fields: mergeFields(undo.base, found, keys) } : undefined;
}

/**
 * Two moves of one date touch no field but that date, so both new days come to stand. If `found`
 * holds such a rival, this is the change that takes the author's new day back. Its base lists no
 * other added dates than those days.
 */
export function doubledBy(change: Change<"type">, found: Side<"type">): Change<"type"> | undefined {
  const { id, base, fields } = change;
  if (!found || !fields) return undefined;
  const without = (dates: string[] = [], ...others: (string[] | undefined)[]): string[] => {
    const known = new Set(others.flat());
    return dates.filter((date) => !known.has(date));
  };
  const ownSkips = without(fields.skippedDates, base?.skippedDates);
  if (!ownSkips.some((date) => found.skippedDates?.includes(date))) return undefined;

  const own = without(fields.addedDates, base?.addedDates, found.addedDates);
  const rival = without(found.addedDates, base?.addedDates, fields.addedDates);
  if (own.length === 0 || rival.length === 0) return undefined;
  const both = { ...mergeFields(found, fields, keysOf(change)), addedDates: [...own, ...rival] };
  return { kind: "type", id, base: both, fields: mergeFields(both, found, own) };
}

/** Once either day has gone, taking the other back would leave the date with no collection at all. */
export function isStillDoubled({ base }: Change<"type">, found: Side<"type">): boolean {
  return (base?.addedDates ?? []).every((date) => found?.addedDates?.includes(date));
}

/** Whether `later` says all that there is to say about what `change` touched. */
export function supersedes(later: Change, change: Change): boolean {
  if (!sameRecord(later, change)) return false;
  if (!later.fields || !change.base) return true;
  const covered = new Set(keysOf(later));
  return keysOf(change).every((key) => covered.has(key));
}
