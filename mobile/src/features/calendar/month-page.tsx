import {
  type IsoDate,
  type MonthIndex,
  dateIn,
  dueBetween,
  monthAt,
  monthGrid,
} from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HAIRLINE, usePalette } from "@/components/ui/theme";
import type { HolidayBook } from "@/lib/dates/holiday-book";
import type { GarbageType } from "@/lib/store/garbage-type";

import { type CellSize, DayCell } from "./day-cell";

type Props = {
  index: MonthIndex;
  types: GarbageType[];
  holidays: HolidayBook;
  today: IsoDate;
  selected: IsoDate | undefined;
  highlightId: string | undefined;
  cell: CellSize;
  onDayPress: (date: IsoDate) => void;
};

const NOTHING: readonly GarbageType[] = [];

export function MonthPage({
  index,
  types,
  holidays,
  today,
  selected,
  highlightId,
  cell,
  onDayPress,
}: Props): ReactNode {
  const { line } = usePalette();
  const month = monthAt(index);
  const agenda = dueBetween(types, dateIn(month, 1), dateIn(month, month.length), holidays.dates);
  return monthGrid(index).map((week, row) => (
    <View key={row} style={[styles.week, { height: cell.height + HAIRLINE, borderTopColor: line }]}>
      {week.map((date, weekday) => (
        <View key={weekday} style={{ width: cell.width }}>
          {date && (
            <DayCell
              date={date}
              weekday={weekday}
              due={agenda.get(date) ?? NOTHING}
              holiday={holidays.byDate.get(date)}
              isToday={date === today}
              isSelected={date === selected}

              highlightId={highlightId}
              size={cell}
              onPress={onDayPress}
            />
          )}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ week: { flexDirection: "row", borderTopWidth: HAIRLINE } });
