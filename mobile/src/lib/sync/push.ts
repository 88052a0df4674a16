import * as z from "zod";

import { type ApiError, isLasting } from "../api/request";
import { STORAGE_KEYS } from "../storage/keys";
import { type Edit, accountRecord, typeRecord } from "../storage/records";
import type { Device } from "../store/device";
import { isQueued, withType } from "../store/selectors";
import { adoptAccount, adoptTypes } from "./adopt";
import { dropEdit, keepEdit, sameEdit } from "./outbox";
import { pull } from "./pull";

const writeResult = z.object({ applied: z.boolean(), type: typeRecord.nullable() });

/** Sending the same request again would not help. All other failures leave the edit queued. */
function isFinal(error: unknown): error is ApiError {
  return isLasting(error) && error.status !== 401;
}

async function send(device: Device, edit: Edit): Promise<z.output<typeof writeResult>> {
  const { typeId, fields, householdId, updatedAt } = edit;
  const path = { id: typeId };
  return writeResult.parse(
    await device.call((api) =>
      fields
        ? api.PUT("/types/{id}", { params: { path }, body: { ...fields, householdId, updatedAt } })
        : api.DELETE("/types/{id}", { params: { path, query: { updatedAt } } }),
    ),
  );
}

/** Keeps a lost or refused edit for its author to see, unless they have since edited the type again. */
async function setAside(device: Device, edit: Edit): Promise<void> {
  const { outbox } = device.state;
  if (!outbox.some((other) => sameEdit(other, edit))) return;
  const superseded = outbox.some(
    (other) => other.typeId === edit.typeId && other.updatedAt > edit.updatedAt,
  );
  await (superseded ? dropEdit(device, edit) : keepEdit(device, edit));
}

async function pushEdit(device: Device, edit: Edit): Promise<void> {
  try {
    const { applied, type } = await send(device, edit);
    device.revision += 1;
    const { snapshot } = device.state;
    if (snapshot)
      await adoptTypes(device, edit.householdId, withType(snapshot.types, edit.typeId, type));
    await (applied ? dropEdit(device, edit) : setAside(device, { ...edit, status: "lost" }));
  } catch (error) {
    if (!isFinal(error)) throw error;
    // If the user has been removed, this clears the household and its outbox.
    if (error.status === 403) await pull(device);
    await setAside(device, { ...edit, status: "refused", refusalCode: error.code });
  }
}

async function pushReminder(device: Device): Promise<void> {
  const { reminderEdit: body } = device.state;
  if (!body) return;
  const settle = async (): Promise<void> => {
    if (device.state.reminderEdit !== body) return;
    device.set({ reminderEdit: null });
    await device.storage.remove(STORAGE_KEYS.reminderEdit(device.userId));
  };
  try {
    const saved = await device.call((api) => api.PUT("/me/reminder", { body }));
    device.revision += 1;
    await adoptAccount(device, accountRecord.parse({ ...device.state.account, reminder: saved }));
    await settle();
  } catch (error) {
    if (isFinal(error)) await settle();
    throw error;
  }
}

async function drain(device: Device): Promise<void> {
  for (let edit; (edit = device.state.outbox.find(isQueued));) await pushEdit(device, edit);
  if (device.state.account) await pushReminder(device);
}

/** Sends what is queued, in order. Rejects at the first edit that has to be tried again. */
export function push(device: Device): Promise<void> {
  const next = (): Promise<void> => drain(device);
  device.lastPush = device.lastPush.then(next, next);
  return device.lastPush;
}
