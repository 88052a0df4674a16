import { useIsFocused } from "expo-router";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { View } from "react-native";

import { TARGET } from "@/components/ui/theme";
import { type ScrollToView, useScrollToView } from "@/components/ui/use-scroll-to-view";
import { useJustSaved } from "@/lib/store/just-saved";

const TINTED_MS = 3000;

type NewRow = Omit<ScrollToView, "scrollToFirst"> & {
  newId: string | undefined;
  rowRef: RefObject<View | null>;
};

/** Scrolls to a type that was just added, since it comes last, and tints its row for a moment. */
export function useNewRow(): NewRow {
  const { scrollToFirst, ...refs } = useScrollToView();
  const rowRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const newId = useJustSaved(({ typeId }) => (isFocused ? typeId : undefined));
  const reveal = useEffectEvent(() => scrollToFirst(() => [rowRef.current], TARGET * 2));
  useEffect(() => {
    if (!newId) return;
    reveal();
    const timer = setTimeout(() => useJustSaved.setState({ typeId: undefined }), TINTED_MS);
    return () => clearTimeout(timer);
  }, [newId]);
  return { ...refs, newId, rowRef };
}
