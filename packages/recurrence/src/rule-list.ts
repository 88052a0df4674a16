// A type's rules as a list: how many it may hold, and which takes over from which.
import { type DayKey, keyAt, monthOfKey } from "./day-key";
import { plusDays } from "./iso-date";
import { isAmong, periodOf } from "./patterns";
import type { Rule, RuleBase } from "./rule";
import { LIMITS } from "./validation/limits";

/**
 * The most rules in force on one day. It checks only the days on which the count can rise: each
 * rule's start, and the 1st of the twelve months after it.
 */
function mostRulesAtOnce(rules: readonly Rule[]): number {
  const spans = rules.map((rule) => ({ ...periodOf(rule), months: rule.months }));
  const countOn = (day: DayKey): number =>
    spans.filter(
      ({ first, last, months }) => first <= day && day <= last && isAmong(months, monthOfKey(day)),
    ).length;
  const days = spans.flatMap(({ first }) => [
    first,
    ...Array.from({ length: 12 }, (_, later) => keyAt(monthOfKey(first) + later + 1, 1)),
  ]);
  return Math.max(...days.map(countOn));
}

export function hasTooManyRules(rules: readonly Rule[]): boolean {
  if (rules.length <= LIMITS.rulesPerType) return false;
  return rules.length > LIMITS.rulesInAll || mostRulesAtOnce(rules) > LIMITS.rulesPerType;
}

/** Keeps `takesOver` only on a rule that starts the day after the one before it ends. */
export function withTrueTakeOvers<R extends RuleBase>(rules: readonly R[]): R[] {
  return rules.map((rule, at) => {
    const end = rules[at - 1]?.until;
    if (rule.takesOver && end && plusDays(end, 1) === rule.from) return rule;
    const { takesOver: _, ...alone } = rule;
    return alone as R;
  });
}

/** Removes a rule. If it had taken over from the rule before it, that rule goes on in its place. */
export function withoutRule<R extends RuleBase>(rules: readonly R[], index: number): R[] {
  const removed = rules[index];
  return rules.flatMap((rule, at): R[] => {
    if (at === index) return [];
    if (at === index - 1 && removed?.takesOver) return [{ ...rule, until: removed.until }];
    if (at === index + 1 && !removed?.takesOver) return [{ ...rule, takesOver: undefined }];
    return [rule];
  });
}
