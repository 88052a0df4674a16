import type { MonthIndex } from "@garbage/recurrence";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotLoaded } from "@/components/not-loaded";
import { AppText } from "@/components/ui/app-text";
import { Sheet } from "@/components/ui/overlays/sheet";
import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { showFailure, useAction } from "@/components/use-action";
import { calendarRange } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";
import { monthName } from "@/lib/messages/wording";
import { printHtml } from "@/lib/platform/print";

import type { CalendarData } from "../day-facts";
import { useCalendarData } from "../use-calendar-data";
import { loadPages } from "./load-pages";

export function PrintSheet(): ReactNode {
  const t = useMessages();
  const data = useCalendarData();
  const { first, current, last } = calendarRange(useToday());
  const asked = Number.parseInt(useLocalSearchParams<{ month: string }>().month, 10);
  const shown = asked >= first && asked <= last ? asked : current;
  const year = Array.from({ length: 12 }, (_, offset) => current + offset);

  const [print] = useAction(async (months: MonthIndex[], calendar: CalendarData) => {
    const pagesHtml = await loadPages();
    await printHtml(pagesHtml(months, calendar, t)).catch(() => showFailure(t.print.failed));
  });

  return (
    <Sheet title={t.print.title} onClose={() => router.dismissTo("/calendar")}>
      <AppText size="small" tone="muted">
        {t.print.help}
      </AppText>
      {data ? (
        <RowPanel>
          <Row label={monthName(shown, t)} leadsOn onPress={() => print([shown], data)} />
          <Row
            label={t.print.year}
            detail={t.date.range(monthName(current, t), monthName(current + 11, t))}
            leadsOn
            onPress={() => print(year, data)}
          />
        </RowPanel>
      ) : (
        <NotLoaded />
      )}
    </Sheet>
  );
}
