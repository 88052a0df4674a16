import { useEffect } from "react";

let stay: (() => void) | undefined;

// Added when the app loads, so that it runs before the router's listener.
window.addEventListener("popstate", (event) => {
  if (!stay) return;
  event.stopImmediatePropagation();
  stay();
});

/**
 * Has the browser ask before a reload or a closed tab loses input. Its Back button gets past the
 * router's own guard, so that step is undone and handed to `onBack`.
 */
export function useBrowserGuard(hasUnsavedInput: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!hasUnsavedInput) return;
    const [{ state }, { href }] = [window.history, window.location];
    stay = () => {
      window.history.pushState(state, "", href);
      onBack();
    };
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => {
      stay = undefined;
      window.removeEventListener("beforeunload", warn);
    };
  }, [hasUnsavedInput, onBack]);
}
