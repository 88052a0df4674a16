// How every record that devices edit offline is written: types, breaks and the reminder setting.
import { type FieldKey, mergeFields } from "@garbage/protocol";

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
  /** The edit stands: no newer write has touched what it changed. */
  applied: boolean;
  /** What the edit found, if it was written, now or when first sent. Null: a deleted record. */
  previous?: F;
};

type Stamps = Record<FieldKey, number>;

export const NEVER_WRITTEN: VersionColumns = { stamps: "{}", updated_at: 0 };

const EVERY_FIELD = "*";
/** Dates that come and go leave stamps behind. Past this many, the oldest share one. */
const MAX_STAMPS = 2000;

/** When any of the keys was last written. Without keys, any part of the record. */
function lastWritten(stamps: Stamps, keys = Object.keys(stamps)): number {
  return Math.max(...[EVERY_FIELD, ...keys].map((key) => stamps[key] ?? -Infinity));
}

function restamp(stamps: Stamps, keys: FieldKey[], stamp: number): Stamps {
  const all = Object.entries({ ...stamps, ...Object.fromEntries(keys.map((key) => [key, stamp])) });
  const shared = all.map(([, written]) => written).sort((a, b) => b - a)[MAX_STAMPS];
  if (shared === undefined) return Object.fromEntries(all);
  return Object.fromEntries([
    ...all.filter(([, written]) => written > shared),
    [EVERY_FIELD, shared],
  ]);
}

/**
 * Writes the edit unless a newer write has touched something that it changed, in which case none
 * of it is written. To create, delete or bring back a record is to change all of it.
 */
export async function applyEdit<F extends object | null>(
  tx: Context,
  userId: string,
  { name, householdId, current, save }: EditableRecord<F>,
  { fields, changed, updatedAt }: Edit<F>,
): Promise<Outcome<F>> {
  if (changed?.length === 0) return { applied: true };
  const version = current ?? NEVER_WRITTEN;
  const stamps: Stamps = JSON.parse(version.stamps);
  const now = Math.max(tx.now(), version.updated_at + 1);
  const sent = updatedAt === undefined ? now : Date.parse(updatedAt);
  const keys = current?.fields && fields ? changed : undefined;

  const key = { user_id: userId, record: name, sent };
  const digest = fingerprint(JSON.stringify([fields, changed]));
  const receipts = await findReceipts(tx, key);
  const resent = receipts.find((receipt) => receipt.digest === digest);
  if (resent) {
    const previous: F | undefined = resent.previous ? JSON.parse(resent.previous) : undefined;
    return { applied: lastWritten(stamps, keys) === resent.stamp, previous };
  }

  // A stamp from the future counts as the moment that it first arrived.
  const stamp = receipts[0]?.stamp ?? Math.min(sent, now);
  if (stamp <= lastWritten(stamps, keys)) return { applied: false };

  await save(
    keys && current?.fields && fields ? mergeFields(current.fields, fields, keys) : fields,
    {
      stamps: JSON.stringify(keys ? restamp(stamps, keys, stamp) : { [EVERY_FIELD]: stamp }),
      updated_at: Math.max(stamp, version.updated_at + 1),
    },
  );
  const previous = current ? JSON.stringify(current.fields) : null;
  await addReceipt(tx, { ...key, household_id: householdId, stamp, digest, previous });
  return { applied: true, previous: current?.fields };
}
