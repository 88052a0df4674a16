import { type RefObject, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, type View } from "react-native";

import type { PageScroll } from "./page";

type Find = () => (View | null | undefined)[];

export type ScrollToView = {
  scrollRef: RefObject<PageScroll | null>;
  /** For a view that holds all of the page's content. */
  contentRef: RefObject<View | null>;
  /** Scrolls to the topmost of the views, which are looked for once pending changes are on screen. */
  scrollToFirst: (find: Find, roomAbove?: number) => void;
};

function topOf(view: View, content: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_x, y) => resolve(y)));
}

export function useScrollToView(): ScrollToView {
  const scrollRef = useRef<PageScroll>(null);
  const contentRef = useRef<View>(null);
  const [wanted, setWanted] = useState<{ find: Find; roomAbove: number }>();

  useEffect(() => {
    const frame = requestAnimationFrame(async () => {
      const content = contentRef.current;
      if (!wanted || !content) return;
      const views = wanted.find().flatMap((view) => view ?? []);
      const tops = await Promise.all(views.map((view) => topOf(view, content)));
      if (tops.length === 0) return;
      const y = Math.max(0, Math.min(...tops) - wanted.roomAbove);
      const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
      scrollRef.current?.scrollTo({ y, animated });
    });
    return () => cancelAnimationFrame(frame);
  }, [wanted]);

  return {
    scrollRef,
    contentRef,
    scrollToFirst: (find, roomAbove = 0) => setWanted({ find, roomAbove }),
  };
}
