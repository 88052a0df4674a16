import { inviteLink } from "@garbage/protocol";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { CodePanel } from "@/components/ui/code-panel";
import { showDialog } from "@/components/ui/overlays/dialog";
import { useAction } from "@/components/use-action";
import { useShareText } from "@/components/use-share-text";
import { useMessages } from "@/lib/messages";
import { dateAndTime } from "@/lib/messages/wording";
import type { Household } from "@/lib/storage/records";
import { useServerUrl } from "@/lib/store/store";

import { type OpenInvite, useInvites } from "./use-invites";

type Props = {
  household: Household;
  invite: OpenInvite;
  onWithdraw: (code: string) => Promise<void>;
};

function InvitePanel({ household, invite: { code, expiresAt }, onWithdraw }: Props): ReactNode {
  const t = useMessages();
  const serverUrl = useServerUrl();
  const share = useShareText(t.household.copied);
  const text = t.household.inviteText(household.name, code, inviteLink(serverUrl, code));
  const [withdraw, busy] = useAction(async () => {
    const question = {
      title: t.household.withdrawTitle(code),
      body: t.household.withdrawBody,
      action: t.household.withdraw,
      cancel: t.common.cancel,
    };
    if (await showDialog(question)) await onWithdraw(code);
  });
  return (
    <CodePanel
      code={code}
      help={t.household.inviteHelp(dateAndTime(expiresAt, household.timezone, t))}
    >
      <ActionButton label={t.household.share} onPress={() => share(text)} />
      <ActionButton kind="danger" label={t.household.withdraw} busy={busy} onPress={withdraw} />
    </CodePanel>
  );
}

export function Invites({ household }: { household: Household }): ReactNode {
  const t = useMessages();
  const { invites, failed, create, withdraw } = useInvites(household);
  const [add, busy] = useAction(create);
  return (
    <>
      {invites.map((invite) => (
        <InvitePanel
          key={invite.code}
          household={household}
          invite={invite}
          onWithdraw={withdraw}
        />
      ))}
      <ActionButton
        kind={invites.length > 0 ? "secondary" : "primary"}
        label={t.household.invite}
        busy={busy}
        onPress={add}
      />
      {failed && (
        <AppText size="small" tone="muted">
          {t.household.invitesUnknown}
        </AppText>
      )}
    </>
  );
}
