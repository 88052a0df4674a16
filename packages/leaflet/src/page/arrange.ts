// Gives each table of a page the heading above it, and leaves one flow of text around the tables.
import { isGarbageName, namesOneKind } from "../evidence";
import { type DateContext, withoutFiscalYear } from "../grammar/date-context";
import { has } from "../grammar/shape";
import { fold, isCore, tokenize } from "../grammar/tokenize";
import { bareName, nameKey, tidy } from "../names";
import { type TableReading, readTable } from "../table/read-table";
import type { Row } from "../table/rows";
import type { Line } from "../text/line";
import { splitLine } from "../text/split-line";
import { PLACE, SENTENCE, TITLE } from "../vocabulary";

/** A line of text, or a table's rows. */
export type Block = Line | Row[];

export type PlacedTable = TableReading & {
  line: number;
  caption?: Line;
  /** The last district that a heading above it names. */
  place: string;
};

export type Arrangement = { lines: Line[]; tables: PlacedTable[] };

/** No heading of plain text is longer, or further above its table. */
const LONGEST_CAPTION = 40;
const FURTHEST_CAPTION = 12;

function isCaption({ text, role }: Line): boolean {
  const words = fold(text.trim());
  if (/^(?:表|table) ?\d+$/.test(words)) return false;
  if (role) return role === "heading";
  return (
    words.length <= LONGEST_CAPTION &&
    !/^[※*(]|、.*、|など$/.test(words) &&
    !SENTENCE.test(words) &&
    !has(tokenize(tidy(text)), "time")
  );
}

/** 資源物 of 資源物の回収, and nothing of 家庭ごみの収集日一覧. */
function typeIn(caption: string): string {
  const [piece, ...more] = splitLine(
    withoutFiscalYear(caption).replace(
      /^\(?\d{1,2}[.)．] ?|の?(?:(?:収集|回収)(?:地区|地域|区域)|一覧表?)$/g,
      "",
    ),
  );
  const words = fold(piece?.name ?? "");
  const hasDays = has(tokenize(piece?.rule ?? ""), "weekday", "letter", "date");
  const isType = isGarbageName(words) && namesOneKind(words) && !TITLE.test(words);
  return piece && more.length === 0 && isType && !hasDays ? piece.name : "";
}

/** A key such as 「プラ」プラスチック資源, which spells out a table's short headings. */
function fullNamesIn(blocks: Block[]): Map<string, string> {
  const pairs = blocks.flatMap((block): [string, string][] => {
    if (Array.isArray(block) || block.text.length > LONGEST_CAPTION) return [];
    const [, short = "", full = ""] =
      /^「?([^「」=＝…]+?)(?:」 ?[=＝…:：]*| ?[=＝…]+) ?(.+)$/.exec(tidy(block.text)) ?? [];
    const isKey =
      short && full.includes(short) && isGarbageName(full) && !tokenize(full).some(isCore);
    return isKey ? [[short, full]] : [];
  });
  return new Map(pairs);
}

/** Tables of types that name the same types again are each for the district in their caption. */
function captionsOfDistricts(tables: PlacedTable[]): Set<Line | undefined> {
  const inline = tables.filter(
    ({ table, sheets, caption }) =>
      table &&
      !sheets &&
      caption &&
      !has(tokenize(table.caption), "month", "parity", "season") &&
      !isGarbageName(table.caption),
  );
  const names = inline.flatMap(({ lines }) => [
    ...new Set(lines.flatMap(({ cells }) => (cells ? nameKey(cells.name) : []))),
  ]);
  return new Set(new Set(names).size < names.length ? inline.map(({ caption }) => caption) : []);
}

export function arrange(blocks: Block[], contextAt: (line: number) => DateContext): Arrangement {
  const fullNames = fullNamesIn(blocks);
  const flow: (Line | PlacedTable)[] = [];
  let above: Line[] = [];
  let place = "";
  for (const block of blocks) {
    if (!Array.isArray(block)) {
      flow.push(block);
      above.push(block);
      continue;
    }
    const headings = above.slice(-FURTHEST_CAPTION).filter(isCaption);
    const names = headings.map(({ text }) => bareName(text.slice(0, 200)));
    place = names.filter((name) => PLACE.test(fold(name))).at(-1) ?? place;
    const caption = names.at(-1) ?? "";
    const line = block[0]?.line ?? 1;
    const setting = { context: contextAt(line), caption, captionType: typeIn(caption), fullNames };
    flow.push({ ...readTable(block, setting), line, caption: headings.at(-1), place });
    above = [];
  }

  const tables = flow.filter((part) => "lines" in part);
  const ofOneType = tables.filter(({ table }) => table?.captionType);
  const typeCaptions = new Set(ofOneType.map(({ caption }) => caption));
  const districtCaptions = captionsOfDistricts(tables);
  const firstOfOneType =
    tables.filter(({ sheets }) => sheets).length > 1 ? ofOneType[0]?.caption : undefined;
  const lines = flow.flatMap((part): Line[] => {
    if ("lines" in part) return [{ line: part.line, text: "", role: "table" }, ...part.lines];
    if (typeCaptions.has(part)) return [{ ...part, role: "table" }];
    if (districtCaptions.has(part)) return [{ ...part, role: "place" }];
    return [{ ...part, isAmongTables: part.line > (firstOfOneType?.line ?? Infinity) }];
  });
  return { lines, tables };
}
