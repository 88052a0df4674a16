import { useRef, useState } from "react";
import { type View, useWindowDimensions } from "react-native";

import { TARGET } from "@/components/ui/theme";
import { type ScrollToView, useScrollToView } from "@/components/ui/use-scroll-to-view";

/**
 * A share of the window's height: enough to show an error's field, with the error above the
 * preview.
 */
const ROOM_ABOVE_ERROR = 0.3;

/** Views of the form that can be scrolled to, each by a name. */
export type Places = {
  /** A ref for the view with this name. */
  place: (name: string) => (view: View | null) => void;
  scrollTo: (name: string) => void;
  /** Keeps what stands just above it in view. */
  scrollNear: (name: string) => void;
};

export type FieldScroll = Omit<ScrollToView, "scrollToFirst"> & {
  places: Places;
  /** For `ErrorViews`. */
  errorViews: Set<View>;
  scrollToError: () => void;
};

export function useFieldScroll(): FieldScroll {
  const { scrollToFirst, ...refs } = useScrollToView();
  const views = useRef(new Map<string, View | null>());
  const [errorViews] = useState(() => new Set<View>());
  const { height } = useWindowDimensions();
  return {
    ...refs,
    places: {
      place: (name) => (view) => void views.current.set(name, view),
      scrollTo: (name) => scrollToFirst(() => [views.current.get(name)]),
      scrollNear: (name) => scrollToFirst(() => [views.current.get(name)], TARGET * 1.5),
    },
    errorViews,
    scrollToError: () => scrollToFirst(() => [...errorViews], height * ROOM_ABOVE_ERROR),
  };
}
