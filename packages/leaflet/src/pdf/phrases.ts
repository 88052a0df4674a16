// Joins a page's loose characters into what a reader takes in at once: a heading, a label, a sentence.
import { boxAround, least, middleX, overlapX, overlapY, runsOf } from "./box";
import type { Ruling } from "./ruling";
import { type Text, areOfOneSize, spaceBetween, spelled, wordOf, wordsOf } from "./text";

const isRightUnder = (above: Text, below: Text): boolean =>
  areOfOneSize(above, below) &&
  overlapX(above, below) > 0 &&
  below.top > above.top + above.size / 2 &&
  overlapY(above, below) > -above.size;

/** A column of a table's weekdays or numbers also runs down the page, and is no phrase. */
const verticalLinesOf = (characters: Text[]): Text[][] =>
  runsOf(characters, isRightUnder).filter(
    (run) => wordOf(run).text.replace(/[\d日月火水木金土]/g, "").length > 3,
  );

/** A space and then print of quite another size. A month's large number keeps its small 月. */
const startsAnew = (a: Text, b: Text): boolean =>
  Math.max(a.size, b.size) > 1.8 * Math.min(a.size, b.size) &&
  spaceBetween(a, b) > 0.2 &&
  b.text !== "月";

/** Stretches of a line, between wide spaces and ruled lines. */
function horizontalLinesOf(characters: Text[], { vertical }: Ruling): Text[] {
  return wordsOf(characters, 1.2).flatMap((word) => {
    const walls = vertical.filter(({ from, to }) => from < word.top && word.bottom < to);
    const areJoined = (a: Text, b: Text): boolean =>
      !startsAnew(a, b) && !walls.some(({ at }) => middleX(a) < at && at < middleX(b));
    return runsOf(word.characters, areJoined).map((run) => ({
      ...wordOf(run),
      text: spelled(run),
    }));
  });
}

const endsSentence = ({ text }: Text): boolean => /[。！!][)）」]?$/.test(text);

/** A full line that stops in mid-sentence goes on in the one under it. */
const goesOn = (line: Text, next: Text): boolean =>
  isRightUnder(line, next) &&
  line.text.length > 8 &&
  !endsSentence(line) &&
  !/曜日?[)）]?$/.test(line.text) &&
  !/^[\p{So}※・•]/u.test(next.text) &&
  Math.abs(line.left - next.left) < 2.5 * line.size &&
  line.right > next.right - 5 * line.size;

function withSentencesJoined(lines: Text[]): Text[] {
  const free = new Set(lines.toSorted((a, b) => a.top - b.top));
  const phrases: Text[] = [];
  for (const first of free) {
    const chain: Text[] = [];
    let line: Text | undefined = first;
    while (line) {
      const above: Text = line;
      chain.push(above);
      line = least(
        lines.filter((next) => goesOn(above, next) && free.has(next)),
        ({ top }) => top,
      );
    }
    const sentence = chain.some(endsSentence) ? chain : [first];
    for (const own of sentence) free.delete(own);
    phrases.push({
      ...boxAround(sentence),
      size: first.size,
      text: sentence.map(({ text }) => text).join(""),
    });
  }
  return phrases;
}

/** `characters` are in the file's order. */
export function phrasesOf(characters: Text[], ruling: Ruling): Text[] {
  const vertical = verticalLinesOf(characters);
  const inVertical = new Set(vertical.flat());
  const horizontal = horizontalLinesOf(
    characters.filter((character) => !inVertical.has(character)),
    ruling,
  );
  // Its first character stands for a vertical line, or it would be on one line with all beside it.
  const upright = vertical.map((line) => ({ ...wordOf(line), ...boxAround(line.slice(0, 1)) }));
  return [...withSentencesJoined(horizontal), ...upright];
}
