import type { GarbageTypeFields } from "@garbage/recurrence";

import type { Messages } from "@/lib/messages/en";
import type { Change } from "@/lib/storage/records";
import { offerUndo } from "@/lib/store/last-action";
import { shownOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { rebase } from "@/lib/sync/changes";

import { saveChanges } from "./save-changes";
import { showDialog } from "./ui/overlays/dialog";

/** Asks, then deletes the type that the user sees as `base`. Resolves to whether they agreed. */
export async function confirmAndDelete(
  id: string,
  base: GarbageTypeFields,
  t: Messages,
): Promise<boolean> {
  const agreed = await showDialog({
    title: t.schedules.deleteTitle(base.name),
    body: t.schedules.deleteBody,
    action: t.common.delete,
    cancel: t.common.cancel,
  });
  if (!agreed) return false;
  // Undo brings back what was really deleted, with any change that has arrived meanwhile.
  const change: Change<"type"> = { kind: "type", id, base, fields: null };
  const deleted = rebase(change, shownOf(device.state, change));
  if (!(await saveChanges([change], t))) return false;
  const isGone = deleted.base && !shownOf(device.state, change);
  if (isGone) offerUndo(t.schedules.deleted(base.name), [deleted]);
  return true;
}
