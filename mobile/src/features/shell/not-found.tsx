import type { ReactNode } from "react";

import { openFirstScreen } from "@/components/open-first-screen";
import { ActionButton } from "@/components/ui/action-button";
import { Page } from "@/components/ui/page";
import { Placeholder } from "@/components/ui/placeholder";
import { useMessages } from "@/lib/messages";

export function NotFound(): ReactNode {
  const t = useMessages();
  return (
    <Page>
      <Placeholder title={t.recovery.notFound}>
        <ActionButton label={t.recovery.toToday} onPress={openFirstScreen} />
      </Placeholder>
    </Page>
  );
}
