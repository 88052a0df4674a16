import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import type { CalendarView } from "./view-choice";

const VIEWS: CalendarView[] = ["dots", "names"];

type Props = { view: CalendarView; onView: (view: CalendarView) => void; onPrint: () => void };

export function CalendarTools({ view, onView, onPrint }: Props): ReactNode {
  const [{ calendar, print }, palette] = [useMessages(), usePalette()];
  const chosen = { backgroundColor: palette.accentWash, borderColor: palette.accent };
  return (
    <View style={styles.tools}>
      <View
        role="radiogroup"
        aria-label={calendar.view}
        style={[styles.track, { borderColor: palette.line }]}
      >
        {VIEWS.map((option) => (
          <AppPressable
            key={option}
            role="radio"
            aria-checked={option === view}
            onPress={() => onView(option)}
            style={[styles.segment, option === view && chosen]}
          >
            <AppText size="label" tone={option === view ? "accent" : "muted"}>
              {calendar.views[option]}
            </AppText>
          </AppPressable>
        ))}
      </View>
      <ActionButton
        kind="quiet"
        icon="print"
        label={print.title}
        onPress={onPrint}
        style={styles.print}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  track: { flexDirection: "row", borderWidth: 1, borderRadius: RADIUS },
  segment: {
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS - 1,
  },
  print: { paddingRight: SPACE.xs },
});
