// A page as tables and lines of text, in reading order.
import type { PagePart } from "../../page/read-page";
import type { Page } from "../page";
import { phrasesOf } from "../phrases";
import { NOT_COLLECTED } from "../wording";
import { ruledTablesOf } from "./cells";
import { isMisruled, partsOfTable } from "./ruled";
import { partsOfLooseText } from "./unruled";

type Layout = { parts: PagePart[]; isTangled: boolean; hasBrokenTable: boolean };

/** A telephone number, or the date of issue. */
const IMPRINT = /問い?合わ?せ|[☎℡]|\bTEL\b|^(?:令和)?[\d ]+年[\d ]+月[\d ]+日$/i;

/** An imprint that happens to stand above a table is not its heading. */
function withRole(part: PagePart): PagePart {
  const isImprint = "text" in part && IMPRINT.test(part.text) && !NOT_COLLECTED.test(part.text);
  return isImprint ? { ...part, role: "other_text" } : part;
}

export function layoutOf({ number, characters, ruling }: Page): Layout {
  const tables = ruledTablesOf(characters, ruling);
  const inTables = new Set(tables.flat().flatMap((cell) => cell.characters));
  const loose = partsOfLooseText(
    phrasesOf(
      characters.filter((character) => !inTables.has(character)),
      ruling,
    ),
  );
  const placed = [...tables.flatMap((cells) => partsOfTable(cells, ruling.slack)), ...loose.parts];
  const parts = placed
    .sort((a, b) => (Math.abs(a.top - b.top) > ruling.slack ? a.top - b.top : a.left - b.left))
    .map(({ part }) => ({ ...withRole(part), line: number }));
  return {
    parts,
    isTangled: loose.isTangled,
    hasBrokenTable: loose.hasWrappedCell || tables.some(isMisruled),
  };
}
