import { TYPE_COLORS, plusDays } from "@garbage/recurrence";
import { expect, test } from "vitest";

import {
  collectionsOf,
  districtOf,
  householdOf,
  importInto,
  ticked,
} from "../../../../test/importing";
import { usualColorOf } from "../../../lib/store/type-colors";
import { effectOf } from "../../../lib/sync/changes";
import { excessOf, isSameOutcome } from "./changes";

const holidays = new Set<string>();
const march = { today: "2027-03-10", holidays };
const span = { from: "2027-04-01", to: "2028-03-31" };
const weekly = (name, ...weekdays) => ({ name, rules: [{ kind: "weekly", weekdays }] });
const days = (from, count) => Array.from({ length: count }, (_, at) => plusDays(from, at));
const statuses = ({ types }) => types.map(({ fields, status }) => `${fields.name} ${status}`);
const YEAR_END = { from: "12-29", to: "01-03" };

test("names match across width, kana, case and spaces, and keep their colour and note", () => {
  const household = householdOf([
    { ...weekly("燃やすごみ", 1), note: "Drain" },
    weekly("PET bottles", 2),
    weekly("Glass", 3),
  ]);
  const district = districtOf([
    { ...weekly("燃やす ｺﾞﾐ", 2), note: "The town's" },
    weekly("ｐｅｔ　Bottles", 2),
    weekly("Paper", 4),
  ]);
  const { plan, after } = importInto(household, district, march);
  expect(statuses(plan)).toEqual(["燃やすごみ changed", "PET bottles unchanged", "Paper new"]);
  expect(plan.absent).toMatchObject([{ own: { fields: { name: "Glass" } }, isChosen: false }]);
  expect(after.types.map(({ fields }) => fields)).toMatchObject([
    { ...weekly("燃やすごみ", 2), note: "Drain", color: TYPE_COLORS[7] },
    weekly("PET bottles", 2),
    weekly("Glass", 3),
    { ...weekly("Paper", 4), color: usualColorOf("paper") },
  ]);
});

test("of two types with one name, the one with the same days is the match", () => {
  const household = householdOf([weekly("Paper", 1), weekly("Paper", 2)]);
  const { plan } = importInto(household, districtOf([weekly("Paper", 2)]), march);
  expect(plan.types).toMatchObject([{ status: "unchanged", own: { id: "own-1" } }]);
});

test("next year's leaflet ends a rule that changes, and leaves one that goes on in one piece", () => {
  const household = householdOf([weekly("Cans", 1), weekly("Paper", 2)]);
  const district = districtOf(
    [weekly("Cans", 3), { ...weekly("Paper", 2), skippedDates: ["2027-05-04"] }],
    { span },
  );
  expect(
    importInto(household, district, march).after.types.map(({ fields }) => fields.rules),
  ).toEqual([
    [
      { kind: "weekly", weekdays: [1], until: "2027-03-31" },
      { kind: "weekly", weekdays: [3], from: "2027-04-01" },
    ],
    [{ kind: "weekly", weekdays: [2] }],
  ]);
});

test("a list that is not the town's year does not put off the rules beside it", () => {
  const listed = { name: "Batteries", rules: [], addedDates: ["2027-05-12", "2027-11-10"] };
  const district = districtOf([weekly("Burnable", 4), listed], {
    span: { from: "2027-05-01", to: "2028-03-31" },
    isWholeYear: false,
    listed: [1],
  });
  const household = householdOf([{ ...listed, addedDates: ["2027-03-17"] }]);
  const { after } = importInto(household, district, march);
  expect(collectionsOf(after, "2027-03-10", "2027-03-17", holidays)).toEqual([
    "2027-03-11 Burnable",
    "2027-03-17 Batteries",
  ]);
});

test("one-off changes that the leaflet would replace are named, and earlier ones stay", () => {
  const household = householdOf([
    {
      ...weekly("Cans", 1),
      skippedDates: ["2027-03-15", "2027-04-05"],
      addedDates: ["2027-04-06"],
    },
  ]);
  const { plan, after } = importInto(household, districtOf([weekly("Cans", 1)], { span }), march);
  expect(plan.types[0].replacedOneOffs).toEqual(["2027-04-05", "2027-04-06"]);
  expect(after.types[0].fields.skippedDates).toEqual(["2027-03-15"]);
});

