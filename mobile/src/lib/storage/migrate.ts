// Release 0.1.0 kept whole types in one queue, and the reminder in another. Both become outbox edits.
// Neither it nor 0.2.0 joined the edits of one record, so that is done here too.
import { DEFAULT_REMINDER, changedKeys } from "@garbage/protocol";
import * as z from "zod";

import { withEdits } from "../sync/join";
import { type Edit, editRecord, sideRecord, storedEditRecord } from "./edit-record";
import type { JsonStorage } from "./json-storage";
import { STORAGE_KEYS, type StorageKey, editKey, outboxFolder } from "./keys";
import { fieldsOfStored, reminderFieldsRecord } from "./records";

const V1_EDIT = /^v1\/users\/([^/]+)\/(reminder-edit$|households\/[^/]+\/outbox\/)/;
const V2_EDIT = /^v2\/outbox\/([^/]+)\//;

const v1TypeEdit = storedEditRecord
  .pick({ updatedAt: true, status: true, refusalCode: true })
  .extend({ householdId: z.string(), typeId: z.string(), fields: sideRecord });

const v1ReminderEdit = reminderFieldsRecord.pick({
  enabled: true,
  time: true,
  remindWhenEmpty: true,
});

/** Converts a 0.1.0 type edit. Its base is the stored type, or the edit queued before it. */
async function typeEditAt(
  storage: JsonStorage,
  key: string,
  userId: string,
  outbox: Edit[],
): Promise<Edit | null> {
  const old = await storage.read({ key, schema: v1TypeEdit });
  if (!old) return null;
  const { typeId: id, ...edit } = old;
  const earlier = outbox.findLast(
    (other) => other.id === id && other.status === "queued" && other.updatedAt < edit.updatedAt,
  );
  const snapshot = await storage.read(STORAGE_KEYS.snapshot(userId, edit.householdId));
  const stored = snapshot?.types.find((type) => type.id === id);
  const base = earlier ? earlier.fields : stored ? fieldsOfStored(stored) : null;
  return { ...edit, kind: "type", id, base };
}

/** Converts a 0.1.0 reminder edit. One that only carried the device's token is dropped. */
async function reminderEditAt(
  storage: JsonStorage,
  key: string,
  userId: string,
  now: number,
): Promise<Edit | null> {
  const chosen = await storage.read({ key, schema: v1ReminderEdit });
  const account = await storage.read(STORAGE_KEYS.account(userId));
  const base = reminderFieldsRecord.parse(account?.reminder ?? DEFAULT_REMINDER);
  const fields = { ...base, ...chosen };
  if (changedKeys(base, fields).length === 0) return null;
  const updatedAt = new Date(now).toISOString();
  return {
    kind: "reminder",
    id: userId,
    base,
    fields,
    householdId: null,
    updatedAt,
    status: "queued",
  };
}

/** Each old record goes only once its successor is stored, so an interruption loses none. */
async function migrateUser(
  storage: JsonStorage,
  userId: string,
  keys: string[],
  now: number,
): Promise<void> {
  const outbox: Edit[] = await storage.readFolder(outboxFolder(userId), storedEditRecord);
  for (const key of keys) {
    const [, owner, queue] = V1_EDIT.exec(key) ?? [];
    if (owner !== userId) continue;
    const edit =
      queue === "reminder-edit"
        ? await reminderEditAt(storage, key, userId, now)
        : await typeEditAt(storage, key, userId, outbox);
    if (edit) {
      await storage.write(STORAGE_KEYS.edit(userId, edit), edit);
      outbox.push(edit);
    }
    await storage.remove({ key });
  }
  if (outbox.some(({ format, status }) => !format && status === "queued")) {
    // If a full disk stops this, the edits stay separate and are only slower to send.
    await joinQueued(storage, userId).catch(() => {});
  }
}

async function joinQueued(storage: JsonStorage, userId: string): Promise<void> {
  const outbox = await storage.readFolder(outboxFolder(userId), editRecord);
  // Edits go out one at a time, so only the first may have reached the server.
  const waiting = outbox.filter(({ status }) => status === "queued").slice(1);
  const joined = withEdits(
    [],
    waiting.map((edit) => ({ ...edit, neverSent: true })),
  );
  const entryOf = (edit: Edit): StorageKey<Edit> => STORAGE_KEYS.edit(userId, edit);
  const kept = new Set(joined.map(editKey));
  await storage.writeAll(joined.map((edit) => [entryOf(edit), edit]));
  await storage.remove(...waiting.filter((edit) => !kept.has(editKey(edit))).map(entryOf));
}

export async function migrateStorage(storage: JsonStorage, now: number): Promise<void> {
  const keys = await storage.keys();
  const users = keys.flatMap((key) => (V1_EDIT.exec(key) ?? V2_EDIT.exec(key))?.[1] ?? []);
  for (const userId of new Set(users)) await migrateUser(storage, userId, keys, now);
}
