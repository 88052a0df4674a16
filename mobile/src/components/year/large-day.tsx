import { type IsoDate, dayOf } from "@garbage/recurrence";
import { type ReactNode, memo } from "react";
import { StyleSheet, View } from "react-native";

import { useMessages } from "@/lib/messages";
import { holidayName } from "@/lib/messages/wording";
import type { Holiday } from "@/lib/storage/records";

import { AppPressable } from "../ui/app-pressable";
import { AppText, toneOfDay } from "../ui/app-text";
import { usePalette } from "../ui/theme";
import { discStyle, dueNumberStyle, groundOf, groundStyle } from "./day-styles";
import type { DayState } from "./year-days";

export const DAY_HEIGHT = 44;
const DISC = 34;

/** All props are plain values, so that a tap redraws only the days that it changes. */
type Props = {
  date: IsoDate;
  weekday: number;
  state: DayState;
  color: string;
  holiday: Holiday | undefined;
  /** In words, how the day departs from the pattern. */
  departure: string | undefined;
  isBreak: boolean;
  isAsked: boolean;
  isToday: boolean;
  onPress: (date: IsoDate) => void;
};

export const LargeDay = memo(function LargeDay(props: Props): ReactNode {
  const { date, weekday, state, color, holiday, departure, isBreak, isAsked, isToday } = props;
  const t = useMessages();
  const scheme = usePalette((palette) => palette.scheme);
  const isHoliday = holiday !== undefined;
  const departs = departure !== undefined;
  const ground = groundOf({
    holiday: isHoliday,
    break: isBreak,
    departure: departs,
    asked: isAsked,
  });
  const spoken = [
    t.date.longWithYear(date),
    isToday && t.date.today,
    holiday && holidayName(holiday, t),
    isBreak && t.calendar.break,
    departure,
    state === "offered" && t.year.offered,
    state === "leaving" && t.year.leaving,
  ];
  return (
    <AppPressable
      testID={`year-day-${date}`}
      role="checkbox"
      aria-checked={state === "due" || state === "leaving"}
      aria-label={spoken.filter(Boolean).join(t.common.listSeparator)}
      onPress={() => props.onPress(date)}
      style={styles.day}
    >
      {ground && <View style={[styles.ground, groundStyle(ground, scheme)]} />}
      <View style={[styles.disc, discStyle(state, color, scheme)]}>
        <AppText
          tone={isToday ? "accent" : toneOfDay(weekday, isHoliday)}
          maxFontSizeMultiplier={1.3}
          style={[
            isToday && styles.today,
            state === "due" && dueNumberStyle(color, scheme),
            (state === "leaving" || (state === "off" && departs)) && styles.struck,
          ]}
        >
          {dayOf(date)}
        </AppText>
      </View>
    </AppPressable>
  );
});

export function BlankDay(): ReactNode {
  return <View style={styles.day} />;
}

const styles = StyleSheet.create({
  day: { flex: 1, height: DAY_HEIGHT, alignItems: "center", justifyContent: "center" },
  ground: { position: "absolute", top: 1, right: 1, bottom: 1, left: 1, borderRadius: 8 },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: DISC / 2,
  },
  today: { fontWeight: "700", textDecorationLine: "underline" },
  struck: { textDecorationLine: "line-through" },
});
