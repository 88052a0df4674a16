import type { CopyContext, Offer } from "@garbage/patterns";
import { type IsoDate, type Rule, occurrencesBetween, summarize } from "@garbage/recurrence";

import type { Messages } from "@/lib/messages/en";
import { namesOf } from "@/lib/messages/wording";

export function offerTitle({ account }: Offer, t: Messages): string {
  const say = (rules: Rule[]): string => summarize(rules, t.language);
  const { offers } = t.year;
  switch (account.kind) {
    case "pattern":
      return say(account.rules) + (account.skipHolidays ? ` · ${t.schedules.skipsHolidays}` : "");
    case "change":
      return offers.change(say(account.rules), t.date.monthDay(account.from));
    case "holidays":
      return account.skipHolidays ? t.editor.skipHolidays : offers.keepHolidays;
    case "noFifthWeek":
      return offers.noFifthWeek;
    case "slip":
      return offers.slip(t.date.monthDay(account.move.to));
    case "noPattern":
      return offers.noPattern(t.date.monthDay(account.until));
    case "sameDays":
      return offers.sameDays(account.name);
    case "break":
      return offers.break;
  }
}

/** What taking the offer does: to this type's days, or for a break to the other types. */
export function offerEffect(
  { account, dates, taken }: Offer,
  dueDates: IsoDate[],
  { others, holidays }: CopyContext,
  t: Messages,
): string {
  if (account.kind === "break") {
    const { from, to } = account.period;
    const stopped = others.filter(
      (other) =>
        occurrencesBetween(other, from, to, holidays).length >
        occurrencesBetween({ ...other, breaks: taken.schedule.breaks }, from, to, holidays).length,
    );
    const period =
      from === to ? t.date.tile(from) : t.date.range(t.date.tile(from), t.date.tile(to));
    return (
      t.year.forEveryType(period) +
      (stopped.length > 0 ? t.year.alsoStops(namesOf(stopped, t)) : "")
    );
  }
  if (dueDates.length === 0) return t.year.orTap;
  const due = new Set(dueDates);
  const kept = dates.filter((date) => due.has(date)).length;
  return t.year.effect(dates.length - kept, due.size - kept);
}
