// What the text around the grids says about the words in their days.
import { kindsOf } from "@garbage/recurrence";

import { unique } from "../../lists";
import { bareName } from "../../names";
import { areOnOneLine, least } from "../box";
import { type Text, spaceBetween } from "../text";
import { isTypeName } from "../wording";

export type Key = {
  /** The names that stand alone on the page, the largest print first. */
  names: string[];
  /** The name that a sign or a short form stands for, if the page leaves no doubt. */
  explain: (sign: string) => string | undefined;
};

/** Japanese letters only, ending as a name does. */
const WHOLE_NAME = /^[ぁ-ヺー一-龠・]*(?:ごみ|ゴミ|資源|類|物|ボトル|チック|包装)$/;
const LEADER = /^(?:印?は|[\s…‥・:：=＝→.-])+/;

/** 金・ガ for 金物・ガラス類, or プラ for プラスチック製容器包装. */
function shortens(short: string, name: string): boolean {
  const parts = name.split("・");
  const shortParts = short.split("・");
  return (
    parts.length === shortParts.length &&
    shortParts.every((part, at) => parts[at]?.startsWith(part))
  );
}

const kindsIn = (name: string): string => kindsOf(name).join();

/** The whole name, if the page has one for the same kind of garbage. */
export const spelledOut = (short: string, { names }: Key): string =>
  names.find((name) => shortens(short, name) && kindsIn(name) === kindsIn(short)) ?? short;

/** What follows the sign wherever it opens a phrase: ●…可燃ごみ. */
function textsAfter(sign: string, phrases: Text[]): string[] {
  return phrases.flatMap((phrase) => {
    if (!phrase.text.startsWith(sign)) return [];
    const rest = phrase.text.slice(sign.length);
    if (/\p{L}$/u.test(sign) && /^\p{L}/u.test(rest)) return [];
    const beside = phrases.filter(
      (other) =>
        other.left > phrase.left && areOnOneLine(phrase, other) && spaceBetween(phrase, other) < 4,
    );
    const texts = [rest, least(beside, ({ left }) => left)?.text ?? ""];
    return texts.map((text) => text.replace(LEADER, "").split(/[ (（]/)[0]).find(Boolean) ?? [];
  });
}

export function keyOf(pages: Text[][]): Key {
  const names = unique(
    pages
      .flat()
      .sort((a, b) => b.size - a.size)
      .map(({ text }) => bareName(text))
      .filter((text) => WHOLE_NAME.test(text) && isTypeName(text)),
  );
  const explained = new Map<string, string | undefined>();
  function explain(sign: string): string | undefined {
    const keyed = unique(pages.flatMap((phrases) => textsAfter(sign, phrases))).filter(isTypeName);
    // One sign with several names is told apart by its colour, or is a mere bullet.
    if (keyed.length > 0) return keyed.length === 1 ? keyed[0] : undefined;
    const longer = names.filter((name) => shortens(sign, name));
    return unique(longer.map(kindsIn)).length === 1 ? longer[0] : undefined;
  }
  return {
    names,
    explain(sign) {
      if (!explained.has(sign)) explained.set(sign, explain(sign));
      return explained.get(sign);
    },
  };
}
