// Builds the editor's `Subject` for a new or existing type of the household: how it is saved.
import { type Span, withBreak } from "@garbage/patterns";
import { type GarbageTypeFields, LIMITS, firstUnknownDay } from "@garbage/recurrence";
import { router } from "expo-router";

import { confirmAndDelete } from "@/components/delete-type";
import { saveBreaks } from "@/components/save-breaks";
import { saveChanges } from "@/components/save-changes";
import { showFailure } from "@/components/use-action";
import { currentMessages } from "@/lib/messages";
import { causeText } from "@/lib/messages/wording";
import { randomId } from "@/lib/platform/random-id";
import { type GarbageType, fieldsOfType } from "@/lib/store/garbage-type";
import { useJustSaved } from "@/lib/store/just-saved";
import { breaksOf, refusedEditOf, typesOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { colorForNewType } from "@/lib/store/type-colors";
import { usualPutOutBy } from "@/lib/store/usual-time";
import { dropEdit } from "@/lib/sync/outbox";

import { type Draft, draftOf, duplicateOf, editedFields } from "./draft/draft";
import type { Subject } from "./use-editor";

type Tab = "/schedules" | "/calendar" | "/today";

type Opened = {
  draft: Draft;
  /** Absent for a new type. */
  typeId?: string;
  /** The version that the edit starts from. Null if the type does not exist yet. */
  base: GarbageTypeFields | null;
  returnsTo: Tab;
};

/** Drops the type's refused edit, if it has one, since what the form has saved replaces it. */
async function dropRefusedEdit(id: string): Promise<void> {
  const refused = refusedEditOf(device.state, id);
  if (refused) await dropEdit(device, refused);
}

/** Saves the breaks accepted in the year view. It is safe to call again after a failure. */
async function saveNewBreaks({ newBreaks }: Draft): Promise<boolean> {
  if (newBreaks.length === 0) return true;
  const base = breaksOf(device.state);
  return saveBreaks(
    base,
    { ...base, breaks: newBreaks.reduce(withBreak, base.breaks) },
    currentMessages(),
  );
}

/**
 * The next type to copy: one whose dates run out in the year, or the next in the list, or a new
 * one.
 */
function subjectAfter(id: string | undefined, year: Span, returnsTo: Tab): Subject | undefined {
  const types = typesOf(device.state) ?? [];
  const index = types.findIndex((type) => type.id === id);
  if (index < 0) return newSubject(returnsTo);
  const runsOut = (type: GarbageType): boolean => {
    const unknown = firstUnknownDay(type);
    return unknown !== undefined && unknown <= year.to;
  };
  const later = types.slice(index + 1);
  const next = [...later, ...types.slice(0, index)].find(runsOut) ?? later[0];
  return next ? existingSubject(returnsTo, next.id) : newSubject(returnsTo);
}

/** A type of the household, new or not. */
function storedSubject({ draft: opened, typeId, base, returnsTo }: Opened): Subject {
  // Kept from try to try, so that saving twice never makes two types.
  let id = typeId;

  async function save(valid: GarbageTypeFields, draft: Draft): Promise<boolean> {
    const t = currentMessages();
    id ??= await randomId();
    const fields = base ? editedFields(base, draft, valid) : valid;
    try {
      // Save the breaks first, since the type relies on them and has no skips for their days.
      if (!(await saveNewBreaks(draft))) return false;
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
    others: (typesOf(device.state) ?? []).filter((type) => type.id !== typeId),
    savesBreaks: true,
    save,
    next: (year) => subjectAfter(typeId, year, returnsTo),
    remove: base ? remove : undefined,
    leave: () => router.dismissTo(returnsTo),
  };
}

/** Undefined if the household has no room, or is not loaded. `likeId` names a type whose days it starts with. */
export function newSubject(returnsTo: Tab, likeId?: string): Subject | undefined {
  const types = typesOf(device.state);
  if (!types || types.length >= LIMITS.typesPerHousehold) return undefined;
  const color = colorForNewType("", types);
  const original = types.find((type) => type.id === likeId);
  const draft = original
    ? duplicateOf(fieldsOfType(original), color)
    : draftOf({ color, putOutBy: usualPutOutBy(types) });
  return storedSubject({ draft, base: null, returnsTo });
}

/** If the server refused an edit of the type, the editor opens on that edit instead. */
export function existingSubject(returnsTo: Tab, typeId: string): Subject | undefined {
  const refused = refusedEditOf(device.state, typeId);
  const type = typesOf(device.state)?.find(({ id }) => id === typeId);
  const shown = type ? fieldsOfType(type) : null;
  const { base, fields } = refused?.fields ? refused : { base: shown, fields: shown };
  return fields ? storedSubject({ typeId, base, draft: draftOf(fields), returnsTo }) : undefined;
}
