import * as z from "zod";

import type { HouseholdBreaks, Schedule } from "../rule";
import { dateSchema } from "./date";
import { whenValid } from "./field-errors";
import { LIMITS } from "./limits";
import { ruleSchema } from "./rule";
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

export const hasRuleOrDate = ({ rules, addedDates = [] }: Schedule): boolean =>
  rules.length > 0 || addedDates.length > 0;

const dateList = z
  .array(dateSchema)
  .overwrite((dates) => [...new Set(dates)].sort())
  .max(LIMITS.datesPerList, "too_many");

const scheduleShape = {
  skipHolidays: z.boolean(),
  rules: z.array(ruleSchema).max(LIMITS.rulesPerType, "too_many"),
  addedDates: dateList.optional(),
  skippedDates: dateList.optional(),
} satisfies Record<Exclude<keyof Schedule, keyof HouseholdBreaks>, z.ZodType>;

/** A type's fields, each checked by itself. Extend this one. */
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
  ...scheduleShape,
});

/** What a person enters for a garbage type. The editor and the backend both validate with it. */
export const garbageTypeSchema = garbageTypeFieldsSchema
  .refine(hasRuleOrDate, {
    path: ["rules"],
    error: "required",
    when: whenValid("rules", "addedDates"),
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
  );

export type GarbageTypeFields = z.output<typeof garbageTypeSchema>;
