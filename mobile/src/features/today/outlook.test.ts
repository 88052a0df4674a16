import { expect, test } from "vitest";

import { en } from "@/lib/messages/en";

import { outlookAt } from "./outlook";

const WEDNESDAY = "2027-01-06";
const weekly = (name, weekdays, more) => ({ name, rules: [{ kind: "weekly", weekdays }], ...more });
const listed = (name, ...addedDates) => ({ name, rules: [], addedDates });
const at = (time, types, today = WEDNESDAY) =>
  outlookAt(today, time, types, { dates: new Set(), byDate: new Map() }, en);
const names = (types) => types.map(({ name }) => name).join(" ");
const rows = (days) => days.map(({ date, due }) => `${date.slice(5)} ${names(due)}`);

test.each([
  ["08:00", "", "01-06"],
  ["08:01", "Cans", "01-06"],
  ["11:59", "Cans", "01-06"],
  ["12:00", "Cans Paper", "01-06"],
  ["22:01", "Cans Paper Night", "01-07"],
])("at %s, what is over is “%s”, and %s leads", (time, over, leading) => {
  const outlook = at(time, [
    weekly("Cans", [3, 4], { putOutBy: "08:00" }),
    weekly("Paper", [3]),
    weekly("Night", [3], { putOutBy: "22:00" }),
  ]);
  expect(names(outlook.today.over)).toBe(over);
  expect(outlook.leading.date.slice(5)).toBe(leading);
  expect(outlook.today.sharedTime).toBeUndefined();
  expect(outlook.tomorrow).toMatchObject({ over: [], sharedTime: "08:00" });
});

test("an empty day leads until noon, and the next collection is named once", () => {
  const next = (time) => {
    const { today, tomorrow } = at(time, [weekly("Cans", [5])]);
    return [today.nextCollection, tomorrow.nextCollection];
  };
  expect(next("11:59")).toEqual(["Next collection: Fri, Jan 8", undefined]);
  expect(next("12:00")).toEqual([undefined, "Next collection: Fri, Jan 8"]);
});

test("the year-end break is not asked about once the day's collection is over", () => {
  const check = (time) => at(time, [weekly("Cans", [5])], "2027-12-31").today.yearEndCheck;
  expect(["06:30", "21:30"].map(check)).toEqual(["Check the year-end break", undefined]);
});

const FOUR = [
  weekly("Burn", [1, 4]),
  weekly("Plastic", [3]),
  weekly("Cans", [2]),
  weekly("Glass", [2]),
];

test("Coming up has a row for each day, leaves none out, and ends once each type has had its turn", () => {
  const { comingUp, furtherAhead } = at("06:30", FOUR);
  expect(rows(comingUp)).toEqual(["01-11 Burn", "01-12 Cans Glass"]);
  expect(furtherAhead).toEqual([]);
  expect(rows(at("06:30", [weekly("Plastic", [3])]).comingUp)).toEqual(["01-13 Plastic"]);
  expect(at("06:30", [listed("Sofa", WEDNESDAY)]).comingUp).toEqual([]);
});

test("past a week, only a rare type's day is listed, with all that goes out on it", () => {
  const { comingUp, furtherAhead } = at("06:30", [...FOUR, listed("Metal", "2027-02-01")]);
  expect(rows(comingUp)).toEqual(["01-11 Burn", "01-12 Cans Glass", "01-13 Plastic"]);
  expect(rows(furtherAhead)).toEqual(["02-01 Burn Metal"]);
});

test("a coming day says which types are not known on it", () => {
  const runsOut = { ...listed("金属", "2026-12-01"), knownUntil: "2027-01-11" };
  expect(at("06:30", [...FOUR, runsOut]).comingUp.map(({ remarks }) => remarks)).toEqual([
    [],
    ["Dates not known: 金属 (Metal)"],
  ]);
});
