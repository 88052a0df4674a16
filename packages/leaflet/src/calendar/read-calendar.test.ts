import fc from "fast-check";
import { RRule } from "rrule";
import { describe, expect, it } from "vitest";

import {
  MON,
  SEED,
  THU,
  TUE,
  WED,
  calendar,
  codesOf,
  datesByName,
  nth,
  read,
  rulesByName,
  weekly,
} from "../../test/helpers";

const day = (date) => `DTSTART;VALUE=DATE:${date}`;

describe("titles", () => {
  it("name several types, without decoration", () => {
    const { types } = read(
      calendar(`${day(20270406)} SUMMARY:🗑️ 【びん】、古紙(新聞、雑誌)、缶 ♻`),
    );
    expect(types.map(({ name }) => name)).toEqual(["びん", "古紙(新聞、雑誌)", "缶"]);
  });

  it("take a description as the note only if every event has it", () => {
    const { types } = read(
      calendar(
        `${day(20270406)} DESCRIPTION:洗う\\n乾かす SUMMARY:缶`,
        `${day(20270407)} DESCRIPTION:第1週 SUMMARY:紙`,
        `${day(20270414)} DESCRIPTION:第2週 SUMMARY:紙`,
      ),
    );
    expect(types.map(({ note }) => note)).toEqual(["洗う\n乾かす", undefined]);
  });
});

describe("an event's day is its date in Japan", () => {
  it.each([
    ["DTSTART:20270405T150000Z", "2027-04-06"],
    ["DTSTART:20270405T145900Z", "2027-04-05"],
    ["DTSTART:20270405T230000 DTEND:20270406T060000", "2027-04-05"],
    ["DTSTART:20270405", "2027-04-05"],
    ["DTSTART;TZID=Japan:20270405T230000", "2027-04-05"],
    ["DTSTART;TZID=America/New_York:20270405T190000", "2027-04-06"],
  ])("%s", (start, date) => {
    expect(datesByName(read(calendar(`${start} SUMMARY:缶`)))).toEqual({ 缶: [date] });
  });

  it("also when it repeats", () => {
    const district = read(
      calendar(
        "DTSTART:20270405T220000Z RRULE:FREQ=WEEKLY;BYDAY=MO;UNTIL=20270419T215959Z SUMMARY:缶",
        "DTSTART:20270430T220000Z RRULE:FREQ=MONTHLY;COUNT=2 SUMMARY:紙",
      ),
    );
    expect(datesByName(district)).toEqual({
      缶: ["2027-04-06", "2027-04-13"],
      紙: ["2027-05-01", "2027-05-31"],
    });
  });
});

