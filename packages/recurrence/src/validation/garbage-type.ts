import * as z from "zod";

import { isIsoDate, weekdayOf } from "../iso-date";
import type { NthPair, Rule } from "../rule";
import { LIMITS } from "./limits";
import { paragraph, singleLine } from "./text";

/** Red, blue, green, yellow, purple, sky, orange, charcoal. Stored as written, so never changed. */
export const TYPE_COLORS = [
  "#C82100",
  "#1238B0",
  "#3F9B70",
  "#E8C010",
  "#A65D95",
  "#48B4F5",
  "#D07800",
  "#3A3A3A",
] as const;

function sortedSet<T>(item: z.ZodType<T, T>, rank: (value: T) => number): z.ZodType<T[], T[]> {
  return z
    .array(item)
    .min(1, "required")
    .transform((values) =>
      [...new Map(values.map((value) => [rank(value), value])).values()].sort(
        (a, b) => rank(a) - rank(b),
      ),
    );
}

const between = (min: number, max: number): z.ZodInt =>
  z.int().min(min, "out_of_range").max(max, "out_of_range");

const weekday = between(0, 6);
const nthPair = z.object({ n: between(1, 5), weekday });

const anchorDate = z
  .string()
  .overwrite((text) => text.normalize("NFKC").trim())
  .min(1, "required")
  .refine(isIsoDate, "invalid_date")
  .refine((date) => date >= LIMITS.earliestAnchor && date <= LIMITS.latestAnchor, "out_of_range")
  .meta({ format: "date" });

const biweekly = z
  .object({
    kind: z.literal("biweekly"),
    weekdays: z
      .array(weekday)
      .min(1, "required")
      .max(1, "too_many")
      .transform((weekdays) => weekdays as [number]),
    anchorDate,
  })
  .refine((rule) => weekdayOf(rule.anchorDate) === rule.weekdays[0], {
    path: ["anchorDate"],
    error: "anchor_weekday",
    when: ({ issues }) => issues.length === 0,
  });

export const ruleSchema = z
  .discriminatedUnion("kind", [
    z.object({ kind: z.literal("weekly"), weekdays: sortedSet(weekday, Number) }),
    z.object({ kind: z.literal("monthlyDate"), monthDays: sortedSet(between(1, 31), Number) }),
    z.object({
      kind: z.literal("nthWeekday"),
      nthPairs: sortedSet(nthPair, (pair: NthPair) => pair.n * 7 + pair.weekday),
    }),
    biweekly,
  ])
  .meta({ id: "Rule" }) satisfies z.ZodType<Rule>;

/** What a person enters for a garbage type. The editor and the backend both validate with it. */
export const garbageTypeSchema = z.object({
  name: singleLine(LIMITS.typeName),
  color: z
    .string()
    .overwrite((text) => text.normalize("NFKC").trim().toUpperCase())
    .refine((color) => TYPE_COLORS.some((preset) => preset === color), "unknown_color")
    .meta({ description: `One of ${TYPE_COLORS.join(", ")}` }),
  note: paragraph(LIMITS.note)
    .optional()
    .overwrite((note) => note || undefined),
  skipHolidays: z.boolean(),
  rules: z.array(ruleSchema).min(1, "required").max(LIMITS.rulesPerType, "too_many"),
});

export type GarbageTypeFields = z.output<typeof garbageTypeSchema>;
