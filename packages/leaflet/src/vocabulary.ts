// What the words around a rule suggest. All of these are tested on folded text.

/** Words of garbage types' names. They only settle doubts: a name needs none of them. */
export const GARBAGE =
  /ごみ|ゴミ|燃|資源|びん|ビン|瓶|缶|かん|カン|ペット|プラ|紙|布|衣|古着|繊維|金属|金物|電池|蛍光|有害|危険|粗大|大型|小型|家電|容器|枝|草|葉|埋|破砕|陶|ガラス|段ボール|ダンボール|新聞|雑誌|雑がみ|トレ[イー]|油|リサイクル|garbage|trash|waste|rubbish|burn|combust|recycl|plastic|paper|cardboard|bottle|glass|metal|cloth|batter|bulky|oversize|hazard|\b(?:cans?|pet)\b/;

/** After one of these, a weekday character starts the rule even with no space before it. */
export const NAME_ENDING =
  /(?:ごみ|ゴミ|燃|資源|類|物|びん|ビン|瓶|缶|カン|ボトル|プラ|チック|包装|紙|布|金属|電池|[a-z])$/;

/** A line break inside a name. */
export const NAME_WRAP =
  /(?<=[・製])\n(?=[^\d第毎])|\n(?=(?:ごみ|ゴミ|類|物|ボトル)(?![^\s(（:：]))/;

export const TITLE =
  /(?:収集|回収)(?:曜?日|予定|スケジュール)|カレンダー|日程|一覧|予定表|年度|ごみの日|出し方|分け方|お知らせ|^.{1,6}[市村]$|schedule|calendar|collection days?|guide|\bfy ?\d/;

/** A name for all garbage, and so for no type. */
export const ALL_GARBAGE =
  /^(?:(?:家庭|すべての|全ての)?(?:ごみ|ゴミ)(?:収集|回収)?|ごみ[・と]資源物?|資源[・と]ごみ|全品目|すべて|全て|all(?: types)?|garbage|trash|waste)$/;

export const PLACE =
  /(?:地区|地域|区域|コース|ブロック|エリア|丁目|[町区])\d*(?: ?\([^()]*\))?$|^(?:地区|地域|コース)[ :]?\w|^(?:district|area|zone|route)\b|\b(?:district|area|zone|chome)$/;

/** Office hours and a page's date look like rules, and are none. */
export const OFFICE =
  /問い?合わ?せ|受付|窓口|開庁|閉庁|営業|休館|更新|発行|作成|掲載|公開|改[訂定]|現在|電話|搬入|持ち?込|\b(?:tel|fax|hours|open|office|contact|phone|updated|published|issued|exported|created)\b/;

/** Text with one of these may change the dates, so it cannot be put aside as a name or a note. */
export const QUALIFIER =
  /[翌隔曜]|[奇偶]数|除[くきい]|休|中止|変更|振り?替|場合|のみ|だけ|限[りる定]|以外の[日月]|ただし|但し|随時|未定|しません|ありません|次の|[春夏秋冬](?!物)|積雪|または|又は|\b(?:except|excluding|only|not?|unless|if|but|or|after|alternat\w*|other than|odd|even|some|most|sometimes|cancel\w*|\w*days?)\b/;

export const BY_REQUEST = /予約|申し?込|随時|\b(?:request|appointment|reservation|booking)\b/;

/** Advice on how to put garbage out, which is safe to keep as a note. */
export const ADVICE =
  /袋|出[しす]|ください|下さい|集積|ステーション|戸別|ネット|コンテナ|かご|有料|無料|しばっ|縛っ|洗っ|など|雨天|午[前後]|\b(?:bags?|put|place|please|rinse|tie|bundle|station|nets?|free|mornings?)\b/;

export const SENTENCE = /。|ください|下さい|ます|です|ません|\bplease\b|\w \w+ \w+\.$/;

/** A cell or title that says nothing is collected. */
export const NO_COLLECTION =
  /休み|休止|休業|運休|中止|なし$|無し|ありません|しません|年末年始|\bno (?:garbage )?(?:collection|pick-?up|service)|\bclosed\b|\bcancel/;

/** A cell that is empty in all but its looks. */
export const BLANK = /^(?:[-×✕/ー]*|なし|無し|null|none|n\/a)$/;
