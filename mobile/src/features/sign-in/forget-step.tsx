import type { ReactNode } from "react";

import { KeyOffer, useAccountKey } from "@/components/key-copy";
import { ActionButton } from "@/components/ui/action-button";
import { showDialog } from "@/components/ui/overlays/dialog";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";
import { useDevice } from "@/lib/store/store";

import type { SignIn } from "./use-sign-in";

/** Removes the account from this device, after offering a copy of its key. */
export function ForgetStep({ forget }: SignIn): ReactNode {
  const t = useMessages();
  const key = useAccountKey();
  const last = useDevice((state) => state.lastSession);
  const [confirm, busy] = useAction(async () => {
    const question = {
      title: t.signIn.forgetTitle,
      body: last?.endedBy === "server" ? t.signIn.forgetBodyWithChanges : t.signIn.forgetBody,
      action: t.signIn.forgetAction,
      cancel: t.common.cancel,
    };
    if (await showDialog(question)) await forget();
  });
  return (
    <>
      {key && <KeyOffer accountKey={key} text={t.signIn.forgetHelp(last?.displayName)} />}
      <ActionButton kind="danger" label={t.signIn.forget} busy={busy} onPress={confirm} />
    </>
  );
}
