import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Glyph, type GlyphName } from "./glyph";
import { Tappable } from "./tappable";
import { RADIUS, SPACE, TARGET, usePalette } from "./theme";
import { Words } from "./words";

const TONES = {
  primary: "onAccent",
  secondary: "accent",
  quiet: "accent",
  danger: "alarm",
} as const;

type Props = {
  label: string;
  /** What a screen reader says, where the label alone would be ambiguous. */
  spoken?: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  glyph?: GlyphName;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ActionButton({
  label,
  spoken,
  onPress,
  kind = "primary",
  glyph,
  busy,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  const tone = TONES[kind];
  const fills: Partial<Record<typeof kind, string>> = {
    primary: palette.accent,
    secondary: palette.accentWash,
  };
  return (
    <Tappable
      aria-label={spoken ?? label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fills[kind] }, style]}
    >
      {glyph && <Glyph name={glyph} size={20} tone={tone} />}
      <Words size="strong" tone={tone} style={[styles.label, busy && styles.hidden]}>
        {label}
      </Words>
      {busy && (
        <ActivityIndicator aria-hidden color={palette[tone]} style={StyleSheet.absoluteFill} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1, textAlign: "center" },
  hidden: { opacity: 0 },
});
