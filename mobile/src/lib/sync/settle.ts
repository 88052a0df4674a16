// Decides what stays in the outbox after the server answers an edit: notices for its author, and
// the record's next queued edit. The caller drops any that change nothing. No state and no I/O.
import { type FieldKey, changedKeys, mergeFields } from "@garbage/protocol";

import type { Change, Edit, FieldsOf, RecordKind } from "../storage/records";
import { applyChange, keysOf, overwrittenBy, rebase, supersedes } from "./changes";

export type Reply<F = FieldsOf[RecordKind]> = {
  applied: boolean;
  /** If the edit was written in part: the keys that lost to a newer write. */
  lost?: FieldKey[];
  /** The keys that somebody had written since the author's version, if only to the same value. */
  unseen?: FieldKey[];
  /** The record before the edit, if the server wrote any of the edit. */
  previous?: F | null;
  /** The record as it is stored now. */
  current: F | null;
};

/** If the next queued edit changes the same fields, report any conflict once, with that edit. */
function unlessSuperseded(edit: Edit, notice: Edit, next: Edit | undefined): Edit[] {
  if (next && supersedes(next, notice)) return [{ ...next, base: edit.base }];
  return next ? [notice, next] : [notice];
}

export function settleRefusal(edit: Edit, refusalCode: string, next: Edit | undefined): Edit[] {
  return unlessSuperseded(edit, { ...edit, status: "refused", refusalCode }, next);
}

/** Moves the base of `next` past the author's own earlier edit, which is no conflict. */
function following({ updatedAt }: Edit, next: Edit): Edit {
  return (next.baseUpdatedAt ?? updatedAt) < updatedAt
    ? { ...next, baseUpdatedAt: updatedAt }
    : next;
}

const replacedNotice = (edit: Edit, undo: Change | undefined): Edit[] =>
  undo ? [{ ...edit, ...undo, status: "replaced" }] : [];

/**
 * For an edit that creates, deletes or restores a record. Such an edit wins or loses as a whole.
 */
function settleWhole(
  edit: Edit,
  { applied, previous, current }: Reply,
  next: Edit | undefined,
): Edit[] {
  const hadEffect =
    previous === undefined ? applied : changedKeys(previous, edit.fields).length > 0;
  if (!hadEffect) {
    const again = rebase(edit, previous === undefined ? current : previous);
    return unlessSuperseded(edit, { ...edit, ...again, status: "lost" }, next);
  }
  const undo = previous === undefined ? undefined : overwrittenBy(edit, previous);
  return [...replacedNotice(edit, undo), ...(next ? [next] : [])];
}

/** `next` is the queued edit that follows on the same record. */
export function settle(edit: Edit, reply: Reply, next: Edit | undefined): Edit[] {
  const { base, fields } = edit;
  const found = reply.previous === undefined ? reply.current : reply.previous;
  if (!base || !fields || !found) return settleWhole(edit, reply, next);

  const keys = keysOf(edit);
  const refused = new Set(reply.previous ? reply.lost : keys);
  const written = keys.filter((key) => !refused.has(key));
  const after = applyChange(found, edit, written);

  // For keys that this edit did not change, because it lost or somebody had done the same, rebase
  // the next edit as if this one was never made. Undoing one's own skip then keeps another
  // member's.
  const changed = new Set(changedKeys(found, after));
  const redone = new Set(next && (next.fields ? keysOf(next) : keys));
  const passedOn = new Set(keys.filter((key) => redone.has(key) && !changed.has(key)));
  const rest = next
    ? [{ ...following(edit, next), base: next.base && mergeFields(next.base, base, [...passedOn]) }]
    : [];

  const unmet = new Set(changedKeys(after, fields));
  const missed = keys.filter((key) => unmet.has(key) && !passedOn.has(key));
  const lost: Edit = {
    ...edit,
    base: mergeFields(fields, reply.current ?? found, missed),
    status: "lost",
    // Its own position, because one edit can leave both a "replaced" and a "lost" notice.
    position: `${edit.position ?? edit.updatedAt}-lost`,
  };
  return [
    ...replacedNotice(edit, overwrittenBy(edit, found, written, reply.unseen)),
    lost,
    ...rest,
  ];
}
