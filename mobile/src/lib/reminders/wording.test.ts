import { reminderOn } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { en } from "../messages/en";
import { ja } from "../messages/ja";
import { wordReminder } from "./wording";

const DATE = "2027-01-06";

function bodyOf(t, ...fields) {
  const types = fields.map((more) => ({ id: more.name, rules: [], addedDates: [DATE], ...more }));
  const reminder = reminderOn(types, DATE, new Set(), { remindWhenEmpty: false });
  // A browser gets it as JSON.
  return wordReminder(JSON.parse(JSON.stringify({ ...reminder, kind: "daily" })), t).body;
}

const burnable = { name: "燃やすごみ", putOutBy: "08:00" };

test("in English a Japanese name has its kind, unless that is unsure", () => {
  const types = [{ name: "びん・缶" }, { name: "集団回収" }, { name: "Paper" }];
  expect(bodyOf(en, ...types)).toBe("びん・缶 (Glass, cans)・集団回収・Paper");
  expect(bodyOf(ja, ...types)).toBe("びん・缶・集団回収・Paper");
  expect(bodyOf(en, { name: "古紙", addedDates: ["2026-12-01"], knownUntil: "2026-12-31" })).toBe(
    "Dates not known: 古紙 (Paper)",
  );
});

test("a time that holds for all is said once", () => {
  expect(bodyOf(ja, burnable, { ...burnable, name: "缶" })).toBe("燃やすごみ・缶\n8:00までに出す");
});

test("other times name their types, the earliest first", () => {
  expect(bodyOf(en, burnable, { name: "Cans", putOutBy: "07:30" }, { name: "Paper" })).toBe(
    "燃やすごみ (Burnable)・Cans・Paper\nCans: Put out by 7:30\n燃やすごみ: Put out by 8:00",
  );
});
