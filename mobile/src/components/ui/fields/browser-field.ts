import type { CSSProperties } from "react";

import type { Palette } from "../palettes";
import { RADIUS, SPACE, TARGET } from "../theme";

/** Makes a browser's own control look like the app's fields. */
export function browserFieldStyle(palette: Palette, invalid = false): CSSProperties {
  return {
    boxSizing: "border-box",
    minHeight: TARGET,
    padding: `0 ${SPACE.md}px`,
    border: `1px solid ${invalid ? palette.error : palette.outline}`,
    borderRadius: RADIUS,
    font: "16px system-ui, sans-serif",
    color: palette.ink,
    background: palette.surface,
    colorScheme: palette.scheme,
  };
}
