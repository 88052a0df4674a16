import { type Clause, clausesOf, isFinished } from "../grammar/clause";
import { type DateContext, periodIn, withoutFiscalYear } from "../grammar/date-context";
import { parse } from "../grammar/parse";
import { has } from "../grammar/shape";
import { fold, isKind, tokenize } from "../grammar/tokenize";
import { LEAFLET_LIMITS, type ProblemCode } from "../leaflet";
import { bareName, tidy, withoutBullet } from "../names";
import type { Source } from "../problem";
import { ALL_GARBAGE, GARBAGE, OFFICE, PLACE, TITLE } from "../vocabulary";
import { type Piece, isDoubtfulName, splitLine } from "./split-line";

/** A line of text, or a table's row whose cells have already told name from rule. */
export type Line = Source & { cells?: Piece & { notes: string[] } };

export type RuleItem = {
  is: "rule";
  /** Empty if the line has none. */
  name: string;
  rule: string;
  notes: string[];
  clauses: Clause[];
  /** "days" names some; "limits" and "exceptions" change those of another line. */
  says: "days" | "limits" | "exceptions" | "nothing";
  /** The next line may hold the rest. */
  isOpen: boolean;
};

/** What a line, or a part of one, is taken for. */
export type Item = { source: Source; context: DateContext } & (
  | RuleItem
  | { is: "name"; name: string; mayBeTitle: boolean }
  | { is: "place"; name: string }
  | { is: "note"; note: string }
  | { is: "problem"; code: ProblemCode }
);

type Sorted = Item extends infer One
  ? One extends Item
    ? Omit<One, "source" | "context">
    : never
  : never;

const NOTE_LABEL = /^(?:メモ|note) ?[:：] ?/i;
const LIST_NUMBER = /^(?:\(?\d{1,2}[.)] ?|\d{1,2}[ ,]|[①-⑳] ?)/;

function ruleItem({ name, rule }: Piece, notes: string[], context: DateContext): RuleItem {
  const { clauses } = parse(rule, context);
  const tokens = tokenize(rule.slice(0, 40));
  const saysAny = (...sorts: Clause["is"][]): boolean =>
    clauses.some(({ is }) => sorts.includes(is));
  const isList = saysAny("dates") && !has(tokens, "extra", "also", "moved");
  const says =
    saysAny("pattern", "frequency") || isList
      ? "days"
      : saysAny("daysOff", "monthsOff", "weekdaysOff", "holidays", "newYearOff", "dates")
        ? "exceptions"
        : saysAny("limits")
          ? "limits"
          : "nothing";
  const isUnfinished = clausesOf(clauses, "pattern").some(
    (clause) => !isFinished(clause.rule) && !clause.anchor,
  );
  const isOpen =
    isUnfinished || !saysAny("pattern", "dates") || /[・、,&~]$|\band$/.test(fold(rule));
  return { is: "rule", name, rule, notes, clauses, says, isOpen };
}

function nameItem(name: string, text: string): Sorted[] {
  const [folded, isTitle] = [fold(name), TITLE.test(fold(text))];
  if (PLACE.test(folded)) return [{ is: "place", name }];
  if (
    isTitle &&
    (!GARBAGE.test(folded) ||
      TITLE.test(folded) ||
      ALL_GARBAGE.test(folded.split(" ").at(-1) ?? ""))
  )
    return [];
  if (
    OFFICE.test(folded) ||
    has(tokenize(text), "time") ||
    isDoubtfulName(name) ||
    text.includes("。")
  ) {
    const isByRequest =
      GARBAGE.test(folded) && /予約|申し?込|随時|request|appointment|reservation/.test(folded);
    return [{ is: "problem", code: isByRequest ? "no_rule" : "other_text" }];
  }
  return name ? [{ is: "name", name, mayBeTitle: isTitle }] : [];
}

function pieceItem(piece: Piece, text: string, context: DateContext): Sorted[] {
  if (!piece.rule) return nameItem(piece.name, text);
  const name = fold(piece.name);
  const item = ruleItem(piece, [], context);
  if (OFFICE.test(name)) return [{ is: "problem", code: "other_text" }];
  const isForAll = TITLE.test(name) || (ALL_GARBAGE.test(name) && item.says !== "days");
  if (isForAll && !item.clauses.some(({ is }) => is === "pattern") && item.says !== "exceptions")
    return TITLE.test(fold(text)) ? [] : [{ ...item, name: "" }];
  if (isForAll || (PLACE.test(name) && !GARBAGE.test(name)))
    return (TITLE.test(name) && item.says === "exceptions") || item.says !== "days"
      ? [{ ...item, name: "" }]
      : [{ is: "problem", code: "no_name" }];
  return isDoubtfulName(piece.name) ? [{ is: "problem", code: "unreadable" }] : [item];
}

function sort({ text: written, cells }: Line, context: DateContext): Sorted[] {
  if (written.length > LEAFLET_LIMITS.lineLength) return [{ is: "problem", code: "unreadable" }];
  if (cells) return [ruleItem(cells, cells.notes, context)];
  let text = withoutFiscalYear(withoutBullet(tidy(written)));
  if (NOTE_LABEL.test(text)) return [{ is: "note", note: text.replace(NOTE_LABEL, "") }];
  const rest = text.slice(LIST_NUMBER.exec(fold(text))?.[0].length ?? 0);
  if (rest !== text && isKind(tokenize(rest.slice(0, 40))[0], "word")) text = rest;

  const pieces = splitLine(text);
  if (/^\([^()]*\)$/.test(fold(text)) && !PLACE.test(fold(text).slice(1, -1)) && !periodIn(text)) {
    return OFFICE.test(fold(text))
      ? [{ is: "problem", code: "other_text" }]
      : [ruleItem({ name: "", rule: text }, [], context)];
  }
  if (
    pieces.every(({ name }) => !name) &&
    (periodIn(text) ||
      !tokenize(text).some(
        ({ kind }) => !["label", "colon", "comma", "semi", "filler"].includes(kind),
      ))
  )
    return [];
  return pieces.flatMap((piece) =>
    pieceItem({ ...piece, name: bareName(piece.name) }, text, context),
  );
}

/** A title that names a year sets it for the lines below. */
export function itemsOf(lines: Line[], first: DateContext): Item[] {
  let context = first;
  return lines.flatMap((line) => {
    const sorted = sort(line, context);
    const period = sorted.some(({ is }) => is === "rule")
      ? undefined
      : periodIn(line.text.slice(0, 200));
    if (period) context = { ...context, period };
    const source = { line: line.line, text: line.text };
    return sorted.map((item): Item => ({ ...item, source, context }));
  });
}
