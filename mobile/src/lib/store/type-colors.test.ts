import { TYPE_COLORS } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { colorForNewType, colorsForNewTypes } from "./type-colors";

const [RED, BLUE, GREEN, YELLOW, , , ORANGE] = TYPE_COLORS;
const colored = (...colors) => colors.map((color) => ({ color }));

test("a new type gets its kind's usual colour", () => {
  expect(colorForNewType("プラスチック", [])).toBe(YELLOW);
  expect(colorForNewType("燃やさないごみ", [])).toBe(BLUE);
  expect(colorForNewType("Burnable", colored(BLUE))).toBe(RED);
});

test("a free colour comes before the usual one", () => {
  expect(colorForNewType("Burnable", colored(RED))).toBe(ORANGE);
  expect(colorForNewType("Burnable", colored(RED, ORANGE))).toBe(BLUE);
});

test("once all colours are taken, a new type gets one of the least used", () => {
  expect(colorForNewType("", colored(...TYPE_COLORS, RED, BLUE))).toBe(GREEN);
  expect(colorForNewType("段ボール", colored(...TYPE_COLORS))).toBe(ORANGE);
});

test("a leaflet's types get the same colours in any order, and all differ", () => {
  const names = ["集団回収", "廃食用油", "剪定枝", "びん", "プラスチック", "不燃ごみ", "可燃ごみ"];
  const colors = colorsForNewTypes(names, []);
  expect(Object.fromEntries(colors)).toMatchObject({
    可燃ごみ: RED,
    不燃ごみ: BLUE,
    びん: GREEN,
    プラスチック: YELLOW,
  });
  expect(new Set(colors.values()).size).toBe(names.length);
  expect(colorsForNewTypes(names.toReversed(), [])).toEqual(colors);
});
