// The review's sentences.
import type { Span } from "@garbage/leaflet";
import { type IsoDate, NO_HOLIDAYS, nextOccurrences, plusDays } from "@garbage/recurrence";

import type { Messages } from "@/lib/messages/en";
import { shortDate } from "@/lib/messages/wording";

import type { Plan } from "../merge/plan";

export const MOST_DATES = 3;

/** The first few. A date says its year only where that differs from the one before. */
export function dateList(dates: IsoDate[], today: IsoDate, t: Messages): string {
  const text = dates
    .slice(0, MOST_DATES)
    .map((date, at) => shortDate(date, dates[at - 1] ?? today, t))
    .join(" · ");
  return dates.length > MOST_DATES ? t.leaflet.review.andLater(text) : text;
}

/** Where the leaflet ends, and what holds past that. */
export function spanText({ to }: Span, plan: Plan, today: IsoDate, t: Messages): string {
  const say = t.leaflet.review;
  const kept = plan.types.filter(({ isChosen, status }) => isChosen || status === "unchanged");
  const going = kept.filter(
    ({ fields }) => nextOccurrences(fields, plusDays(to, 1), 1, NO_HOLIDAYS).length > 0,
  );
  const continued = going.length === kept.length ? say.allContinued : say.someContinued;
  const starts = plan.replacesAll ? say.startsAfterGap : say.starts;
  const after = going.length > 0 ? [continued] : [];
  return [
    ...(plan.startsOn ? [starts(t.date.monthDayYear(plan.startsOn))] : []),
    (to < today ? say.ended : say.ends)(t.date.monthDayYear(to)),
    ...(to < today && !plan.isSuperseded ? [say.lookForNewer] : []),
    ...(plan.isSuperseded ? [say.laterStays] : after),
  ].join(t.language === "ja" ? "" : " ");
}
