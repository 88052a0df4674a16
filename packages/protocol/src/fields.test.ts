import { expect, test } from "vitest";

import { changedKeys, mergeFields, withBreakIds } from ".";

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

const setting = (...breaks) =>
  withBreakIds({ breaks: breaks.map(([from, to]) => ({ from, to })), collectsAtNewYear: false });
const YEAR_END = ["12-31", "01-03"];

test("each break merges by itself, and keeps its id when its dates change", () => {
  const january = setting(["01-25", "01-25"]);
  expect(mergeFields(setting(YEAR_END), january, changedKeys(setting(), january))).toEqual(
    setting(YEAR_END, ["01-25", "01-25"]),
  );
  const longer = { ...january, breaks: [{ ...january.breaks[0], to: "02-02" }] };
  expect(changedKeys(january, longer)).toEqual([`break:${january.breaks[0].id}`]);
});

test("every answer about New Year changes the same key", () => {
  const answers = [
    setting(YEAR_END),
    setting(["2027-12-29", "2027-12-31"]),
    { breaks: [], collectsAtNewYear: true },
  ];
  for (const answer of answers) {
    expect(changedKeys(setting(), answer)).toEqual(["newYear"]);
    for (const other of answers) expect(mergeFields(other, answer, ["newYear"])).toEqual(answer);
  }
});

test("last year's break stays when this year's is answered", () => {
  const last = setting(["2026-12-30", "2027-01-03"]);
  const answers = [
    { collectsAtNewYear: true },
    { breaks: [...last.breaks, { from: "2027-12-30", to: "2028-01-03" }] },
  ];
  for (const answer of answers) {
    const next = { ...last, ...answer };
    const merged = mergeFields(last, next, changedKeys(last, next));
    expect(merged.breaks.map(({ from }) => from).sort()).toEqual(
      next.breaks.map(({ from }) => from),
    );
    expect(merged.collectsAtNewYear).toBe(next.collectsAtNewYear);
  }
});
