// Starts PDFium, the PDF library of Chrome, from its WebAssembly build.
import { readFileSync } from "node:fs";
import { createRequire as requireFrom } from "node:module";

import { type WrappedPdfiumModule, init } from "@embedpdf/pdfium";

export type Pdfium = WrappedPdfiumModule & {
  /** Calls a function that writes `count` numbers to the address that it is given, and returns them. */
  numbersFrom: (type: NumberType, count: number, write: (address: number) => void) => number[];
};

const BYTES_OF = { i32: 4, float: 4, double: 8 };
type NumberType = keyof typeof BYTES_OF;

const JAPANESE_FONT = "@expo-google-fonts/kosugi/Kosugi_400Regular.ttf";
const SHIFT_JIS_CHARSET = 128;

/** Without this, the text of a file that only names its Japanese fonts is not drawn at all. */
function offerJapaneseFont({ pdfium, FPDF_SetSystemFontInfo }: WrappedPdfiumModule): void {
  const font = readFileSync(requireFrom(import.meta.url).resolve(JAPANESE_FONT));
  const mapFont = (_self: number, _weight: number, _italic: number, charset: number): number =>
    charset === SHIFT_JIS_CHARSET ? 1 : 0;
  function getFontData(_self: number, _font: number, table: number, to: number, room: number) {
    // Table 0 is the whole file.
    if (table !== 0) return 0;
    if (room >= font.length) pdfium.HEAPU8.set(font, to);
    return font.length;
  }
  // The fields of FPDF_SYSFONTINFO in fpdf_sysfontinfo.h, in their order.
  const fields = Object.values({
    version: 1,
    Release: 0,
    EnumFonts: 0,
    MapFont: pdfium.addFunction(mapFont, "iiiiiiii"),
    GetFont: 0,
    GetFontData: pdfium.addFunction(getFontData, "iiiiii"),
    GetFaceName: 0,
    GetFontCharset: 0,
    DeleteFont: 0,
  });
  const address = pdfium.wasmExports.malloc(fields.length * 4);
  pdfium.HEAP32.set(fields, address / 4);
  FPDF_SetSystemFontInfo(address);
}

/** Each call gives an instance with its own memory, so what a file leaves there is simply dropped. */
export async function startPdfium(): Promise<Pdfium> {
  const library = await init({});
  library.PDFiumExt_Init();
  offerJapaneseFont(library);
  const { getValue, wasmExports } = library.pdfium;
  const results = wasmExports.malloc(64);
  return {
    ...library,
    numbersFrom(type, count, write) {
      write(results);
      const numbers = [];
      for (let at = 0; at < count; at++)
        numbers.push(getValue(results + at * BYTES_OF[type], type));
      return numbers;
    },
  };
}
