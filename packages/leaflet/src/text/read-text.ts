import { daysFrom } from "@garbage/recurrence";

import {
  type Entry,
  type Sheet,
  addReading,
  breakOf,
  emptySheet,
  joinEntries,
  withShared,
} from "../entry";
import { clausesOf } from "../grammar/clause";
import type { DateContext } from "../grammar/date-context";
import { readRule } from "../grammar/read-rule";
import { fold } from "../grammar/tokenize";
import { LEAFLET_LIMITS } from "../leaflet";
import { groupBy } from "../lists";
import { namesIn } from "../names";
import { problemAt } from "../problem";
import { GARBAGE } from "../vocabulary";
import { type Block, LONGEST_BREAK, type Part, partsOf } from "./blocks";
import { type Line, itemsOf } from "./items";
import { withRulesAbove } from "./reorder";

/** Text recognition reads a table by columns, or by rows without its lines. Either parts names from rules. */
function isScrambled({ name, lines, isStacked, nameAbove }: Block): boolean {
  const rules = lines.filter(({ says, isOpen }) => says === "days" && !isOpen);
  const names = fold(name)
    .split(" ")
    .filter((word) => /[^ -~]/.test(word) && GARBAGE.test(word));
  const isApart =
    nameAbove || lines.some(({ source }) => source.text.startsWith(`${lines[0]?.rule} `));
  return (
    (isStacked && rules.length > 1) ||
    (isApart &&
      names.length > 1 &&
      rules.some(({ rule }) => /[曜日月火水木金土] .*[月火水木金土]/.test(rule)))
  );
}

function addBlock(sheet: Sheet, block: Block): Entry[] {
  const { name, heading, lines, context, nameAbove } = block;
  const rule = lines.map((line) => line.rule).join(" ");
  const text = [...(nameAbove ? [block.source] : []), ...lines.map(({ source }) => source)]
    .map((source) => source.text.trim())
    .join(" ");
  const source = { line: block.source.line, text };
  if (rule.length > LEAFLET_LIMITS.lineLength) {
    sheet.problems.push(problemAt(source, "unreadable"));
    return [];
  }
  // Under 4月, a line may give its day alone or its whole date.
  const alone = readRule(rule, context);
  const isDated = !alone.problem && alone.rules.length === 0;
  const reading = heading && !isDated ? readRule(`${heading} ${rule}`, context) : alone;
  if (isScrambled(block)) reading.problem = "ambiguous";
  reading.remarks.push(...block.notes);

  const isOneDay = !reading.problem && reading.rules.length === 0 && reading.dates.length === 1;
  const isDiary = isOneDay && !nameAbove && !fold(source.text).startsWith(fold(name));
  const names = isDiary ? namesIn(name, /^[ -~]*$/.test(name) ? "," : "、, ") : [name];
  return (names.length > 0 ? names : [""]).flatMap(
    (own) => addReading(sheet, own, source, reading) ?? [],
  );
}

function addNotice(
  sheet: Sheet,
  { rule, context, source, clauses }: Part["notices"][number],
): void {
  const reading = readRule(rule, context);
  const [closed, ...more] = clausesOf(clauses, "weekdaysOff");
  const isForAll =
    clauses.every(({ is }) =>
      ["daysOff", "holidays", "newYearOff", "weekdaysOff", "end"].includes(is),
    ) &&
    reading.daysOff.every(({ from, to }) => daysFrom(from, to) < LONGEST_BREAK) &&
    !closed?.weeks.length &&
    more.length === 0;
  const problem =
    reading.problem ?? (clauses.length === 0 ? "other_text" : isForAll ? undefined : "ambiguous");
  if (problem) {
    sheet.problems.push(problemAt(source, problem));
    return;
  }
  if (reading.newYearOff) sheet.problems.push(problemAt(source, "break_without_dates"));
  for (const days of reading.daysOff) sheet.breaks.push({ ...breakOf(days), source });
  if (closed) sheet.closed = { weekdays: closed.weekdays, source };
  sheet.skipHolidays ??= reading.skipHolidays;
}

function sheetOf({ name, blocks, notices, problems }: Part, context: DateContext): Sheet {
  const sheet = {
    ...emptySheet(name, "list", blocks[0]?.context.period ?? context.period),
    problems,
  };
  for (const notice of notices) addNotice(sheet, notice);
  const sections = new Map<string, number>();
  const entries = blocks.flatMap((block) =>
    addBlock(sheet, block).filter((entry) => {
      // The unread line between the two may have named another district.
      const section = sections.get(entry.name) ?? block.section;
      sections.set(entry.name, section);
      const isRepeat = section !== block.section && entry.rules.length > 0;
      if (isRepeat) sheet.problems.push(problemAt(entry.source, "repeated_name"));
      return !isRepeat;
    }),
  );
  const alike = groupBy(entries, (entry) => `${entry.skipHolidays === true} ${entry.name}`);
  return { ...sheet, entries: [...alike.values()].map(joinEntries) };
}

/** Lines above `firstBodyLine` that come before any type and say nothing are taken for titles. */
export function readLines(lines: Line[], context: DateContext, firstBodyLine = Infinity): Sheet[] {
  const items = withRulesAbove(
    itemsOf(
      lines.filter(({ text }) => text.trim()),
      context,
    ),
  );
  const [shared, ...named] = partsOf(items, firstBodyLine).map((part) =>
    sheetOf(part, context),
  ) as [Sheet, ...Sheet[]];
  if (named.length === 0) return [shared];
  // Types above the first district's heading are every district's, or nobody's.
  const unplaced = shared.entries.length > 0 ? [shared] : [];
  return [...unplaced, ...named.map((sheet) => withShared(sheet, shared))];
}

export const linesOf = (text: string): Line[] =>
  text.split("\n").map((own, at) => ({ line: at + 1, text: own }));
