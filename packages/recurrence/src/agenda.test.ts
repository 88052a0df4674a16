import { expect, test } from "vitest";

import { reminderOn } from ".";

const mondays = [{ kind: "weekly", weekdays: [1] }];
const types = [
  { id: "a", name: "Plastic", skipHolidays: true, rules: mondays },
  { id: "b", name: "Cans", skipHolidays: false, rules: mondays },
];
const on = (date, remindWhenEmpty = false) =>
  reminderOn(types, date, new Set(["2027-01-11"]), { remindWhenEmpty });

test("a reminder joins the day's names in order, without those skipped for a holiday", () => {
  expect(on("2027-01-04")).toEqual({
    date: "2027-01-04",
    garbageTypeIds: ["a", "b"],
    body: "Plastic・Cans",
  });
  expect(on("2027-01-11").body).toBe("Cans");
});

test("an empty day has a reminder only when asked for", () => {
  expect(on("2027-01-05")).toBeNull();
  expect(on("2027-01-05", true)).toEqual({ date: "2027-01-05", garbageTypeIds: [], body: "" });
});
