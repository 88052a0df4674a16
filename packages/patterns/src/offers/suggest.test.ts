import { summarize } from "@garbage/recurrence";
import { describe, expect, it } from "vitest";

import {
  CONTEXT,
  HOLIDAYS,
  cycle,
  datesOf,
  days,
  nth,
  scheduleOf,
  stored,
  weekly,
} from "../../test/helpers";
import { startCopy, tapDay } from "./copy";
import { withBreak } from "./new-year-break";
import { decline, suggest } from "./suggest";

const tapping = (copy, list) =>
  days(list).reduce((tapped, date) => tapDay(tapped, date, HOLIDAYS).fields, copy);
const copyOf = (fields, list) => tapping(startCopy(scheduleOf(fields)), list);
const after = (fields, list, context = {}) =>
  suggest(copyOf(fields, list), { ...CONTEXT, ...context });

const titleOf = ({ account }) => (account.rules ? summarize(account.rules, "en") : account.kind);
const said = (suggestion) =>
  suggestion && [
    titleOf(suggestion.offer),
    ...(suggestion.rival ? [titleOf(suggestion.rival.offer), suggestion.rival.date] : []),
  ];

describe("the first taps", () => {
  it.each([
    ["04-07", ["Every Wed"]],
    ["04-01 04-05 04-08", ["Mon & Thu"]],
    ["04-14 04-28", ["2nd & 4th Wed", "Every other Wed", "2027-07-07"]],
    ["04-14 04-28 05-12 05-26", ["2nd & 4th Wed", "Every other Wed", "2027-07-07"]],
    ["04-09 04-23 05-14", ["2nd & 4th Fri"]],
    ["04-09 04-23 05-07", ["Every other Fri"]],
    ["04-30 05-28", ["Last Fri"]],
    ["04-05 04-20 05-05", ["5th & 20th of the month"]],
    ["04-14 06-09", ["2nd Wed, even months", "Every 4 weeks on Wed, even months", "2027-08-04"]],
    ["04-14", undefined],
    ["04-01 04-05 04-09", undefined],
    ["04-08 04-22 05-11 05-26 06-12", undefined],
  ])("%s suggest %j", (list, expected) => {
    expect(said(after({}, list))).toEqual(expected);
  });

  it("fill in nothing by themselves, and can all be taken back", () => {
    expect(datesOf(copyOf({}, "04-07 04-14").schedule)).toEqual(days("04-07 04-14"));
    expect(datesOf(copyOf({}, "04-07 04-07").schedule)).toEqual([]);
    expect(said(after({}, "04-07 12-04 12-04"))).toEqual(["Every Wed"]);
  });

  it("follow an offer of the last type's days, which is never a one-time pickup", () => {
    const others = [
      { ...scheduleOf({ rules: [weekly(3)] }), name: "Cans" },
      { ...scheduleOf({ addedDates: days("06-09") }), name: "Sofa" },
    ];
    const { offer } = suggest(startCopy(scheduleOf({})), { ...CONTEXT, others });
    expect(offer.account).toEqual({ kind: "sameDays", name: "Cans" });
  });

  it("bring up holidays once one has been left out", () => {
    expect(after({}, "04-05 04-12 04-19 04-26 05-10").offer.account).toMatchObject({
      rules: [weekly(1)],
      skipHolidays: true,
    });
  });

  it("lead to a question about a later day, if the two differ on one", () => {
    expect(after({}, "01-12 01-26").rival.date).toBe("2027-04-07");
    expect(after({}, "10-08 10-22").rival.date).toBe("2027-11-05");
  });

  it("may start today, in the middle of a month", () => {
    expect(said(after({}, "10-20 10-27", { today: "2027-10-18" }))).toEqual(["Every Wed"]);
  });

  it("may be the whole year of a pattern that changes", () => {
    const rules = [
      { ...nth([2, 4], 5), until: "2027-06-30" },
      { ...weekly(5), from: "2027-07-01", takesOver: true },
    ];
    const { offer } = suggest(startCopy(scheduleOf({ addedDates: datesOf({ rules }) })), CONTEXT);
    expect(stored(offer.taken.schedule)).toMatchObject({ rules, addedDates: [] });
  });

  it("are matched against the other types, and none are needed for the last of those", () => {
    const glass = scheduleOf({
      name: "Glass",
      addedDates: days("04-17 05-11"),
      knownUntil: "2028-03-31",
    });
    const others = [glass, scheduleOf({ name: "Paper", rules: [weekly(1)] })];
    expect(suggest(startCopy(scheduleOf()), { ...CONTEXT, others }).offer.account.name).toBe(
      "Paper",
    );
    expect(stored(after({}, "04-17", { others }).offer.taken.schedule)).toEqual(
      stored({ ...glass, name: "a" }),
    );
  });

  it("do not bring back an offer that was turned down", () => {
    const copy = copyOf({}, "04-07");
    expect(
      suggest(tapping(decline(copy, suggest(copy, CONTEXT)), "04-14"), CONTEXT),
    ).toBeUndefined();
  });
});

