import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { Segments } from "@/components/ui/segments";
import { HAIRLINE, SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { getShownMonth, useCalendarRange } from "./shown-month";
import type { CalendarView } from "./view-choice";

const VIEWS: CalendarView[] = ["dots", "names"];

type Props = { view: CalendarView; onView: (view: CalendarView) => void };

export function CalendarTools({ view, onView }: Props): ReactNode {
  const { calendar, print } = useMessages();
  const range = useCalendarRange();
  const { line } = usePalette();
  return (
    <View style={[styles.tools, { borderTopColor: line }]}>
      <Segments
        label={calendar.view}
        options={VIEWS.map((value) => ({
          value,
          text: calendar.views[value],
          style: styles.segment,
        }))}
        value={view}
        onChange={onView}
      />
      <ActionButton
        kind="quiet"
        icon="print"
        label={print.title}
        onPress={() => router.navigate(`/print?month=${getShownMonth(range)}`)}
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
    paddingLeft: SPACE.lg,
    paddingVertical: 2,
    borderTopWidth: HAIRLINE,
  },
  segment: { paddingHorizontal: SPACE.lg },
});
