import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  FRI,
  MON,
  SEED,
  THU,
  TUE,
  WED,
  calendarOfDates,
  codesOf,
  cycle,
  datesByName,
  datesOf,
  monthly,
  nth,
  read,
  weekly,
} from "../../test/helpers";
import { validSchedule } from "../../test/schedules";

const BURNABLE = datesOf({ rules: [weekly(MON, THU)] });
const readBeside = (dates, today?) => read(calendarOfDates({ 缶: dates, 可燃: BURNABLE }), today);

describe("a year of dates", () => {
  it.each([
    { rules: [weekly(TUE, FRI)] },
    { rules: [nth([1, 3], WED)] },
    { rules: [nth([1, 2, 3, 4], TUE)] },
    { rules: [nth([-1], FRI)] },
    { rules: [nth([1], MON)], skipHolidays: true },
    {
      rules: [cycle(WED, "2027-04-07")],
      slips: { "2027-12-29": { to: "2028-01-05", anchorDate: "2027-04-07" } },
    },
    {
      rules: [cycle(FRI, "2027-04-09")],
      slips: {
        "2027-08-13": { to: "2027-08-20", anchorDate: "2027-04-09" },
        "2028-01-07": { to: "2028-01-14", anchorDate: "2027-04-09" },
      },
    },
    { rules: [monthly(5, 20)] },
    { rules: [cycle(TUE, "2027-04-13")] },
    { rules: [cycle(TUE, "2027-04-20", 4)] },
    { rules: [weekly(MON), nth([2], FRI)] },
    { rules: [weekly(MON)], skipHolidays: true },
    { rules: [{ ...nth([2], WED), months: [1, 3, 5, 7, 9, 11] }] },
    { rules: [{ ...weekly(WED), months: [4, 5, 6, 7, 8, 9, 10, 11] }] },
    { rules: [nth([1], WED)], addedDates: ["2028-01-11"], skippedDates: ["2028-01-05"] },
    {
      rules: [
        { ...cycle(TUE, "2027-04-06"), until: "2027-06-30" },
        { ...weekly(TUE), from: "2027-07-01", takesOver: true },
      ],
    },
  ])("gives back %j", (schedule) => {
    const district = readBeside(datesOf(schedule));
    expect(district.types[0]).toEqual({
      name: "缶",
      skipHolidays: false,
      knownUntil: district.span.to,
      ...schedule,
    });
    expect(district).toMatchObject({
      span: { from: "2027-04-01" },
      isWholeYear: true,
      listed: [0, 1],
      breaks: [],
    });
  });

  it("gives no 5th Tuesday after a year of the first four", () => {
    const dates = datesOf({ rules: [nth([1, 2, 3, 4], TUE)] }, [], "2026-04-01", "2027-03-31");
    const [type] = read(calendarOfDates({ 缶: dates }), "2026-04-01").types;
    expect(type).toEqual({
      name: "缶",
      rules: [nth([1, 2, 3, 4], TUE)],
      skipHolidays: false,
      knownUntil: "2027-03-23",
    });
  });

  it.each([
    ["short", datesOf({ rules: [weekly(TUE)] }).slice(0, 5)],
    [
      "irregular",
      [3, 9, 27, 14, 6, 22, 18, 1, 12, 25, 8, 17].map(
        (day, at) => datesOf({ rules: [monthly(day)] })[at],
      ),
    ],
  ])("leaves a %s list as it is", (_, dates) => {
    const district = readBeside(dates);
    expect(district.types[0]).toMatchObject({ rules: [], addedDates: dates });
    expect(district.types[1].rules).toEqual([weekly(MON, THU)]);
  });

  it("makes a break of days on which everything stops, for that year alone", () => {
    const breaks = [
      { from: "2027-08-12", to: "2027-08-16" },
      { from: "2027-12-30", to: "2028-01-03" },
    ];
    const district = read(
      calendarOfDates({
        可燃: datesOf({ rules: [weekly(MON, THU)] }, breaks),
        缶: datesOf({ rules: [weekly(FRI)] }, breaks),
      }),
    );
    expect(district.breaks).toEqual(breaks);
    expect(district.types.map(({ skippedDates }) => skippedDates)).toEqual([undefined, undefined]);
  });

  it("names no day between today and the first date", () => {
    expect(datesByName(readBeside(BURNABLE, "2027-03-01"), "2027-03-01").缶).toEqual(BURNABLE);
  });
});

describe("dates in a cell", () => {
  const table = (dates) => `地名,可燃,缶\n本町,月 木,${dates.join(" ").replaceAll("-", "")}`;

  it("make no break for the types beside them", () => {
    const district = read(table(datesOf({ rules: [weekly(FRI)], skippedDates: ["2027-12-31"] })));
    expect(district).toMatchObject({
      breaks: [],
      types: [{}, { rules: [weekly(FRI)], skippedDates: ["2027-12-31"] }],
    });
  });

  it("give the input a span only if they cover most of a year", () => {
    expect(read(table(["2027-06-09", "2027-10-13"])).span).toBeUndefined();
    expect(read(table(["2027-04-14", "2028-03-08"]))).toMatchObject({
      span: { from: "2027-04-01", to: "2028-03-31" },
      isWholeYear: true,
      listed: [1],
    });
    expect(read(table(["2027-06-09", "2028-04-12"]))).toMatchObject({
      span: { from: "2027-06-01", to: "2028-04-30" },
      isWholeYear: false,
    });
  });

  it("end with the list, if that is one season", () => {
    const dates = datesOf({ rules: [weekly(FRI)] }, [], "2027-05-01", "2027-10-31");
    expect(datesOf(read(table(dates)).types[1], [], "2027-04-01", "2029-01-01")).toEqual(dates);
  });

  it("are cut, with a word, at what a type can hold", () => {
    const dates = datesOf({ rules: [monthly(1)] }, [], "2027-04-01", "2070-01-01");
    const district = read(table(dates));
    expect([district.types[1].addedDates, codesOf(district)]).toEqual([
      dates.slice(0, 400),
      ["too_many_dates"],
    ]);
  });
});

it("keeps exactly the dates of any schedule's calendar feed", () => {
  fc.assert(
    fc.property(fc.array(validSchedule, { minLength: 1, maxLength: 3 }), (schedules) => {
      const lists = schedules
        .map((schedule) => datesOf(schedule, [], "2027-01-01", "2028-04-20"))
        .filter((dates) => dates.length > 0);
      fc.pre(lists.length > 0);
      const feed = Object.fromEntries(lists.map((dates, at) => [`資源${at}`, dates]));
      const district = read(calendarOfDates(feed));
      expect(datesByName(district, district.span.from, district.span.to)).toEqual(feed);
      expect(district.problems).toEqual([]);
    }),
    { seed: SEED, numRuns: 12 },
  );
});
