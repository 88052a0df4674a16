import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { breaksOf } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";

import { type CalendarData, calendarData } from "./day-facts";

/** Null until the household's types have been fetched once. */
export function useCalendarData(): CalendarData | null {
  const types = useTypes();
  const { breaks } = useDevice(breaksOf);
  const holidays = useHolidayBook();
  const today = useToday();
  return types && calendarData(types, breaks, holidays, today);
}
