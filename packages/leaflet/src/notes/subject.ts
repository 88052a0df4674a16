// Finds the types that a note is about: by their mark, by their name, or by where the note stands.
import { type Rule, kindOf, kindsOf } from "@garbage/recurrence";

import type { Entry } from "../entry";
import { isGarbageName, namesOneKind } from "../evidence";
import { fold } from "../grammar/tokenize";
import { unique } from "../lists";
import { nameKey } from "../names";
import { weekdaysOfRule } from "../rules";
import { NAME_ENDING } from "../vocabulary";
import { dividesHolidays } from "./wording";

/** `words` is what the note says of the types. Unless it `isSure`, it may mean only some of them. */
export type Subject = { about: Entry[]; words: string; isSure: boolean };

const FIFTH_WEEKDAY = /^第5([日月火水木金土])曜.*(?:収集|回収)/;
const SAME_AS = [
  /^(?:可燃|燃(?:える|やす|やせる))(?:ごみ|物)?$/,
  /^(?:不燃|燃(?:え|やさ|やせ)ない)(?:ごみ|物)?$/,
];

const withoutGarbage = (name: string): string => nameKey(name).replace(/(?<=.)(?:ごみ|物|類)$/, "");

function called(name: string, entries: Entry[]): Entry[] {
  const synonyms = SAME_AS.find((names) => names.test(nameKey(name)));
  return entries.filter(
    (own) => withoutGarbage(own.name) === withoutGarbage(name) || synonyms?.test(nameKey(own.name)),
  );
}

/** The types of a list such as 缶と古紙. It `isSure` if each of its names is a type. */
export function listedIn(list: string, entries: Entry[]): Omit<Subject, "words"> {
  const whole = called(list, entries);
  const found =
    whole.length > 0
      ? [whole]
      : list.split(/[・、と,]|及び|および| and /).map((name) => called(name, entries));
  return { about: unique(found.flat()), isSure: found.every((own) => own.length > 0) };
}

/** The types that carry the note's mark: ※1, or ※ alone at the end of a cell. */
export function markedFor(mark: string, words: string, entries: Entry[]): Subject | undefined {
  const about = entries.filter(({ notes, source }) =>
    mark === "※"
      ? source.text.endsWith(mark) && !namesOneKind(words)
      : notes.some((note) => fold(note) === mark),
  );
  return about.length > 0 ? { about, words, isSure: true } : undefined;
}

const NOT_RECYCLED = /燃|生ごみ|粗大|埋|有害|危険|burn|bulky/i;

/** Every type that a sentence may be about, when its wording is none that is known. */
function mentionedIn(words: string, entries: Entry[]): Entry[] {
  // 可燃ごみ以外は… and …は可燃ごみのみ speak of the types that they do not name.
  const singledOut = words.split(/以外|を除|のみ|だけ/).slice(0, -1);
  if (dividesHolidays(words) || singledOut.some((before) => NAME_ENDING.test(before)))
    return entries;
  const kinds = namesOneKind(words) ? kindsOf(words) : [];
  const namesGroup =
    kinds.includes("recyclables") && !entries.some(({ name }) => kindOf(name) === "recyclables");
  return entries.filter(({ name }) => {
    if (namesGroup && !NOT_RECYCLED.test(name)) return true;
    const own = kindsOf(name);
    return own.length > 0
      ? own.some((kind) => kinds.includes(kind))
      : nameKey(words).includes(nameKey(name));
  });
}

/** Where a list of types may stand: 缶は…, 10月から、缶の収集日が…, 5月5日の缶は…. */
const NAMED = [
  /^()(.{1,40}?)(?:の(?:収集|回収)曜?日?)?[はが:]、?(.+)/,
  /^(.+?(?:から|より|以降は?|[\d日月)]に?は))、?(.{1,40}?)(?:の(?:収集|回収)曜?日[はがを]|[はがを]|の(?=(?:特別|臨時)?[収回]))、?(.+)/,
  /^(.+?[日)])の(.{1,40}?)(?:の(?:収集|回収))?(は.+)/,
];

export function namedIn(words: string, entries: Entry[]): Subject | undefined {
  const [, letter] = FIFTH_WEEKDAY.exec(words) ?? [];
  if (letter && !namesOneKind(words)) {
    const weekday = "日月火水木金土".indexOf(letter);
    const about = entries.filter(({ rules }) => rules.flatMap(weekdaysOfRule).includes(weekday));
    // Of several types on that weekday, it may mean any one.
    return about.length === 1 ? { about, words, isSure: true } : undefined;
  }
  for (const shape of NAMED) {
    const [, before = "", list = "", after = ""] = shape.exec(words) ?? [];
    const { about, isSure } = listedIn(list, entries);
    if (about.length === 0 || namesOneKind(`${before} ${after}`)) continue;
    if (isSure || list.split(/[・、と]/).every(isGarbageName))
      return { about, words: before + after, isSure: true };
  }
  const about = mentionedIn(words, entries);
  return about.length > 0 ? { about, words, isSure: false } : undefined;
}

const shapeOf = (rules: Rule[]): string =>
  rules.map((rule) => `${rule.kind} ${weekdaysOfRule(rule).length}`).join();

/**
 * A note that names no type is about the one above it, if another follows. Below them all, it may as
 * well be about any type whose days are like its `rules`.
 */
export function placedAt(line: number, rules: Rule[], entries: Entry[]): Omit<Subject, "words"> {
  const lines = entries.map(({ source }) => source.line);
  const nearest = Math.max(...lines.filter((own) => own < line));
  const onNearest = entries.filter(({ source }) => source.line === nearest);
  const above = onNearest.length === 1 ? onNearest : [];
  if (above.length > 0 && lines.some((own) => own > line)) return { about: above, isSure: true };
  const alike = entries.filter(
    (entry) => rules.length > 0 && shapeOf(entry.rules) === shapeOf(rules),
  );
  const about = alike.length > 0 ? unique([...alike, ...above]) : entries;
  return { about, isSure: about.length === 1 };
}
