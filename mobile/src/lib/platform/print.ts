import { type FilePrintOptions, type PrintOptions, printAsync } from "expo-print";

/** A4 in points. iOS lays the pages out before a paper is chosen, and would take US Letter. */
const A4 = { width: 595, height: 842, margins: { top: 20, right: 20, bottom: 20, left: 20 } };

/** Opens the system's print dialog. Closing it without printing is no failure. */
export async function printHtml(html: string): Promise<void> {
  // Android would otherwise enlarge the page's text with the device's.
  const options: PrintOptions & FilePrintOptions = { html, ...A4, textZoom: 100 };
  try {
    await printAsync(options);
  } catch (error) {
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
