// The draft of one rule card, and its conversion to and from a rule.
import { changedKeys } from "@garbage/protocol";
import {
  type Limits,
  type Rule,
  type RuleBase,
  isIsoDate,
  ruleSchema,
  weekdayOf,
} from "@garbage/recurrence";

import type { Unfinished, UnfinishedRule } from "@/lib/store/unsaved-type";

export type Patterns = {
  [Kind in Rule["kind"]]: Unfinished<Omit<Extract<Rule, { kind: Kind }>, "kind" | keyof RuleBase>>;
};

export type RuleDraft = {
  /** Never used twice, so a new card inherits nothing from one that was removed. */
  key: number;
  kind: Rule["kind"];
  /** The values of every pattern, so that switching loses none. */
  patterns: Patterns;
  /** A limit that is off is undefined. One that is on but still blank is "" or []. */
  limits: Limits;
  /** Set if this card replaces the one before it from some date on. */
  takesOver: RuleBase["takesOver"];
};

const BLANK_PATTERNS: Patterns = {
  weekly: { weekdays: [] },
  monthlyDate: { monthDays: [] },
  nthWeekday: { nthPairs: [] },
  biweekly: { weekdays: [], anchorDate: "" },
};

let cardsMade = 0;

export function cardOf({
  kind,
  months,
  from,
  until,
  takesOver,
  ...values
}: UnfinishedRule): RuleDraft {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  const pattern = { ...BLANK_PATTERNS[kind], ...Object.fromEntries(given) };
  return {
    key: (cardsMade += 1),
    kind,
    patterns: { ...BLANK_PATTERNS, [kind]: pattern },
    limits: { months, from, until },
    takesOver,
  };
}

export const blankCard = (): RuleDraft => cardOf({ kind: "weekly" });

export function withPattern<Kind extends Rule["kind"]>(
  card: RuleDraft,
  kind: Kind,
  values: Partial<Patterns[Kind]>,
): RuleDraft {
  return { ...card, patterns: { ...card.patterns, [kind]: { ...card.patterns[kind], ...values } } };
}

export function withLimits(card: RuleDraft, limits: Limits): RuleDraft {
  return { ...card, limits: { ...card.limits, ...limits } };
}

/** Until a weekday is chosen, it follows the start date. A weekday never sets or moves the date. */
export function biweeklyWeekdays({ weekdays, anchorDate }: Patterns["biweekly"]): number[] {
  return weekdays.length === 0 && isIsoDate(anchorDate) ? [weekdayOf(anchorDate)] : weekdays;
}

/** The card as unvalidated input for `ruleSchema`. */
export function ruleInputOf({ kind, patterns, limits, takesOver }: RuleDraft): Rule {
  const biweekly = { ...patterns.biweekly, weekdays: biweeklyWeekdays(patterns.biweekly) };
  return { kind, ...{ ...patterns, biweekly }[kind], ...limits, takesOver } as Rule;
}

export function finishedRuleOf(card: RuleDraft): Rule | undefined {
  return ruleSchema.safeParse(ruleInputOf(card)).data;
}

/** Nothing has been entered in the chosen pattern. */
export function isBlank({ kind, patterns }: RuleDraft): boolean {
  return changedKeys(BLANK_PATTERNS[kind], patterns[kind]).length === 0;
}

/** Adds the value or takes it out. The result is in a fixed order, so undoing a tap is no change. */
export function toggled<T>(values: T[], value: T, rank: (value: T) => number): T[] {
  const others = values.filter((other) => rank(other) !== rank(value));
  return others.length < values.length
    ? others
    : [...others, value].sort((a, b) => rank(a) - rank(b));
}
