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

type Receipt = { text: string; change: Change<"type"> };

export type DayEdits = {
  step: Step | undefined;
  /** The type was changed elsewhere while a question about it was open. */
  wasInterrupted: boolean;
  /** The last move made here, for as long as it stands. */
  lastMove: { text: string; undo: () => void } | undefined;
  ask: (step: Step | undefined) => void;
  preview: (type: GarbageType, edit: ScheduleEdit) => EditResult<GarbageType>;
  apply: (type: GarbageType, edit: ScheduleEdit, receiptText?: string) => void;
};

function changeOf(before: GarbageType, after: GarbageType | undefined): Change<"type"> {
  const fields = after ? fieldsOfType(after) : null;
  return { kind: "type", id: before.id, base: fieldsOfType(before), fields };
}

export function useDayEdits(date: IsoDate, types: GarbageType[]): DayEdits {
  const [t, today] = [useMessages(), useToday()];
  const [step, ask] = useState<Step>();
  const [receipt, setReceipt] = useState<Receipt>();

  const current = (id: string): GarbageType | undefined => types.find((type) => type.id === id);
  const preview: DayEdits["preview"] = (type, edit) =>
    withRoom(edit, current(type.id) ?? type, calendarStart(today));

  // Not through `useAction`, which would drop the next change while this one waits for the server.
  function save(change: Change<"type">, text?: string): void {
    ask(undefined);
    setReceipt(text ? { text, change } : undefined);
    saveChanges([change], t).catch((error: unknown) => showFailure(failureText(error, t)));
  }

  function apply(type: GarbageType, edit: ScheduleEdit, text?: string): void {
    const result = preview(type, edit);
    if (result.ok) save(changeOf(current(type.id) ?? type, result.fields), text);
    else showFailure(t.calendar.refused[result.reason]);
  }

  function isOutdated(type: GarbageType): boolean {
    const keys = keysOf(changeOf(type, current(type.id)));
    return keys.includes(date) || keys.includes("rules");
  }

  function stands({ change }: Receipt): boolean {
    const type = current(change.id);
    return type !== undefined && keysOf(rebase(change, fieldsOfType(type))).length === 0;
  }

  const wasInterrupted = step !== undefined && step.kind !== "add" && isOutdated(step.type);
  return {
    step: wasInterrupted ? undefined : step,
    wasInterrupted,
    lastMove:
      receipt && stands(receipt)
        ? { text: receipt.text, undo: () => save(inverseOf(receipt.change)) }
        : undefined,
    ask,
    preview,
    apply,
  };
}
