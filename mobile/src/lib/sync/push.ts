// Sends the outbox's queued edits to the server, one at a time.
import { type ApiError, isLasting } from "../api/request";
import type { Edit, RecordKind } from "../storage/records";
import type { Device } from "../store/device";
import { isQueued } from "../store/selectors";
import { keysOf, sameRecord } from "./changes";
import { markSent, noteProgress, sameEdit } from "./outbox";
import { pull } from "./pull";
import { RECORD_KINDS } from "./record-kinds";
import { type Reply, settle, settleRefusal } from "./settle";

/** Sending the same request again would not help. All other failures leave the edit queued. */
function isFinal(error: unknown): error is ApiError {
  return isLasting(error) && error.status !== 401;
}

/** Resolves to the server's reply, or to the code of its refusal. */
async function deliver<K extends RecordKind>(
  device: Device,
  edit: Edit<K>,
): Promise<Reply | string> {
  const { base, updatedAt, changedAt, baseUpdatedAt } = edit;
  try {
    const stamps = {
      updatedAt,
      changedAt,
      baseUpdatedAt,
      changed: base ? keysOf(edit) : undefined,
    };
    return await RECORD_KINDS[edit.kind].send(device, edit, stamps);
  } catch (error) {
    if (!isFinal(error)) throw error;
    // If the user has been removed, this clears the household and its edits.
    if (error.status === 403) await pull(device);
    return error.code;
  }
}

async function pushEdit(device: Device, edit: Edit): Promise<void> {
  const answer = await deliver(device, edit);
  const [first, next] = device.state.outbox.filter(
    (other) => isQueued(other) && sameRecord(other, edit),
  );
  // Another tab may have settled it meanwhile.
  if (!first || !sameEdit(first, edit)) return;
  const left =
    typeof answer === "string" ? settleRefusal(edit, answer, next) : settle(edit, answer, next);
  await noteProgress(
    device,
    next ? [edit, next] : [edit],
    left.filter((one) => keysOf(one).length > 0),
  );
}

async function drain(device: Device): Promise<void> {
  for (let edit; (edit = device.state.outbox.find(isQueued));) {
    const marked = await markSent(device, edit);
    if (marked) await pushEdit(device, marked);
  }
}

/** Sends what is queued, in order. Rejects at the first edit that has to be tried again. */
export function push(device: Device): Promise<void> {
  const next = (): Promise<void> => drain(device);
  device.lastPush = device.lastPush.then(next, next);
  return device.lastPush;
}
