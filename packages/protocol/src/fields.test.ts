import { expect, test } from "vitest";

import { changedKeys, mergeFields } from ".";

const cans = { name: "Cans", note: "Rinse", rules: [{ kind: "weekly", weekdays: [1] }] };

test("order of keys, undefined values and empty date lists are no change", () => {
  const same = {
    rules: [{ weekdays: [1], kind: "weekly", from: undefined }],
    note: "Rinse",
    name: "Cans",
    addedDates: [],
    skippedDates: undefined,
  };
  expect(changedKeys(cans, same)).toEqual([]);
});

test("a merge takes only the named keys, and can clear one", () => {
  const edited = { name: "Tins", rules: [] };
  expect(changedKeys(cans, edited)).toEqual(["name", "note", "rules"]);
  expect(mergeFields(cans, edited, ["note"])).toEqual({ name: "Cans", rules: cans.rules });
});

test("one-off dates merge date by date, and none ends up in both lists", () => {
  const theirs = { ...cans, addedDates: ["2027-03-02", "2027-03-09"] };
  const mine = { ...cans, addedDates: ["2027-01-05"], skippedDates: ["2027-03-09"] };
  expect(mergeFields(theirs, mine, changedKeys(cans, mine))).toEqual({
    ...cans,
    addedDates: ["2027-01-05", "2027-03-02"],
    skippedDates: ["2027-03-09"],
  });
});

test("breaks merge by the month in which they end, and two answers for New Year meet", () => {
  const setting = (...breaks) => ({ breaks: breaks.map(([from, to]) => ({ from, to })) });
  const [summer, yearEnd] = [
    ["2027-08-13", "2027-08-15"],
    ["12-31", "01-03"],
  ];
  const removal = changedKeys(setting(summer), setting());
  expect(mergeFields(setting(yearEnd, summer), setting(), removal)).toEqual(setting(yearEnd));
  expect(mergeFields(setting(summer), setting(), removal)).toEqual(setting());
  expect(changedKeys(setting(), setting(["2027-12-29", "2027-12-31"]))).toEqual(
    changedKeys(setting(), setting(yearEnd)),
  );
});
