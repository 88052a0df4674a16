// Finds a district by a part of its name, or by a whole address within it.
import {
  type Address,
  type Area,
  type Extent,
  addressOf,
  extentOf,
  foldAddress,
  holds,
  shorterForms,
} from "./address";

type Entry = Extent & { at: number; name: string };

const POSTCODE = /^\s*(?:〒\s*\d{3}\D?\d{4}|\d{3}[-‐−ー]\d{4}|〒)/;

/**
 * Ways to match a place, strictest first. 初富 finds 東初富 only if no district has 初富 itself.
 */
const LIKENESSES: ((listed: string, typed: string) => boolean)[] = [
  (listed, typed) => listed === typed,
  (listed, typed) => listed.includes(typed),
  (listed, typed) =>
    listed.length > 1 && typed.startsWith(listed) && !/[市区郡県]/.test(typed.slice(listed.length)),
];

function holding(entries: Entry[], { place, numbers }: Address): Entry[] {
  const isLike = LIKENESSES.find((test) =>
    entries.some(({ areas }) => areas.some((area) => test(area.place, place))),
  );
  // A query that is only a number must not match the districts that list no numbers.
  const isMeant = (area: Area): boolean =>
    Boolean(isLike?.(area.place, place)) && (place !== "" || area.ranges.length > 0);
  const answersOf = ({ areas }: Entry): string[] =>
    areas.filter(isMeant).map((area) => holds(area, numbers));

  const possible = entries.filter((entry) => answersOf(entry).some((answer) => answer !== "no"));
  const listed = possible.filter(({ isRemainder }) => !isRemainder);
  const isCertain = listed.some((entry) => !entry.isVague && answersOf(entry).includes("yes"));
  return isCertain && place !== "" ? listed : possible;
}

function matching(entries: Entry[], term: string): Entry[] {
  for (const form of shorterForms(term)) {
    const address = addressOf(form);
    // 1丁目 is not part of 11丁目, but a bare 1 may be a number half typed.
    const byName = /^\d+[丁番-]$/.test(form)
      ? []
      : entries.filter(({ name }) => name.includes(form));
    const needsAddress = address.numbers.length > 0 || byName.length === 0;
    const found = new Set([...(needsAddress ? holding(entries, address) : []), ...byName]);
    if (found.size > 0) return [...found];
  }
  return [];
}

/** Returns a search that gives the indexes of the matching names. Names are parsed only once. */
export function districtFinder(names: string[]): (query: string) => number[] {
  const entries = names.map(foldAddress).map((name, at) => ({ at, name, ...extentOf(name) }));
  return (typed) => {
    const query = typed.normalize("NFKC").replace(POSTCODE, "");
    const words = query.replace(/\s+(?=\d|[一二三四五六七八九十]+丁|丁目)/g, "").split(/\s+/);
    // A room's number must not become part of the house's.
    const asAddress = matching(entries, foldAddress(query.replace(/(\d)\s+(?=\d)/g, "$1-")));
    const byWords = words.length > 1 ? words.map(foldAddress).reduce(matching, entries) : [];
    return [...new Set([...asAddress, ...byWords])].map(({ at }) => at);
  };
}
