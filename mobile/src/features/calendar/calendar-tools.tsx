import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { Segments } from "@/components/ui/segments";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import type { CalendarView } from "./view-choice";

const VIEWS: CalendarView[] = ["dots", "names"];

type Props = { view: CalendarView; onView: (view: CalendarView) => void; onPrint: () => void };

export function CalendarTools({ view, onView, onPrint }: Props): ReactNode {
  const { calendar, print } = useMessages();
  return (
    <View style={styles.tools}>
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
  segment: { paddingHorizontal: SPACE.lg },
  print: { paddingRight: SPACE.xs },
});
