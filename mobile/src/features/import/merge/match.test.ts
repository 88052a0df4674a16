import { expect, test } from "vitest";

import { matchByName } from "./match";

const named = (names) => names.map((name) => ({ name }));
const pairs = (own, incoming) =>
  matchByName(named(own), named(incoming), () => false).map((type) => type?.name);

test.each([
  ["燃やすごみ", "Burnable 燃やすごみ"],
  ["燃やすごみ", "燃やすごみ（Burnable）"],
  ["燃やすごみ", "可燃ゴミ"],
  ["燃やすごみ", "Burnable garbage"],
  ["燃やさないごみ", "Non-burnable / 不燃物"],
  ["燃えないごみ", "Non-burnables"],
  ["古紙", "Paper (古紙)"],
  ["びん・缶", "Glass and cans びん・缶"],
  ["ペットボトル", "PET bottles"],
  ["ペットボトル", "ＰＥＴボトル"],
  ["缶", "Cans"],
])("%s is %s", (a, b) => {
  expect([pairs([a], [b]), pairs([b], [a])]).toEqual([[a], [b]]);
});

test.each([
  ["燃やすごみ", "Non-burnable 燃やさないごみ"],
  ["燃やすごみ", "North 燃やすごみ"],
  ["燃やすごみ", "夏の燃やすごみ"],
  ["可燃ごみ（東）", "可燃ごみ（西）"],
  ["粗大ごみ", "可燃性粗大ごみ"],
  ["不燃ごみ", "陶磁器"],
  ["新聞", "雑誌"],
  ["Paper 新聞", "Paper 雑誌"],
  ["アルミ缶", "スチール缶"],
  ["缶", "スプレー缶"],
  ["缶", "びん・缶"],
  ["乾電池", "蛍光灯"],
  ["製品プラスチック", "プラスチック製容器包装"],
])("%s is not %s", (a, b) => {
  expect([pairs([a], [b]), pairs([b], [a])]).toEqual([[undefined], [undefined]]);
});

test("a meaning that two types share pairs neither, and a name comes before it", () => {
  expect(pairs(["可燃ごみ", "燃えるごみ"], ["Burnable"])).toEqual([undefined]);
  expect(pairs(["燃えるごみ"], ["可燃ごみ", "燃えるごみ"])).toEqual([undefined, "燃えるごみ"]);
});
