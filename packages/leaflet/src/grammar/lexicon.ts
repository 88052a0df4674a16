import { SMALL, YEAR, numbersIn, numbersWithRanges, yearFirst } from "./numbers";

/** Kinds that state part of a schedule. */
export const CORE_KINDS = [
  ...["weekday", "letter", "short", "ordinal", "circled", "th", "last", "number", "day"],
  ...["month", "parity", "season", "date", "yearLast", "stamp", "week", "frequency"],
  ...["every", "daily", "monthly", "yearly", "cycle", "holiday", "newYear", "vague", "shifted"],
  ...["off", "except", "also", "extra", "anchor", "since", "till", "moved"],
] as const;
/** Kinds that join those, or that mean nothing for the dates. */
export const OTHER_KINDS = [
  ...["from", "until", "tilde", "dash", "and", "comma", "semi", "colon", "topic", "aside"],
  ...["open", "close", "stop", "label", "collected", "filler", "footnote", "time", "word"],
] as const;
export type Kind = (typeof CORE_KINDS)[number] | (typeof OTHER_KINDS)[number];

const LETTERS = "日月火水木金土";
const WEEKDAY_EN =
  "(?:sun|mon|tues|wednes|thurs|fri|satur)days?|(?:sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)\\b\\.?";
const MONTH_EN =
  "(?:january|february|march|april|june|july|august|september|october|november|december|(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)\\b\\.?)";
const DAY_EN = "\\d{1,2}(?:st|nd|rd|th)?(?![\\d:])(?! ?[ap]\\.?m\\b)";
const WEEK_NUMBER = "[1-5一二三四五](?!\\d)";
const CLOCK = `(?:\\d{1,2}:[0-5]\\d(?::\\d\\d)?(?: ?[ap]\\.?m\\.?)?|\\d{1,2}(?:\\.\\d\\d)? ?[ap]\\.?m\\.?|${SMALL} ?時(?!間)(?:半|${SMALL}分)?|日の出|正午|noon)`;
const TIME = `(?:(?:収集日|当日)の?)?(?:早?朝|午前|午後|夜|am|pm)?の? ?${CLOCK}`;
const POLITE = "(?:です|します|しています|となります|になります|とします|いたします)?";
const COLLECT = "(?:収集|回収)";
const OFF = `を?除(?:く日|く|き(?:ます)?|いて)|以外|除外日?|(?:${COLLECT}[をはが]?)?(?:お?休み(?:ます)?|休止(?:期間|日)?|休業|運休|中止|なし|無し|ありません)|${COLLECT}[をは]?(?:しない|(?:し|行い|いたし|(?:し|行っ)て(?:い|おり))ません)|休`;
const AND = "(?:[・、,やと]|および|及び)?";
const YEAR_END = "年末[・、]?年始(?:期間)?";
/** Only before a holiday or the New Year, where it is one of the days off. */
const SUNDAY = `日(?:曜日?)?${AND}`;
const WEEKEND = `土(?:曜日?)?${AND}${SUNDAY}`;
const HOLIDAY = "(?:国民の)?祝(?:祭|・?休(?![み止業]))?日?(?:[・、や]?(?:振替休日|休日|祭日))?";
const OR_HOLIDAYS = ",? (?:and|or|&) (?:public |national )?holidays";
/** The end of 曜日 after a line break, which is neither Sunday nor the start of 日用品. */
const WRAPPED_DAY = " 日(?! 曜|の出|よう|(?![月火水木金土第])[一-龠])";
const COUNT_EN = "(?:once|twice|(?:\\d|three|four|five|six) times)";

/** The place of a word's first letters among `stems`. */
const among = (stems: string, text: string): number =>
  stems.split(" ").findIndex((stem) => text.includes(stem));
const weekdayIn = (text: string): number[] => [LETTERS.indexOf(text.charAt(0))];
const monthIn = (text: string): number =>
  among("jan feb mar apr may jun jul aug sep oct nov dec", text) + 1;
