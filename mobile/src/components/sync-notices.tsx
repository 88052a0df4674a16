import { router } from "expo-router";
import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";
import { refusalText } from "@/lib/messages/wording";
import { editKey } from "@/lib/storage/keys";
import type { Edit } from "@/lib/storage/records";
import { isQueued } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";
import { dismissRemoval } from "@/lib/sync/adopt";
import { dropEdit } from "@/lib/sync/outbox";

import { Notice } from "./ui/notice";
import { useAction } from "./use-action";

function SetAsideEdit({ edit }: { edit: Edit }): ReactNode {
  const t = useMessages();
  const [drop] = useAction(() => dropEdit(device, edit));
  const ok = { label: t.common.ok, onPress: drop };
  if (edit.status === "lost") return <Notice text={t.sync.lost(edit.name)} actions={[ok]} />;

  const draftActions = [
    { label: t.common.discard, onPress: drop },
    { label: t.sync.editDraft, onPress: () => router.navigate(`/schedule/${edit.typeId}`) },
  ];
  const text = [t.sync.refused(edit.name), refusalText(edit.refusalCode, t)]
    .filter(Boolean)
    .join(" ");
  return <Notice kind="error" text={text} actions={edit.fields ? draftActions : [ok]} />;
}

/** What the user needs to know about syncing: being offline or removed, and edits that did not stand. */
export function SyncNotices(): ReactNode {
  const t = useMessages();
  const offline = useDevice((state) => state.offline);
  const outbox = useDevice((state) => state.outbox);
  const removal = useDevice((state) => state.removal);
  const [dismiss] = useAction(() => dismissRemoval(device));
  const queued = outbox.filter(isQueued).length;
  return (
    <>
      {offline && <Notice text={queued > 0 ? t.sync.offlineWithEdits(queued) : t.sync.offline} />}
      {removal && (
        <Notice
          text={`${t.sync.removed(removal.householdName)} ${removal.unsentEdits > 0 ? t.sync.removedEdits(removal.unsentEdits) : ""}`.trim()}
          actions={[{ label: t.common.ok, onPress: dismiss }]}
        />
      )}
      {outbox.map((edit) => !isQueued(edit) && <SetAsideEdit key={editKey(edit)} edit={edit} />)}
    </>
  );
}
