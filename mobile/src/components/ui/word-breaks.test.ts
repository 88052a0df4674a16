import fc from "fast-check";
import { expect, test } from "vitest";

import { fittedSize, linesOf, wordsOf } from "./word-breaks";

test.each([
  "容器包装|プラスチック",
  "容器包装|プラスチック|ごみ",
  "プラスチック製|容器包装",
  "プラスチック|資源",
  "燃やす|ごみ",
  "燃やさない|ごみ",
  "燃やす|プラスチック",
  "生ごみ",
  "その他の|資源",
  "スプレー缶",
  "小さな|金属類・|スプレー缶",
  "古紙|(新聞・|ダンボール)",
  "今日出せる|ごみは|ありません",
  "Cans & |bottles",
])("%s", (pieces) => {
  expect(wordsOf(pieces.replaceAll("|", "")).join("|")).toBe(pieces);
});

test("the pieces are the text as typed, and no character is cut in two", () => {
  const letters = [
    "ご",
    "み",
    "の",
    "プ",
    "ー",
    "容",
    "𠮷",
    "葛\u{E0100}",
    "か\u3099",
    "👨‍👩‍👧",
    " ",
    "(",
    "・",
    "a",
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...letters), { maxLength: 20 }), (typed) => {
      const pieces = wordsOf(typed.join(""));
      expect(pieces.join("")).toBe(typed.join(""));
      const starts = typed.map((_, at) => typed.slice(0, at).join("").length);
      pieces.forEach((_, at) => expect(starts).toContain(pieces.slice(0, at).join("").length));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("a name shrinks to stay on one line, but only so far", () => {
  expect(fittedSize("びん", 260, 28, 20)).toBe(28);
  expect(fittedSize("容器包装プラスチック", 260, 28, 20)).toBe(25);
  expect(fittedSize("容器包装プラスチック", 150, 28, 20)).toBe(20);
  expect(linesOf([60, 30, 60, 250], 100, 10)).toBe(5);
});
