import type { NthPair, Rule } from "./rule";

export type Language = "en" | "ja";

/** Short weekday names, Sunday first. */
export const WEEKDAY_NAMES: Record<Language, readonly string[]> = {
  en: ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"],
  ja: ["日", "月", "火", "水", "木", "金", "土"],
};

function englishOrdinal(n: number): string {
  const suffix = n >= 11 && n <= 13 ? undefined : ["th", "st", "nd", "rd"][n % 10];
  return `${n}${suffix ?? "th"}`;
}

function englishList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(", ")} & ${items.at(-1)}` : items.join("");
}

const ascending = (values: number[]): number[] => [...new Set(values)].sort((a, b) => a - b);

/** Monday first, as people say them: "Sat & Sun". */
const inSpokenOrder = (weekdays: number[]): number[] =>
  [1, 2, 3, 4, 5, 6, 0].filter((weekday) => weekdays.includes(weekday));

type Phrases = {
  everyDay: string;
  weekly: (weekdays: string[]) => string;
  biweekly: (weekday: string) => string;
  nth: (weeks: number[], weekdays: string[]) => string;
  monthly: (days: number[]) => string;
  separator: string;
};

const PHRASES: Record<Language, Phrases> = {
  en: {
    everyDay: "Every day",
    weekly: (weekdays) => (weekdays.length === 1 ? `Every ${weekdays[0]}` : englishList(weekdays)),
    biweekly: (weekday) => `Every other ${weekday}`,
    nth: (weeks, weekdays) => `${englishList(weeks.map(englishOrdinal))} ${englishList(weekdays)}`,
    monthly: (days) => `${englishList(days.map(englishOrdinal))} of the month`,
    separator: "; ",
  },
  ja: {
    everyDay: "毎日",
    weekly: (weekdays) => `毎週${weekdays.join("・")}曜`,
    biweekly: (weekday) => `隔週${weekday}曜`,
    nth: (weeks, weekdays) => `${weeks.map((n) => `第${n}`).join("・")}${weekdays.join("・")}曜`,
    monthly: (days) => `毎月${days.map((day) => `${day}日`).join("・")}`,
    separator: "、",
  },
};

/** Weekdays that share the same weeks are said together: "2nd & 4th Tue & Fri". */
function groupByWeeks(pairs: NthPair[]): { weeks: number[]; weekdays: number[] }[] {
  const groups = new Map<string, { weeks: number[]; weekdays: number[] }>();
  for (const weekday of inSpokenOrder(pairs.map((pair) => pair.weekday))) {
    const weeks = ascending(pairs.filter((pair) => pair.weekday === weekday).map(({ n }) => n));
    const key = weeks.join();
    groups.set(key, { weeks, weekdays: [...(groups.get(key)?.weekdays ?? []), weekday] });
  }
  return [...groups].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, group]) => group);
}

/** The rules as people say them, most frequent pattern first. Rules of one kind are merged. */
export function summarize(rules: readonly Rule[], language: Language): string {
  const say = PHRASES[language];
  const nameOf = (weekday: number): string => WEEKDAY_NAMES[language][weekday] ?? "";
  const weekly = inSpokenOrder(rules.flatMap((r) => (r.kind === "weekly" ? r.weekdays : [])));
  if (weekly.length === 7) return say.everyDay;

  const biweekly = rules.flatMap((r) => (r.kind === "biweekly" ? r.weekdays : []));
  const nth = groupByWeeks(rules.flatMap((r) => (r.kind === "nthWeekday" ? r.nthPairs : [])));
  const monthly = ascending(rules.flatMap((r) => (r.kind === "monthlyDate" ? r.monthDays : [])));
  return [
    ...(weekly.length > 0 ? [say.weekly(weekly.map(nameOf))] : []),
    ...biweekly.map((weekday) => say.biweekly(nameOf(weekday))),
    ...nth.map(({ weeks, weekdays }) => say.nth(weeks, weekdays.map(nameOf))),
    ...(monthly.length > 0 ? [say.monthly(monthly)] : []),
  ].join(say.separator);
}
