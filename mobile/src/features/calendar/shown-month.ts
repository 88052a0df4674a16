// The month that the calendar shows. It is kept outside the screen's state, so that a change
// redraws only the title and the grid.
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

/**
 * Reads without subscribing, so that a button's handler can use it with no redraw on each month.
 */
export function getShownMonth(range: CalendarRange): MonthIndex {
  return shownWithin(range, useChosenMonth.getState());
}

export function showMonth(index: MonthIndex, range: CalendarRange): void {
  useChosenMonth.setState(index === range.current ? undefined : index, true);
}
