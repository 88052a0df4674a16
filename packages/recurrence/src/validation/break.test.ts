import { expect, test } from "vitest";

import { breakSchema, breaksSchema, fieldErrorsOf } from "..";

test.each([
  ["12-31", "01-03"],
  ["02-29", "02-29"],
  ["2027-12-29", "2028-01-03"],
  ["2027-08-13", "2027-08-13"],
])("%s to %s is a break", (from, to) => {
  expect(breakSchema.parse({ from, to })).toEqual({ from, to });
});

test("a break is read in full-width digits", () => {
  expect(breakSchema.parse({ from: " １２－３１", to: "01-03 " })).toEqual({
    from: "12-31",
    to: "01-03",
  });
});

test.each([
  ["", "01-03", "from", "required"],
  ["02-30", "03-01", "from", "invalid_date"],
  ["2027-02-28", "2027-02-29", "to", "invalid_date"],
  ["1999-12-31", "2000-01-03", "from", "out_of_range"],
  ["12-31", "2028-01-03", "to", "mixed_forms"],
  ["2027-12-31", "01-03", "to", "mixed_forms"],
  ["2027-12-31", "2027-01-03", "to", "end_before_start"],
  [1231, "01-03", "from", "invalid"],
])("%j to %j: %s %s", (from, to, path, code) => {
  expect(fieldErrorsOf(breakSchema.safeParse({ from, to }).error)).toEqual([{ path, code }]);
});

test("a household has up to 20 breaks", () => {
  const errorsOf = (count) =>
    fieldErrorsOf(breaksSchema.safeParse(Array(count).fill({ from: "12-31", to: "01-03" })).error);
  expect([0, 20, 21].map(errorsOf)).toEqual([[], [], [{ path: "", code: "too_many" }]]);
});
