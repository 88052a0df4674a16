import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Tappable } from "./tappable";
import { RADIUS, SPACE, TARGET, usePalette } from "./theme";
import { Words } from "./words";

type Props = { label: string; text: string; invalid?: boolean; onPress: () => void };

/** Looks like a field, and opens a native picker. */
export function PickerButton({ label, text, invalid, onPress }: Props): ReactNode {
  const { alarm, outline } = usePalette();
  return (
    <Tappable
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      style={[styles.field, { borderColor: invalid ? alarm : outline }]}
    >
      <Words>{text}</Words>
    </Tappable>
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
