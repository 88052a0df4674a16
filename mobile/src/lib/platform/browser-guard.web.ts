import { useEffect, useEffectEvent } from "react";

/** A stack, since one guarded screen can open another. */
let guards: { href: string; stay: () => void }[] = [];

// Added when the app loads, so that it runs before the router's listener.
window.addEventListener("popstate", (event) => {
  const guard = guards.at(-1);
  // Going back to the guarded screen, from one above it, loses nothing.
  if (!guard || guard.href === window.location.href) return;
  event.stopImmediatePropagation();
  guard.stay();
});

/**
 * Has the browser ask before a reload or a closed tab loses input. The browser's Back button
 * bypasses the router's guard, so this undoes that step and calls `onBack`.
 */
export function useBrowserGuard(hasUnsavedInput: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!hasUnsavedInput) return;
    const { state } = window.history;
    const { href } = window.location;
    const stay = (): void => {
      window.history.pushState(state, "", href);
      goBack();
    };
    guards.push({ href, stay });
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => {
      guards = guards.filter((guard) => guard.stay !== stay);
      window.removeEventListener("beforeunload", warn);
    };
  }, [hasUnsavedInput]);
}
