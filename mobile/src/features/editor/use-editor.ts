import {
  type FieldError,
  type FieldErrorCode,
  type GarbageTypeFields,
  fieldErrorsOf,
  garbageTypeSchema,
} from "@garbage/recurrence";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { confirmAndDelete } from "@/components/delete-type";
import { saveChanges } from "@/components/save-changes";
import { showFailure, useAction } from "@/components/use-action";
import { isApiError } from "@/lib/api/request";
import { useMessages } from "@/lib/messages";
import { refusalText } from "@/lib/messages/wording";
import { randomId } from "@/lib/platform/random-id";
import { refusedEditOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { dropEdit } from "@/lib/sync/outbox";

import { type Draft, inputOf } from "./draft";
import { useLeaveGuard } from "./use-leave-guard";

type Editor = {
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
  /** The error to show at a field, by its path in the schema. */
  errorAt: (path: string) => FieldErrorCode | undefined;
  save: () => void;
  isSaving: boolean;
  remove: () => void;
};

/** Wrong as soon as it is entered. Anything else may only be unfinished, and waits for Save. */
const SHOWN_AT_ONCE: FieldErrorCode[] = ["too_long", "line_break", "unprintable", "anchor_weekday"];

export type Opened = {
  /** Absent for a new type. */
  typeId?: string;
  /** The version that the edit starts from. Null if the type does not exist yet. */
  base: GarbageTypeFields | null;
  draft: Draft;
};

export function useEditor(
  { typeId, base, draft: opened }: Opened,
  onInvalid: (first: FieldError) => void,
): Editor {
  const t = useMessages();
  const [draft, setDraft] = useState(opened);
  const [wrongAtSave, setWrongAtSave] = useState<string[]>([]);
  // Kept from try to try, so that saving twice never makes two types.
  const id = useRef(typeId);
  const isChanged = JSON.stringify(inputOf(draft)) !== JSON.stringify(inputOf(opened));
  const [isDone, setDone] = useState(false);

  /** The form has taken the place of a refused draft, if there was one. */
  async function finish(): Promise<void> {
    const refused = typeId && refusedEditOf(device.state, typeId);
    if (refused) await dropEdit(device, refused);
    setDone(true);
  }

  const result = garbageTypeSchema.safeParse(inputOf(draft));
  const errors = fieldErrorsOf(result.error);

  const [save, isSaving] = useAction(async () => {
    Keyboard.dismiss();
    setWrongAtSave(errors.map(({ path }) => path));
    // The schema lists the note before the rules. On the screen it comes last.
    const first = errors.find(({ path }) => path !== "note") ?? errors[0];
    if (first) onInvalid(first);
    if (!result.success) return;
    id.current = id.current ?? (await randomId());
    await saveChanges([{ kind: "type", id: id.current, base, fields: result.data }], t).then(
      (saved) => (saved ? finish() : undefined),
      (error: unknown) =>
        showFailure((isApiError(error) && refusalText(error.code, t)) || t.editor.saveFailed),
    );
  });

  const [remove] = useAction(async () => {
    if (typeId && base && (await confirmAndDelete(typeId, base, t))) await finish();
  });

  useLeaveGuard({ isChanged, isSaving, isDone });

  function errorAt(path: string): FieldErrorCode | undefined {
    const code = errors.find((error) => error.path === path)?.code;
    return code && (wrongAtSave.includes(path) || SHOWN_AT_ONCE.includes(code)) ? code : undefined;
  }

  /** Locked while saving: input that came too late for the save would be dropped unseen. */
  function change(changes: Partial<Draft>): void {
    if (!isSaving) setDraft((current) => ({ ...current, ...changes }));
  }

  return { draft, change, errorAt, save, isSaving, remove };
}
