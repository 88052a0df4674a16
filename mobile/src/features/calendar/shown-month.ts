// Kept outside the screen's state, so that a turn redraws the title and the grid, not the page.
import type { MonthIndex } from "@garbage/recurrence";
import { create } from "zustand";

import { type CalendarRange, calendarRange } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";

/** Undefined follows today's month, also when that turns at midnight. */
const useChosenMonth = create<MonthIndex | undefined>(() => undefined);

export const forgetShownMonth = (): void => useChosenMonth.setState(undefined, true);

type ShownMonth = { shown: MonthIndex; range: CalendarRange; show: (index: MonthIndex) => void };

export function useShownMonth(): ShownMonth {
  const range = calendarRange(useToday());
  const chosen = useChosenMonth();
  return {
    shown: Math.min(range.last, Math.max(range.first, chosen ?? range.current)),
    range,
    show: (index) => useChosenMonth.setState(index === range.current ? undefined : index, true),
  };
}
