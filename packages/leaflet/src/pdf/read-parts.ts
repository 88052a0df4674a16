// Reads a file that has no readable month grids, from its tables and its lines of text.
import { type Sheet, emptySheet } from "../entry";
import { type PagePart, readPage } from "../page/read-page";
import { problemAt } from "../problem";
import type { Page } from "./page";
import { layoutOf } from "./table/layout";
import { RULE_PART, isTypeName } from "./wording";

/** A table that goes on in the next column or on the next page may not repeat its header. */
function withHeadersRepeated(parts: PagePart[]): PagePart[] {
  const joined: PagePart[] = [];
  for (const part of parts) {
    const previous = joined.findLast((own) => "rows" in own);
    const first = "rows" in part ? part.rows[0] : undefined;
    const header = previous?.rows[0];
    const lacksHeader =
      first &&
      first.length === header?.length &&
      header.some(isTypeName) &&
      !first.some(isTypeName);
    joined.push(lacksHeader && "rows" in part ? { ...part, rows: [header, ...part.rows] } : part);
  }
  return joined;
}

/** On a printed page, a place in the layout is too little evidence that a word is a type. */
function withKnownTypesOnly(sheet: Sheet): Sheet {
  const unknown = sheet.entries.filter(({ name }) => !isTypeName(name));
  return {
    ...sheet,
    entries: sheet.entries.filter((entry) => !unknown.includes(entry)),
    // The page itself is shown, so its advice and addresses need no listing.
    problems: [
      ...sheet.problems.filter(({ code }) => code !== "other_text"),
      ...unknown.map(({ source }) => problemAt(source, "unreadable")),
    ],
  };
}

export const notRead = (page: number): Sheet => ({
  ...emptySheet("", "list"),
  problems: [problemAt({ line: page, text: "" }, "calendar_not_read")],
});

/** Days that were seen and given to no type. */
const loosePartsOf = ({ problems }: Sheet): number =>
  problems.filter(({ code }) =>
    ["no_name", "unknown_name", "ambiguous", "unreadable", "repeated_name", "uneven_row"].includes(
      code,
    ),
  ).length;

/** A stray line with pieces of several rules is the rest of a table's wrapped cells. */
const isMiscut = ({ problems }: Sheet): boolean =>
  problems.some(
    ({ code, text }) =>
      code === "unknown_name" && text.split(" ").filter((word) => RULE_PART.test(word)).length > 2,
  );

export function readParts(pages: Page[], today: string): Sheet[] {
  const layouts = pages.map(layoutOf);
  const read = readPage(withHeadersRepeated(layouts.flatMap(({ parts }) => parts)), today);
  const sheets = typeof read === "string" ? [] : read.map(withKnownTypesOnly);
  // Many districts come from a table, whose structure vouches for them. Fewer may be chance.
  const isTable = sheets.filter(({ entries }) => entries.length > 1).length > 2;
  if (!isTable && !sheets.some((sheet) => 2 * sheet.entries.length > loosePartsOf(sheet)))
    return [notRead(1)];

  const withCalendar = pages.find(
    (page) =>
      page.grids.length > (isTable ? 1 : 0) ||
      (!isTable && (page.hasUnreadGrid || page.isMostlyDrawn)),
  );
  const tangled = pages.find(
    (_, at) => layouts[at]?.hasBrokenTable || (!isTable && layouts[at]?.isTangled),
  );
  const hasMiscutColumns = sheets.some(isMiscut);
  return sheets.map((sheet) => {
    const doubted =
      withCalendar ??
      tangled ??
      (hasMiscutColumns || (!isTable && loosePartsOf(sheet) > 0) ? pages[0] : undefined);
    const others = sheet.problems.filter(({ code }) => code !== "calendar_not_read");
    return doubted
      ? { ...sheet, problems: [...notRead(doubted.number).problems, ...others] }
      : sheet;
  });
}
