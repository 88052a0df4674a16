import { useEffect } from "react";

import type { Messages } from "./messages/en";

/** The language picks a screen reader's voice, and the Japanese shapes of kanji. */
export function useDocumentLanguage({ language, appName }: Messages): void {
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = appName;
  }, [language, appName]);
}

let pathAtFirstClick = "";

// Screens change at once here, with no transition to absorb the second half of a double tap.
window.addEventListener(
  "click",
  (event) => {
    if (event.detail <= 1) pathAtFirstClick = window.location.pathname;
    else if (pathAtFirstClick !== window.location.pathname) {
      event.stopPropagation();
      event.preventDefault();
    }
  },
  { capture: true },
);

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
