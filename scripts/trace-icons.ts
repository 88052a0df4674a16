// Writes the outlines of the app's icons for the web, from the font that Android draws them with.
import { readFileSync, writeFileSync } from "node:fs";

import { type Font, create } from "fontkit";

import { ICONS } from "../mobile/src/components/ui/icon-names";

const FONT = "@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf";
const font = create(readFileSync(new URL(import.meta.resolve(FONT)))) as Font;

/** The font joins the letters of a symbol's name into its glyph. Its y axis points up. */
function outlineOf(symbol: string): string {
  const [glyph, ...rest] = font.layout(symbol).glyphs;
  if (!glyph || rest.length > 0) throw new Error(`The font has no symbol "${symbol}".`);
  return glyph.path.scale(1, -1).toSVG();
}

const em = font.unitsPerEm;
const outlines = Object.fromEntries(
  Object.entries(ICONS).map(([name, { md }]) => [name, outlineOf(md)]),
);
writeFileSync(
  "mobile/src/components/ui/icon-outlines.json",
  `${JSON.stringify({ viewBox: `0 ${-em} ${em} ${em}`, outlines }, null, 2)}\n`,
);
