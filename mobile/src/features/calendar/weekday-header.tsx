import { WEEKDAY_NAMES } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/components/theme";
import { Words, toneOfDay } from "@/components/words";
import { useMessages } from "@/lib/messages";

/** Hidden from screen readers: each day says its own weekday. */
export function WeekdayHeader(): ReactNode {
  const { language } = useMessages();
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_NAMES[language].map((name, weekday) => (
        <Words
          key={name}
          size="tiny"
          tone={toneOfDay(weekday, false, "muted")}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {name}
        </Words>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingBottom: SPACE.xs + 2 },
  name: { flex: 1, textAlign: "center" },
});
