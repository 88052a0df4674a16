import { type IsoDate, daysFrom } from "../iso-date";
import { type BiweeklyRule, type Handled, type Limits, type Rule, cycleWeeksOf } from "../rule";

const limitsKey = ({ months, from, until }: Handled<Limits, "months" | "from" | "until">): string =>
  [months, from, until].join("|");

const readAlike = (a: BiweeklyRule, b: BiweeklyRule): boolean =>
  a.weekdays[0] === b.weekdays[0] &&
  cycleWeeksOf(a) === cycleWeeksOf(b) &&
  limitsKey(a) === limitsKey(b);

const withStartSaid = (rule: BiweeklyRule): Rule =>
  rule.from && rule.from >= rule.anchorDate ? rule : { ...rule, from: rule.anchorDate };

/**
 * A cycle's summary leaves out its anchor, so two cycles can read the same. Cycles that together
 * fill every week become a weekly rule. Others, and one that takes over, get their start date.
 */
export function withCyclesToldApart(rules: readonly Rule[], today?: IsoDate): Rule[] {
  const cycles = rules.filter((rule) => rule.kind === "biweekly");
  return rules.map((rule) => {
    if (rule.kind !== "biweekly") return rule;
    const length = 7 * cycleWeeksOf(rule);
    const anchors = cycles
      .filter((other) => readAlike(rule, other))
      .map(({ anchorDate }) => anchorDate)
      .sort();
    const offsets = anchors.map((anchor) => daysFrom(anchors[0] ?? anchor, anchor));
    const phases = new Set(offsets.map((days) => days % length)).size;
    const noGapAhead =
      offsets.every((days) => days < length) ||
      (today !== undefined && anchors.every((anchor) => daysFrom(today, anchor) < length));
    if (phases === cycleWeeksOf(rule) && noGapAhead) return { ...rule, kind: "weekly" };

    const takesOver = rules.some(({ until }) => until !== undefined && until < rule.anchorDate);
    return phases > 1 || takesOver ? withStartSaid(rule) : rule;
  });
}
