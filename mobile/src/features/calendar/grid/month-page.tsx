import type { IsoDate, MonthIndex } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { View } from "react-native";

import { sharedStyle } from "@/components/ui/shared-style";
import { HAIRLINE, usePalette } from "@/components/ui/theme";

import { type CalendarData, weeksOf } from "../day-facts";
import type { CalendarView } from "../view-choice";
import { BlankCell, DayCell } from "./day-cell";
import type { GridLayout } from "./grid-layout";

type Props = {
  index: MonthIndex;
  data: CalendarData;
  selected: IsoDate | undefined;
  highlightId: string | undefined;
  view: CalendarView;
  layout: GridLayout;
  onDayPress: (date: IsoDate) => void;
};

/** Each week takes what its fullest day needs, and an equal share of what the month has left. */
const weekStyle = sharedStyle((borderBottomColor: string) => ({
  flexGrow: 1,
  flexDirection: "row",
  borderBottomWidth: HAIRLINE,
  borderBottomColor,
}));

export function MonthPage(props: Props): ReactNode {
  const { index, data, selected, highlightId, view, layout, onDayPress } = props;
  const { line } = usePalette();
  const style = weekStyle(line);
  return weeksOf(index, data).map((week, row) => (
    <View key={row} style={style}>
      {week.map((day, weekday) =>
        day ? (
          <DayCell
            key={weekday}
            day={day}
            weekday={weekday}
            isToday={day.date === data.today}
            isSelected={day.date === selected}
            highlightId={highlightId}
            view={view}
            layout={layout}
            onPress={onDayPress}
          />
        ) : (
          <BlankCell key={weekday} />
        ),
      )}
    </View>
  ));
}
