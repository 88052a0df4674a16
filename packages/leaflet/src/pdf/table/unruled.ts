// The text outside ruled tables: lines, and tables whose columns only line up.
import { boxAround, gapBetween, overlapX, runsOf } from "../box";
import { type Text, linesOf } from "../text";
import { PROSE, RULE_PART } from "../wording";
import type { PlacedPart } from "./ruled";

/** Each phrase stands under one of the line above, and under no other. */
const linesUp = (above: Text[], line: Text[]): boolean =>
  line.length > 1 &&
  line.length === above.length &&
  line.every((phrase, at) =>
    above.every((other, column) => overlapX(phrase, other) > 0 === (column === at)),
  );

const isRule = (text: string): boolean => RULE_PART.test(text) && !PROSE.test(text);

const textsOf = (line: Text[]): string[] => line.map(({ text }) => text);

/** Lines that line up, or one line that does so with no other. */
type Block = [Text[], ...Text[][]];

const isTable = (block: Block): boolean => block.length > 1 && textsOf(block.flat()).some(isRule);

function partsOf(block: Block): PlacedPart[] {
  if (isTable(block)) return [{ ...boxAround(block.flat()), part: { rows: block.map(textsOf) } }];
  // A sentence beside other text is in a column of its own.
  return block
    .flatMap((line) =>
      line.some(({ text }) => PROSE.test(text)) ? line.map((phrase) => [phrase]) : [line],
    )
    .map((line) => ({ ...boxAround(line), part: { text: textsOf(line).join(" ") } }));
}

type LooseText = {
  parts: PlacedPart[];
  /** A rule stands among other phrases outside any table, so it may go to the wrong name. */
  isTangled: boolean;
  /** A line touches a table's row, so it may be the rest of one of its cells. */
  hasWrappedCell: boolean;
};

export function partsOfLooseText(phrases: Text[]): LooseText {
  const blocks = runsOf(linesOf(phrases), linesUp);
  const tables = blocks.filter(isTable).map((block) => boxAround(block.flat()));
  const lines = blocks.filter((block) => !isTable(block)).flat();
  const touchesTable = (phrase: Text): boolean =>
    !PROSE.test(phrase.text) &&
    tables.some((table) => gapBetween(table, phrase) < 0.6 * phrase.size);
  return {
    parts: blocks.flatMap(partsOf),
    isTangled: lines.some((line) => line.length > 2 && textsOf(line).some(isRule)),
    hasWrappedCell: lines.flat().some(touchesTable),
  };
}
