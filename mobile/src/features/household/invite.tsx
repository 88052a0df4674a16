import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ui/action-button";
import { CodePanel } from "@/components/ui/code-panel";
import { showToast } from "@/components/ui/overlays/toast";
import { useAction } from "@/components/use-action";
import { createInvite } from "@/lib/account/household";
import { useMessages } from "@/lib/messages";
import { dateAndTime } from "@/lib/messages/wording";
import { shareText } from "@/lib/platform/share-text";
import type { Household } from "@/lib/storage/records";
import { device } from "@/lib/store/store";

export function Invite({ household }: { household: Household }): ReactNode {
  const t = useMessages();
  const [invite, setInvite] = useState<{ code: string; expiresAt: string }>();
  const [create, busy] = useAction(async () => setInvite(await createInvite(device, household.id)));
  const [share] = useAction(async (code: string) => {
    if ((await shareText(t.household.inviteText(household.name, code))) === "copied")
      showToast(t.household.copied);
  });

  return (
    <>
      {invite && (
        <CodePanel
          code={invite.code}
          help={t.household.inviteHelp(dateAndTime(invite.expiresAt, household.timezone, t))}
        >
          <ActionButton label={t.household.share} onPress={() => share(invite.code)} />
        </CodePanel>
      )}
      <ActionButton
        kind={invite ? "secondary" : "primary"}
        label={t.household.invite}
        busy={busy}
        onPress={create}
      />
    </>
  );
}
