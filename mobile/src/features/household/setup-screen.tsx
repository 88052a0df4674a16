import { NAME_LIMITS, householdNameSchema, readInvitation } from "@garbage/protocol";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AccountActions } from "@/components/account-actions";
import { CODE_INPUT, OneFieldForm } from "@/components/one-field-form";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { useAction } from "@/components/use-action";
import { createHousehold, joinHousehold } from "@/lib/account/household";
import { dropInviteCode, isSameServer, serverName } from "@/lib/account/server";
import { isApiError } from "@/lib/api/request";
import { CAN_CHOOSE_SERVER } from "@/lib/api/server-url";
import { useMessages } from "@/lib/messages";
import { textProblem } from "@/lib/messages/wording";
import { device, useDevice, useServerUrl } from "@/lib/store/store";

function CreatePanel({ isFirst }: { isFirst: boolean }): ReactNode {
  const t = useMessages();
  async function create(name: string): Promise<string | void> {
    return textProblem(householdNameSchema, name, t) ?? createHousehold(device, name);
  }
  return (
    <Panel>
      <AppText role="heading" aria-level={2} size="strong">
        {t.setup.createTitle}
      </AppText>
      <OneFieldForm
        kind={isFirst ? "primary" : "secondary"}
        label={t.setup.name}
        limit={NAME_LIMITS.householdName}
        action={t.setup.create}
        onSubmit={create}
      />
    </Panel>
  );
}

/** `invited` is the code of a link that was opened. */
function JoinPanel({ invited }: { invited?: string }): ReactNode {
  const t = useMessages();
  const current = useServerUrl();
  const [dismiss] = useAction(() => dropInviteCode(device));
  async function join(text: string): Promise<string | void> {
    const { code, serverUrl: server = current } = readInvitation(text) ?? {};
    if (!code) return t.failure.byCode.code_not_valid;
    if (!isSameServer(server, current)) {
      return CAN_CHOOSE_SERVER
        ? router.push({ pathname: "/join", params: { server, code } })
        : t.join.otherServer(serverName(server));
    }
    return joinHousehold(device, code).catch((error: unknown) =>
      isApiError(error, "code_not_valid") ? t.failure.byCode.code_not_valid : Promise.reject(error),
    );
  }
  return (
    <Panel>
      <AppText role="heading" aria-level={2} size="strong">
        {invited ? t.setup.invitedTitle(serverName(current)) : t.setup.joinTitle}
      </AppText>
      <OneFieldForm
        kind={invited ? "primary" : "secondary"}
        label={t.setup.code}
        help={t.setup.codeHelp}
        initial={invited}
        input={CODE_INPUT}
        action={t.setup.join}
        onSubmit={join}
      />
      {invited && <ActionButton kind="quiet" label={t.join.dismiss} onPress={dismiss} />}
    </Panel>
  );
}

export function SetupScreen(): ReactNode {
  const t = useMessages();
  const invited = useDevice((state) => state.inviteCode);
  return (
    <SyncedPage title={t.setup.title}>
      <SyncNotices />
      {invited && <JoinPanel key={invited} invited={invited} />}
      <CreatePanel isFirst={!invited} />
      {!invited && <JoinPanel />}
      <AccountActions />
    </SyncedPage>
  );
}
