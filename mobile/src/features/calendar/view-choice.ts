import { SHARED_KEYS } from "@/lib/storage/keys";
import { device } from "@/lib/store/store";
import { useStored } from "@/lib/store/use-stored";

export type CalendarView = "dots" | "names";

/** Dots or names, as last chosen on this device. Undefined for the moment that it takes to read. */
export function useCalendarView(): [CalendarView | undefined, (view: CalendarView) => void] {
  const [view, choose] = useStored(device.sharedStorage, SHARED_KEYS.calendarView);
  return [view === null ? "dots" : view, choose];
}
