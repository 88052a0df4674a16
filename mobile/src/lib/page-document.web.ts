import { useEffect } from "react";

import type { Messages } from "./messages/en";

/** The language picks a screen reader's voice, and the Japanese shapes of kanji. */
export function useDocumentLanguage({ language, appName }: Messages): void {
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = appName;
  }, [language, appName]);
}

/** Has the browser ask before a reload or a closed tab loses input. */
export function useUnloadWarning(hasUnsavedInput: boolean): void {
  useEffect(() => {
    if (!hasUnsavedInput) return;
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [hasUnsavedInput]);
}
