import type { IsoDate } from "@garbage/recurrence";
import { useFocusEffect, useScrollToTop } from "expo-router";
import { type RefObject, useCallback, useEffect, useRef, useState } from "react";

import type { PageScroll } from "@/components/ui/page";
import { pushGateway } from "@/lib/reminders/push-gateway";

/** Takes the page to its top on a new day, from a reminder, and on a second tap of its tab. */
export function useOpensAtTop(today: IsoDate): RefObject<PageScroll | null> {
  const scrollRef = useRef<PageScroll>(null);
  useScrollToTop(scrollRef);

  const [reminderTaps, setReminderTaps] = useState(0);
  useEffect(() => pushGateway.onOpen(() => setReminderTaps((count) => count + 1)), []);

  // Wait a frame: a browser cannot scroll a hidden page, and Today shows one frame after its focus.
  const visit = `${today} ${reminderTaps}`;
  const lastVisit = useRef(visit);
  useFocusEffect(
    useCallback(() => {
      if (lastVisit.current === visit) return;
      lastVisit.current = visit;
      requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: 0, animated: false }));
    }, [visit]),
  );
  return scrollRef;
}
