// Gathers each type's dates from the days of a calendar, and says where the text leaves a doubt.
import { type IsoDate, dayOf, kindsOf, plusDays, weekdayOf } from "@garbage/recurrence";

import { groupBy, unique } from "../../lists";
import { NOT_COLLECTED, OTHER_EVENT, PROSE, isTypeName } from "../wording";
import { type DayWords, dayWordsOf, stemOf, typesIn } from "./day-words";
import type { GridCell } from "./grids";
import type { Key } from "./key";
import { type Types, named } from "./type-names";

export type DatedCell = GridCell & { dates: IsoDate[]; page: number };

export type Day = DatedCell & DayWords;

export type Collections = {
  /** Each type's dates by its name, in the order in which the types first come. */
  types: Map<string, IsoDate[]>;
  days: Day[];
  /** The days of each word that is neither a name nor a notice. */
  otherWords: Map<string, Day[]>;
  /** Days whose words can be read in two ways. */
  unclear: Day[];
};

const weekOfMonth = (date: IsoDate): number => Math.ceil(dayOf(date) / 7);

/** Whether a type's plain days lead one to expect it on this date too. */
function isExpected(date: IsoDate, own: Set<IsoDate>, plainDates: IsoDate[]): boolean {
  const alike = plainDates.filter(
    (other) => weekOfMonth(other) === weekOfMonth(date) && weekdayOf(other) === weekdayOf(date),
  );
  const hasAll = (...distances: number[]): boolean =>
    distances.every((days) => own.has(plusDays(date, days)));
  return (
    alike.filter((other) => own.has(other)).length > 0.7 * alike.length ||
    hasAll(-14, 14, -28) ||
    hasAll(-14, -21)
  );
}

/** A day's other words, when they say just that: not 夏休み, or 窓口休み. */
const CALLED_OFF =
  /^[(（※]?(?:ごみ|収集|回収|[のは])*(?:お?休み?|休止|中止|なし|無し|ありません|しません|[×✕✖])(?:です)?[。)）]?$/;

const isNotice = (text: string): boolean =>
  [NOT_COLLECTED, OTHER_EVENT, PROSE].some((words) => words.test(text));

/** Words beside a name that may take it back: 休み, or 持込のみ. One that names garbage speaks of that alone. */
const reservationsOf = ({ others, banners }: Day): string[] => [
  ...others.filter((text) => isNotice(text) && kindsOf(text).length === 0),
  ...banners.filter((text) => NOT_COLLECTED.test(text)),
];

function otherWordsOf(days: Day[]): Map<string, Day[]> {
  const mentions = days.flatMap((day) => unique(day.others).map((word) => ({ word, day })));
  const byWord = [...groupBy(mentions, ({ word }) => word)].filter(([word]) => !isNotice(word));
  return new Map(byWord.map(([word, own]) => [word, own.map(({ day }) => day)]));
}

/** The words that come on just the days of a type. They describe it, or are collected with it. */
export function wordsBeside(dates: IsoDate[], { days, otherWords }: Collections): string[] {
  const own = days.filter((day) => day.dates.some((date) => dates.includes(date)));
  return [...otherWords]
    .filter(([, found]) => found.length === own.length && found.every((day) => own.includes(day)))
    .map(([word]) => word);
}

export function collectionsOf(cells: DatedCell[], key: Key): Collections {
  const wholeNames = [
    ...key.names,
    ...unique(cells.flatMap(({ texts }) => texts)).filter(isTypeName),
  ];
  const days = [...groupBy(cells, ({ texts }) => texts.join("\n")).values()].flatMap((alike) => {
    const words = dayWordsOf(alike[0]?.texts ?? [], wholeNames, key);
    return alike.map((cell) => ({ ...cell, ...words }));
  });
  const written = new Set(days.flatMap(({ names }) => names));
  const namesOf = (day: Day): string[] => day.names.flatMap((name) => typesIn(name, written));
  const isPlain = (day: Day): boolean => day.dates.length === 1 && reservationsOf(day).length === 0;

  const types: Types = new Map();
  function add(name: string, dates: IsoDate[]): void {
    const type = types.get(stemOf(name)) ?? { spellings: [], dates: new Set() };
    types.set(stemOf(name), type);
    type.spellings.push(name);
    for (const date of dates) type.dates.add(date);
  }
  for (const day of days.filter(isPlain)) for (const name of namesOf(day)) add(name, day.dates);

  const plainDates = days.filter(isPlain).flatMap(({ dates }) => dates);
  const unclear = new Set<Day>();
  for (const day of days.filter((own) => !isPlain(own))) {
    const names = namesOf(day);
    const reservation = reservationsOf(day).join("");
    if (CALLED_OFF.test(day.others.join(""))) {
      // With two names or two days, it does not say which is off.
      if (names.length * day.dates.length > 1) unclear.add(day);
      continue;
    }
    for (const [name, mentions] of groupBy(names, String)) {
      const own = types.get(stemOf(name))?.dates;
      // 粗大ごみ that comes only with 持込 is never collected.
      if (!own && OTHER_EVENT.test(reservation)) continue;
      const isForEach = mentions.length === 2 && day.dates.length === 2;
      const dates = day.dates.filter(
        (date) => isForEach || (own && isExpected(date, own, plainDates)),
      );
      if (dates.length > 0) add(name, dates);
      if (dates.length === 0 || NOT_COLLECTED.test(reservation)) unclear.add(day);
    }
  }
  return {
    types: named(types, written, key),
    days,
    otherWords: otherWordsOf(days),
    unclear: [...unclear],
  };
}
