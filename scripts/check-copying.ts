// npx tsx scripts/check-copying.ts FOLDER: counts the taps with which a simulated resident copies each
// type of the calendars in FOLDER/expected.json. It fails unless each type ends with exactly its days.
// The file is { "calendars": [Calendar] }, with `dates` like { "Cans": "2026-04-08 2026-04-22" }.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { occurrencesBetween } from "@garbage/recurrence";

import { HOLIDAY_DATES } from "../backend/src/services/holidays";
import { type CopiedType, type Paper, copyPaper } from "../packages/patterns/test/resident";
import { median, report } from "./bench/report";

type Calendar = { file: string; from: string; to: string; dates: Record<string, string> };

const folder = process.argv[2];
if (!folder) throw new Error("Name the folder that holds expected.json");
const calendars: Calendar[] = JSON.parse(
  readFileSync(join(folder, "expected.json"), "utf8"),
).calendars;

function copyExactly(paper: Paper): CopiedType[] {
  const types = copyPaper(paper, HOLIDAY_DATES);
  for (const type of types) {
    const dates = occurrencesBetween(type, paper.year.from, paper.year.to, HOLIDAY_DATES);
    if (dates.join() !== paper.datesByName[type.name]?.join()) {
      throw new Error(`${type.name} ended with wrong days`);
    }
  }
  return types;
}

const together: CopiedType[] = [];
const alone: CopiedType[] = [];
for (const { file, from, to, dates } of calendars) {
  const year = { from, to };
  const lists = Object.entries(dates).map(([name, list]) => [name, list.split(" ")] as const);
  const types = copyExactly({ year, datesByName: Object.fromEntries(lists) });
  for (const { name, taps } of types)
    console.log(`${file} ${name}, ${taps.length}: ${taps.join(" ")}`);
  together.push(...types);
  alone.push(
    ...lists.flatMap(([name, list]) => copyExactly({ year, datesByName: { [name]: list } })),
  );
}

function rowOf(types: CopiedType[]): Record<string, number> {
  const counts = types.map(({ taps }) => taps.length);
  return { types: types.length, median: median(counts), worst: Math.max(...counts) };
}

report("Taps on days and offers, for each type. All ended with exactly the right days", {
  "one after another": rowOf(together),
  "each in an empty household": rowOf(alone),
});
