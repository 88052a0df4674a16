import { type RefObject, useRef } from "react";
import type { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { PageScroll } from "@/components/ui/page";
import { SPACE } from "@/components/ui/theme";

type FieldScroll = {
  scrollRef: RefObject<PageScroll | null>;
  /** For the view that holds all fields. */
  formRef: RefObject<View | null>;
  /** A ref for the view of the field with this name. */
  place: (name: string) => (view: View | null) => void;
  scrollTo: (name: string) => void;
};

export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<PageScroll>(null);
  const formRef = useRef<View>(null);
  const views = useRef(new Map<string, View | null>());
  const animated = !useReducedMotion();
  return {
    scrollRef,
    formRef,
    place: (name) => (view) => void views.current.set(name, view),
    scrollTo(name) {
      // On the next frame, when new errors or a new card have taken their room.
      requestAnimationFrame(() => {
        if (!formRef.current) return;
        views.current.get(name)?.measureLayout(formRef.current, (_x, y) => {
          scrollRef.current?.scrollTo({ y: Math.max(0, y - SPACE.xs), animated });
        });
      });
    },
  };
}
