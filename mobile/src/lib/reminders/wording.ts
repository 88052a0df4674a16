import type { SentReminder } from "@garbage/protocol";
import { distinctNames } from "@garbage/recurrence";

import type { Messages } from "../messages/en";
import type { ReceivedReminder } from "./push-gateway.types";

/** `unreadable` are the types that whoever worked the reminder out could give no dates to. */
export function wordReminder(
  { kind, body, checkYearEnd, unknown }: SentReminder,
  t: Messages,
  unreadable: { name: string }[] = [],
): ReceivedReminder {
  const title = t.reminder.title[kind];
  const names = distinctNames(unreadable).join(t.common.listSeparator);
  const lines = [
    body,
    unknown && t.common.labelled(t.calendar.unknown, unknown),
    unreadable.length > 0 && t.reminder.unreadable(names),
  ].filter(Boolean);
  const nothing = { daily: t.today.nothingToday, evening: t.today.nothingTomorrow }[kind];
  return {
    title: checkYearEnd ? t.reminder.withYearEndCheck(title) : title,
    body: lines.join("\n") || nothing,
  };
}
