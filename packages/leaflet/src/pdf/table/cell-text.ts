// The text of a table's cell, without the line breaks that only its width made.
import { bareName } from "../../names";
import { ADVICE } from "../../vocabulary";
import { runsOf, widthOf } from "../box";
import { type Text, linesInCell } from "../text";
import { PROSE, RULE_PART, isTypeName } from "../wording";
import { unwrapped } from "../wrapped-names";
import type { Cell } from "./cells";

/** Breaks at which no phrase ends, however short the line. 水曜 over 日 is not Sunday as well. */
const MID_PHRASE = /[、，・･～〜第毎隔-]\n|\n曜|曜\n日(?!曜)|\n資源$/;

/** 月・木 or 第1水曜日, which the line below does not go on from if it is one too. */
const WHOLE_RULE =
  /^(?:毎週|第[\d１-５・第]+)?[月火水木金土](?:曜日?)?(?:[・、][月火水木金土](?:曜日?)?)*$/;

function runsOn(line: Text, next: Text, cell: Cell): boolean {
  // 4/10 over 4/24 is two dates, and 第1 over 3 is no 13th.
  if (/[\w。]$/.test(line.text) && /^\w/.test(next.text)) return false;
  if (line.text.endsWith("。") || /^[\p{So}※]/u.test(next.text)) return false;
  if (WHOLE_RULE.test(line.text) && WHOLE_RULE.test(next.text)) return false;
  if (MID_PHRASE.test(`${line.text}\n${next.text}`)) return true;
  return (
    ![line.text, next.text].every(isTypeName) && widthOf(line) + 1.5 * line.size > widthOf(cell)
  );
}

export function textOf(cell: Cell): string {
  const paragraphs = runsOf(linesInCell(cell.characters), (line, next) =>
    runsOn(line, next, cell),
  ).map((lines) => lines.map(({ text }) => text).join(""));
  return (paragraphs.some(isTypeName) ? unwrapped(paragraphs) : paragraphs).join("\n");
}

/** The types that head a column, without the examples and advice that follow in smaller print. */
export function namesHeading(cell: Cell): string[] {
  const lines = linesInCell(cell.characters).filter(
    ({ text }) => !/^[(（].*[)）]$|^[・※]/.test(text),
  );
  const largest = Math.max(...lines.map(({ size }) => size));
  const texts = lines
    .filter(({ size }) => size > 0.7 * largest)
    .flatMap(({ text }) => text.split(" "));
  const names = unwrapped(texts)
    .map(bareName)
    .filter(
      (text) =>
        isTypeName(text) || ![PROSE, ADVICE, RULE_PART, /\d/].some((words) => words.test(text)),
    );
  return names.some(isTypeName) ? names : [];
}
