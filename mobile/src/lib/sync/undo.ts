import { LIMITS } from "@garbage/recurrence";

import type { Change } from "../storage/records";
import type { DeviceState } from "../store/device";
import { shownOf } from "../store/selectors";
import { inverseOf, isKind, keysOf, overwrittenBy, rebase } from "./changes";

export type Undo = {
  changes: Change[];
  /** The changes that are not undone, because someone has edited the same fields since. */
  kept: Change[];
};

/** The change that undoes this one. Undefined if that would overwrite a later edit. */
function undoneChange(change: Change, state: DeviceState): Change | undefined {
  const inverse = inverseOf(change);
  const shown = shownOf(state, change);
  const undo = rebase(inverse, shown);
  const breakCount = isKind(undo, "breaks") ? (undo.fields?.breaks.length ?? 0) : 0;
  return overwrittenBy(inverse, shown) || breakCount > LIMITS.breaksPerHousehold ? undefined : undo;
}

/** Takes back what the changes did, and nothing that anyone has done since. */
export function undoOf(made: Change[], state: DeviceState): Undo {
  // In reverse order, so that added types are removed before deleted ones return and hit the limit.
  const steps = made.map((change) => ({ change, undo: undoneChange(change, state) })).reverse();
  return {
    changes: steps.flatMap(({ undo }) => (undo && keysOf(undo).length > 0 ? undo : [])),
    kept: steps.flatMap(({ change, undo }) => (undo ? [] : change)).reverse(),
  };
}
