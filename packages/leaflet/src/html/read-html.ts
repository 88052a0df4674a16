// Turns a web page into the lines and tables that a person sees on it. Nothing is run or fetched.
import { Parser } from "htmlparser2";

import { isGarbageName, mentionsGarbage } from "../evidence";
import { has } from "../grammar/shape";
import { fold, tokenize } from "../grammar/tokenize";
import { LEAFLET_LIMITS } from "../leaflet";
import { tidy } from "../names";
import type { PagePart } from "../page/read-page";
import { PLACE } from "../vocabulary";
import { type Attributes, type Look, PLAIN, endsLine, lookOf } from "./elements";
import { type Cell, filledGrid } from "./grid";

const STARTS_WITH_TAG = /^\s*(?:<[!?a-z]|Version:[\d.]+\s+StartHTML:)/i;
const KNOWN_TAG =
  /<\/?(?:html|body|meta|table|t[rdh]|div|span|p|br|[uod]l|li|h[1-6]|pre|[ab])(?:\s[^<>]*)?\/?>/i;

export const isHtml = (text: string): boolean =>
  STARTS_WITH_TAG.test(text)
    ? KNOWN_TAG.test(text)
    : /^[^\n]{0,200}\n?<(?:html|table)[\s>]/i.test(text);

type OpenCell = Omit<Cell, "text"> & { parts: PagePart[] };
/** `outer` is where the table itself goes, with its caption and any text outside its cells. */
type OpenTable = { outer: PagePart[]; rows: OpenCell[][] };

const WIDEST_SPAN = 1000;

const textOf = ({ parts }: OpenCell): string =>
  parts.flatMap((part) => ("text" in part ? part.text : [])).join("\n");

/** A link leads somewhere else, unless it is itself a type with its weekdays. */
const statesRule = (text: string): boolean =>
  mentionsGarbage(text) &&
  has(tokenize(tidy(text.slice(0, 200))), "weekday", "letter") &&
  !/\d[月/]\d/.test(text);

const LONGEST_LABEL = 100;

const isPlace = (text: string): boolean => text.length < LONGEST_LABEL && PLACE.test(fold(text));

class PageBuilder {
  readonly page: PagePart[] = [];
  isTooLong = false;
  private parts = this.page;
  private readonly looks: Look[] = [];
  private readonly tables: OpenTable[] = [];
  private readonly budget = { cells: 0 };
  /** The text of each tab, by the id of its panel. */
  private readonly tabs = new Map<string, string>();
  /** The heading that the last panel was given from its tab. */
  private tabHeading?: PagePart;
  private line = {
    text: "",
    pictures: [] as string[],
    isHeading: false,
    isMenu: true,
    isLink: true,
  };

  private get look(): Look {
    return this.looks.at(-1) ?? PLAIN;
  }

  open(name: string, attributes: Attributes): void {
    const isPanel = this.openPanel(name, attributes);
    this.looks.push(lookOf(name, attributes, this.look, isPanel));
    this.isTooLong ||= this.looks.length > LEAFLET_LIMITS.nesting;
    if (this.look.isUnseen) return;
    if (endsLine(name)) this.endLine();
    // Copied from the middle of a table, rows come without one.
    if (name === "table" || (/^t[rdh]$/.test(name) && this.tables.length === 0))
      this.tables.push({ outer: this.parts, rows: [] });
    const rows = this.tables.at(-1)?.rows ?? [];
    if (name === "tr") rows.push([]);
    if (name === "td" || name === "th") {
      if (rows.length === 0) rows.push([]);
      this.parts = [];
      const rowSpan = Number.parseInt(attributes.rowspan ?? "1", 10);
      const columnSpan = Number.parseInt(attributes.colspan ?? "1", 10);
      rows.at(-1)?.push({
        parts: this.parts,
        rowSpan: rowSpan === 0 ? Infinity : Math.max(1, rowSpan || 1),
        columnSpan: Math.min(WIDEST_SPAN, Math.max(1, columnSpan || 1)),
      });
    }
    // A type may be shown by its icon alone.
    if (name === "img" && isGarbageName(attributes.alt ?? "")) {
      this.line.pictures.push(attributes.alt ?? "");
      this.noteLook();
    }
  }