test("a yearly break is dated only if it would take away an earlier day", () => {
  const district = districtOf([weekly("Cans", 3)], { span, breaks: [YEAR_END] });
  const breaksAfter = (household) => importInto(household, district, march).after.breaks.breaks;
  expect(breaksAfter(householdOf())).toMatchObject([YEAR_END]);
  expect(breaksAfter(householdOf([weekly("Cans", 3)]))).toMatchObject([
    { from: "2027-12-29", to: "2028-01-03" },
  ]);
});

test("the household's break gives way to a leaflet that tells its days off, and not to a silent one", () => {
  const household = householdOf([weekly("Cans", 3)], [YEAR_END]);
  const silent = districtOf([weekly("Cans", 3)], { span });
  expect(importInto(household, silent, march).changes).toEqual([]);

  // Neither another type's day off nor a summer break says anything about this type's New Year.
  const mixed = districtOf(
    [weekly("Cans", 3), { ...weekly("Paper", 2), skippedDates: ["2027-12-28"] }],
    { span, breaks: [{ from: "08-13", to: "08-15" }] },
  );
  expect(importInto(household, mixed, march).plan.overruled).toEqual([]);

  // One day off in May does not either, unless it is a gap in a list of every date.
  const inMay = districtOf([{ ...weekly("Cans", 3), skippedDates: ["2027-05-05"] }], { span });
  expect(importInto(household, inMay, march).plan.overruled).toEqual([]);
  expect(importInto(household, { ...inMay, listed: [0] }, march).plan.overruled).toEqual([
    "2027-12-29",
  ]);

  const exact = { ...silent, breaks: [{ from: "2027-12-31", to: "2028-01-03" }] };
  const { plan, after } = importInto(household, exact, march);
  expect(plan.overruled).toEqual(["2027-12-29"]);
  expect(after.breaks.breaks).toContainEqual(expect.objectContaining(YEAR_END));
  expect(collectionsOf(after, "2027-12-29", "2028-01-03", holidays)).toEqual(["2027-12-29 Cans"]);
});

test("a type that would pass 400 dates is said not to fit, and keeps all that it has", () => {
  const listed = (from, count) => ({ name: "Food", rules: [], addedDates: days(from, count) });
  const household = householdOf([listed("2026-04-01", 365)]);
  const district = districtOf([listed("2027-04-01", 366)], { span });
  const { plan, changes } = importInto(household, district, march);
  expect([statuses(plan), changes]).toEqual([["Food doesNotFit"], []]);
});

test("next year's leaflet leaves this year's four rules, moves and slips as they are", () => {
  const cycle = { kind: "biweekly", weekdays: [2], anchorDate: "2027-01-05" };
  const onDays = (...monthDays) =>
    monthDays.map((day) => ({ kind: "monthlyDate", monthDays: [day] }));
  const changes = {
    movedDates: { "2027-03-01": "2027-03-05" },
    slips: { "2027-01-19": { to: "2027-01-26", anchorDate: "2027-01-05" } },
  };
  const household = householdOf([
    { name: "Cans", rules: [cycle, ...onDays(1, 2, 3)], knownUntil: "2027-03-31", ...changes },
  ]);
  const district = districtOf([{ name: "Cans", rules: onDays(5, 6, 7, 8), knownUntil: span.to }], {
    span,
  });
  const { fields } = importInto(household, district, march).after.types[0];
  expect(fields).toMatchObject({ ...changes, knownUntil: span.to });
  expect([fields.rules.length, fields.addedDates, fields.skippedDates]).toEqual([
    8,
    undefined,
    undefined,
  ]);
});

