// Towns wrap what they say of holidays and the New Year in politeness, and join their offices to it.
// This takes off only what cannot change the meaning. The grammar must still read all that is left.
import { namesOneKind, speaksOfDays } from "../evidence";
import { fold } from "../grammar/tokenize";
import { COLLECTION, DROP_OFF, HOWEVER, OFFICE } from "../vocabulary";

const ALL =
  "(?:(?:家庭|すべての|全ての)?(?:ごみ|ゴミ)(?:[・とや]資源物?)?|資源物?[・とや](?:ごみ|ゴミ))";
const SERVICE =
  "(?:[ァ-ヺー一-龠]{2,12}へ?の)?(?:直接|自己)?(?:持ち?込み?|搬入|窓口|受付|[ァ-ヺー一-龠]{2,10}(?:センター|工場))(?:の?(?:受け?付け?|受け?入れ?|業務))?";
const AND = "(?:[と・やも]|および|及び|ならびに|並びに)";

/** In order, on folded text. */
const PLAINER: [RegExp, string][] = [
  [new RegExp(`(?<=^|[はもの、。 ])${ALL}の?(?=収集|回収)`, "g"), ""],
  [/(?<=収集|回収)(?:業務|作業)/g, ""],
  [new RegExp(`(?<=収集|回収)${AND}${SERVICE}(?:ともに?|も)?`, "g"), ""],
  [new RegExp(`${SERVICE}${AND}(収集|回収)(?:ともに?|も)?`, "g"), "$1"],
  [/(?:ので)?、?ご(?:注意|了承|協力|理解)(?:ください|下さい|願います)/g, ""],
  [/(?:について|につきまして|期間中|の期間)(?=[はも])|原則として|基本的に/g, ""],
  [/(?<=祝.{0,30})\(振替休日[をも]?含(?:む|みます)\)/g, ""],
  [/(?:ゴールデンウ[ィイ]ーク|大型連休)(?:期間)?中? ?\(([^()]+)\)/g, "$1"],
  [/(?:収集|回収)日が(?=祝)/g, ""],
  [/(?<=ます|です|ません)が、?|,? but /g, "。"],
  [/^(?:garbage|trash|waste) (?:is |will be )?/, ""],
  [/(?<=collection) (?:and|or) (?:drop-?offs?|the office)/g, ""],
  [/collection (?:is|are) (?=closed|suspended)/g, ""],
  [/(?:also )?collected (?:as usual |even )?on (?=(?:\w+ )?holidays)/g, "including "],
];

/** A sentence with no days may still say whom the others are for: ただし可燃ごみは収集します. */
const limitsOthers = (sentence: string): boolean =>
  namesOneKind(sentence)
    ? !/ください|下さい/.test(sentence)
    : HOWEVER.test(sentence) && COLLECTION.test(sentence);

/** The sentences of a line that speak of collection days, in their plainest words. */
export function plainNotice(text: string): string {
  const plain = PLAINER.reduce((rest, [from, to]) => rest.replace(from, to), fold(text));
  let isOfOffice = false;
  return plain
    .split("。")
    .filter((sentence) => {
      if (COLLECTION.test(sentence)) isOfOffice = false;
      else isOfOffice ||= OFFICE.test(sentence) || DROP_OFF.test(sentence);
      return (
        !isOfOffice &&
        (speaksOfDays(sentence) || limitsOthers(sentence) || /休|除|ません|\bnot?\b/.test(sentence))
      );
    })
    .join("。");
}