describe("corrections", () => {
  it.each([
    [weekly(1), "05-03", { rules: [weekly(1)], skipHolidays: true }],
    [weekly(5), "04-30", { rules: [nth([1, 2, 3, 4], 5)] }],
    [weekly(3), "12-01 12-08", { rules: [{ ...weekly(3), months: [4, 5, 6, 7, 8, 9, 10, 11] }] }],
    [nth([4], 5), "04-23 04-30 07-23 07-30", { rules: [nth([-1], 5)] }],
    [
      cycle(3, "2027-04-07"),
      "12-29 01-05",
      {
        rules: [cycle(3, "2027-04-07")],
        slips: { "2027-12-29": { to: "2028-01-05", anchorDate: "2027-04-07" } },
      },
    ],
    [
      weekly(1),
      "10-04 10-05 10-11 10-12",
      {
        rules: [
          { ...weekly(1), until: "2027-09-30" },
          { ...weekly(2), from: "2027-10-01", takesOver: true },
        ],
      },
    ],
  ])("of %j on %s give a simpler account", (rule, list, expected) => {
    const {
      addedDates = [],
      skippedDates = [],
      ...rest
    } = stored(after({ rules: [rule] }, list).offer.taken.schedule);
    expect(rest).toEqual(stored(scheduleOf(expected)));
    expect([...addedDates, ...skippedDates]).toEqual([]);
  });

  it("ask which it is, when a holiday falls in a 5th week", () => {
    expect(said(after({ rules: [weekly(4)] }, "04-29"))).toEqual([
      "holidays",
      "noFifthWeek",
      "2027-07-29",
    ]);
  });

  it.each([
    [weekly(1), "10-04"],
    [weekly(1), "10-04 10-05"],
    [weekly(1), "10-11"],
    [weekly(3), "04-17"],
    [nth([1, 3], 3), "10-20 10-27"],
    [cycle(3, "2027-04-07"), "08-11 08-12"],
  ])("of %j on %s stay exceptions", (rule, list) => {
    expect(said(after({ rules: [rule] }, list))).toBeUndefined();
  });

  it("take a slip back", () => {
    const rules = [cycle(3, "2027-04-07")];
    const slips = { "2027-12-29": { to: "2028-01-05", anchorDate: "2027-04-07" } };
    const { schedule } = after({ rules, slips }, "12-29 01-05").offer.taken;
    expect([schedule.slips, datesOf(schedule)]).toEqual([{}, datesOf({ rules })]);
  });

  it("offer to give up a pattern that is wrong more often than right", () => {
    const { offer } = after({ rules: [nth([1, 3], 3)] }, "05-05 05-08 05-19 05-25 06-02 06-11");
    expect(stored(offer.taken.schedule)).toMatchObject({
      rules: [],
      addedDates: days("04-07 04-21 05-08 05-25 06-11"),
    });
  });

  it("name the later moves that an offer would strand", () => {
    const movedDates = { "2027-07-30": "2027-07-31", "2027-08-06": "2027-08-07" };
    const { offer } = after({ rules: [weekly(5)], movedDates }, "04-30");
    expect(offer.lostMoves).toEqual([{ from: "2027-07-30", to: "2027-07-31" }]);
    expect(offer.taken.schedule.movedDates).toEqual({ "2027-08-06": "2027-08-07" });
  });
});

describe("next year's calendar", () => {
  const before = { from: "2027-01-06", to: "2027-03-31" };
  it.each([
    [{}, "04-06"],
    [{ addedDates: ["2026-12-09", "2027-02-10"] }, "04-06"],
    [{ rules: [weekly(1)] }, "04-05 04-06 04-12 04-13"],
    [{ rules: [weekly(1)] }, "05-03"],
  ])("changes no day of %j before it, after %s", (fields, list) => {
    const { offer } = after(fields, list, { today: before.from });
    expect(offer.dates.length).toBeGreaterThan(40);
    expect(datesOf(stored(offer.taken.schedule), before)).toEqual(datesOf(fields, before));
  });
});

describe("days off at New Year", () => {
  const usual = { id: "kept", from: "2027-12-31", to: "2028-01-03" };

  it("become the household's break, in place of the skips", () => {
    const { schedule } = after({ rules: [weekly(1, 4)] }, "12-30").offer.taken;
    expect(schedule).toMatchObject({
      breaks: [{ from: "2027-12-30", to: "2028-01-03" }],
      skippedDates: [],
    });
  });

  it("leave out a day that the resident has passed as due", () => {
    expect(after({ rules: [weekly(1, 5)] }, "01-03").offer.account.period).toEqual({
      from: "2028-01-01",
      to: "2028-01-03",
    });
  });

  it("lengthen the break that is there, once", () => {
    const { account, taken } = after({ rules: [weekly(3)], breaks: [usual] }, "12-29").offer;
    expect(taken.schedule.breaks).toEqual([{ ...usual, from: "2027-12-29" }]);
    expect([usual, account.period].reduce(withBreak, taken.schedule.breaks)).toEqual(
      taken.schedule.breaks,
    );
  });

  it("stay skips where collection goes on, or no break can be saved", () => {
    expect(after({ rules: [weekly(5)], collectsAtNewYear: true }, "12-31")).toBeUndefined();
    expect(after({ rules: [weekly(5)] }, "12-31", { offersBreak: false })).toBeUndefined();
  });
});
