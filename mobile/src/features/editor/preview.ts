import {
  type IsoDate,
  type Schedule,
  fieldErrorsOf,
  nextOccurrences,
  ruleSchema,
  skippedBetween,
  yearOf,
} from "@garbage/recurrence";

import type { HolidayBook } from "@/lib/dates/holiday-book";
import type { Holiday } from "@/lib/storage/records";

import { type RuleDraft, ruleInputOf } from "./draft";

const PREVIEW_LENGTH = 5;

export type Preview = {
  dates: IsoDate[];
  /** Holidays that took away a date before the last one shown. */
  skipped: Holiday[];
  /** The years whose holidays decide these dates. */
  holidayYears: number[];
  /** Some rule is not finished, and so is not in the dates. */
  isPartial: boolean;
  hasWrongStart: boolean;
};

export function previewOf(
  cards: RuleDraft[],
  skipHolidays: boolean,
  today: IsoDate,
  holidays: HolidayBook,
): Preview {
  const results = cards.map((card) => ruleSchema.safeParse(ruleInputOf(card)));
  const rules = results.flatMap(({ data }) => data ?? []);
  const schedule: Schedule = { rules, skipHolidays };
  const dates =
    rules.length > 0 ? nextOccurrences(schedule, today, PREVIEW_LENGTH, holidays.dates) : [];
  const skipped = skippedBetween(schedule, today, dates.at(-1) ?? today, holidays.dates);
  return {
    dates,
    skipped: skipped.flatMap((date) => holidays.byDate.get(date) ?? []),
    holidayYears: skipHolidays ? [...new Set(dates.map(yearOf))] : [],
    isPartial: rules.length > 0 && rules.length < cards.length,
    hasWrongStart: results
      .flatMap(({ error }) => fieldErrorsOf(error))
      .some(({ code }) => code === "anchor_weekday"),
  };
}
