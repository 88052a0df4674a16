// What a column's heading says it holds. All of these are tested on folded text.
import { mentionsGarbage } from "../evidence";
import { DROP_OFF, OFFICE, SENTENCE } from "../vocabulary";

export const DISTRICT_HEADING =
  /(?:^|_)(?:収集|回収|対象|該当|お住まいの)?(?:地名|集落|町会|町丁|町\(丁\)|地区|地域|区域|町名|町丁目?|町・?丁目|町字|住所|大字|校区|自治会|町内会|行政区|エリア|コース)(?:名|名称)?(?:等|など)?(?: ?[(・/].*)?$|^(?:district|area|town|zone|neighbou?rhood|address)(?: name)?$/;

/** Says more of the district beside it. */
export const SUBDISTRICT_HEADING = /^(?:丁目|番地?|街区|小字|chome|block)/;

export const TYPE_HEADING =
  /種類|種別|品目$|分別|区分|^(?:ごみ|ゴミ|名称|名前)$|\b(?:type|category|kind|item|name)s?\b|^(?:garbage|waste)$/;

export const COUNTS_HEADING = /^(?:収集|回収)?(?:回数|頻度)$/;

export const MONTHS_HEADING = /(?:収集|回収)月\)?$/;

export const NOTE_HEADING = /備考|注意|メモ|摘要|\b(?:notes?|remarks?|comments?)\b/;

/** Holds neither a type nor a rule, whatever its cells look like. */
export const OTHER_HEADING =
  /センター|事[務業]所|コード|番号|五十音|50音|ふりがな|フリガナ|よみ|読み|^(?:カナ|かな|音|行|索引|頭文字)$|都道府県|市区?町村|団体|確認日|更新|作成|[緯経]度|^分類$|^no\.?$|^#$|url|pdf|\b(?:id|cent(?:er|re)|updated)\b/;

export const HOLIDAY_HEADING = /^(?:祝祭?日|祝・?休日|(?:\w+ ){0,2}holidays?)(?!.*[(])/;

const BOOKING_OR_SPARE =
  /(?<!要|事前|[ ※])(?:申し?込み?|予約)(?:日|期間)?$|締め?切|〆|期限|予備日|^雨天/;

/** Its days are those of an office or a booking, or days without collection. */
export const isOtherDaysHeading = (heading: string): boolean => {
  const outside = heading.replace(/\([^()]*\)/g, "");
  return (
    !HOLIDAY_HEADING.test(heading) &&
    [
      OFFICE,
      DROP_OFF,
      BOOKING_OR_SPARE,
      /休[み止業]|運休|年末|年始|\b(?:closed|closure|suspen\w+|no collection)\b/,
    ].some((words) => words.test(outside))
  );
};

const RULE_HEADING =
  /(?:(?:ごみ|ゴミ)の?)?(?:収集|回収|出す)(?:(?:予定|実施)?曜?日程?|週|回数|頻度)|曜日?|年月日|月日|日付|日程|^日$|週|回数|頻度|期間|(?:(?:garbage|trash|waste) )?(?:collection|pick-?up)|\b(?:(?:week)?days?|dates?|weeks?|when|schedule|rule|frequency)\b/g;

/** 可燃ごみ収集日 names a type, and ごみ収集日 does not. */
export const namesType = (heading: string): boolean =>
  mentionsGarbage(heading.replace(RULE_HEADING, "")) &&
  !SENTENCE.test(heading.replace(/\([^()]*\)|※.*/g, "")) &&
  !OTHER_HEADING.test(heading) &&
  !/種類|種別|区分|\btypes?\b/.test(heading);

export const isRuleHeading = (heading: string): boolean =>
  heading.search(RULE_HEADING) >= 0 && !namesType(heading);

/** 収集曜日 says only what its cells are. A地区の収集日 also says whose they are. */
export const isBareRuleHeading = (heading: string): boolean =>
  heading.search(RULE_HEADING) >= 0 &&
  heading
    .replace(RULE_HEADING, "")
    .replace(/収集|回収|定期|指定|毎月|[\s()の・/第何毎等\d]|\b(?:of|the|month)\b/g, "") === "";
