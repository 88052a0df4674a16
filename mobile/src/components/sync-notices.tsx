import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";
import { namesOf } from "@/lib/messages/wording";
import { unreadableTypesOf } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";
import { dismissRemoval } from "@/lib/sync/adopt";

import { NewOwnerNotice } from "./new-owner-notice";
import { Notice } from "./ui/notice";
import { useAction } from "./use-action";

function RemovalNotice(): ReactNode {
  const { sync: t, common } = useMessages();
  const removal = useDevice((state) => state.removal);
  const [dismiss] = useAction(() => dismissRemoval(device));
  if (!removal) return null;
  const { householdName, unsentEdits, reason } = removal;
  const why =
    householdName === undefined
      ? t.removedFromLast
      : (reason ? t.departed[reason] : t.removed)(householdName);
  return (
    <Notice
      text={`${why} ${unsentEdits > 0 ? t.removedEdits(unsentEdits) : ""}`.trim()}
      actions={[{ label: common.ok, onPress: dismiss }]}
    />
  );
}

/** Names the types that this release cannot read. Otherwise their days would look empty. */
export function UnreadableNotice(): ReactNode {
  const t = useMessages();
  const types = useDevice(unreadableTypesOf);
  return types.length > 0 && <Notice text={t.sync.unreadable(namesOf(types, t))} />;
}

/** What a sync has changed about the user's membership, and what is missing from the screen. */
export function SyncNotices(): ReactNode {
  return (
    <>
      <RemovalNotice />
      <NewOwnerNotice />
      <UnreadableNotice />
    </>
  );
}
