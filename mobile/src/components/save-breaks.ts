import { type HouseholdBreaks, breaksSchema } from "@garbage/recurrence";

import { ApiError } from "@/lib/api/request";
import type { Messages } from "@/lib/messages/en";
import { device } from "@/lib/store/store";

import { saveChanges } from "./save-changes";
import { showFailure } from "./use-action";

/** Resolves to whether they were saved. If not, the user has been told, or has said no. */
export async function saveBreaks(
  base: HouseholdBreaks,
  fields: HouseholdBreaks,
  t: Messages,
): Promise<boolean> {
  const id = device.state.account?.household?.id;
  if (!id) throw new ApiError(403, "not_member");
  // Each break has been checked at its own fields, which leaves only their number.
  if (!breaksSchema.safeParse(fields.breaks).success) {
    showFailure(t.breaks.limit);
    return false;
  }
  return saveChanges([{ kind: "breaks", id, base, fields }], t);
}
