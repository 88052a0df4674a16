import { TYPE_COLORS, garbageTypeSchema, kindsOf } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { en } from "@/lib/messages/en";
import { ja } from "@/lib/messages/ja";

import { cardOf } from "../draft/rule-draft";
import { isTaken, unusedNames } from "../names";
import { anchorOffers, changeOffers, changeSpan } from "./guidance";

const TODAY = "2027-01-06";

test.each([
  ["a rule from years ago", { anchorDate: "2025-04-01" }, ["2027-01-08", "2027-01-15"]],
  ["a start that is to come", { anchorDate: "2027-03-02" }, ["2027-02-26", "2027-03-05"]],
  ["a rule that begins later", { from: "2027-04-01" }, ["2027-04-02", "2027-04-09"]],
  ["every 3 weeks", { everyWeeks: 3 }, ["2027-01-08", "2027-01-15", "2027-01-22"]],
  ["the end of the century", { anchorDate: "2099-12-31" }, ["2099-12-25"]],
])("Fridays are offered for %s", (_, values, offers) => {
  const card = cardOf({ kind: "biweekly", weekdays: [5], ...values });
  expect(anchorOffers(card, values.anchorDate && "anchor_weekday", TODAY)).toEqual(offers);
});

test("new days are offered from next month and from the next 1 April", () => {
  expect(changeOffers(TODAY)).toEqual(["2027-02-01", "2027-04-01"]);
  expect(changeOffers("2027-03-31")).toEqual(["2027-04-01"]);
  expect(changeOffers("2027-04-01")).toEqual(["2027-05-01", "2028-04-01"]);
});

test("a rule gives way only after its first date, and not after its end", () => {
  const rule = { kind: "weekly", weekdays: [1], from: "2027-04-01", until: "2027-06-30" };
  expect(changeSpan(rule)).toEqual({ from: "2027-04-06", to: "2027-06-30" });
  expect(changeSpan({ ...rule, until: "2027-04-05" })).toBeUndefined();
});

test("a name is taken whatever its width, case and spaces", () => {
  expect(isTaken("ｐｅｔ　ﾎﾞﾄﾙ ", ["PETボトル"])).toBe(true);
  expect(isTaken("ビン", ["びん"])).toBe(true);
  expect(isTaken("PET", ["PETボトル"])).toBe(false);
});

test.each([en, ja])("each common name is valid, and offered until it is in use", ({ editor }) => {
  const type = { color: TYPE_COLORS[0], skipHolidays: false, rules: [], addedDates: [TODAY] };
  for (const [kind, parts] of Object.entries(editor.commonNames)) {
    const name = parts.join(" ");
    expect(garbageTypeSchema.parse({ ...type, name }).name).toBe(name);
    expect(kindsOf(name)).toEqual([kind]);
  }
  const { burnable: _burnable, glass: _glass, cans: _cans, ...others } = editor.commonNames;
  expect(unusedNames(editor.commonNames, ["可燃ごみ", "ビン・カン"])).toEqual(
    Object.values(others),
  );
});
