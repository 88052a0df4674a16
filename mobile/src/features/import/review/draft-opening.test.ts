import { readLeaflet } from "@garbage/leaflet";
import { garbageTypeSchema } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { householdOf, importInto } from "../../../../test/importing";
import { withEntry } from "../merge/entries";
import { NO_CHOICES } from "../merge/plan";
import { draftOpeningOf } from "./draft-opening";

const context = { today: "2027-01-10", holidays: new Set<string>() };
const weekly = (...weekdays) => ({ kind: "weekly", weekdays });

/** Imports the text, with its first unfinished line completed by `complete`. */
function finished(text, complete, household = householdOf()) {
  const [district] = readLeaflet(text, context).districts;
  const { plan } = importInto(household, district, context);
  const line = { ...district.problems.find(({ draft }) => draft), key: "problem" };
  const opening = draftOpeningOf(line, plan);
  const choices = withEntry(
    NO_CHOICES,
    plan,
    opening,
    garbageTypeSchema.parse(complete(opening.type)),
  );
  const result = importInto(household, district, context, choices);
  return { plan: result.plan, saved: result.after.types.map(({ fields }) => fields) };
}
const startingOn = (anchorDate) => (type) => ({
  ...type,
  rules: type.rules.map((rule) => (rule.kind === "biweekly" ? { ...rule, anchorDate } : rule)),
});

test("a line keeps its exception", () => {
  expect(finished("古紙 隔週火曜 2月23日を除く", startingOn("2027-01-12")).saved).toMatchObject([
    { name: "古紙", skippedDates: ["2027-02-23"] },
  ]);
});

test("a line's note joins the household's, whose holiday switch stays", () => {
  const own = { name: "びん", rules: [weekly(1)], note: "青いかご", skipHolidays: true };
  expect(
    finished("びん 隔週土（ふたを外す）", startingOn("2027-01-16"), householdOf([own])).saved,
  ).toMatchObject([{ name: "びん", note: "青いかご\nふたを外す", skipHolidays: true }]);
});

test("a line about a type that was read becomes part of it", () => {
  expect(
    finished("びん 毎週月曜\n缶 毎週火曜\nびん 隔週土", startingOn("2027-01-16")).saved,
  ).toMatchObject([{ name: "びん", rules: [weekly(1), { kind: "biweekly" }] }, { name: "缶" }]);
});

test("other days for the same name take the place of the first", () => {
  const { saved } = finished("びん 毎週月・木曜\n缶 毎週火曜\nびん 毎週火・金曜", (type) => type);
  expect(saved).toMatchObject([{ name: "缶" }, { name: "びん", rules: [weekly(2, 5)] }]);
});

test("a line that is given another type's name joins it, or is held back if it cannot", () => {
  const named = (rules) => (type) => ({ ...type, name: "缶", rules });
  const text = "缶 毎週火曜\nびん 隔週土";
  expect(finished(text, named([weekly(6)])).saved).toMatchObject([
    { name: "缶", rules: [weekly(2), weekly(6)] },
  ]);

  const { plan, saved } = finished(text, named([3, 4, 5, 6].map((day) => weekly(day))));
  expect(plan.types.map(({ status }) => status)).toEqual(["new", "nameTaken"]);
  expect(saved).toMatchObject([{ name: "缶", rules: [weekly(2)] }]);
});
