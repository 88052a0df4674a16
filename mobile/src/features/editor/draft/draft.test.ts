import { NO_BREAKS, changedKeys } from "@garbage/protocol";
import {
  TYPE_COLORS,
  fieldErrorsOf,
  garbageTypeSchema,
  occurrencesBetween,
  plusDays,
} from "@garbage/recurrence";
import { expect, test } from "vitest";

import {
  draftOf,
  duplicateOf,
  earlierDaysOf,
  editedFields,
  inputOf,
  scheduleOf,
  withSchedule,
} from "./draft";
import { biweeklyWeekdays, cardOf, ruleInputOf, withLimits, withPattern } from "./rule-draft";
import { cardWithRoom, hasTooManyCards, splitOn, withCard, withoutCard } from "./rule-list";
import { openQuestions } from "./stranded";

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
  "moves, slips, new days and an end": {
    rules: [
      { kind: "biweekly", weekdays: [2], anchorDate: "2027-01-05", until: "2027-03-31" },
      weekly(3, { from: "2027-04-01", takesOver: true }),
    ],
    movedDates: { "2027-01-19": "2027-01-20" },
    slips: { "2027-02-02": { to: "2027-02-09", anchorDate: "2027-01-05" } },
    knownUntil: "2028-03-31",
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

function reopenedWithNewDays(old) {
  const [before, after] = splitOn(cardOf(old), "2027-04-01");
  const rules = [before, withPattern(after, "weekly", { weekdays: [4] })];
  return draftOf(saved(typeWith({}), { ...draftOf(typeWith({})), rules })).rules;
}

test("removing saved new days takes the change back, unless the old end was set by hand since", () => {
  const old = weekly(3, { until: "2028-01-01" });
  const cards = reopenedWithNewDays(old);
  expect(withoutCard(cards, cards[1]).map(ruleInputOf)).toEqual([old]);
  const byHand = withCard(cards, withLimits(cards[0], { until: "2027-02-28" }));
  expect(withoutCard(byHand, byHand[1]).map(ruleInputOf)).toEqual([
    weekly(3, { until: "2027-02-28" }),
  ]);
});

test("the old days' end follows the start of the new ones, also through a blank date", () => {
  const cards = ["", "2027-05-01"].reduce(
    (list, from) => withCard(list, withLimits(list[1], { from })),
    reopenedWithNewDays(weekly(3)),
  );
  expect(cards.map(ruleInputOf)).toEqual([
    weekly(3, { until: "2027-04-30" }),
    weekly(4, { from: "2027-05-01", takesOver: true }),
  ]);
});

test("four rules may be in force on any one day", () => {
  const four = (limits) => [1, 2, 3, 4].map((day) => cardOf(weekly(day, limits)));
  expect(cardWithRoom(four())).toBeUndefined();
  expect(cardWithRoom(four().slice(1)).limits.from).toBeUndefined();
  expect(cardWithRoom(four({ until: "2026-03-31" })).limits.from).toBe("2026-04-01");
  expect(hasTooManyCards(four().flatMap((card) => splitOn(card, "2027-04-01")))).toBe(false);
  expect(hasTooManyCards([...four(), cardOf(weekly(5))])).toBe(true);
});

test.each([
  ["move", { rules: [weekly(2)], movedDates: { "2027-01-12": "2027-01-13" } }],
  [
    "slip",
    {
      rules: [{ kind: "biweekly", weekdays: [2], anchorDate: "2026-12-29" }],
      slips: { "2027-01-12": { to: "2027-01-13", anchorDate: "2026-12-29" } },
    },
  ],
])("a pattern that strands a %s asks, and the preview shows what Save keeps", (_, fields) => {
  const base = typeWith(fields);
  const opened = draftOf(base);
  const changed = (answer) => ({
    ...opened,
    rules: [cardOf(weekly(5))],
    answers: answer ? { "2027-01-12": answer } : {},
  });
  const questionsOf = (draft) =>
    openQuestions(
      earlierDaysOf(draft),
      scheduleOf(draft, NO_BREAKS),
      draft.answers,
      TODAY,
      new Set(),
    );
  const week = (schedule) => occurrencesBetween(schedule, "2027-01-10", "2027-01-16", new Set());

  expect(questionsOf(changed())).toEqual([{ from: "2027-01-12", to: "2027-01-13" }]);
  expect(week(scheduleOf(changed(), NO_BREAKS))).toEqual(["2027-01-15"]);
  for (const [answer, dates] of [
    ["keep", ["2027-01-13", "2027-01-15"]],
    ["drop", ["2027-01-15"]],
  ]) {
    expect(questionsOf(changed(answer))).toEqual([]);
    expect(week(scheduleOf(changed(answer), NO_BREAKS))).toEqual(dates);
    expect(week(saved(base, changed(answer)))).toEqual(dates);
    expect(changedKeys(base, saved(base, { ...changed(answer), rules: opened.rules }))).toEqual([]);
  }
});

test("days from the year view take the place of a blank card, which comes back when they go", () => {
  const blank = draftOf({ color: TYPE_COLORS[0] });
  const picked = withSchedule(blank, { ...scheduleOf(blank, NO_BREAKS), addedDates: [TODAY] });
  expect(inputOf(picked)).toMatchObject({ rules: [], addedDates: [TODAY] });
  expect(inputOf(withSchedule(picked, scheduleOf(blank, NO_BREAKS)))).toEqual(inputOf(blank));
});

test("a field that the form does not know is saved as it was", () => {
  const base = typeWith({ bag: "yellow" });
  expect(saved(base, { ...draftOf(base), name: "Cans" })).toEqual({ ...base, name: "Cans" });
});
