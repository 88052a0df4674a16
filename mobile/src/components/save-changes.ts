import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

import { describeChange, subjectOf } from "@/lib/messages/describe-change";
import type { Messages } from "@/lib/messages/en";
import type { Change, RecordKind } from "@/lib/storage/records";
import { shownOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { effectOf, keysOf, overwrittenBy, rebase } from "@/lib/sync/changes";
import { submit } from "@/lib/sync/edits";

import { showDialog } from "./ui/overlays/dialog";
import { showToast } from "./ui/overlays/toast";

function confirmOverwrite(change: Change, undo: Change, t: Messages): Promise<boolean> {
  const { confirm, changedMeanwhile, deletedMeanwhile } = t.conflicts;
  const intro = (undo.fields ? changedMeanwhile : deletedMeanwhile)(subjectOf(change, t));
  const body = [intro, ...describeChange(undo, t)].join("\n");
  return showDialog({ ...confirm[effectOf(undo)], body, cancel: t.common.cancel });
}

/**
 * Screens save through this. Each change's `base` is what the user was looking at. If a sync has
 * since brought a change that this would overwrite, it asks first, and resolves to false on a no.
 */
export async function saveChanges<K extends RecordKind>(
  changes: Change<K>[],
  t: Messages,
): Promise<boolean> {
  const { state } = device;
  const real = changes.filter((change) => keysOf(change).length > 0);
  for (const change of real) {
    const undo = overwrittenBy(change, shownOf(state, change));
    if (undo && !(await confirmOverwrite(change, undo, t))) return false;
  }
  const delivery = await submit(
    device,
    real.map((change) => rebase(change, shownOf(state, change))),
  );
  if (real.length > 0) void notificationAsync(NotificationFeedbackType.Success);
  if (delivery === "queued" && device.state.offline) showToast(t.sync.queued);
  return true;
}
