// The phrases that give dates, periods and days off.
import { daysFrom, monthNumberOf, plusDays, yearOf } from "@garbage/recurrence";

import type { RuleLimits } from "../leaflet";
import { type Clause, type LimitsClause, problem } from "./clause";
import { wholeMonth } from "./date-context";
import { type Days, readDays, spansNewYear } from "./dates";
import {
  type Match,
  compilePhrases,
  has,
  monthsOf,
  repeats,
  valuesOf,
  weekdaysOf,
  weeksOf,
} from "./shape";
import { isKind } from "./tokenize";

/** A shorter period beside a rule is more likely days off than the rule's whole life. */
const SHORTEST_PERIOD = 21;
const LONGEST_NEW_YEAR = 31;
const LONGEST_DAYS_OFF = 366;

const withDays =
  (read: (days: Days[], match: Match) => Clause[]) =>
  (match: Match): Clause[] => {
    const days = readDays(match.tokens, match.context);
    return typeof days === "string" ? problem(days) : read(days, match);
  };

function limited(limits: RuleLimits, { tokens, after }: Match): Clause[] {
  const next = after(tokens.at(-1));
  let side: LimitsClause["side"];
  if (next?.text === "の" || isKind(next, "colon")) side = "after";
  const isOnlyThen = next?.text === "のみ" && isKind(after(next), "ordinal", "every", "last");
  if (isKind(next, "topic") || isOnlyThen) side = "instead";
  if (isKind(next, "close") || isKind(tokens[0], "colon")) side = "before";
  return [{ is: "limits", limits, side }];
}

const areMonths = (months: number[]): boolean => months.every((month) => month >= 1 && month <= 12);

function months(match: Match): Clause[] {
  const all = monthsOf(match.tokens);
  if (!areMonths(all)) return problem("unreadable");
  const written = match.tokens.filter((token) => token.kind === "month");
  const spans = written.map(({ values: [year = 0, month = 0] }) => wholeMonth(year, month));
  const [first, last = first] = spans;
  const isRange = has(match.tokens, "tilde", "dash", "till", "from");
  // 2027年4月~2027年9月 is one period. 4月~9月 comes back every year.
  if (first && last && spans.length === (isRange ? 2 : 1) && !has(match.tokens, "number")) {
    return limited({ from: first.from, until: last.to }, match);
  }
  return spans.some(Boolean) ? problem("ambiguous") : limited({ months: all }, match);
}

/** Without a year, "from October" could be last October as well as next. */
function openEnded(match: Match): Clause[] {
  const [year = 0, month = 0] = match.tokens.find(({ kind }) => kind === "month")?.values ?? [];
  const start = match.context.period?.from;
  const inPeriod = start ? yearOf(start) + (month < monthNumberOf(start) ? 1 : 0) : 0;
  const days = wholeMonth(year || inPeriod, month);
  if (!days) return problem("ambiguous");
  return limited(
    has(match.tokens, "from", "since") ? { from: days.from } : { until: days.to },
    match,
  );
}

function monthsOff({ tokens }: Match): Clause[] {
  const all = monthsOf(tokens);
  if (!areMonths(all)) return problem("unreadable");
  const hasYear = tokens.some(({ kind, values }) => kind === "month" && values[0] !== 0);
  return repeats(all) || hasYear ? problem("ambiguous") : [{ is: "monthsOff", months: all }];
}

const daysOff = withDays((days, { tokens }) => {
  // In (4/1~11/30、8/11を除く) the first is the period, or both are off.
  const [first, second] = days;
  if (first && second && first.from < second.from && second.to < first.to)
    return problem("ambiguous");
  if (days.some(({ from, to }) => daysFrom(from, to) > LONGEST_DAYS_OFF))
    return problem("unsupported");
  const isNamed = has(tokens, "newYear");
  const saysYearly = has(tokens, "yearly");
  const weekdays = tokens.flatMap((token) =>
    isKind(token, "holiday", "newYear") ? token.values : [],
  );
  const off = days.map((one) => {
    const comesBack = isNamed || (one.from < one.to && spansNewYear(one));
    return { ...one, yearly: saysYearly || (comesBack && !one.dated) };
  });
  const clauses: Clause[] = [{ is: "daysOff", days: off }];
  if (isNamed && days.length === 0) clauses.push({ is: "newYearOff" });
  if (has(tokens, "holiday")) clauses.push({ is: "holidays", skip: true });
  if (weekdays.length > 0) clauses.push({ is: "weekdaysOff", weeks: [], weekdays });
  return clauses;
});

/** 年末年始 12/31~1/3 needs no word for "off", unless it is 年末年始の収集. */
const newYearRange = withDays(([days], match) =>
  days && spansNewYear(days) && !isKind(match.after(match.tokens[0]), "label")
    ? daysOff(match)
    : problem("ambiguous"),
);

const betweenCollections = withDays(([last, first]) => {
  if (!last || !first) return problem("unreadable");
  const from = plusDays(last.from, 1);
  const to = plusDays(first.from, -1);
  const days = { from, to, dated: true, yearly: false };
  const isBreak = from <= to && daysFrom(from, to) < LONGEST_NEW_YEAR && spansNewYear(days);
  return isBreak ? [{ is: "daysOff", days: [days] }] : problem("ambiguous");
});

