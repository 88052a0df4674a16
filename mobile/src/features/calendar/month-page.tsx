import type { IsoDate, MonthIndex } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HAIRLINE, usePalette } from "@/components/ui/theme";

import { BlankCell, DayCell } from "./day-cell";
import { type CalendarData, weeksOf } from "./day-facts";
import { type GridLayout, weekHeights } from "./grid-layout";

type Props = {
  index: MonthIndex;
  data: CalendarData;
  today: IsoDate;
  selected: IsoDate | undefined;
  highlightId: string | undefined;
  layout: GridLayout;
  onDayPress: (date: IsoDate) => void;
};

export function MonthPage(props: Props): ReactNode {
  const { index, data, today, selected, highlightId, layout, onDayPress } = props;
  const { line } = usePalette();
  const weeks = weeksOf(index, data);
  return weekHeights(weeks, layout).map((height, row) => (
    <View key={row} style={[styles.week, { height, borderTopColor: line }]}>
      {weeks[row]?.map((day, weekday) =>
        day ? (
          <DayCell
            key={weekday}
            day={day}
            weekday={weekday}
            isToday={day.date === today}
            isSelected={day.date === selected}
            highlightId={highlightId}
            layout={layout}
            height={height}
            onPress={onDayPress}
          />
        ) : (
          <BlankCell key={weekday} />
        ),
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  week: { flexDirection: "row", borderTopWidth: HAIRLINE },
});
