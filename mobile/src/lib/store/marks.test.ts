import { TYPE_COLORS } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { markOf, withMarks } from "./marks";

const color = TYPE_COLORS[0];

test.each([
  ["燃やすごみ", "burnable"],
  ["燃やさないごみ", "nonBurnable"],
  ["びん・缶・ペットボトル", "glass"],
  ["Cardboard", "cardboard"],
])("%s has the pictogram of %s", (name, kind) => {
  expect(markOf({ name, color })).toEqual({ color, kind });
});

test.each([
  ["diapers", "D"],
  ["【町内会】当番", "町"],
  ["ﾎﾞﾗﾝﾃｨｱ", "ボ"],
  ["👨‍👩‍👧 day", "👨‍👩‍👧"],
  ["???", "?"],
])("%s is of no kind, and has the letter %s", (name, letter) => {
  expect(markOf({ name, color })).toEqual({ color, letter });
});

test("a type's mark does not depend on the household's other types", () => {
  const types = ["Burnable", "Cans", "Paper", "Other"].map((name) => ({ name, color }));
  expect(withMarks(types).slice(1)).toEqual(withMarks(types.slice(1)));
});
