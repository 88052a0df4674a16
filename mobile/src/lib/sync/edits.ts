// What a person does to types and to their reminder. All of it works offline.
import type { ReminderSetting } from "@garbage/protocol";
import type { GarbageTypeFields } from "@garbage/recurrence";

import { ApiError, isLasting } from "../api/request";
import { STORAGE_KEYS } from "../storage/keys";
import type { Edit, GarbageType } from "../storage/records";
import type { Device } from "../store/device";
import { isQueued, typesOf } from "../store/selectors";
import { dropEdit, keepEdit, sameEdit } from "./outbox";
import { push } from "./push";

/** Long enough for a refusal to reach the open form, short enough not to feel like waiting. */
const ANSWER_WAIT_MS = 1000;

export type Delivery = "sent" | "queued";

/** Starts a push and waits a moment for it. A refusal of the session or the setting is thrown. */
async function pushBriefly(device: Device): Promise<void> {
  const pushed = push(device).then(
    () => undefined,
    (error: unknown) => error,
  );
  if (device.state.offline) return;
  const error = await Promise.race([
    pushed,
    new Promise((resolve) => setTimeout(resolve, ANSWER_WAIT_MS)),
  ]);
  if (isLasting(error)) throw error;
}

/** The server's time, and later than both the version being edited and all that is queued. */
function nextStamp(device: Device, typeId: string): string {
  const edited = typesOf(device.state)?.filter(({ id }) => id === typeId) ?? [];
  const earlier = [
    ...edited,
    ...device.state.outbox.filter((edit) => isQueued(edit) || edit.typeId === typeId),
  ];
  const floors = earlier.map(({ updatedAt }) => Date.parse(updatedAt) + 1);
  return new Date(Math.max(device.serverNow(), ...floors)).toISOString();
}

async function submit(
  device: Device,
  change: Pick<Edit, "typeId" | "name" | "fields">,
): Promise<Delivery> {
  const householdId = device.state.account?.household?.id;
  if (!householdId) throw new ApiError(403, "not_member");
  const drafts = device.state.outbox.filter(
    (edit) => edit.typeId === change.typeId && !isQueued(edit),
  );
  const edit: Edit = {
    ...change,
    householdId,
    updatedAt: nextStamp(device, change.typeId),
    status: "queued",
  };
  await keepEdit(device, edit);
  await pushBriefly(device);

  if (device.state.account?.household?.id !== householdId) throw new ApiError(403, "not_member");
  const left = device.state.outbox.find((other) => sameEdit(other, edit));
  if (left?.status === "refused") {
    // The form is still open and holds the edit, so it needs no draft.
    await dropEdit(device, left);
    throw new ApiError(422, left.refusalCode ?? "unknown");
  }
  for (const draft of drafts) await dropEdit(device, draft);
  return left?.status === "queued" ? "queued" : "sent";
}

export function saveType(
  device: Device,
  typeId: string,
  fields: GarbageTypeFields,
): Promise<Delivery> {
  return submit(device, { typeId, name: fields.name, fields });
}

export function deleteType(
  device: Device,
  { id, name }: Pick<GarbageType, "id" | "name">,
): Promise<Delivery> {
  return submit(device, { typeId: id, name, fields: null });
}

/** Only the latest setting matters, so it replaces one that is still unsent. */
export async function saveReminder(
  device: Device,
  setting: ReminderSetting,
  deviceToken = device.state.reminderEdit?.deviceToken,
): Promise<void> {
  const reminderEdit = { ...setting, deviceToken };
  const entry = STORAGE_KEYS.reminderEdit(device.userId);
  device.set({ reminderEdit });
  await device.storage.write(entry, reminderEdit);
  await pushBriefly(device);
}
