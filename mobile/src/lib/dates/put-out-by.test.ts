import { expect, test } from "vitest";

import { timeMissedAt } from "./put-out-by";

const rules = [{ kind: "weekly", weekdays: [1] }];
const TYPES = [
  { rules },
  { rules, putOutBy: "08:30" },
  { rules, putOutBy: "08:00" },
  { rules: [], addedDates: ["2026-12-01"], putOutBy: "06:00" },
];

test.each([
  ["07:55", undefined],
  ["08:00", "08:00"],
  ["09:00", "08:00"],
])("of the types that are still collected, a reminder at %s misses %s", (time, missed) => {
  expect(timeMissedAt(TYPES, "2027-01-06", time)).toBe(missed);
});
