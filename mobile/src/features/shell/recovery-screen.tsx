import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { Placeholder } from "@/components/ui/placeholder";
import { COLUMN, SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { forgetStoredData } from "@/lib/store/recover";
import { device, useDevice } from "@/lib/store/store";
import { queryClient } from "@/lib/sync/refresh";

/**
 * Shown after a rendering error. The outbox lives outside React, so it is untouched. The dialog
 * host was unmounted with the app, so this screen asks for confirmation itself.
 */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { recovery: t, common } = useMessages();
  const { canvas } = usePalette();
  const [isAsking, setAsking] = useState(false);
  const mayHaveEdits = useDevice(({ loaded, outbox }) => !loaded || outbox.length > 0);

  function startAfresh(unsentEdits: "keep" | "discard"): void {
    queryClient.clear();
    void forgetStoredData(device, { unsentEdits }).then(retry, retry);
  }

  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: canvas }}
      contentContainerStyle={styles.content}
    >
      {isAsking ? (
        <Placeholder title={t.reloadTitle} help={t.reloadHelp}>
          <ActionButton label={t.reload} onPress={() => startAfresh("keep")} />
          {mayHaveEdits && (
            <ActionButton
              kind="danger"
              label={t.reloadAndDiscard}
              onPress={() => startAfresh("discard")}
            />
          )}
          <ActionButton kind="quiet" label={common.cancel} onPress={() => setAsking(false)} />
        </Placeholder>
      ) : (
        <Placeholder title={t.title} help={t.help}>
          <ActionButton label={common.retry} onPress={retry} />
          <ActionButton kind="quiet" label={t.stillFailing} onPress={() => setAsking(true)} />
        </Placeholder>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, flexGrow: 1, justifyContent: "center", padding: SPACE.xl },
});
