import { expect, test } from "vitest";

import { kindText, nameWithKind, putOutByText } from ".";

test.each([
  ["燃やすごみ", "Burnable"],
  ["燃やさないごみ", "Non-burnable"],
  ["ﾍﾟｯﾄﾎﾞﾄﾙ", "PET bottles"],
  ["びん・缶・ペットボトル", "Glass, cans, PET bottles"],
  ["可燃ごみ・紙おむつ", "Burnable, etc."],
  ["Cans 缶・びん", "Cans, glass"],
])("in English, %s is %s", (name, kind) => {
  expect(nameWithKind(name, "en")).toBe(`${name} (${kind})`);
  expect(nameWithKind(name, "ja")).toBe(name);
});

test.each(["Burnable", "Combustibles", "Burnable 燃やすごみ", "草加プラザ", "集団回収", ""])(
  "nothing is added to “%s”",
  (name) => expect(kindText(name, "en")).toBeUndefined(),
);

test("a time loses only its leading zero", () => {
  expect(putOutByText("08:00", "en")).toBe("Put out by 8:00");
  expect(putOutByText("00:30", "en")).toBe("Put out by 0:30");
  expect(putOutByText("10:05", "ja")).toBe("10:05までに出す");
});
