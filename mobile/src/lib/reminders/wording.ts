import { type SentReminder, nameWithKind, putOutByText } from "@garbage/protocol";
import { distinctNames } from "@garbage/recurrence";

import type { Messages } from "../messages/en";
import type { ReceivedReminder } from "./push-gateway.types";

const joined = (names: string[], t: Messages): string =>
  names.map((name) => nameWithKind(name, t.language)).join("・");

/**
 * One "put out by" line for each time, earliest first. It names its types unless all share the
 * time.
 */
function timeLines(due: SentReminder["due"], t: Messages): string[] {
  const times = new Set(due.flatMap(({ putOutBy }) => putOutBy ?? []));
  return [...times].sort().map((time) => {
    const types = due.filter(({ putOutBy }) => putOutBy === time);
    const text = putOutByText(time, t.language);
    if (types.length === due.length) return text;
    return t.common.labelled(distinctNames(types).join("・"), text);
  });
}

/**
 * A reminder's title and body. `unreadable` lists the types whose dates this release cannot read.
 */
export function wordReminder(
  { kind, due, checkYearEnd, unknown }: SentReminder,
  t: Messages,
  unreadable: { name: string }[] = [],
): ReceivedReminder {
  const title = t.reminder.title[kind];
  const names = distinctNames(unreadable).join(t.common.listSeparator);
  const lines = [
    joined(distinctNames(due), t),
    ...timeLines(due, t),
    unknown && t.common.labelled(t.calendar.unknown, joined(unknown, t)),
    unreadable.length > 0 && t.reminder.unreadable(names),
  ].filter(Boolean);
  const nothing = { daily: t.today.nothingToday, evening: t.today.nothingTomorrow }[kind];
  return {
    title: checkYearEnd ? t.reminder.withYearEndCheck(title) : title,
    body: lines.join("\n") || nothing,
  };
}
