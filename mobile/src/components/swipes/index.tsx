export { MonthPager, Swipeable, ZoomFrame } from "./gestures";

/** A phone has all its code already. */
export async function loadSwipes(): Promise<void> {}

/** For the top of a screen that has swipes. In a browser, the screen waits a moment for their code. */
export function useSwipes(): void {}
