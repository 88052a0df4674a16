import type { Messages } from "@/lib/messages/en";

import { showDialog } from "./ui/overlays/dialog";

/** Asks before a form's input is lost. Resolves to whether the user agreed. */
export function confirmDiscard({ editor, common }: Messages): Promise<boolean> {
  const { leaveTitle: title, leaveBody: body, keepEditing: cancel } = editor;
  return showDialog({ title, body, cancel, action: common.discard });
}
