// The meanings that the grammar can give a phrase.
import type { Rule } from "@garbage/recurrence";

import type { ProblemCode, RuleLimits, UnfinishedRule } from "../leaflet";
import type { Days } from "./dates";

/** Days without collection. Yearly ones come back, as the New Year does. */
export type DaysOff = Days & { yearly: boolean };

export type PatternClause = {
  is: "pattern";
  rule: Rule | UnfinishedRule;
  /** Weekdays with nothing that says "every week". */
  bare?: boolean;
  /** Says "every month" itself. */
  monthly?: boolean;
  /** 第2週の水曜, and not 第2水曜. */
  saysWeek?: boolean;
  /** A 5374.jp short form. */
  short?: boolean;
  /** The date that a cycle is counted from. */
  anchor?: string;
};

export type LimitsClause = {
  is: "limits";
  limits: RuleLimits;
  anchor?: string;
  /** Which rules it is for, where the wording shows it. "instead" is 1月は第3水曜. */
  side?: "before" | "after" | "instead";
};

/** What one phrase says. */
export type Clause =
  | PatternClause
  | LimitsClause
  | { is: "end" }
  | { is: "dates"; dates: string[]; added: boolean }
  | { is: "daysOff"; days: DaysOff[] }
  | { is: "monthsOff"; months: number[] }
  /** ※5日は除く, which needs its month. */
  | { is: "monthDaysOff"; days: number[] }
  /** An empty list means any. */
  | { is: "weekdaysOff"; weeks: number[]; weekdays: number[] }
  | { is: "holidays"; skip: boolean }
  | { is: "newYearOff" }
  | { is: "frequency"; times: number; days: number }
  | { is: "problem"; code: ProblemCode };

export const problem = (code: ProblemCode): Clause[] => [{ is: "problem", code }];

export function clausesOf<Is extends Clause["is"]>(
  clauses: Clause[],
  is: Is,
): Extract<Clause, { is: Is }>[] {
  return clauses.filter((clause): clause is Extract<Clause, { is: Is }> => clause.is === is);
}

export const isFinished = (rule: Rule | UnfinishedRule): rule is Rule =>
  !("weeks" in rule) && (rule.kind !== "biweekly" || "anchorDate" in rule);

export const nthRule = (weeks: number[], weekdays: number[]): Rule => ({
  kind: "nthWeekday",
  nthPairs: weeks.flatMap((n) => weekdays.map((weekday) => ({ n, weekday }))),
});
