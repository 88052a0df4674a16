import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { sharedStyle } from "@/components/ui/shared-style";
import { usePalette } from "@/components/ui/theme";
import { SIGNS } from "@/lib/dates/signs";

const markStyle = sharedStyle((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  overflow: "hidden",
  backgroundColor,
  fontSize: Math.max(9, size * 0.6),
  lineHeight: size,
  fontWeight: "600",
  textAlign: "center",
}));

/** Stands where a type's mark would, on a day whose collections are not all known. */
export function UnknownMark({ size }: { size: number }): ReactNode {
  const well = usePalette((palette) => palette.well);
  return (
    <AppText aria-hidden tone="muted" allowFontScaling={false} style={markStyle(size, well)}>
      {SIGNS.check}
    </AppText>
  );
}
