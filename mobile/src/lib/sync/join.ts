// Edits of one record that were never sent become one: their net change. A skip and its Undo then
// come to nothing, and overwrite nobody.
import { changedKeys, mergeFields } from "@garbage/protocol";

import type { Edit } from "../storage/records";
import { keysOf, sameRecord } from "./changes";

/** The two edits as one. Undefined unless `later` starts from the values that `earlier` wrote. */
function joined(earlier: Edit, later: Edit): Edit | undefined {
  const keys = keysOf(earlier);
  const apart = new Set(changedKeys(earlier.fields, later.base));
  if (keys.some((key) => apart.has(key))) return undefined;

  const both = { ...later, position: earlier.position ?? earlier.updatedAt };
  if (!earlier.base || !later.base) return { ...both, base: earlier.base };
  // Each key keeps the time of its own last change, and wins or loses by that.
  const redone = new Set(keysOf(later));
  const changedAt = Object.fromEntries(
    keys
      .filter((key) => !redone.has(key))
      .map((key) => [key, earlier.changedAt?.[key] ?? earlier.updatedAt]),
  );
  return {
    ...both,
    base: mergeFields(later.base, earlier.base, keys),
    changedAt: { ...changedAt, ...later.changedAt },
  };
}

/** The outbox with the edits added or joined. Untouched entries keep their identity. */
export function withEdits(outbox: readonly Edit[], edits: readonly Edit[]): Edit[] {
  const all = [...outbox];
  for (const edit of edits) {
    const at = all.findLastIndex((other) => other.status === "queued" && sameRecord(other, edit));
    const last = all[at];
    const net = last?.neverSent && joined(last, edit);
    if (!net) all.push(edit);
    else if (keysOf(net).length > 0) all[at] = net;
    else all.splice(at, 1);
  }
  return all;
}
