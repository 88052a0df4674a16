// What a column's heading says it holds. All of these are tested on folded text.
import { GARBAGE } from "../vocabulary";

export const DISTRICT_HEADING =
  /(?:^|_)(?:収集|対象|お住まいの)?(?:地名|地区|地域|区域|町名|町丁目?|町・?丁目|町字|住所|大字|校区|自治会|町内会|行政区|エリア|コース)(?:名|名称)?(?: ?\(.*)?$|^(?:district|area|town|zone|neighbou?rhood|address)(?: name)?$/;

/** Says more of the district beside it. */
export const SUBDISTRICT_HEADING = /^(?:丁目|番地?|街区|小字|chome|block)/;

export const TYPE_HEADING =
  /種類|種別|品目$|分別|区分|^(?:ごみ|ゴミ|名称|名前)$|\b(?:type|category|kind|item|name)s?\b|^(?:garbage|waste)$/;

export const NOTE_HEADING = /備考|注意|メモ|摘要|\b(?:notes?|remarks?|comments?)\b/;

/** Holds neither a type nor a rule, whatever its cells look like. */
export const OTHER_HEADING =
  /センター|事[務業]所|コード|番号|五十音|ふりがな|よみ|都道府県|市区?町村|団体|確認日|更新|作成|[緯経]度|^分類$|^no\.?$|^#$|url|pdf|\b(?:id|cent(?:er|re)|updated)\b/;

const RULE_HEADING =
  /(?:(?:ごみ|ゴミ)の?)?(?:収集|回収|出す)(?:曜?日程?|週|回数|頻度)|曜日?|年月日|月日|日付|日程|^日$|週|回数|頻度|期間|(?:(?:garbage|trash|waste) )?(?:collection|pick-?up)|\b(?:(?:week)?days?|dates?|weeks?|when|schedule|rule|frequency)\b/g;

/** 可燃ごみ収集日 names a type, and ごみ収集日 does not. */
export const namesType = (heading: string): boolean =>
  GARBAGE.test(heading.replace(RULE_HEADING, "")) &&
  !OTHER_HEADING.test(heading) &&
  !/種類|種別|分別区分/.test(heading);

export const isRuleHeading = (heading: string): boolean =>
  heading.search(RULE_HEADING) >= 0 && !namesType(heading);
