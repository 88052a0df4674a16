import type { ReactNode } from "react";

/** Wraps what can be both swiped and tapped. On a phone, a swipe cancels the tap by itself. */
export function SwipeArea({ children }: { children: ReactNode }): ReactNode {
  return children;
}
