import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Tappable } from "@/components/tappable";
import { usePalette } from "@/components/theme";
import { type Tone, Words } from "@/components/words";

type Props = {
  text: string;
  spoken: string;
  isOn: boolean;
  role?: "checkbox" | "radio";
  tone?: Tone;
  onPress: () => void;
};

/** One cell of a pattern's grid. */
export function Choice({ text, spoken, isOn, role = "checkbox", tone, onPress }: Props): ReactNode {
  const { accent, well } = usePalette();
  function choose(): void {
    void selectionAsync();
    onPress();
  }
  return (
    <Tappable
      role={role}
      aria-label={spoken}
      aria-checked={isOn}
      onPress={choose}
      style={[styles.choice, { backgroundColor: isOn ? accent : well }]}
    >
      <Words
        size={isOn ? "label" : "small"}
        tone={isOn ? "onAccent" : tone}
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {text}
      </Words>
    </Tappable>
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
