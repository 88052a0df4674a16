// A wall calendar's month: weekdays across the top, and each day's number with its names.
import { type IsoDate, dayOf, plusDays, weekdayOf, yearOf } from "@garbage/recurrence";

import { wholeMonth } from "../grammar/date-context";
import { fold, tokenize } from "../grammar/tokenize";
import type { Span } from "../leaflet";
import { range } from "../lists";
import { type Row, filledCells, isWeekdayCell, openingOf, withCells } from "./rows";
import type { Setting } from "./table";

const DAY_NUMBER = /^\s*(\d{1,2})(?![\d/・,.月])(?:日(?![用曜]))?/;
const dayIn = (cell: string): number => Number(DAY_NUMBER.exec(fold(cell))?.[1] ?? 0);

export function isMonthGrid([header, ...body]: Row[]): boolean {
  const numbers = body.slice(0, 6).flatMap(({ cells }) => cells.filter(dayIn));
  return numbers.length >= 5 && (header?.cells.filter(isWeekdayCell).length ?? 0) >= 5;
}

type Day = { number: number; weekday: number; names: string[]; row: Row };

/** From the 1st on. The names are in the number's cell, or in the rows below it. */
function daysOf(header: Row, weeks: Row[]): Day[] {
  const weekdays = header.cells.map((cell) => openingOf(cell)[0]?.values[0] ?? 0);
  const days: Day[] = [];
  let above: (Day | undefined)[] = [];
  for (const row of weeks) {
    if (row.cells.some(dayIn)) above = [];
    for (const [column, weekday] of weekdays.entries()) {
      const written = row.cells[column] ? (row.written[column] ?? "") : "";
      const number = dayIn(written);
      if (number) days.push((above[column] = { number, weekday, names: [], row }));
      above[column]?.names.push(written.slice(DAY_NUMBER.exec(fold(written))?.[0].length ?? 0));
    }
  }
  const first = days.findIndex(({ number }) => number === 1);
  const next = days.findIndex(({ number }, at) => number === 1 && at > first);
  // The last week may run on into the next month, but a whole second month needs its own title.
  const isOneMonth = next < 0 || days.length - next <= 14;
  return first < 0 || !isOneMonth ? [] : days.slice(first, next < 0 ? undefined : next);
}

/** The month that the caption names, in the year in which it has these days on these weekdays. */
function monthOf(days: Day[], { caption, context }: Setting): Span | undefined {
  const [month, ...others] = tokenize(caption).filter(({ kind }) => kind === "month");
  const [year = 0, number = 0] = others.length === 0 ? (month?.values ?? []) : [];
  const { period, today } = context;
  const near = yearOf(period?.from ?? today);
  return (year ? [year] : range(near - 1, near + 1))
    .flatMap((own) => wholeMonth(own, number) ?? [])
    .filter(({ from }) => year || !period || (period.from <= from && from <= period.to))
    .find(
      ({ from, to }) =>
        days.length === dayOf(to) &&
        days.every(
          (day, at) => day.number === at + 1 && day.weekday === (weekdayOf(from) + at) % 7,
        ),
    );
}

/** The grid as a row per date. Undefined unless every day of one month is in its place. */
export function listedDays(
  rows: Row[],
  setting: Setting,
): { rows: Row[]; covers: Span } | undefined {
  const [header, ...weeks] = rows.filter(({ written }) => written.length > 1);
  if (!header || header.cells.length !== 7 || !filledCells(header).every(isWeekdayCell))
    return undefined;
  const hasLostCells = weeks.some(({ written, cells }) => written.length < 7 && !cells.some(dayIn));
  const days = daysOf(header, weeks);
  const covers = hasLostCells ? undefined : monthOf(days, setting);
  const dateOf = (at: number): IsoDate => plusDays(covers?.from ?? "", at);
  return (
    covers && {
      covers,
      rows: days.map(({ row, names }, at) => withCells(row, [dateOf(at), names.join("\n").trim()])),
    }
  );
}
