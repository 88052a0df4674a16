import { useEffect } from "react";

import { useDevice } from "../store/store";

/** A fixed wait, long enough for the first screen to load. Safari has no `requestIdleCallback`. */
const IDLE_AFTER_MS = 2000;

/** Fetches a part of the app in the background, so that it is there when the connection is not. */
export function usePreload(load: () => Promise<unknown>): void {
  const isWanted = useDevice(({ account, offline }) => !!account?.household && !offline);
  useEffect(() => {
    if (!isWanted) return;
    // Ignore a failure: the screen that needs this part loads it again, and reports any error.
    const timer = setTimeout(() => void load().catch(() => {}), IDLE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isWanted, load]);
}
