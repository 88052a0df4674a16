import type { Rule } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { RADIUS, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

/** Keyed by kind, so that a new kind has to be given its place. */
const KINDS = Object.values({
  weekly: "weekly",
  monthlyDate: "monthlyDate",
  nthWeekday: "nthWeekday",
  biweekly: "biweekly",
} satisfies { [Kind in Rule["kind"]]: Kind });

type Props = { value: Rule["kind"]; onChange: (kind: Rule["kind"]) => void };

export function PatternSwitch({ value, onChange }: Props): ReactNode {
  const [t, palette] = [useMessages(), usePalette()];
  const { width, fontScale } = useWindowDimensions();
  // Large text gets two rows of two.
  const isStacked = width / fontScale < 320;
  return (
    <View
      role="radiogroup"
      aria-label={t.editor.pattern}
      style={[styles.track, isStacked && { flexWrap: "wrap" }, { borderColor: palette.line }]}
    >
      {KINDS.map((kind) => (
        <AppPressable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[
            styles.segment,
            // Only a label of two words can give way without breaking a word.
            { flexShrink: t.editor.patterns[kind].includes(" ") ? 1 : 0 },
            isStacked && { flexBasis: "40%" },
            kind === value && { backgroundColor: palette.accentWash, borderColor: palette.accent },
          ]}
        >
          <AppText size="label" tone={kind === value ? "accent" : "muted"} style={styles.text}>
            {t.editor.patterns[kind]}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderWidth: 1, borderRadius: RADIUS },
  segment: {
    flexGrow: 1,
    minWidth: 52,
    paddingHorizontal: 4,
    minHeight: 44,
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS - 1,
  },
  text: { fontSize: 13, lineHeight: 16, textAlign: "center" },
});
