export const reminder = {
  title: { daily: "Today's garbage", evening: "Tomorrow's garbage" },
  withYearEndCheck: (title: string): string => `${title}: check the year-end break`,
  unreadable: (names: string): string => `Update the app to see the days for ${names}.`,
  lastCall: {
    title: "Keep your reminders coming",
    body: "Open Garbage Day to schedule the next ones.",
  },
};
