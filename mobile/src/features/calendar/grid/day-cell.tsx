import { type IsoDate, dayOf } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText, toneOfDay } from "@/components/ui/app-text";
import type { Palette } from "@/components/ui/palettes";
import { sharedStyle } from "@/components/ui/shared-style";
import { NO_LAYER, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { holidayName, unknownText } from "@/lib/messages/wording";

import { type DayFacts, signsOf } from "../day-facts";
import type { CalendarView } from "../view-choice";
import { DayContents } from "./day-contents";
import { CELL_BORDER, type GridLayout, MARK_GAP, NUMBER_SIZE, leastDayHeight } from "./grid-layout";
import { HolidayCorner } from "./holiday-corner";

type Ground = Partial<Record<"isHoliday" | "isBreak" | "needsCheck" | "isHighlighted", boolean>>;

/**
 * A day's background and border. Later entries win. A break's dashed edge shows on a holiday too.
 */
export function groundOf(ground: Ground, palette: Palette): StyleProp<ViewStyle> {
  return [
    ground.needsCheck && { backgroundColor: palette.cautionWash },
    ground.isBreak && {
      backgroundColor: palette.well,
      borderColor: palette.outline,
      borderStyle: "dashed",
    },
    ground.isHighlighted && { backgroundColor: palette.accentWash, borderColor: palette.accent },
    ground.isHoliday && { backgroundColor: palette.holidayWash, overflow: "hidden" },
  ];
}

const RING = 1.5;

/**
 * The number's text is also its disc. Wide margins give it a row to itself in the wrapping cell.
 */
const numberStyle = sharedStyle((fontSize: number, dayWidth: number) => ({
  ...NO_LAYER,
  minWidth: NUMBER_SIZE,
  height: NUMBER_SIZE,
  marginHorizontal: (dayWidth - NUMBER_SIZE) / 2 - 2 * CELL_BORDER,
  borderWidth: RING,
  borderColor: "transparent",
  borderRadius: NUMBER_SIZE / 2,
  fontSize,
  lineHeight: NUMBER_SIZE - 2 * RING,
  textAlign: "center",
}));
const heightStyle = sharedStyle((dayWidth: number) => ({ minHeight: leastDayHeight(dayWidth) }));

type Props = {
  day: DayFacts;
  weekday: number;
  isToday: boolean;
  isSelected: boolean;
  highlightId: string | undefined;
  layout: GridLayout;
  view: CalendarView;
  onPress: (date: IsoDate) => void;
};

export function DayCell(props: Props): ReactNode {
  const { day, isToday, isSelected, highlightId, layout, view } = props;
  const { date, due, unknown, holiday, isBreak, needsCheck } = day;
  const t = useMessages();
  const palette = usePalette();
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
      style={[
        styles.cell,
        heightStyle(layout.dayWidth),
        groundOf({ isHoliday, isBreak, needsCheck, isHighlighted }, palette),
      ]}
    >
      {isHoliday && <HolidayCorner />}
      <AppText
        size={isToday || isHighlighted ? "label" : "small"}
        tone={isSelected ? "onAccent" : toneOfDay(props.weekday, isHoliday)}
        allowFontScaling={false}
        style={[
          numberStyle(layout.numberFont, layout.dayWidth),
          isToday && { borderColor: palette.accent },
          isSelected && { backgroundColor: palette.accent, overflow: "hidden" },
        ]}
      >
        {dayOf(date)}
      </AppText>
      {signs !== "" && (
        <AppText allowFontScaling={false} style={styles.signs}>
          {[...signs].join("\n")}
        </AppText>
      )}
      <DayContents
        due={due}
        isUnknown={unknown.length > 0}
        highlightId={highlightId}
        view={view}
        layout={layout}
      />
    </AppPressable>
  );
}

/** A day of another month. It has a day's border, so that it is exactly as wide. */
export function BlankCell(): ReactNode {
  return <View style={styles.cell} />;
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
    justifyContent: "center",
    gap: MARK_GAP,
    paddingTop: 1,
    paddingBottom: 0.5,
    borderWidth: CELL_BORDER,
    borderColor: "transparent",
    borderRadius: 8,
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
