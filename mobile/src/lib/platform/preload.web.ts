import { useEffect } from "react";

import { useDevice } from "../store/store";

/** Safari has no `requestIdleCallback`. By now the first screen and its data are in. */
const IDLE_AFTER_MS = 2000;

/** Fetches a part of the app in the background, so that it is there when the connection is not. */
export function usePreload(load: () => Promise<unknown>): void {
  const isWanted = useDevice(({ account, offline }) => !!account?.household && !offline);
  useEffect(() => {
    if (!isWanted) return;
    // Whoever needs the part asks again, and deals with a failure.
    const timer = setTimeout(() => void load().catch(() => {}), IDLE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isWanted, load]);
}
