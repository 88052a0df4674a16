import { type IsoDate, monthAt } from "@garbage/recurrence";
import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MissingHolidaysNote } from "@/components/missing-holidays-note";
import { MonthPager } from "@/components/swipes";
import { SPACE } from "@/components/ui/theme";
import { ZoneNote } from "@/components/zone-note";
import { useMessages } from "@/lib/messages";

import { type CalendarData, cuesIn, legendTypes, unknownNote, weeksOf } from "./day-facts";
import { MonthPage } from "./grid/month-page";
import { CueKey } from "./legend/cue-key";
import { Legend } from "./legend/legend";
import { UnknownNote } from "./legend/unknown-note";
import { showMonth, useCalendarRange, useShownMonth } from "./shown-month";
import { useCalendarLayout } from "./use-calendar-layout";
import type { CalendarView } from "./view-choice";

/** The month grid, with its legend, key and notes. */
export function MonthView({ data, view }: { data: CalendarData; view: CalendarView }): ReactNode {
  const range = useCalendarRange();
  const shown = useShownMonth();
  const { grid, legendRows } = useCalendarLayout(data);
  const [opened, setOpened] = useState<IsoDate>();
  const [legendChoice, setLegendChoice] = useState<string>();
  const highlightId = data.types.find(({ id }) => id === legendChoice)?.id;
  const unknown = unknownNote(shown, data.types, useMessages());
  useFocusEffect(useCallback(() => setOpened(undefined), []));

  function openDay(date: IsoDate): void {
    setOpened(date);
    router.navigate(`/day/${date}`);
  }

  return (
    <View style={styles.view}>
      <MonthPager
        shown={shown}
        range={range}
        width={grid.dayWidth * 7}
        minHeight={grid.leastHeight}
        onChange={(index) => showMonth(index, range)}
        renderMonth={(index) => (
          <MonthPage
            index={index}
            data={data}
            selected={opened}
            highlightId={highlightId}
            view={view}
            layout={grid}
            onDayPress={openDay}
          />
        )}
      />
      {unknown !== "" && <UnknownNote text={unknown} />}
      <MissingHolidaysNote year={Number(monthAt(shown).year)} />
      <Legend
        types={legendTypes(shown, data, highlightId)}
        rows={legendRows}
        highlightId={highlightId}
        onHighlight={setLegendChoice}
      />
      <CueKey {...cuesIn(weeksOf(shown, data))} />
      <ZoneNote />
    </View>
  );
}

const styles = StyleSheet.create({ view: { gap: SPACE.xs, marginTop: -SPACE.xs } });
