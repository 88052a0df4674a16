import type { IsoDate } from "@garbage/recurrence";

import type { Draft } from "./draft";

export type DateList = "addedDates" | "skippedDates";
export type DateChange = { list: DateList; date: IsoDate };

/** The dates that are both added and skipped. */
export function contradictions({ addedDates, skippedDates }: Pick<Draft, DateList>): IsoDate[] {
  const added = new Set(addedDates);
  return skippedDates.filter((date) => added.has(date));
}

/** What needs a decision first, then the coming changes, then the past ones from the latest back. */
export function changesOf(
  draft: Pick<Draft, DateList>,
  lists: DateList[],
  today: IsoDate,
): DateChange[] {
  const clashing = new Set(contradictions(draft));
  const all = lists
    .flatMap((list) => draft[list].map((date) => ({ list, date })))
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  const rest = all.filter(({ date }) => !clashing.has(date));
  return [
    ...all.filter(({ date }) => clashing.has(date)),
    ...rest.filter(({ date }) => date >= today),
    ...rest.filter(({ date }) => date < today).reverse(),
  ];
}

/** With no rule to bring it back, a date that the day sheet took out is listed again. */
export function withoutChange(
  draft: Pick<Draft, DateList | "rules">,
  { list, date }: DateChange,
): Partial<Draft> {
  const isRelisted = list === "skippedDates" && draft.rules.length === 0;
  return {
    [list]: draft[list].filter((other) => other !== date),
    ...(isRelisted && { addedDates: [...new Set([...draft.addedDates, date])].sort() }),
  };
}
