import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SPACE, usePalette } from "@/components/ui/theme";
import { SIGNS } from "@/lib/dates/signs";
import { useMessages } from "@/lib/messages";

import type { Cues } from "../day-facts";
import { groundOf } from "../grid/day-cell";
import { HolidayCorner } from "../grid/holiday-corner";

type EntryProps = { label: string; ground?: StyleProp<ViewStyle>; children?: ReactNode };

function Entry({ label, ground, children }: EntryProps): ReactNode {
  const { line } = usePalette();
  return (
    <View style={styles.entry}>
      <View aria-hidden style={[styles.swatch, { borderColor: line }, ground]}>
        {children}
      </View>
      <AppText size="tiny" tone="muted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const sign = (text: string): ReactNode => (
  <AppText allowFontScaling={false} style={styles.sign}>
    {text}
  </AppText>
);

/** What the tints and signs in the shown month mean. */
export function CueKey({ hasHoliday, hasBreak, hasChange, hasCheck }: Cues): ReactNode {
  const t = useMessages();
  const palette = usePalette();
  return (
    <View style={styles.key}>
      {hasHoliday && (
        <Entry label={t.calendar.holiday} ground={groundOf({ isHoliday: true }, palette)}>
          <HolidayCorner />
        </Entry>
      )}
      {hasBreak && <Entry label={t.calendar.break} ground={groundOf({ isBreak: true }, palette)} />}
      {hasChange && <Entry label={t.calendar.changed}>{sign(SIGNS.changed)}</Entry>}
      {hasCheck && (
        <Entry label={t.checkYearEnd} ground={groundOf({ needsCheck: true }, palette)}>
          {sign(SIGNS.check)}
        </Entry>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACE.xs + 2 },
  swatch: { width: 18, height: 18, margin: 1, borderWidth: 1, borderRadius: 4, overflow: "hidden" },
  sign: { fontSize: 13, lineHeight: 16, fontWeight: "700", textAlign: "center" },
  label: { flexShrink: 1 },
});
