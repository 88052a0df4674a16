import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { Placeholder } from "@/components/ui/placeholder";
import { SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

/** Shown after a rendering error. The outbox lives outside React, so it is untouched. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const [t, { canvas }] = [useMessages(), usePalette()];
  return (
    <View
      role="main"
      style={{ flex: 1, justifyContent: "center", padding: SPACE.xl, backgroundColor: canvas }}
    >
      <Placeholder title={t.recovery.title} help={t.recovery.help}>
        <ActionButton label={t.common.retry} onPress={retry} />
      </Placeholder>
    </View>
  );
}
