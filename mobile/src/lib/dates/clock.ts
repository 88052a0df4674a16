import { type IsoDate, todayIn } from "@garbage/recurrence";
import { useMemo, useSyncExternalStore } from "react";

import { onForeground } from "../platform/foreground";
import { timeZoneOf } from "../store/selectors";
import { useDevice } from "../store/store";

const MINUTE_MS = 60_000;

/** Timers stop while the app is in the background, so resuming counts as a tick. */
function onEachMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait(): void {
    timer = setTimeout(
      () => {
        listener();
        wait();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  wait();
  const stopForeground = onForeground(listener);
  return () => {
    clearTimeout(timer);
    stopForeground();
  };
}

/** The start of the current minute, in milliseconds. */
export function useMinute(): number {
  return useSyncExternalStore(onEachMinute, () => Date.now() - (Date.now() % MINUTE_MS));
}

/** The household's date, whatever zone the device is in. */
export function useToday(): IsoDate {
  const timeZone = useDevice(timeZoneOf);
  const minute = useMinute();
  // Asking Intl about a zone is slow, and React Compiler does not memoise a string result.
  return useMemo(() => todayIn(timeZone, new Date(minute)), [timeZone, minute]);
}
