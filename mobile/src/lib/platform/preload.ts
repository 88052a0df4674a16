/** A phone has all its code already. */
export function usePreload(_load: () => Promise<unknown>): void {}
