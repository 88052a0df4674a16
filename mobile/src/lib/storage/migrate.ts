// Release 0.1.0 kept whole types in one queue, and the reminder in another. Both become outbox edits.
import { DEFAULT_REMINDER, changedKeys } from "@garbage/protocol";
import * as z from "zod";

import type { JsonStorage } from "./json-storage";
import { STORAGE_KEYS, outboxFolder } from "./keys";
import { type Edit, editRecord, fieldsOfStored, reminderFieldsRecord, sideRecord } from "./records";

const V1_EDIT = /^v1\/users\/([^/]+)\/(reminder-edit$|households\/[^/]+\/outbox\/)/;

const v1TypeEdit = editRecord
  .pick({ updatedAt: true, status: true, refusalCode: true })
  .extend({ householdId: z.string(), typeId: z.string(), fields: sideRecord });

const v1ReminderEdit = reminderFieldsRecord.pick({
  enabled: true,
  time: true,
  remindWhenEmpty: true,
});

/** It started from what the device showed: the stored type, or the edit queued before it. */
async function typeEditAt(storage: JsonStorage, key: string, userId: string): Promise<Edit | null> {
  const old = await storage.read({ key, schema: v1TypeEdit });
  if (!old) return null;
  const { typeId: id, ...edit } = old;
  const earlier = (await storage.readFolder(outboxFolder(userId), editRecord)).findLast(
    (other) => other.id === id && other.status === "queued" && other.updatedAt < edit.updatedAt,
  );
  const snapshot = await storage.read(STORAGE_KEYS.snapshot(userId, edit.householdId));
  const stored = snapshot?.types.find((type) => type.id === id);
  const base = earlier ? earlier.fields : stored ? fieldsOfStored(stored) : null;
  return { ...edit, kind: "type", id, base };
}

/** It had no stamp, and may only have been carrying the device's token, which is sent afresh. */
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
export async function migrateStorage(storage: JsonStorage, now: number): Promise<void> {
  for (const key of await storage.keys()) {
    const [, userId, queue] = V1_EDIT.exec(key) ?? [];
    if (!userId) continue;
    const edit = await (queue === "reminder-edit" ? reminderEditAt : typeEditAt)(
      storage,
      key,
      userId,
      now,
    );
    if (edit) await storage.write(STORAGE_KEYS.edit(userId, edit), edit);
    await storage.remove({ key });
  }
}
