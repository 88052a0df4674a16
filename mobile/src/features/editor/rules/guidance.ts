// What a rule card tells its user: the error at a date, the dates to offer, and its one hint.
import {
  type FieldErrorCode,
  type IsoDate,
  LAST_WEEK,
  LIMITS,
  type Rule,
  dateIn,
  firstDateOf,
  isIsoDate,
  monthAt,
  monthIndexOf,
  plusDays,
  weekdayOf,
  weekdayOnOrAfter,
} from "@garbage/recurrence";

import type { Messages } from "@/lib/messages/en";
import { monthAndDay } from "@/lib/messages/wording";

import type { RuleDraft } from "../draft/rule-draft";

/** For any date of a rule. `blank` is what to say while there is none. */
export function dateErrorText(code: FieldErrorCode, blank: string, t: Messages): string {
  const texts: Partial<Record<FieldErrorCode, string>> = {
    required: blank,
    end_before_start: t.editor.endBeforeStart,
    anchor_after_end: t.editor.startAfterEnd,
    never_in_period: t.editor.neverInPeriod,
  };
  return texts[code] ?? t.editor.dateOutOfRange;
}

export function anchorErrorText(
  card: RuleDraft,
  code: FieldErrorCode,
  today: IsoDate,
  t: Messages,
): string {
  if (code !== "anchor_weekday") return dateErrorText(code, t.editor.startRequired, t);
  const { anchorDate, weekdays } = card.patterns.biweekly;
  return t.editor.startWrongDay(
    monthAndDay(anchorDate, today, t),
    weekdayOf(anchorDate),
    weekdays[0] ?? 0,
  );
}

const latestOf = (dates: IsoDate[]): IsoDate => dates.reduce((a, b) => (a > b ? a : b));

/**
 * Start dates to offer, one for each week of the cycle. They lie around a start date on the wrong
 * weekday, or else come first after today or the rule's `from`.
 */
export function anchorOffers(
  { patterns, limits: { from = "" } }: RuleDraft,
  code: FieldErrorCode | undefined,
  today: IsoDate,
): IsoDate[] {
  const {
    weekdays: [weekday],
    anchorDate,
    everyWeeks = 2,
  } = patterns.biweekly;
  if (weekday === undefined || (anchorDate !== "" && code !== "anchor_weekday")) return [];
  const starts = [today, from, anchorDate && plusDays(anchorDate, -7)].filter(isIsoDate);
  const first = weekdayOnOrAfter(latestOf(starts), weekday);
  return Array.from({ length: everyWeeks }, (_, week) => plusDays(first, 7 * week)).filter(
    (date) => date <= LIMITS.latestAnchor,
  );
}

/** The days on which a new rule can take over, leaving the old one at least one date. */
export function changeSpan(rule: Rule): { from: IsoDate; to: IsoDate } | undefined {
  const first = firstDateOf(rule, LIMITS.earliestAnchor);
  const to = rule.until ?? LIMITS.latestAnchor;
  return first && first < to ? { from: plusDays(first, 1), to } : undefined;
}

/** When towns change their days: on the first of next month, and with the fiscal year on 1 April. */
export function changeOffers(today: IsoDate): IsoDate[] {
  const coming = Array.from({ length: 12 }, (_, ahead) =>
    dateIn(monthAt(monthIndexOf(today) + 1 + ahead), 1),
  );
  return coming.filter((date, ahead) => ahead === 0 || date.endsWith("-04-01"));
}

export function hintFor({ kind, patterns }: RuleDraft, t: Messages): string | undefined {
  switch (kind) {
    case "weekly":
      return undefined;
    case "monthlyDate":
      return patterns[kind].monthDays.some((day) => day > 28) ? t.editor.hintLateDay : undefined;
    case "nthWeekday": {
      const { nthPairs } = patterns[kind];
      if (nthPairs.some(({ n }) => n === 5)) return t.editor.hintFifth;
      const pair = nthPairs.find(({ n }) => n !== LAST_WEEK);
      return pair && t.editor.hintNth(pair.n, pair.weekday);
    }
    case "biweekly":
      return (patterns[kind].everyWeeks ?? 2) === 2 ? t.editor.hintBiweekly : undefined;
    default:
      return kind satisfies never;
  }
}
