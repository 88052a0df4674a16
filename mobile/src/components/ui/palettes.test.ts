import {
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  rgb,
  wcagContrast,
} from "culori";
import { describe, expect, test } from "vitest";

import { PALETTES, inkOn } from "./palettes";

const VISION = {
  typical: (color) => color,
  protanopia: filterDeficiencyProt(1),
  deuteranopia: filterDeficiencyDeuter(1),
};

describe.each(Object.entries(PALETTES))("the %s theme", (_, palette) => {
  // A CIEDE2000 difference of 2 is just visible side by side; 12 is plain at a glance.
  test.each(Object.entries(VISION))(
    "has 8 type colours that differ with %s vision",
    (_name, see) => {
      const seen = palette.types.map((color) => see(rgb(color)));
      const distances = seen.flatMap((a, i) =>
        seen.slice(0, i).map((b) => differenceCiede2000()(a, b)),
      );
      expect(distances).toHaveLength(28);
      expect(Math.min(...distances)).toBeGreaterThan(12);
    },
  );

  test.each([
    ["text", 4.5],
    ["picture", 3],
  ])("puts %s on each type colour at a contrast of %d", (what, least) => {
    const contrasts = palette.types.map((paint) => wcagContrast(inkOn(paint, what), paint));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(least);
  });

  test("draws a line in each type colour at a contrast of 3", () => {
    const contrasts = palette.typeLines.map((line) => wcagContrast(line, palette.canvas));
    expect(contrasts).toHaveLength(8);
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
  });

  test("keeps every text colour at 4.5 on every ground", () => {
    for (const text of ["ink", "muted", "accent", "error", "holiday", "saturday"]) {
      for (const ground of [
        "canvas",
        "surface",
        "well",
        "accentWash",
        "errorWash",
        "cautionWash",
        "holidayWash",
      ]) {
        expect(
          wcagContrast(palette[text], palette[ground]),
          `${text} on ${ground}`,
        ).toBeGreaterThanOrEqual(4.5);
      }
    }
    expect(wcagContrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
  });
});
