// Settles which of the names in a calendar's days are types of their own, and what each is called.
import { type IsoDate, kindOf } from "@garbage/recurrence";

import { groupBy, sorted, unique } from "../../lists";
import { least } from "../box";
import { stemOf, typesIn } from "./day-words";
import { type Key, spelledOut } from "./key";

/** By the stem of its name. `spellings` has one entry for each day. */
export type Types = Map<string, { spellings: string[]; dates: Set<IsoDate> }>;

type NamedType = [name: string, dates: IsoDate[]];

const isEnglish = (name: string): boolean => /^[ -~]+$/.test(name) && name !== "PET";

const isTranslation = ([name, dates]: NamedType, all: NamedType[]): boolean =>
  isEnglish(name) && all.some(([other, own]) => !isEnglish(other) && own.join() === dates.join());

/** 資源 over 缶 on some days and over 古紙 on the rest only heads them. */
function isHeading([name, dates]: NamedType, all: NamedType[]): boolean {
  const under = all.filter(
    ([, own]) => own.length < dates.length && own.every((date) => dates.includes(date)),
  );
  return (
    kindOf(name) === "recyclables" &&
    under.every(([other]) => kindOf(other) !== "nonBurnable") &&
    unique(under.flatMap(([, own]) => own)).length === dates.length
  );
}

/** `written` holds the names as the days have them. Those that never part, as 金属・粗大, stay one. */
export function named(types: Types, written: Set<string>, key: Key): Map<string, IsoDate[]> {
  const datesOf = (name: string): IsoDate[] => sorted(types.get(stemOf(name))?.dates ?? []);
  const together = [...written].filter((name) => {
    const parts = typesIn(name, written);
    return (
      unique(parts).length > 1 && unique(parts.map((part) => datesOf(part).join())).length === 1
    );
  });
  const all = Array.from(types, ([stem, { spellings }]): NamedType => {
    const usual = least(groupBy(spellings, String).values(), ({ length }) => -length)?.[0] ?? stem;
    return [
      together.find((name) => typesIn(name, written).map(stemOf).includes(stem)) ?? usual,
      datesOf(usual),
    ];
  });
  const own = all.filter((type) => !isTranslation(type, all) && !isHeading(type, all));
  return new Map(
    own.map(([short, dates]) => {
      const long = spelledOut(short, key);
      const isTaken = own.some(([other]) => other !== short && spelledOut(other, key) === long);
      return [isTaken ? short : long, dates];
    }),
  );
}
