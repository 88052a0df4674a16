import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";
import { accountKey } from "@/lib/storage/account-key";
import { deleteAccount, signOut } from "@/lib/sync/session";
import { isOwner, unsentCount } from "@/lib/sync/views";
import { device } from "@/lib/this-device";

import { ask } from "./dialog";
import { RowPanel } from "./panel";
import { Row } from "./row";
import { hideToast } from "./toast";
import { useAction } from "./use-action";

/** Sign out and delete account: in Settings, and for a user who has no household. */
export function AccountActions(): ReactNode {
  const t = useMessages();
  const { cancel } = t.common;

  const [leave] = useAction(async () => {
    const unsent = unsentCount(device.state);
    const question = {
      title: t.settings.signOutTitle,
      body: t.sync.unsent(unsent),
      action: t.settings.signOut,
      cancel,
    };
    if (unsent > 0 && !(await ask(question))) return;
    hideToast();
    await signOut(device);
  });

  const [remove] = useAction(async () => {
    const owned = isOwner(device.state) ? device.state.account?.household : undefined;
    if (owned && owned.members.length > 1) {
      await ask({
        title: t.settings.ownerTitle,
        body: t.failure.byCode.owner_cannot_leave,
        action: t.common.ok,
      });
      return;
    }
    const body = owned ? t.settings.deleteWithHousehold(owned.name) : t.settings.deleteBody;
    if (!(await ask({ title: t.settings.deleteTitle, body, action: t.common.delete, cancel })))
      return;
    await deleteAccount(device);
    await accountKey.remove();
  });

  return (
    <RowPanel>
      <Row label={t.settings.signOut} tone="accent" onPress={leave} />
      <Row label={t.settings.deleteAccount} tone="alarm" onPress={remove} />
    </RowPanel>
  );
}
