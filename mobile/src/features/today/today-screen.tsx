import { plusDays, yearOf } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { FirstTypePrompt } from "@/components/first-type-prompt";
import { MissingHolidaysNote } from "@/components/missing-holidays-note";
import { NotLoaded } from "@/components/not-loaded";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { AppText } from "@/components/ui/app-text";
import { ZoneNote } from "@/components/zone-note";
import { useToday } from "@/lib/dates/clock";
import { agendaOn } from "@/lib/dates/day-agenda";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { holidayName } from "@/lib/messages/wording";
import { useTypes } from "@/lib/store/store";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import { DayPanel } from "./day-panel";

export function TodayScreen(): ReactNode {
  const [t, types, today, holidays] = [useMessages(), useTypes(), useToday(), useHolidayBook()];
  useRefreshOnFocus();
  const tomorrow = plusDays(today, 1);
  const [now, next] = [
    agendaOn(today, types ?? [], holidays),
    agendaOn(tomorrow, types ?? [], holidays),
  ];
  return (
    <SyncedPage title={t.date.long(today)}>
      {now.holiday && (
        <AppText size="strong" tone="holiday" style={{ marginTop: -12 }}>
          {holidayName(now.holiday, t)}
        </AppText>
      )}
      <SyncNotices />
      {types === null && <NotLoaded />}
      {types?.length === 0 && <FirstTypePrompt />}
      {types !== null && types.length > 0 && (
        <>
          <DayPanel prominent title={t.date.today} agenda={now} nothing={t.today.nothingToday} />
          <DayPanel
            title={t.date.tomorrow}
            detail={[
              t.date.short(tomorrow),
              ...(next.holiday ? [holidayName(next.holiday, t)] : []),
            ].join(" · ")}
            agenda={next}
            nothing={t.today.nothingTomorrow}
          />
          {types.some(({ skipHolidays }) => skipHolidays) && (
            <MissingHolidaysNote year={yearOf(tomorrow)} />
          )}
        </>
      )}
      <ZoneNote />
    </SyncedPage>
  );
}
