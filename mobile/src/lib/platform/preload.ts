/** Does nothing on a phone, which has all its code already. */
export function usePreload(_load: () => Promise<unknown>): void {}
