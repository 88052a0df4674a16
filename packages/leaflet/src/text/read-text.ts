import {
  type Entry,
  type Sheet,
  addBreaks,
  addCautions,
  addReading,
  emptySheet,
  joinEntries,
  withShared,
} from "../entry";
import { clausesOf } from "../grammar/clause";
import type { DateContext } from "../grammar/date-context";
import { type Reading, readRule } from "../grammar/read-rule";
import { tokenize } from "../grammar/tokenize";
import { LEAFLET_LIMITS } from "../leaflet";
import { groupBy } from "../lists";
import { namesIn } from "../names";
import { type Source, problemAt } from "../problem";
import { type Block, areShort, isScrambled } from "./block";
import { type Line, type RuleItem, hasClause, itemsOf } from "./items";
import { type Section, outlineOf } from "./outline";
import { withRulesAbove } from "./reorder";
import { unwrapped } from "./unwrap";

function readUnder(
  heading: string,
  isOnlyHeading: boolean,
  rule: string,
  context: DateContext,
): Reading {
  const alone = readRule(rule, context);
  // Under 4月, a line may give its whole date as well as its day alone.
  if (!heading || (!alone.problem && alone.rules.length === 0)) return alone;
  const reading = readRule(`${heading} ${rule}`, context);
  // One 令和9年4月 above rules is when the leaflet came out.
  const [month, ...rest] = tokenize(heading);
  const isIssueDate =
    isOnlyHeading && month?.kind === "month" && month.values[0] !== 0 && rest.length === 0;
  return isIssueDate && reading.rules.length > 0 ? alone : reading;
}

function addBlock(sheet: Sheet, block: Block, isOnlyHeading: boolean): Entry[] {
  const { name, lines, nameAbove } = block;
  const rule = lines.map((line) => line.rule).join(" ");
  const sources = [...(nameAbove ? [block.source] : []), ...lines.map((line) => line.source)];
  const source = {
    line: block.source.line,
    text: sources.map(({ text }) => text.trim()).join(" "),
  };
  if (rule.length > LEAFLET_LIMITS.lineLength) {
    sheet.problems.push(problemAt(source, "unreadable"));
    return [];
  }
  const reading = readUnder(block.heading, isOnlyHeading, rule, block.context);
  if (reading.rules.length > 0 && isScrambled(block)) reading.problem = "ambiguous";
  reading.remarks.push(...block.notes);

  const { problem, rules, dates, daysOff } = reading;
  const isOneDay = !problem && rules.length === 0 && dates.length + daysOff.length === 1;
  if (isOneDay && !name && daysOff.length > 0) {
    addBreaks(sheet, daysOff, source);
    return [];
  }
  // 月曜 びん、缶 and 4月6日 びん 缶 are a day with its types, as in a calendar.
  const separators = isOneDay && /[^ -~]/.test(name) ? "、, " : "、,";
  const names = lines[0]?.isNameLast ? namesIn(name, separators) : [];
  return (names.length > 0 ? names : [name]).flatMap(
    (own) => addReading(sheet, own, source, reading) ?? [],
  );
}

function addNotice(sheet: Sheet, { rule, context, source, clauses }: RuleItem): void {
  const reading = readRule(rule, context);
  const [closed, ...more] = clausesOf(clauses, "weekdaysOff");
  const mayBeForOneType =
    hasClause(clauses, "limits", "monthsOff", "dates") ||
    !areShort(reading.daysOff) ||
    Boolean(closed?.weeks.length) ||
    more.length > 0;
  if (clauses.length === 0 || reading.problem === "no_rule")
    sheet.problems.push(problemAt(source, "other_text"));
  else if (reading.problem || mayBeForOneType)
    sheet.problems.push(problemAt(source, reading.problem ?? "ambiguous"));
  else {
    addCautions(sheet, reading, source);
    if (closed) sheet.closed.push({ weekdays: closed.weekdays, source });
    addBreaks(sheet, reading.daysOff, source);
    sheet.skipHolidays ??= reading.skipHolidays;
  }
}

function sheetOf({ name, blocks, notices, problems }: Section, context: DateContext): Sheet {
  const sheet = {
    ...emptySheet(name, "list", blocks[0]?.context.period ?? context.period),
    problems,
  };
  for (const notice of notices) addNotice(sheet, notice);
  const isOnlyHeading = blocks.every(({ heading }) => heading === blocks[0]?.heading);
  const sections = new Map<string, number>();
  const entries = blocks.flatMap((block) =>
    addBlock(sheet, block, isOnlyHeading).filter((entry) => {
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

export function readLines(lines: Line[], context: DateContext): Sheet[] {
  const outline = outlineOf(withRulesAbove(itemsOf(unwrapped(lines), context)));
  const shared = sheetOf(outline.shared, context);
  const districts = outline.districts.map((section) =>
    withShared(sheetOf(section, context), shared),
  );
  // Types above the first district's heading may be every district's or nobody's, so they stand alone.
  return districts.length === 0 || shared.entries.length > 0 ? [shared, ...districts] : districts;
}

/** Those that hold more than blanks and the delimiters of an empty row. */
export function linesOf(text: string): Line[] {
  const lines: Line[] = [];
  text.split("\n").forEach((own, at) => {
    if (/[^\s,;]/.test(own)) lines.push({ line: at + 1, text: own });
  });
  return lines;
}

/** Text costs far more to read than a table's cells, which repeat. */
export const isTooLong = (lines: Source[]): boolean =>
  lines.reduce((sum, { text }) => sum + text.length, 0) > LEAFLET_LIMITS.textLength;
