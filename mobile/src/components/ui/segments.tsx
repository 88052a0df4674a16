import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from "react-native";

import { AppPressable } from "./app-pressable";
import { AppText } from "./app-text";
import { RADIUS, usePalette } from "./theme";

type Props<T> = {
  label: string;
  options: { value: T; text: string; style: StyleProp<ViewStyle> }[];
  value: T;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
  textStyle?: StyleProp<TextStyle>;
};

/** A segmented control: a few options side by side, one of them chosen. */
export function Segments<T extends string>(props: Props<T>): ReactNode {
  const { label, options, value: chosen, onChange, style, textStyle } = props;
  const { line, accent, accentWash } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { borderColor: line }, style]}>
      {options.map(({ value, text, style: own }) => (
        <AppPressable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChange(value)}
          style={[
            styles.segment,
            own,
            value === chosen && { backgroundColor: accentWash, borderColor: accent },
          ]}
        >
          <AppText size="label" tone={value === chosen ? "accent" : "muted"} style={textStyle}>
            {text}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderWidth: 1, borderRadius: RADIUS },
  segment: {
    minHeight: 44,
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS - 1,
  },
});
