import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";

import { CodePanel } from "@/components/ui/code-panel";
import { showToast } from "@/components/ui/overlays/toast";
import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";
import { accountKey } from "@/lib/storage/account-key";

export function AccountKey(): ReactNode {
  const t = useMessages();
  const [key, setKey] = useState<string | null>(null);
  const [reveal] = useAction(async () => {
    const stored = await accountKey.read();
    if (!stored) showToast(t.settings.keyMissing);
    setKey(stored);
  });
  // Hidden again on leaving the screen.
  useFocusEffect(useCallback(() => () => setKey(null), []));
  return (
    <>
      <RowPanel>
        <Row
          tone="accent"
          label={key ? t.settings.hideKey : t.settings.showKey}
          onPress={key ? () => setKey(null) : reveal}
        />
      </RowPanel>
      {key && (
        <CodePanel
          code={key.toUpperCase().replace(/.{4}(?!$)/g, "$& ")}
          help={t.settings.keyHelp}
        />
      )}
    </>
  );
}
