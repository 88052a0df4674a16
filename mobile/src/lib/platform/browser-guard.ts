/** A phone has no reload, and the router's own guard covers its Back gesture. */
export function useBrowserGuard(_hasUnsavedInput: boolean, _onBack: () => void): void {}
