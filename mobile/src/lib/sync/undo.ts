import { LIMITS } from "@garbage/recurrence";

import type { Change } from "../storage/records";
import type { DeviceState } from "../store/device";
import { shownOf } from "../store/selectors";
import { inverseOf, isKind, keysOf, overwrittenBy, rebase } from "./changes";

export type Undo = {
  changes: Change[];
  /** The changes that someone has since built on. They are left standing. */
  kept: Change[];
};

/** Undefined if it would overwrite something that came after the change. */
function undoneChange(change: Change, state: DeviceState): Change | undefined {
  const inverse = inverseOf(change);
  const shown = shownOf(state, change);
  const undo = rebase(inverse, shown);
  const breakCount = isKind(undo, "breaks") ? (undo.fields?.breaks.length ?? 0) : 0;
  return overwrittenBy(inverse, shown) || breakCount > LIMITS.breaksPerHousehold ? undefined : undo;
}

/** Takes back what the changes did, and nothing that anyone has done since. */
export function undoOf(made: Change[], state: DeviceState): Undo {
  // Backwards, so that the new types make room for the deleted ones.
  const steps = made.map((change) => ({ change, undo: undoneChange(change, state) })).reverse();
  return {
    changes: steps.flatMap(({ undo }) => (undo && keysOf(undo).length > 0 ? undo : [])),
    kept: steps.flatMap(({ change, undo }) => (undo ? [] : change)).reverse(),
  };
}
