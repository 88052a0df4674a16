import fc from "fast-check";
import { expect, test } from "vitest";

import { fieldErrorsOf, singleLine, textLength } from "..";

const name = singleLine(20);
const codeOf = (text) => fieldErrorsOf(name.safeParse(text).error)[0]?.code;

test.each([
  ["ﾍﾟｯﾄﾎﾞﾄﾙ･ﾋﾞﾝ･ﾀﾞﾝﾎﾞｰﾙ･ｶﾝ", 18],
  ["♻️♻️♻️ Cans & bottles", 18],
  ["👩🏽‍❤️‍💋‍👨🏿".repeat(20), 20],
  ["🇯🇵葛\u{E0100}", 2],
])("%s is %i characters", (text, length) => {
  expect(textLength(` ${text}\u3000`)).toBe(length);
  expect(name.parse(text)).toBe(text);
});

test("a character may not hold any number of code points", () => {
  expect(codeOf(`x${"\u0332".repeat(199)}`)).toBeUndefined();
  expect(codeOf(`x${"\u0332".repeat(200)}`)).toBe("too_long");
  // Sorting these marks into canonical order would take quadratic time.
  expect(codeOf(`x${"\u0301\u0332".repeat(1_000_000)}`)).toBe("too_long");
  expect(codeOf("♻️".repeat(21))).toBe("too_long");
});

test("a compatibility kanji is stored as typed, and the text around it is composed", () => {
  expect(name.parse("大\uFA10か\u3099e\u0301\u{2F800}")).toBe("大\uFA10\u304C\u00E9\u{2F800}");
});

test("what 0.1.0 took is still taken, and stored text parses to itself", () => {
  const unit = fc.oneof(
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
    fc.constantFrom(
      "\u3099",
      "\u1F82".normalize("NFD"),
      "\u0958",
      "\uFA10",
      "\u2000",
      "각".normalize("NFD"),
    ),
  );
  fc.assert(
    fc.property(fc.array(unit, { maxLength: 20, size: "max" }), (units) => {
      const typed = `${" ".repeat(500)}x${units.join("")}\r\n`;
      const old = typed.normalize("NFC").trim();
      fc.pre(Array.from(old).length <= 20 && !/[\u2028\u2029]/.test(old));
      const stored = name.parse(typed);
      expect([stored.normalize("NFC"), name.parse(stored), name.parse(old)]).toEqual([
        old,
        stored,
        old,
      ]);
    }),
    { seed: 20270106, numRuns: 300 },
  );
});
