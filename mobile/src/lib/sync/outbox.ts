import { STORAGE_KEYS, editKey } from "../storage/keys";
// The outbox's records, kept alike in storage and in memory.
import type { Edit } from "../storage/records";
import { type Device, SessionEnded } from "../store/device";

export const sameEdit = (a: Edit, b: Edit): boolean => editKey(a) === editKey(b);

/** Adds the edit, or replaces its record. Storage comes first: what a screen shows is safe. */
export async function keepEdit(device: Device, edit: Edit): Promise<void> {
  const { session } = device.state;
  await device.storage.write(STORAGE_KEYS.edit(device.userId, edit), edit);
  if (device.state.session !== session) throw new SessionEnded();
  const others = device.state.outbox.filter((other) => !sameEdit(other, edit));
  device.set({ outbox: inOrder([...others, edit]) });
}

export async function dropEdit(device: Device, edit: Edit): Promise<void> {
  device.set({ outbox: device.state.outbox.filter((other) => !sameEdit(other, edit)) });
  await device.storage.remove(STORAGE_KEYS.edit(device.userId, edit));
}

export function inOrder(edits: Edit[]): Edit[] {
  return edits.sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
}
