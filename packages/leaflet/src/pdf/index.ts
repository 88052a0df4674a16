// Reads a town's PDF. It needs Node and WebAssembly, so the app never imports it.
import { leafletOf } from "../district";
import { emptySheet } from "../entry";
import type { Leaflet, LeafletContext } from "../leaflet";
import { problemAt } from "../problem";
import { pagesOf } from "./file/pages";
import type { Picture } from "./picture";

/**
 * It never throws for its input, and returns at least one district. A problem's `line` is its page.
 * Nothing here bounds the time or memory that a file can take, so run it in a process that does.
 */
export async function readPdf(
  bytes: Uint8Array,
  context: LeafletContext,
  onPicture?: (picture: Picture) => Promise<void>,
): Promise<Leaflet> {
  for await (const page of pagesOf(bytes)) {
    if (typeof page === "string") return leafletOf(page, context);
    await onPicture?.(page.picture);
  }
  const problems = [problemAt({ line: 1, text: "" }, "calendar_not_read")];
  return leafletOf([{ ...emptySheet("", "list"), problems }], context);
}
