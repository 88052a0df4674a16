// The calendar on paper: one A4 page a month.
import { kindText, putOutByText } from "@garbage/protocol";
import { type MonthIndex, dayOf, monthAt } from "@garbage/recurrence";
import { buildLucideSvg } from "@lucide/icons/build";
import Mustache from "mustache";

import { PICTOGRAMS } from "@/components/pictograms";
import { inkOn } from "@/components/ui/palettes";
import { sharedTimeOf } from "@/lib/dates/put-out-by";
import { SIGNS } from "@/lib/dates/signs";
import type { Messages } from "@/lib/messages/en";
import { holidayName, monthName } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";
import type { Mark } from "@/lib/store/marks";

import {
  type CalendarData,
  type DayFacts,
  type Week,
  cuesIn,
  legendTypes,
  signsOf,
  unknownNote,
  weeksOf,
} from "../day-facts";
import { type Density, densityOf } from "./density";
import { PARTIALS, TEMPLATE } from "./template";

function markView({ color, kind, letter }: Mark): object {
  return {
    paint: color,
    ink: inkOn(color, kind ? "picture" : "text"),
    pictogram: kind && buildLucideSvg(PICTOGRAMS[kind], { strokeWidth: 2.25 }),
    letter,
  };
}

const UNKNOWN_MARK = { isUnknown: true, paint: "none", ink: "#000", letter: SIGNS.check };

const toneOf = (weekday: number): string => ({ 0: "red", 6: "blue" })[weekday] ?? "";

function namesOf(day: DayFacts | null): string[] {
  const names = day?.due.map(({ name }) => name) ?? [];
  return day?.unknown.length ? [...names, SIGNS.check] : names;
}

function dayView(day: DayFacts, weekday: number, density: Density, t: Messages): object {
  const { date, due, unknown, holiday, isBreak } = day;
  const entries = due.map(({ name, mark }) => ({ name, mark: markView(mark) }));
  if (unknown.length > 0) entries.push({ name: "", mark: UNKNOWN_MARK });
  const hasNames = entries.length <= (density.mostNames ?? Infinity);
  return {
    number: dayOf(date),
    signs: signsOf(day),
    tone: holiday ? "red" : toneOf(weekday),
    ground: [holiday && "holiday", isBreak && "break"].filter(Boolean).join(" "),
    remark: holiday ? holidayName(holiday, t) : isBreak ? t.calendar.break : "",
    named: hasNames ? entries : [],
    bare: hasNames ? [] : entries,
  };
}

type LegendEntry = { mark: object; name: string; details: string[] };

function legendEntry(type: GarbageType, saysTime: boolean, t: Messages): LegendEntry {
  const { mark, name, putOutBy, note } = type;
  const kind = kindText(name, t.language);
  const time = saysTime && putOutBy && putOutByText(putOutBy, t.language);
  const details = [kind && `(${kind})`, [time, note].filter(Boolean).join(" · ")];
  return { mark: markView(mark), name, details: details.flatMap((detail) => detail || []) };
}

const textOf = ({ name, details }: LegendEntry): string => [name, ...details].join(" ");

function cueViews(weeks: Week[], t: Messages): object[] {
  const { hasHoliday, hasBreak, hasChange, hasCheck } = cuesIn(weeks);
  return [
    hasHoliday && { ground: "holiday", label: t.calendar.holiday },
    hasBreak && { ground: "break", label: t.calendar.break },
    hasChange && { label: `${SIGNS.changed} ${t.calendar.changed}` },
    hasCheck && { label: `${SIGNS.check} ${t.checkYearEnd}` },
  ].filter((cue) => cue !== false);
}

function monthView(index: MonthIndex, data: CalendarData, t: Messages): object {
  const weeks = weeksOf(index, data);
  const year = Number(monthAt(index).year);
  const warning = unknownNote(index, data.types, t);
  const types = legendTypes(index, data);
  const time = sharedTimeOf(types);
  const noted = types.filter(({ note }) => note).map((type) => legendEntry(type, !time, t));
  const plain = types.filter(({ note }) => !note).map((type) => legendEntry(type, !time, t));
  const density = densityOf({
    weeks: weeks.map((week) => week.map(namesOf)),
    noted: noted.map(textOf),
    plain: plain.map(textOf),
    warning,
  });
  return {
    ...density,
    title: monthName(index, t),
    putOutBy: time && putOutByText(time, t.language),
    warning,
    weeks: weeks.map((week) => ({
      days: week.map((day, weekday) => (day ? dayView(day, weekday, density, t) : {})),
    })),
    cues: [
      ...cueViews(weeks, t),
      ...(data.holidays.years.has(year) ? [] : [{ label: t.calendar.noHolidays(year) }]),
    ],
    noted,
    plain,
  };
}

export function pagesHtml(months: MonthIndex[], data: CalendarData, t: Messages): string {
  const view = {
    language: t.language,
    documentTitle: `${t.appName} ${monthName(Math.min(...months), t)}`,
    asOf: t.print.printedOn(t.date.monthDayYear(data.today)),
    unknownMark: UNKNOWN_MARK,
    weekdays: [0, 1, 2, 3, 4, 5, 6].map((day) => ({
      name: t.date.weekdayShort(day),
      tone: toneOf(day),
    })),
    months: months.map((index) => monthView(index, data, t)),
  };
  return Mustache.render(TEMPLATE, view, PARTIALS);
}
