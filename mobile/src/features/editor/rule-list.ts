// The rule cards as a list: new days from a date, and how many cards there is room for.
import {
  type IsoDate,
  LIMITS,
  type Rule,
  hasTooManyRules,
  isIsoDate,
  plusDays,
  withoutRule,
} from "@garbage/recurrence";

import {
  type RuleDraft,
  blankCard,
  cardOf,
  finishedRuleOf,
  withLimits,
  withPattern,
} from "./rule-draft";

/** The card ended on the day before `date`, and one that takes over from it with its days blank. */
export function splitOn(card: RuleDraft, date: IsoDate): [RuleDraft, RuleDraft] {
  const next = cardOf({ kind: card.kind, ...card.limits, from: date, takesOver: true });
  return [
    withLimits(card, { until: plusDays(date, -1) }),
    withPattern(next, "biweekly", { everyWeeks: card.patterns.biweekly.everyWeeks }),
  ];
}

/** The old days end on the eve of the new ones, wherever those start, until that end is set by hand. */
export function withCard(cards: RuleDraft[], changed: RuleDraft): RuleDraft[] {
  const index = cards.findIndex(({ key }) => key === changed.key);
  const { from, until } = changed.limits;
  const hasNewEnd = until !== cards[index]?.limits.until;
  return cards.map((card, at) => {
    if (at === index - 1 && changed.takesOver && from && isIsoDate(from)) {
      return withLimits(card, { until: plusDays(from, -1) });
    }
    if (at === index + 1 && hasNewEnd) return { ...card, takesOver: undefined };
    return at === index ? changed : card;
  });
}

/** Removing new days takes the change back: the old days go on as they did. */
export function withoutCard(cards: RuleDraft[], removed: RuleDraft): RuleDraft[] {
  const periods = cards.map((card) => ({ ...card.limits, takesOver: card.takesOver, card }));
  return withoutRule(periods, cards.indexOf(removed)).map(({ card, until, takesOver }) => ({
    ...withLimits(card, { until }),
    takesOver,
  }));
}

/** A date field may be blank, or half typed. */
export const dateOrNone = (text = ""): IsoDate | undefined => (isIsoDate(text) ? text : undefined);

/** A card that is not finished takes up its place as a weekly rule would. */
export function hasTooManyCards(cards: RuleDraft[]): boolean {
  const standIn = ({ limits }: RuleDraft): Rule => ({
    kind: "weekly",
    weekdays: [],
    from: dateOrNone(limits.from),
    until: dateOrNone(limits.until),
  });
  return hasTooManyRules(cards.map((card) => finishedRuleOf(card) ?? standIn(card)));
}

/** One more card. If the type is full until some rule ends, it starts after that. */
export function cardWithRoom(cards: RuleDraft[]): RuleDraft | undefined {
  const ends = cards.flatMap(({ limits }) => dateOrNone(limits.until) ?? []).sort();
  return [undefined, ...ends]
    .map((end) => withLimits(blankCard(), { from: end && plusDays(end, 1) }))
    .find((card) => !hasTooManyCards([...cards, card]));
}

/** New days take the place of old ones, so only the number of rules in all can be in the way. */
export const hasRoomToSplit = (cards: RuleDraft[]): boolean => cards.length < LIMITS.rulesInAll;
