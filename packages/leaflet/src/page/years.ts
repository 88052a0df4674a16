// Which year a page's dates lie in. Only a title of the schedule says so: a link to next year's
// leaflet, a piece of news and last year's accounts name years too.
import type { IsoDate } from "@garbage/recurrence";

import { mentionsGarbage, speaksOfDays } from "../evidence";
import { type DateContext, isDayFirst, periodIn, withoutPeriod } from "../grammar/date-context";
import { fold } from "../grammar/tokenize";
import type { Span } from "../leaflet";
import type { Line } from "../text/line";
import { COLLECTION, PLACE, SENTENCE, TITLE } from "../vocabulary";

const LINK = /pdf|\d ?[km]b\b|https?:|こちら|ダウンロード|リンク|\b(?:download|click|link)\b/;
const CHANGE = /年度(?:から|より|以降|まで)|\b(?:from|since) f/;
/** A sentence that introduces what follows it. */
const INTRODUCTION = /とおり|通り|お知らせ(?:いた)?します|as follows|below/;

function titlePeriodOf({ text, role }: Line): Span | undefined {
  const start = text.slice(0, 200);
  const period = role !== "other_text" && /年|f[yi]/i.test(start) ? periodIn(start) : undefined;
  if (!period) return undefined;
  const words = fold(start);
  if (LINK.test(words) || CHANGE.test(words) || (SENTENCE.test(words) && !INTRODUCTION.test(words)))
    return undefined;
  const rest = withoutPeriod(words)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
  const isOfSchedule =
    rest === "" ||
    mentionsGarbage(rest) ||
    speaksOfDays(rest) ||
    [TITLE, COLLECTION, PLACE].some((own) => own.test(rest));
  return isOfSchedule ? period : undefined;
}

export type Years = {
  contextAt: (line: number) => DateContext;
  /** Titles that stand together with one for the year under way, and were passed over. */
  rivals: Line[];
};

/** A title's year holds for the lines below it, and for those above if it is under way. */
export function yearsOf(lines: Line[], today: IsoDate): Years {
  const isUnderWay = (period: Span | undefined): boolean =>
    period !== undefined && period.from <= today && today <= period.to;
  const periods = lines.map(titlePeriodOf);
  const first = periods.find(Boolean);
  const dayFirst = isDayFirst(lines.map(({ text }) => text).join("\n"));

  let context: DateContext = { today, dayFirst, period: isUnderWay(first) ? first : undefined };
  const contexts = new Map<number, DateContext>();
  const rivals: Line[] = [];
  let titleAt: number | undefined;
  for (const [at, line] of lines.entries()) {
    const period = periods[at];
    if (period) {
      const title = titleAt === undefined ? undefined : lines[titleAt];
      const isRival =
        title !== undefined &&
        isUnderWay(period) !== isUnderWay(context.period) &&
        !lines.slice((titleAt ?? 0) + 1, at).some(({ text }) => mayHoldDays(text));
      if (isRival) rivals.push(isUnderWay(period) ? title : line);
      if (!isRival || isUnderWay(period)) context = { ...context, period };
      titleAt = at;
    }
    contexts.set(line.line, context);
  }
  return { contextAt: (line) => contexts.get(line) ?? context, rivals };
}

const mayHoldDays = (text: string): boolean =>
  speaksOfDays(text) || /[\s,:：][月火水木金土]/.test(text);
