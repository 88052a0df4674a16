// What the words of a note show, whichever types there are. All of these take folded text.
import { has } from "../grammar/shape";
import { tokenize } from "../grammar/tokenize";
import { CHANGE, COLLECTION, DROP_OFF, OFFICE, OTHER_TYPES } from "../vocabulary";

const ITS_WEEKDAY = /(?<=[\d日]) ?\([日月火水木金土](?:曜日?)?(?:・祝日?)?\)/g;
const ONLY_IF =
  /台風|[雨荒]天|悪天候|[大積降]雪|大雨|雨の|災害|(?:こと|場合)[がも]あ|\b(?:weather|typhoons?|may be)\b/;
const NOT_OF_DAYS =
  /(?:方法?|場所|時[間刻]|袋|料金?|業者|品目|区分|名称|分別)[がをはの]|出(?:して|さないで|せません)|汚れ|(?:拠点|店頭)回収|は.+の日[に(]/;
const STOPS =
  /(?:収集|回収).{0,12}(?:休止|中止|終了|廃止|\d月末?まで)|\b(?:suspended|discontinued)\b/;
const DIFFERS =
  /のみ|だけ|も(?:収集|回収)|(?:特別|臨時|追加)の?(?:収集|回収)|月から.*開始|[にと]なりま|\bonly\b/;
const NO_CHANGE = /変わりません|変更は?(?:ありません|なし)|休まず/;
const AS_USUAL = /祝.{0,12}も.{0,12}(?:収集|回収)(?:を行い|し|してい)ます/;

/** Whether it gives weekdays or weeks, other than a date's own. */
export const givesDays = (words: string): boolean =>
  has(
    tokenize(words.replace(ITS_WEEKDAY, "")),
    "weekday",
    "letter",
    "ordinal",
    "cycle",
    "frequency",
  );

/** Whether it says one thing of some types on holidays, and another of the rest. */
export const dividesHolidays = (words: string): boolean =>
  words.includes("祝") && OTHER_TYPES.test(words) && COLLECTION.test(words);

/** Whether it says that collection is not as the plain rule has it. */
export function changesDays(note: string): boolean {
  if (dividesHolidays(note)) return true;
  return note.split("。").some((words) => {
    if ([ONLY_IF, NOT_OF_DAYS, NO_CHANGE, OFFICE, DROP_OFF].some((other) => other.test(words)))
      return false;
    if (STOPS.test(words)) return true;
    const tokens = tokenize(words);
    const differs = CHANGE.test(words) || (DIFFERS.test(words) && !AS_USUAL.test(words));
    const hasMonths = has(tokens, "month", "parity", "season");
    if (givesDays(words))
      return differs || hasMonths || (has(tokens, "date") && has(tokens, "from", "since"));
    const isOfCollection = COLLECTION.test(words) || has(tokens, "shifted");
    return differs && isOfCollection && (hasMonths || has(tokens, "date", "holiday"));
  });
}

const BECOMES =
  /(?:[にへ](?:変わ(?:ります|りました|る)|変更(?:[にと]なり|され|いたし|し)?(?:ます|ました)?)|[にと]なりま(?:す|した))(?:ので)?[、。]?(?:ご注意(?:ください|下さい)。?)?$/;

/** 10月から火・金 of 10月から火・金に変わります. */
export const newDaysIn = (words: string): string | undefined =>
  BECOMES.test(words) ? words.replace(BECOMES, "") : undefined;

const HOLIDAYS =
  "(?:祝祭?日|祝・?休日)(?:[・、や]振替休日)?(?:の(?:収集|回収))?(?:に?は|で?も| )、?";
const COLLECTS =
  "(?:(?:通常|平常)(?:どおり|通り)に?)?(?:収集|回収)(?:します|しています|を?行います)?";
const RESTS =
  "(?:の?(?:収集|回収)[はを]?)?(?:しません|ありません|行いません|お?休み(?:です|します|ます)?)";
const NAMES = "([^。]{1,40}?)";

const EXEMPTIONS = [
  `${HOLIDAYS}${NAMES}(?:のみ|だけ)(?:[をの]?${COLLECTS})?(?:です|となります)?`,
  `${NAMES}(?:のみ|だけ)は?、?${HOLIDAYS}${COLLECTS}`,
  `${HOLIDAYS}${NAMES}(?:以外は?|を除き|を除いて)、?${RESTS}`,
  `${NAMES}(?:以外は?|を除き|を除いて)、?${HOLIDAYS}${RESTS}`,
  `${HOLIDAYS}${RESTS}。? ?\\(${NAMES}[をは]除く\\)`,
  `${HOLIDAYS}${RESTS}(?:が|。 ?(?:※|※?ただし|※?但し))、?${NAMES}(?:のみ|だけ)?は?${COLLECTS}`,
  `${NAMES}は、?${HOLIDAYS}${COLLECTS}(?:が、?|。 ?)(?:その他|それ以外)(?:のごみ)?は${RESTS}`,
  `only ${NAMES} (?:is|are) collected on (?:public |national )?holidays`,
].map((shape) => new RegExp(`^${shape}[。.]?$`));

/** 可燃ごみ of 祝日は可燃ごみのみ収集します, which says that every other type skips holidays. */
export const collectedOnHolidays = (words: string): string | undefined =>
  EXEMPTIONS.map((shape) => shape.exec(words)?.[1]).find(Boolean);
