import { type IsoDate, monthAt } from "@garbage/recurrence";
import { router, useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MissingHolidaysNote } from "@/components/missing-holidays-note";
import { MonthPager } from "@/components/swipes";
import { Notice } from "@/components/ui/notice";
import { SPACE } from "@/components/ui/theme";
import { WeekdayHeader } from "@/components/ui/weekday-header";
import { ZoneNote } from "@/components/zone-note";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";

import { CalendarTools } from "./calendar-tools";
import { CueKey } from "./cue-key";
import { type CalendarData, cuesIn, unknownNote, weeksOf } from "./day-facts";
import { weekHeights } from "./grid-layout";
import { Legend } from "./legend";
import { MonthPage } from "./month-page";
import { sum } from "./name-lines";
import { useShownMonth } from "./shown-month";
import { useCalendarLayout } from "./use-calendar-layout";
import { useCalendarView } from "./view-choice";

/** The grid, and all that explains it. */
export function MonthView({ data }: { data: CalendarData }): ReactNode {
  const { shown, range, show } = useShownMonth();
  const [today, isFocused] = [useToday(), useIsFocused()];
  const [view, setView] = useCalendarView();
  const { grid, legendRows } = useCalendarLayout(data.types, view === "names");
  const [opened, setOpened] = useState<IsoDate>();
  const [legendChoice, setLegendChoice] = useState<string>();
  const highlightId = data.types.find(({ id }) => id === legendChoice)?.id;
  const weeks = weeksOf(shown, data);
  const { hasBreak, hasChange, hasCheck } = cuesIn(weeks);
  const unknown = unknownNote(shown, data.types, useMessages());
  const width = grid.dayWidth * 7;

  function openDay(date: IsoDate): void {
    setOpened(date);
    router.navigate(`/day/${date}`);
  }

  function openPrint(): void {
    setOpened(undefined);
    router.navigate(`/print?month=${shown}`);
  }

  if (!view) return null;
  return (
    <View style={styles.view}>
      <View style={[styles.grid, { width }]}>
        <WeekdayHeader />
        <MonthPager
          shown={shown}
          range={range}
          width={width}
          height={Math.round(sum(weekHeights(weeks, grid)))}
          onChange={show}
          renderMonth={(index) => (
            <MonthPage
              index={index}
              data={data}
              today={today}
              selected={isFocused ? undefined : opened}
              highlightId={highlightId}
              layout={grid}
              onDayPress={openDay}
            />
          )}
        />
      </View>
      {unknown !== "" && <Notice text={unknown} />}
      <Legend
        types={data.types}
        rows={legendRows}
        highlightId={highlightId}
        onHighlight={setLegendChoice}
      />
      <MissingHolidaysNote year={Number(monthAt(shown).year)} />
      <CueKey hasBreak={hasBreak} hasChange={hasChange} hasCheck={hasCheck} />
      <CalendarTools view={view} onView={setView} onPrint={openPrint} />
      <ZoneNote />
    </View>
  );
}

const styles = StyleSheet.create({ view: { gap: SPACE.sm }, grid: { alignSelf: "center" } });
