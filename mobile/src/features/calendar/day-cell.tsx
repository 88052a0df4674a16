import { type IsoDate, dayOf } from "@garbage/recurrence";
import { type ReactNode, memo } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText, toneOfDay } from "@/components/ui/app-text";
import { usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { holidayName } from "@/lib/messages/wording";
import type { Holiday } from "@/lib/storage/records";
import type { GarbageType } from "@/lib/store/garbage-type";

import { DOT_GAP, layOutDots } from "./dot-layout";
import { HolidayCorner } from "./holiday-corner";

export type CellSize = { width: number; height: number };

type Props = {
  date: IsoDate;
  weekday: number;
  due: readonly GarbageType[];
  holiday: Holiday | undefined;
  isToday: boolean;
  isSelected: boolean;
  highlightId: string | undefined;
  size: CellSize;
  onPress: (date: IsoDate) => void;
};

const NUMBER_SIZE = 28;
const INSET = 1;
/** Above the number, between it and the dots, and below the dots. */
const SPACING = 2;

/** A month can hold hundreds. Most keep their place and colour from one month to the next. */
const Dot = memo(TypeMark);

export function DayCell(props: Props): ReactNode {
  const { date, due, holiday, isToday, isSelected, highlightId, size } = props;
  const [t, palette] = [useMessages(), usePalette()];
  const isHighlighted = due.some(({ id }) => id === highlightId);
  const dotsWidth = size.width - 2 * INSET;
  const { size: dotSize, shown } = layOutDots(
    due.length,
    dotsWidth,
    size.height - NUMBER_SIZE - 3 * SPACING - 2 * INSET,
  );

  const spoken = [
    t.date.longWithYear(date),
    isToday && t.date.today,
    holiday && holidayName(holiday, t),
    ...(due.length > 0 ? due.map(({ name }) => name) : [t.calendar.nothing]),
    isHighlighted && t.calendar.highlighted,
  ];
  return (
    <AppPressable
      testID={`day-${date}`}
      aria-label={spoken.filter(Boolean).join(t.common.listSeparator)}
      onPress={() => props.onPress(date)}
      style={[
        styles.cell,
        holiday && { backgroundColor: palette.holidayWash },
        isHighlighted && {
          borderColor: palette.accent,
          backgroundColor: holiday ? palette.holidayWash : palette.accentWash,
        },
      ]}
    >
      {holiday && <HolidayCorner />}
      <View
        style={[
          styles.number,
          isToday && { borderColor: palette.accent },
          isSelected && { backgroundColor: palette.accent },
        ]}
      >
        <AppText
          size={isToday || isHighlighted ? "label" : "small"}
          tone={isSelected ? "onAccent" : toneOfDay(props.weekday, holiday !== undefined)}
          maxFontSizeMultiplier={1.25}
        >
          {dayOf(date)}
        </AppText>
      </View>
      <View style={styles.dots}>
        {due.slice(0, shown).map(({ id, mark }, index) => (
          <Dot
            key={index}
            mark={mark}
            size={dotSize}
            faded={highlightId !== undefined && id !== highlightId}
          />
        ))}
        {shown < due.length && (
          <AppText allowFontScaling={false} style={styles.more}>{`+${due.length - shown}`}</AppText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: "center",
    gap: SPACING,
    paddingTop: SPACING,
    borderWidth: INSET,
    borderColor: "transparent",
    borderRadius: 8,
    overflow: "hidden",
  },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: NUMBER_SIZE / 2,
  },
  dots: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: DOT_GAP,
  },
  more: { fontSize: 10, lineHeight: 10, fontWeight: "700", marginTop: -1 },
});
