import { useEffect } from "react";

import { useDevice } from "../store/store";
import type { LeafletPackage } from "./load-leaflet";

/** The reader is a download of its own, apart from the app's first. */
export function loadLeaflet(): Promise<LeafletPackage> {
  return import("@garbage/leaflet");
}

/** Safari has no `requestIdleCallback`. By now the first screen and its data are in. */
const IDLE_AFTER_MS = 2000;

/** Fetches the reader in the background, so that it is there when the connection is not. */
export function usePreloadLeaflet(): void {
  const isWanted = useDevice(({ account, offline }) => !!account?.household && !offline);
  useEffect(() => {
    if (!isWanted) return;
    // Whoever needs the reader asks again, and words a failure.
    const timer = setTimeout(() => void loadLeaflet().catch(() => {}), IDLE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isWanted]);
}
