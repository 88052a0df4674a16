import type { Messages } from "./messages/en";

// A phone app has no document. The twin of this module looks after the browser's.

export function useDocumentLanguage(_t: Messages): void {}

export function useBrowserGuard(_hasUnsavedInput: boolean, _onBack: () => void): void {}
