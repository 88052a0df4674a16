import fc from "fast-check";
import { expect, test } from "vitest";

import { textWidth } from "@/components/ui/word-breaks";

import { nameLines } from "./name-lines";

/** A day's width in em on a phone 320 points wide. */
const NARROW = 4.2;
const labels = (names, width = NARROW) =>
  [...nameLines(names, width).values()].map((lines) => lines.join("|"));

test.each([
  [
    ["燃やすごみ", "燃やさないごみ"],
    ["燃やす|ごみ", "燃やさ|ないごみ"],
  ],
  [
    ["資源ごみ(びん)", "資源ごみ(缶)"],
    ["資源ごみ|(びん)", "資源ごみ|(缶)"],
  ],
  [
    ["Burnable", "Bulky", "Non-burnable", "Recyclables"],
    ["Burnable", "Bulky", "Non-|burnable", "Recyc…"],
  ],
  [["シュレッダー紙"], ["シュレッ|ダー紙"]],
  [["ラミネート"], ["ラミ|ネート"]],
  [["プラスチック製容器包装"], ["プラス|チック…"]],
  [
    ["プラスチック製容器包装", "プラスチック製品"],
    ["プラス|チック|製容器|包装", "プラス|チック|製品"],
  ],
])("%j stay apart on the smallest phone", (names, expected) => {
  expect(labels(names)).toEqual(expected);
});

test("different names never look alike, and no line is wider than its day", () => {
  const word = fc.constantFrom(
    "資源",
    "ごみ",
    "プラスチック",
    "(缶)",
    "・",
    "Recyclable",
    "👨‍👩‍👧",
    "B",
  );
  const name = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(""));
  fc.assert(
    fc.property(
      fc.uniqueArray(name, { maxLength: 13 }),
      fc.constantFrom(3.2, NARROW),
      (all, width) => {
        const lines = [...nameLines(all, width).values()];
        expect(new Set(lines.map((label) => label.join(""))).size).toBe(all.length);
        for (const line of lines.flat()) expect(textWidth(line)).toBeLessThanOrEqual(width + 1e-9);
      },
    ),
    { seed: 12, numRuns: 200 },
  );
});
