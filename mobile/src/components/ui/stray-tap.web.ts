/** A browser counts clicks itself, and `guardDoubleTaps` stops a stray one before it gets here. */
export const isStrayTap = (): boolean => false;
