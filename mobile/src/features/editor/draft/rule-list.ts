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

/** Splits a card in two: itself, ending the day before `date`, and a blank one that takes over. */
export function splitOn(card: RuleDraft, date: IsoDate): [RuleDraft, RuleDraft] {
  const next = cardOf({ kind: card.kind, ...card.limits, from: date, takesOver: true });
  return [
    withLimits(card, { until: plusDays(date, -1) }),
    withPattern(next, "biweekly", { everyWeeks: card.patterns.biweekly.everyWeeks }),
  ];
}

/**
 * Replaces a card. A card that it takes over from keeps ending the day before it starts. Setting
 * that end by hand breaks the link between the two.
 */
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

/** Removes a card. If it had taken over from the card before it, that one goes on in its place. */
export function withoutCard(cards: RuleDraft[], removed: RuleDraft): RuleDraft[] {
  const periods = cards.map((card) => ({ ...card.limits, takesOver: card.takesOver, card }));
  return withoutRule(periods, cards.indexOf(removed)).map(({ card, until, takesOver }) => ({
    ...withLimits(card, { until }),
    takesOver,
  }));
}

/** A date field may be blank, or half typed. */
export const dateOrNone = (text = ""): IsoDate | undefined => (isIsoDate(text) ? text : undefined);

/** For the limit on rules, an unfinished card counts as a weekly rule. */
export function hasTooManyCards(cards: RuleDraft[]): boolean {
  const standIn = ({ limits }: RuleDraft): Rule => ({
    kind: "weekly",
    weekdays: [],
    from: dateOrNone(limits.from),
    until: dateOrNone(limits.until),
  });
  return hasTooManyRules(cards.map((card) => finishedRuleOf(card) ?? standIn(card)));
}

/**
 * A new blank card, or undefined if none fits. If the type is full until a rule ends, it starts
 * then.
 */
export function cardWithRoom(cards: RuleDraft[]): RuleDraft | undefined {
  const ends = cards.flatMap(({ limits }) => dateOrNone(limits.until) ?? []).sort();
  return [undefined, ...ends]
    .map((end) => withLimits(blankCard(), { from: end && plusDays(end, 1) }))
    .find((card) => !hasTooManyCards([...cards, card]));
}

/** A split adds no rule on any one day, so only the limit on the total can stop it. */
export const hasRoomToSplit = (cards: RuleDraft[]): boolean => cards.length < LIMITS.rulesInAll;
