import { expect, test } from "vitest";

import { readLeaflet } from "..";

const event = (date, title, ...more) => [
  "BEGIN:VEVENT",
  `DTSTART;VALUE=DATE:${date}`,
  `SUMMARY:${title}`,
  ...more,
  "END:VEVENT",
];

function read(...events) {
  const lines = [
    "BEGIN:VCALENDAR",
    "PRODID:-//Garbage Day//Calendar//EN",
    "X-GARBAGE-TYPE;VALUE=TEXT:Cans\\, tins\\nRin",
    " se\\nCrush",
    "X-GARBAGE-TYPE;VALUE=TEXT:びん、缶\\n",
    ...events.flat(),
    "END:VCALENDAR",
  ];
  return readLeaflet(lines.join("\r\n"), { today: "2027-01-06", holidays: new Set() }).districts[0];
}

test("the app's own calendar gives the types that it lists, and a notice is none", () => {
  expect(
    read(
      event("20270203", "びん、缶", "X-GARBAGE-DUE:1"),
      event("20270219", "Can…、びん、缶", "X-GARBAGE-DUE:0 1"),
      event("20270301", "Days not known: びん、缶", "X-GARBAGE-DUE:NONE"),
    ),
  ).toMatchObject({
    types: [
      { name: "Cans, tins", note: "Rinse\nCrush", addedDates: ["2027-02-19"] },
      { name: "びん、缶", addedDates: ["2027-02-03", "2027-02-19"] },
    ],
    problems: [],
  });
});

test("an event that was changed since, or names no listed type, is read like any other", () => {
  const { types } = read(
    event("20270203", "びん、缶", "X-GARBAGE-DUE:1", "STATUS:CANCELLED"),
    event("20270204", "Paper", "X-GARBAGE-DUE:7"),
    event("20270219", "Paper"),
  );
  expect(types).toMatchObject([{ name: "Paper", addedDates: ["2027-02-04", "2027-02-19"] }]);
});
