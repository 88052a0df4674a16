import { type IsoDate, dayOf } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText, toneOfDay } from "@/components/ui/app-text";
import type { Palette } from "@/components/ui/palettes";
import { sharedStyle } from "@/components/ui/shared-style";
import { usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { holidayName, unknownText } from "@/lib/messages/wording";

import { DayDots, DayNames } from "./day-contents";
import { type DayFacts, signsOf } from "./day-facts";
import { CELL_BORDER, type GridLayout, NUMBER_SIZE, layOutDots } from "./grid-layout";
import { HolidayCorner } from "./holiday-corner";

type Ground = Partial<Record<"isHoliday" | "isBreak" | "needsCheck" | "isHighlighted", boolean>>;

/** Later cues win. A break's dashed edge needs no colour, and shows on a holiday too. */
export function groundOf(ground: Ground, palette: Palette): StyleProp<ViewStyle> {
  return [
    ground.needsCheck && { backgroundColor: palette.cautionWash },
    ground.isBreak && {
      backgroundColor: palette.well,
      borderColor: palette.outline,
      borderStyle: "dashed",
    },
    ground.isHighlighted && { backgroundColor: palette.accentWash, borderColor: palette.accent },
    ground.isHoliday && { backgroundColor: palette.holidayWash },
  ];
}

/** As tall as the disc at any text size, so it needs no view to centre it. */
const numberStyle = sharedStyle((fontSize: number) => ({ fontSize, lineHeight: NUMBER_SIZE }));

type Props = {
  day: DayFacts;
  weekday: number;
  isToday: boolean;
  isSelected: boolean;
  highlightId: string | undefined;
  layout: GridLayout;
  height: number;
  onPress: (date: IsoDate) => void;
};

export function DayCell(props: Props): ReactNode {
  const { day, isToday, isSelected, highlightId, layout, height } = props;
  const { date, due, unknown, holiday, isBreak, needsCheck } = day;
  const [t, palette] = [useMessages(), usePalette()];
  const isHighlighted = due.some(({ id }) => id === highlightId);
  const isHoliday = holiday !== undefined;
  const signs = signsOf(day);

  const spoken = [
    t.date.longWithYear(date),
    isToday && t.date.today,
    holiday && holidayName(holiday, t),
    isBreak && t.calendar.break,
    ...due.map(({ name }) => name),
    unknown.length > 0 ? unknownText(unknown, t) : due.length === 0 && t.calendar.nothing,
    day.isChanged && t.calendar.changed,
    needsCheck && t.checkYearEnd,
    isHighlighted && t.calendar.highlighted,
  ];
  return (
    <AppPressable
      testID={`day-${date}`}
      aria-label={spoken.filter(Boolean).join(t.common.listSeparator)}
      onPress={() => props.onPress(date)}
      style={[styles.cell, groundOf({ isHoliday, isBreak, needsCheck, isHighlighted }, palette)]}
    >
      {isHoliday && <HolidayCorner />}
      {(isToday || isSelected) && (
        <View
          style={[
            styles.disc,
            isToday && { borderColor: palette.accent },
            isSelected && { backgroundColor: palette.accent },
          ]}
        />
      )}
      <AppText
        size={isToday || isHighlighted ? "label" : "small"}
        tone={isSelected ? "onAccent" : toneOfDay(props.weekday, isHoliday)}
        allowFontScaling={false}
        style={numberStyle(layout.numberFont)}
      >
        {dayOf(date)}
      </AppText>
      {signs !== "" && (
        <AppText allowFontScaling={false} style={styles.signs}>
          {[...signs].join("\n")}
        </AppText>
      )}
      {layout.names ? (
        <DayNames due={due} highlightId={highlightId} names={layout.names} />
      ) : (
        <DayDots
          due={due}
          highlightId={highlightId}
          {...layOutDots(due.length, layout.dayWidth, height)}
        />
      )}
    </AppPressable>
  );
}

/** A day of another month. With a day's border, it takes exactly a day's share of the week. */
export function BlankCell(): ReactNode {
  return <View style={styles.cell} />;
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: "center",
    paddingTop: 1,
    borderWidth: CELL_BORDER,
    borderColor: "transparent",
    borderRadius: 8,
    overflow: "hidden",
  },
  disc: {
    position: "absolute",
    top: 1,
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: NUMBER_SIZE / 2,
  },
  // Just before the number, whatever the day's width.
  signs: {
    position: "absolute",
    top: 1,
    right: "50%",
    marginRight: NUMBER_SIZE / 2,
    fontSize: 12,
    lineHeight: 12,
    fontWeight: "700",
  },
});
