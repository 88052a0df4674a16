import {
  type Cancellation,
  type IsoDate,
  type LastOccurrence,
  type Schedule,
  cancellationsBetween,
  fieldErrorsOf,
  lastOccurrence,
  nextOccurrences,
  plusDays,
  ruleSchema,
} from "@garbage/recurrence";

import { type HolidayBook, decidingHolidayYears } from "@/lib/dates/holiday-book";

import { type Draft, hasDates } from "../draft/draft";
import { ruleInputOf } from "../draft/rule-draft";

const PREVIEW_LENGTH = 5;
/** How far past a schedule's last date the preview looks for dates that were taken away. */
const LOOKAHEAD_DAYS = 366;

export type Preview = {
  dates: IsoDate[];
  /** Dates that a rule names among these, but that are not due. */
  cancelled: Cancellation[];
  /** Absent until there is a finished rule or a date. */
  end: LastOccurrence | undefined;
  /** The years whose holidays decide these dates. */
  holidayYears: number[];
  /** Some rule is not finished, and so is not in the dates. */
  isPartial: boolean;
  hasWrongStart: boolean;
};

export function previewOf(
  draft: Draft,
  schedule: Schedule,
  today: IsoDate,
  holidays: HolidayBook,
): Preview {
  const isEmpty = schedule.rules.length === 0 && !hasDates(schedule);
  const dates = nextOccurrences(schedule, today, PREVIEW_LENGTH, holidays.dates);
  const last = dates[PREVIEW_LENGTH - 1] ?? plusDays(dates.at(-1) ?? today, LOOKAHEAD_DAYS);
  const isPartial = schedule.rules.length < draft.rules.length;
  return {
    dates,
    cancelled: cancellationsBetween(schedule, today, last, holidays.dates),
    // An unfinished rule may well go on.
    end: isEmpty || isPartial ? undefined : lastOccurrence(schedule, holidays.dates),
    holidayYears: decidingHolidayYears(schedule, dates),
    isPartial: isPartial && !isEmpty,
    hasWrongStart: draft.rules
      .flatMap((card) => fieldErrorsOf(ruleSchema.safeParse(ruleInputOf(card)).error))
      .some(({ code }) => code === "anchor_weekday"),
  };
}
