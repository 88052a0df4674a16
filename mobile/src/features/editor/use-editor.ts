import {
  type FieldErrorCode,
  type GarbageTypeFields,
  type HouseholdBreaks,
  fieldErrorsOf,
  garbageTypeSchema,
} from "@garbage/recurrence";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useAction } from "@/components/use-action";
import { useLeaveGuard } from "@/components/use-leave-guard";

import { closeEditor } from "./close-button";
import { type Draft, inputOf, touchedKeys } from "./draft";

/** What the editor is open on. `save` and `remove` resolve to whether the form may close. */
export type Subject = {
  draft: Draft;
  /** Absent for a type that does not exist yet. */
  typeId?: string;
  /** Given for a type that will not be stored, in place of the household's. */
  breaks?: HouseholdBreaks;
  save: (valid: GarbageTypeFields, draft: Draft) => Promise<boolean>;
  remove?: () => Promise<boolean>;
  leave: () => void;
};

/** The error to show at a field, by its path in the schema. A list's includes its items'. */
export type ErrorAt = (path: string) => FieldErrorCode | undefined;

type Editor = {
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
  errorAt: ErrorAt;
  save: () => void;
  isSaving: boolean;
  remove: () => void;
};

/** Wrong as soon as it is entered. Anything else may only be unfinished, and waits for Save. */
const SHOWN_AT_ONCE: FieldErrorCode[] = [
  "too_long",
  "too_many",
  "line_break",
  "unprintable",
  "unknown_color",
  "anchor_weekday",
  "anchor_after_end",
  "end_before_start",
  "never_in_months",
  "never_in_period",
  "added_and_skipped",
];

/** Names a card's field by the card and its pattern, since its position can pass to another card. */
function fieldAt(path: string, { rules }: Draft): string {
  return path.replace(/^rules\.(\d+)/, (_, index: string) => {
    const card = rules[Number(index)];
    return `${card?.key}.${card?.kind}`;
  });
}

export function useEditor(subject: Subject, onInvalid: (paths: string[]) => void): Editor {
  const [draft, setDraft] = useState(subject.draft);
  const [wrongAtSave, setWrongAtSave] = useState<string[]>([]);
  const [isDone, setDone] = useState(false);
  const result = garbageTypeSchema.safeParse(inputOf(draft));
  const errors = fieldErrorsOf(result.error);

  const [submit, isSaving] = useAction(async (valid: GarbageTypeFields) =>
    setDone(await subject.save(valid, draft)),
  );
  const [remove] = useAction(async () => setDone((await subject.remove?.()) ?? false));
  const isChanged = touchedKeys(subject.draft, draft).length > 0;
  useLeaveGuard({ isChanged, isSaving, isDone }, subject.leave, closeEditor);

  function save(): void {
    Keyboard.dismiss();
    const paths = errors.map(({ path }) => path);
    setWrongAtSave(paths.map((path) => fieldAt(path, draft)));
    if (result.success) submit(result.data);
    else onInvalid(paths);
  }

  const shown = errors.filter(
    ({ path, code }) => SHOWN_AT_ONCE.includes(code) || wrongAtSave.includes(fieldAt(path, draft)),
  );
  const errorAt: ErrorAt = (wanted) =>
    shown.find(({ path }) => path === wanted || path.startsWith(`${wanted}.`))?.code;

  /** Locked while saving: input that came too late for the save would be dropped unseen. */
  function change(changes: Partial<Draft>): void {
    if (!isSaving) setDraft((current) => ({ ...current, ...changes }));
  }

  return { draft, change, errorAt, save, isSaving, remove };
}
