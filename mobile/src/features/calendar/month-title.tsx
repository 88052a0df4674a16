import { dateIn, monthAt } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useMessages } from "@/lib/messages";

import { useShownMonth } from "./shown-month";

const CONTROLS_WIDTH = 175;
const TITLE_WIDTH = 150;

function Year({ text }: { text: string }): ReactNode {
  return (
    <AppText size="display" tone="muted" style={styles.year}>
      {text}
    </AppText>
  );
}

export function MonthTitle(): ReactNode {
  const t = useMessages();
  const shown = useShownMonth();
  const { width, fontScale } = useWindowDimensions();
  const first = dateIn(monthAt(shown), 1);
  const [yearBefore, month, yearAfter] = t.date.monthTitle(first, width / fontScale < 390);
  // A title that wrapped in some months only would move the grid.
  const scale = Math.min(1.4, Math.max(1, (width - CONTROLS_WIDTH) / TITLE_WIDTH));
  return (
    <AppText size="display" maxFontSizeMultiplier={scale}>
      <Year text={yearBefore} />
      {month}
      <Year text={yearAfter} />
    </AppText>
  );
}

const styles = StyleSheet.create({ year: { fontWeight: "400" } });
