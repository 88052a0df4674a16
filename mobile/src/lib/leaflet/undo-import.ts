import { type Break, type HouseholdBreaks, LIMITS } from "@garbage/recurrence";

import { sameBreak } from "../dates/break-list";
import type { Change } from "../storage/records";
import type { DeviceState } from "../store/device";
import { breaksOf, shownOf } from "../store/selectors";
import { inverseOf, isKind, keysOf, overwrittenBy, rebase } from "../sync/changes";

export type Undo = {
  changes: Change[];
  /** The import's changes that someone has since built on. They are left standing. */
  kept: Change[];
};

const without = (breaks: Break[], others: Break[]): Break[] =>
  breaks.filter((period) => !others.some((other) => sameBreak(period, other)));

/** Breaks are stored as one list, so the import's own are picked out from any that came later. */
function undoneBreaks(
  before: HouseholdBreaks,
  after: HouseholdBreaks,
  now: HouseholdBreaks,
): HouseholdBreaks {
  return {
    breaks: [
      ...without(before.breaks, without(after.breaks, now.breaks)),
      ...without(now.breaks, [...before.breaks, ...after.breaks]),
    ],
    collectsAtNewYear: (now.collectsAtNewYear === after.collectsAtNewYear ? before : now)
      .collectsAtNewYear,
  };
}

/** Undefined if it would overwrite something that came after the change. */
function undoneChange(change: Change, state: DeviceState): Change | undefined {
  if (isKind(change, "breaks") && change.base && change.fields) {
    const now = breaksOf(state);
    const fields = undoneBreaks(change.base, change.fields, now);
    const fits = fields.breaks.length <= LIMITS.breaksPerHousehold;
    return fits ? { ...change, base: now, fields } : undefined;
  }
  const [inverse, shown] = [inverseOf(change), shownOf(state, change)];
  return overwrittenBy(inverse, shown) ? undefined : rebase(inverse, shown);
}

/** Takes back what an import did, and nothing that anyone has done since. */
export function undoOf(imported: Change[], state: DeviceState): Undo {
  // Backwards, so that the new types make room for the deleted ones.
  const steps = imported.map((change) => ({ change, undo: undoneChange(change, state) })).reverse();
  return {
    changes: steps.flatMap(({ undo }) => (undo && keysOf(undo).length > 0 ? undo : [])),
    kept: steps.flatMap(({ change, undo }) => (undo ? [] : change)).reverse(),
  };
}
