import { useEffect, useEffectEvent } from "react";

/** A guarded screen can open another. The last one is on top. */
let guards: { href: string; stay: () => void }[] = [];

// Added when the app loads, so that it runs before the router's listener.
window.addEventListener("popstate", (event) => {
  const guard = guards.at(-1);
  // A step that arrives at the guarded screen does not leave it.
  if (!guard || guard.href === window.location.href) return;
  event.stopImmediatePropagation();
  guard.stay();
});

/**
 * Has the browser ask before a reload or a closed tab loses input. Its Back button gets past the
 * router's own guard, so that step is undone and handed to `onBack`.
 */
export function useBrowserGuard(hasUnsavedInput: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!hasUnsavedInput) return;
    const [{ state }, { href }] = [window.history, window.location];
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
