import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { sharedStyle } from "./shared-style";
import { usePalette } from "./theme";

export type Tone =
  | "ink"
  | "muted"
  | "accent"
  | "onAccent"
  | "error"
  | "holiday"
  | "saturday"
  | "canvas";

type Props = TextProps & { size?: keyof typeof styles; tone?: Tone };

const colorStyle = sharedStyle((color: string) => ({ color }));

/** All text in the app. */
export function AppText({ size = "body", tone = "ink", style, ...props }: Props): ReactNode {
  const color = usePalette((palette) => palette[tone]);
  return <Text {...props} style={[styles[size], colorStyle(color), style]} />;
}

/** Japanese calendars print Sundays and holidays in red, and Saturdays in blue. */
export function toneOfDay(weekday: number, isHoliday = false, otherwise: Tone = "ink"): Tone {
  if (isHoliday || weekday === 0) return "holiday";
  return weekday === 6 ? "saturday" : otherwise;
}

const styles = StyleSheet.create({
  display: { fontSize: 26, lineHeight: 34, fontWeight: "700", letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 27, fontWeight: "700" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 20 },
  tiny: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  code: {
    fontSize: 26,
    lineHeight: 36,
    fontWeight: "600",
    letterSpacing: 2,
    fontVariant: ["tabular-nums"],
  },
});
