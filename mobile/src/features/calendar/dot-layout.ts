export const DOT_GAP = 1.5;

/** Largest first. Below the last, colours and shapes can no longer be told apart. */
const SIZES = [15, 12, 10, 8.5, 7];

export type DotLayout = { size: number; shown: number };

/** The largest dots that fit all of a day's types. If none do, the last row ends in a "+N". */
export function layOutDots(count: number, width: number, height: number): DotLayout {
  const fitting = (length: number, size: number): number =>
    Math.floor((length + DOT_GAP) / (size + DOT_GAP));
  const capacity = (size: number): number => fitting(width, size) * fitting(height, size);
  const size = SIZES.find((candidate) => capacity(candidate) >= count);
  if (size) return { size, shown: count };
  const smallest = Math.min(...SIZES);
  return { size: smallest, shown: capacity(smallest) - 3 };
}
