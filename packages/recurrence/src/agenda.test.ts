import { expect, test } from "vitest";

import { reminderOn, withBreaks } from ".";

const mondays = [{ kind: "weekly", weekdays: [1] }];
const types = [
  { id: "a", name: "Plastic", skipHolidays: true, rules: mondays },
  { id: "b", name: "Cans", skipHolidays: false, rules: mondays },
];
const due = [{ name: "Plastic" }, { name: "Cans" }];
const on = (date, remindWhenEmpty = false) =>
  reminderOn(types, date, new Set(["2027-01-11"]), { remindWhenEmpty });

test("a reminder joins the day's names in order, without those skipped for a holiday", () => {
  expect(on("2027-01-04")).toEqual({
    date: "2027-01-04",
    garbageTypeIds: ["a", "b"],
    body: "Plastic・Cans",
    due,
  });
  expect(on("2027-01-11").body).toBe("Cans");
});

test("an empty day has a reminder only when asked for", () => {
  expect(on("2027-01-05")).toBeNull();
  expect(on("2027-01-05", true)).toEqual({
    date: "2027-01-05",
    garbageTypeIds: [],
    body: "",
    due: [],
  });
});

test("two types of one name are named once", () => {
  const twice = [...types, { ...types[0], id: "c" }];
  expect(reminderOn(twice, "2027-01-04", new Set(), { remindWhenEmpty: false })).toMatchObject({
    garbageTypeIds: ["a", "b", "c"],
    body: "Plastic・Cans",
  });
});

test("a reminder asks to check the year end until the household has answered", () => {
  const at = (breaks, collectsAtNewYear = false) =>
    reminderOn(withBreaks(types, { breaks, collectsAtNewYear }), "2028-01-03", new Set(), {
      remindWhenEmpty: true,
    });
  const plain = { date: "2028-01-03", garbageTypeIds: ["a", "b"], body: "Plastic・Cans", due };
  expect(at([])).toStrictEqual({ ...plain, checkYearEnd: true });
  expect(at([], true)).toStrictEqual(plain);
  expect(at([{ from: "12-31", to: "01-03" }])).toStrictEqual({
    ...plain,
    garbageTypeIds: [],
    body: "",
    due: [],
  });
});
