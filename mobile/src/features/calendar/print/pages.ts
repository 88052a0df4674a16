// The calendar on paper: one A4 page a month.
import { type IsoDate, type MonthIndex, dayOf, monthAt } from "@garbage/recurrence";
import { buildLucideSvg } from "@lucide/icons/build";
import Mustache from "mustache";

import { PICTOGRAMS } from "@/components/pictograms";
import { inkOn } from "@/components/ui/palettes";
import { SIGNS } from "@/lib/dates/signs";
import type { Messages } from "@/lib/messages/en";
import { holidayName, monthName } from "@/lib/messages/wording";
import type { Mark } from "@/lib/store/marks";

import {
  type CalendarData,
  type DayFacts,
  type Week,
  cuesIn,
  signsOf,
  unknownNote,
  weeksOf,
} from "../day-facts";
import { type FittedNames, fitPage } from "./fit";
import { PARTIALS, TEMPLATE } from "./template";

function markView({ color, kind, letter }: Mark): object {
  const ink = inkOn(color, kind ? "picture" : "text");
  return { color, ink, letter, svg: kind && buildLucideSvg(PICTOGRAMS[kind]) };
}

const toneOf = (weekday: number): string => ({ 0: "red", 6: "blue" })[weekday] ?? "";
const namesOf = (day: DayFacts | null): string[] => day?.due.map(({ name }) => name) ?? [];

function dayView(
  day: DayFacts,
  weekday: number,
  fitted: FittedNames | undefined,
  t: Messages,
): object {
  const { date, due, holiday, isBreak } = day;
  const marks = due.map(({ mark }) => markView(mark));
  return {
    number: dayOf(date),
    signs: signsOf(day),
    tone: holiday ? "red" : toneOf(weekday),
    ground: [holiday && "holiday", isBreak && "break"].filter(Boolean).join(" "),
    remark: holiday ? holidayName(holiday, t) : isBreak ? t.calendar.break : "",
    named: fitted?.lines.map((lines, index) => ({
      ...marks[index],
      size: fitted.size,
      text: lines.join("\n"),
    })),
    unnamed: fitted ? [] : marks,
  };
}

function cueViews(weeks: Week[], t: Messages): object[] {
  const { hasBreak, hasChange, hasCheck } = cuesIn(weeks);
  return [
    weeks.flat().some((day) => day?.holiday) && { ground: "holiday", label: t.calendar.holiday },
    hasBreak && { ground: "break", label: t.calendar.break },
    hasChange && { label: `${SIGNS.changed} ${t.calendar.changed}` },
    hasCheck && { label: `${SIGNS.check} ${t.checkYearEnd}` },
  ].filter((cue) => cue !== false);
}

function monthView(index: MonthIndex, data: CalendarData, t: Messages): object {
  const weeks = weeksOf(index, data);
  const year = Number(monthAt(index).year);
  const warning = unknownNote(index, data.types, t);
  const { notes, weeks: fitted } = fitPage(
    weeks.map((week) => week.map(namesOf)),
    data.types,
    warning,
  );
  const types = data.types.map(({ mark }, at) => ({ ...markView(mark), ...notes.types[at] }));
  return {
    title: monthName(index, t),
    warning,
    weeks: fitted.map(({ height, days }, row) => ({
      height,
      days: weeks[row]?.map((day, weekday) => (day ? dayView(day, weekday, days[weekday], t) : {})),
    })),
    cues: [
      ...cueViews(weeks, t),
      ...(data.holidays.years.has(year) ? [] : [{ label: t.calendar.noHolidays(year) }]),
    ],
    noteSize: notes.size,
    isRunOn: notes.isRunOn,
    noted: types.filter(({ note }) => note),
    plain: types.filter(({ note }) => !note),
  };
}

export function pagesHtml(
  months: MonthIndex[],
  data: CalendarData,
  today: IsoDate,
  t: Messages,
): string {
  const view = {
    language: t.language,
    documentTitle: `${t.appName} ${monthName(Math.min(...months), t)}`,
    asOf: t.print.printedOn(t.date.monthDayYear(today)),
    weekdays: [0, 1, 2, 3, 4, 5, 6].map((day) => ({
      name: t.date.weekdayShort(day),
      tone: toneOf(day),
    })),
    months: months.map((index) => monthView(index, data, t)),
  };
  return Mustache.render(TEMPLATE, view, PARTIALS);
}
