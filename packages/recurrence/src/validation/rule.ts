import * as z from "zod";

import { weekdayOf } from "../iso-date";
import { firstDateOf } from "../occurrences";
import { recurs } from "../reach";
import { type Handled, LAST_WEEK, type Rule, type RuleBase, weekRank } from "../rule";
import { dateSchema } from "./date";
import { type FieldErrorCode, isValidSoFar, whenValid } from "./field-errors";
import { LIMITS } from "./limits";

function sortedSet<T>(item: z.ZodType<T, T>, rank: (value: T) => number): z.ZodType<T[], T[]> {
  return z
    .array(item)
    .min(1, "required")
    .overwrite((values) =>
      [...new Map(values.map((value) => [rank(value), value])).values()].sort(
        (a, b) => rank(a) - rank(b),
      ),
    );
}

const between = (min: number, max: number): z.ZodInt =>
  z.int().min(min, "out_of_range").max(max, "out_of_range");

const weekday = between(0, 6);
const nthPair = z.object({
  n: between(LAST_WEEK, 5)
    .refine((n) => n !== 0, "out_of_range")
    .meta({ description: "1 to 5, or -1 for the last" }),
  weekday,
});

const limits = {
  months: sortedSet(between(1, 12), Number).optional(),
  from: dateSchema.optional(),
  until: dateSchema.optional(),
  takesOver: z
    .literal(true)
    .optional()
    .meta({ description: "New days for the rule before it, which ends on the eve of `from`" }),
} satisfies Record<keyof RuleBase, z.ZodType>;

const shapes = {
  weekly: z.object({
    kind: z.literal("weekly"),
    weekdays: sortedSet(weekday, Number),
    ...limits,
  }),
  monthlyDate: z.object({
    kind: z.literal("monthlyDate"),
    monthDays: sortedSet(between(1, 31), Number),
    ...limits,
  }),
  nthWeekday: z.object({
    kind: z.literal("nthWeekday"),
    nthPairs: sortedSet(nthPair, (pair) => weekRank(pair.n) * 7 + pair.weekday),
    ...limits,
  }),
  biweekly: z
    .object({
      kind: z.literal("biweekly"),
      weekdays: z
        .array(weekday)
        .min(1, "required")
        .max(1, "too_many")
        .transform((weekdays) => weekdays as [number]),
      anchorDate: dateSchema,
      everyWeeks: z.union([z.literal(2), z.literal(3), z.literal(4)], "out_of_range").optional(),
      ...limits,
    })
    .refine((rule) => weekdayOf(rule.anchorDate) === rule.weekdays[0], {
      path: ["anchorDate"],
      error: "anchor_weekday",
      when: whenValid("weekdays", "anchorDate"),
    }),
} satisfies Record<Rule["kind"], z.ZodType>;

/** Removes fields that hold their default, so that a rule has only one stored form. */
function withoutDefaults<
  T extends Handled<Rule, "kind" | "months" | "from" | "until" | "takesOver">,
>(rule: T): T {
  const tidy = { ...rule };
  if (tidy.months === undefined || tidy.months.length === 12) delete tidy.months;
  if (tidy.from === undefined) delete tidy.from;
  if (tidy.until === undefined) delete tidy.until;
  if (tidy.takesOver === undefined) delete tidy.takesOver;
  if (tidy.kind === "biweekly" && (tidy.everyWeeks ?? 2) === 2) delete tidy.everyWeeks;
  return tidy;
}

/** The arguments of a check on `field` that waits only for the fields that it reads. */
function errorAt(
  field: string,
  error: FieldErrorCode,
  alsoReads: string[],
): z.core.$ZodCustomParams {
  return { path: [field], error, when: whenValid("kind", field, ...alsoReads) };
}

const PATTERN_FIELDS = ["weekdays", "monthDays", "nthPairs"];

export const ruleSchema = z
  .discriminatedUnion("kind", [
    shapes.weekly,
    shapes.monthlyDate,
    shapes.nthWeekday,
    shapes.biweekly,
  ])
  .refine(
    ({ from, until }) => !from || !until || from <= until,
    errorAt("until", "end_before_start", ["from"]),
  )
  .refine(
    (rule) => rule.kind !== "biweekly" || !rule.until || rule.anchorDate <= rule.until,
    errorAt("anchorDate", "anchor_after_end", ["until"]),
  )
  .refine((rule) => recurs(rule), errorAt("months", "never_in_months", PATTERN_FIELDS))
  .refine((rule) => !rule.until || firstDateOf(rule, LIMITS.earliestAnchor) !== undefined, {
    path: ["until"],
    error: "never_in_period" satisfies FieldErrorCode,
    when: isValidSoFar,
  })
  .overwrite(withoutDefaults)
  .meta({ id: "Rule" }) satisfies z.ZodType<Rule>;
