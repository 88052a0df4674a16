// Decides which lines of a text belong to the type above them.
import { daysFrom } from "@garbage/recurrence";

import { mentionsGarbage } from "../evidence";
import { clausesOf } from "../grammar/clause";
import type { DateContext } from "../grammar/date-context";
import { type Days, spansNewYear } from "../grammar/dates";
import { has } from "../grammar/shape";
import { fold, isCore, isKind, tokenize } from "../grammar/tokenize";
import { bareName } from "../names";
import { type RuleItem, hasClause } from "./items";
import type { Line } from "./line";

/** A type's name with the lines of its rule. */
export type Block = {
  name: string;
  source: Line;
  context: DateContext;
  /** The months, period or weeks of the heading that it stands under. */
  heading: string;
  lines: RuleItem[];
  notes: string[];
  hasDays: boolean;
  nameAbove: boolean;
  /** Other types' names stand just above its own. */
  isStacked: boolean;
  /** The name on the line above may be the type's, and its own only an example. */
  isUnderName: boolean;
  /** Counts the unread lines before it that could be headings. */
  section: number;
};

const LONGEST_BREAK = 21;

/** Longer days off are a season, which only some types have. */
export const areShort = (days: Days[]): boolean =>
  days.every(({ from, to }) => daysFrom(from, to) < LONGEST_BREAK);

export const isBracketed = ({ rule }: RuleItem): boolean => /^[(（]/.test(rule);

/** The New Year is for all types wherever it stands, as is a line that says so. */
export function isForAllTypes({ clauses, rule }: RuleItem): boolean {
  if (/全品目|for any type/.test(rule)) return true;
  const days = clausesOf(clauses, "daysOff").flatMap((clause) => clause.days);
  const isNamed = has(tokenize(rule), "newYear");
  return areShort(days) && (isNamed || days.some((own) => own.from < own.to && spansNewYear(own)));
}

export const saysHolidays = ({ clauses }: RuleItem): boolean => hasClause(clauses, "holidays");

/** 祝日の収集 opens a section of its own, which is not the last type's. */
export const headsHolidays = ({ source }: RuleItem): boolean =>
  /^(?:祝祭?日(?:・年末年始)?(?:の(?:ごみ)?(?:収集|回収))?(?:について)?|(?:public )?holidays?(?: collection)?)$/.test(
    fold(bareName(source.text.slice(0, 40))),
  );

/** 第1・3, 隔週 or 月1回 by itself, which says how often and not on which weekday. */
export function saysHowOften(rule: string): boolean {
  const tokens = tokenize(rule).filter(isCore);
  return (
    tokens.length > 0 &&
    tokens.every((token) =>
      isKind(token, "every", "monthly", "ordinal", "week", "cycle", "frequency"),
    )
  );
}

/** 火曜日 収集なし, in a list that goes day by day. */
export const isEmptyDay = (block: Block, item: RuleItem): boolean =>
  block.lines[0]?.isNameLast === true &&
  !isBracketed(item) &&
  item.says === "exceptions" &&
  item.clauses.every((clause) => clause.is === "weekdaysOff" && clause.weeks.length === 0);

/** Whether a line of days goes on from the block above. If not, it has lost its own name. */
export function takesDays(block: Block, item: RuleItem): boolean {
  const last = block.lines.at(-1);
  if (!last || !block.hasDays || block.nameAbove || last.isOpen || isBracketed(item)) return true;
  // 可燃ごみ(週2回) has its days below it.
  if (!hasClause(block.lines[0]?.clauses ?? [], "pattern", "dates")) return true;
  if (hasClause(last.clauses, "limits") && hasClause(item.clauses, "limits")) return true;
  return hasClause(last.clauses, "dates") && !hasClause(item.clauses, "pattern");
}

/** Whether the way that a line without days is set ties it to the block above. */
export function isTiedTo(block: Block, item: RuleItem): boolean {
  const last = block.lines.at(-1);
  if (isBracketed(item) || last?.isOpen || !block.hasDays) return true;
  if (block.heading && hasClause(item.clauses, "monthDaysOff")) return true;
  const isAdjacent =
    last?.source.line === item.source.line - 1 && !/^\s*[※*＊]/.test(item.source.text);
  const isLabelled = item.says === "exceptions" && /^[^:]{1,12}:/.test(fold(item.rule));
  return isAdjacent && (block.nameAbove || item.says === "limits" || isLabelled);
}

/** Text recognition reads a table by columns, or by rows without its lines. Either parts names from rules. */
export function isScrambled(block: Block): boolean {
  const { name, source, lines, nameAbove, isStacked, isUnderName } = block;
  if (isUnderName) return true;
  const rules = lines.filter(({ says, isOpen }) => says === "days" && !isOpen);
  const names = fold(name)
    .split(" ")
    .filter((word) => /[^ -~]/.test(word) && mentionsGarbage(word));
  const isRow = ({ rule }: RuleItem): boolean =>
    /[曜日月火水木金土] .*[月火水木金土]/.test(rule.slice(0, 200));
  const standsApart = nameAbove || source.text.startsWith(lines[0]?.rule ?? "");
  return (isStacked && rules.length > 1) || (standsApart && names.length > 1 && rules.some(isRow));
}

/** 5日 可燃ごみ is a calendar's line. With no month above it, and no 毎月, it is not every month's. */
export const hasLostItsMonth = ({ heading, lines: [first] }: Block): boolean =>
  !heading &&
  first?.isNameLast === true &&
  clausesOf(first.clauses, "pattern").some(
    ({ rule, monthly }) => rule.kind === "monthlyDate" && !monthly,
  );
