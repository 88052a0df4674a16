import { NO_BREAKS } from "@garbage/protocol";
import { expect, test } from "vitest";

import { asksYearEnd, leafletEndsToCompare, returnAfterLater, runningOut } from "./prompts";

test.each([
  ["2027-01-04", "2027-12-01"],
  ["2027-11-30", "2027-12-01"],
  ["2027-12-01", "2027-12-08"],
  ["2027-12-25", "2027-12-28"],
  ["2027-12-28", "2028-12-01"],
  ["2028-01-02", "2028-12-01"],
])("after Later on %s, the card returns on %s", (today, back) => {
  const yearEndFrom = returnAfterLater(today);
  expect(yearEndFrom).toBe(back);
  expect(asksYearEnd(NO_BREAKS, { yearEndFrom }, today)).toBe(false);
  expect(asksYearEnd(NO_BREAKS, { yearEndFrom }, back)).toBe(true);
});

test("only an answer for the coming New Year ends the question", () => {
  const asks = (setting, today) => asksYearEnd({ ...NO_BREAKS, ...setting }, {}, today);
  expect(asks({ breaks: [{ from: "08-13", to: "08-15" }] }, "2027-06-01")).toBe(true);
  expect(asks({ breaks: [{ from: "01-01", to: "01-03" }] }, "2027-12-01")).toBe(false);
  expect(asks({ collectsAtNewYear: true }, "2027-12-01")).toBe(false);
  const once = { breaks: [{ from: "2026-12-30", to: "2027-01-03" }] };
  expect(
    ["2026-12-01", "2027-01-04", "2027-11-30", "2027-12-01"].map((day) => asks(once, day)),
  ).toEqual([false, false, false, true]);
});

const knownUntil = "2027-03-31";
const TYPES = [
  { id: "weekly", rules: [{ kind: "weekly", weekdays: [1] }], knownUntil },
  { id: "cans", rules: [], addedDates: ["2027-02-06"], knownUntil },
  { id: "sofa", rules: [], addedDates: ["2027-03-27"] },
];

test("the new leaflet is asked for from a month before the old one ends, and never for a booking", () => {
  const asked = (today) => runningOut(TYPES, today).map(({ id }) => id);
  expect(["2027-02-28", "2027-03-01", "2029-01-01"].map(asked)).toEqual([[], ["cans"], ["cans"]]);
});

test("a pattern that goes on past its leaflet is mentioned once", () => {
  expect(leafletEndsToCompare(TYPES, {}, "2027-02-28")).toEqual([]);
  const endingsSeen = leafletEndsToCompare(TYPES, {}, "2027-04-01");
  expect(endingsSeen).toEqual([knownUntil]);
  expect(leafletEndsToCompare(TYPES, { endingsSeen }, "2027-04-02")).toEqual([]);
});
