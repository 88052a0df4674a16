import type { LeafletPackage } from "./load-leaflet";

/** In a browser the reader is a separate download, which keeps the first visit small. */
export function loadLeaflet(): Promise<LeafletPackage> {
  return import("@garbage/leaflet");
}
