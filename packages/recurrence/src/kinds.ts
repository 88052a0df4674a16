// Works out a garbage type's kind from its name, in Japanese or English. Kinds are never stored.

export const KINDS = [
  "burnable",
  "food",
  "nonBurnable",
  "plastic",
  "pet",
  "cans",
  "glass",
  "paper",
  "cardboard",
  "cloth",
  "metal",
  "hazardous",
  "sprayCans",
  "garden",
  "bulky",
  "appliances",
  "oil",
  "recyclables",
] as const;

export type Kind = (typeof KINDS)[number];

type Stems = {
  /** Null for words that contain another row's stem but mean something else, such as 紙おむつ. */
  kind: Kind | null;
  /** Stems that count anywhere in a name. */
  sure: RegExp;
  /**
   * Stems that also occur in other words (草加, プラザ). They count only beside stems and `FILLER`.
   */
  short?: RegExp;
};

/** At each place in a name, the first row that fits wins: スプレー缶 must come before 缶. */
const TABLE: Stems[] = [
  {
    kind: null,
    sure: /紙おむつ|\b(?:non[- ]?recycl\w*|pet (?:waste|litter|food)|(?:trash|garbage) cans?)\b/,
  },
  {
    kind: "nonBurnable",
    sure: /不可?燃|非可燃|[燃も](?:や[させ]|[えせさ])ない|埋め?立|破砕|陶磁?器|[われ割]れ(?:もの|物)|せともの|瀬戸物|がれき|\b(?:(?:non|not|un)[- ]?(?:burn|combust)|incombust|landfill|ceramic)\w*/,
  },
  {
    kind: "burnable",
    sure: /可燃|[燃も](?:やす(?!こと)|やせる|える)|燃[すせ]る?ごみ|(?:一般|普通|家庭|焼却|燃焼)ごみ|\b(?:burnables?|combustibles?|general (?:waste|garbage|trash))\b/,
  },
  {
    kind: "oil",
    sure: /食用油|廃食?油|(?:天|てん)ぷら油|\bcooking oil\b/,
    short: /油|\boil\b/,
  },
  {
    kind: "food",
    sure: /生ごみ|なまごみ|台所ごみ|厨芥|\b(?:(?:food|kitchen|raw) (?:waste|scraps|garbage)|compost)\b/,
    short: /\b(?:food|organics?)\b/,
  },
  {
    kind: "pet",
    sure: /(?:ペット|pet) ?ボトル|\b(?:pet|plastic) ?bottles?\b/,
    short: /ペット|\bpet\b/,
  },
  {
    kind: "plastic",
    sure: /プラス(?:チ|ティ)[ッツ]ク|[硬軟]質プラ|ビニー?ル|発泡スチロール|(?:白色?|食品)トレ[イー]|\b(?:plastics?|styrofoam)\b/,
    short: /プラ|トレ[イー]/,
  },
  {
    kind: "sprayCans",
    sure: /(?:スプレー|エアゾール)缶?|ガス缶|(?:カセット|ガス)ボンベ|\b(?:(?:spray|aerosol|gas) can(?:ister)?s?|aerosols?)\b/,
  },
  { kind: "cans", sure: /缶|\b(?:cans|tins)\b/, short: /かん|\bcan\b/ },
  { kind: "glass", sure: /ガラス|びん類?$|\b(?:glass(?:ware)?|bottles?|jars)\b/, short: /びん|瓶/ },
  { kind: "cardboard", sure: /(?:段|ダン)ボール|\bcardboards?\b/ },
  {
    kind: "paper",
    sure: /古紙|雑誌|雑(?:がみ|紙)|紙(?:類|パック|製)|牛乳パック|ペーパー|新聞紙|\b(?:(?:news)?papers?|magazines?|cartons?)\b/,
    short: /紙|新聞|チラシ/,
  },
  {
    kind: "cloth",
    sure: /古布|古着|衣[類服料]|布類|繊維|\b(?:cloth(?:es|ing|s)?|textiles?|fabrics?)\b/,
    short: /布/,
  },
  { kind: "metal", sure: /金属|金物|鉄くず|\bmetals?\b/, short: /鉄/ },
  {
    kind: "hazardous",
    sure: /有害|発火性|電池|蛍光(?:[管灯]|ランプ)|水銀|\b(?:hazard\w*|harmful|toxic|dangerous|batter(?:y|ies)|fluorescent|light ?bulbs?)\b/,
    short: /危険|ライター|電球/,
  },
  {
    kind: "garden",
    sure: /(?:剪定|せん定|せんてい)枝?|落ち葉|\b(?:(?:garden|yard|green) (?:waste|trimmings)|branches|prunings?)\b/,
    short: /落葉|[枝葉草]|\b(?:garden|leaves|grass)\b/,
  },
  {
    kind: "bulky",
    sure: /粗大|そだいごみ|\b(?:bulky|over-?sized?|large (?:items?|waste|garbage|trash))\b/,
    short: /大型/,
  },
  { kind: "appliances", sure: /家電|電[化気]製品|\b(?:appliances?|electronics|e-waste)\b/ },
  {
    kind: "recyclables",
    sure: /資源|\brecycl(?:ables?|ing)\b/,
    short: /リサイクル|容器包装|\bresources\b/,
  },
];

