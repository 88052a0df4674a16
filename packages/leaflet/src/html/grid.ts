import { LEAFLET_LIMITS } from "../leaflet";

export type Cell = { text: string; rowSpan: number; columnSpan: number };

/** Counts the cells that a page's tables have been filled to. */
export type Budget = { cells: number };

/** With empty ones, a page's tables may have this many times the filled cells that are read. */
const MOST_CELLS = LEAFLET_LIMITS.cells * 4;

/**
 * A table's rows, all of one length, with a merged cell's text in each cell that it covers.
 * Undefined once the page has too many cells.
 */
export function filledGrid(rows: Cell[][], budget: Budget): string[][] | undefined {
  const grid = rows.map((): string[] => []);
  let width = 0;
  for (const [top, cells] of rows.entries()) {
    let left = 0;
    for (const { text, rowSpan, columnSpan } of cells) {
      while (grid[top]?.[left] !== undefined) left += 1;
      const covered = grid.slice(top, top + rowSpan);
      width = Math.max(width, left + columnSpan);
      budget.cells += covered.length * columnSpan;
      if (budget.cells > MOST_CELLS || width * rows.length > MOST_CELLS) return undefined;
      for (const row of covered)
        for (let column = left; column < left + columnSpan; column += 1) row[column] ??= text;
      left += columnSpan;
    }
  }
  budget.cells += grid.reduce((sum, row) => sum + width - row.length, 0);
  return grid.map((row) => Array.from({ length: width }, (_, column) => row[column] ?? ""));
}
