// Text is read on the device, a PDF by the household's server, and a picture is only shown.
import type { District, LeafletContext } from "@garbage/leaflet";

import { type LeafletPackage, loadLeaflet } from "@/lib/leaflet/load-leaflet";
import type { Copied } from "@/lib/platform/copied";
import type { PickedFile } from "@/lib/platform/pick-file";
import { pictureAt } from "@/lib/platform/pictures";
import { device } from "@/lib/store/store";

import { type Reading, type Refusal, isAside, readingOfPhotos } from "./reading";
import { type Sending, sendPdf } from "./send-pdf";

/** A result with more types than this is taken to be several districts read as one. */
const MOST_TYPES = 100;
/** Enough bytes to recognise a PDF or a picture. */
const HEAD_BYTES = 2000;

const hasContent = ({ types, breaks, problems }: District): boolean =>
  types.length + breaks.length > 0 || !problems.every(isAside);

async function withReader(
  read: (reader: LeafletPackage) => Promise<Reading | Refusal>,
): Promise<Reading | Refusal> {
  const reader = await loadLeaflet().catch(() => undefined);
  return reader ? read(reader) : { refusal: "not_loaded" };
}

function readOnDevice(
  input: string | Uint8Array,
  { readLeaflet, REFUSAL_CODES }: LeafletPackage,
  context: LeafletContext,
): Reading | Refusal {
  const { districts } = readLeaflet(input, context);
  // Districts are parsed lazily, so check only the first.
  const [first] = districts;
  const refusal = REFUSAL_CODES.find((code) => code === first?.problems[0]?.code);
  if (refusal) return { refusal };
  if (first && first.types.length > MOST_TYPES) return { refusal: "too_many_types" };
  return districts.some(hasContent) ? { form: "text", districts } : { refusal: "nothing_found" };
}

/**
 * Only the HTML shows which cells of a table are merged. The text is read if the HTML is turned
 * down, or has neither a table nor a type, as when it only wraps a calendar file from an editor.
 */
export function readCopied(
  { text, html = "" }: Copied,
  context: LeafletContext,
): Promise<Reading | Refusal> {
  return withReader(async (reader) => {
    const page = readOnDevice(html, reader, context);
    const isUseful =
      "districts" in page && (/<table/i.test(html) || page.districts[0]?.types.length !== 0);
    return isUseful ? { ...page, form: "webPage" } : readOnDevice(text, reader, context);
  });
}

export function readFile(
  file: PickedFile,
  context: LeafletContext,
  sending: Sending,
): Promise<Reading | Refusal> {
  return withReader(async (reader) => {
    const isTooLarge = file.size > reader.LEAFLET_LIMITS.bytes;
    const reading = readOnDevice(
      await file.read(isTooLarge ? HEAD_BYTES : file.size),
      reader,
      context,
    );
    const refusal = "refusal" in reading ? reading.refusal : undefined;
    if (refusal === "picture") return readingOfPhotos([await pictureAt(file.uri)]);
    if (refusal === "pdf") {
      if (file.size > reader.PDF_LIMITS.bytes) return { refusal: "pdf_too_large" };
      return sendPdf(device, await file.read(file.size), sending);
    }
    if (isTooLarge && refusal !== "workbook") return { refusal: "too_large" };
    return "districts" in reading && /\.html?$/i.test(file.name)
      ? { ...reading, form: "webPage" }
      : reading;
  });
}
