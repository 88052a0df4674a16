import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useMessages } from "@/lib/messages";

import { AppText } from "./app-text";
import { SPACE, usePalette } from "./theme";

type Props = { title: string; help?: string; picture?: ReactNode; children?: ReactNode };

/** Stands where content would be: it says why there is none, and offers the next step. */
export function Placeholder({ title, help, picture, children }: Props): ReactNode {
  return (
    <View style={styles.box}>
      {picture}
      <AppText role="heading" aria-level={2} size="title" style={styles.centered}>
        {title}
      </AppText>
      {help !== undefined && (
        <AppText tone="muted" style={styles.centered}>
          {help}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function Loading(): ReactNode {
  const t = useMessages();
  const { muted } = usePalette();
  return (
    <ActivityIndicator accessibilityLabel={t.common.loading} color={muted} style={styles.box} />
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.xxl * 1.5 },
  centered: { textAlign: "center" },
});
