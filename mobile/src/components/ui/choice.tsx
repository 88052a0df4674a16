import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppPressable } from "./app-pressable";
import { type Tone, AppText } from "./app-text";
import { usePalette } from "./theme";

type Props = {
  text: string;
  spoken: string;
  isOn: boolean;
  role?: "checkbox" | "radio";
  tone?: Tone;
  onPress: () => void;
};

/** One cell of a grid of choices. */
export function Choice({ text, spoken, isOn, role = "checkbox", tone, onPress }: Props): ReactNode {
  const { accent, well } = usePalette();
  function choose(): void {
    void selectionAsync();
    onPress();
  }
  return (
    <AppPressable
      role={role}
      aria-label={spoken}
      aria-checked={isOn}
      onPress={choose}
      style={[styles.choice, { backgroundColor: isOn ? accent : well }]}
    >
      <AppText
        size={isOn ? "label" : "small"}
        tone={isOn ? "onAccent" : tone}
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {text}
      </AppText>
    </AppPressable>
  );
}

export function ChoiceRow(props: ViewProps): ReactNode {
  return <View {...props} style={styles.row} />;
}

export const CHOICE_GAP = 3;

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
  },
  text: { fontSize: 13 },
  row: { flexDirection: "row", gap: CHOICE_GAP },
});
