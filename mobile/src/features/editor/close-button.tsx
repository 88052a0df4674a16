import type { ReactNode } from "react";

import { goBack } from "@/components/back-button";
import { GlyphButton } from "@/components/glyph-button";
import { useMessages } from "@/lib/messages";

export const closeEditor = (): void => goBack("/schedules");

export function CloseButton(): ReactNode {
  const t = useMessages();
  return <GlyphButton glyph="close" label={t.common.close} onPress={closeEditor} />;
}
