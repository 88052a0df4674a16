import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useMessages } from "@/lib/messages";

import { AppText } from "../app-text";
import { IconOnlyButton } from "../icon-only-button";
import { SPACE } from "../theme";

export type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** One scroll view at the root, which is what a native sheet needs to size and drag it. */
export function SheetContent({ title, onClose, children }: SheetProps): ReactNode {
  const t = useMessages();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      nestedScrollEnabled
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.xl }]}
    >
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} size="title" style={styles.title}>
          {title}
        </AppText>
        <IconOnlyButton icon="close" tone="muted" label={t.common.close} onPress={onClose} />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, gap: SPACE.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -SPACE.md,
    marginBottom: -SPACE.sm,
  },
  title: { flex: 1 },
});
