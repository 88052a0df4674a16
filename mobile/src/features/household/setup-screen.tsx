import { LIMITS, householdNameSchema } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { AccountActions } from "@/components/account-actions";
import { CODE_INPUT, OneFieldForm } from "@/components/one-field-form";
import { Page } from "@/components/page";
import { Panel } from "@/components/panel";
import { SyncNotices } from "@/components/sync-notices";
import { Words } from "@/components/words";
import { isRefused } from "@/lib/api/request";
import { useMessages } from "@/lib/messages";
import { textProblem } from "@/lib/messages/wording";
import { createHousehold, joinHousehold } from "@/lib/sync/household";
import { device } from "@/lib/this-device";

export function SetupScreen(): ReactNode {
  const t = useMessages();

  async function create(name: string): Promise<string | void> {
    return textProblem(householdNameSchema, name, t) ?? createHousehold(device, name);
  }

  function join(code: string): Promise<string | void> {
    return joinHousehold(device, code).catch((error: unknown) =>
      isRefused(error, "code_not_valid") ? t.failure.byCode.code_not_valid : Promise.reject(error),
    );
  }

  return (
    <Page title={t.setup.title}>
      <SyncNotices />
      <Panel>
        <Words role="heading" aria-level={2} size="strong">
          {t.setup.createTitle}
        </Words>
        <OneFieldForm
          label={t.setup.name}
          limit={LIMITS.householdName}
          action={t.setup.create}
          onSubmit={create}
        />
      </Panel>
      <Panel>
        <Words role="heading" aria-level={2} size="strong">
          {t.setup.joinTitle}
        </Words>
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
    </Page>
  );
}
