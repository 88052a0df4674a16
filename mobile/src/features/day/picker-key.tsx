import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { pickerGround } from "@/components/ui/month-picker";
import { SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

function Entry({ label, look }: { label: string; look: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, look]} />
      <AppText size="tiny" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

/** What the move picker's marks mean. A screen reader hears them with each day instead. */
export function PickerKey({ hasBreaks }: { hasBreaks: boolean }): ReactNode {
  const { calendar } = useMessages();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.key}>
      <Entry label={calendar.alreadyDue} look={[styles.dot, { backgroundColor: palette.ink }]} />
      <Entry label={calendar.holiday} look={pickerGround({ isHoliday: true }, palette)} />
      {hasBreaks && (
        <Entry label={calendar.break} look={pickerGround({ isBreak: true }, palette)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACE.xs + 2 },
  swatch: { width: 16, height: 16, borderRadius: 8, borderWidth: 1, borderColor: "transparent" },
  dot: { width: 6, height: 6 },
});
