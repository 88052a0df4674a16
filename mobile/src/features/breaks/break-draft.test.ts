import { expect, test } from "vitest";

import { inOrder, withEdit } from "@/lib/dates/break-list";

import { breakOf, draftOf, problemOf, withDay } from "./break-draft";

const yearEnd = { from: "12-31", to: "01-03" };
const summer = { from: "08-13", to: "08-15" };

test.each([
  [yearEnd, "2027-01-02", "2026-12-31", "2027-01-03"],
  [yearEnd, "2027-01-04", "2027-12-31", "2028-01-03"],
  [{ from: "02-20", to: "02-29" }, "2029-01-01", "2032-02-20", "2032-02-29"],
  [{ from: "2020-05-01", to: "2020-05-01" }, "2027-01-01", "2020-05-01", "2020-05-01"],
])("%j opens on %s at its next turn, and saves as it was", (period, today, from, to) => {
  const draft = draftOf(period, today);
  expect([draft.from, draft.to, problemOf(draft), breakOf(draft)]).toEqual([
    from,
    to,
    undefined,
    period,
  ]);
});

test("a tap near a break stretches it, and one far from it starts over", () => {
  const draft = draftOf(yearEnd, "2027-06-01");
  const after = (date) => breakOf(withDay(draft, "from", date));
  expect(after("2027-12-29")).toEqual({ from: "12-29", to: "01-03" });
  expect(after("2027-08-13")).toEqual({ from: "08-13", to: "08-13" });
  expect(after("2028-01-04")).toEqual({ from: "12-31", to: "01-04" });
  expect(after("2028-01-25")).toEqual({ from: "01-25", to: "01-25" });
});

test.each([
  ["", "", true, { at: "from", code: "required" }],
  ["2027-08-15", "2027-08-13", true, { at: "to", code: "endBeforeStart" }],
  ["2027-08-15", "2027-08-13", false, { at: "to", code: "endBeforeStart" }],
  ["2026-12-29", "2028-01-03", true, { at: "to", code: "wholeYear" }],
  ["2026-12-29", "2028-01-03", false, undefined],
  ["2099-12-29", "2100-01-03", false, { at: "to", code: "outOfRange" }],
])("%s to %s, yearly %s: %j", (from, to, yearly, problem) => {
  expect(problemOf({ from, to, yearly })).toEqual(problem);
});

test("an edit keeps the other breaks, lists none twice, and takes back that collection goes on", () => {
  const edit = (change) => withEdit({ breaks: [summer], collectsAtNewYear: true }, change);
  expect(edit({ next: summer })).toMatchObject({ breaks: [summer], collectsAtNewYear: true });
  expect(edit({ next: yearEnd })).toMatchObject({
    breaks: [summer, yearEnd],
    collectsAtNewYear: false,
  });
  expect(edit({ old: summer, next: yearEnd }).breaks).toMatchObject([yearEnd]);
  expect(edit({ old: summer }).breaks).toEqual([]);
  const over = { from: "2027-05-01", to: "2027-05-02" };
  expect(inOrder([over, yearEnd, summer], "2027-06-01")).toEqual([summer, yearEnd, over]);
});
