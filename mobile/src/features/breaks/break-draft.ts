// A break while it is being entered: two days on a calendar, and whether they come back each year.
import {
  type Break,
  type IsoDate,
  breakSchema,
  daysFrom,
  fieldErrorsOf,
  isYearly,
  plusDays,
  turnOfBreak,
} from "@garbage/recurrence";

import { sameBreak, withoutYears } from "@/lib/dates/break-list";

export type End = "from" | "to";
/** An end is empty until it is chosen. */
export type BreakDraft = Record<End, IsoDate> & { yearly: boolean };
export type BreakProblem = {
  at: End;
  code: "required" | "endBeforeStart" | "wholeYear" | "outOfRange";
};

export function draftOf(period: Break | undefined, today: IsoDate): BreakDraft {
  if (!period) return { from: "", to: "", yearly: true };
  const { from, to } = turnOfBreak(period, today);
  const draft = { from, to, yearly: isYearly(period.from) };
  // A break that names 29 February opens in a leap year, or saving it would lose that day.
  return sameBreak(period, breakOf(draft)) ? draft : draftOf(period, plusDays(to, 1));
}

export function breakOf({ from, to, yearly }: BreakDraft): Break {
  return yearly ? withoutYears({ from, to }) : { from, to };
}

/** A tap within these distances of a break adjusts it. One farther away starts a new break. */
const DAYS_BEFORE = 31;
const DAYS_AFTER = 7;

/**
 * Applies a tap on a day. A tap just past the last day extends the break, whichever end is being
 * chosen. A first day at another time of year starts over as a one-day break.
 */
export function withDay(draft: BreakDraft, end: End, date: IsoDate): BreakDraft {
  if (end === "to") return { ...draft, to: date };
  const isNear =
    draft.from !== "" &&
    draft.to !== "" &&
    daysFrom(date, draft.from) <= DAYS_BEFORE &&
    daysFrom(draft.to, date) <= DAYS_AFTER;
  if (isNear) return { ...draft, [date > draft.to ? "to" : "from"]: date };
  return { ...draft, from: date, to: draft.from === "" && draft.to > date ? draft.to : date };
}

export const lengthOf = ({ from, to }: BreakDraft): number => daysFrom(from, to) + 1;

/** Checked as full dates: without its years, 15 to 13 August would pass for a break of 364 days. */
export function problemOf(draft: BreakDraft): BreakProblem | undefined {
  const [error] = fieldErrorsOf(breakSchema.safeParse(draft).error);
  if (!error)
    return draft.yearly && lengthOf(draft) >= 365 ? { at: "to", code: "wholeYear" } : undefined;
  const at = error.path === "from" ? "from" : "to";
  if (error.code === "end_before_start") return { at, code: "endBeforeStart" };
  return { at, code: draft[at] ? "outOfRange" : "required" };
}
