import { PDF_LIMITS, type PdfRefusalCode } from "../../leaflet";
import type { Picture } from "../picture";
import { type Character, type View, charactersOf, turnsOf } from "./characters";
import { type Pdfium, startPdfium } from "./pdfium";
import { visibleOf } from "./visible";

/** A page as its reader sees it: upright, with only the text that shows. */
export type DrawnPage = { picture: Picture; characters: Character[] };

/** An A3 sheet at 145 dots an inch. A file of many pages shares `PIXELS_PER_FILE` among them. */
const PIXELS_PER_PAGE = 4_000_000;
const PIXELS_PER_FILE = 48_000_000;
/** 216 dots an inch. A small page gains nothing from more. */
const PIXELS_PER_POINT = 3;
/** The largest picture that every phone can show. */
const LONGEST_SIDE = 4096;

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;
const WITH_ANNOTATIONS = 0x01;
const AS_RGBA = 0x10;

function draw(pdf: Pdfium, page: number, { width, height, turns }: View): Picture | undefined {
  const bitmap = pdf.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) return undefined;
  pdf.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0xffffffff);
  pdf.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, turns, WITH_ANNOTATIONS | AS_RGBA);
  const start = pdf.FPDFBitmap_GetBuffer(bitmap);
  const data = pdf.pdfium.HEAPU8.slice(start, start + width * height * 4);
  pdf.FPDFBitmap_Destroy(bitmap);
  return { width, height, data };
}

function viewOf(pdf: Pdfium, page: number, text: number, pixels: number): View {
  const across = pdf.FPDF_GetPageWidthF(page);
  const down = pdf.FPDF_GetPageHeightF(page);
  const scale = Math.min(
    PIXELS_PER_POINT,
    Math.sqrt(pixels / (across * down)),
    LONGEST_SIDE / Math.max(across, down),
  );
  const width = Math.ceil(across * scale);
  const height = Math.ceil(down * scale);
  const turns = turnsOf(pdf, page, text, { width, height, turns: 0 });
  return turns % 2 === 0 ? { width, height, turns } : { width: height, height: width, turns };
}

function pageAt(pdf: Pdfium, file: number, at: number, pixels: number): DrawnPage | PdfRefusalCode {
  const page = pdf.FPDF_LoadPage(file, at);
  if (!page) return "pdf_damaged";
  const text = pdf.FPDFText_LoadPage(page);
  if (pdf.FPDFText_CountChars(text) > PDF_LIMITS.charactersPerPage) return "pdf_too_complex";
  const view = viewOf(pdf, page, text, pixels);
  const picture = draw(pdf, page, view);
  if (!picture) return "pdf_too_complex";
  const characters = visibleOf(charactersOf(pdf, page, text, view), picture);
  pdf.FPDFText_ClosePage(text);
  pdf.FPDF_ClosePage(page);
  return { picture, characters };
}

/** One page at a time, since a picture takes 16 MB. A refusal stands for the whole file. */
export async function* pagesOf(bytes: Uint8Array): AsyncGenerator<DrawnPage | PdfRefusalCode> {
  if (bytes.length > PDF_LIMITS.bytes) return yield "pdf_too_large";
  const pdf = await startPdfium();
  const address = pdf.pdfium.wasmExports.malloc(bytes.length);
  pdf.pdfium.HEAPU8.set(bytes, address);
  try {
    const file = pdf.FPDF_LoadMemDocument(address, bytes.length, "");
    const isLocked = !file && [PASSWORD_ERROR, SECURITY_ERROR].includes(pdf.FPDF_GetLastError());
    if (isLocked) return yield "pdf_locked";
    const count = pdf.FPDF_GetPageCount(file);
    if (count < 1) return yield "pdf_damaged";
    if (count > PDF_LIMITS.pages) return yield "pdf_too_many_pages";
    const pixels = Math.min(PIXELS_PER_PAGE, PIXELS_PER_FILE / count);
    for (let at = 0; at < count; at++) yield pageAt(pdf, file, at, pixels);
  } catch (error) {
    // PDFium stops with the first when it has no memory left, and with the second when no stack.
    if (!(error instanceof WebAssembly.RuntimeError || error instanceof RangeError)) throw error;
    yield "pdf_too_complex";
  }
}