  addText(text: string): void {
    const { isUnseen, isRaised, keepsSpaces, target } = this.look;
    if (isUnseen) return;
    if (target)
      this.tabs.set(target, `${this.tabs.get(target) ?? ""}${text.trim()}`.slice(0, LONGEST_LABEL));
    const spaced = keepsSpaces ? text : text.replace(/[ \t\n\f]+/g, " ");
    // Raised, the 1 of 水¹ is a footnote's mark, and not the first Wednesday.
    this.line.text += isRaised ? spaced.replace(/^[(（]?(\d+)[)）]?$/, " ※$1") : spaced;
    if (/[\p{L}\p{N}]/u.test(text)) this.noteLook();
  }

  close(name: string): void {
    const { isUnseen } = this.look;
    this.looks.pop();
    if (isUnseen) return;
    if (endsLine(name)) this.endLine();
    if (name === "td" || name === "th") this.parts = this.tables.at(-1)?.outer ?? this.page;
    if (name === "table") this.endTable();
  }

  end(): void {
    this.endLine();
    while (this.tables.length > 0) this.endTable();
  }

  /** Whether the element is a tab's panel or a district's section. A panel is headed by its tab. */
  private openPanel(name: string, { id = "", role }: Attributes): boolean {
    const isTab = role === "tabpanel";
    if (this.look.isUnseen || !(isTab || /^(?:div|section|dd)$/.test(name))) return false;
    this.endLine();
    const above = this.parts.at(-1);
    const heading = above && "text" in above && above.role === "heading" ? above.text : "";
    const text = this.tabs.get(id) ?? "";
    if (text && text !== heading && (isTab || isPlace(text))) {
      this.tabHeading = { text, role: "heading" };
      this.parts.push(this.tabHeading);
    }
    return isTab || isPlace(text) || isPlace(heading);
  }

  private noteLook(): void {
    const { line, look } = this;
    line.isHeading ||= look.isHeading;
    line.isMenu &&= look.isMenu;
    line.isLink &&= look.isLink;
  }

  private endLine(): void {
    const { pictures, isHeading, isMenu, isLink } = this.line;
    const written = this.line.text.replace(/^ +/, "").trimEnd();
    const text =
      pictures.length === 0 || mentionsGarbage(written)
        ? written
        : `${written} ${pictures.join("、")}`.trim();
    this.line = { text: "", pictures: [], isHeading: false, isMenu: true, isLink: true };
    if (!text) return;
    const above = this.parts.at(-1);
    const repeatsTab = above && above === this.tabHeading && "text" in above && text === above.text;
    if (repeatsTab) return;
    if (isMenu || (isLink && !isHeading && !statesRule(text)))
      this.parts.push({ text, role: "other_text" });
    else this.parts.push(isHeading ? { text, role: "heading" } : { text });
  }

  private endTable(): void {
    const table = this.tables.pop();
    if (!table) return;
    const { outer, rows } = table;
    this.parts = outer;
    const contents = rows.flat().flatMap(({ parts }) => parts);
    // Older sites set out a whole page as a table.
    const isLayout =
      rows.every((cells) => cells.length <= 1) || contents.some((part) => "rows" in part);
    if (isLayout) {
      for (const part of contents) outer.push(part);
      return;
    }
    const cells = rows.map((row) => row.map((cell) => ({ ...cell, text: textOf(cell) })));
    const grid = filledGrid(cells, this.budget);
    if (grid) outer.push({ rows: grid });
    else this.isTooLong = true;
  }
}

export function partsOfHtml(html: string): PagePart[] | "too_long" {
  const builder = new PageBuilder();
  const parser: Parser = new Parser({
    onopentag: (name, attributes) => {
      builder.open(name, attributes);
      if (builder.isTooLong) parser.pause();
    },
    ontext: (text) => builder.addText(text),
    onclosetag: (name) => builder.close(name),
    onend: () => builder.end(),
  });
  // Windows puts a header of its own before copied HTML.
  parser.end(html.replace(/^Version:[^<]*/, ""));
  return builder.isTooLong ? "too_long" : builder.page;
}