/** Words that may stand beside a short stem, as 空き and 類 do in 空きかん類. */
const FILLER =
  /ごみ|もの|くず|など|回収|収集|の日|容器|包装|製品|飲料|飲食|食品|食用|アルミ|スチール|シュレッダー|マーク|品目|キャップ|その他|複雑|透明|[無茶]色|空き?|あき|生き|刈り?|[類物等古廃雑製用系容色木庭のなとや\d]|\b(?:waste|garbage|trash|items?|empty|used|and|day)\b/;

/** Names and the table are both compared in hiragana, so ビン is びん. */
const hiragana = (text: string): string =>
  text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));

const NOTHING = /(?!)/;
/** Row n of the table is groups 2n + 1 (sure) and 2n + 2 (short). */
const STEM = new RegExp(
  hiragana(
    TABLE.map(({ sure, short = NOTHING }) => `(${sure.source})|(${short.source})`).join("|"),
  ),
  "g",
);
const FILLERS = new RegExp(hiragana(FILLER.source), "g");
const ENDING = new RegExp(`(?:${STEM.source}|${FILLERS.source})[a-z]?$`);
const EXCLUDED =
  /\([^()]{0,40}(?:以外|除く|不可)\)|[^\s・、,()]{1,20}(?:以外|を除く)|\b(?:except|excluding|other than|no) [^()]*/g;
/** English words joined by spaces are one word here, so the "can" of a sentence is not a kind. */
const WORD = /[a-z\dぁ-ゖー一-龠々]+(?:[ -]+(?=[a-z]|ぼとる)[a-z\dぁ-ゖー一-龠々]+)*/g;

const isAllGarbage = (word: string): boolean =>
  word.replace(STEM, " ").replace(FILLERS, "").trim() === "";

function kindsOfWord(word: string): Kind[] {
  const groups: number[] = [];
  // `matchAll` would copy the expression for every word, which costs more than the search.
  for (let match = STEM.exec(word); match; match = STEM.exec(word))
    groups.push(match.indexOf(match[0], 1) - 1);
  const countsShort = groups.some((group) => group % 2 === 1) && isAllGarbage(word);
  const kinds = groups.flatMap((group) =>
    group % 2 === 0 || countsShort ? (TABLE[Math.floor(group / 2)]?.kind ?? []) : [],
  );
  // A specific kind wins over "recyclables": プラスチック資源 is only plastic.
  const particular = kinds.filter((kind) => kind !== "recyclables");
  return particular.length > 0 ? particular : kinds;
}

function wordsOf(name: string): string[] {
  const plain = hiragana(name.normalize("NFKC").toLowerCase())
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(EXCLUDED, "、");
  return plain.match(WORD) ?? [];
}

/** Every kind that a name holds, in the name's order. None when unsure. */
export const kindsOf = (name: string): Kind[] => [...new Set(wordsOf(name).flatMap(kindsOfWord))];

/** A Japanese word means what it ends in: 古紙回収 is paper, and 古紙回収業者 is a firm. */
export const endsInKind = (name: string): boolean =>
  wordsOf(name).some((word) => kindsOfWord(word).length > 0 && ENDING.test(word));

/** The first kind that a name holds. */
export const kindOf = (name: string): Kind | undefined => kindsOf(name)[0];
