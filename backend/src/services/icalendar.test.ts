import { parseICS } from "node-ical";
import { expect, test } from "vitest";

import { writeCalendar } from "./icalendar";

const TEXTS = [
  "Cans, tins; foil",
  String.raw`C:\tins\;,`,
  "👨‍👩‍👧‍👦".repeat(20),
  "燃やすごみ".repeat(40),
  "a".repeat(200),
  'One\nEND:VEVENT\n\n two: "2"',
  ...Array.from({ length: 5 }, (_, shift) => `${"x".repeat(60 + shift)}🗑,あ;\n`.repeat(2) + "."),
];

test.each(TEXTS)("another parser reads %j back, from lines of 75 octets at most", (text) => {
  const type = { id: "a", name: text, note: text, rules: [], dates: ["2027-02-28"] };
  const household = { householdId: "home", types: [{ ...type, unknownDates: [] }] };
  const calendar = [...writeCalendar(household, "2027-01-01T00:00:00.123Z", {})].join("");
  const events = Object.values(parseICS(calendar)).filter((part) => part.type === "VEVENT");
  expect(events).toMatchObject([{ summary: text, description: text, datetype: "date" }]);

  const lines = calendar.split("\r\n");
  expect(lines.pop()).toBe("");
  for (const line of lines) {
    expect(Buffer.byteLength(line), line).toBeLessThanOrEqual(75);
    // Half of a surrogate pair would mean a fold inside a character.
    expect(line).toMatch(/^[^\r\n\p{Cs}]+$/u);
  }
  expect(lines).toEqual(
    expect.arrayContaining([
      "DTSTAMP:20270101T000000Z",
      "DTSTART;VALUE=DATE:20270228",
      "DTEND;VALUE=DATE:20270301",
      "TRANSP:TRANSPARENT",
      "REFRESH-INTERVAL;VALUE=DURATION:PT6H",
    ]),
  );
});
