// Reads the time by which garbage must be out: 朝8時まで, 午前8時30分まで, "by 8:30 am".
import { twoDigits } from "@garbage/recurrence";

import { unique } from "../lists";
import { SMALL, numbersIn } from "./numbers";
import { fold } from "./tokenize";

const DAY_BEFORE = "(?:前日|前夜|前の[日晩夜])の?";
const JAPANESE = `(?:${DAY_BEFORE})?(?:早?朝|午前|午後|夕方|深?夜|[ap]m)?の? ?(?:(?<![\\d十])${SMALL}(?: ?時(?:半| ?${SMALL}分)?|:\\d\\d)|正午) ?(?:頃|ごろ)?(?:まで|迄)`;
const ENGLISH =
  "\\b(?:by|before|no later than) (?:\\d{1,2}(?:[:.]\\d\\d)? ?[ap]\\.?m\\b\\.?|\\d{1,2}:\\d\\d|noon)(?: (?:on )?the (?:day|night|evening) before)?";
const DEADLINE = new RegExp(`${JAPANESE}|${ENGLISH}`, "g");

const ON_ANOTHER_DAY = /^前|before$/;
/** A sentence with one of these gives an office's hours, a booking's deadline or the earliest time. */
const OTHER_TIME =
  /予約|申し?込|受付|電話|連絡|持ち?込|搬入|窓口|[開閉][庁館場所]|営業|(?:収集|回収)(?:します|時間)|\b(?:book\w*|call|reserv\w*|open|drop[- ]off|(?:not|never|don't)\b[a-z ]{0,40} before)\b/;

function timeOf(phrase: string): string | undefined {
  const [stated = 12, minutes = phrase.includes("半") ? 30 : 0] = numbersIn(phrase);
  // Some towns collect at night, and their day ends at midnight.
  const isMidnight = stated === 24 || (stated % 12 === 0 && phrase.includes("夜"));
  if (isMidnight) return minutes === 0 ? "23:59" : undefined;
  const hours = stated < 12 && /午後|夕方|(?<!深)夜|p\.?m/.test(phrase) ? stated + 12 : stated;
  const isValid = hours > 0 && hours < 24 && minutes < 60 && !phrase.includes("深夜");
  return isValid ? `${twoDigits(hours)}:${twoDigits(minutes)}` : undefined;
}

/** The different times that a text gives, as "HH:mm". */
export function deadlinesIn(text: string): string[] {
  const sentences = fold(text).split(/[。\n]/);
  const phrases = sentences.flatMap((sentence) =>
    OTHER_TIME.test(sentence) ? [] : (sentence.match(DEADLINE) ?? []),
  );
  return unique(
    phrases.flatMap((phrase) => (ON_ANOTHER_DAY.test(phrase) ? [] : (timeOf(phrase) ?? []))),
  );
}

/** Whether the text says nothing besides the time. */
export function isOnlyDeadline(text: string): boolean {
  const rest = fold(text)
    .replace(DEADLINE, "")
    .replace(/収集日|当日|必ず|[のにはで]|す/g, "");
  return !/[a-z\dぁ-ヺ一-龠]/.test(rest);
}
