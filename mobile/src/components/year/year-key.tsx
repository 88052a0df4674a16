import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useMessages } from "@/lib/messages";

import { AppText } from "../ui/app-text";
import { SPACE, usePalette } from "../ui/theme";
import { discStyle, groundStyle } from "./day-styles";
import type { YearFacts } from "./year-days";

function Entry({ label, look }: { label: string; look: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, look]} />
      <AppText size="tiny" tone="muted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** What the discs and tints mean. Hidden from screen readers: each month says it in words. */
export function YearKey({ facts }: { facts: YearFacts }): ReactNode {
  const t = useMessages();
  const { scheme } = usePalette();
  return (
    <View aria-hidden style={styles.key}>
      <Entry
        label={t.year.collected}
        look={[styles.round, discStyle("due", facts.color, scheme)]}
      />
      {facts.hasOffered && (
        <Entry
          label={t.year.offered}
          look={[styles.round, discStyle("offered", facts.color, scheme)]}
        />
      )}
      {facts.departures.size > 0 && (
        <Entry label={t.year.departs} look={groundStyle("departure", scheme)} />
      )}
      <Entry label={t.calendar.holiday} look={groundStyle("holiday", scheme)} />
      {facts.breakDays.size > 0 && (
        <Entry label={t.calendar.break} look={groundStyle("break", scheme)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACE.xs + 2 },
  swatch: { width: 14, height: 14, borderRadius: 3 },
  round: { borderRadius: 7 },
  label: { flexShrink: 1 },
});
