import { expect, test } from "vitest";

import { firstUnknownDay, hasTooManyRules, isUnknownOn, reminderOn, unknownDaysBetween } from ".";

const monday = { kind: "weekly", weekdays: [1] };
const cans = {
  id: "cans",
  name: "Cans",
  rules: [],
  skipHolidays: false,
  addedDates: ["2027-03-19"],
  knownUntil: "2027-03-31",
};

test.each([
  ["listed dates", {}, "2027-04-01"],
  ["a booked pickup", { knownUntil: undefined }, undefined],
  ["a pattern", { rules: [monday] }, undefined],
  ["a pattern out of season", { rules: [{ ...monday, months: [8] }] }, undefined],
  ["a pattern that ends later", { rules: [{ ...monday, until: "2027-06-30" }] }, "2027-07-01"],
  ["a pattern that starts later", { rules: [{ ...monday, from: "2027-06-30" }] }, "2027-04-01"],
  ["a date moved past the end", { movedDates: { "2027-03-31": "2027-04-01" } }, "2027-04-02"],
])("the first unknown day of %s", (_, fields, first) => {
  expect(firstUnknownDay({ ...cans, ...fields })).toBe(first);
  expect(isUnknownOn({ ...cans, ...fields }, "2027-03-31")).toBe(false);
});

test("the unknown days of a range leave out those that someone has entered", () => {
  const entered = { ...cans, addedDates: ["2027-04-02"], skippedDates: ["2027-04-03"] };
  const between = (type) => unknownDaysBetween(type, "2027-03-30", "2027-04-04");
  expect(between(entered)).toEqual(["2027-04-01", "2027-04-04"]);
  expect(between({ ...cans, rules: [monday] })).toEqual([]);
});

test("a day that is not known has a reminder, which names the type apart from what is due", () => {
  const paper = { id: "paper", name: "Paper", rules: [monday], skipHolidays: false };
  const reminder = (date) => reminderOn([cans, paper], date, new Set(), { remindWhenEmpty: false });
  expect(reminder("2027-03-31")).toBeNull();
  expect(reminder("2027-04-01")).toMatchObject({ body: "", unknown: ["Cans"] });
  expect(reminder("2027-04-05")).toMatchObject({ body: "Paper", unknown: ["Cans"] });
});

test("four rules may be in force on a day, and 24 in all", () => {
  const four = (limits) => Array(4).fill({ ...monday, ...limits });
  const years = (count) =>
    Array.from({ length: count }, (_, at) =>
      four({ from: `202${at}-01-01`, until: `202${at}-12-31` }),
    ).flat();
  expect([years(6), years(7)].map(hasTooManyRules)).toEqual([false, true]);
  expect(hasTooManyRules([...years(1), { ...monday, from: "2020-12-31" }])).toBe(true);
  expect(hasTooManyRules([...four({ months: [7] }), { ...monday, months: [8] }])).toBe(false);
  expect(hasTooManyRules([...four({ months: [7] }), { ...monday, from: "2027-08-01" }])).toBe(true);
});