const countIn = (text: string): number =>
  numbersIn(text)[0] ?? among("once tw three four five six", text) + 1;
const englishDate = (text: string): number[] => {
  const [day = 0, year = 0] = numbersIn(text);
  return [year, monthIn(text), day];
};
const noYear = (text: string): number[] => [0, ...numbersIn(text)];

type Row = [kind: Kind, pattern: string, values?: number[] | ((text: string) => number[])];

/**
 * The words of the grammar, matched in folded text (see `fold`). The first row that matches wins, and
 * patterns have no capturing groups. Values are [year or 0, month, day] for a date, [year or 0, month]
 * for a month, [times, per so many days] for a frequency, and for a holiday the weekdays named with it.
 */
// prettier-ignore
const ROWS: Row[] = [
  ["stamp", "20\\d{6}(?!\\d)", (text) => [text.slice(0, 4), text.slice(4, 6), text.slice(6)].map(Number)],
  ["date", `${YEAR} ?年 ?(?:\\(\\d{4}年?\\))?${SMALL} ?月 ?${SMALL} ?日`, (text) => yearFirst(text.replace(/\(.*\)/, ""))],
  ["date", `${YEAR}[-/.]\\d{1,2}[-/.]\\d{1,2}(?!\\d)(?:[t ]0?0:00(?::00(?:\\.0+)?)?(?:z|\\+09:?00)?)?`, (text) => yearFirst(text).slice(0, 3)],
  ["date", `${YEAR} ?年 ?\\d{1,2}/\\d{1,2}(?!\\d)`, yearFirst],
  ["yearLast", "\\d{1,2}[-/.]\\d{1,2}[-/.]\\d{4}(?!\\d)", numbersIn],
  ["vague", "\\d+/\\d+/\\d+"],
  ["date", `${SMALL} ?月 ?${SMALL} ?日(?! ?曜)|\\d{1,2}/\\d{1,2}(?!\\d)`, noYear],
  ["date", `${MONTH_EN} ?${DAY_EN}(?:,? \\d{4})?|${DAY_EN}(?: of |[ -])?${MONTH_EN}(?:(?:,? |-)\\d{4})?`, englishDate],
  ["date", "元日|元旦", [0, 1, 1]],
  ["date", "大晦日|大みそか", [0, 12, 31]],
  ["month", `${YEAR} ?年 ?(?:\\(\\d{4}年?\\))? ?${SMALL} ?月`, (text) => yearFirst(text.replace(/\(.*\)/, ""))],
  ["month", `${MONTH_EN}(?: \\d{4})?`, (text) => [numbersIn(text)[0] ?? 0, monthIn(text)]],
  ["time", `(?:(?:by|before|until|from|at|between) )?${TIME}(?: ?(?:~|-|から|to|and) ?(?:${TIME})?)?(?:頃|ごろ)?(?:まで|迄)?`],

  ["word", `第${SMALL}(?:地区|地域|区|コース|ブロック|種|類)|週刊|\\d+ ?(?:cm|kg|ml|l|liters?|litres?|yen|リットル|センチ|円|個)|second[- ]hand|first aid|daily (?:goods|necessities|items)`],
  ["cycle", `(?:[2-4二三四] ?週間?(?:に ?[1一] ?[回度]|ごと|毎)に?)`, (text) => numbersIn(text).slice(0, 1)],
  ["cycle", "隔 ?週|[1一]週間?(?:おき|置き)に?|隔(?=[日火水木金土]|月曜|月 ?20\\d{6})|every (?:other|second) week|every other(?! month| day)|alternat(?:e|ing)(?: weeks?)?|bi-?weekly|fortnightly|every fortnight", [2]],
  ["cycle", "(?:once )?every (?:[2-4]|two|three|four) weeks", (text) => [countIn(text.replace("once", ""))]],
  ["frequency", "隔月|[2二][かヶケカ]月に ?[1一] ?[回度]|every other month|every (?:2|two) months", [6, 365]],
  ["frequency", `毎?週に? ?${SMALL} ?[回度](?!目)|${COUNT_EN} (?:(?:a|per) week|weekly)`, (text) => [countIn(text), 7]],
  ["frequency", `毎?月に? ?${SMALL} ?[回度](?!目)|${COUNT_EN} (?:(?:a|per) month|monthly)`, (text) => [countIn(text), 30]],
  ["frequency", `年に? ?${SMALL} ?[回度](?!目)|${COUNT_EN} (?:a|per) year`, (text) => [countIn(text), 365]],
  ["filler", "翌年|翌(?=\\d+月)|(?<=[\\d日] ?\\(.?)・?祝日?(?=\\))|(?:の|に[当あ]たる|と重なる)(?:場合|とき|日)(?=[はもで])"],
  ["shifted", "翌[日週月]?|前日|前週|月末|末日|繰り?[上下]げ|(?:next|following|previous|last) (?:\\w+ )?day|day (?:after|before)"],
  ["vague", `[奇偶]数[週日]|[a-d]週|${SMALL} ?週間?(?:おき|置き)|平日|休日|不定期|交互|[上中下]旬|every second(?= \\w+day(?! of))|bi-?monthly|(?:odd|even) weeks?`],

  ["ordinal", `第 ?${WEEK_NUMBER}(?:(?: ?[・,、;./&と~] ?(?:第 ?)?| ?第 ?| (?!.月(?!曜)))${WEEK_NUMBER})*(?: ?[回番]目)?`, numbersWithRanges],
  ["ordinal", `${SMALL} ?[回番度]目`, numbersIn],
  ["circled", "[①-⑤]", (text) => [text.charCodeAt(0) - "①".charCodeAt(0) + 1]],
  ["th", "\\d{1,2}(?:st|nd|rd|th)", numbersIn],
  ["th", "first|second|third|fourth|fifth", (text) => [among("fir sec thi fou fif", text) + 1]],
  ["last", "第?最終|最後|last|final", [-1]],
  ["parity", "偶数の?月|even(?:[- ]numbered)? months?", [2, 4, 6, 8, 10, 12]],
  ["parity", "奇数の?月|odd(?:[- ]numbered)? months?", [1, 3, 5, 7, 9, 11]],
  ["month", `${SMALL} ?月(?! ?曜)`, noYear],
  ["day", `${SMALL} ?日(?! ?曜)`, numbersIn],
  ["number", "\\d+|[一二三四五六七八九十]{1,3}", numbersIn],

  ["daily", "毎日(?!曜)|every ?day|daily", [0, 1, 2, 3, 4, 5, 6]],
  ["daily", "(?:every )?weekdays?", [1, 2, 3, 4, 5]],
  ["daily", "(?:every )?weekends?(?! (?:and|or|&) (?:\\w+ )?holidays)", [6, 0]],
  ["monthly", "(?:毎 ?|各|その)月(?! ?曜)|月の(?=第|\\d|最)|(?:of|in) (?:the|each|every) month|(?:every|each) month|monthly"],
  ["yearly", "毎年|every year|each year|annually"],
  ["every", "毎 ?週|毎|(?:every|each)(?: week)?|weekly"],
  ["week", "週目?|weeks?"],
  ["holiday", `${WEEKEND}${HOLIDAY}|(?:weekends|saturdays?, sundays?)${OR_HOLIDAYS}`, [0, 6]],
  ["holiday", `${SUNDAY}${HOLIDAY}|sundays?${OR_HOLIDAYS}`, [0]],
  ["newYear", WEEKEND + YEAR_END, [0, 6]],
  ["newYear", SUNDAY + YEAR_END, [0]],
  ["newYear", YEAR_END],
  ["newYear", "年末|年始|お?正月(?:三が日)?|三が日|お盆(?:期間)?|(?:year[- ]end(?: (?:and|&) |/))?new[- ]year(?:'?s)?(?: (?:holidays?|break|period))?|year[- ]end(?: holidays?)?"],
  ["holiday", `${HOLIDAY}|振替休日|(?:(?:public|national) )?holidays?`],
  ["season", "[春夏秋冬](?:期間|季間|[期季場])|winter|summer|spring|autumn"],
  ["weekday", `[${LETTERS}](?: 曜 日|(?: ?曜|よう)(?:日(?!曜)|${WRAPPED_DAY}|び)?)`, weekdayIn],
  ["weekday", WEEKDAY_EN, (text) => [among("sun mon tue wed thu fri sat", text)]],
  ["short", `[${LETTERS}][1-5](?![\\d/回時]|[月日](?![1-5](?!\\d)))`, (text) => [...weekdayIn(text), ...numbersIn(text)]],
  ["letter", `[${LETTERS}]`, weekdayIn],

  ["except", `(?:全品目の|${COLLECT}の?)?(?:${OFF}) ?:|except(?: for)?|excluding|but not|not(?: collected)?(?= on| in| from| during| between)|(?:there (?:is|will be) )?no (?:garbage )?(?:collections?|pick-?ups?|service)(?: for any type)?|closed|suspended`],
  ["off", `(?:${OFF})${POLITE}|excluded`],
  ["also", `(?:で?も|に(?:関係なく|かかわらず|関わらず))(?:(?:通常|平常)(?:どおり|通り)に?)?(?:${COLLECT}|実施|あり)?|(?:通常|平常)(?:どおり|通り)に?(?:${COLLECT})?|を?含(?:む|みます)|including|included|even on|as usual`],
  ["extra", `(?:追加|臨時|特別)${COLLECT}?日?|also|plus|extra`],
  ["moved", "(?:振り?替え?|変更)|moved to"],
  ["anchor", "基準日?|起点|初回|開始日|次回|counted from|next(?: on)?"],
  ["since", "from|starting(?: from)?|starts|beginning|since|between"],
  ["till", "until|till|through|thru|to"],
  ["from", "から|より|以降|開始|スタート"],
  ["until", "まで|迄"],

  ["collected", `${COLLECT}を?(?:します|行います|(?:し|行っ)て(?:い|おり)ます|あり(?:ます)?)|(?<=祝日[ :は]?)${COLLECT}(?![^;)])`],
  ["label", `(?<=^|\\()${COLLECT}月(?=$|\\))`],
  ["label", `の?(?:${COLLECT}(?:曜日|日程|(?:予定|実施|指定)日?|スケジュール|日)?|曜日)|の(?:日程|予定日?|実施日)|の日(?![曜用])|(?:(?:is|are|will be) )?collected|(?:collection|pick-?up)(?: days?| dates?| schedule)?`],
  ["filler", "(?<=ます|です|ません)が|のみ|だけ|限定|の間|の?期間|のため|通年|年間|原則|各|です|します|しています|いたします|行います|行っています|となります|になります|ただし|但し|なお|[のにを#\"]|only|on|in|of|the|is|are|during|for|all year(?: round)?|year[- ]round|days?"],
  ["footnote", "[*※] ?\\d{1,2}(?![\\d/月日~・,-]|[週回]目)"],
  ["colon", "[・.]{2,}|[…‥]+|[:=|→⇒]"],
  ["and", "および|及び|ならびに|並びに|[・/&+と]|and"],
  ["comma", "[,、]"],
  ["semi", ";"],
  ["tilde", "~"],
  ["dash", "-+"],
  ["topic", "は"],
  ["open", "[(\\[【「『〈《<〔]"],
  ["close", "[)\\]】」』〉》>〕]"],
  ["stop", "[。.!※*]"],
  ["word", "[a-z][a-z']*"],
];

export const LEXICON = ROWS.map(([kind, pattern, values = []]) => ({
  kind,
  pattern,
  valuesOf: typeof values === "function" ? values : (): number[] => values,
}));
