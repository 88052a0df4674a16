import { useCallback, useLayoutEffect, useRef } from "react";

/** An event handler that keeps its identity and runs the latest `handler`, for memoized children. */
export function useStableCallback<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
