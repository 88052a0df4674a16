export {
  type Reminder,
  distinctNames,
  dueBetween,
  dueOn,
  reminderAbout,
  reminderOn,
} from "./agenda";
export { breakOn, isYearly, turnOfBreak, withBreaks } from "./breaks";
export { cycleEndAfter, cycleOn, moveCycle, withoutCycleMove } from "./edits/cycles";
export { addDate, cancelDate, moveDate, restoreDate, setDue, skipDate } from "./edits/dates";
export { withoutPast } from "./edits/past";
export type { EditErrorCode, EditResult } from "./edits/result";
export { lostMoves, withoutStranded, withoutStrandedChanges } from "./edits/stranded";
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
export { KINDS, type Kind, endsInKind, kindOf, kindsOf } from "./kinds";
export { firstUnknownDay, isListedOn, isUnknownOn, unknownDaysBetween, unknownOn } from "./known";
export { type MonthIndex, dateIn, monthAt, monthGrid, monthIndexOf } from "./month";
export {
  type Cancellation,
  type LastOccurrence,
  NO_HOLIDAYS,
  cancellationsBetween,
  firstDateOf,
  isNamed,
  lastOccurrence,
  nextOccurrences,
  occurrencesBetween,
  occursOn,
  skippedBetween,
} from "./occurrences";
export { type OneOff, isListed, oneOffOn, oneOffsOf, undoOneOff } from "./one-offs";
export { plainDaysOf } from "./plain-schedule";
export {
  type Break,
  type Handled,
  type Holidays,
  type HouseholdBreaks,
  LAST_WEEK,
  type Limits,
  type Move,
  type NthPair,
  type Rule,
  type RuleBase,
  type Schedule,
  type Slip,
  weekRank,
} from "./rule";
export { hasTooManyRules, withoutRule } from "./rule-list";
export { startOfSlip } from "./slips";
export { type Language, PHRASES, WEEKDAY_NAMES } from "./summary/phrases";
export { summarize, summarizeSchedule } from "./summary/summary";
export { breakSchema, breaksSchema } from "./validation/break";
export { type FieldError, type FieldErrorCode, fieldErrorsOf } from "./validation/field-errors";
export {
  type GarbageTypeFields,
  DATE_FIELDS,
  TYPE_COLORS,
  garbageTypeFieldsSchema,
  garbageTypeSchema,
} from "./validation/garbage-type";
export { LIMITS } from "./validation/limits";
export { ruleSchema } from "./validation/rule";
export { singleLine, textLength } from "./validation/text";
export { timeSchema } from "./validation/time";
export { comingNewYear, isNewYearAnswered, needsYearEndCheck, touchesYearEnd } from "./year-end";
export { instantIn, todayIn, wallClockIn } from "./zone";
