import { NAME_LIMITS, householdNameSchema } from "@garbage/protocol";
import type { ReactNode } from "react";

import { AccountActions } from "@/components/account-actions";
import { CODE_INPUT, OneFieldForm } from "@/components/one-field-form";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { createHousehold, joinHousehold } from "@/lib/account/household";
import { isApiError } from "@/lib/api/request";
import { useMessages } from "@/lib/messages";
import { textProblem } from "@/lib/messages/wording";
import { device } from "@/lib/store/store";

export function SetupScreen(): ReactNode {
  const t = useMessages();

  async function create(name: string): Promise<string | void> {
    return textProblem(householdNameSchema, name, t) ?? createHousehold(device, name);
  }

  function join(code: string): Promise<string | void> {
    return joinHousehold(device, code).catch((error: unknown) =>
      isApiError(error, "code_not_valid") ? t.failure.byCode.code_not_valid : Promise.reject(error),
    );
  }

  return (
    <SyncedPage title={t.setup.title}>
      <SyncNotices />
      <Panel>
        <AppText role="heading" aria-level={2} size="strong">
          {t.setup.createTitle}
        </AppText>
        <OneFieldForm
          label={t.setup.name}
          limit={NAME_LIMITS.householdName}
          action={t.setup.create}
          onSubmit={create}
        />
      </Panel>
      <Panel>
        <AppText role="heading" aria-level={2} size="strong">
          {t.setup.joinTitle}
        </AppText>
        <OneFieldForm
          kind="secondary"
          label={t.setup.code}
          help={t.setup.codeHelp}
          input={CODE_INPUT}
          action={t.setup.join}
          onSubmit={join}
        />
      </Panel>
      <AccountActions />
    </SyncedPage>
  );
}
