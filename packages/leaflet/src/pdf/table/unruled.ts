// The text outside ruled tables: lines, and tables whose columns only line up.
import { boxAround, overlapX, runsOf } from "../box";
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

/** `isTangled`: a rule stands among other phrases outside any table, so it may go to the wrong name. */
export function partsOfLooseText(phrases: Text[]): { parts: PlacedPart[]; isTangled: boolean } {
  const blocks = runsOf(linesOf(phrases), linesUp);
  const parts = blocks.flatMap((lines): PlacedPart[] => {
    const rows = lines.map(textsOf);
    const isTable = rows.length > 1 && rows.flat().some(isRule);
    if (isTable) return [{ ...boxAround(lines.flat()), part: { rows } }];
    // A sentence beside other text is in a column of its own.
    return lines
      .flatMap((line) =>
        line.some(({ text }) => PROSE.test(text)) ? line.map((phrase) => [phrase]) : [line],
      )
      .map((line) => ({ ...boxAround(line), part: { text: textsOf(line).join(" ") } }));
  });
  const isTangled = blocks.some(([line, ...more], at) => {
    const rules = textsOf(line).filter(isRule);
    // A short line under a table may be the rest of one of its cells.
    const mayBeWrapped = rules.length === line.length && (blocks[at - 1]?.[0].length ?? 0) > 1;
    return more.length === 0 && rules.length > 0 && (line.length > 2 || mayBeWrapped);
  });
  return { parts, isTangled };
}
