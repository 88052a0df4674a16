import { expect, test } from "vitest";

import { DEFAULT_REMINDER, accountKeySchema, reminderSettingSchema, tidyCode } from ".";

test("a code is read in any case and width, with spaces and dashes", () => {
  expect(tidyCode(" ａｂ２３ーcd-45\u3000")).toBe("AB23CD45");
});

test("an account key is 32 hex digits however it is typed", () => {
  expect(accountKeySchema.parse("ＡＢ12-".repeat(8))).toBe("ab12".repeat(8));
  expect(accountKeySchema.safeParse("ab12".repeat(7)).success).toBe(false);
  expect(accountKeySchema.safeParse("zz12".repeat(8)).success).toBe(false);
});

test.each([
  ["７：０５", "07:05"],
  ["23:55", "23:55"],
  ["07:03", undefined],
  ["24:00", undefined],
])("the reminder time %s reads as %s", (time, expected) => {
  expect(reminderSettingSchema.safeParse({ ...DEFAULT_REMINDER, time }).data?.time).toBe(expected);
});
