export const settings = {
  reminder: "Reminder",
  dailyReminder: "Daily reminder",
  time: "Reminder time",
  eveningReminder: "Evening before",
  eveningTime: "Evening time",
  lateDailyTime: (time: string): string =>
    `At ${time} you would hear of that same day's garbage, after the truck. For the next day's, switch on “Evening before”.`,
  remindWhenEmpty: "Remind even when nothing is due",
  blocked: "Notifications are turned off for this app, so it cannot remind you.",
  openSettings: "Open system settings",
  browserSettings:
    "Allow notifications for this site in your browser's site settings, then come back.",
  obstacles: {
    plainHttp:
      "Browsers allow reminders only over HTTPS. Ask whoever runs your server for an https:// address.",
    notOnHomeScreen:
      "On an iPhone or iPad, a browser tab cannot remind you. Tap Share, then Add to Home Screen. Open the app from there, and sign in with your account key.",
    noNotifications: "This browser has no notifications. Use another browser, or the phone app.",
  },
  onlyWhileOpen: "In a browser, reminders come only while the app is open.",
  openNowAndThen:
    "Open the app about once a week. After iOS has closed it, reminders miss your family's changes until you do.",
  useCalendar: "Let your calendar app remind you",
  useCalendarHelp: "It works while this app is closed.",
  exactAlarms: "Alarms & reminders",
  exactAlarmsHelp: "Allow this, or Android may deliver the reminder up to an hour late.",
  exactAlarmsTitle: "Get reminders on time",
  exactAlarmsBody:
    "Android may deliver a reminder up to an hour late, unless “Alarms & reminders” is allowed for this app.",
  notNow: "Not now",
  nextReminder: (when: string): string => `Next reminder: ${when}`,
  noNextReminder: "Nothing is due in the next 60 days",
  lastSync: (when: string): string => `Last sync: ${when}`,
  sharing: "Sharing",
  account: "Account",
  changeName: "Change your name",
  copyKey: "Copy key",
  keyCopied: "Key copied. Paste it somewhere private.",
  keyOffer:
    "Keep a copy of your account key. If you lose this device without one, nobody can invite or remove members.",
  showKey: "Show account key",
  hideKey: "Hide account key",
  keyHelp:
    "Use it to sign in on another device. Keep a copy somewhere private: it is the only way into your account.",
  keyMissing: "This device no longer has the key.",
  signOut: "Sign out",
  signOutTitle: "Sign out before syncing?",
  signOutUnreviewedTitle: "Sign out before reviewing?",
  reviewLost: (count: number): string =>
    `${count === 1 ? "1 change" : `${count} changes`} that you have not reviewed will be dropped, and cannot be put back.`,
  lossConcerns: (subjects: string): string => `This concerns ${subjects}.`,
  deleteAccount: "Delete account",
  deleteTitle: "Delete your account?",
  deleteBody:
    "Your account, settings and membership are deleted. Garbage types stay with the household. This cannot be undone.",
  deleteAlone: "Your account and settings are deleted. This cannot be undone.",
  deleteWithHousehold: (household: string): string =>
    `Your account is deleted, and so is “${household}” with all its garbage types. This cannot be undone.`,
  ownerTitle: "Your household needs an owner",
};
