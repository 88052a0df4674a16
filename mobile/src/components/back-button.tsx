import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";

import { GlyphButton } from "./glyph-button";

/** A screen that was opened by a link has nothing behind it, so it goes to `otherwise`. */
export function goBack(otherwise: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

export function BackButton({ otherwise }: { otherwise: Href }): ReactNode {
  const t = useMessages();
  return <GlyphButton glyph="previous" label={t.common.back} onPress={() => goBack(otherwise)} />;
}
