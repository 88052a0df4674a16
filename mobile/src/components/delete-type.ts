import type { Messages } from "@/lib/messages/en";
import type { GarbageType } from "@/lib/storage/records";
import { device } from "@/lib/store/store";
import { deleteType } from "@/lib/sync/edits";

import { showDialog } from "./ui/overlays/dialog";

/** Asks, then deletes. Resolves to whether the user agreed. */
export async function confirmAndDelete(
  type: Pick<GarbageType, "id" | "name">,
  t: Messages,
): Promise<boolean> {
  const agreed = await showDialog({
    title: t.schedules.deleteTitle(type.name),
    body: t.schedules.deleteBody,
    action: t.common.delete,
    cancel: t.common.cancel,
  });
  if (agreed) await deleteType(device, type);
  return agreed;
}
