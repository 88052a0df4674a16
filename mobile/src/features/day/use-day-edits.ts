import { type EditResult, type IsoDate, type Move, addDate, lostMoves } from "@garbage/recurrence";
import { useState } from "react";

import { saveChanges } from "@/components/save-changes";
import { showFailure } from "@/components/use-action";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { failureText } from "@/lib/messages/wording";
import type { Change } from "@/lib/storage/records";
import { type GarbageType, fieldsOfType } from "@/lib/store/garbage-type";
import type { Undoable } from "@/lib/store/last-action";
import { keysOf, stands } from "@/lib/sync/changes";

export type TypeEdit = (type: GarbageType) => EditResult<GarbageType>;

/** What the undo bar says. */
type UndoNotice = Omit<Undoable, "changes">;

/** One edit of one type, or of all that a day has. */
export type DayAction = { types: GarbageType[]; edit: TypeEdit; notice?: UndoNotice };

/** A question that the sheet asks in place of its list. `types` are as they were when it was asked. */
export type Step = { types: GarbageType[] } & (
  | { kind: "add" | "wholeDay" | "move" }
  | { kind: "undoCycle"; start: IsoDate }
  | { kind: "scope"; to: IsoDate }
  | { kind: "lostMoves"; action: DayAction; moves: Move[] }
);

export type DayEdits = {
  step: Step | undefined;
  /** A type was changed elsewhere while a question about it was open. */
  wasInterrupted: boolean;
  /** The last action, for as long as nobody has overwritten it. */
  undoable: Undoable | undefined;
  setStep: (step: Step | undefined) => void;
  /** All the types as the action would leave them, or the first reason why it cannot be done. */
  preview: (action: DayAction) => EditResult<GarbageType[]>;
  /**
   * Saves the action. If that would strand a move, it first asks whether to keep the move's new
   * day.
   */
  apply: (action: DayAction, movedDays?: "drop" | "keep") => void;
};

function changeOf(before: GarbageType, after: GarbageType | undefined): Change<"type"> {
  const fields = after ? fieldsOfType(after) : null;
  return { kind: "type", id: before.id, base: fieldsOfType(before), fields };
}

export function useDayEdits(date: IsoDate, types: GarbageType[]): DayEdits {
  const t = useMessages();
  const holidays = useHolidayBook().dates;
  const [step, setStep] = useState<Step>();
  const [last, setLast] = useState<Undoable>();

  const find = (id: string): GarbageType | undefined => types.find((type) => type.id === id);
  const current = (type: GarbageType): GarbageType => find(type.id) ?? type;

  function preview(action: DayAction): EditResult<GarbageType[]> {
    const edited: GarbageType[] = [];
    for (const type of action.types) {
      const result = action.edit(current(type));
      if (!result.ok) return result;
      edited.push(result.fields);
    }
    return { ok: true, fields: edited };
  }

  // Not through `useAction`, which would drop the next change while this one waits for the server.
  function save(changes: Change<"type">[], notice?: UndoNotice): void {
    setStep(undefined);
    setLast(notice && { ...notice, changes });
    saveChanges(changes, t).catch((error: unknown) => showFailure(failureText(error, t)));
  }

  const movesLostBy = (edited: GarbageType): Move[] => lostMoves(current(edited), edited, holidays);

  function withMovedDaysKept(edited: GarbageType): GarbageType {
    return movesLostBy(edited).reduce((type, { to }) => {
      const result = addDate(type, to);
      return result.ok ? result.fields : type;
    }, edited);
  }

  const apply: DayEdits["apply"] = (action, movedDays) => {
    const result = preview(action);
    if (!result.ok) return showFailure(t.calendar.refused[result.reason]);
    const moves = result.fields.flatMap(movesLostBy);
    if (moves.length > 0 && !movedDays) {
      return setStep({ kind: "lostMoves", types: action.types, action, moves });
    }
    const edited = movedDays === "keep" ? result.fields.map(withMovedDaysKept) : result.fields;
    save(
      edited.map((type) => changeOf(current(type), type)),
      action.notice,
    );
  };

  function isOutdated(type: GarbageType): boolean {
    const keys = keysOf(changeOf(type, find(type.id)));
    return keys.includes(date) || keys.includes("rules");
  }

  function isStanding(change: Change): boolean {
    const type = find(change.id);
    return type !== undefined && stands(change, fieldsOfType(type));
  }

  const wasInterrupted = step?.types.some(isOutdated) ?? false;
  return {
    step: wasInterrupted ? undefined : step,
    wasInterrupted,
    undoable: last?.changes.every(isStanding) ? last : undefined,
    setStep,
    preview,
    apply,
  };
}
