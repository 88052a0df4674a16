/** Does nothing on a phone, which has the app's files already. */
export function prepareOfflineStart(): void {}