test("unreadable types count towards 30, get no double, and deletes come before creates", () => {
  const household = {
    ...householdOf(Array.from({ length: 29 }, (_, at) => weekly(`Type ${at}`, 1))),
    unreadable: [{ name: "Lunar" }],
  };
  const district = districtOf([weekly("Cans", 2), weekly("Type 0", 2), weekly("Lunar", 3)]);
  const { plan } = importInto(household, district, march);
  expect([statuses(plan)[2], excessOf(plan).types]).toEqual(["Lunar unreadable", 1]);

  const roomy = importInto(household, district, march, ticked(plan.absent[0].key));
  expect(excessOf(roomy.plan).types).toBe(0);
  expect(roomy.changes.map(effectOf)).toEqual(["delete", "update", "create"]);
});

test("a 21st break is said, unless one is older than the calendar", () => {
  const single = (date) => ({ from: date, to: date });
  const district = districtOf([], { breaks: [YEAR_END] });
  const excess = (first) =>
    excessOf(importInto(householdOf([], days(first, 20).map(single)), district, march).plan).breaks;
  expect([excess("2026-03-01"), excess("2026-02-28")]).toEqual([1, 0]);
});

test("a type renamed in the editor to the household's name joins that type", () => {
  const household = householdOf([{ ...weekly("Burnable", 1), note: "Drain" }]);
  const district = districtOf([weekly("赤い袋", 2)]);
  const [{ key, fields }] = importInto(household, district, march).plan.types;
  const entered = new Map([[key, { fields: { ...fields, name: "Burnable" } }]]);
  expect(importInto(household, district, march, { entered }).after.types).toMatchObject([
    { id: "own-0", fields: { ...weekly("Burnable", 2), note: "Drain" } },
  ]);
});

test("a note entered while finishing a line holds, though the household has that type", () => {
  const household = householdOf([{ ...weekly("Glass", 1), note: "Old" }]);
  const fields = { ...household.types[0].fields, ...weekly("Glass", 6), note: "New" };
  const entered = new Map([["problem 0", { fields, details: { note: "New" } }]]);
  const { after } = importInto(household, districtOf([]), march, { entered });
  expect(after.types).toEqual([{ id: "own-0", fields }]);
});

test("a plan is overtaken by the same import elsewhere, and not by another member's note", () => {
  const district = districtOf([weekly("Cans", 2), weekly("Paper", 3)]);
  const { plan, after } = importInto(householdOf([weekly("Cans", 1)]), district, march);
  const noted = householdOf([{ ...weekly("Cans", 1), note: "Rinse" }]);
  expect(isSameOutcome(plan, importInto(noted, district, march).plan)).toBe(true);
  expect(isSameOutcome(plan, importInto(after, district, march).plan)).toBe(false);
});

test("a leaflet that says nothing of holidays leaves the switch alone, and one that does turns it", () => {
  const household = householdOf([{ ...weekly("Cans", 1), skipHolidays: true }]);
  const switchAfter = (district, context = march) =>
    importInto(household, district, context).after.types[0].fields.skipHolidays;
  expect(switchAfter(districtOf([weekly("Cans", 2)], { silentOnHolidays: [0] }))).toBe(true);
  // No holiday is loaded here, so only the switch itself shows the change.
  expect(switchAfter(districtOf([weekly("Cans", 1)]))).toBe(false);

  const dates = districtOf([weekly("Cans", 2)], { span, listed: [0] });
  expect(switchAfter(dates, { ...march, holidays: new Set(["2027-05-03"]) })).toBe(true);
  expect(switchAfter(dates, { ...march, holidays: new Set(["2027-05-04"]) })).toBe(false);
});

test("a move stands or falls with its original day, also across the leaflet's start", () => {
  const importOver = (movedDates) =>
    importInto(
      householdOf([{ ...weekly("Cans", 1), movedDates }]),
      districtOf([weekly("Cans", 3)], { span }),
      march,
    );
  const around = ({ after }) => collectionsOf(after, "2027-03-29", "2027-04-07", holidays);
  const broughtForward = importOver({ "2027-04-05": "2027-03-31" });
  expect(around(broughtForward)).toEqual(["2027-03-29 Cans", "2027-04-07 Cans"]);
  expect(broughtForward.plan.types[0].replacedOneOffs).toEqual(["2027-03-31"]);
  const putOff = importOver({ "2027-03-29": "2027-04-02" });
  expect(around(putOff)).toEqual(["2027-04-02 Cans", "2027-04-07 Cans"]);
});

