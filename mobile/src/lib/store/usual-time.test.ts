import { expect, test } from "vitest";

import { usualPutOutBy } from "./usual-time";

test.each([
  [[], undefined],
  [[undefined, undefined, "08:30"], "08:30"],
  [["07:00", "08:30", "08:30"], "08:30"],
  [["08:30", "08:00"], "08:00"],
])("the usual time of %j is %s", (times, usual) => {
  expect(usualPutOutBy(times.map((putOutBy) => ({ putOutBy })))).toBe(usual);
});
