export const feed = {
  title: "Calendar feed",
  intro: "See your collection days in your calendar app or Home Assistant.",
  alarms: "Alarms in your calendar app",
  alarm: { morning: "In the morning", evening: "The evening before" },
  alarmTime: { morning: "Morning alarm", evening: "Evening alarm" },
  alarmsHelp:
    "Choose these before you subscribe. To change them later, remove the calendar from that app and subscribe again.",
  link: "Link",
  linkHelp: "A calendar that uses the link follows later changes.",
  create: "Create link",
  howTo:
    "Or enter this address in your calendar app. Anyone who has it can read your garbage types and notes.",
  subscribe: "Subscribe",
  subscribeHelp:
    "On an iPhone, keep the new calendar's alerts on. Android needs an app that takes subscriptions, such as ICSx⁵.",
  noCalendarApp: "No app on this phone takes subscriptions. Install one, or share the link.",
  share: "Share link",
  copied: "Link copied",
  replace: "Replace link",
  replaceTitle: "Replace this link?",
  replaceBody: "Calendars that use it stop updating until you give them the new one.",
  replaceAction: "Replace",
  end: "End link",
  endTitle: "End this link?",
  endBody: "Calendars that use it stop updating. Remove it from them too.",
  endAction: "End",
  unknown: "Could not check your link. Connect and try again.",
  file: "File",
  fileHelp:
    "For a calendar app that cannot reach your server. It holds the next 13 months, and does not follow later changes.",
  save: "Save as a file",
};
