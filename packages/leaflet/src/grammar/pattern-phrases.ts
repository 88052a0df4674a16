// The phrases that state a repeating pattern.
import { LAST_WEEK } from "@garbage/recurrence";

import type { UnfinishedRule } from "../leaflet";
import { type Clause, nthRule, problem } from "./clause";
import { readDays } from "./dates";
import { type Match, compilePhrases, has, repeats, valuesOf, weekdaysOf, weeksOf } from "./shape";
import { isKind } from "./tokenize";

/** In 水・日曜、祝日を除く the Sunday may be a day of collection or a day off. */
function runsIntoDaysOff({ tokens, after }: Match): boolean {
  const next = after(tokens.at(-1));
  const off = isKind(next, "and", "comma") ? after(next) : next;
  if (!isKind(off, "holiday", "newYear") || !off?.values.length) return false;
  return isKind(next, "and") || /[、,]/.test(off.text);
}

/** 月・木 火・金 are the days of two districts. */
function areTwoLists({ tokens }: Match): boolean {
  const spelled = tokens.map(
    (token) => (token.glued ? "" : " ") + (isKind(token, "weekday", "letter") ? "x" : token.text),
  );
  return /x・x[ /,、]+x・x/.test(spelled.join(""));
}

function weekly(match: Match): Clause[] {
  const { tokens } = match;
  if (runsIntoDaysOff(match) || areTwoLists(match)) return problem("ambiguous");
  const weekdays = weekdaysOf(tokens);
  // Text recognition reads the dot of 月・木 as a hyphen.
  const isHyphenated = /[^ -~]/.test(tokens.at(-1)?.text ?? "") && has(tokens, "dash");
  if (repeats(weekdays) || (isHyphenated && weekdays.length < 5)) return problem("ambiguous");
  const bare = !has(tokens, "every", "daily");
  return [{ is: "pattern", rule: { kind: "weekly", weekdays }, bare }];
}

function nth(match: Match): Clause[] {
  const { tokens } = match;
  const weeks = weeksOf(tokens);
  const weekdays = weekdaysOf(tokens);
  if (weeks.some((n) => n !== LAST_WEEK && (n < 1 || n > 5))) return problem("unreadable");
  if (weeks.length === 0 || weekdays.length === 0) {
    return [{ is: "pattern", rule: { kind: "nthWeekday", weeks, weekdays } }];
  }
  const firstWeekday = tokens.findIndex((token) => isKind(token, "weekday", "letter"));
  const isLoneNumber = weeks.length === 1 && isKind(tokens[0], "number");
  const isUnclear =
    runsIntoDaysOff(match) ||
    // 4週 水曜 and "every third week" may be cycles.
    (has(tokens, "week") &&
      (has(tokens, "every") || (isLoneNumber && tokens[1]?.text !== "週目"))) ||
    // In 資源 2 水曜 the number may belong to the name.
    (isLoneNumber && !tokens[1]?.glued) ||
    // In 第2水曜、金曜 the Friday may be every Friday.
    (isKind(tokens.at(-1), "weekday") && isLooselyListed(tokens.slice(firstWeekday))) ||
    repeats(weeks) ||
    repeats(weekdays);
  return [
    {
      is: "pattern",
      rule: nthRule(weeks, weekdays),
      monthly: has(tokens, "monthly"),
      saysWeek: has(tokens, "week"),
    },
    ...(isUnclear ? problem("ambiguous") : []),
  ];
}

function isLooselyListed(weekdays: Match["tokens"]): boolean {
  const isWhole = isKind(weekdays[0], "weekday") && weekdays.length > 1;
  return isWhole && !has(weekdays, "and");
}

function shortNth({ tokens }: Match): Clause[] {
  const [weekday = 0, first = 0] = tokens[0]?.values ?? [];
  const weeks = [first, ...weeksOf(tokens)];
  if (weeks.some((n) => n < 1 || n > 5)) return problem("unreadable");
  return [{ is: "pattern", rule: nthRule(weeks, [weekday]), short: true }];
}

function monthDays(match: Match): Clause[] {
  const { tokens } = match;
  const days = valuesOf(tokens, ["day", "number", "th"]);
  if (days.some((day) => day < 1 || day > 31)) return problem("invalid_date");
  // "2nd and 4th" has more likely lost its weekday.
  if (!has(tokens, "monthly", "day") && days.every((day) => day <= 5)) return nth(match);
  const monthly = has(tokens, "monthly");
  return [{ is: "pattern", rule: { kind: "monthlyDate", monthDays: days }, monthly }];
}

function cycle({ tokens, context }: Match): Clause[] {
  const [everyWeeks] = valuesOf(tokens, ["cycle"]);
  const interval = everyWeeks === 3 || everyWeeks === 4 ? ({ everyWeeks } as const) : {};
  const start = readDays(
    tokens.filter((token) => token.kind === "stamp"),
    context,
  );
  if (typeof start === "string") return problem(start);
  const rule: UnfinishedRule = { kind: "biweekly", weekdays: weekdaysOf(tokens), ...interval };
  return [{ is: "pattern", rule, anchor: start[0]?.from, short: start.length > 0 }];
}

/** Towns call the 1st and 3rd week "every other week". */
function fortnightlyNth(match: Match): Clause[] {
  const isFortnightly = valuesOf(match.tokens, ["cycle"])[0] === 2;
  return isFortnightly && weeksOf(match.tokens).length > 1 ? nth(match) : problem("ambiguous");
}

const NTH = "WEEKS (week SEP? WEEKS)* week? colon? WEEKDAYS";

/** The longest match wins, and of two as long the first. */
// prettier-ignore
export const PATTERN_PHRASES = compilePhrases([
  // 毎週月・木曜日, 月~金, Mon & Thu
  { shape: "every? colon? WEEKDAYS every? (?! WEEKDAY) | daily", read: weekly },
  // 毎月第1・3水曜, last Friday of the month
  { shape: `(monthly | every)? comma? ${NTH} monthly?`, read: nth },
  // 水曜(第1・3)
  { shape: "monthly? WEEKDAYS WEEKS week? (?! SEP? (WEEK | WEEKDAY | month | day) | tilde month | week | topic? off)", read: nth },
  // 隔週(第1・3)水曜
  { shape: `cycle ${NTH} | ${NTH} cycle`, read: fortnightlyNth },
  // 水1, 水1・3
  { shape: "short (SEP number)* (?! SEP number)", read: shortNth },
  // 毎月1日・15日, the 10th and 25th of each month
  { shape: "(monthly | every)? MONTH_DAYS (monthly | every (?! WEEKDAY))?", read: monthDays },
  // 隔週火曜, 火曜(4週に1回). The date that it starts on is a phrase of its own.
  { shape: "cycle comma? WEEKDAYS? | every? WEEKDAYS comma? cycle (?! WEEK | WEEKDAY)", read: cycle },
  // 隔月20150112
  { shape: "cycle WEEKDAY stamp", read: cycle },
  // Half a rule: 第2, 毎月 水曜
  { shape: "monthly? (ordinal | circled | last) (SEP? WEEK)* week? | monthly WEEKDAYS", read: nth },
  // 週2回, twice a month
  {
    shape: "frequency",
    read: ({ tokens }) => {
      const [times = 0, days = 0] = tokens[0]?.values ?? [];
      return [{ is: "frequency", times, days }];
    },
  },
]);
