import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";
import { editKey } from "@/lib/storage/keys";
import { countRecords, isQueued, unreadableTypesOf } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";
import { dismissRemoval } from "@/lib/sync/adopt";

import { EditNotice } from "./edit-notice";
import { Notice } from "./ui/notice";
import { useAction } from "./use-action";

function ConnectionNotice(): ReactNode {
  const { sync: t } = useMessages();
  const offline = useDevice((state) => state.offline);
  const stale = useDevice((state) => state.stale);
  const queued = useDevice(({ outbox }) => countRecords(outbox.filter(isQueued)));
  if (offline) return <Notice text={queued > 0 ? t.offlineWithEdits(queued) : t.offline} />;
  return stale && <Notice text={t.stale} />;
}

function RemovalNotice(): ReactNode {
  const { sync: t, common } = useMessages();
  const removal = useDevice((state) => state.removal);
  const [dismiss] = useAction(() => dismissRemoval(device));
  if (!removal) return null;
  const { householdName, unsentEdits } = removal;
  return (
    <Notice
      text={`${t.removed(householdName)} ${unsentEdits > 0 ? t.removedEdits(unsentEdits) : ""}`.trim()}
      actions={[{ label: common.ok, onPress: dismiss }]}
    />
  );
}

/** Without it, a day on which only such a type is due would pass for an empty one. */
function UnreadableNotice(): ReactNode {
  const t = useMessages();
  const names = useDevice(unreadableTypesOf).map(({ name }) => name);
  return (
    names.length > 0 && <Notice text={t.sync.unreadable(names.join(t.common.listSeparator))} />
  );
}

/** What the user needs to know about syncing: what may be missing or old, and edits that met others. */
export function SyncNotices(): ReactNode {
  const outbox = useDevice((state) => state.outbox);
  return (
    <>
      <ConnectionNotice />
      <RemovalNotice />
      <UnreadableNotice />
      {outbox.map((edit) => !isQueued(edit) && <EditNotice key={editKey(edit)} edit={edit} />)}
    </>
  );
}
