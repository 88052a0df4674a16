export { MonthPager, Swipeable, ZoomFrame } from "./gestures";

/** Does nothing on a phone, which has all its code already. */
export async function loadSwipes(): Promise<void> {}

/**
 * Call at the top of a screen that has swipes. In a browser, it suspends briefly for their code.
 */
export function useSwipes(): void {}