describe("repeats", () => {
  it("become the engine's rules, joined by type", () => {
    const district = read(
      calendar(
        `${day(20270401)} RRULE:FREQ=WEEKLY SUMMARY:可燃`,
        `${day(20270405)} RRULE:FREQ=WEEKLY SUMMARY:可燃`,
        `${day(20270428)} RRULE:FREQ=MONTHLY;BYDAY=WE;BYSETPOS=-1 SUMMARY:缶`,
        `${day(20270601)} RRULE:FREQ=WEEKLY;COUNT=3 SUMMARY:草`,
      ),
    );
    expect(rulesByName(district)).toEqual({
      可燃: [weekly(MON, THU)],
      缶: [nth([-1], WED)],
      草: [{ ...weekly(TUE), from: "2027-06-01", until: "2027-06-15" }],
    });
  });

  it("follow excluded, added, moved and cancelled days", () => {
    const district = read(
      calendar(
        `UID:a ${day(20270406)} RRULE:FREQ=WEEKLY;COUNT=6 EXDATE;VALUE=DATE:20270413,20270511 RDATE;VALUE=DATE:20270601 SUMMARY:缶`,
        `UID:a RECURRENCE-ID;VALUE=DATE:20270420 ${day(20270422)}`,
        `UID:a RECURRENCE-ID;VALUE=DATE:20270427 ${day(20270427)} STATUS:CANCELLED SUMMARY:缶`,
        `UID:a RECURRENCE-ID;VALUE=DATE:20270504 ${day(20270504)} SUMMARY:紙`,
        `${day(20270511)} SUMMARY:缶`,
        `${day(20270701)} STATUS:CANCELLED SUMMARY:びん`,
      ),
    );
    expect(datesByName(district)).toEqual({
      缶: ["2027-04-06", "2027-04-22", "2027-05-11", "2027-06-01"],
      紙: ["2027-05-04"],
    });
  });

  it("give the dates that rrule gives, or are reported", () => {
    const parts = fc.constantFrom(
      ..."DAILY DAILY;BYDAY=MO,FR WEEKLY WEEKLY;BYDAY=SU,TU,SA WEEKLY;BYDAY=SU,TU;WKST=SU WEEKLY;BYDAY=WE;BYMONTH=5,6 MONTHLY MONTHLY;BYDAY=1TU,-1FR MONTHLY;BYDAY=-2TH MONTHLY;BYDAY=MO MONTHLY;BYMONTHDAY=15,31 MONTHLY;BYMONTHDAY=-1 MONTHLY;BYDAY=2WE;BYMONTH=4,7,8 MONTHLY;BYDAY=SA;BYSETPOS=2,4 MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1 YEARLY YEARLY;BYMONTH=6,12;BYDAY=2SA".split(
        " ",
      ),
    );
    const ends = fc.constantFrom("", ";COUNT=7", ";UNTIL=20271115");
    const compact = (date) => date.toISOString().slice(0, 10).replaceAll("-", "");
    fc.assert(
      fc.property(
        parts,
        fc.constantFrom(1, 1, 2, 3, 5, 14),
        ends,
        fc.nat(60),
        (part, interval, end, offset) => {
          const repeat = `FREQ=${part};INTERVAL=${interval}${end}`;
          const from = (dtstart) => new RRule({ ...RRule.parseString(repeat), dtstart });
          const last = new Date(Date.UTC(2028, 2, 31));
          const [start] = from(new Date(Date.UTC(2027, 3, 1 + offset))).between(
            new Date(0),
            last,
            true,
          );
          fc.pre(start !== undefined);
          const district = read(calendar(`${day(compact(start))} RRULE:${repeat} SUMMARY:缶`));
          const isRefused =
            interval > 1 &&
            /DAILY;BY|BYMONTH=[45]/.test(part) &&
            codesOf(district).includes("unsupported");
          const dates = (datesByName(district).缶 ?? []).map((date) => date.replaceAll("-", ""));
          expect(dates).toEqual(
            isRefused ? [] : from(start).between(start, last, true).map(compact),
          );
        },
      ),
      { seed: SEED, numRuns: 60 },
    );
  });
});

describe("what is no collection", () => {
  it.each([
    [`${day(20271230)} DTEND;VALUE=DATE:20280101 SUMMARY:お知らせ`, "notice"],
    [`${day(20271230)} DURATION:P5D SUMMARY:お知らせ`, "notice"],
    [`${day(20271230)} SUMMARY:収集なし`, "notice"],
    [`${day(20270631)} SUMMARY:紙`, "broken_event"],
    ["DTSTART;TZID=Nowhere:20270405T190000 SUMMARY:紙", "broken_event"],
    ["nonsense SUMMARY:紙", "broken_event"],
    [`${day(20270406)} RRULE:FREQ=SOMETIMES SUMMARY:紙`, "broken_event"],
    [`${day(20270406)} RRULE:INTERVAL=2 SUMMARY:紙`, "broken_event"],
    [`${day(20270406)} RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30 SUMMARY:紙`, "unsupported"],
    [`${day(19700406)} SUMMARY:紙`, "invalid_date"],
    [day(20270406), "no_name"],
  ])("%s", (event, code) => {
    const district = read(calendar(`${day(20270406)} SUMMARY:缶`, event));
    expect(district).toMatchObject({ types: [{ name: "缶" }], problems: [{ line: 8, code }] });
  });

  it("reports an event with an endless line", () => {
    expect(
      codesOf(read(calendar(`${day(20270406)} X${";a=b".repeat(6000)}:c SUMMARY:缶`))),
    ).toEqual(["broken_event"]);
  });

  it("reports a file that was cut short", () => {
    const whole = calendar(`${day(20270406)} SUMMARY:缶`, `${day(20270407)} SUMMARY:紙`);
    expect(read(whole.slice(0, whole.lastIndexOf("END:VEVENT")))).toMatchObject({
      types: [{ name: "缶" }],
      problems: [{ text: "紙", code: "broken_event" }],
    });
  });
});

