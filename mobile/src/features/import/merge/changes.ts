// Turns an import plan into the changes that Save stores.
import { changedKeys, mergeFields } from "@garbage/protocol";
import { LIMITS } from "@garbage/recurrence";

import type { Change } from "@/lib/storage/records";
import { effectOf, keysOf } from "@/lib/sync/changes";

import type { Plan } from "./plan";

/** Deletes go first, since the server checks the limit on types as each change arrives. */
const ORDER = ["delete", "update", "create"];

/** What Save stores. New types' ids are `batchId`, a random one, with their place in the plan. */
export function changesOf(plan: Plan, householdId: string, batchId: string): Change[] {
  const types = [...plan.absent, ...plan.types]
    .filter(({ isChosen }) => isChosen)
    .map(({ own, fields }, at): Change => {
      return { kind: "type", id: own?.id ?? `${batchId}-${at}`, base: own?.fields ?? null, fields };
    });
  const all: Change[] = [
    { kind: "breaks", id: householdId, base: plan.ownBreaks, fields: plan.breaks },
    ...types.sort((a, b) => ORDER.indexOf(effectOf(a)) - ORDER.indexOf(effectOf(b))),
  ];
  return all.filter((change) => keysOf(change).length > 0);
}

/** By how many the plan goes past each of a household's limits. */
export function excessOf({ typeCount, breaks }: Plan): { types: number; breaks: number } {
  return {
    types: Math.max(0, typeCount - LIMITS.typesPerHousehold),
    breaks: Math.max(0, breaks.breaks.length - LIMITS.breaksPerHousehold),
  };
}

/** Whether both plans would change the same things in the same way, and pass the same limits. */
export function isSameOutcome(a: Plan, b: Plan): boolean {
  const outcome = (plan: Plan): object => ({
    excess: excessOf(plan),
    changes: changesOf(plan, "", "").map((change) => [
      change.id,
      change.fields && mergeFields<object>({}, change.fields, keysOf(change)),
    ]),
  });
  return changedKeys(outcome(a), outcome(b)).length === 0;
}
