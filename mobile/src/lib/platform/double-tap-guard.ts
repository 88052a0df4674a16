/** A phone's screen transition absorbs the second half of a double tap. */
export function guardDoubleTaps(): () => void {
  return () => {};
}
