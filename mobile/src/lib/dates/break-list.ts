// A household's list of breaks: when each comes next, and what an edit makes of the list.
import { withBreakIds } from "@garbage/protocol";
import {
  type Break,
  type HouseholdBreaks,
  type IsoDate,
  comingNewYear,
  isNewYearAnswered,
  touchesYearEnd,
  turnOfBreak,
} from "@garbage/recurrence";

/** The days on which most towns stop. The app offers this break, but never assumes it. */
export const USUAL_YEAR_END: Break = { from: "12-31", to: "01-03" };

/** Without `old` it adds a break, and without `next` it deletes one. */
export type BreakEdit = { old?: Break; next?: Break };

export const sameBreak = (a: Break, b: Break | undefined): boolean =>
  a.from === b?.from && a.to === b.to;

export function withoutYears({ from, to }: Break): Break {
  return { from: from.slice(-"MM-DD".length), to: to.slice(-"MM-DD".length) };
}

export const isOver = (period: Break, today: IsoDate): boolean =>
  turnOfBreak(period, today).to < today;

/** The next one first, and those that are over last. */
export function inOrder(breaks: readonly Break[], today: IsoDate): Break[] {
  const rank = (period: Break): string =>
    `${isOver(period, today) ? 1 : 0} ${turnOfBreak(period, today).from}`;
  return [...breaks].sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}

export function coversNewYear(breaks: readonly Break[], today: IsoDate): boolean {
  return isNewYearAnswered({ breaks: [...breaks] }, comingNewYear(today));
}

/**
 * Applies an edit, and lists no break twice. A new break over New Year clears `collectsAtNewYear`.
 */
export function withEdit(setting: HouseholdBreaks, { old, next }: BreakEdit): HouseholdBreaks {
  const others = setting.breaks.filter((period) => !sameBreak(period, old));
  if (!next || others.some((period) => sameBreak(period, next)))
    return { ...setting, breaks: others };
  const isAnswer = touchesYearEnd(next) && !(old && touchesYearEnd(old));
  return withBreakIds({
    breaks: [...others, { ...old, ...next, id: isAnswer ? undefined : old?.id }],
    collectsAtNewYear: setting.collectsAtNewYear && !isAnswer,
  });
}
