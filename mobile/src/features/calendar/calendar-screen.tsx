import { type IsoDate, type MonthIndex, dateIn, monthAt, yearOf } from "@garbage/recurrence";
import { router, useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { View, useWindowDimensions } from "react-native";

import { MissingHolidaysNote } from "@/components/missing-holidays-note";
import { NotLoaded } from "@/components/not-loaded";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { AppText } from "@/components/ui/app-text";
import { COLUMN, HAIRLINE, SPACE } from "@/components/ui/theme";
import { WeekdayHeader } from "@/components/ui/weekday-header";
import { ZoneNote } from "@/components/zone-note";
import { calendarRange } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { useTypes } from "@/lib/store/store";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import type { CellSize } from "./day-cell";
import { Legend } from "./legend";
import { MonthControls } from "./month-controls";
import { MonthPage } from "./month-page";
import { MonthPager } from "./month-pager";

/** The grid is always as tall as the longest month, so that nothing below it jumps. */
const WEEKS = 6;
const GRID_MARGIN = SPACE.xs;
/** About what the bars, the title and two lines of legend take. */
const ROOM_AROUND_GRID = 390;

function cellSizeIn(windowWidth: number, windowHeight: number): CellSize {
  return {
    width: Math.floor((Math.min(windowWidth, COLUMN.maxWidth) - 2 * GRID_MARGIN) / 7),
    height: Math.round(Math.min(84, Math.max(60, (windowHeight - ROOM_AROUND_GRID) / WEEKS))),
  };
}

export function CalendarScreen(): ReactNode {
  const [t, types, today, holidays] = [useMessages(), useTypes(), useToday(), useHolidayBook()];
  const { width, height, fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();
  useRefreshOnFocus();
  // Undefined follows today's month, also when that turns at midnight.
  const [chosen, setChosen] = useState<MonthIndex>();
  const [opened, setOpened] = useState<IsoDate>();
  const [legendChoice, setLegendChoice] = useState<string>();

  const range = calendarRange(today);
  const shown = Math.min(range.last, Math.max(range.first, chosen ?? range.current));
  const first = dateIn(monthAt(shown), 1);
  const [yearBefore, month, yearAfter] = t.date.monthTitle(first, width / fontScale < 390);
  const highlightId = types?.find(({ id }) => id === legendChoice)?.id;
  const cell = cellSizeIn(width, height);

  function show(index: MonthIndex): void {
    setChosen(index === range.current ? undefined : index);
  }

  function openDay(date: IsoDate): void {
    setOpened(date);
    router.navigate(`/day/${date}`);
  }

  const muted = (text: string): ReactNode => (
    <AppText size="display" tone="muted" style={{ fontWeight: "400" }}>
      {text}
    </AppText>
  );

  return (
    <SyncedPage
      title={
        <>
          {muted(yearBefore)}
          {month}
          {muted(yearAfter)}
        </>
      }
      trailing={<MonthControls shown={shown} range={range} onChange={show} />}
    >
      <SyncNotices />
      {types === null ? (
        <NotLoaded />
      ) : (
        <>
          <View style={{ alignSelf: "center", width: cell.width * 7, marginBottom: -SPACE.sm }}>
            <WeekdayHeader />
            <MonthPager
              shown={shown}
              range={range}
              width={cell.width * 7}
              height={(cell.height + HAIRLINE) * WEEKS}
              onChange={show}
              renderMonth={(index) => (
                <MonthPage
                  index={index}

                  types={types}
                  holidays={holidays}
                  today={today}
                  selected={isFocused ? undefined : opened}
                  highlightId={highlightId}
                  cell={cell}
                  onDayPress={openDay}
                />
              )}
            />
          </View>
          <Legend types={types} highlightId={highlightId} onHighlight={setLegendChoice} />
          <MissingHolidaysNote year={yearOf(first)} />
          <ZoneNote />
        </>
      )}
    </SyncedPage>
  );
}
