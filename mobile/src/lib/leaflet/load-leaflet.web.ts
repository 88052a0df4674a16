import type { LeafletPackage } from "./load-leaflet";

/** The reader is a download of its own, apart from the app's first. */
export function loadLeaflet(): Promise<LeafletPackage> {
  return import("@garbage/leaflet");
}
