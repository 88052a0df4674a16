import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { HAIRLINE, RADIUS, SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import type { GarbageType } from "@/lib/store/garbage-type";

import { HolidayCorner } from "./holiday-corner";

type Props = {
  types: GarbageType[];
  highlightId: string | undefined;
  onHighlight: (id: string | undefined) => void;
};

export function Legend({ types, highlightId, onHighlight }: Props): ReactNode {
  const [t, palette] = [useMessages(), usePalette()];
  return (
    <View role="group" aria-label={t.calendar.legend} style={styles.legend}>
      {types.map(({ id, name, mark }) => {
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
            style={[styles.entry, styles.toggle, colors]}
          >
            <TypeMark mark={mark} size={13} />
            <AppText size="small" style={styles.name}>
              {name}
            </AppText>
          </AppPressable>
        );
      })}
      <View style={styles.entry}>
        <View
          style={[
            styles.holiday,
            { backgroundColor: palette.holidayWash, borderColor: palette.line },
          ]}
        >
          <HolidayCorner />
        </View>
        <AppText size="small" tone="muted" style={styles.name}>
          {t.calendar.holiday}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm - 2 },
  entry: {
    maxWidth: "100%",
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm - 2,
    paddingHorizontal: SPACE.md - 2,
  },
  toggle: { borderWidth: 1, borderRadius: RADIUS },
  name: { flexShrink: 1 },
  holiday: { width: 20, height: 20, borderWidth: HAIRLINE, borderRadius: 4, overflow: "hidden" },
});
