import { type IsoDate, dayOf, monthNumberOf, yearOf } from "../iso-date";
import { LAST_WEEK } from "../rule";

export type Language = "en" | "ja";

/** Short weekday names, Sunday first. */
export const WEEKDAY_NAMES: Record<Language, readonly string[]> = {
  en: ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"],
  ja: ["日", "月", "火", "水", "木", "金", "土"],
};

const ENGLISH_MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

const englishMonth = (month: number): string => ENGLISH_MONTHS[month - 1] ?? "";

function englishOrdinal(n: number): string {
  const suffix = n >= 11 && n <= 13 ? undefined : ["th", "st", "nd", "rd"][n % 10];
  return `${n}${suffix ?? "th"}`;
}

function englishList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(", ")} & ${items.at(-1)}` : items.join("");
}

function englishWeek(n: number, position: number): string {
  if (n !== LAST_WEEK) return englishOrdinal(n);
  return position === 0 ? "Last" : "last";
}

/** Months in a row. A single month is its own first and last. */
export type MonthRun = { first: number; last: number };

export type Phrases = {
  everyDay: string;
  weekly: (weekdays: string[]) => string;
  cycle: (weeks: number, weekday: string) => string;
  nth: (weeks: number[], weekdays: string[]) => string;
  monthly: (days: number[]) => string;
  months: (runs: MonthRun[]) => string;
  oddMonths: string;
  evenMonths: string;
  date: (date: IsoDate, withYear: boolean) => string;
  from: (date: string) => string;
  until: (date: string) => string;
  between: (from: string, until: string) => string;
  limited: (pattern: string, limits: string[]) => string;
  listedDates: (count: number) => string;
  addedDates: (count: number) => string;
  separator: string;
};

export const PHRASES: Record<Language, Phrases> = {
  en: {
    everyDay: "Every day",
    weekly: (weekdays) => (weekdays.length === 1 ? `Every ${weekdays[0]}` : englishList(weekdays)),
    cycle: (weeks, weekday) =>
      weeks === 2 ? `Every other ${weekday}` : `Every ${weeks} weeks on ${weekday}`,
    nth: (weeks, weekdays) => `${englishList(weeks.map(englishWeek))} ${englishList(weekdays)}`,
    monthly: (days) => `${englishList(days.map(englishOrdinal))} of the month`,
    months: (runs) =>
      englishList(
        runs.map(({ first, last }) =>
          first === last ? englishMonth(first) : `${englishMonth(first)}–${englishMonth(last)}`,
        ),
      ),
    oddMonths: "odd months",
    evenMonths: "even months",
    date: (date, withYear) =>
      `${englishMonth(monthNumberOf(date))} ${dayOf(date)}${withYear ? `, ${yearOf(date)}` : ""}`,
    from: (date) => `from ${date}`,
    until: (date) => `until ${date}`,
    between: (from, until) => `${from} – ${until}`,
    limited: (pattern, limits) => [pattern, ...limits].join(", "),
    listedDates: (count) => `${count} ${count === 1 ? "date" : "dates"}`,
    addedDates: (count) => `${count} added ${count === 1 ? "date" : "dates"}`,
    separator: "; ",
  },
  ja: {
    everyDay: "毎日",
    weekly: (weekdays) => `毎週${weekdays.join("・")}曜`,
    cycle: (weeks, weekday) => (weeks === 2 ? `隔週${weekday}曜` : `${weeks}週ごとの${weekday}曜`),
    // A bare 月 after a number is a month: 第3月・木曜 would read as March.
    nth: (weeks, weekdays) =>
      `${weeks.map((n) => (n === LAST_WEEK ? "最終" : `第${n}`)).join("・")}${weekdays.join(weekdays[0] === "月" ? "曜・" : "・")}曜`,
    monthly: (days) => `毎月${days.map((day) => `${day}日`).join("・")}`,
    months: (runs) =>
      runs
        .map(({ first, last }) => (first === last ? `${first}月` : `${first}〜${last}月`))
        .join("・"),
    oddMonths: "奇数月",
    evenMonths: "偶数月",
    date: (date, withYear) =>
      `${withYear ? `${yearOf(date)}年` : ""}${monthNumberOf(date)}月${dayOf(date)}日`,
    from: (date) => `${date}から`,
    until: (date) => `${date}まで`,
    between: (from, until) => `${from}〜${until}`,
    limited: (pattern, limits) => `${pattern}（${limits.join("、")}）`,
    listedDates: (count) => `指定日${count}回`,
    addedDates: (count) => `追加${count}回`,
    separator: "、",
  },
};
