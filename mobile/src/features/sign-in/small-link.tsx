import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";

/** A small link for a rare way to sign in, so that Sign in stays the only button. */
export function SmallLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <AppPressable onPress={onPress} style={styles.link}>
      <AppText size="small" tone="accent" style={styles.text}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: 44, justifyContent: "center" },
  text: { textAlign: "center" },
});
