/** Does nothing on a phone, where each `AppPressable` ignores stray taps itself. */
export function guardDoubleTaps(): () => void {
  return () => {};
}
