import { TYPE_COLORS, breaksSchema, garbageTypeSchema } from "@garbage/recurrence";

import { readPdf } from "../../src/pdf";
import { writePdf } from "./write-pdf";

/** Small pages are drawn faster, and as coarsely as those of a long file. */
export const SMALL = { scale: 0.4 };

const CONTEXT = { today: "2027-04-01", holidays: new Set() };

/** Takes pages, or a file's bytes. Every result is checked to be one that can be saved. */
export async function districtsOf(pdf, onPicture?) {
  const { districts } = await readPdf(
    Array.isArray(pdf) ? writePdf(pdf, SMALL) : pdf,
    CONTEXT,
    onPicture,
  );
  for (const { types, breaks } of districts) {
    breaksSchema.parse(breaks);
    for (const type of types) garbageTypeSchema.parse({ ...type, color: TYPE_COLORS[0] });
  }
  return districts;
}
