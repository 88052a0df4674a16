import { expect, test } from "vitest";

import { comingNewYear, isNewYearAnswered, needsYearEndCheck } from ".";

const type = { rules: [{ kind: "weekly", weekdays: [0, 1, 2, 3, 4, 5, 6] }], skipHolidays: false };

test("the coming New Year is this year's through 3 January", () => {
  expect(["2027-01-03", "2027-01-04", "2027-12-31"].map(comingNewYear)).toEqual([2027, 2028, 2028]);
});

test("29 December to 3 January need a check, unless the date was added", () => {
  const dates = ["2027-12-28", "2027-12-29", "2027-12-30", "2028-01-03", "2028-01-04"];
  expect(
    dates.filter((date) => needsYearEndCheck({ ...type, addedDates: ["2027-12-30"] }, date)),
  ).toEqual(["2027-12-29", "2028-01-03"]);
});

test.each([
  ["12-31", "01-03", true],
  ["12-20", "12-29", true],
  ["01-03", "01-05", true],
  ["01-04", "12-28", false],
  ["2027-12-01", "2028-02-01", true],
  ["2026-12-31", "2027-01-03", false],
])("a break from %s to %s answers New Year 2028: %s", (from, to, answered) => {
  const household = { breaks: [{ from, to }], collectsAtNewYear: false };
  expect(isNewYearAnswered(household, 2028)).toBe(answered);
  expect(needsYearEndCheck({ ...type, ...household }, "2027-12-30")).toBe(!answered);
});

test("collection that goes on answers every New Year", () => {
  expect(isNewYearAnswered({ breaks: [], collectsAtNewYear: true }, 2031)).toBe(true);
});
