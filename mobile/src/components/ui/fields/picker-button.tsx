import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "../app-pressable";
import { AppText } from "../app-text";
import { RADIUS, SPACE, TARGET, usePalette } from "../theme";

type Props = { label: string; text: string; invalid?: boolean; onPress: () => void };

/** Looks like a field, and opens a native picker. */
export function PickerButton({ label, text, invalid, onPress }: Props): ReactNode {
  const { error, outline } = usePalette();
  return (
    <AppPressable
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      style={[styles.field, { borderColor: invalid ? error : outline }]}
    >
      <AppText>{text}</AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TARGET,
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
