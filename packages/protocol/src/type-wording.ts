// What the app and the backend both say about a garbage type: its kind, and when it must be out.
import { type Kind, type Language, kindsOf } from "@garbage/recurrence";

const ENGLISH_KINDS: Record<Kind, string> = {
  burnable: "burnable",
  food: "food waste",
  nonBurnable: "non-burnable",
  plastic: "plastic",
  pet: "PET bottles",
  cans: "cans",
  glass: "glass",
  paper: "paper",
  cardboard: "cardboard",
  cloth: "cloth",
  metal: "metal",
  hazardous: "hazardous",
  sprayCans: "spray cans",
  garden: "garden waste",
  bulky: "bulky",
  appliances: "appliances",
  oil: "cooking oil",
  recyclables: "recyclables",
};

const JAPANESE = /[ぁ-ゖァ-ヺー一-龠々]+/g;

/**
 * The English gloss of a Japanese name: "Glass, cans" for びん・缶. Undefined if `language` is
 * Japanese, the kind is not known, or the name already says it in English.
 */
export function kindText(name: string, language: Language): string | undefined {
  if (language !== "en") return undefined;
  const plain = name.normalize("NFKC");
  const kinds = kindsOf(plain);
  const readable = kindsOf(plain.replace(JAPANESE, "・"));
  if (kinds.every((kind) => readable.includes(kind))) return undefined;

  const words = kinds.map((kind) => ENGLISH_KINDS[kind]);
  const items = plain.replace(/\(.*\)/, "").split(/[・、,/]/);
  const isPartial = items.some((item) => item.match(JAPANESE) && kindsOf(item).length === 0);
  if (isPartial && items.length > 1) words.push("etc.");
  return words.join(", ").replace(/^./, (first) => first.toUpperCase());
}

/** "燃やすごみ (Burnable)", or the name alone if it has no gloss. */
export function nameWithKind(name: string, language: Language): string {
  const kind = kindText(name, language);
  return kind ? `${name} (${kind})` : name;
}

/** "08:00" as people say it: "8:00". */
export const clockText = (time: string): string => time.replace(/^0/, "");

export function putOutByText(time: string, language: Language): string {
  return language === "ja" ? `${clockText(time)}までに出す` : `Put out by ${clockText(time)}`;
}
