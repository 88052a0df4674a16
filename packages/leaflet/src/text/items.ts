// Classifies each line of a text as a rule, a name, a place, a title or something else.
import { isGarbageName, mentionsGarbage, namesOneKind, speaksOfDays } from "../evidence";
import { type Clause, clausesOf, isFinished } from "../grammar/clause";
import { type DateContext, periodIn, withoutFiscalYear } from "../grammar/date-context";
import { parse } from "../grammar/parse";
import { has } from "../grammar/shape";
import { fold, isKind, tokenize } from "../grammar/tokenize";
import { LEAFLET_LIMITS, type ProblemCode } from "../leaflet";
import { closedUp, tidy, withoutBullet } from "../names";
import { dividesHolidays } from "../notes/wording";
import {
  ADVICE,
  ALL_GARBAGE,
  BY_REQUEST,
  CHANGE,
  COLLECTION,
  DROP_OFF,
  FILE_LABEL,
  OFFICE,
  OPENING_HOURS,
  PAGE_DATE,
  PLACE,
  QUALIFIER,
  SENTENCE,
  TITLE,
} from "../vocabulary";
import type { Line } from "./line";
import { plainNotice } from "./notice";
import { type Piece, isDoubtfulName, splitLine } from "./split-line";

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
  | { is: "title" }
  /** It speaks of an office or a plant, as the lines below it may. */
  | { is: "office" }
  | { is: "problem"; code: ProblemCode };

/** What a line, or a part of one, is taken for. */
export type Item = Part & { source: Line; context: DateContext };
export type RuleItem = Extract<Item, { is: "rule" }>;
export type NameItem = Extract<Item, { is: "name" }>;

const NOTE_LABEL = /^(?:メモ|note) ?[:：] ?/i;
const LIST_NUMBER = /^(?:\(?\d{1,2}[.)] ?|\d{1,2}[ ,]|[①-⑳] ?)/;
/** Explains how rules are written, with one in quotes for an example. */
const EXPLANATION = /」について$|」(?:とは、|という意味|の意味|を意味)/;
/** Enough of a line to tell how it starts. */
const OPENING = 40;

const OTHER_TEXT: Part = { is: "problem", code: "other_text" };
const problem = (code: ProblemCode): Part[] => [{ is: "problem", code }];

export const hasClause = (clauses: Clause[], ...sorts: Clause["is"][]): boolean =>
  clauses.some(({ is }) => sorts.includes(is));

