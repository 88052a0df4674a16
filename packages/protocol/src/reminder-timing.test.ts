import { expect, test } from "vitest";

import { DEFAULT_REMINDER, slotsAfter } from ".";

const BOTH = { ...DEFAULT_REMINDER, enabled: true, eveningEnabled: true };

function next(count, setting, now, zone = "Asia/Tokyo") {
  const slots = slotsAfter(setting, zone, Date.parse(now));
  return Array.from({ length: count }, () => slots.next().value).map(({ kind, date, at }) =>
    [new Date(at).toISOString().slice(5, 16), kind, date].join(" "),
  );
}

test("the evening reminder is about the next day, also across New Year", () => {
  expect(next(3, BOTH, "2027-12-31T07:00+09:00")).toEqual([
    "12-31T11:00 evening 2028-01-01",
    "12-31T22:00 daily 2028-01-01",
    "01-01T11:00 evening 2028-01-02",
  ]);
});

test("slots come in the order of their times, and two at one time are both kept", () => {
  expect(next(2, { ...BOTH, time: "21:00" }, "2027-01-06T06:00+09:00")).toEqual([
    "01-06T11:00 evening 2027-01-07",
    "01-06T12:00 daily 2027-01-06",
  ]);
  expect(next(2, { ...BOTH, time: "20:00" }, "2027-01-06T06:00+09:00")).toEqual([
    "01-06T11:00 daily 2027-01-06",
    "01-06T11:00 evening 2027-01-07",
  ]);
});

test("a reminder that is off has no slots", () => {
  expect([...slotsAfter(DEFAULT_REMINDER, "Asia/Tokyo", 0)]).toEqual([]);
  expect(next(2, { ...BOTH, enabled: false }, "2027-01-06T06:00+09:00")).toEqual([
    "01-06T11:00 evening 2027-01-07",
    "01-07T11:00 evening 2027-01-08",
  ]);
});

test("the time follows the household's change to summer time", () => {
  expect(next(2, { ...BOTH, enabled: false }, "2027-03-27T12:00Z", "Europe/Paris")).toEqual([
    "03-27T19:00 evening 2027-03-28",
    "03-28T18:00 evening 2027-03-29",
  ]);
});
