import { daysFrom } from "@garbage/recurrence";

import { clausesOf } from "../grammar/clause";
import type { DateContext } from "../grammar/date-context";
import { has } from "../grammar/shape";
import { fold, tokenize } from "../grammar/tokenize";
import type { Problem } from "../leaflet";
import { shortName } from "../names";
import { type Source, problemAt } from "../problem";
import { GARBAGE } from "../vocabulary";
import type { Item, RuleItem } from "./items";

type Rule = Item & RuleItem;
type Name = Item & { is: "name" };

/** A type's name with the lines of its rule. */
export type Block = {
  name: string;
  source: Source;
  context: DateContext;
  /** The months or period of the heading that it stands under. */
  heading: string;
  lines: Rule[];
  notes: string[];
  hasDays: boolean;
  nameAbove: boolean;
  /** Other names stand just above its own. */
  isStacked: boolean;
  /** Counts the unread lines before it that could be headings. */
  section: number;
};

/** `notices` are the lines that speak of all types. */
export type Part = { name: string; blocks: Block[]; notices: Rule[]; problems: Problem[] };

export const LONGEST_BREAK = 21;
const MARKED = /^\s*[※*＊]/;
const HEADING = /^\s*[【■◆●▼<＜[]/;

const says = ({ clauses }: Rule, sort: Rule["clauses"][number]["is"]): boolean =>
  clauses.some(({ is }) => is === sort);
const isBracketed = ({ rule }: Rule): boolean => /^[(（]/.test(rule);

/** Whether a line of days goes on from the block above, or has lost its own name. */
function continues(block: Block, item: Rule): boolean {
  const last = block.lines.at(-1);
  if (!last || !block.hasDays || block.nameAbove || last.isOpen || isBracketed(item)) return true;
  return (
    (says(last, "limits") && says(item, "limits")) ||
    (says(last, "dates") && !says(item, "pattern"))
  );
}

/** The New Year is for all types wherever it stands. */
function isNewYear(item: Rule): boolean {
  const days = clausesOf(item.clauses, "daysOff").flatMap((clause) => clause.days);
  const isShort = days.every(({ from, to }) => daysFrom(from, to) < LONGEST_BREAK);
  const spans = days.some(
    ({ from, to }) => from.slice(0, 4) !== to.slice(0, 4) || (from < to && from.endsWith("01-01")),
  );
  return isShort && (spans || has(tokenize(item.rule), "newYear"));
}

/** Groups lines into types, and types into districts. The first part is for all districts. */
export function partsOf(items: Item[], firstBodyLine: number): Part[] {
  const shared: Part = { name: "", blocks: [], notices: [], problems: [] };
  const parts = [shared];
  const lastEntry = items.reduce(
    (last, item, at) => (item.is === "rule" && item.says === "days" ? at : last),
    -1,
  );
  const byName = new Map<string, Block>();
  let [part, heading, section, hasOwnExceptions] = [shared, "", 0, false];
  let names: Name[] = [];
  let block: Block | undefined;

  const dropNames = (): void => {
    for (const { name, source, mayBeTitle } of names) {
      const isGarbage = GARBAGE.test(fold(name));
      const isOpening =
        parts.length === 1 && part.blocks.length === 0 && source.line < firstBodyLine;
      if (mayBeTitle || (isOpening && !isGarbage)) continue;
      const draft = { name: shortName(name), rules: [], skipHolidays: false };
      part.problems.push(
        isGarbage ? { ...problemAt(source, "no_rule"), draft } : problemAt(source, "other_text"),
      );
    }
    if (names.length > 0) section += 1;
    names = [];
  };
  const append = (to: Block, item: Rule): void => {
    to.lines.push(item);
    to.notes.push(...item.notes);
    to.hasDays ||= item.says === "days";
  };
  const open = (item: Rule, above?: Name): void => {
    const isStacked =
      above !== undefined &&
      names.some(({ name, mayBeTitle }) => !mayBeTitle && GARBAGE.test(fold(name)));
    dropNames();
    const { name, source } = above ?? item;
    block = {
      name,
      source,
      context: item.context,
      heading,
      lines: [],
      notes: [],
      hasDays: false,
      nameAbove: above !== undefined,
      isStacked,
      section,
    };
    append(block, item);
    part.blocks.push(block);
    byName.set(name, block);
  };

  for (const [at, item] of items.entries()) {
    const isClosing = at > lastEntry;
    const own = isClosing ? shared : part;
    if (item.is === "name") {
      names.push(item);
      block = undefined;
    } else if (item.is === "note" && block) block.notes.push(item.note);
    else if (item.is !== "rule") {
      dropNames();
      if (item.is === "place" && !isClosing) {
        if (part === shared || part.blocks.length > 0)
          parts.push((part = { name: item.name, blocks: [], notices: [], problems: [] }));
        byName.clear();
        block = undefined;
      } else
        own.problems.push(problemAt(item.source, item.is === "problem" ? item.code : "other_text"));
    } else if (item.name) {
      const earlier = item.says === "exceptions" ? byName.get(item.name) : undefined;
      if (earlier) append(earlier, item);
      else open(item);
    } else if (
      item.says !== "days" &&
      isNewYear(item) &&
      !(block && isBracketed(item) && !isClosing)
    )
      own.notices.push(item);
    else if (
      item.says === "limits" &&
      (heading ||
        HEADING.test(item.source.text) ||
        (!block && !names.some(({ name }) => GARBAGE.test(fold(name)))))
    ) {
      dropNames();
      [heading, block] = [item.rule, undefined];
    } else if (names.length > 0 && (item.says === "days" || !names.at(-1)?.mayBeTitle))
      open(item, names.pop());
    else if (item.says === "days") {
      if (block && continues(block, item)) append(block, item);
      else open(item);
    } else {
      const last = block?.lines.at(-1);
      const isMarked = MARKED.test(item.source.text);
      const isAdjacent = last?.source.line === item.source.line - 1 && !isMarked;
      const isLabelled = /^[^:]{1,12}:/.test(fold(item.rule));
      const isOwn =
        isBracketed(item) ||
        last?.isOpen ||
        (isAdjacent &&
          (block?.nameAbove ||
            item.says === "limits" ||
            (isLabelled && item.says === "exceptions"))) ||
        (item.says !== "nothing" && (!isClosing || hasOwnExceptions));
      if (block && isOwn) append(block, item);
      else own.notices.push(item);
      hasOwnExceptions ||= Boolean(block && isOwn && item.says === "exceptions");
    }
  }
  dropNames();
  return parts;
}
