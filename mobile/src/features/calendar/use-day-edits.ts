import type { EditResult, IsoDate } from "@garbage/recurrence";
import { useState } from "react";

import { saveChanges } from "@/components/save-changes";
import { showFailure } from "@/components/use-action";
import { calendarStart } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";
import { failureText } from "@/lib/messages/wording";
import type { Change } from "@/lib/storage/records";
import { type GarbageType, fieldsOfType } from "@/lib/store/garbage-type";
import { inverseOf, keysOf, rebase } from "@/lib/sync/changes";

import { type ScheduleEdit, withRoom } from "./one-offs";

/** A question that the sheet asks in place of its list. `type` is as it was when it was asked. */
export type Step =
  | { kind: "add" }
  | { kind: "move"; type: GarbageType }
  | { kind: "scope"; type: GarbageType; to: IsoDate }
  | { kind: "undo"; type: GarbageType };

/** Offers to take back a change that leaves no Undo beside its type. */
type UndoNotice = { text: string; undoLabel: string };

type LastChange = UndoNotice & { change: Change<"type"> };

export type DayEdits = {
  step: Step | undefined;
  /** The type was changed elsewhere while a question about it was open. */
  wasInterrupted: boolean;
  /** For as long as its change stands. */
  undoNotice: (UndoNotice & { undo: () => void }) | undefined;
  setStep: (step: Step | undefined) => void;
  preview: (type: GarbageType, edit: ScheduleEdit) => EditResult<GarbageType>;
  apply: (type: GarbageType, edit: ScheduleEdit, notice?: UndoNotice) => void;
};

function changeOf(before: GarbageType, after: GarbageType | undefined): Change<"type"> {
  const fields = after ? fieldsOfType(after) : null;
  return { kind: "type", id: before.id, base: fieldsOfType(before), fields };
}

export function useDayEdits(date: IsoDate, types: GarbageType[]): DayEdits {
  const [t, today] = [useMessages(), useToday()];
  const [step, setStep] = useState<Step>();
  const [lastChange, setLastChange] = useState<LastChange>();

  const current = (id: string): GarbageType | undefined => types.find((type) => type.id === id);
  const preview: DayEdits["preview"] = (type, edit) =>
    withRoom(edit, current(type.id) ?? type, calendarStart(today));

  // Not through `useAction`, which would drop the next change while this one waits for the server.
  function save(change: Change<"type">, notice?: UndoNotice): void {
    setStep(undefined);
    setLastChange(notice && { ...notice, change });
    saveChanges([change], t).catch((error: unknown) => showFailure(failureText(error, t)));
  }

  function apply(type: GarbageType, edit: ScheduleEdit, notice?: UndoNotice): void {
    const result = preview(type, edit);
    if (result.ok) save(changeOf(current(type.id) ?? type, result.fields), notice);
    else showFailure(t.calendar.refused[result.reason]);
  }

  function isOutdated(type: GarbageType): boolean {
    const keys = keysOf(changeOf(type, current(type.id)));
    return keys.includes(date) || keys.includes("rules");
  }

  function stands({ change }: LastChange): boolean {
    const type = current(change.id);
    return type !== undefined && keysOf(rebase(change, fieldsOfType(type))).length === 0;
  }

  const wasInterrupted = step !== undefined && step.kind !== "add" && isOutdated(step.type);
  return {
    step: wasInterrupted ? undefined : step,
    wasInterrupted,
    undoNotice:
      lastChange && stands(lastChange)
        ? { ...lastChange, undo: () => save(inverseOf(lastChange.change)) }
        : undefined,
    setStep,
    preview,
    apply,
  };
}
