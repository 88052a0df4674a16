import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACE, usePalette } from "@/components/ui/theme";

type Option = {
  label: string;
  value?: string;
  isOn: boolean;
  invalid?: boolean;
  onPress: () => void;
};

/** Two boxes side by side, one of them chosen. Each may show a value under its label. */
export function OptionPair({ label, options }: { label: string; options: Option[] }): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.pair}>
      {options.map(({ label: name, value, isOn, invalid, onPress }) => (
        <AppPressable
          key={name}
          role="radio"
          aria-checked={isOn}
          onPress={onPress}
          style={[
            styles.option,
            { backgroundColor: palette.surface, borderColor: palette.line },
            isOn && { backgroundColor: palette.accentWash, borderColor: palette.accent },
            invalid && { borderColor: palette.error },
          ]}
        >
          <AppText
            size={value ? "tiny" : "label"}
            tone={isOn ? "accent" : "muted"}
            style={styles.text}
          >
            {name}
          </AppText>
          {value !== undefined && (
            <AppText size="label" style={styles.text}>
              {value}
            </AppText>
          )}
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: SPACE.sm },
  option: {
    flex: 1,
    minHeight: 44,
    justifyContent: "center",
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  text: { textAlign: "center" },
});
