import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { TARGET } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { getShownMonth, showMonth, useCalendarRange, useShownMonth } from "./shown-month";

export function MonthControls(): ReactNode {
  const range = useCalendarRange();
  const shown = useShownMonth();
  const turn = (step: number): void => showMonth(getShownMonth(range) + step, range);
  const { calendar } = useMessages();
  return (
    <>
      <IconOnlyButton
        icon="previous"
        tone="accent"
        label={calendar.previous}
        disabled={shown <= range.first}
        onPress={() => turn(-1)}
      />
      <AppPressable onPress={() => showMonth(range.current, range)} style={styles.today}>
        <AppText size="strong" tone="accent" maxFontSizeMultiplier={1.25}>
          {calendar.toToday}
        </AppText>
      </AppPressable>
      <IconOnlyButton
        icon="next"
        tone="accent"
        label={calendar.next}
        disabled={shown >= range.last}
        onPress={() => turn(1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  today: { minWidth: TARGET, minHeight: TARGET, alignItems: "center", justifyContent: "center" },
});
