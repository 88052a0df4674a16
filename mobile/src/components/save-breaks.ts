import { type HouseholdBreaks, breaksSchema } from "@garbage/recurrence";

import { ApiError } from "@/lib/api/request";
import type { Messages } from "@/lib/messages/en";
import { device } from "@/lib/store/store";

import { saveChanges } from "./save-changes";
import { showFailure } from "./use-action";

/** Resolves to whether the breaks were saved. If not, the user has seen why, or has cancelled. */
export async function saveBreaks(
  base: HouseholdBreaks,
  fields: HouseholdBreaks,
  t: Messages,
): Promise<boolean> {
  const id = device.state.account?.household?.id;
  if (!id) throw new ApiError(403, "not_member");
  // The form has validated each break, so the only possible error is too many of them.
  if (!breaksSchema.safeParse(fields.breaks).success) {
    showFailure(t.breaks.limit);
    return false;
  }
  return saveChanges([{ kind: "breaks", id, base, fields }], t);
}
