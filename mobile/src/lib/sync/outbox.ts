// Changes the outbox, keeping storage and memory in step.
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

type StorageStep = (edits: Edit[]) => Promise<void>;

/**
 * Writes and removes stored edits. It keeps to this user's folder, even if they sign out meanwhile.
 */
function storedOutbox({ userId, storage }: Device): Record<"write" | "remove", StorageStep> {
  const entryOf = (edit: Edit): StorageKey<Edit> => STORAGE_KEYS.edit(userId, edit);
  return {
    write: (edits) => storage.writeAll(edits.map((edit) => [entryOf(edit), edit])),
    remove: (edits) => storage.remove(...edits.map(entryOf)),
  };
}

/**
 * Replaces the old edits with the new, all or none. Memory changes first, so that the next tap
 * builds on them, and is rolled back if storage fails.
 */
export async function replaceEdits(device: Device, old: Edit[], edits: Edit[]): Promise<void> {
  const { session } = device.state;
  const { write, remove } = storedOutbox(device);
  replaceInMemory(device, old, edits);
  try {
    await write(edits);
    await remove(without(old, edits));
  } catch (cause) {
    if (device.state.session === session) replaceInMemory(device, edits, old);
    await remove(without(edits, old))
      .then(() => write(old))
      .catch(() => {});
    throw new StorageError("The device would not store the edit", { cause });
  }
}

export const dropEdit = (device: Device, edit: Edit): Promise<void> =>
  replaceEdits(device, [edit], []);

/**
 * Like `replaceEdits`, but a storage failure is ignored so that sending goes on. The old edits then
 * stay stored, and get the same answer again after a restart.
 */
export async function noteProgress(device: Device, old: Edit[], edits: Edit[]): Promise<void> {
  const { write, remove } = storedOutbox(device);
  replaceInMemory(device, old, edits);
  await write(edits)
    .then(() => remove(without(old, edits)))
    .catch(() => {});
}

/** Stops later edits from being joined to this one. Null if another tab has sent or removed it. */
export async function markSent(device: Device, queued: Edit): Promise<Edit | null> {
  if (!queued.neverSent) return queued;
  const marked = ({ neverSent: _, ...edit }: Edit): Edit => edit;
  replaceInMemory(device, [], [marked(queued)]);
  // Another tab may have joined more to it than this one has heard of.
  const stored = await device.storage.read(STORAGE_KEYS.edit(device.userId, queued));
  const edit = stored && marked(stored.updatedAt > queued.updatedAt ? stored : queued);
  await noteProgress(device, [queued], edit ? [edit] : []);
  return edit;
}
