import { expect, test } from "vitest";

import { unwrapped } from "./wrapped-names";

test("大型 above 可燃ごみ is one type, and no day for burnable garbage", () => {
  expect(unwrapped(["大型", "可燃ごみ"])).toEqual(["大型可燃ごみ"]);
  expect(unwrapped(["大型", "古紙"])).toEqual(["大型", "古紙"]);
});
