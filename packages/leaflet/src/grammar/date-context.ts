// Finds the year and the date order that the input implies.
import { type IsoDate, dateIn, isIsoDate, monthAt, plusDays, twoDigits } from "@garbage/recurrence";

import type { Span } from "../leaflet";
import { SMALL, YEAR, numbersIn, yearFirst } from "./numbers";
import { fold } from "./tokenize";

/** What the whole input says about the dates in it. */
export type DateContext = {
  today: IsoDate;
  /** The year that the input names. Dates without a year lie in it. */
  period?: Span;
  /** Whether 01/02/2028 is in February. Unknown if no date of that form settles it. */
  dayFirst?: boolean;
};

const FISCAL_YEAR = new RegExp(
  `(?<![a-z\\d])(${YEAR}) ?(?:\\(\\d{4}年?\\))?年 ?(?:\\(\\d{4}年?\\))?度|\\b(?:fy|fiscal(?: year)?) ?(\\d{4})`,
);
const FISCAL_YEARS = new RegExp(`(?:${FISCAL_YEAR.source})[版の]?|[上下]半?期|[前後]期`, "g");
const MONTH = `${YEAR} ?年 ?${SMALL} ?月(?: ?${SMALL} ?日)?`;
const MONTHS = new RegExp(`(${MONTH}) ?(?:~|-|から) ?(${MONTH})`);

export function dateFrom(year: number, month: number, day: number): IsoDate | null {
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return year >= 2000 && year <= 2099 && isIsoDate(date) ? date : null;
}

export function wholeMonth(year: number, month: number): Span | null {
  const from = dateFrom(year, month, 1);
  if (!from) return null;
  const facts = monthAt(year * 12 + month - 1);
  return { from, to: dateIn(facts, facts.length) };
}

/** The twelve months that start on `from`. */
export function yearFrom(from: IsoDate): Span {
  const anniversary = `${Number(from.slice(0, 4)) + 1}${from.slice(4).replace("02-29", "03-01")}`;
  return { from, to: plusDays(anniversary, -1) };
}

/** 上半期 is April to September, and 下半期 the rest. */
function fiscalYearIn(text: string): Span | undefined {
  const [, japanese, english] = FISCAL_YEAR.exec(fold(text)) ?? [];
  const [year = 0] = yearFirst(japanese ?? english ?? "");
  const from = dateFrom(year, 4, 1);
  if (!from) return undefined;
  const whole = yearFrom(from);
  const isFirstHalf = /上半?期|前期|first half/i.test(text);
  if (isFirstHalf === /下半?期|後期|second half/i.test(text)) return whole;
  return isFirstHalf ? { from, to: `${year}-09-30` } : { from: `${year}-10-01`, to: whole.to };
}

export function withoutFiscalYear(text: string): string {
  const match = FISCAL_YEAR.exec(fold(text));
  return match?.index === 0
    ? text.slice(match[0].length).replace(/^ ?(?:[上下]半?期|[前後]期)?[版の]? ?/, "")
    : text;
}

/** Takes folded text. */
export const withoutPeriod = (title: string): string =>
  title.replace(MONTHS, " ").replace(FISCAL_YEARS, " ");

function monthIn(text: string): Span | null {
  const [year = 0, month = 0] = yearFirst(text);
  return wholeMonth(year, month);
}

/** The period of a title: 令和9年度, or 令和9年4月~令和10年3月. */
export function periodIn(title: string): Span | undefined {
  const [, first = "", last = ""] = MONTHS.exec(fold(title)) ?? [];
  const start = monthIn(first);
  const end = monthIn(last);
  const isYear = start && end && yearFrom(start.from).to === end.to;
  return isYear ? { from: start.from, to: end.to } : fiscalYearIn(title);
}

/** Whether 01/02/2028 is in February, if any date of that form in the text shows it. */
export function isDayFirst(text: string): boolean | undefined {
  const written =
    text.match(/(?<![\d０-９])(?:[\d０-９]{1,2}[-/.／．]){2}[\d０-９]{4}(?![\d０-９])/g) ?? [];
  const isPastTwelve = (place: number): boolean =>
    written.some((date) => (numbersIn(fold(date))[place] ?? 0) > 12);
  return isPastTwelve(0) === isPastTwelve(1) ? undefined : isPastTwelve(0);
}
