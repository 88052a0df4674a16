import { NO_BREAKS } from "@garbage/protocol";
import { expect, test } from "vitest";

import { asksYearEnd, endingsNear, endingsToAsk, returnAfterLater } from "./prompts";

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

test("one leaflet is asked for once, from a month before its first last date", () => {
  const listed = (id, ...addedDates) => ({ id, rules: [], skipHolidays: false, addedDates });
  const weekly = { id: "weekly", rules: [{ kind: "weekly", weekdays: [1] }], skipHolidays: false };
  const types = [
    weekly,
    listed("cans", "2027-03-06"),
    listed("paper", "2027-03-27"),
    listed("old", "2026-03-01"),
  ];
  const near = (today, all = types) => endingsNear(all, { dates: new Set() }, today);
  const asked = (today, prompts = {}, all = types) =>
    endingsToAsk(near(today, all), prompts, today).map(({ type }) => type.id);

  expect(asked("2027-02-02")).toEqual([]);
  expect(asked("2027-02-06")).toEqual(["cans"]);
  expect(asked("2027-04-10")).toEqual(["cans", "paper"]);
  const seen = { endingsSeen: near("2027-02-06").map(({ key }) => key) };
  expect(asked("2027-03-20", seen)).toEqual([]);
  expect(asked("2028-02-10", seen, [listed("cans", "2028-03-04")])).toEqual(["cans"]);
});
