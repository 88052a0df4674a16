const count = (amount: number, unit: string): string =>
  `${amount} ${unit}${amount === 1 ? "" : "s"}`;

export const today = {
  nothingToday: "Nothing to put out today",
  nothingTomorrow: "Nothing to put out tomorrow",
  /** In place of those two, while some type's dates cannot be read or have run out. */
  unknown: "Check your town's leaflet",
  nextCollection: (when: string): string => `Next collection: ${when}`,
  added: "One-off collection",
  notes: "Notes",
  putOutBy: {
    label: "Put out by",
    add: "Add a “Put out by” time",
    remove: "Remove the time",
    passed: (time: string): string => `Was due by ${time}`,
  },
  comingUp: "Coming up",
  furtherAhead: "Further ahead",
  inDays: (days: number): string => `in ${count(days, "day")}`,
  addFirst: "Add your first garbage type",
  addFirstHelp: "Have your town's leaflet at hand.",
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
    enter: "Enter new dates",
    byType: "Type by type",
    pick: "Pick its dates",
    ended: "Has ended",
    endedTitle: (name: string): string => `Has “${name}” ended?`,
    endedBody: (day: string): string =>
      `From ${day} it counts as not collected, for everyone in your household.`,
    compare: (day: string): string =>
      `Your leaflet covers the days up to ${day}. Later ones follow its pattern, so compare them with the new leaflet.`,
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
