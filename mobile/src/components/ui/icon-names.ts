/** Each icon's SF Symbols name and its Material Symbols name. Then run `npm run generate:outlines`. */
export const ICONS = {
  today: { sf: "sun.max", md: "wb_sunny" },
  calendar: { sf: "calendar", md: "calendar_month" },
  schedules: { sf: "list.bullet", md: "format_list_bulleted" },
  settings: { sf: "gearshape", md: "settings" },
  previous: { sf: "chevron.left", md: "chevron_left" },
  next: { sf: "chevron.right", md: "chevron_right" },
  expand: { sf: "chevron.down", md: "expand_more" },
  collapse: { sf: "chevron.up", md: "expand_less" },
  check: { sf: "checkmark", md: "check" },
  add: { sf: "plus", md: "add" },
  close: { sf: "xmark", md: "close" },
  remove: { sf: "trash", md: "delete" },
  more: { sf: "ellipsis", md: "more_horiz" },
  print: { sf: "printer", md: "print" },
  hint: { sf: "info.circle", md: "info" },
  error: { sf: "exclamationmark.circle", md: "error" },
} as const;

export type IconName = keyof typeof ICONS;
