import { type IsoDate, dateIn, dayOf, monthAt, monthGrid, monthIndexOf } from "@garbage/recurrence";
import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useMessages } from "@/lib/messages";

import { AppPressable } from "./app-pressable";
import { AppText, type Tone, toneOfDay } from "./app-text";
import { IconOnlyButton } from "./icon-only-button";
import type { Palette } from "./palettes";
import { usePalette } from "./theme";
import { WeekdayHeader } from "./weekday-header";

export type DayLook = {
  tone?: Tone;
  disabled?: boolean;
  /** Read out after the date. A day that has one is underlined, or has a dot. */
  note?: string;
  isHoliday?: boolean;
  isBreak?: boolean;
  hasDot?: boolean;
};

/** As in the calendar: a holiday is tinted, and a break has a dashed edge. */
export function pickerGround(
  { isHoliday, isBreak }: DayLook,
  palette: Palette,
): StyleProp<ViewStyle> {
  return [
    isBreak && {
      backgroundColor: palette.well,
      borderColor: palette.outline,
      borderStyle: "dashed",
      borderWidth: 1,
    },
    isHoliday && { backgroundColor: palette.holidayWash },
  ];
}

type Props = {
  /** What is being chosen, for screen readers. */
  label: string;
  today: IsoDate;
  /** The first and last day that can be chosen. */
  min: IsoDate;
  max: IsoDate;
  /** A day of the month that shows first. Today, unless told otherwise. */
  opensAt?: IsoDate;
  chosen: readonly IsoDate[];
  /** Days are checkboxes rather than radio buttons. */
  multiple?: boolean;
  /** Called for a chosen day too: the parent decides what a tap means. */
  onDayPress: (date: IsoDate) => void;
  lookOf?: (date: IsoDate) => DayLook;
};

/** Always room for six weeks, so that nothing moves under the finger between months. */
const WEEKS = 6;
const ROW = 44;

/** A month to tap days in. */
export function MonthPicker(props: Props): ReactNode {
  const { label, today, min, max, opensAt, chosen, multiple, onDayPress, lookOf } = props;
  const t = useMessages();
  const palette = usePalette();
  const [wanted, setWanted] = useState(() => monthIndexOf(opensAt ?? today));
  const first = monthIndexOf(min);
  const last = monthIndexOf(max);
  const shown = Math.min(last, Math.max(first, wanted));

  function renderDay(date: IsoDate, weekday: number): ReactNode {
    const look = lookOf?.(date) ?? {};
    const { tone = toneOfDay(weekday), disabled, note, hasDot } = look;
    const isChosen = chosen.includes(date);
    const spoken = [t.date.longWithYear(date), date === today && t.date.today, note];
    return (
      <AppPressable
        testID={`pick-${date}`}
        role={multiple ? "checkbox" : "radio"}
        aria-checked={isChosen}
        aria-label={spoken.filter(Boolean).join(t.common.listSeparator)}
        disabled={disabled || date < min || date > max}
        onPress={() => onDayPress(date)}
        style={styles.day}
      >
        <View
          style={[
            styles.number,
            pickerGround(look, palette),
            date === today && { borderColor: palette.accent },
            isChosen && { backgroundColor: palette.accent },
          ]}
        >
          <AppText
            size={isChosen ? "strong" : "body"}
            tone={isChosen ? "onAccent" : tone}
            maxFontSizeMultiplier={1.25}
            style={note !== undefined && !hasDot && styles.noted}
          >
            {dayOf(date)}
          </AppText>
          {hasDot && <View style={[styles.dot, { backgroundColor: palette.ink }]} />}
        </View>
      </AppPressable>
    );
  }

  return (
    <View role="group" aria-label={label}>
      <View style={styles.row}>
        <IconOnlyButton
          icon="previous"
          tone="accent"
          label={t.calendar.previous}
          disabled={shown <= first}
          onPress={() => setWanted(shown - 1)}
        />
        <AppText aria-live="polite" size="strong" maxFontSizeMultiplier={1.3} style={styles.title}>
          {t.date.monthTitle(dateIn(monthAt(shown), 1), false).join("")}
        </AppText>
        <IconOnlyButton
          icon="next"
          tone="accent"
          label={t.calendar.next}
          disabled={shown >= last}
          onPress={() => setWanted(shown + 1)}
        />
      </View>
      <WeekdayHeader />
      <View role={multiple ? undefined : "radiogroup"} style={styles.weeks}>
        {monthGrid(shown).map((week, row) => (
          <View key={row} style={styles.row}>
            {week.map((date, weekday) => (
              <View key={weekday} style={styles.column}>
                {date && renderDay(date, weekday)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, textAlign: "center" },
  weeks: { height: WEEKS * ROW },
  column: { flex: 1 },
  day: { height: ROW, alignItems: "center", justifyContent: "center" },
  number: {
    width: "100%",
    maxWidth: ROW - 4,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: ROW / 2,
  },
  dot: { position: "absolute", bottom: 0, width: 6, height: 6, borderRadius: 3 },
  noted: { textDecorationLine: "underline" },
});
