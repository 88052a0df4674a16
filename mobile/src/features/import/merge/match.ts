// Pairs a leaflet's types with the household's by name. In doubt, it does not pair them.
import { type Kind, kindOf, kindsOf } from "@garbage/recurrence";

import { foldName } from "@/lib/store/fold-name";

type Named = { name: string };

const JAPANESE = /[ぁ-ゖァ-ヶ一-龠]/;
const ENGLISH_FIRST = /^([a-z][a-z &,'-]*?)[\s/(:]+([^a-z\s].*?|PET.*?)\)?$/i;
const ENGLISH_LAST = /^(.*?[^a-z\s])[\s/(:]+([a-z][a-z &,'-]*)\)?$/i;

/** The Japanese half of a name that says the same in both languages. Any other name stays whole. */
function withoutTranslation(name: string): string {
  const plain = name.normalize("NFKC");
  const [, ...halves] = ENGLISH_FIRST.exec(plain) ?? ENGLISH_LAST.exec(plain) ?? [];
  const japanese = halves.find((half) => JAPANESE.test(half));
  const english = halves.find((half) => half !== japanese);
  const kind = english && kindOf(english);
  return japanese && kind && kindsOf(japanese).includes(kind) ? japanese : name;
}

/** Kinds whose plain names all mean the same thing. Not paper, say: 新聞 and 雑誌 differ. */
const ONE_THING: Kind[] = ["burnable", "food", "pet", "cans", "cardboard", "bulky"];
const NOT_BURNABLE = /燃|burn|combust/;
const ENDING = /ごみ|ゴミ|[物類]$|ボトル$|\b(?:garbage|trash|waste|bottles?)$/g;

/** The kind of a name that says nothing else: 可燃ごみ and Burnables, but not 夏の可燃ごみ. */
function bareKindOf(name: string): Kind | undefined {
  const word = name.normalize("NFKC").toLowerCase().replace(ENDING, "").trim();
  const [kind, ...others] = kindsOf(word);
  if (!kind || others.length > 0) return undefined;
  const isOneThing = kind === "nonBurnable" ? NOT_BURNABLE.test(word) : ONE_THING.includes(kind);
  // If the kind is still found without the first or last character or word, that part is a
  // qualifier.
  const saysMore = [/^(?:[a-z]+|.)/, /(?:[a-z]+|.)$/].some(
    (end) => kindOf(word.replace(end, "")) === kind,
  );
  return isOneThing && !saysMore ? kind : undefined;
}

/** A key that is equal for two names that mean the same. */
function meaningOf(name: string): string {
  const short = withoutTranslation(name);
  return bareKindOf(short) ?? foldName(short);
}

/** The type of that name, or else the only one whose name means the same. */
export function namesake<T extends Named>(types: readonly T[], name: string): T | undefined {
  return matchByName(types, [{ name }], () => true)[0];
}

/**
 * For each incoming type, the household's type of that name, which no other gets. Where a name is
 * repeated, those that `agree` pair up first, and the rest in their order. Names that only mean the
 * same pair up if each side has just one of them.
 */
export function matchByName<Own extends Named, New extends Named>(
  own: readonly Own[],
  incoming: readonly New[],
  agree: (own: Own, incoming: New) => boolean,
): (Own | undefined)[] {
  const free = new Set(own);
  function take(fits: (type: Own) => boolean): Own | undefined {
    const found = [...free].find(fits);
    if (found) free.delete(found);
    return found;
  }
  const all = [...own, ...incoming];
  const spellings = new Map<Named, string>(all.map((type) => [type, foldName(type.name)]));
  const meanings = new Map<Named, string>(all.map((type) => [type, meaningOf(type.name)]));
  const hasName = (type: Own, wanted: New): boolean =>
    spellings.get(type) === spellings.get(wanted);
  function isOnlyAlike(type: Own, wanted: New): boolean {
    const isAlike = (other: Named): boolean => meanings.get(other) === meanings.get(wanted);
    return isAlike(type) && all.filter(isAlike).length === 2;
  }

  const matches: (Own | undefined)[] = [];
  const agreeing = (type: Own, wanted: New): boolean =>
    hasName(type, wanted) && agree(type, wanted);
  for (const fits of [agreeing, hasName, isOnlyAlike]) {
    for (const [at, wanted] of incoming.entries())
      matches[at] ??= take((type) => fits(type, wanted));
  }
  return matches;
}
