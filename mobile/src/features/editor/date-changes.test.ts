import { expect, test } from "vitest";

import { withoutChange } from "./date-changes";

test("undoing a skip lists the date again only where no rule can give it", () => {
  const dates = { addedDates: ["2027-03-19"], skippedDates: ["2027-01-08"] };
  const change = { list: "skippedDates", date: "2027-01-08" };
  expect(withoutChange({ ...dates, rules: [] }, change)).toEqual({
    addedDates: ["2027-01-08", "2027-03-19"],
    skippedDates: [],
  });
  expect(withoutChange({ ...dates, rules: [{}] }, change)).toEqual({ skippedDates: [] });
});