test("the start can be brought forward for patterns, and put off for all", () => {
  const cycle = { kind: "biweekly", weekdays: [5], anchorDate: "2027-04-09" };
  const district = districtOf(
    [
      { name: "Cans", rules: [{ kind: "weekly", weekdays: [4], from: span.from }] },
      { name: "Glass", rules: [cycle] },
      { name: "Oil", rules: [], addedDates: ["2027-04-03", "2027-05-08"] },
    ],
    { span },
  );
  const oil = { name: "Oil", rules: [], addedDates: ["2027-03-13"] };
  const household = householdOf([weekly("Cans", 1), oil]);
  const from = (start) => importInto(household, district, march, { start }).after;
  expect(collectionsOf(from(march.today), "2027-03-08", "2027-03-15", holidays)).toEqual([
    "2027-03-08 Cans",
    "2027-03-11 Cans",
    "2027-03-12 Glass",
    "2027-03-13 Oil",
  ]);
  expect(collectionsOf(from("2027-04-10"), "2027-04-01", "2027-04-15", holidays)).toEqual([
    "2027-04-05 Cans",
    "2027-04-15 Cans",
  ]);
});

test("after a move, nothing of the old schedule is left, unless nothing takes its place", () => {
  const household = householdOf(
    [{ ...weekly("Cans", 1), note: "By the old shop" }, weekly("Glass", 2)],
    [YEAR_END, { from: "08-13", to: "08-15" }],
  );
  const district = districtOf([weekly("Cans", 3)], { breaks: [{ from: "12-31", to: "01-02" }] });
  const { plan, after } = importInto(household, district, march, { replacesAll: true });
  const fresh = importInto(householdOf(), district, march).after;
  expect(after.types.map(({ fields }) => fields)).toEqual(fresh.types.map(({ fields }) => fields));
  expect(after.breaks).toEqual(fresh.breaks);

  const ticks = new Map([[plan.types[0].key, false]]);
  expect(importInto(household, district, march, { replacesAll: true, ticks }).changes).toEqual([]);
});

test("when little was understood nothing is ticked, and a draft cannot be", () => {
  const doubtful = districtOf([weekly("Cans", 3)], {
    breaks: [YEAR_END],
    isLittleUnderstood: true,
  });
  const saved = (district, choices) => importInto(householdOf(), district, march, choices).changes;
  expect(saved(doubtful)).toEqual([]);
  expect(saved(doubtful, ticked("type 0"))).toHaveLength(1);

  const draft = { ...doubtful, problems: [{ line: 1, text: "", code: "calendar_not_read" }] };
  expect(saved(draft, ticked("type 0"))).toEqual([]);
  const [{ fields }] = importInto(householdOf(), draft, march).plan.types;
  expect(saved(draft, { entered: new Map([["type 0", { fields }]]) })).toHaveLength(1);
});

test("the leaflet's time fills an empty one, and a new type without one takes the usual", () => {
  const at = (putOutBy, name) => ({ ...weekly(name, 1), putOutBy });
  const household = householdOf([at("07:30", "Cans"), weekly("Glass", 1)]);
  const district = districtOf([
    at("08:00", "Cans"),
    at("08:00", "Glass"),
    at("08:00", "Paper"),
    weekly("Oil", 1),
  ]);
  const { types } = importInto(household, district, march).after;
  expect(types.map(({ fields }) => fields.putOutBy)).toEqual(["07:30", "08:00", "08:00", "07:30"]);
});

test("a corrected list that stops a day sooner is the same year's, so the old days do not return", () => {
  const household = householdOf([{ ...weekly("Cans", 3), knownUntil: "2027-03-31" }]);
  const types = [weekly("Cans", 2), weekly("Paper", 1)];
  const district = districtOf(
    types.map((type) => ({ ...type, knownUntil: "2027-03-30" })),
    { span: { from: "2026-04-01", to: "2027-03-30" } },
  );
  const { plan, after } = importInto(household, district, march);
  const later = ["2027-03-31", "2027-04-30", holidays];
  expect(collectionsOf(after, ...later)).toEqual(collectionsOf(householdOf(types), ...later));
  expect(plan.isSuperseded).toBe(false);
});
