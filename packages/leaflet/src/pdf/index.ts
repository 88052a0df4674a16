// Reads a town's PDF. It needs Node and WebAssembly, so the app never imports it.
import { leafletOf } from "../district";
import type { Leaflet, LeafletContext } from "../leaflet";
import { pagesOf } from "./file/pages";
import { readGrids } from "./grid/read-grids";
import { type Page, pageOf } from "./page";
import type { Picture } from "./picture";
import { readParts } from "./read-parts";

/**
 * It never throws for its input, and returns at least one district. A problem's `line` is its page.
 * Nothing here bounds the time or memory that a file can take, so run it in a process that does.
 */
export async function readPdf(
  bytes: Uint8Array,
  context: LeafletContext,
  onPicture?: (picture: Picture) => Promise<void>,
): Promise<Leaflet> {
  const pages: Page[] = [];
  for await (const page of pagesOf(bytes)) {
    if (typeof page === "string") return leafletOf(page, context);
    await onPicture?.(page.picture);
    pages.push(pageOf(page, pages.length + 1));
  }
  return leafletOf(readGrids(pages, context) ?? readParts(pages, context.today), context);
}
