import { withoutRule } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { collectionsOf, districtOf, householdOf, importInto } from "../../../../test/importing";

const holidays = new Set<string>();
const march = { today: "2027-03-10", holidays };
const span = { from: "2026-04-01", to: "2027-03-31" };
const on = (weekday, limits) => ({ kind: "weekly", weekdays: [weekday], ...limits });
const thisYear = (...rules) => districtOf([{ name: "Cans", rules, knownUntil: span.to }], { span });
const datesIn = (household, from, to) =>
  collectionsOf(household, from, to, holidays).map((text) => text.slice(5, 10));

test.each([
  ["next year's leaflet", { knownUntil: "2028-03-31" }],
  ["a leaflet imported before ends were stored", {}],
])("this year's file leaves April's change from %s", (_, known) => {
  const rules = [on(1, { until: span.to }), on(3, { from: "2027-04-01" })];
  const household = householdOf([{ name: "Cans", rules, ...known }]);
  expect(importInto(household, thisYear(on(1)), march).changes).toEqual([]);
  const corrected = importInto(household, thisYear(on(2)), march).after;
  expect(datesIn(corrected, "2027-03-28", "2027-04-10")).toEqual(["03-30", "04-07"]);
});

test("the pattern goes on up to the household's new days, which can still be taken back", () => {
  const rules = [
    on(5),
    on(1, { until: "2027-04-30" }),
    on(3, { from: "2027-05-01", takesOver: true }),
  ];
  const { after } = importInto(
    householdOf([{ name: "Cans", rules }]),
    thisYear(on(2), on(5)),
    march,
  );
  expect(datesIn(after, "2027-04-25", "2027-05-08")).toEqual(["04-27", "04-30", "05-05", "05-07"]);

  const saved = after.types[0].fields.rules;
  const change = saved.findIndex(({ takesOver }) => takesOver);
  expect(withoutRule(saved, change)).toContainEqual(on(2, { from: span.from }));
});

test("one-off changes past the end stay, and a move goes only with its original day", () => {
  const cycle = { kind: "biweekly", weekdays: [6], anchorDate: "2026-03-21" };
  const household = householdOf([
    {
      name: "Cans",
      rules: [on(1), cycle],
      knownUntil: span.to,
      addedDates: ["2027-04-08"],
      skippedDates: ["2027-04-05"],
      movedDates: { "2027-03-29": "2027-04-01", "2027-04-12": "2027-04-14" },
      slips: { "2027-04-03": { to: "2027-04-10", anchorDate: cycle.anchorDate } },
    },
  ]);
  const sameCycle = { ...cycle, anchorDate: "2026-04-04" };
  expect(importInto(household, thisYear(on(1), sameCycle), march).changes).toEqual([]);

  const { plan, after } = importInto(household, thisYear(on(2), sameCycle), march);
  expect(datesIn(after, "2027-04-01", "2027-04-18")).toEqual(["04-06", "04-08", "04-10", "04-13"]);
  expect(plan.types[0].replacedOneOffs).toEqual(["2027-04-01", "2027-04-14"]);
});
