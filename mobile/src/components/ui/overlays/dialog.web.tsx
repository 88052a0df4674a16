import { usePathname } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { create } from "zustand";

import { ActionButton } from "../action-button";
import { AppText } from "../app-text";
import { Panel } from "../panel";
import { SPACE, usePalette } from "../theme";
import type { DialogOptions } from "./dialog-options";

const useDialog = create<{ open?: DialogOptions & { answer: (yes: boolean) => void } }>(() => ({}));

export function showDialog(question: DialogOptions): Promise<boolean> {
  useDialog.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useDialog.setState({ open: undefined });
      resolve(yes);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}

export function DialogHost(): ReactNode {
  const { scrim } = usePalette();
  const { open } = useDialog();
  const pathname = usePathname();
  // A question belongs to its screen, which the browser's Back button can take away.
  useEffect(() => () => useDialog.getState().open?.answer(false), [pathname]);
  if (!open) return null;
  const { title, body, action, cancel, answer } = open;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <ScrollView style={{ backgroundColor: scrim }} contentContainerStyle={styles.center}>
        <Panel style={styles.dialog}>
          <AppText role="heading" aria-level={2} size="title">
            {title}
          </AppText>
          <AppText tone="muted">{body}</AppText>
          <View style={styles.buttons}>
            {cancel !== undefined && (
              <ActionButton kind="quiet" label={cancel} onPress={() => answer(false)} />
            )}
            <ActionButton
              kind={cancel ? "danger" : "quiet"}
              label={action}
              onPress={() => answer(true)}
            />
          </View>
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl },
  dialog: { width: "100%", maxWidth: 360, padding: SPACE.xl, paddingBottom: SPACE.md },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginRight: -SPACE.md,
  },
});
