import { expect, test } from "vitest";

import { monthGrid, monthIndexOf } from ".";

test.each([
  ["2026-02", 4, 0, 28],
  ["2027-09", 5, 3, 30],
  ["2028-02", 5, 2, 29],
  ["2027-05", 6, 6, 31],
])("%s has %i weeks, Sunday first", (month, weeks, blanksBefore, days) => {
  const grid = monthGrid(monthIndexOf(`${month}-15`));
  expect(grid.map((week) => week.length)).toEqual(Array(weeks).fill(7));
  expect(grid[0].indexOf(`${month}-01`)).toBe(blanksBefore);
  expect(grid.flat().filter(Boolean)).toEqual(
    Array.from({ length: days }, (_, i) => `${month}-${String(i + 1).padStart(2, "0")}`),
  );
});
