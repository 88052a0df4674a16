import { TYPE_COLORS, garbageTypeSchema } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { biweeklyWeekdays, blankDraft, blankRule, draftOf, inputOf } from "./draft";
import { anchorOffers } from "./guidance";

test("opening a type and saving it changes nothing", () => {
  const fields = {
    name: "Mixed",
    color: TYPE_COLORS[5],
    note: "Rinse",
    skipHolidays: true,
    rules: [
      { kind: "biweekly", weekdays: [0], anchorDate: "2027-01-03" },
      { kind: "nthWeekday", nthPairs: [{ n: 5, weekday: 6 }] },
      { kind: "monthlyDate", monthDays: [31] },
      { kind: "weekly", weekdays: [0, 6] },
    ],
  };
  expect(garbageTypeSchema.parse(inputOf(draftOf(fields)))).toEqual(fields);
});

test("once all colours are taken, a new type gets the least used", () => {
  const types = [...TYPE_COLORS, ...TYPE_COLORS.slice(0, 2)].map((color) => ({ color }));
  expect(blankDraft(types).color).toBe(TYPE_COLORS[2]);
});

test("the weekday follows the start date only until one is chosen", () => {
  const rule = { ...blankRule([]), anchorDate: "2027-01-12" };
  expect(biweeklyWeekdays(rule)).toEqual([2]);
  expect(biweeklyWeekdays({ ...rule, biweeklyDay: 0 })).toEqual([0]);
  expect(biweeklyWeekdays({ ...rule, anchorDate: "0002-01-12" })).toEqual([]);
});

test("no start date is offered that would itself be refused", () => {
  const rule = { ...blankRule([]), biweeklyDay: 5, anchorDate: "2099-12-31" };
  expect(anchorOffers(rule, "anchor_weekday", "2027-01-06")).toEqual(["2099-12-25"]);
});
