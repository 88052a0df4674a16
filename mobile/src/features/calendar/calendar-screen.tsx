import { type MonthIndex, dateIn, monthAt } from "@garbage/recurrence";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";

import { ImportUndoBar } from "@/components/import-undo-bar";
import { NotLoaded } from "@/components/not-loaded";
import { useSwipes } from "@/components/swipes";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { AppText } from "@/components/ui/app-text";
import { calendarRange } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";
import { usePreload } from "@/lib/platform/preload";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import { MonthControls } from "./month-controls";
import { MonthView } from "./month-view";
import { loadPages } from "./print/load-pages";
import { useCalendarData } from "./use-calendar-data";

const [CONTROLS_WIDTH, TITLE_WIDTH] = [175, 150];

export function CalendarScreen(): ReactNode {
  useSwipes();
  usePreload(loadPages);
  const [t, data, today] = [useMessages(), useCalendarData(), useToday()];
  const { width, fontScale } = useWindowDimensions();
  useRefreshOnFocus();
  // Undefined follows today's month, also when that turns at midnight.
  const [chosen, setChosen] = useState<MonthIndex>();

  const range = calendarRange(today);
  const shown = Math.min(range.last, Math.max(range.first, chosen ?? range.current));
  const first = dateIn(monthAt(shown), 1);
  const [yearBefore, month, yearAfter] = t.date.monthTitle(first, width / fontScale < 390);
  // A title that wrapped in some months only would move the grid.
  const titleScale = Math.min(1.4, Math.max(1, (width - CONTROLS_WIDTH) / TITLE_WIDTH));

  function show(index: MonthIndex): void {
    setChosen(index === range.current ? undefined : index);
  }

  const muted = (text: string): ReactNode => (
    <AppText size="display" tone="muted" style={{ fontWeight: "400" }}>
      {text}
    </AppText>
  );

  return (
    <SyncedPage
      footer={<ImportUndoBar />}
      title={
        <AppText size="display" maxFontSizeMultiplier={titleScale}>
          {muted(yearBefore)}
          {month}
          {muted(yearAfter)}
        </AppText>
      }
      trailing={<MonthControls shown={shown} range={range} onChange={show} />}
    >
      <SyncNotices />
      {data ? <MonthView data={data} shown={shown} range={range} onChange={show} /> : <NotLoaded />}
    </SyncedPage>
  );
}
