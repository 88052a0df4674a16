// The outbox's edits, kept alike in storage and in memory.
import { STORAGE_KEYS, editKey } from "../storage/keys";
import type { Edit } from "../storage/records";
import type { Device } from "../store/device";

export const sameEdit = (a: Edit, b: Edit): boolean => editKey(a) === editKey(b);

function replaceInMemory(device: Device, old: Edit[], edits: Edit[]): void {
  const others = device.state.outbox.filter((other) => !old.some((edit) => sameEdit(other, edit)));
  device.set({ outbox: [...others, ...edits].sort((a, b) => (editKey(a) < editKey(b) ? -1 : 1)) });
}

/**
 * Adds the edits, or replaces their records. They show at once, so that the next tap builds on
 * them, and are taken back if storage refuses them.
 */
export async function keepEdits(device: Device, edits: Edit[]): Promise<void> {
  const { userId, state } = device;
  const replaced = state.outbox.filter((other) => edits.some((edit) => sameEdit(other, edit)));
  replaceInMemory(device, edits, edits);
  try {
    await device.storage.writeAll(edits.map((edit) => [STORAGE_KEYS.edit(userId, edit), edit]));
  } catch (error) {
    if (device.state.session === state.session) replaceInMemory(device, edits, replaced);
    throw error;
  }
}

export async function dropEdit(device: Device, edit: Edit): Promise<void> {
  replaceInMemory(device, [edit], []);
  await device.storage.remove(STORAGE_KEYS.edit(device.userId, edit));
}
