import { type ReactNode, useEffect } from "react";

import { NotLoaded } from "@/components/not-loaded";
import { useSwipes } from "@/components/swipes";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { usePreload } from "@/lib/platform/preload";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import { CalendarTools } from "./calendar-tools";
import { WeekdayRow } from "./grid/weekday-row";
import { MonthControls } from "./month-controls";
import { MonthTitle } from "./month-title";
import { MonthView } from "./month-view";
import { loadPages } from "./print/load-pages";
import { forgetShownMonth } from "./shown-month";
import { useCalendarData } from "./use-calendar-data";
import { useCalendarView } from "./view-choice";

export function CalendarScreen(): ReactNode {
  useSwipes();
  usePreload(loadPages);
  const data = useCalendarData();
  const [view, setView] = useCalendarView();
  useRefreshOnFocus();
  useEffect(() => forgetShownMonth, []);

  return (
    <SyncedPage
      title={<MonthTitle />}
      trailing={<MonthControls />}
      pinned={data && <WeekdayRow />}
      footer={data && view && <CalendarTools view={view} onView={setView} />}
    >
      <SyncNotices />
      {data ? view && <MonthView data={data} view={view} /> : <NotLoaded />}
    </SyncedPage>
  );
}
