import * as z from "zod";

import type { HouseholdBreaks, Schedule, Slip } from "../rule";
import { hasTooManyRules, withTrueTakeOvers } from "../rule-list";
import { breakDaysShape } from "./break";
import { dateSchema } from "./date";
import { isValidSoFar, whenValid } from "./field-errors";
import { LIMITS } from "./limits";
import { ruleSchema } from "./rule";
import { paragraph, singleLine } from "./text";
import { timeSchema } from "./time";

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

export const hasRuleOrDate = ({ rules, addedDates = [], movedDates = {} }: Schedule): boolean =>
  rules.length + addedDates.length + Object.keys(movedDates).length > 0;

const dateList = z
  .array(dateSchema)
  .overwrite((dates) => [...new Set(dates)].sort())
  .max(LIMITS.datesPerList, "too_many");

function byDate<T>(
  value: z.ZodType<T, T>,
  most: number,
): z.ZodType<Record<string, T>, Record<string, T>> {
  return z.record(dateSchema, value).refine((days) => Object.keys(days).length <= most, "too_many");
}

/** More than a fortnightly rule's dates in the calendar's three years. */
const MOST_REPLACED = 100;

const slipSchema = z.object({
  to: dateSchema,
  anchorDate: dateSchema,
  replaced: byDate(dateSchema.nullable(), MOST_REPLACED).optional(),
} satisfies Record<keyof Slip, z.ZodType>);

const scheduleShape = {
  skipHolidays: z.boolean(),
  rules: z
    .array(ruleSchema)
    .max(LIMITS.rulesInAll, "too_many")
    .refine((rules) => !hasTooManyRules(rules), { error: "too_many", when: isValidSoFar })
    .transform(withTrueTakeOvers)
    .meta({ description: `Up to ${LIMITS.rulesPerType} may be in force on any one day` }),
  addedDates: dateList.optional(),
  skippedDates: dateList.optional(),
  movedDates: byDate(dateSchema, LIMITS.datesPerList)
    .refine((moves) => Object.entries(moves).every(([from, to]) => from !== to), "same_day")
    .optional()
    .meta({ description: "From the day that the schedule names, to the day of collection" }),
  slips: byDate(slipSchema, LIMITS.slipsPerType)
    .refine((slips) => Object.entries(slips).every(([from, { to }]) => from !== to), "same_day")
    .optional()
    .meta({ description: "At each key, the cycle with that anchor stops, and runs on from `to`" }),
  knownUntil: dateSchema.optional().meta({ description: "The last day that the leaflet covered" }),
} satisfies Record<Exclude<keyof Schedule, keyof HouseholdBreaks>, z.ZodType>;

/** The fields of a type or a break that decide dates. An app that lacks one must not guess. */
export const DATE_FIELDS: string[] = Object.keys({ ...scheduleShape, ...breakDaysShape });

/** A type's fields with no checks across fields. Extend this schema, not `garbageTypeSchema`. */
export const garbageTypeFieldsSchema = z.object({
  name: singleLine(LIMITS.typeName),
  color: z
    .string()
    .overwrite((text) => text.normalize("NFKC").trim().toUpperCase())
    .refine((color) => TYPE_COLORS.some((preset) => preset === color), "unknown_color")
    .meta({ description: `One of ${TYPE_COLORS.join(", ")}` }),
  note: paragraph(LIMITS.note)
    .optional()
    .overwrite((note) => note || undefined),
  putOutBy: timeSchema
    .optional()
    .meta({ description: "HH:mm by which it must be out on its day. It changes no date" }),
  ...scheduleShape,
});

/** What a person enters for a garbage type. The editor and the backend both validate with it. */
export const garbageTypeSchema = garbageTypeFieldsSchema
  .refine(hasRuleOrDate, {
    path: ["rules"],
    error: "required",
    when: whenValid("rules", "addedDates", "movedDates"),
  })
  .refine(
    ({ addedDates, skippedDates = [] }) => {
      const added = new Set(addedDates);
      return !skippedDates.some((date) => added.has(date));
    },
    {
      path: ["skippedDates"],
      error: "added_and_skipped",
      when: whenValid("addedDates", "skippedDates"),
    },
  )
  .refine(({ addedDates, movedDates }) => !addedDates?.some((date) => movedDates?.[date]), {
    path: ["movedDates"],
    error: "added_and_skipped",
    when: whenValid("addedDates", "movedDates"),
  });

export type GarbageTypeFields = z.output<typeof garbageTypeSchema>;
