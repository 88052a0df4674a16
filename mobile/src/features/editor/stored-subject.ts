import type { GarbageTypeFields } from "@garbage/recurrence";
import { router } from "expo-router";

import { confirmAndDelete } from "@/components/delete-type";
import { saveChanges } from "@/components/save-changes";
import { showFailure } from "@/components/use-action";
import { currentMessages } from "@/lib/messages";
import { causeText } from "@/lib/messages/wording";
import { randomId } from "@/lib/platform/random-id";
import { useJustSaved } from "@/lib/store/just-saved";
import { refusedEditOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { dropEdit } from "@/lib/sync/outbox";

import { type Draft, editedFields } from "./draft";
import type { Subject } from "./use-editor";

type Opened = {
  draft: Draft;
  /** Absent for a new type. */
  typeId?: string;
  /** The version that the edit starts from. Null if the type does not exist yet. */
  base: GarbageTypeFields | null;
  returnsTo: "/schedules" | "/calendar" | "/today";
};

/** The form has taken the place of a refused draft, if there was one. */
async function dropRefusedEdit(id: string): Promise<void> {
  const refused = refusedEditOf(device.state, id);
  if (refused) await dropEdit(device, refused);
}

/** A type of the household, new or not. */
export function storedSubject({ draft: opened, typeId, base, returnsTo }: Opened): Subject {
  // Kept from try to try, so that saving twice never makes two types.
  let id = typeId;

  async function save(valid: GarbageTypeFields, draft: Draft): Promise<boolean> {
    const t = currentMessages();
    id ??= await randomId();
    const fields = base ? editedFields(base, draft, valid) : valid;
    try {
      if (!(await saveChanges([{ kind: "type", id, base, fields }], t))) return false;
    } catch (error) {
      showFailure(causeText(error, t) ?? t.editor.saveFailed);
      return false;
    }
    await dropRefusedEdit(id);
    if (!base) useJustSaved.setState({ typeId: id });
    return true;
  }

  async function remove(): Promise<boolean> {
    if (!id || !base || !(await confirmAndDelete(id, base, currentMessages()))) return false;
    await dropRefusedEdit(id);
    return true;
  }

  return {
    draft: opened,
    typeId,
    save,
    remove: base ? remove : undefined,
    leave: () => router.dismissTo(returnsTo),
  };
}
