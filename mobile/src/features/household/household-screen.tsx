import { LIMITS, householdNameSchema } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/action-button";
import { BackButton } from "@/components/back-button";
import { ask } from "@/components/dialog";
import { OneFieldForm } from "@/components/one-field-form";
import { Page } from "@/components/page";
import { RowPanel, Section } from "@/components/panel";
import { SyncNotices } from "@/components/sync-notices";
import { showToast } from "@/components/toast";
import { useAction } from "@/components/use-action";
import { Words } from "@/components/words";
import { useMessages } from "@/lib/messages";
import { textProblem } from "@/lib/messages/wording";
import { useRefreshOnFocus } from "@/lib/refresh";
import type { Household } from "@/lib/storage/records";
import { deleteHousehold, removeMember, renameHousehold } from "@/lib/sync/household";
import { isOwner, unsentCount } from "@/lib/sync/views";
import { device, useDevice } from "@/lib/this-device";

import { Invite } from "./invite";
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
      limit={LIMITS.householdName}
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
    const unsent = unsentCount(device.state);
    const [title, body] = owner
      ? [t.household.deleteTitle, t.household.deleteBody]
      : [
          t.household.leaveTitle,
          `${t.household.leaveBody} ${unsent > 0 ? t.sync.unsent(unsent) : ""}`.trim(),
        ];
    if (!(await ask({ title, body, action, cancel: t.common.cancel }))) return;
    await (owner
      ? deleteHousehold(device, household.id)
      : removeMember(device, household, device.userId));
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
    <Page title={t.household.title} leading={<BackButton to="/settings" />}>
      <SyncNotices />
      <Words size="display">{household.name}</Words>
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
      {/* A join uses a code up and a removal revokes it, so either takes it off the screen. */}
      {owner && <Invite key={household.members.length} household={household} />}
      {owner && <RenameForm household={household} />}
      <ExitButton household={household} owner={owner} />
    </Page>
  );
}
