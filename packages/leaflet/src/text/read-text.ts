// Reads lines of text into sheets: it classifies them, groups them by type, and reads each rule.
import { type Entry, type Sheet, addBreaks, addCautions, addReading, emptySheet } from "../entry";
import { isGarbageName, mayBeType } from "../evidence";
import { clausesOf } from "../grammar/clause";
import type { DateContext } from "../grammar/date-context";
import { type Reading, readRule } from "../grammar/read-rule";
import { fold, tokenize } from "../grammar/tokenize";
import { LEAFLET_LIMITS } from "../leaflet";
import { namesIn } from "../names";
import { newDaysIn } from "../notes/wording";
import { problemAt } from "../problem";
import { type Block, areShort, hasLostItsMonth, isScrambled } from "./block";
import { withDistrictHeadings } from "./district-headings";
import { withExamplesAside } from "./examples";
import { type RuleItem, hasClause, itemsOf } from "./items";
import type { Line } from "./line";
import { withoutMonthGrids } from "./month-grids";
import { type Section, outlineOf } from "./outline";
import { withRulesAbove } from "./reorder";
import { addTypes, isLabel } from "./same-name";
import { aboutCollection } from "./subject";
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
  // New days are a note on another line's type, which may spell its name differently.
  const areNewDays = reading.rules.some(({ from }) => from) && newDaysIn(fold(rule)) !== undefined;
  if (reading.rules.length > 0 && (areNewDays || isScrambled(block) || hasLostItsMonth(block)))
    reading.problem = "ambiguous";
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
  return (names.length > 0 ? names : [name]).flatMap((own) => {
    if (!own || (block.source.cells ? mayBeType(own) : isGarbageName(own)))
      return addReading(sheet, own, source, reading) ?? [];
    if (rules.length + dates.length > 0 || reading.unfinishedRule)
      addReading(sheet, own, source, { ...reading, problem: "unknown_name" });
    else sheet.problems.push(problemAt(source, problem ? "other_text" : "ambiguous"));
    return [];
  });
}

function addNotice(sheet: Sheet, { rule, context, source, clauses }: RuleItem): void {
  const reading = readRule(rule, context);
  const [closed, ...more] = clausesOf(clauses, "weekdaysOff");
  const mayBeForOneType =
    hasClause(clauses, "limits", "monthsOff", "dates") ||
    !areShort(reading.daysOff) ||
    reading.remarks.some(isLabel) ||
    Boolean(closed?.weeks.length) ||
    more.length > 0;
  if (clauses.length === 0 || reading.problem === "no_rule")
    sheet.problems.push(problemAt(source, "other_text"));
  else if (reading.problem || mayBeForOneType)
    sheet.problems.push(problemAt(source, reading.problem ?? "ambiguous"));
  else if (sheet.skipHolidays !== undefined && reading.skipHolidays === !sheet.skipHolidays)
    sheet.problems.push(problemAt(source, "contradiction"));
  else {
    addCautions(sheet, reading, source);
    if (closed) sheet.closed.push({ weekdays: closed.weekdays, source });
    addBreaks(sheet, reading.daysOff, source);
    sheet.skipHolidays ??= reading.skipHolidays;
  }
}

function sheetOf({ name, blocks, notices, problems }: Section): Sheet {
  const sheet = { ...emptySheet(name, "list", blocks[0]?.context.period), problems };
  for (const notice of notices) addNotice(sheet, notice);
  const isOnlyHeading = blocks.every(({ heading }) => heading === blocks[0]?.heading);
  const mentions = blocks.flatMap((block) =>
    addBlock(sheet, block, isOnlyHeading).map((entry) => ({ entry, block })),
  );
  addTypes(sheet, mentions);
  return sheet;
}

/** `shared` has what is said for all districts, and the types that stand under none. */
export function readLines(
  lines: Line[],
  contextAt: (line: number) => DateContext,
): { shared: Sheet; districts: Sheet[] } {
  const items = itemsOf(unwrapped(withoutMonthGrids(lines)), contextAt);
  const relevant = aboutCollection(withExamplesAside(items));
  const outline = outlineOf(withRulesAbove(withDistrictHeadings(relevant)));
  return { shared: sheetOf(outline.shared), districts: outline.districts.map(sheetOf) };
}
