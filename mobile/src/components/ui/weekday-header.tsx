import { WEEKDAY_NAMES } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMessages } from "@/lib/messages";

import { AppText, toneOfDay } from "./app-text";
import { SPACE } from "./theme";

/** Hidden from screen readers: each day says its own weekday. */
export function WeekdayHeader(): ReactNode {
  const { language } = useMessages();
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_NAMES[language].map((name, weekday) => (
        <AppText
          key={name}
          size="tiny"
          tone={toneOfDay(weekday, false, "muted")}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingBottom: SPACE.xs + 2 },
  name: { flex: 1, textAlign: "center" },
});
