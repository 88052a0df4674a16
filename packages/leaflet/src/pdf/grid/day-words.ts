// Sorts the words of one day into the names of types and the rest.
import { bareName, namesIn, tidy } from "../../names";
import { NOT_COLLECTED, isTypeName } from "../wording";
import { unwrapped } from "../wrapped-names";
import type { Key } from "./key";

export type DayWords = { names: string[]; others: string[] };

/** What any wall calendar prints: holidays, lucky days, weekdays and dates. */
const ALMANAC =
  /(?:成人|建国記念|春分|昭和|みどり|こども|海|山|敬老|秋分|スポーツ|体育|文化|勤労感謝)の日|元[日旦]|天皇誕生日|憲法記念日|(?:振替|国民の)休日|振休|^(?:[祝休]日|大安|仏滅|先勝|先負|友引|赤口)$|^[(（][日月火水木金土祝][)）]$|^\d*[/／月日][\d日]*$/g;

/** What a day adds to a name without making it another type: 可燃(特別収集), 可燃のみ. */
const ASIDE =
  /[(（]?(?:年末|年始|特別|臨時|振替|最終)+(?:収集|回収)?日?[)）]?|(?:のみ|だけ)(?:収集|回収)?$|[はを]?(?:収集|回収)(?:します|あり|開始)。?$|[※*＊]\d?$/g;

/** `wholeNames` are those that stand on one line somewhere, in a day or in the key. */
export function dayWordsOf(texts: string[], wholeNames: string[], key: Key): DayWords {
  const words: DayWords = { names: [], others: [] };
  if (texts.join("").replace(ALMANAC, "") === "") return words;
  const own = texts
    .map((text) => tidy(text).replace(ALMANAC, ""))
    .flatMap((text) => (/^\p{So}*$/u.test(text) ? [...text] : text));
  for (const text of unwrapped(own, wholeNames)) {
    const plain = text.replace(ASIDE, "");
    const name = isTypeName(plain) ? bareName(plain) : plain && key.explain(plain);
    if (NOT_COLLECTED.test(text) || name === undefined) words.others.push(text);
    else if (name) words.names.push(name);
  }
  return words;
}

/** The types in 缶・びん, or in 可燃資源 where both also stand alone. Any other name is one type. */
export function typesIn(name: string, alone: Set<string>): string[] {
  const listed = namesIn(name, "・、,/／＋+&＆");
  if (listed.length > 1) return listed.every(isTypeName) ? listed : [name];
  const first = [...alone].find(
    (start) => name.startsWith(start) && alone.has(name.slice(start.length)),
  );
  return first ? [first, name.slice(first.length)] : listed;
}

/** The same for the ways in which one calendar writes a name: 可燃 and 可燃ごみ, ペット and PETボトル. */
export const stemOf = (name: string): string =>
  name
    .normalize("NFKC")
    .replace(/^PET/, "ペット")
    .replace(/ごみ|ゴミ|の日|収集|回収|類|物$|(?<=ペット)ボトル|(?<=プラ)スチック/g, "")
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));
