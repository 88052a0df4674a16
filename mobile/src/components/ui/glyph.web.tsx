import type { ReactNode } from "react";

import type { GlyphProps } from "./glyph";
import { outlines, viewBox } from "./glyph-outlines.json";

/** Android's symbols as outlines, which spares a browser their font of a megabyte. */
export function Glyph({ name, size, color }: GlyphProps): ReactNode {
  return (
    <svg width={size} height={size} viewBox={viewBox} fill="currentColor" style={{ color }}>
      <path d={outlines[name]} />
    </svg>
  );
}
