/** On a phone each `AppPressable` does this, with `isStrayTap`. */
export function guardDoubleTaps(): () => void {
  return () => {};
}
