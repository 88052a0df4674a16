import {
  type GarbageTypeFields,
  type IsoDate,
  type NthPair,
  type Rule,
  TYPE_COLORS,
  weekdayOf,
  isIsoDate,
} from "@garbage/recurrence";

/** One card's input. It holds the values of all four patterns, so switching loses none. */
export type RuleDraft = {
  /** Tells cards apart when one is removed. */
  key: number;
  kind: Rule["kind"];
  weekdays: number[];
  monthDays: number[];
  nthPairs: NthPair[];
  biweeklyDay: number | undefined;
  anchorDate: IsoDate;
};

export type Draft = {
  name: string;
  color: string;
  note: string;
  skipHolidays: boolean;
  rules: RuleDraft[];
};

export function blankRule(others: RuleDraft[]): RuleDraft {
  const key = Math.max(0, ...others.map((rule) => rule.key + 1));
  return {
    key,
    kind: "weekly",
    weekdays: [],
    monthDays: [],
    nthPairs: [],
    biweeklyDay: undefined,
    anchorDate: "",
  };
}

/** Starts on the first colour that no type has, or else on the least used. */
export function blankDraft(types: readonly { color: string }[]): Draft {
  const uses = (color: string): number => types.filter((type) => type.color === color).length;
  const color = TYPE_COLORS.reduce<string>(
    (best, next) => (uses(next) < uses(best) ? next : best),
    TYPE_COLORS[0],
  );
  return { name: "", color, note: "", skipHolidays: false, rules: [blankRule([])] };
}

export function draftOf({ name, color, note = "", skipHolidays, rules }: GarbageTypeFields): Draft {
  const cards = rules.map((rule, key) => ({
    ...blankRule([]),
    ...(rule.kind === "biweekly"
      ? { kind: rule.kind, biweeklyDay: rule.weekdays[0], anchorDate: rule.anchorDate }
      : rule),
    key,
  }));
  return { name, color, note, skipHolidays, rules: cards };
}

/** Until a weekday is chosen, it follows the start date. A weekday never sets or moves the date. */
export function biweeklyWeekdays({ biweeklyDay, anchorDate }: RuleDraft): number[] {
  if (biweeklyDay !== undefined) return [biweeklyDay];
  return isIsoDate(anchorDate) ? [weekdayOf(anchorDate)] : [];
}

/** The chosen pattern's values alone, for the schema to judge. */
export function ruleInputOf(rule: RuleDraft): object {
  const { kind, weekdays, monthDays, nthPairs, anchorDate } = rule;
  const values = {
    weekly: { weekdays },
    monthlyDate: { monthDays },
    nthWeekday: { nthPairs },
    biweekly: { weekdays: biweeklyWeekdays(rule), anchorDate },
  };
  return { kind, ...values[kind] };
}

export function inputOf(draft: Draft): object {
  return { ...draft, rules: draft.rules.map(ruleInputOf) };
}

/** Adds the value or takes it out. The result is in a fixed order, so undoing a tap is no change. */
export function toggled<T>(values: T[], value: T, rank: (value: T) => number): T[] {
  const others = values.filter((other) => rank(other) !== rank(value));
  return others.length < values.length
    ? others
    : [...others, value].sort((a, b) => rank(a) - rank(b));
}
