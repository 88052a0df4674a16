/** Each name is a route, an icon and a message. */
export const TABS = ["today", "calendar", "schedules", "settings"] as const;
