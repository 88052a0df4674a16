import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { AppPressable } from "./app-pressable";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { RADIUS, SPACE, TARGET, usePalette } from "./theme";

const TONES = {
  primary: "onAccent",
  secondary: "accent",
  quiet: "accent",
  danger: "error",
} as const;

type Props = {
  label: string;
  /** What a screen reader says, where the label alone would be ambiguous. */
  spoken?: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ActionButton({
  label,
  spoken,
  onPress,
  kind = "primary",
  icon,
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
    <AppPressable
      aria-label={spoken ?? label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fills[kind] }, style]}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText size="strong" tone={tone} style={[styles.label, busy && styles.hidden]}>
        {label}
      </AppText>
      {busy && (
        <ActivityIndicator aria-hidden color={palette[tone]} style={StyleSheet.absoluteFill} />
      )}
    </AppPressable>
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
