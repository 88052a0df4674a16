import { changedKeys } from "@garbage/protocol";
import {
  TYPE_COLORS,
  fieldErrorsOf,
  garbageTypeSchema,
  occurrencesBetween,
  plusDays,
} from "@garbage/recurrence";
import { expect, test } from "vitest";

import { changesOf } from "./date-changes";
import { draftOf, duplicateOf, editedFields, hasRoomForRule, inputOf, withRoomMade } from "./draft";
import {
  biweeklyWeekdays,
  blankCard,
  cardOf,
  ruleInputOf,
  splitOn,
  withLimits,
  withPattern,
  withoutCard,
} from "./rule-draft";

const TODAY = "2027-01-06";
const weekly = (weekday, limits) => ({ kind: "weekly", weekdays: [weekday], ...limits });
const typeWith = (fields) => ({
  name: "Mixed",
  color: TYPE_COLORS[5],
  skipHolidays: false,
  rules: [weekly(1)],
  ...fields,
});
const days = (first, count) => Array.from({ length: count }, (_, day) => plusDays(first, day));
const saved = (base, draft) => editedFields(base, draft, garbageTypeSchema.parse(inputOf(draft)));

const TIDY = {
  "every pattern": {
    note: "Rinse",
    skipHolidays: true,
    rules: [
      { kind: "biweekly", weekdays: [0], anchorDate: "2027-01-03" },
      { kind: "nthWeekday", nthPairs: [{ n: 5, weekday: 6 }] },
      { kind: "monthlyDate", monthDays: [31] },
      { kind: "weekly", weekdays: [0, 6] },
    ],
  },
  "every limit and list": {
    rules: [
      {
        kind: "biweekly",
        weekdays: [0],
        anchorDate: "2020-01-05",
        everyWeeks: 3,
        until: "2021-01-01",
      },
      { kind: "nthWeekday", nthPairs: [{ n: -1, weekday: 6 }], months: [4, 5], from: "2027-04-01" },
    ],
    addedDates: ["2019-05-01", "2027-02-02"],
    skippedDates: ["2019-05-02"],
  },
  "400 dates and no rule": { rules: [], addedDates: days("2025-01-01", 400) },
};

const UNTIDY = {
  "empty values": { note: "", addedDates: [], skippedDates: [] },
  "text and a colour that the schema would tidy": {
    name: " か\u3099み ",
    note: "a\r\nb",
    color: TYPE_COLORS[0].toLowerCase(),
  },
  "unsorted values and stated defaults": {
    rules: [
      { kind: "weekly", weekdays: [4, 1, 1], months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
      { kind: "biweekly", weekdays: [0], anchorDate: "2027-01-03", everyWeeks: 2 },
    ],
  },
};

test.each(Object.entries(TIDY))("the form holds all of a type with %s", (_, fields) => {
  const type = typeWith(fields);
  expect(garbageTypeSchema.parse(inputOf(draftOf(type)))).toMatchObject(type);
});

test.each(Object.entries({ ...TIDY, ...UNTIDY }))(
  "only what was touched changes, with %s",
  (_, fields) => {
    const base = typeWith(fields);
    const draft = draftOf(base);
    expect(changedKeys(base, saved(base, draft))).toEqual([]);
    const edited = saved(base, { ...draft, skipHolidays: !base.skipHolidays });
    expect(changedKeys(base, edited)).toEqual(["skipHolidays"]);
  },
);

test("an unknown colour is an error, and choosing one changes nothing else", () => {
  const base = typeWith({ color: "#123456", name: " Cans" });
  const draft = draftOf(base);
  expect(fieldErrorsOf(garbageTypeSchema.safeParse(inputOf(draft)).error)).toEqual([
    { path: "color", code: "unknown_color" },
  ]);
  expect(changedKeys(base, saved(base, { ...draft, color: TYPE_COLORS[1] }))).toEqual(["color"]);
});

test("a half-filled type opens with what it has, and lacks only the rest", () => {
  const rules = [{ kind: "biweekly", weekdays: [6], anchorDate: undefined }];
  const input = inputOf(draftOf({ name: "Paper", color: TYPE_COLORS[0], rules }));
  expect(input.rules).toMatchObject([{ kind: "biweekly", weekdays: [6] }]);
  expect(fieldErrorsOf(garbageTypeSchema.safeParse(input).error)).toEqual([
    { path: "rules.0.anchorDate", code: "required" },
  ]);
});

test("a duplicate has the same days, and nothing else of the original", () => {
  const type = typeWith({ ...TIDY["every limit and list"], note: "Rinse", skipHolidays: true });
  expect(inputOf(duplicateOf(type, TYPE_COLORS[0]))).toEqual({
    ...type,
    name: "",
    note: "",
    color: TYPE_COLORS[0],
  });
});

test("the weekday follows the start date only until one is chosen", () => {
  expect(biweeklyWeekdays({ weekdays: [], anchorDate: "2027-01-12" })).toEqual([2]);
  expect(biweeklyWeekdays({ weekdays: [0], anchorDate: "2027-01-12" })).toEqual([0]);
  expect(biweeklyWeekdays({ weekdays: [], anchorDate: "0002-01-12" })).toEqual([]);
});

test("new days from a date alter no day before it, and keep the rule's limits", () => {
  const old = weekly(3, { months: [3, 4], until: "2027-04-10" });
  const [before, after] = splitOn(cardOf(old), "2027-04-01");
  const rules = [before, withPattern(after, "weekly", { weekdays: [4] })].map(ruleInputOf);
  expect(
    occurrencesBetween({ rules, skipHolidays: false }, "2027-03-20", "2028-12-31", new Set()),
  ).toEqual(["2027-03-24", "2027-03-31", "2027-04-01", "2027-04-08"]);
});

test("removing the new days takes the change back, unless the old end was set by hand since", () => {
  const old = weekly(3, { until: "2028-01-01" });
  const [before, after] = splitOn(cardOf(old), "2027-04-01");
  expect(withoutCard([before, after], after).map(ruleInputOf)).toEqual([old]);
  const byHand = withLimits(before, { until: "2027-02-28" });
  expect(withoutCard([byHand, after], after)).toEqual([byHand]);
});

test("what is long past goes only when a limit is in the way", () => {
  const rules = [
    weekly(1, { until: "2025-12-31" }),
    weekly(2, { until: "2026-01-01" }),
    weekly(3),
    weekly(4),
  ];
  const full = draftOf(typeWith({ rules, addedDates: days("2025-12-30", 400) }));
  expect(withRoomMade(full, TODAY)).toBe(full);
  expect(hasRoomForRule(full, TODAY)).toBe(true);
  expect(hasRoomForRule(full, "2026-12-31")).toBe(false);

  const card = blankCard();
  expect(withRoomMade({ ...full, rules: [...full.rules, card] }, TODAY).rules).toEqual([
    ...full.rules.slice(1),
    card,
  ]);
  const oneMore = { ...full, addedDates: [...full.addedDates, "2028-01-01"] };
  expect(withRoomMade(oneMore, TODAY).addedDates).toEqual(oneMore.addedDates.slice(2));
});

test("changes are listed with contradictions first and the past last", () => {
  const lists = {
    addedDates: ["2026-03-01", "2027-01-06", "2027-09-01"],
    skippedDates: ["2026-12-01", "2027-02-01", "2027-09-01"],
  };
  expect(changesOf(lists, ["addedDates", "skippedDates"], TODAY).map(({ date }) => date)).toEqual([
    "2027-09-01",
    "2027-09-01",
    "2027-01-06",
    "2027-02-01",
    "2026-12-01",
    "2026-03-01",
  ]);
});
