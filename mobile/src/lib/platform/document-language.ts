import type { Messages } from "../messages/en";

/** A phone app has no document. */
export function useDocumentLanguage(_t: Messages): void {}
