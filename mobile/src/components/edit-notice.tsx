import { router } from "expo-router";
import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";
import { describeChange, subjectOf } from "@/lib/messages/describe-change";
import { refusalText } from "@/lib/messages/wording";
import type { Edit } from "@/lib/storage/records";
import { shownOf } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";
import { effectOf, inverseOf, keysOf, rebase, stands } from "@/lib/sync/changes";
import { dropEdit } from "@/lib/sync/outbox";

import { saveChanges } from "./save-changes";
import { Notice } from "./ui/notice";
import { useAction } from "./use-action";

/** Tells the author of an edit that it was refused, lost to another, or replaced another. */
export function EditNotice({ edit }: { edit: Edit }): ReactNode {
  const t = useMessages();
  const { conflicts: say, common } = t;
  const [drop] = useAction(() => dropEdit(device, edit));
  const [apply] = useAction(async () => {
    if (await saveChanges([edit], t)) await dropEdit(device, edit);
  });
  // Name the type as the author last saw it, in case someone has renamed it.
  const subject = subjectOf(edit.status === "replaced" ? edit : inverseOf(edit), t);
  const effect = effectOf(edit);
  const details = describeChange(edit, t);
  const discard = { label: common.discard, onPress: drop };
  const seen = { label: common.ok, onPress: drop };

  // A move of a day that the type no longer has cannot be applied again.
  const shown = useDevice((state) => shownOf(state, edit));
  if (!stands(edit, shown) && keysOf(rebase(edit, shown)).length === 0) {
    return <Notice text={say.stranded(subject)} details={details} actions={[seen]} />;
  }

  switch (edit.status) {
    case "queued":
      return null;
    case "lost":
      return (
        <Notice
          text={say.lost[effect](subject)}
          details={details}
          actions={[discard, { label: say.applyAgain, onPress: apply }]}
        />
      );
    case "replaced":
      return (
        <Notice
          text={say.replaced[effect](subject)}
          details={details}
          actions={[
            { label: say.keepMine, onPress: drop },
            { label: edit.fields ? say.putBack : say.deleteAgain, onPress: apply },
          ]}
        />
      );
    case "doubled":
      return (
        <Notice
          text={say.doubled(subject)}
          details={keysOf(edit).map(t.date.shortWithYear)}
          actions={[seen]}
        />
      );
    case "refused": {
      const text = [say.refused(subject), refusalText(edit.refusalCode, t)]
        .filter(Boolean)
        .join(" ");
      const isDraft = edit.kind === "type" && edit.fields && edit.refusalCode !== "update_required";
      const next = isDraft
        ? { label: say.editDraft, onPress: () => router.navigate(`/schedule/${edit.id}`) }
        : { label: common.retry, onPress: apply };
      return (
        <Notice
          kind="error"
          text={text}
          details={isDraft ? [] : details}
          actions={[discard, next]}
        />
      );
    }
  }
}
