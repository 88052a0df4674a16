/** In pixels of the page's picture, from its top left corner. */
export type Box = { left: number; top: number; right: number; bottom: number };

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const middleX = (box: Box): number => (box.left + box.right) / 2;
export const middleY = (box: Box): number => (box.top + box.bottom) / 2;

/** The width that two boxes share. A gap between them is negative. */
export const overlapX = (a: Box, b: Box): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const overlapY = (a: Box, b: Box): number =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const gapBetween = (a: Box, b: Box): number =>
  Math.hypot(Math.min(0, overlapX(a, b)), Math.min(0, overlapY(a, b)));

export const areOnOneLine = (a: Box, b: Box): boolean =>
  overlapY(a, b) > 0.6 * Math.min(heightOf(a), heightOf(b));

export function holdsMiddleOf(outer: Box, inner: Box): boolean {
  const x = middleX(inner);
  const y = middleY(inner);
  return outer.left <= x && x < outer.right && outer.top <= y && y < outer.bottom;
}

export function boxAround(boxes: Box[]): Box {
  const around = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boxes) {
    around.left = Math.min(around.left, left);
    around.top = Math.min(around.top, top);
    around.right = Math.max(around.right, right);
    around.bottom = Math.max(around.bottom, bottom);
  }
  return around;
}

/** NaN if there are no values. */
export const median = (values: number[]): number =>
  values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;

/** The first item with the lowest cost. */
export function least<T>(items: Iterable<T>, costOf: (item: T) => number): T | undefined {
  let best: { item: T; cost: number } | undefined;
  for (const item of items) {
    const cost = costOf(item);
    if (!best || cost < best.cost) best = { item, cost };
  }
  return best?.item;
}

/** Cuts a list wherever an item does not go on from the one before it. */
export function runsOf<T>(items: T[], goesOn: (previous: T, item: T) => boolean): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && goesOn(run.at(-1) as T, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
