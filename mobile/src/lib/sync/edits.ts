// What a person does to types, breaks and their reminder. All of it works offline.
import { ApiError, isLasting } from "../api/request";
import { waitAtMost } from "../platform/wait-at-most";
import type { Change, Edit } from "../storage/records";
import { FORMAT } from "../storage/upgrade";
import type { Device } from "../store/device";
import { isQueued } from "../store/selectors";
import { keysOf, sameRecord, supersedes } from "./changes";
import { withEdits } from "./join";
import { dropEdit, replaceEdits, sameEdit } from "./outbox";
import { push } from "./push";
import { RECORD_KINDS } from "./record-kinds";

/** Long enough for a refusal to reach the open form, short enough not to feel like waiting. */
const ANSWER_WAIT_MS = 1000;

/** Starts a push and waits a moment for it. A refusal of the session is thrown. */
async function pushBriefly(device: Device): Promise<void> {
  // Offline, leave the edit for the next sync. Until then, later edits can be joined to it.
  if (device.state.offline) return;
  const pushed = push(device).then(
    () => undefined,
    (error: unknown) => error,
  );
  const error = await waitAtMost(ANSWER_WAIT_MS, pushed);
  if (isLasting(error)) throw error;
}

/**
 * The stamp for a new edit: the server's time, but after the stored versions and all queued edits.
 */
function nextStamp(device: Device, changes: Change[]): number {
  const { state } = device;
  const earlier = [
    ...changes.flatMap(({ kind, id }) => RECORD_KINDS[kind].stored(state, id) ?? []),
    ...state.outbox.filter(
      (edit) => isQueued(edit) || changes.some((change) => sameRecord(change, edit)),
    ),
  ];
  return Math.max(device.serverNow(), ...earlier.map(({ updatedAt }) => Date.parse(updatedAt) + 1));
}

/**
 * Stores the changes in one step, and sends them in order. A lone change that the server refuses at
 * once is thrown, since its form is still open. Any other refusal stays in the outbox as a draft.
 */
export async function submit(device: Device, changes: Change[]): Promise<"sent" | "queued"> {
  const householdId = device.state.account?.household?.id;
  if (!householdId) throw new ApiError(403, "not_member");
  const stamp = nextStamp(device, changes);
  const edits = changes
    .filter((change) => keysOf(change).length > 0)
    .map(({ kind, id, base, fields }, index): Edit => ({
      format: FORMAT,
      kind,
      id,
      base,
      fields,
      householdId: RECORD_KINDS[kind].belongsTo === "household" ? householdId : null,
      updatedAt: new Date(stamp + index).toISOString(),
      baseUpdatedAt: RECORD_KINDS[kind].stored(device.state, id)?.updatedAt,
      status: "queued",
      neverSent: true,
    }));
  if (edits.length === 0) return "sent";
  const settled = device.state.outbox.filter(
    (notice) => !isQueued(notice) && edits.some((edit) => supersedes(edit, notice)),
  );
  const before = device.state.outbox;
  const after = withEdits(before, edits);
  const added = after.filter((edit) => !before.includes(edit));
  await replaceEdits(
    device,
    before.filter((edit) => !after.includes(edit)),
    added,
  );
  await pushBriefly(device);

  if (device.state.account?.household?.id !== householdId) throw new ApiError(403, "not_member");
  const left = device.state.outbox.filter((other) => added.some((edit) => sameEdit(other, edit)));
  const refused = left.find(({ status }) => status === "refused");
  // Throw only for an edit that was not joined. A joined one holds earlier changes that the form
  // lacks.
  if (refused && edits.length === 1 && edits.some((edit) => sameEdit(edit, refused))) {
    await dropEdit(device, refused);
    throw new ApiError(422, refused.refusalCode ?? "unknown");
  }
  if (settled.length > 0) await replaceEdits(device, settled, []);
  return left.some(isQueued) ? "queued" : "sent";
}
