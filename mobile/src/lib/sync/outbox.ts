// The outbox's edits, kept alike in storage and in memory.
import { StorageError } from "../storage/json-storage";
import { STORAGE_KEYS, type StorageKey, editKey } from "../storage/keys";
import type { Edit } from "../storage/records";
import type { Device } from "../store/device";

/** The same entry of the outbox, with nothing joined to it since. */
export const sameEdit = (a: Edit, b: Edit): boolean =>
  editKey(a) === editKey(b) && a.updatedAt === b.updatedAt;

function without(edits: Edit[], others: Edit[]): Edit[] {
  const keys = new Set(others.map(editKey));
  return edits.filter((edit) => !keys.has(editKey(edit)));
}

function replaceInMemory(device: Device, old: Edit[], edits: Edit[]): void {
  const outbox = [...without(device.state.outbox, [...old, ...edits]), ...edits];
  device.set({ outbox: outbox.sort((a, b) => (editKey(a) < editKey(b) ? -1 : 1)) });
}

/**
 * Puts the edits in the place of the old ones, all or none. They show at once, so that the next tap
 * builds on them, and are taken back if storage refuses any.
 */
export async function replaceEdits(device: Device, old: Edit[], edits: Edit[]): Promise<void> {
  const { userId, state, storage } = device;
  const entryOf = (edit: Edit): StorageKey<Edit> => STORAGE_KEYS.edit(userId, edit);
  const write = (all: Edit[]): Promise<void> =>
    storage.writeAll(all.map((edit) => [entryOf(edit), edit]));
  const remove = (all: Edit[]): Promise<void> => storage.remove(...all.map(entryOf));

  replaceInMemory(device, old, edits);
  try {
    await write(edits);
    await remove(without(old, edits));
  } catch (cause) {
    if (device.state.session === state.session) replaceInMemory(device, edits, old);
    await remove(without(edits, old))
      .then(() => write(old))
      .catch(() => {});
    throw new StorageError("The device would not store the edit", { cause });
  }
}

export const dropEdit = (device: Device, edit: Edit): Promise<void> =>
  replaceEdits(device, [edit], []);

/** From now on nothing is joined to the edit. A full disk does not hold it back. */
export async function markSent(device: Device, { neverSent, ...edit }: Edit): Promise<Edit> {
  if (neverSent) {
    replaceInMemory(device, [], [edit]);
    await device.storage.cache(STORAGE_KEYS.edit(device.userId, edit), edit);
  }
  return edit;
}
