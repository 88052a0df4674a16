import type { ReactNode } from "react";

import { describeLoss } from "@/lib/account/describe-loss";
import { deleteAccount, signOut } from "@/lib/account/sign-out";
import { useMessages } from "@/lib/messages";
import { isOwner, unsentCount } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { refreshBriefly } from "@/lib/sync/refresh";

import { showDialog } from "./ui/overlays/dialog";
import { hideToast } from "./ui/overlays/toast";
import { RowPanel } from "./ui/panel";
import { Row } from "./ui/row";
import { useAction } from "./use-action";

/** Sign out and delete account: in Settings, and for a user who has no household. */
export function AccountActions(): ReactNode {
  const t = useMessages();
  const { cancel } = t.common;

  const [leave] = useAction(async () => {
    const loss = describeLoss(device.state, "account", t);
    const hasUnsent = unsentCount(device.state) > 0;
    const question = {
      title: hasUnsent ? t.settings.signOutTitle : t.settings.signOutUnreviewedTitle,
      body: loss,
      action: t.settings.signOut,
      cancel,
    };
    if (loss && !(await showDialog(question))) return;
    hideToast();
    await signOut(device);
  });

  const [remove] = useAction(async () => {
    await refreshBriefly();
    if (!device.state.session) return;
    const household = device.state.account?.household;
    const owned = isOwner(device.state) ? household : undefined;
    if (owned && owned.members.length > 1) {
      await showDialog({
        title: t.settings.ownerTitle,
        body: t.failure.byCode.owner_cannot_leave,
        action: t.common.ok,
      });
      return;
    }
    const unowned = household === null ? t.settings.deleteAlone : t.settings.deleteBody;
    const loss = describeLoss(device.state, "household", t);
    const body = owned ? t.settings.deleteWithHousehold(owned.name) : `${unowned}\n${loss}`.trim();
    if (
      !(await showDialog({ title: t.settings.deleteTitle, body, action: t.common.delete, cancel }))
    )
      return;
    await deleteAccount(device, owned?.id);
  });

  return (
    <RowPanel>
      <Row label={t.settings.signOut} tone="accent" onPress={leave} />
      <Row label={t.settings.deleteAccount} tone="error" onPress={remove} />
    </RowPanel>
  );
}
