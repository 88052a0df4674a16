import { useEffect } from "react";

import type { Messages } from "../messages/en";

/** The language picks a screen reader's voice, and the Japanese shapes of kanji. */
export function useDocumentLanguage({ language, appName }: Messages): void {
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = appName;
  }, [language, appName]);
}
