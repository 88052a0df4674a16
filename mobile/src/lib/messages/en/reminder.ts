export const reminder = {
  title: "Today's garbage",
  lastCall: {
    title: "Keep your reminders coming",
    body: "Open Garbage Day to schedule the next ones.",
  },
};
