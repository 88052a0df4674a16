// The sizes in the month grid. How tall a week is follows from what its days hold.

export const NUMBER_SIZE = 24;
export const CELL_BORDER = 1;
export const MARK_GAP = 1.5;
/** Keeps one day's marks well clear of the next day's. */
const MARK_MARGIN = 2;
const LARGEST_MARK = 26;

export type GridLayout = {
  dayWidth: number;
  /** A month is taller only when its days need more. */
  leastHeight: number;
  numberFont: number;
  nameFont: number;
};

/** Up to 4 marks stand two abreast, up to 9 three, and more than that four. */
export function markSize(count: number, dayWidth: number): number {
  const columns = Math.min(4, Math.max(2, Math.ceil(Math.sqrt(count))));
  const room = dayWidth - 2 * (CELL_BORDER + MARK_MARGIN) - (columns - 1) * MARK_GAP;
  return Math.min(LARGEST_MARK, Math.floor(room / columns));
}

/** Room for a number and one row of marks, so that an empty week is as tall as a usual one. */
export function leastDayHeight(dayWidth: number): number {
  return NUMBER_SIZE + markSize(1, dayWidth) + 2 * CELL_BORDER + 2;
}
