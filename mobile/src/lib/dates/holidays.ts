import { useQueries } from "@tanstack/react-query";

import { isApiError } from "../api/request";
import { device, useDevice, useServerUrl } from "../store/store";
import { pullHolidays } from "../sync/pull";
import { type HolidayBook, holidayBookOf } from "./holiday-book";

const DAY_MS = 24 * 60 * 60_000;
const RETRY_MS = 15_000;

export function useHolidayBook(): HolidayBook {
  return useDevice(holidayBookOf);
}

/** Keeps these years cached. Nothing waits for it. */
export function useHolidayYears(years: number[]): void {
  const serverUrl = useServerUrl();
  useQueries({
    queries: years.map((year) => ({
      queryKey: ["holidays", serverUrl, year],
      queryFn: () => pullHolidays(device, year).then(() => null),
      staleTime: DAY_MS,
      refetchInterval: ({ state }: { state: { error: unknown } }) =>
        state.error && !isApiError(state.error, "not_found") ? RETRY_MS : false,
      notifyOnChangeProps: [],
    })),
  });
}
