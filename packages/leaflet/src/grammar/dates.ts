// Gives written dates their years, and checks them against their weekdays.
import { type IsoDate, weekdayOf, yearOf } from "@garbage/recurrence";

import type { ProblemCode, Span } from "../leaflet";
import { type DateContext, dateFrom } from "./date-context";
import { type Token, isKind } from "./tokenize";

/** `year` is 0 where none is written. */
type Written = { year: number; month: number; day: number; weekday?: number };
type WrittenRange = { first: Written; last?: Written };

/** One day or a range. It is `dated` when a year or a weekday ties it to one year. */
export type Days = Span & { dated: boolean };

export const spansNewYear = ({ from, to }: Span): boolean =>
  yearOf(from) !== yearOf(to) || from.endsWith("01-01");

const DATE_KINDS = ["date", "yearLast", "stamp", "day", "number", "th"] as const;

function writtenDate(token: Token, { dayFirst }: DateContext): Written | ProblemCode {
  const [a = 0, b = 0, c = 0] = token.values;
  if (token.kind !== "yearLast") return { year: a, month: b, day: c };
  if (dayFirst === undefined && a !== b && a <= 12 && b <= 12) return "ambiguous_date";
  return (dayFirst ?? a > 12) ? { year: c, month: b, day: a } : { year: c, month: a, day: b };
}

/** A bare day takes the month before it: 4月6日・20日. */
function writtenRanges(tokens: Token[], context: DateContext): WrittenRange[] | ProblemCode {
  const ranges: WrittenRange[] = [];
  let previous: Written | undefined;
  let weekdayBefore: number | undefined;
  let continues = false;
  for (const [at, token] of tokens.entries()) {
    const [value = 0, month = 0] = token.values;
    if (isKind(token, "tilde", "dash", "till", "from")) continues = true;
    else if (token.kind === "month") previous = { year: value, month, day: 0 };
    else if (isKind(token, "weekday", "letter")) {
      const before = tokens[at - 1];
      // In 4月 1・3水曜 the numbers are weeks. In 4月1・3(水) they are days.
      if (before?.kind === "number" && before.end === token.start) return "ambiguous";
      if (previous && isKind(before, ...DATE_KINDS)) previous.weekday = value;
      else weekdayBefore = value;
    } else if (isKind(token, ...DATE_KINDS)) {
      const isBare = isKind(token, "day", "number", "th");
      if (isBare && (!previous || value <= previous.day)) return "unreadable";
      const date =
        isBare && previous
          ? { year: previous.year, month: previous.month, day: value }
          : writtenDate(token, context);
      if (typeof date === "string") return date;
      date.weekday = weekdayBefore;
      const open = ranges.at(-1);
      if (continues && open?.last) return "unreadable";
      if (continues && open) open.last = date;
      else ranges.push({ first: date });
      previous = date;
      weekdayBefore = undefined;
      continues = false;
    }
  }
  return ranges;
}

const comesBefore = (a: Written, b: Written): boolean =>
  a.month * 100 + a.day < b.month * 100 + b.day;

/** In its own year, or else the first such day from `start` on. */
function dateOf(written: Written, start: IsoDate): IsoDate | null {
  const [, month = 0, day = 0] = start.split("-").map(Number);
  const year = yearOf(start) + (comesBefore(written, { year: 0, month, day }) ? 1 : 0);
  return dateFrom(written.year || year, written.month, written.day);
}

/** The days of a list such as 12/29(水)~1/3、8月13日・14日. */
export function readDays(tokens: Token[], context: DateContext): Days[] | ProblemCode {
  const ranges = writtenRanges(tokens, context);
  if (typeof ranges === "string") return ranges;
  const days: Days[] = [];
  // Once a list has named a year, the dates after it follow on from there.
  let lastWithYear: IsoDate | undefined;
  for (const { first, last = first } of ranges) {
    const start = context.period?.from ?? lastWithYear ?? context.today;
    // A range that is under way today has begun in the past, so its end is placed first.
    const byStart = first === last || first.year > 0 || (start !== context.today && !last.year);
    const placed = dateOf(byStart ? first : last, start);
    if (!placed) return "invalid_date";
    const firstYear = yearOf(placed) - (comesBefore(last, first) ? 1 : 0);
    const from = byStart ? placed : dateFrom(firstYear, first.month, first.day);
    const to = byStart && first !== last ? dateOf(last, placed) : placed;
    if (!from || !to) return "invalid_date";
    if (from > to) return "contradiction";
    if (first.weekday !== undefined && weekdayOf(from) !== first.weekday) return "wrong_weekday";
    if (last.weekday !== undefined && weekdayOf(to) !== last.weekday) return "wrong_weekday";
    if (first.year > 0 || lastWithYear) lastWithYear = from;
    days.push({ from, to, dated: first.year > 0 || last.year > 0 || first.weekday !== undefined });
  }
  return days;
}
