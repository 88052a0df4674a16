import {
  type IsoDate,
  WEEKDAY_NAMES,
  dayOf,
  monthNumberOf,
  weekdayOf,
  yearOf,
} from "@garbage/recurrence";

import type { Messages } from "../en";

const weekdayShort = (day: number): string => WEEKDAY_NAMES.ja[day] ?? "";
export const weekday = (day: number): string => `${weekdayShort(day)}曜日`;
const year = (date: IsoDate): string => `${yearOf(date)}年`;
const monthDay = (date: IsoDate): string => `${monthNumberOf(date)}月${dayOf(date)}日`;
const short = (date: IsoDate): string => `${monthDay(date)}(${weekdayShort(weekdayOf(date))})`;
const long = (date: IsoDate): string => `${monthDay(date)} ${weekday(weekdayOf(date))}`;

export const date: Messages["date"] = {
  today: "今日",
  tomorrow: "明日",
  weekday,
  weekdayShort,
  monthDay,
  monthDayYear: (date) => year(date) + monthDay(date),
  tile: (date) => `${monthNumberOf(date)}/${dayOf(date)}`,
  short,
  shortWithYear: (date) => year(date) + short(date),
  long,
  longWithYear: (date) => year(date) + long(date),
  year,
  monthTitle: (date) => [year(date), `${monthNumberOf(date)}月`, ""],
  zone: (timeZone) =>
    `日付と時刻は${timeZone === "Asia/Tokyo" ? "日本時間" : ` ${timeZone} の時間`}です`,
  range: (from, to) => `${from}〜${to}`,
  choose: "日付を選ぶ",
  hour: "時",
  minute: "分",
};
