// What a rule card tells its user: the error at its start date, the dates to offer, and its one hint.
import {
  type FieldErrorCode,
  type IsoDate,
  LIMITS,
  plusDays,
  weekdayOf,
  weekdayOnOrAfter,
  yearOf,
} from "@garbage/recurrence";

import type { Messages } from "@/lib/messages/en";

import type { RuleDraft } from "./draft";

export function anchorErrorText(
  rule: RuleDraft,
  code: FieldErrorCode,
  today: IsoDate,
  t: Messages,
): string {
  if (code === "required") return t.editor.startRequired;
  if (code !== "anchor_weekday") return t.editor.startOutOfRange;
  const date =
    yearOf(rule.anchorDate) === yearOf(today)
      ? t.date.monthDay(rule.anchorDate)
      : t.date.monthDayYear(rule.anchorDate);
  return t.editor.startWrongDay(date, weekdayOf(rule.anchorDate), rule.biweeklyDay ?? 0);
}

/** With no date yet, the weekday's next two: one for each phase. With a wrong one, its two neighbours. */
export function anchorOffers(
  rule: RuleDraft,
  code: FieldErrorCode | undefined,
  today: IsoDate,
): IsoDate[] {
  const { biweeklyDay, anchorDate } = rule;
  if (biweeklyDay === undefined || (anchorDate !== "" && code !== "anchor_weekday")) return [];
  const first = weekdayOnOrAfter(anchorDate === "" ? today : plusDays(anchorDate, -7), biweeklyDay);
  return [first, plusDays(first, 7)].filter(
    (date) => date >= LIMITS.earliestAnchor && date <= LIMITS.latestAnchor,
  );
}

export function hintFor({ kind, monthDays, nthPairs }: RuleDraft, t: Messages): string | undefined {
  if (kind === "biweekly") return t.editor.hintBiweekly;
  if (kind === "monthlyDate")
    return monthDays.some((day) => day > 28) ? t.editor.hintLateDay : undefined;
  if (kind !== "nthWeekday") return undefined;
  if (nthPairs.some(({ n }) => n === 5)) return t.editor.hintFifth;
  const [pair] = nthPairs;
  return pair && t.editor.hintNth(pair.n, pair.weekday);
}
