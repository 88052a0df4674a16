import { TYPE_COLORS } from "@garbage/recurrence";
import fc from "fast-check";
import { expect, test } from "vitest";

import { markOfColor, withMarks } from "./marks";

const marksOf = (colors) => withMarks(colors.map((color) => ({ color }))).map(({ mark }) => mark);

test("types of different colours keep their colours' own marks", () => {
  expect(marksOf([...TYPE_COLORS])).toEqual(TYPE_COLORS.map(markOfColor));
});

test("any 24 types differ without their colour, and a new one changes no other", () => {
  const household = fc.array(fc.constantFrom(...TYPE_COLORS), { minLength: 30, maxLength: 30 });
  fc.assert(
    fc.property(household, (colors) => {
      const marks = marksOf(colors.slice(0, 24));
      expect(new Set(marks.map(({ shape, fill }) => `${shape} ${fill}`)).size).toBe(24);
      expect(marksOf(colors).slice(0, 24)).toEqual(marks);
    }),
    { seed: 20270106, examples: [[Array(30).fill(TYPE_COLORS[0])]] },
  );
});
