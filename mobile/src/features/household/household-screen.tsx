import { NAME_LIMITS, householdNameSchema } from "@garbage/protocol";
import type { ReactNode } from "react";

import { OneFieldForm } from "@/components/one-field-form";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { BackButton } from "@/components/ui/back-button";
import { showDialog } from "@/components/ui/overlays/dialog";
import { showToast } from "@/components/ui/overlays/toast";
import { RowPanel, Section } from "@/components/ui/panel";
import { useAction } from "@/components/use-action";
import { describeLoss } from "@/lib/account/describe-loss";
import { deleteHousehold, removeMember, renameHousehold } from "@/lib/account/household";
import { useMessages } from "@/lib/messages";
import { textProblem } from "@/lib/messages/wording";
import type { Household } from "@/lib/storage/records";
import { isOwner } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import { Invites } from "./invite";
import { MemberRow } from "./member-row";

function RenameForm({ household }: { household: Household }): ReactNode {
  const t = useMessages();
  async function rename(name: string): Promise<string | void> {
    return (
      textProblem(householdNameSchema, name, t) ??
      renameHousehold(device, household.id, name).then(() => showToast(t.household.renamed))
    );
  }
  return (
    <OneFieldForm
      kind="secondary"
      label={t.setup.name}
      initial={household.name}
      limit={NAME_LIMITS.householdName}
      action={t.household.rename}
      onSubmit={rename}
    />
  );
}

/** The owner deletes the household. A member leaves it. */
function ExitButton({ household, owner }: { household: Household; owner: boolean }): ReactNode {
  const t = useMessages();
  const action = owner ? t.household.delete : t.household.leave;
  const [exit, busy] = useAction(async () => {
    const title = owner ? t.household.deleteTitle : t.household.leaveTitle;
    const loss = describeLoss(device.state, "household", t);
    const body = owner ? t.household.deleteBody : `${t.household.leaveBody}\n${loss}`.trim();
    if (!(await showDialog({ title, body, action, cancel: t.common.cancel }))) return;
    await (owner
      ? deleteHousehold(device, household.id)
      : removeMember(device, household.id, device.userId));
  });
  return <ActionButton kind="danger" label={action} busy={busy} onPress={exit} />;
}

export function HouseholdScreen(): ReactNode {
  const t = useMessages();
  const household = useDevice((state) => state.account?.household);
  const owner = useDevice(isOwner);
  useRefreshOnFocus();
  if (!household) return null;
  return (
    <SyncedPage title={t.household.title} leading={<BackButton to="/settings" />}>
      <SyncNotices />
      <AppText size="display">{household.name}</AppText>
      <Section title={t.household.members}>
        <RowPanel>
          {household.members.map((member) => (
            <MemberRow
              key={member.userId}
              household={household}
              member={member}
              canManage={owner && member.role !== "owner"}
            />
          ))}
        </RowPanel>
      </Section>
      {owner && <Invites household={household} />}
      {owner && <RenameForm household={household} />}
      <ExitButton household={household} owner={owner} />
    </SyncedPage>
  );
}
