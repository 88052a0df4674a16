import { type Clause, clausesOf, isFinished } from "../grammar/clause";
import { type DateContext, periodIn, withoutFiscalYear } from "../grammar/date-context";
import { parse } from "../grammar/parse";
import { has } from "../grammar/shape";
import { fold, isKind, tokenize } from "../grammar/tokenize";
import { LEAFLET_LIMITS, type ProblemCode } from "../leaflet";
import { closedUp, tidy, withoutBullet } from "../names";
import type { Source } from "../problem";
import {
  ADVICE,
  ALL_GARBAGE,
  BY_REQUEST,
  GARBAGE,
  OFFICE,
  PLACE,
  QUALIFIER,
  SENTENCE,
  TITLE,
} from "../vocabulary";
import { type Piece, isDoubtfulName, splitLine } from "./split-line";

/** A line of text, or a table's row whose cells have already told name from rule. */
export type Line = Source & { cells?: Piece & { notes: string[] } };

type RulePart = Piece & {
  is: "rule";
  notes: string[];
  clauses: Clause[];
  /** "days" names some. "limits" and "exceptions" change those of another line. */
  says: "days" | "limits" | "exceptions" | "nothing";
  /** The next line may hold the rest. */
  isOpen: boolean;
};

type Part =
  | RulePart
  | { is: "name"; name: string; mayBeTitle: boolean }
  | { is: "place"; name: string }
  | { is: "note"; note: string }
  /** Such as which bag to use. It may stand between a name and its rule. */
  | { is: "advice" }
  | { is: "problem"; code: ProblemCode };

/** What a line, or a part of one, is taken for. A title is no item. */
export type Item = Part & { source: Source; context: DateContext };
export type RuleItem = Extract<Item, { is: "rule" }>;
export type NameItem = Extract<Item, { is: "name" }>;

const NOTE_LABEL = /^(?:メモ|note) ?[:：] ?/i;
const LIST_NUMBER = /^(?:\(?\d{1,2}[.)] ?|\d{1,2}[ ,]|[①-⑳] ?)/;
/** Enough of a line to tell how it starts. */
const OPENING = 40;

const problem = (code: ProblemCode): Part[] => [{ is: "problem", code }];

export const hasClause = (clauses: Clause[], ...sorts: Clause["is"][]): boolean =>
  clauses.some(({ is }) => sorts.includes(is));

function gistOf(rule: string, clauses: Clause[]): RulePart["says"] {
  if (hasClause(clauses, "pattern", "frequency")) return "days";
  if (hasClause(clauses, "dates")) {
    return has(tokenize(rule.slice(0, OPENING)), "extra", "also", "moved") ? "exceptions" : "days";
  }
  if (hasClause(clauses, "daysOff", "monthsOff", "weekdaysOff", "holidays", "newYearOff"))
    return "exceptions";
  return hasClause(clauses, "limits") ? "limits" : "nothing";
}

function rulePart(piece: Piece, notes: string[], context: DateContext): RulePart {
  const { rule } = piece;
  const { clauses } = parse(rule, context);
  const says = gistOf(rule, clauses);
  const isOpen =
    clausesOf(clauses, "pattern").some((clause) => !isFinished(clause.rule) && !clause.anchor) ||
    (says === "days" && !hasClause(clauses, "pattern", "dates")) ||
    /[・、,&~]$|\band$/.test(fold(rule));
  return { ...piece, is: "rule", notes, clauses, says, isOpen };
}

/** A line with no rule in it. */
function wordsPart(name: string, text: string): Part[] {
  const [words, mayBeTitle] = [fold(name), TITLE.test(fold(text))];
  const isGarbage = GARBAGE.test(words);
  if (PLACE.test(words)) return [{ is: "place", name }];
  const namesOneType =
    isGarbage && !TITLE.test(words) && !ALL_GARBAGE.test(words.split(" ").at(-1) ?? "");
  if (mayBeTitle && !namesOneType) return [];
  if (isGarbage && BY_REQUEST.test(words)) return problem("no_rule");
  if (OFFICE.test(words)) return problem("other_text");
  if (SENTENCE.test(fold(text)) || text.endsWith("など") || has(tokenize(text), "time")) {
    return ADVICE.test(words) && !QUALIFIER.test(words)
      ? [{ is: "advice" }]
      : problem("other_text");
  }
  if (isDoubtfulName(name)) return problem(isGarbage ? "unreadable" : "other_text");
  return name ? [{ is: "name", name, mayBeTitle }] : [];
}

function piecePart(piece: Piece, text: string, context: DateContext): Part[] {
  if (!piece.rule) return wordsPart(piece.name, text);
  const name = fold(piece.name);
  if (OFFICE.test(name)) return problem("other_text");
  const part = rulePart(piece, [], context);
  const isTitle = TITLE.test(name);
  if (isTitle || (PLACE.test(name) && !GARBAGE.test(name))) {
    if (isTitle && part.says === "exceptions") return [{ ...part, name: "" }];
    return isTitle && !hasClause(part.clauses, "pattern") ? [] : problem("no_name");
  }
  if (ALL_GARBAGE.test(name) && part.says === "exceptions") return [{ ...part, name: "" }];
  return isDoubtfulName(piece.name) ? problem("unreadable") : [part];
}

function withoutListNumber(text: string): string {
  const rest = text.slice(LIST_NUMBER.exec(fold(text))?.[0].length ?? 0);
  return rest !== text && isKind(tokenize(rest.slice(0, OPENING))[0], "word") ? rest : text;
}

function partsOf({ text: written, cells }: Line, context: DateContext): Part[] {
  if (written.length > LEAFLET_LIMITS.lineLength) return problem("unreadable");
  if (cells) return [rulePart(cells, cells.notes, context)];
  const text = closedUp(withoutListNumber(withoutFiscalYear(withoutBullet(tidy(written)))));
  if (NOTE_LABEL.test(text)) return [{ is: "note", note: text.replace(NOTE_LABEL, "") }];
  // A ruled line, or a label such as 収集日 between a name and its rule.
  if (!/[\p{L}\p{N}]/u.test(text) || /^(?:(?:収集|回収)?曜?日|days?) ?:?$/.test(fold(text)))
    return [];

  const aside = /^\(([^()]*)\)$/.exec(fold(text))?.[1];
  if (aside !== undefined && !PLACE.test(aside)) {
    if (periodIn(text)) return [];
    return OFFICE.test(aside)
      ? problem("other_text")
      : [rulePart({ name: "", rule: text }, [], context)];
  }
  const pieces = splitLine(text);
  if (pieces.every(({ name }) => !name) && periodIn(text)) return [];
  return pieces.flatMap((piece) => piecePart(piece, text, context));
}

/** A title that names a year sets it for the lines below. */
export function itemsOf(lines: Line[], first: DateContext): Item[] {
  let context = first;
  return lines.flatMap((line) => {
    const parts = partsOf(line, context);
    const period = parts.some(({ is }) => is === "rule")
      ? undefined
      : periodIn(line.text.slice(0, 200));
    if (period) context = { ...context, period };
    const source = { line: line.line, text: line.text };
    return parts.map((part): Item => ({ ...part, source, context }));
  });
}
