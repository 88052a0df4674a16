import { subjectOf } from "../messages/describe-change";
import type { Messages } from "../messages/en";
import type { Edit } from "../storage/records";
import type { DeviceState } from "../store/device";
import { countRecords, isUnsent, noticesOf } from "../store/selectors";
import { inverseOf } from "../sync/changes";

/**
 * What exists only on this device, in words, for the question before an action that drops it. Empty
 * if there is nothing. Leaving a household drops only that household's part.
 */
export function describeLoss(
  state: DeviceState,
  leaving: "account" | "household",
  t: Messages,
): string {
  const isDropped = (edit: Edit): boolean => leaving === "account" || edit.householdId !== null;
  const unsent = state.outbox.filter((edit) => isDropped(edit) && isUnsent(edit));
  const toReview = noticesOf(state).filter((edit) => isDropped(edit) && !isUnsent(edit));
  // Name each type as the user last saw it, as the edit notices do.
  const subjects = new Set(
    [...unsent, ...toReview].map((edit) =>
      subjectOf(edit.status === "replaced" ? edit : inverseOf(edit), t),
    ),
  );
  const sentences = [
    unsent.length > 0 && t.sync.unsent(countRecords(unsent)),
    toReview.length > 0 && t.settings.reviewLost(toReview.length),
    subjects.size > 0 && t.settings.lossConcerns([...subjects].join(t.common.listSeparator)),
  ];
  return sentences.filter(Boolean).join("\n");
}
