import { TYPE_COLORS } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { leastUsedColor } from "./least-used-color";

test("once all colours are taken, a new type gets the least used", () => {
  const types = [...TYPE_COLORS, ...TYPE_COLORS.slice(0, 2)].map((color) => ({ color }));
  expect(leastUsedColor(types)).toBe(TYPE_COLORS[2]);
});
