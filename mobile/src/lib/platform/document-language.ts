import type { Messages } from "../messages/en";

/** Does nothing on a phone, which has no HTML document. */
export function useDocumentLanguage(_t: Messages): void {}
