import type { ReactNode } from "react";

import { goBack } from "@/components/back-button";
import { GlyphButton } from "@/components/glyph-button";
import { useMessages } from "@/lib/messages";

export function CloseButton(): ReactNode {
  const t = useMessages();
  return <GlyphButton glyph="close" label={t.common.close} onPress={() => goBack("/schedules")} />;
}
