export const reminder = {
  title: { daily: "Today's garbage", evening: "Tomorrow's garbage" },
  withYearEndCheck: (title: string): string => `${title}: check the year-end break`,
  unreadable: (names: string): string => `Update the app to see the days for ${names}.`,
  tooLate: (time: string, putOutBy: string): string =>
    `Garbage must be out by ${putOutBy}, so a reminder at ${time} comes too late. Choose an earlier time.`,
  offer: {
    title: "Get a reminder?",
    daily: (time: string): string => `At ${time} on each collection day.`,
    evening: (time: string): string => `At ${time} on the evening before each collection.`,
    accept: "Remind me",
    decline: "No thanks",
    isOn: "The reminder is on. You can change its time in Settings.",
    blocked: "This app is not allowed to notify you.",
    allow: "Allow notifications",
    notInBrowser: "This browser cannot remind you as it is set up. Your calendar app can.",
    useCalendar: "Use my calendar",
  },
  lastCall: {
    title: "Keep your reminders coming",
    body: "Open Garbage Day to schedule the next ones.",
  },
};
