import type { Span } from "@garbage/leaflet";

import type { YearOpening } from "@/lib/store/unsaved-type";

import { PageViewer } from "./page-viewer";
import type { Pages } from "./pages";

/** Opens the year view on the leaflet's twelve months, with its picture above them. */
export function yearOpeningOf(pages: Pages | undefined, span: Span | undefined): YearOpening {
  return { from: span?.from, above: pages && <PageViewer pages={pages} share={0.26} isPinned /> };
}
