import { LAST_WEEK, type Limits, type Rule, type Kind } from "@garbage/recurrence";
import { format } from "date-fns/format";

import { weekday } from "./date";

const nth = (n: number): string =>
  n === LAST_WEEK ? "Last" : (["1st", "2nd", "3rd", "4th", "5th"][n - 1] ?? "");

const monthAs =
  (pattern: string) =>
  (month: number): string =>
    format(new Date(2001, month - 1, 15), pattern);

export const editor = {
  newTitle: "New type",
  editTitle: "Edit type",
  name: "Name",
  namePlaceholder: "Burnable, Cans, Plastic…",
  nameTaken: "Another type already has this name.",
  commonTypes: "Common types",
  /** With the Japanese that is on the bag and at the collection point. */
  commonNames: {
    burnable: ["Burnable", "燃やすごみ"],
    nonBurnable: ["Non-burnable", "燃やさないごみ"],
    recyclables: ["Recyclables", "資源"],
    plastic: ["Plastic", "プラスチック"],
    glass: ["Glass bottles", "びん"],
    cans: ["Cans", "缶"],
    pet: ["PET bottles", "ペットボトル"],
    paper: ["Paper", "古紙"],
    cardboard: ["Cardboard", "段ボール"],
    cloth: ["Clothes", "古着"],
    hazardous: ["Hazardous", "有害ごみ"],
    bulky: ["Bulky", "粗大ごみ"],
  } satisfies Partial<Record<Kind, string[]>>,
  useName: (name: string): string => `Call it ${name}`,
  color: "Color",
  colorUnknown: "Choose one of these colors",
  colors: ["Red", "Blue", "Green", "Yellow", "Purple", "Sky blue", "Orange", "Gray"],
  note: "Note (optional)",
  notePlaceholder: "Sorting rule, bag…",
  rule: (position: number): string => `Rule ${position}`,
  addRule: "Add another rule",
  addFirstRule: "Add a rule",
  ruleLimit: (most: number): string =>
    `A type can have ${most} rules at a time. Remove or end one.`,
  ruleLimitInAll: (most: number): string =>
    `A type can have ${most} rules in all. Remove one that has ended.`,
  removeRule: (position: number): string => `Remove rule ${position}`,
  pattern: "Pattern",
  patterns: {
    weekly: "Weekly",
    monthlyDate: "Monthly date",
    nthWeekday: "Nth weekday",
    biweekly: "Biweekly",
  } satisfies Record<Rule["kind"], string>,
  prompts: {
    weekly: "Choose at least one weekday",
    monthlyDate: "Choose at least one day of the month",
    nthWeekday: "Choose at least one week and weekday",
    biweekly: "Choose a weekday",
  } satisfies Record<Rule["kind"], string>,
  weekday: "Weekday",
  monthDay: (day: number): string => `Day ${day}`,
  nth,
  nthPair: (n: number, day: number): string => `${nth(n)} ${weekday(day)}`,
  startDate: "Start date",
  startOn: (date: string): string => `Start on ${date}`,
  startRequired: "Choose a date on which it is collected",
  startAfterEnd: "The start date is after the rule’s last day",
  dateOutOfRange: "Choose a date from 2000 to 2099",
  startWrongDay: (date: string, actual: number, wanted: number): string =>
    `${date} is a ${weekday(actual)}. Choose a ${weekday(wanted)}.`,
  hintLateDay: "A month without that day is skipped.",
  hintFifth: "A month without a 5th one is skipped. “Last” is under More.",
  hintNth: (n: number, day: number): string =>
    `“${nth(n)} ${weekday(day)}” is the one on days ${n * 7 - 6}–${n * 7}, whatever its row on the calendar.`,
  hintBiweekly: "Every 14 days. For “2nd & 4th”, use Nth weekday.",
  more: "More",
  cycle: "How often",
  everyWeeks: (weeks: number): string => `Every ${weeks} weeks`,
  limits: {
    months: "Only in certain months",
    from: "From a date",
    until: "Until a date",
  } satisfies Record<keyof Limits, string>,
  limitDates: { from: "First day", until: "Last day" },
  limitRequired: "Choose a date, or switch this off",
  month: monthAs("MMMM"),
  monthShort: monthAs("MMM"),
  monthsRequired: "Choose at least one month",
  neverInMonths: "These months never have that day",
  neverInPeriod: "The rule has no date in this period",
  endBeforeStart: "The last day is before the first",
  fromDay: (date: string): string => `From ${date}`,
  firstDate: (date: string): string => `First collection: ${date}`,
  slipped: (from: string, to: string): string =>
    `${from} was moved to ${to}, and the cycle goes on from there.`,
  laterChange: "New days from…",
  laterChangeHelp: "Days before that date stay as they are.",
  changeOn: (date: string): string => `New days from ${date}`,
  otherDate: "Other",
  pickDates: "No fixed pattern? Pick dates",
  pickedDates: (count: number): string => (count === 1 ? "1 picked date" : `${count} picked dates`),
  datesRequired: "Pick at least one date, or add a rule",
  dateLimit: (most: number): string => `A list can hold ${most} dates. Take some out.`,
  madeRoom: (date: string): string => `To make room, what ended before ${date} was taken out.`,
  stranded: (count: number): string =>
    count === 1
      ? "A collection was moved from a day that the new pattern does not have:"
      : "Collections were moved from days that the new pattern does not have:",
  strandedMove: (from: string, to: string): string => `${to}, moved from ${from}`,
  keepMoved: "Keep as extra",
  dropMoved: "Drop",
  skipHolidays: "Skip public holidays",
  hintSkip: "A collection on a holiday is skipped, not moved.",
  preview: "Next 5 dates",
  previewEmpty: "The dates appear once a rule is complete.",
  previewWrongStart: "The start date is not on the chosen weekday.",
  previewPartial: "An unfinished rule is left out.",
  previewSkipped: (date: string, holiday: string): string => `${date} is skipped: ${holiday}`,
  previewCancelled: (date: string, why: string): string => `${date}: ${why}`,
  previewMoreCancelled: (count: number): string => `and ${count} more without collection`,
  previewNoHolidays: (years: string): string =>
    `Holidays for ${years} are unavailable, so none is skipped.`,
  done: "Done",
  duplicate: "Duplicate",
  deleteType: "Delete garbage type",
  leaveTitle: "Discard your changes?",
  leaveBody: "What you entered has not been saved.",
  keepEditing: "Keep editing",
  saveFailed: "Could not save. What you entered is still here.",
  gone: "This garbage type was deleted",
  toList: "Go to Schedules",
};
