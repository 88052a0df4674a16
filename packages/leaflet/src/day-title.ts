// Reads what a calendar's event, or a dated cell, says is collected on its day.
import { type IsoDate, dayOf, monthNumberOf, weekdayOf } from "@garbage/recurrence";

import { isGarbageName } from "./evidence";
import { type Token, fold, isKind, tokenize } from "./grammar/tokenize";
import { namesIn, tidy, withoutBullet } from "./names";
import { NO_COLLECTION, SENTENCE } from "./vocabulary";

export type DayTitle = {
  names: string[];
  /** It announces something, names a holiday, or says that nothing is collected. */
  isNotice: boolean;
  /** One of the names is garbage, which shows that those listed with it are too. */
  namesGarbage: boolean;
  /** What stands before the names, such as 🗑. */
  mark: string;
  /** False if the title itself gives another date or weekday. */
  fits: (date: IsoDate) => boolean;
};

const HOLIDAY_NAME =
  /^(?:元[日旦]|(?:成人|建国記念|[春秋]分|昭和|みどり|こども|海|山|敬老|スポーツ|体育|文化|勤労感謝)の日|天皇誕生日|憲法記念日|(?:振替|国民の)?[休祝]日)$/;
/** A reminder on the day before, or a change, is not the collection itself. */
const ANOTHER_DAY = /明日|あした|あす|前日|翌日|変更|延期|\b(?:tomorrow|tonight|postponed)\b/;

function isAboutTheDay(token: Token, at: number, tokens: Token[]): boolean {
  const before = tokens[at - 1];
  const after = tokens[at + 1];
  if (token.kind === "letter")
    return isKind(before, "open", "ordinal") && !isKind(after, "word", "and");
  if (isKind(token, "ordinal", "th")) return isKind(after, "weekday", "letter");
  return isKind(token, "date", "yearLast", "stamp", "weekday", "time");
}

/** `separators` part the names. */
export function readDayTitle(written: string, separators: string): DayTitle {
  const title = tidy(written);
  const stamps = tokenize(title).filter(isAboutTheDay);
  const between = [...stamps, { start: title.length }].map(({ start }, at) =>
    title.slice(stamps[at - 1]?.end ?? 0, start),
  );
  const words =
    stamps.length === 0
      ? title
      : tidy(between.join(" ").replace(/[(（[【][ ・,、]*[)）\]】]/g, " ")).replace(
          /^[-–—:：/,のは] ?| ?[-–—:：/,は]$/g,
          "",
        );
  const names = namesIn(words, separators).filter((name) => !HOLIDAY_NAME.test(name));
  const outside = fold(words).replace(/\([^()]*\)/g, "");
  const dates = stamps.filter((token) => isKind(token, "date", "stamp"));
  const weekdays = stamps.filter((token) => isKind(token, "weekday", "letter"));
  const isNone = (tokens: Token[], isIt: (values: number[]) => boolean): boolean =>
    tokens.length > 0 && !tokens.some(({ values }) => isIt(values));
  return {
    names,
    isNotice:
      (title !== "" && names.length === 0) ||
      NO_COLLECTION.test(fold(words)) ||
      SENTENCE.test(outside) ||
      ANOTHER_DAY.test(outside),
    namesGarbage: names.some(isGarbageName),
    mark: title.slice(0, title.length - withoutBullet(title).length).trim(),
    fits: (date) =>
      !isNone(dates, ([, month, day]) => month === monthNumberOf(date) && day === dayOf(date)) &&
      !isNone(weekdays, ([weekday]) => weekday === weekdayOf(date)),
  };
}
