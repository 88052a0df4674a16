// Turns a schedule's slips into plain rules, so that every date still comes from the four patterns.
import { type IsoDate, plusDays, weekdayOf } from "./iso-date";
import { isInForce } from "./patterns";
import type { BiweeklyRule, Move, Rule, Schedule } from "./rule";

/** The first day that a slip changes. */
export const startOfSlip = ({ from, to }: Move): IsoDate => (to < from ? to : from);

/** The slips of one rule, earliest first. */
export function slipsOf(rule: Rule, slips: Schedule["slips"]): Move[] {
  if (!slips || rule.kind !== "biweekly") return [];
  return Object.entries(slips)
    .filter(([from, { anchorDate }]) => anchorDate === rule.anchorDate && isInForce(rule, from))
    .map(([from, { to }]) => ({ from, to }))
    .sort((a, b) => (startOfSlip(a) + a.from < startOfSlip(b) + b.from ? -1 : 1));
}

/** Splits a cycle into one rule per stretch between slips. Any slip can be removed on its own. */
function stretchesOf(cycle: BiweeklyRule, slips: Move[]): Rule[] {
  const restarts = slips.map(({ to }): Rule => ({
    ...cycle,
    weekdays: [weekdayOf(to)],
    anchorDate: to,
    from: undefined,
  }));
  return [cycle, ...restarts].map((stretch, at) => {
    const next = slips[at];
    return next ? { ...stretch, until: plusDays(startOfSlip(next), -1) } : stretch;
  });
}

export type SlippedRules = {
  rules: Rule[];
  /** The days that cycles slipped to. A person chose these, so no break or holiday drops them. */
  restarts: IsoDate[];
};

export function slippedRules({ rules, slips }: Pick<Schedule, "rules" | "slips">): SlippedRules {
  if (!slips) return { rules, restarts: [] };
  const slipped: SlippedRules = { rules: [], restarts: [] };
  for (const rule of rules) {
    const own = slipsOf(rule, slips);
    slipped.rules.push(...(rule.kind === "biweekly" ? stretchesOf(rule, own) : [rule]));
    slipped.restarts.push(...own.map(({ to }) => to));
  }
  return slipped;
}
