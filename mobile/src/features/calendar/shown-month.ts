// Kept outside the screen's state, so that a turn redraws the title and the grid, not the page.
import type { MonthIndex } from "@garbage/recurrence";
import { create } from "zustand";

import { type CalendarRange, calendarRange } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";

/** Undefined follows today's month, also when that turns at midnight. */
const useChosenMonth = create<MonthIndex | undefined>(() => undefined);

export const forgetShownMonth = (): void => useChosenMonth.setState(undefined, true);

const shownWithin = ({ first, current, last }: CalendarRange, chosen = current): MonthIndex =>
  Math.min(last, Math.max(first, chosen));

export const useCalendarRange = (): CalendarRange => calendarRange(useToday());

export function useShownMonth(): MonthIndex {
  return shownWithin(useCalendarRange(), useChosenMonth());
}

/** For a button's handler, so that the button need not be drawn anew for each month. */
export function getShownMonth(range: CalendarRange): MonthIndex {
  return shownWithin(range, useChosenMonth.getState());
}

export function showMonth(index: MonthIndex, range: CalendarRange): void {
  useChosenMonth.setState(index === range.current ? undefined : index, true);
}
