import type { ReactNode } from "react";

import type { IconImageProps } from "./icon-image";
import { outlines, viewBox } from "./icon-outlines.json";

/** Android's symbols as outlines, which spares a browser their font of a megabyte. */
export function IconImage({ name, size, color }: IconImageProps): ReactNode {
  return (
    <svg width={size} height={size} viewBox={viewBox} fill="currentColor" style={{ color }}>
      <path d={outlines[name]} />
    </svg>
  );
}
