// Chooses the largest text that keeps a month on one page. Lengths are in points.
// It is worked out here because Android runs no script in a page that it prints.
import { textWidth } from "@/components/ui/word-breaks";

import { shareHeight } from "../grid-layout";
import { breaksWord, cutTo, sum, wrapName } from "../name-lines";

/** A little less than A4 within margins of 10 mm. */
export const PAGE = { width: 538, height: 770, title: 44, weekdays: 20, key: 26 };
export const DAY = { head: 23, padding: 2 };
export const WARNING = { size: 10, line: 15 };
/** In em. */
export const TEXT = { line: 1.2, gap: 0.2, mark: 0.95, noteLine: 1.3, noteGap: 0.25 };

const ROOM = PAGE.height - PAGE.title - PAGE.weekdays - PAGE.key;
const DAY_WIDTH = PAGE.width / 7 - 2 * DAY.padding - 1;
const [LARGEST, SMALLEST] = [12, 6];
const SIZES = [LARGEST, 11, 10, 9, 8, 7, SMALLEST];
/** A day that needs no more than this for the largest names never has to give way. */
const LIGHT_DAY = 56;
/** Notes get small before they take more than `easy`, and are never given less than `least`. */
const NOTES_HEIGHT = { least: 110, easy: 150, most: 300 };

/** Latin letters differ from one typeface to the next, and are wider in bold. */
const slackOf = (text: string): number => (/[a-z]/i.test(text) ? 1.1 : 1);

export type FittedNames = { size: number; lines: string[][]; height: number; isTidy: boolean };

type Wrapped = { lines: string[]; isTidy: boolean };

function wrapAt(name: string, size: number): Wrapped {
  const width = (DAY_WIDTH / size - TEXT.mark) / slackOf(name);
  const lines = wrapName(name, width);
  // A size smaller is better than a name in pieces.
  return { lines, isTidy: !breaksWord(name, width) && (size <= 9 || lines.length <= 2) };
}

function namesAt(names: Wrapped[], size: number): FittedNames {
  const lines = names.map((name) => name.lines);
  const height = (lines.flat().length * TEXT.line + names.length * TEXT.gap) * size;
  const isTidy = names.every((name) => name.isTidy);
  return { size, lines, height: DAY.head + height + DAY.padding, isTidy };
}

/** Gives a day's names at each size, largest first. A name is wrapped once, not on each of its days. */
function choicesAmong(types: Noted[]): (names: string[]) => FittedNames[] {
  const sizes = SIZES.map((size) => ({
    size,
    wrapped: new Map(types.map(({ name }) => [name, wrapAt(name, size)])),
  }));
  return (names) =>
    sizes.map(({ size, wrapped }) =>
      namesAt(
        names.flatMap((name) => wrapped.get(name) ?? []),
        size,
      ),
    );
}

function heightAt(choices: FittedNames[], size: number): number {
  const light = choices.find(({ isTidy, height }) => isTidy && height <= LIGHT_DAY);
  return Math.max(light?.height ?? 0, choices.find((choice) => choice.size === size)?.height ?? 0);
}

function bestWithin(choices: FittedNames[], height: number): FittedNames | undefined {
  const fitting = choices.filter((choice) => choice.height <= height);
  return fitting.find(({ isTidy }) => isTidy) ?? fitting[0];
}

type Noted = { name: string; note?: string };

/** `isRunOn`: the notes follow one another in one paragraph. */
type FittedNotes = { size: number; height: number; isRunOn: boolean; types: Noted[] };

/** A line of running text seldom ends flush. */
const RAGGED = 1.04;

type Entry = Noted & { width: number };

function entryOf(name: string, note: string | undefined): Entry {
  const text = name + (note ?? "");
  return { name, note, width: textWidth(text) * slackOf(text) * RAGGED + TEXT.mark + 1.5 };
}

function notesAt(types: Entry[], size: number, isRunOn = false): FittedNotes {
  const line = PAGE.width / size;
  const noted = types.filter(({ note }) => note).map(({ width }) => width);
  const paragraphs = isRunOn ? [sum(noted)] : noted;
  let [lines, left] = [sum(paragraphs.map((width) => Math.ceil(width / line))), 0];
  // Types without a note share lines.
  for (const { width } of types.filter(({ note }) => !note)) {
    if (width > left) [lines, left] = [lines + 1, line];
    left -= width;
  }
  const height = (lines * TEXT.noteLine + (paragraphs.length + 1) * TEXT.noteGap) * size;
  return { size, height, isRunOn, types };
}

/** Notes are whole unless there are more of them than the smallest text can hold. */
function fitNotes(types: Noted[], room: number): FittedNotes {
  const whole = types.map(({ name, note }) => entryOf(name, note?.replace(/\s+/g, " ")));
  const cut = (width: number): FittedNotes => {
    const short = whole.map(({ name, note }) =>
      entryOf(name, note && textWidth(note) > width ? cutTo(note, width) : note),
    );
    return notesAt(short, SMALLEST, true);
  };
  const fits = ({ size, height }: FittedNotes): boolean =>
    height <= Math.min(room, size > 8 ? NOTES_HEIGHT.easy : NOTES_HEIGHT.most);
  return (
    [...SIZES.map((size) => notesAt(whole, size)), notesAt(whole, SMALLEST, true)].find(fits) ??
    [150, 100, 60, 30].map(cut).find(fits) ??
    cut(10)
  );
}

function warningHeight(warning: string): number {
  const widthOf = (line: string): number => textWidth(line) * slackOf(line) * RAGGED * WARNING.size;
  return (
    sum(warning.split("\n").map((line) => Math.ceil(widthOf(line) / PAGE.width))) * WARNING.line
  );
}

export type FittedPage = {
  notes: FittedNotes;
  /** A day has no names when not even the smallest size fits. It then shows marks alone. */
  weeks: { height: number; days: (FittedNames | undefined)[] }[];
};

/** `names` holds each day's, week by week. The names in the days come before the notes. */
export function fitPage(names: string[][][], types: Noted[], warning: string): FittedPage {
  const room = ROOM - warningHeight(warning);
  const choicesFor = choicesAmong(types);
  const weeks = names.map((week) => week.map(choicesFor));
  const needsAt = (size: number): number[] =>
    weeks.map((week) => Math.max(...week.map((choices) => heightAt(choices, size))));
  const notes = fitNotes(types, Math.max(NOTES_HEIGHT.least, room - sum(needsAt(SMALLEST))));
  const grid = room - notes.height;
  const size = SIZES.find((candidate) => sum(needsAt(candidate)) <= grid) ?? SMALLEST;
  return {
    notes,
    weeks: shareHeight(needsAt(size), grid, DAY.head + DAY.padding).map((height, row) => ({
      height,
      days: (weeks[row] ?? []).map((choices) => bestWithin(choices, height)),
    })),
  };
}
