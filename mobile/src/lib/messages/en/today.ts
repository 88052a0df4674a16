const count = (amount: number, unit: string): string =>
  `${amount} ${unit}${amount === 1 ? "" : "s"}`;

export const today = {
  nothingToday: "Nothing to put out today",
  nothingTomorrow: "Nothing to put out tomorrow",
  /** In place of those two, while some type's dates cannot be read. */
  unknown: "Check your town's leaflet",
  nextCollection: (when: string): string => `Next collection: ${when}`,
  added: "One-off collection",
  notes: "Notes",
  comingUp: "Coming up",
  inDays: (days: number): string => `in ${count(days, "day")}`,
  addFirst: "Add your first garbage type",
  addFirstHelp: "Have your town's collection leaflet at hand.",
  yearEnd: {
    title: "Does collection stop at New Year?",
    body: (days: string): string => `No collection ${days}, every year`,
    help: "Compare with your town's leaflet.",
    change: "Change",
    goesOn: "Collection goes on",
    later: "Later",
    saved: "Saved. You can change it in Schedules, under Breaks.",
    answered: "Already answered on another device. See Breaks in Schedules.",
  },
  leaflet: {
    title: "Time for the new leaflet",
    lastDate: (date: string, names: string): string => `Last date ${date}: ${names}`,
    enter: "Enter new dates",
    dismiss: "Dismiss",
  },
  clock: {
    days: (amount: number): string => count(amount, "day"),
    hours: (amount: number): string => count(amount, "hour"),
    minutes: (amount: number): string => count(amount, "minute"),
    wrong: (by: string, isBehind: boolean): string =>
      `This device's clock is about ${by} ${isBehind ? "behind" : "ahead"}. Correct it in the device's settings, or days and reminders will be wrong.`,
  },
};
