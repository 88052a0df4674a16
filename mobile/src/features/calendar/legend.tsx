import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACE, usePalette } from "@/components/ui/theme";
import { linesOf, textWidth } from "@/components/ui/word-breaks";
import { useMessages } from "@/lib/messages";
import type { GarbageType } from "@/lib/store/garbage-type";

const [HEIGHT, GAP, PADDING, MARK, FONT] = [44, 6, 10, 13, 14];
export const LEGEND_ROW = HEIGHT + GAP;

export function legendRowsNeeded(types: GarbageType[], width: number, fontScale: number): number {
  const entries = types.map(({ name }) =>
    Math.min(width, textWidth(name) * FONT * fontScale + MARK + GAP + 2 * (PADDING + 1)),
  );
  return linesOf(entries, width, GAP);
}

type Props = {
  types: GarbageType[];
  /** Where there is no room to wrap: this many rows, which scroll sideways. */
  rows: number | undefined;
  highlightId: string | undefined;
  onHighlight: (id: string | undefined) => void;
};

export function Legend({ types, rows, highlightId, onHighlight }: Props): ReactNode {
  const [t, palette] = [useMessages(), usePalette()];
  const entries = types.map(({ id, name, mark }) => {
    const isOn = id === highlightId;
    const colors = isOn
      ? { backgroundColor: palette.accentWash, borderColor: palette.accent }
      : { backgroundColor: palette.surface, borderColor: palette.line };
    return (
      <AppPressable
        key={id}
        role="checkbox"
        aria-checked={isOn}
        onPress={() => onHighlight(isOn ? undefined : id)}
        style={[styles.entry, colors]}
      >
        <TypeMark mark={mark} size={MARK} />
        <AppText size="small" style={styles.name}>
          {name}
        </AppText>
      </AppPressable>
    );
  });

  return (
    <View role="group" aria-label={t.calendar.legend}>
      {rows === undefined ? (
        <View style={[styles.row, styles.wrapped]}>{entries}</View>
      ) : (
        <ScrollView horizontal style={styles.toEdges} contentContainerStyle={styles.scrolled}>
          {Array.from({ length: rows }, (_, row) => (
            <View key={row} style={styles.row}>
              {entries.filter((_entry, index) => index % rows === row)}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
  wrapped: { flexWrap: "wrap" },
  toEdges: { marginHorizontal: -SPACE.lg },
  scrolled: { flexDirection: "column", gap: GAP, paddingHorizontal: SPACE.lg },
  entry: {
    maxWidth: "100%",
    minHeight: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: PADDING,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  name: { flexShrink: 1 },
});
