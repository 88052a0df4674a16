// What the words around a rule suggest. All of these are tested on folded text.

/** Words that end the names of types which are of none of the engine's kinds. */
export const OTHER_GARBAGE =
  /ごみ|ゴミ|廃棄物|廃品|不[用要]品|有価物|特定品目|アルミ|集団回収|日用品|[おオ][むム][つツ]|ふとん|布団|土砂|はがき|ゴム|皮革|革製品|容器|包装|焼却灰|し尿|\b(?:garbage|trash|waste|rubbish|refuse|diapers?)\b/;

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

/** Every type but those that were just named. */
export const OTHER_TYPES =
  /(?:その他|それ以外|そのほか)は|(?:他|ほか|それ以外)の(?:ごみ|ゴミ|品目|資源)/;

/** In a column of districts, all of them. */
export const EVERYWHERE =
  /^(?:(?:[市区町村]内)?全(?:域|地[区域]|区域|[市町村])(?:共通)?|共通|all(?: areas| districts)?)$/;

export const PLACE =
  /^(?!(?:収集|対象|お住まいの)?地?区$|(?:収集|対象)地域$).+(?:地区|地域|区域|コース|ブロック|エリア|丁目|[町区])\d*(?: ?\([^()]*\))?$|^(?:地区|地域|コース)[ :]?\w|^(?:district|area|zone|route)\b|\b(?:district|area|zone|chome)$/;

export const SIDE_OF_TOWN = /^(?:[東西南北中]{1,2}[部側]?|中央|山間部|市街地)$/;

/** A page's own date looks like a rule, and is none. */
export const PAGE_DATE =
  /更新|発行|作成|掲載|公開|改[訂定]|現在|\b(?:updated|published|issued|exported|created)\b/;

/** An office or a plant has days too. */
export const OFFICE =
  /問い?合わ?せ|受付|窓口|[開閉][庁館場所]|営業|休[館場所園]|定休|利用時間|業務時間|電話|〒|役[所場]|(?:センター|プラザ|[課館係]|事[務業]所|支所|[工理分]場|施設)(?![^\s:(はの・、])|\d{2,4}-\d{2,4}-\d{4}(?<![-/]20\d\d)|\b(?:tel|fax|hours|open|office|contact|phone|cent(?:er|re)|plant|library|hall)\b/;

/** Bringing garbage in oneself, unless that is ruled out. */
export const DROP_OFF =
  /(?:搬入|持ち?込み?|受け?入れ?)(?![みれ]?[はも]?(?:不[可要]|禁止|でき(?:ません|ない)))|(?<!\bno )\bdrop[- ]?offs?\b/;

/** Hours that end in the afternoon. Garbage is put out by some time in the morning. */
export const OPENING_HOURS =
  /(?:[時分半]|:\d\d|\d ?a\.?m\.?) ?(?:~|-|から|to) ?(?:正午|午後 ?[0-6](?!\d)|1[2-9] ?[:時]|(?:12|[1-6])(?::\d\d)? ?p\.?m)/;

export const COLLECTION = /収集|回収|ごみ出し|\b(?:collect|pick-?up)/;

export const HOWEVER = /^[※ ]*(?:ただし|但し|however)/;

/** Says that some days are not as usual. */
export const CHANGE =
  /[休翌除]|変[更わ]|中止|延期|振り?替|繰り?[上下]|異な|ません|\b(?:not?|except|closed|cancel|chang|delay|postpon|mov|suspend|differ)/;

/** What a site adds to a link: [PDFファイル／272KB]. Tested on text as it was written. */
export const FILE_LABEL =
  / ?[[［(（【][^[\]［］()（）【】]{0,20}(?:pdf|ＰＤＦ|\d ?[km]b|バイト)[^[\]［］()（）【】]{0,20}[\]］)）】]/i;

/** Text with one of these may change the dates, so it cannot be put aside as a name or a note. */
export const QUALIFIER =
  /[翌隔曜]|[奇偶]数|除[くきい]|休|中止|変更|(?:日[がは]|[日月火水木金土]に)変わ|振り?替|場合|のみ|だけ|限[りる定]|以外の[日月]|ただし|但し|随時|未定|しません|ありません|次の|[春夏秋冬](?!物)|積雪|または|又は|\b(?:except|excluding|only|not?|unless|if|but|or|after|alternat\w*|other than|odd|even|some|most|sometimes|cancel\w*|\w*days?)\b/;

export const BY_REQUEST = /予約|申し?込|随時|\b(?:request|appointment|reservation|booking)\b/;

/** Advice on how to put garbage out, which is safe to keep as a note. */
export const ADVICE =
  /袋|出[しす]|ください|下さい|集積|ステーション|戸別|ネット|コンテナ|かご|有料|無料|しばっ|縛っ|洗っ|など|雨天|午[前後]|\b(?:bags?|put|place|please|rinse|tie|bundle|station|nets?|free|mornings?)\b/;

export const SENTENCE = /。|ください|下さい|ます|ましょう|です|ません|\bplease\b|\w \w+ \w+\.$/;

/** A cell or title that says nothing is collected. */
export const NO_COLLECTION =
  /休み|休止|休業|運休|中止|なし$|無し|ありません|しません|年末年始|\bno (?:garbage )?(?:collection|pick-?up|service)|\bclosed\b|\bcancel/;

/** A cell that is empty in all but its looks. */
export const BLANK = /^(?:[-×✕/ー]*|なし|無し|null|none|n\/a)$/;
