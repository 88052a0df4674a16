// What shows that some text names garbage, or speaks of days. Each takes text as it was written.
import { endsInKind, kindOf } from "@garbage/recurrence";

import { has } from "./grammar/shape";
import { fold, tokenize } from "./grammar/tokenize";
import { DROP_OFF, OFFICE, OTHER_GARBAGE, SENTENCE } from "./vocabulary";

/** Only this many characters of a text are examined, which bounds the work. */
const ENOUGH = 300;

const ENDS_IN_GARBAGE = new RegExp(
  `(?:${OTHER_GARBAGE.source})(?:[類等]|など|の日|の?収集|の?回収)*(?![ぁ-ヺ一-龠])`,
);
/** Ends the name of something that is about garbage, and is not put out. */
const TOPIC =
  /(?:について|[会展]|講座|教室|フェア|まつり|イベント|キャンペーン|締め?切り?|お知らせ|[しけて]方|方法|アプリ|券|料金|手数料)$|\b(?:fair|event|workshop|seminar|meeting|deadline|notice|app|fees?|tickets?)\b/;
const EXAMPLE = /^[(【]?(?:例|見本|e\.g|example)/;

export function mentionsGarbage(text: string): boolean {
  const start = text.slice(0, ENOUGH);
  return kindOf(start) !== undefined || OTHER_GARBAGE.test(fold(start));
}

/** In a title, 家庭ごみ and ごみ・資源 stand for all garbage. */
export const namesOneKind = (title: string): boolean =>
  kindOf(
    title
      .slice(0, ENOUGH)
      .replace(/(?:家庭)?(?:ごみ|ゴミ)[・と]資源|資源物?[・と](?:ごみ|ゴミ)|家庭/g, "、"),
  ) !== undefined;

/** Whether it is the name of something collected: 粗大ごみ is, and 粗大ごみ受付センター is not. */
export function isGarbageName(name: string): boolean {
  if (name.length > ENOUGH) return false;
  const words = fold(name);
  const outside = words.replace(/\([^()]*\)/g, " ").trim();
  if (
    EXAMPLE.test(words) ||
    DROP_OFF.test(words) ||
    [OFFICE, TOPIC, SENTENCE].some((other) => other.test(outside))
  )
    return false;
  const english = words.replace(/[^ -~]+/g, ",");
  return endsInKind(name) || ENDS_IN_GARBAGE.test(words) || kindOf(english) !== undefined;
}

const OCCASION =
  /雨天|(?:[日時]|時間|期間|場合|清掃|登録|配布|相談|[検健]診|注射|点検|訓練|\b(?:dates?|days?|times?))$/;

/** Where a table puts its types, any name is one, unless it names an occasion: 予備日, 一斉清掃. */
export const mayBeType = (name: string): boolean =>
  isGarbageName(name) || ![OCCASION, TOPIC].some((other) => other.test(fold(name)));

/** Whether it holds more of a schedule than a number, or the 水 of 水を切る. */
export function speaksOfDays(text: string): boolean {
  const start = text.slice(0, ENOUGH);
  const tokens = tokenize(start);
  return (
    has(tokens, "weekday", "daily", "ordinal", "cycle", "frequency", "parity", "season") ||
    has(tokens, "date", "yearLast", "stamp", "holiday", "newYear", "shifted") ||
    tokens.some(({ kind, text: word }) => kind === "month" && word !== "may") ||
    /[月火水木金土][・、,~][日月火水木金土]|毎[週月]/.test(fold(start))
  );
}
