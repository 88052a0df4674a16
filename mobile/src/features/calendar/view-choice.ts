import { useQuery, useQueryClient } from "@tanstack/react-query";

import { SHARED_KEYS } from "@/lib/storage/keys";
import { device } from "@/lib/store/store";

export type CalendarView = "dots" | "names";

const queryKey = ["calendar-view"];

/** Dots or names, as last chosen on this device. Undefined for the moment that it takes to read. */
export function useCalendarView(): [CalendarView | undefined, (view: CalendarView) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey,
    queryFn: async () => (await device.sharedStorage.read(SHARED_KEYS.calendarView)) ?? "dots",
    networkMode: "always",
    staleTime: Infinity,
  });
  function choose(view: CalendarView): void {
    queryClient.setQueryData(queryKey, view);
    void device.sharedStorage.cache(SHARED_KEYS.calendarView, view);
  }
  return [data, choose];
}
