import { type Break, type HouseholdBreaks, isYearly, touchesYearEnd } from "@garbage/recurrence";

/** What a new household has: no break, and no answer about the New Year. */
export const NO_BREAKS: HouseholdBreaks = { breaks: [], collectsAtNewYear: false };

/**
 * A household has one answer about New Year: the break with this id, or that collection goes on.
 * Two members who answer at once therefore edit the same thing.
 */
export const NEW_YEAR_ID = "new-year";

/**
 * Gives an id to each break that lacks one. The id is made of its dates, so every device makes the
 * same. A yearly break keeps `NEW_YEAR_ID`. Otherwise a new break over New Year takes that id, and
 * an earlier year's gets an ordinary one.
 */
export function withBreakIds({ breaks, collectsAtNewYear }: HouseholdBreaks): HouseholdBreaks {
  const overNewYear = breaks
    .filter(touchesYearEnd)
    .sort((a, b) => (a.from + a.to < b.from + b.to ? 1 : -1));
  const goesOn = collectsAtNewYear && !overNewYear.some(({ from }) => isYearly(from));
  const held = overNewYear.find(({ id }) => id === NEW_YEAR_ID);
  const answer = held && isYearly(held.from) ? held : (overNewYear.find(({ id }) => !id) ?? held);

  const taken = new Set(breaks.map(({ id }) => id));
  function idOf(period: Break): string {
    if (period === answer && !goesOn) return NEW_YEAR_ID;
    if (period.id && period.id !== NEW_YEAR_ID) return period.id;
    let id = `${period.from}_${period.to}`;
    while (taken.has(id)) id += "_";
    taken.add(id);
    return id;
  }
  return {
    breaks: breaks.map((period) => ({ ...period, id: idOf(period) })),
    collectsAtNewYear: goesOn,
  };
}
