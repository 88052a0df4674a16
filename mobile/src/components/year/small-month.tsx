// One of the year's twelve months. Each weekday's numbers are one text, and only days with something
// to show get a view of their own, so that a whole year is quick to draw.
import {
  type IsoDate,
  type MonthIndex,
  WEEKDAY_NAMES,
  dayOf,
  monthAt,
  monthGrid,
} from "@garbage/recurrence";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";
import { monthName } from "@/lib/messages/wording";

import { AppPressable } from "../ui/app-pressable";
import { AppText, toneOfDay } from "../ui/app-text";
import { sharedStyle } from "../ui/shared-style";
import { HAIRLINE, usePalette } from "../ui/theme";
import { discStyle, dueNumberStyle, groundOf, groundStyle } from "./day-styles";
import type { YearFacts } from "./year-days";

const numbersStyle = sharedStyle((cell: number, color: string) => ({
  width: cell,
  fontSize: cell * 0.6,
  lineHeight: cell,
  letterSpacing: -0.3,
  textAlign: "center" as const,
  color,
}));

/** Row 0 holds the weekdays' initials. */
const placeStyle = sharedStyle((cell: number, row: number, column: number, spread: number) => ({
  position: "absolute" as const,
  top: row * cell - spread,
  left: column * cell - spread,
  width: cell + 2 * spread,
  height: cell + 2 * spread,
}));

function spokenMonth(month: MonthIndex, dates: IsoDate[], facts: YearFacts, t: Messages): string {
  const list = (isIncluded: (date: IsoDate) => boolean): string =>
    dates.filter(isIncluded).map(dayOf).map(t.year.dayNumber).join(t.common.listSeparator);
  const due = list((date) => facts.dueDates.includes(date));
  const offered = list((date) => facts.stateOn(date) === "offered");
  const departing = list((date) => facts.departures.has(date));
  return [
    t.common.labelled(monthName(month, t), due || t.year.noDays),
    offered && t.common.labelled(t.year.offered, offered),
    departing && t.common.labelled(t.year.departs, departing),
  ]
    .filter(Boolean)
    .join(t.year.sentenceSeparator);
}

type Props = {
  month: MonthIndex;
  facts: YearFacts;
  /** A day's width and height. */
  cell: number;
  showsYear: boolean;
  onOpen: (month: MonthIndex) => void;
};

export function SmallMonth({ month, facts, cell, showsYear, onOpen }: Props): ReactNode {
  const t = useMessages();
  const palette = usePalette();
  const { scheme } = palette;
  const weeks = monthGrid(month);
  const dates = weeks.flat().filter((date) => date !== null);

  function renderDay(date: IsoDate, row: number, column: number): ReactNode {
    const state = facts.stateOn(date);
    const isHoliday = facts.holidays.dates.has(date);
    const departs = facts.departures.has(date);
    const ground = groundOf({
      holiday: isHoliday,
      break: facts.breakDays.has(date),
      departure: departs,
      asked: date === facts.asked,
    });
    if (state === "off" && !ground) return null;
    const isFramed = ground === "departure" || ground === "asked";
    const isFaint = state === "offered" || state === "leaving";
    const isStruck = state === "leaving" || (state === "off" && departs);
    const place = placeStyle(cell, row, column, 0);
    const disc = [place, styles.disc, discStyle(state, facts.color, scheme)];
    return (
      <Fragment key={date}>
        {ground && (
          <View
            style={[
              placeStyle(cell, row, column, isFramed ? 2 : 0),
              styles.ground,
              groundStyle(ground, scheme),
            ]}
          />
        )}
        {isFaint && <View style={disc} />}
        {(ground || state !== "offered") && (
          <Text
            allowFontScaling={false}
            style={[
              numbersStyle(cell, palette[toneOfDay(column, isHoliday)]),
              state === "due" ? [disc, dueNumberStyle(facts.color, scheme)] : place,
              isStruck && styles.struck,
            ]}
          >
            {dayOf(date)}
          </Text>
        )}
      </Fragment>
    );
  }

  return (
    <AppPressable
      testID={`year-month-${dates[0]}`}
      aria-label={spokenMonth(month, dates, facts, t)}
      onPress={() => onOpen(month)}
    >
      <AppText
        size="strong"
        tone={dates.includes(facts.today) ? "accent" : "ink"}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {t.editor.monthShort((month % 12) + 1)}
        {showsYear && (
          <AppText
            size="tiny"
            tone="muted"
            maxFontSizeMultiplier={1.3}
          >{` ${monthAt(month).year}`}</AppText>
        )}
      </AppText>
      <View aria-hidden style={styles.columns}>
        {WEEKDAY_NAMES[t.language].map((name, column) => (
          <Text
            key={name}
            allowFontScaling={false}
            style={numbersStyle(cell, palette[toneOfDay(column, false, "muted")])}
          >
            {[name[0], ...weeks.map((week) => (week[column] ? dayOf(week[column]) : " "))].join(
              "\n",
            )}
          </Text>
        ))}
        <View style={[styles.line, { top: cell - 1, backgroundColor: palette.line }]} />
        {weeks.map((week, row) =>
          week.map((date, column) => date && renderDay(date, row + 1, column)),
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: 2 },
  columns: { flexDirection: "row" },
  line: { position: "absolute", left: 0, right: 0, height: HAIRLINE },
  ground: { borderRadius: 3 },
  disc: { borderRadius: 999, overflow: "hidden" },
  struck: { textDecorationLine: "line-through" },
});
