// What the server's answer to an edit leaves in the outbox: notices for its author, and the
// record's next edit. Any of these may have come to nothing. No state and no I/O.
import { type FieldKey, changedKeys, mergeFields } from "@garbage/protocol";

import type { Change, Edit, FieldsOf, RecordKind } from "../storage/records";
import { applyChange, keysOf, overwrittenBy, rebase, supersedes } from "./changes";

export type Reply<F = FieldsOf[RecordKind]> = {
  applied: boolean;
  /** Of an edit that was written in part, the keys that were not. */
  lost?: FieldKey[];
  /** The keys that somebody had written since the author's version, if only to the same value. */
  unseen?: FieldKey[];
  /** What the edit found, if the server wrote any of it. */
  previous?: F | null;
  /** What now stands. */
  current: F | null;
};

/** If `next` does it all over again, that one takes the edit's place and answers for both. */
function unlessDoneOver(edit: Edit, notice: Edit, next: Edit | undefined): Edit[] {
  if (next && supersedes(next, notice)) return [{ ...next, base: edit.base }];
  return next ? [notice, next] : [notice];
}

export function settleRefusal(edit: Edit, refusalCode: string, next: Edit | undefined): Edit[] {
  return unlessDoneOver(edit, { ...edit, status: "refused", refusalCode }, next);
}

/** The author of `next` knew of their own earlier edit. */
function following({ updatedAt }: Edit, next: Edit): Edit {
  return (next.baseUpdatedAt ?? updatedAt) < updatedAt
    ? { ...next, baseUpdatedAt: updatedAt }
    : next;
}

const replacedNotice = (edit: Edit, undo: Change | undefined): Edit[] =>
  undo ? [{ ...edit, ...undo, status: "replaced" }] : [];

/** A record was created, deleted or brought back, which wins or loses whole. */
function settleWhole(
  edit: Edit,
  { applied, previous, current }: Reply,
  next: Edit | undefined,
): Edit[] {
  const hadEffect =
    previous === undefined ? applied : changedKeys(previous, edit.fields).length > 0;
  if (!hadEffect) {
    const again = rebase(edit, previous === undefined ? current : previous);
    return unlessDoneOver(edit, { ...edit, ...again, status: "lost" }, next);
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

  // Where the edit changed nothing, because it lost or somebody had done the same, the next one goes
  // on as if it had never been made. Undoing one's own skip then leaves another member's standing.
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
    // One edit can leave both notices.
    position: `${edit.position ?? edit.updatedAt}-lost`,
  };
  return [
    ...replacedNotice(edit, overwrittenBy(edit, found, written, reply.unseen)),
    lost,
    ...rest,
  ];
}