function gistOf(rule: string, clauses: Clause[]): RulePart["says"] {
  if (hasClause(clauses, "pattern", "frequency")) return "days";
  if (hasClause(clauses, "dates")) {
    return has(tokenize(rule.slice(0, OPENING)), "extra", "also", "moved") ? "exceptions" : "days";
  }
  if (
    hasClause(
      clauses,
      "daysOff",
      "monthDaysOff",
      "monthsOff",
      "weekdaysOff",
      "holidays",
      "newYearOff",
    )
  )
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

/** 粗大ごみ(電話で申込) is garbage, whatever its brackets hold. */
const isOffice = (words: string): boolean =>
  !isGarbageName(words) && (OFFICE.test(words) || DROP_OFF.test(words));

/** A line with no rule in it. */
function wordsPart(name: string, text: string): Part[] {
  const words = fold(name);
  const mayBeTitle = TITLE.test(fold(text));
  const isGarbage = mentionsGarbage(name);
  const isSentence = SENTENCE.test(fold(text));
  if (PLACE.test(words) && !isSentence && !isOffice(words)) return [{ is: "place", name }];
  const namesOneType =
    isGarbage && !TITLE.test(words) && !ALL_GARBAGE.test(words.split(" ").at(-1) ?? "");
  if (mayBeTitle && !namesOneType && !isSentence && !DROP_OFF.test(words)) return [{ is: "title" }];
  if (isGarbage && BY_REQUEST.test(words)) return problem("no_rule");
  if (isOffice(words)) return [{ is: "office" }];
  if (PAGE_DATE.test(words)) return problem("other_text");
  if (isSentence || text.endsWith("など") || has(tokenize(text), "time")) {
    return ADVICE.test(words) && !QUALIFIER.test(words)
      ? [{ is: "advice" }]
      : problem("other_text");
  }
  if (isDoubtfulName(name)) return problem(isGarbageName(name) ? "unreadable" : "other_text");
  return name ? [{ is: "name", name, mayBeTitle }] : [];
}

/** A number, the 水 of 水を切ってください, or a weekday in a sentence on something else is no rule. */
function isProse({ name, says }: RulePart, text: string): boolean {
  const words = fold(text);
  if (!SENTENCE.test(words))
    return says === "nothing" && !isGarbageName(name) && !speaksOfDays(text);
  return (
    !speaksOfDays(text) || !(mentionsGarbage(text) || COLLECTION.test(words) || CHANGE.test(words))
  );
}

function piecePart(piece: Piece, text: string, context: DateContext): Part[] {
  if (!piece.rule) return wordsPart(piece.name, text);
  const name = fold(piece.name);
  const isGarbage = isGarbageName(piece.name);
  if (isOffice(name)) return [{ is: "office" }];
  if (OPENING_HOURS.test(fold(piece.rule)))
    return isGarbage ? problem("ambiguous") : [{ is: "office" }];
  if (PAGE_DATE.test(name)) return problem("other_text");
  const part = rulePart(piece, [], context);
  if (hasClause(part.clauses, "problem") && isProse(part, text))
    return wordsPart(text, text).map((own) => (own.is === "name" ? OTHER_TEXT : own));
  // 10月から指定袋が変わります gives no start to the rule above it.
  const isNews = !name && part.says === "limits" && SENTENCE.test(fold(text));
  if (isNews && (namesOneKind(text) || parse(piece.rule, context).remarks.length > 0))
    return [OTHER_TEXT];
  const isTitle = TITLE.test(name);
  if (isTitle || (PLACE.test(name) && !isGarbage)) {
    if (isTitle && part.says === "exceptions") return [{ ...part, name: "" }];
    if (!isTitle || hasClause(part.clauses, "pattern")) return problem("no_name");
    return part.says === "days" ? [OTHER_TEXT] : [{ is: "title" }];
  }
  if (ALL_GARBAGE.test(name) && part.says === "exceptions") return [{ ...part, name: "" }];
  return isDoubtfulName(piece.name) ? problem("unreadable") : [part];
}

/** A line that says what happens to collection on some days, and names no type. */
function noticePart(text: string, context: DateContext): Part[] | undefined {
  const words = fold(text);
  const isStatement = SENTENCE.test(words) || QUALIFIER.test(words);
  if (!isStatement || !has(tokenize(text), "holiday", "newYear", "date")) return undefined;
  if (dividesHolidays(words)) return problem("ambiguous");
  const rule = plainNotice(text);
  const part = rulePart({ name: "", rule }, [], context);
  const isRead = !hasClause(part.clauses, "problem");
  const namesType = ({ name }: Piece): boolean => isGarbageName(name) && !ALL_GARBAGE.test(name);
  const named = splitLine(rule).find(namesType);
  // In 祝日は休みですが、可燃ごみは収集します the type is the exception to the days off.
  const isExempt = named?.isNameLast && named.rule.includes("。");
  if (named) return isExempt ? problem("ambiguous") : undefined;
  if (isRead && part.says === "exceptions" && !mentionsGarbage(rule)) return [part];
  const mayChangeDays =
    has(tokenize(rule), "holiday", "newYear") &&
    CHANGE.test(rule) &&
    (SENTENCE.test(words) || COLLECTION.test(rule));
  if (!mayChangeDays || (isRead && part.says === "days")) return undefined;
  const [reason] = clausesOf(part.clauses, "problem");
  return reason && !COLLECTION.test(rule)
    ? [{ ...part, says: "nothing" }]
    : problem(reason?.code ?? "unreadable");
}

function withoutListNumber(text: string): string {
  const rest = text.slice(LIST_NUMBER.exec(fold(text))?.[0].length ?? 0);
  return rest !== text && isKind(tokenize(rest.slice(0, OPENING))[0], "word") ? rest : text;
}

function partsOf({ text: written, cells, role }: Line, context: DateContext): Part[] {
  if (role === "table") return [{ is: "title" }];
  if (role === "place") return [{ is: "place", name: withoutBullet(tidy(written)) }];
  if (role && role !== "heading") return problem(role);
  if (written.length > LEAFLET_LIMITS.lineLength) return problem("unreadable");
  if (cells) return [rulePart(cells, cells.notes, context)];
  if (FILE_LABEL.test(written) && TITLE.test(fold(written))) return [OTHER_TEXT];
  const text = closedUp(
    withoutListNumber(withoutFiscalYear(withoutBullet(tidy(written.replace(FILE_LABEL, ""))))),
  );
  if (NOTE_LABEL.test(text)) return [{ is: "note", note: text.replace(NOTE_LABEL, "") }];
  // A ruled line, or a label such as 収集日 between a name and its rule.
  if (!/[\p{L}\p{N}]/u.test(text) || /^(?:(?:収集|回収)?曜?日|days?) ?:?$/.test(fold(text)))
    return [];

  const aside = /^\(([^()]*)\)$/.exec(fold(text))?.[1];
  if (aside !== undefined && !PLACE.test(aside)) {
    if (periodIn(text)) return [];
    if (PAGE_DATE.test(aside)) return [OTHER_TEXT];
    if (OPENING_HOURS.test(aside)) return [{ is: "office" }];
    return isOffice(aside) ? [OTHER_TEXT] : [rulePart({ name: "", rule: text }, [], context)];
  }
  if (EXPLANATION.test(text)) return [OTHER_TEXT];
  const notice = noticePart(text, context);
  if (notice) return notice;
  const pieces = splitLine(text);
  if (pieces.every(({ name }) => !name) && periodIn(text)) return [];
  return pieces.flatMap((piece) =>
    piecePart(piece, pieces.length > 1 ? `${piece.name} ${piece.rule}` : text, context),
  );
}

/** `contextAt` gives the year that a line's dates lie in. */
export function itemsOf(lines: Line[], contextAt: (line: number) => DateContext): Item[] {
  return lines.flatMap((source) => {
    const context = contextAt(source.line);
    return partsOf(source, context).map((part): Item => ({ ...part, source, context }));
  });
}
