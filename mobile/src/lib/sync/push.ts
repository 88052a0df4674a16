import { type ApiError, isLasting } from "../api/request";
import type { Edit, FieldsOf, RecordKind } from "../storage/records";
import type { Device } from "../store/device";
import { isQueued } from "../store/selectors";
import {
  doubledBy,
  isKind,
  keysOf,
  overwrittenBy,
  rebase,
  sameRecord,
  supersedes,
} from "./changes";
import { dropEdit, keepEdits, sameEdit } from "./outbox";
import { pull } from "./pull";
import { RECORD_KINDS } from "./record-kinds";

/** Sending the same request again would not help. All other failures leave the edit queued. */
function isFinal(error: unknown): error is ApiError {
  return isLasting(error) && error.status !== 401;
}

/** Sends the edit. Resolves to what its author has to be told, if anything. */
async function deliver<K extends RecordKind>(
  device: Device,
  edit: Edit<K>,
): Promise<Edit | undefined> {
  try {
    const changed = edit.base ? keysOf(edit) : undefined;
    const { applied, previous, current } = await RECORD_KINDS[edit.kind].send(
      device,
      edit,
      changed,
    );
    if (previous !== undefined) {
      const undo = overwrittenBy(edit, previous);
      if (undo) return { ...edit, ...undo, status: "replaced" };
      const takeBack = isKind(edit, "type") && doubledBy(edit, previous as FieldsOf["type"] | null);
      return takeBack ? { ...edit, ...takeBack, status: "doubled" } : undefined;
    }
    const again = rebase(edit, current);
    return applied || keysOf(again).length === 0
      ? undefined
      : { ...edit, ...again, status: "lost" };
  } catch (error) {
    if (!isFinal(error)) throw error;
    // If the user has been removed, this clears the household and its edits.
    if (error.status === 403) await pull(device);
    return { ...edit, status: "refused", refusalCode: error.code };
  }
}

async function pushEdit(device: Device, edit: Edit): Promise<void> {
  const notice = await deliver(device, edit);
  const { outbox } = device.state;
  // Another tab may have settled it meanwhile.
  if (!outbox.some((other) => sameEdit(other, edit) && isQueued(other))) return;
  if (!notice) return dropEdit(device, edit);
  const next = outbox.find(
    (other) => isQueued(other) && sameRecord(other, edit) && other.updatedAt > edit.updatedAt,
  );
  const wasWritten = notice.status === "replaced" || notice.status === "doubled";
  if (wasWritten || !next || !supersedes(next, notice)) {
    return keepEdits(device, [notice]);
  }
  // The author has done it over. The next edit takes its place, and answers for both.
  await keepEdits(device, [{ ...next, base: edit.base }]);
  await dropEdit(device, edit);
}

async function drain(device: Device): Promise<void> {
  for (let edit; (edit = device.state.outbox.find(isQueued));) await pushEdit(device, edit);
}

/** Sends what is queued, in order. Rejects at the first edit that has to be tried again. */
export function push(device: Device): Promise<void> {
  const next = (): Promise<void> => drain(device);
  device.lastPush = device.lastPush.then(next, next);
  return device.lastPush;
}
