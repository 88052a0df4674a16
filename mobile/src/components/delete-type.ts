import type { GarbageTypeFields } from "@garbage/recurrence";

import type { Messages } from "@/lib/messages/en";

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
  return agreed && saveChanges([{ kind: "type", id, base, fields: null }], t);
}
