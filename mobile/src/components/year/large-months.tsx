import { type IsoDate, type MonthIndex, dateIn, monthAt, monthGrid } from "@garbage/recurrence";
import { type ReactNode, memo, useMemo } from "react";
import { FlatList, StyleSheet, View, useWindowDimensions } from "react-native";

import { useMessages } from "@/lib/messages";
import { oneOffText } from "@/lib/messages/wording";

import { AppText } from "../ui/app-text";
import { HAIRLINE, SPACE, usePalette } from "../ui/theme";
import { WeekdayHeader } from "../ui/weekday-header";
import { BlankDay, DAY_HEIGHT, LargeDay } from "./large-day";
import { type YearFacts, showAlike } from "./year-days";
import { monthsFrom } from "./year-span";

const TITLE_HEIGHT = 40;
/** The bars above and below the list take at least this much of the window. */
const LEAST_BARS = 200;

type DayProps = { facts: YearFacts; onPress: (date: IsoDate) => void };

type MonthProps = DayProps & { month: MonthIndex };

const LargeMonth = memo(
  function LargeMonth({ month, facts, onPress }: MonthProps): ReactNode {
    const t = useMessages();
    const [before, name, after] = t.date.monthTitle(dateIn(monthAt(month), 1), false);

    function renderDay(date: IsoDate | null, weekday: number): ReactNode {
      if (!date) return <BlankDay key={weekday} />;
      const oneOff = facts.departures.get(date);
      return (
        <LargeDay
          key={weekday}
          date={date}
          weekday={weekday}
          state={facts.stateOn(date)}
          color={facts.color}
          holiday={facts.holidays.byDate.get(date)}
          departure={oneOff && oneOffText(oneOff, date, facts.today, t)}
          isBreak={facts.breakDays.has(date)}
          isAsked={date === facts.asked}
          isToday={date === facts.today}
          onPress={onPress}
        />
      );
    }

    return (
      <View>
        <View style={styles.title}>
          <AppText role="heading" aria-level={2} size="strong" maxFontSizeMultiplier={1.5}>
            {before + name + after}
          </AppText>
        </View>
        {monthGrid(month).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    );
  },
  (old, next) =>
    old.month === next.month &&
    old.onPress === next.onPress &&
    showAlike(next.month, old.facts, next.facts),
);

type Props = DayProps & { first: MonthIndex; opensAt: MonthIndex };

/** The year's months one below the other, large enough to tap. */
export function LargeMonths({ first, opensAt, facts, onPress }: Props): ReactNode {
  const { line } = usePalette();
  const months = useMemo(() => monthsFrom(first), [first]);
  const heights = useMemo(
    () => months.map((month) => TITLE_HEIGHT + monthGrid(month).length * DAY_HEIGHT),
    [months],
  );
  // Room for the last month to open at the top, like any other.
  const paddingBottom = Math.max(
    SPACE.lg,
    useWindowDimensions().height - LEAST_BARS - (heights.at(-1) ?? 0),
  );
  return (
    <>
      <View style={[styles.sides, styles.weekdays, { borderBottomColor: line }]}>
        <WeekdayHeader />
      </View>
      <FlatList
        testID="large-months"
        data={months}
        keyExtractor={String}
        renderItem={({ item }) => <LargeMonth month={item} facts={facts} onPress={onPress} />}
        getItemLayout={(_, index) => ({
          index,
          length: heights[index] ?? 0,
          offset: heights.slice(0, index).reduce((sum, height) => sum + height, 0),
        })}
        initialScrollIndex={opensAt - first}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.sides, { paddingBottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sides: { paddingHorizontal: SPACE.xs + 2 },
  weekdays: { borderBottomWidth: HAIRLINE },
  title: {
    height: TITLE_HEIGHT,
    justifyContent: "flex-end",
    paddingLeft: SPACE.sm + 2,
    paddingBottom: SPACE.xs,
  },
  week: { flexDirection: "row" },
});
