/** Installs the service worker. Plain HTTP has none, and a private window may refuse it. */
export function prepareOfflineStart(): void {
  navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
}
