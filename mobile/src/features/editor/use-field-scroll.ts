import { useRef, useState } from "react";
import { type View, useWindowDimensions } from "react-native";

import { type ScrollToView, useScrollToView } from "@/components/ui/use-scroll-to-view";

/** Of the window's height. It shows the field above an error, and keeps the error off the preview. */
const ROOM_ABOVE_ERROR = 0.3;

type FieldScroll = Omit<ScrollToView, "scrollToFirst"> & {
  /** For `ErrorViews`. */
  errorViews: Set<View>;
  /** A ref for the view of the card with this name. */
  place: (name: string) => (view: View | null) => void;
  scrollToCard: (name: string) => void;
  scrollToError: () => void;
};

export function useFieldScroll(): FieldScroll {
  const { scrollRef, contentRef, scrollToFirst } = useScrollToView();
  const cards = useRef(new Map<string, View | null>());
  const [errorViews] = useState(() => new Set<View>());
  const { height } = useWindowDimensions();
  return {
    scrollRef,
    contentRef,
    errorViews,
    place: (name) => (view) => void cards.current.set(name, view),
    scrollToCard: (name) => scrollToFirst(() => [cards.current.get(name)]),
    scrollToError: () => scrollToFirst(() => [...errorViews], height * ROOM_ABOVE_ERROR),
  };
}
