import { expect, it } from "vitest";

import { CONTEXT, datesOf, days, monthly, scheduleOf, weekly } from "../../test/helpers";
import { knownUntilOf } from "./known-until";

const TWICE_A_MONTH = datesOf({ rules: [monthly(8, 22)] });
const LAST_YEAR = {
  addedDates: datesOf({ rules: [monthly(9)] }, { from: "2026-04-01", to: "2027-03-31" }),
  knownUntil: "2027-03-31",
};

function knownAfter(opened, dates, context = {}) {
  const edited = { ...opened, addedDates: [...(opened.addedDates ?? []), ...dates] };
  return knownUntilOf(scheduleOf(opened), scheduleOf(edited), {
    ...CONTEXT,
    today: "2027-03-10",
    ...context,
  });
}

it.each([
  ["a booked pickup", days("06-09"), undefined],
  ["a booked pickup in the last month", days("03-09"), undefined],
  ["two booked pickups", days("06-09 07-14"), undefined],
  ["a whole year", TWICE_A_MONTH, "2028-03-31"],
  ["all but the last date", TWICE_A_MONTH.slice(0, -1), "2028-03-08"],
  ["three months", TWICE_A_MONTH.slice(0, 6), "2027-06-22"],
  ["four times a year", days("04-14 07-14 10-13 01-12"), "2028-03-31"],
  ["twice a year", days("06-09 12-08"), "2028-03-31"],
])("a new type with %s", (_, dates, expected) => {
  expect(knownAfter({}, dates)).toBe(expected);
});

it.each([
  ["nothing", [], "2027-03-31"],
  ["its first month", days("04-09"), "2027-04-09"],
  ["one date far into it", days("09-09"), "2027-03-31"],
  ["only its last months", days("01-09 02-09 03-09"), "2027-03-31"],
  ["all of it", TWICE_A_MONTH, "2028-03-31"],
])("the next year, with %s entered", (_, dates, expected) => {
  expect(knownAfter(LAST_YEAR, dates)).toBe(expected);
});

it("does not jump over a year that nobody has entered", () => {
  const year = { from: "2028-04-01", to: "2029-03-31" };
  expect(knownAfter(LAST_YEAR, datesOf({ rules: [monthly(9)] }, year), { year })).toBe(
    "2027-03-31",
  );
});

it("is set by a pattern that was copied, and not by an extra day beside one", () => {
  const ruled = { rules: [weekly(1)] };
  expect(knownUntilOf(scheduleOf(), scheduleOf(ruled), CONTEXT)).toBe("2028-03-31");
  expect(knownAfter(ruled, days("06-09"))).toBeUndefined();
});
