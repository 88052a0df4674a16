import { expect, test } from "vitest";

import { monthAt, monthGrid, monthIndexOf, occurrencesBetween } from ".";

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

test("every month from the year 100 to 9999 is the calendar's", () => {
  const wrong = [];
  for (let index = 100 * 12; index < 10_000 * 12; index += 1) {
    const first = new Date(Date.UTC(Math.floor(index / 12), index % 12, 1));
    const last = new Date(Date.UTC(Math.floor(index / 12), (index % 12) + 1, 0));
    const { year, firstWeekday, length } = monthAt(index);
    const isRight =
      year === first.toISOString().slice(0, 4) &&
      firstWeekday === first.getUTCDay() &&
      length === last.getUTCDate();
    if (!isRight) wrong.push(index);
  }
  expect(wrong).toEqual([]);
});

test.each([2, 3, 4])("a cycle of %i weeks keeps its phase from 2399 into 2400", (everyWeeks) => {
  const cycle = Array.from({ length: 11_000 }, (_, turn) =>
    new Date(Date.UTC(2027, 0, 12 + 7 * everyWeeks * turn)).toISOString().slice(0, 10),
  );
  const rules = [{ kind: "biweekly", weekdays: [2], anchorDate: "2027-01-12", everyWeeks }];
  expect(
    occurrencesBetween({ rules, skipHolidays: false }, "2399-01-01", "2400-12-31", new Set()),
  ).toEqual(cycle.filter((date) => date >= "2399" && date < "2401"));
});
