// A month grid that was copied as text has lost its columns, so no name can be put on a day.
import { mentionsGarbage } from "../evidence";
import { has } from "../grammar/shape";
import { type Token, isCore, isKind, tokenize } from "../grammar/tokenize";
import { tidy } from "../names";
import type { Line } from "./line";

/** So many days in a row are a grid. Fewer are one only with garbage among them. */
const MOST_OF_A_MONTH = 20;
const FEWEST_DAYS = 5;
/** Lines of names and notices between two days. */
const LONGEST_GAP = 12;

type Run = { first: number; last: number; steps: number; bare: number; day: number };

const isWeekdayRow = (tokens: Token[]): boolean =>
  tokens.length > 0 && tokens.every((token) => isKind(token, "weekday", "letter", "month"));

const areDays = (tokens: Token[]): boolean =>
  tokens.length > 0 &&
  tokens.every(({ kind, values: [day = 0] }) => kind === "number" && day <= 31);

/** Stretches of lines whose numbers count up, with no rule among them. */
function runsOf(rows: Token[][]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (const [at, tokens] of rows.entries()) {
    const core = tokens.filter(isCore);
    if (has(core, "weekday", "letter", "ordinal") || at - (run?.last ?? at) > LONGEST_GAP)
      run = undefined;
    if (
      !isKind(tokens[0], "number", "day") ||
      !core.every((own) => isKind(own, "number", "day", "holiday"))
    )
      continue;
    for (const {
      values: [day = 0],
    } of core) {
      if (day < 1 || day > 31) continue;
      if (!run || (run.steps === 0 && day !== run.day + 1 && day !== run.day + 7))
        runs.push((run = { first: at, last: at, steps: 0, bare: 0, day }));
      // Copied by columns, the days are a week apart.
      if (day === run.day + 1 || day === run.day + 7) run.steps += 1;
      if (core.length === tokens.length) run.bare += 1;
      run.day = day;
      run.last = at;
    }
  }
  return runs.filter(({ steps, bare }) => steps + 1 >= FEWEST_DAYS && bare > 1);
}

/** Each grid, with the month and the weekdays above it, becomes one line that is reported. */
export function withoutMonthGrids(lines: Line[]): Line[] {
  const rows = lines.map(({ text, cells, role }) =>
    cells || role === "other_text" ? [] : tokenize(tidy(text.slice(0, 200))),
  );
  const kept: (Line | undefined)[] = [...lines];
  for (const { first, last, steps } of runsOf(rows)) {
    const isName = (at: number): boolean =>
      mentionsGarbage(lines[at]?.text ?? "") &&
      !rows[at]?.some(isCore) &&
      !rows[at + 1]?.some(isCore);
    const end = isName(last + 1) ? last + 2 : last + 1;
    const hasGarbage = lines.slice(first, end).some(({ text }) => mentionsGarbage(text));
    if (steps < MOST_OF_A_MONTH && !hasGarbage) continue;
    let start = first;
    while (kept[start - 1] && isWeekdayRow(rows[start - 1] ?? [])) start -= 1;
    const text = lines
      .slice(start, end)
      .map((own) => tidy(own.text))
      .join(" ");
    kept.fill(undefined, start, end);
    kept[start] = { line: lines[start]?.line ?? 1, text, role: "calendar_not_read" };
  }
  // A table of months has no such order, and leaves its days scattered over the lines.
  const scattered = [...rows.keys()].filter((at) => kept[at] && areDays(rows[at] ?? []));
  if (scattered.length >= MOST_OF_A_MONTH)
    for (const at of scattered) kept[at] = { ...(lines[at] as Line), role: "calendar_not_read" };
  return kept.filter((line) => line !== undefined);
}
