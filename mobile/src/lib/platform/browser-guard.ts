/** Does nothing on a phone, which has no reload. The router's own guard covers Back. */
export function useBrowserGuard(_hasUnsavedInput: boolean, _onBack: () => void): void {}
