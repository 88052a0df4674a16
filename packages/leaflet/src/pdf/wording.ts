// Tells the names of garbage types from the other words of a printed page.
import { kindsOf } from "@garbage/recurrence";

/** Something else that happens to garbage on a day: bringing it in, booking it, a fair. */
export const OTHER_EVENT =
  /持ち?込|搬入|受け?[付入]|締め?切|〆|期限|開[場設放催]|営業|センター|プラザ|施設|工場|処分場|取扱|フェア|まつり|祭|講座|説明会|教室|カレンダー|出し方|分け方/;

/** A particle or a verb's ending, which no name has. */
export const PROSE =
  /[。！!？?]|[をへ]|(?<![ぁ-ん])は(?!がき)|(?:ごみ|びん|かん)[はがも](?![やえ])|ます|です|ません|ください|下さい|ましょう|について/;

const LONGEST_NAME = 30;

export const isTypeName = (text: string): boolean =>
  text.length <= LONGEST_NAME &&
  !PROSE.test(text) &&
  !OTHER_EVENT.test(text) &&
  kindsOf(text).length > 0;

export const NOT_COLLECTED = /休|中止|なし|無し|ません|年末年始|^[×✕✖]$|\bno\b|\bclosed\b/i;

/** One of a town's collection areas. */
export const AREA = /地区|地域|区域|コース|ブロック|エリア|校区|学区|丁目/;

/** A rule, or a piece of one that a line break cut off. */
export const RULE_PART =
  /[日月火水木金土]曜|[毎隔]週|第 ?\d|[月火水木金土][・･、][月火水木金土]|^[\d・･ ]*[月火水木金土]$/;
