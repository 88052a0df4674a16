import { type Sheet, emptySheet, withShared } from "../entry";
import type { DateContext } from "../grammar/date-context";
import { fold } from "../grammar/tokenize";
import type { Problem } from "../leaflet";
import { unique } from "../lists";
import { problemAt } from "../problem";
import { readLines } from "../text/read-text";
import { NO_COLLECTION } from "../vocabulary";
import type { Layout } from "./layout";
import { type Row, asLine } from "./rows";

/** `body` holds the grid's rows, and `strays` its titles and notices. */
export type Table = Layout & { body: Row[]; strays: Row[]; context: DateContext };

export const districtNameOf = ({ cells }: Row, { districtColumns }: Table): string =>
  districtColumns
    .map((column) => cells[column])
    .filter(Boolean)
    .join(" ");

/** "Cans are not collected on holidays" gives no days because the grid does, and is no type on request. */
const aboutTheGrid = (problem: Problem): Problem =>
  problem.code === "no_rule" && NO_COLLECTION.test(fold(problem.text))
    ? problemAt(problem, "unreadable")
    : problem;

/** What the lines around the grid say, for all districts. A type among them belongs to none. */
export function sharedSheet({ strays, context, firstBodyLine }: Table): Sheet {
  const sheets = readLines(strays.map(asLine), context);
  const [shared = emptySheet("", "list")] = sheets;
  const lost = sheets.flatMap(({ entries }) =>
    entries.map(({ source }) => problemAt(source, "ambiguous")),
  );
  const isTitle = ({ line, code }: Problem): boolean =>
    line < firstBodyLine && code === "other_text";
  const problems = [
    ...unique(sheets.flatMap((sheet) => sheet.problems)).filter((problem) => !isTitle(problem)),
    ...lost,
  ];
  return { ...shared, name: "", entries: [], problems: problems.map(aboutTheGrid) };
}

export const sharedBy = (sheets: Sheet[], shared: Sheet): Sheet[] =>
  sheets.length > 0 ? sheets.map((sheet) => withShared(sheet, shared)) : [shared];
