import { kindText } from "@garbage/protocol";
import { type ReactNode, memo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";

import { TypeMark } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import type { GarbageType } from "@/lib/store/garbage-type";

export const LEGEND_ROW = 44;
export const LEGEND_MARK = 20;
export const LEGEND_GAP = 6;
/** An entry's padding and border. The legend is widened by this, to line up with the page. */
const INSET = 7;

type OnHighlight = (id: string | undefined) => void;
type EntryProps = { type: GarbageType; isOn: boolean; onHighlight: OnHighlight };

function Entry({ type, isOn, onHighlight }: EntryProps): ReactNode {
  const { accent, accentWash } = usePalette();
  const kind = kindText(type.name, useMessages().language);
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isOn}
      onPress={() => onHighlight(isOn ? undefined : type.id)}
      style={[styles.entry, isOn && { backgroundColor: accentWash, borderColor: accent }]}
    >
      <TypeMark mark={type.mark} size={LEGEND_MARK} />
      <View style={styles.words}>
        <AppText style={styles.name}>{type.name}</AppText>
        {kind !== undefined && (
          <AppText tone="muted" style={styles.kind}>
            {kind}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

type Props = {
  types: GarbageType[];
  /** Where there is no room to wrap: this many rows, which scroll sideways. */
  rows: number | undefined;
  highlightId: string | undefined;
  onHighlight: OnHighlight;
};

/**
 * Compares `types` item by item, since each month has a new array of nearly always the same types.
 */
const isSame = ({ types: before, ...a }: Props, { types: after, ...b }: Props): boolean =>
  shallow(before, after) && shallow(a, b);

export const Legend = memo(function Legend({
  types,
  rows,
  highlightId,
  onHighlight,
}: Props): ReactNode {
  const t = useMessages();
  const entries = types.map((type) => (
    <Entry key={type.id} type={type} isOn={type.id === highlightId} onHighlight={onHighlight} />
  ));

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
}, isSame);

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrapped: { flexWrap: "wrap", marginLeft: -INSET, marginRight: -SPACE.md },
  toEdges: { marginHorizontal: -SPACE.lg },
  scrolled: { flexDirection: "column", paddingHorizontal: SPACE.lg - INSET },
  entry: {
    maxWidth: "100%",
    minHeight: LEGEND_ROW,
    flexDirection: "row",
    alignItems: "center",
    gap: LEGEND_GAP,
    paddingHorizontal: INSET - 1,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS,
  },
  words: { flexShrink: 1 },
  name: { fontSize: 13, lineHeight: 18 },
  kind: { fontSize: 12, lineHeight: 15 },
});