const period = withDays(([days], match) =>
  days && daysFrom(days.from, days.to) >= SHORTEST_PERIOD
    ? limited({ from: days.from, until: days.to }, match)
    : problem("ambiguous"),
);

const dateList = withDays((days, { tokens }) => [
  {
    is: "dates",
    dates: days.map(({ from }) => from),
    added: has(tokens, "extra", "also", "stamp"),
  },
]);

const HALF_A_YEAR = 183;

const areFarApart = ([first, second]: Days[]): boolean =>
  Boolean(first && second && Math.abs(daysFrom(first.from, second.from)) > HALF_A_YEAR);

const moved = withDays((next, { tokens, context }) => {
  // When only one of the two dates has passed, it is not next year's.
  const days = areFarApart(next)
    ? readDays(tokens, { ...context, today: plusDays(context.today, -HALF_A_YEAR) })
    : next;
  if (typeof days === "string" || areFarApart(days)) return problem("ambiguous");
  const [from, to] = days;
  return from && to
    ? [
        { is: "daysOff", days: [{ ...from, yearly: false }] },
        { is: "dates", dates: [to.from], added: true },
      ]
    : problem("unreadable");
});

function weekdaysOff({ tokens }: Match): Clause[] {
  const weeks = weeksOf(tokens);
  if (weeks.some((n) => n < 1 || n > 5)) return problem("unsupported");
  return [{ is: "weekdaysOff", weeks, weekdays: weekdaysOf(tokens) }];
}

const WEEKS_OFF = "WEEKS week? WEEKDAYS? | WEEKDAYS";
const SEASON_MONTHS = "season? MONTHS season?";

// prettier-ignore
export const DATE_PHRASES = compilePhrases([
  // 10月から, until September
  { shape: "month (from | until) (?! number | month) | (since | till) month (?! TO)", read: openEnded },
  // 4月~11月, 偶数月, and the 5374.jp form :4 6 8
  { shape: `yearly? ${SEASON_MONTHS} | colon number (comma? number)*`, read: months },
  // 4月1日~11月30日
  { shape: "RANGE", read: period },
  // 4月6日から, until Nov 30
  { shape: "DATE (from | tilde) | since DATE", read: withDays(([days], match) => limited({ from: days?.from }, match)) },
  { shape: "DATE until | (till | tilde) DATE until?", read: withDays(([days], match) => limited({ until: days?.from }, match)) },
  // 基準日 4月6日
  { shape: "anchor (colon | topic)? DATE | DATE anchor (?! (colon | topic)? DATE)", read: withDays(([days]) => [{ is: "limits", limits: {}, anchor: days?.from, side: "before" }]) },
  // 6/9、10/13, 臨時収集 12月30日
  { shape: "extra (colon | topic)? DATE_LIST | DATE_LIST (topic? (extra (?! colon? DATE) | also))?", read: dateList },
  // 1月1日は1月4日に振替
  { shape: "DATE (topic | colon) comma? DATE moved | DATE moved DATE", read: moved },

  // 祝日・年末年始を除く, 年末年始(12/31~1/3)は休み, no collection from Dec 31 to Jan 3
  { shape: "FEASTS (yearly? DAYS (SEP? newYear DAYS)* (and? (holiday | newYear))* topic? comma? newYear?)? off", read: daysOff },
  { shape: "yearly? DAYS (and holiday | and? newYear)* topic? comma? newYear? off", read: daysOff },
  { shape: "newYear? except colon? (WEEKDAY comma? (?= DATE))? (DAY_OFF (SEP | colon)?)* DAY_OFF yearly?", read: daysOff },
  { shape: "newYear? off topic? yearly? DAYS", read: daysOff },
  { shape: "(FEASTS DAYS? | DAYS) newYear? (colon | dash | comma)? except (?! colon? (DAY_OFF | WEEK | WEEKDAY | MONTHS))", read: daysOff },
  { shape: "newYear (colon | topic)? RANGE", read: newYearRange },
  // 年末は12月30日まで、年始は1月4日から
  { shape: "newYear topic? DATE until comma? newYear topic? DATE from", read: betweenCollections },
  // 冬期(12月~3月)は休み
  { shape: `${SEASON_MONTHS} topic? comma? off | except ${SEASON_MONTHS}`, read: monthsOff },
  // In (1月、祝日を除く) and (4~11月、祝日を除く) the same words mean opposite things.
  { shape: "MONTHS SEP (?= holiday off)", read: (match) => (monthsOf(match.tokens).length < 6 ? problem("ambiguous") : months(match)) },
  // 第5週を除く
  { shape: `(${WEEKS_OFF}) topic? off | except (${WEEKS_OFF})`, read: weekdaysOff },
  // ※5日は除く, except the 15th
  { shape: "monthly? (MONTH_DAY ITS_WEEKDAY SEP?)* day (WEEKDAY? topic)? comma? off | except colon? MONTH_DAYS", read: ({ tokens }) => [{ is: "monthDaysOff", days: valuesOf(tokens, ["day", "number", "th"]) }] },
  // 火曜日:なし, Tuesday: no collection
  { shape: "WEEKDAYS (colon | comma | dash) (off | except) $", read: weekdaysOff },
  // 祝日も収集
  { shape: "holiday (topic | colon)? (also | collected) | also holiday", read: () => [{ is: "holidays", skip: false }] },
]);
