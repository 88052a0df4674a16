// How every record that devices edit offline is written: types, breaks and the reminder setting.
import { type FieldKey, keysToWrite, mergeEdit } from "@garbage/protocol";

import type { VersionColumns } from "../database/schema";
import type { Context } from "./context";
import { addReceipt, findReceipts } from "./edit-receipts";
import { fingerprint } from "./secrets";

export type Edit<F> = {
  /** The whole record as its author saw it after the edit. Null deletes it. */
  fields: F;
  /** What the author changed. Without it, everything is written. */
  changed?: FieldKey[];
  /** Without it, the edit is the newest. */
  updatedAt?: string;
  /** For several edits sent as one: when each key was changed, if that was before `updatedAt`. */
  changedAt?: Record<FieldKey, string>;
  /** The `updatedAt` of the version that the author started from. */
  baseUpdatedAt?: string;
};

export type EditableRecord<F> = {
  /** Unique among the records that a user can edit. */
  name: string;
  /** Null for a record that is the user's own. */
  householdId: string | null;
  /** Undefined if it has never been written. `fields` is null if it was deleted. */
  current: (VersionColumns & { fields: F }) | undefined;
  save: (fields: F, version: VersionColumns) => Promise<unknown>;
};

export type Outcome<F> = {
  /** True if no newer write has touched anything that the edit changed. */
  applied: boolean;
  /** If the edit was written in part: the keys that lost to a newer write. */
  lost?: FieldKey[];
  /** The keys that overwrote a change made since `baseUpdatedAt`, even one to the same value. */
  unseen?: FieldKey[];
  /** The record before the edit, if any of the edit was written. Null if there was none. */
  previous?: F;
};

type Stamps = Record<FieldKey, number>;

export const NEVER_WRITTEN: VersionColumns = { stamps: "{}", updated_at: 0 };

const EVERY_FIELD = "*";
/**
 * A date that is removed keeps its stamp. Past this many stamps, the oldest are merged into "*".
 */
const MAX_STAMPS = 2000;

export function writtenWholeAt(stamp: number): VersionColumns {
  return { stamps: JSON.stringify({ [EVERY_FIELD]: stamp }), updated_at: stamp };
}

/** When any of the keys was last written. Without keys, any part of the record. */
function lastWritten(stamps: Stamps, keys = Object.keys(stamps)): number {
  return Math.max(...[EVERY_FIELD, ...keys].map((key) => stamps[key] ?? -Infinity));
}

function restamp(stamps: Stamps, newer: Stamps): Stamps {
  const all = Object.entries({ ...stamps, ...newer });
  const shared = all.map(([, written]) => written).sort((a, b) => b - a)[MAX_STAMPS];
  if (shared === undefined) return Object.fromEntries(all);
  return Object.fromEntries([
    ...all.filter(([, written]) => written > shared),
    [EVERY_FIELD, shared],
  ]);
}

/**
 * Writes each key of the edit that no newer write has touched. Creating, deleting or restoring a
 * record counts as changing every key.
 */
export async function applyEdit<F extends object | null>(
  tx: Context,
  userId: string,
  { name, householdId, current, save }: EditableRecord<F>,
  { fields, changed, updatedAt, changedAt = {}, baseUpdatedAt }: Edit<F>,
): Promise<Outcome<F>> {
  if (changed?.length === 0) return { applied: true };
  const version = current ?? NEVER_WRITTEN;
  const stamps: Stamps = JSON.parse(version.stamps);
  const now = Math.max(tx.now(), version.updated_at + 1);
  const sent = updatedAt === undefined ? now : Date.parse(updatedAt);
  const keys = current?.fields && fields ? changed : undefined;

  const sending = { user_id: userId, record: name, sent };
  const digest = fingerprint(JSON.stringify([fields, changed]));
  const receipts = await findReceipts(tx, sending);
  const resent = receipts.find((receipt) => receipt.digest === digest);
  // A stamp from the future counts as the moment that it first arrived.
  const stamp = (resent ?? receipts[0])?.stamp ?? Math.min(sent, now);
  const stampOf = (key: FieldKey): number =>
    changedAt[key] === undefined ? stamp : Math.min(stamp, Date.parse(changedAt[key]));

  if (resent) {
    return {
      applied:
        keys?.every((key) => lastWritten(stamps, [key]) === stampOf(key)) ??
        lastWritten(stamps) === stamp,
      ...JSON.parse(resent.conflicts),
      previous: resent.previous ? JSON.parse(resent.previous) : undefined,
    };
  }

  const updated_at = Math.max(stamp, version.updated_at + 1);
  const conflicts: Pick<Outcome<F>, "lost" | "unseen"> = {};
  if (keys && current?.fields && fields) {
    const newer = keys.filter((key) => stampOf(key) > lastWritten(stamps, [key]));
    const won = keysToWrite(current.fields, fields, keys, newer);
    if (won.length === 0) return { applied: false };
    const written: Stamps = Object.fromEntries(won.map((key) => [key, stampOf(key)]));
    if (won.length < keys.length) conflicts.lost = keys.filter((key) => !(key in written));
    const seenAt = baseUpdatedAt === undefined ? Infinity : Date.parse(baseUpdatedAt);
    const unseen = won.filter((key) => (stamps[key] ?? 0) > seenAt);
    if (unseen.length > 0) conflicts.unseen = unseen;
    await save(mergeEdit(current.fields, fields, won), {
      stamps: JSON.stringify(restamp(stamps, written)),
      updated_at,
    });
  } else {
    if (stamp <= lastWritten(stamps)) return { applied: false };
    await save(fields, { ...writtenWholeAt(stamp), updated_at });
  }

  await addReceipt(tx, {
    ...sending,
    household_id: householdId,
    stamp,
    digest,
    conflicts: JSON.stringify(conflicts),
    previous: JSON.stringify(current?.fields ?? null),
  });
  return { applied: !conflicts.lost, ...conflicts, previous: current?.fields };
}
