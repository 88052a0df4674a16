import type { Rule } from "@garbage/recurrence";

import { weekday } from "./date";

const nth = (n: number): string => ["1st", "2nd", "3rd", "4th", "5th"][n - 1] ?? "";

export const editor = {
  newTitle: "New type",
  editTitle: "Edit type",
  name: "Name",
  namePlaceholder: "Burnable, Cans, Plastic…",
  color: "Color",
  colors: ["Red", "Blue", "Green", "Yellow", "Purple", "Sky blue", "Orange", "Gray"],
  note: "Note (optional)",
  notePlaceholder: "Sorting rule, bag, time…",
  rule: (position: number): string => `Rule ${position}`,
  addRule: "Add another rule",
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
  startOutOfRange: "Choose a date from 2000 to 2099",
  startWrongDay: (date: string, actual: number, wanted: number): string =>
    `${date} is a ${weekday(actual)}. Choose a ${weekday(wanted)}.`,
  hintLateDay: "A month without that day is skipped.",
  hintFifth: "A month without a 5th one is skipped.",
  hintNth: (n: number, day: number): string =>
    `“${nth(n)} ${weekday(day)}” is the one on days ${n * 7 - 6}–${n * 7}, whatever its row on the calendar.`,
  hintBiweekly: "Every 14 days. For “2nd & 4th”, use Nth weekday.",
  skipHolidays: "Skip public holidays",
  hintSkip: "A collection on a holiday is skipped, not moved.",
  preview: "Next 5 dates",
  previewEmpty: "The dates appear once a rule is complete.",
  previewWrongStart: "The start date is not on the chosen weekday.",
  previewPartial: "An unfinished rule is left out.",
  previewSkipped: (date: string, holiday: string): string => `${date} is skipped: ${holiday}`,
  previewNoHolidays: (years: string): string =>
    `Holidays for ${years} are unavailable, so none is skipped.`,
  deleteType: "Delete garbage type",
  leaveTitle: "Discard your changes?",
  leaveBody: "What you entered has not been saved.",
  keepEditing: "Keep editing",
  saveFailed: "Could not save. What you entered is still here.",
  gone: "This garbage type was deleted",
  toList: "Go to Schedules",
};
