export type LeafletPackage = typeof import("@garbage/leaflet");

/**
 * Loads the leaflet reader on first use. A phone has it in its bundle, but need not run it at
 * launch.
 */
export async function loadLeaflet(): Promise<LeafletPackage> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("@garbage/leaflet");
}
