export { type Reminder, dueBetween, dueOn, reminderOn } from "./agenda";
export {
  type IsoDate,
  dayOf,
  daysFrom,
  fromLocalDate,
  isIsoDate,
  monthNumberOf,
  plusDays,
  toLocalNoon,
  twoDigits,
  weekdayOf,
  weekdayOnOrAfter,
  yearOf,
} from "./iso-date";
export { type MonthIndex, dateIn, monthAt, monthGrid, monthIndexOf } from "./month";
export { nextOccurrences, occurrencesBetween, occursOn, skippedBetween } from "./occurrences";
export type { Holidays, NthPair, Rule, Schedule } from "./rule";
export { type Language, WEEKDAY_NAMES, summarize } from "./summary";
export { type FieldError, type FieldErrorCode, fieldErrorsOf } from "./validation/field-errors";
export {
  type GarbageTypeFields,
  TYPE_COLORS,
  garbageTypeSchema,
  ruleSchema,
} from "./validation/garbage-type";
export { LIMITS } from "./validation/limits";
export { singleLine, textLength } from "./validation/text";
export { instantIn, todayIn, wallClockIn } from "./zone";
