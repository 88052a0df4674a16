import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { AppText } from "../app-text";
import { RADIUS, SPACE, usePalette } from "../theme";
import { useAnnouncement } from "../use-announcement";

const VISIBLE_MS = 6000;

const useToast = create<{ text?: string }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  useToast.setState({ text: undefined });
}

export function showToast(text: string): void {
  clearTimeout(timer);
  useToast.setState({ text });
  timer = setTimeout(hideToast, VISIBLE_MS);
}

/** Each page has one, since a native modal would cover a single one at the root. */
export function ToastSlot({ lift = 0, atTop }: { lift?: number; atTop?: boolean }): ReactNode {
  const palette = usePalette();
  const isFocused = useIsFocused();
  const text = useToast((toast) => (isFocused ? toast.text : undefined));
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        { backgroundColor: palette.ink },
        atTop ? { top: SPACE.lg } : { bottom: SPACE.lg + lift },
      ]}
    >
      <AppText size="small" tone="canvas">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS,
    pointerEvents: "none",
  },
});