describe("a title", () => {
  it.each(["缶 4/6", "4月6日(火) 缶", "缶（火）", "缶（第1火曜）", "缶 - Apr 6", "缶 8:00まで"])(
    "%s is one type with the others of its name",
    (title) => {
      const district = read(
        calendar(`${day(20270406)} SUMMARY:${title}`, `${day(20270420)} SUMMARY:缶`),
      );
      expect(datesByName(district)).toEqual({ 缶: ["2027-04-06", "2027-04-20"] });
    },
  );

  it.each([
    ["⚠️ この日は町のお知らせを見てください", "notice"],
    ["明日は可燃ごみ", "notice"],
    ["昭和の日", "notice"],
    ["ピアノ", "unknown_name"],
    ["ごみ減量フェア", "unknown_name"],
    ["可燃ごみ 4/30", "contradiction"],
  ])("%s is no type", (title, code) => {
    const district = read(calendar(`${day(20270429)} SUMMARY:${title}`));
    expect([district.types, codesOf(district)]).toEqual([[], [code]]);
  });

  it("is a type if it is listed with garbage, or has its mark", () => {
    const { types } = read(
      calendar(`${day(20270406)} SUMMARY:🗑 缶、傘`, `${day(20270407)} SUMMARY:🗑 靴`),
    );
    expect(types.map(({ name }) => name)).toEqual(["缶", "傘", "靴"]);
  });
});

describe("as other programs write it", () => {
  const MONDAYS = ["2027-04-05", "2027-04-12", "2027-04-19"];
  const zone = (...offsets) =>
    `BEGIN:VTIMEZONE\r\nTZID:Custom\r\n${offsets.map((offset) => `TZOFFSETTO:${offset}\r\n`).join("")}END:VTIMEZONE\r\n`;

  it.each([
    [`${day(20270405)} RRULE:FREQ=WEEKLY;UNTIL=20270425T235959Z`, ""],
    [`${day(20270405)} RRULE:FREQ=WEEKLY;UNTIL=20270418T150000Z`, ""],
    [`${day(20270405)} rrule:freq=weekly;byday=mo;count=3`, ""],
    ["dtstart:20270404t220000z RRULE:FREQ=WEEKLY;COUNT=3", ""],
    ["DTSTART;TZID=Custom:20270405T070000 RRULE:FREQ=WEEKLY;COUNT=3", zone("+0900")],
    ["DTSTART;TZID=Custom:20270404T190000 RRULE:FREQ=WEEKLY;COUNT=3", zone("-0500", "-0400")],
  ])("%s", (event, zones) => {
    const district = read(calendar(`${event} SUMMARY:缶`).replace("BEGIN:VEVENT", `${zones}$&`));
    expect([datesByName(district), district.problems]).toEqual([{ 缶: MONDAYS }, []]);
  });

  it("only the last revision of an event counts", () => {
    const district = read(
      calendar(
        `UID:a SEQUENCE:2 ${day(20270407)} SUMMARY:缶`,
        `UID:a SEQUENCE:1 ${day(20270406)} SUMMARY:缶`,
        `UID:b ${day(20270413)} SUMMARY:缶`,
        `UID:b SEQUENCE:1 STATUS:CANCELLED ${day(20270413)} SUMMARY:缶`,
      ),
    );
    expect(datesByName(district)).toEqual({ 缶: ["2027-04-07"] });
  });

  it("a line may be folded inside a character", () => {
    const bytes = [
      ...new TextEncoder().encode(calendar(`${day(20270406)} SUMMARY:缶`, "nonsense")),
    ];
    bytes.splice(bytes.findIndex((byte) => byte > 127) + 1, 0, 13, 10, 32);
    expect(read(Uint8Array.from(bytes))).toMatchObject({
      types: [{ name: "缶" }],
      problems: [{ line: 9 }],
    });
  });

  it("a note may hold a line separator", () => {
    const { types } = read(calendar(`${day(20270406)} DESCRIPTION:洗う\u2028乾かす SUMMARY:缶`));
    expect(types[0].note).toMatch(/^洗う[\n\u2028]乾かす$/);
  });
});

it("a moved event of a series is a move", () => {
  const { types } = read(
    calendar(
      `UID:a ${day(20270406)} RRULE:FREQ=WEEKLY SUMMARY:缶`,
      `UID:a RECURRENCE-ID;VALUE=DATE:20270420 ${day(20270422)}`,
    ),
  );
  expect(types).toEqual([
    {
      name: "缶",
      skipHolidays: false,
      rules: [weekly(TUE)],
      movedDates: { "2027-04-20": "2027-04-22" },
    },
  ]);
});

it("stops searching after a few repeats that have no date, and reads the other events", () => {
  const never = `${day(20270406)} RRULE:FREQ=YEARLY;BYMONTH=2;BYDAY=MO,TU,WE;BYMONTHDAY=30 SUMMARY:紙`;
  const district = read(calendar(...Array(400).fill(never), `${day(20270406)} SUMMARY:缶`));
  expect([district.types.length, codesOf(district)]).toEqual([1, ["invalid_date", "unsupported"]]);
});
