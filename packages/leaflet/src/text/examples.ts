// Between a type's name and its days, leaflets list what belongs to it, and give advice.
import { isGarbageName } from "../evidence";
import { fold } from "../grammar/tokenize";
import { SENTENCE } from "../vocabulary";
import { type Item, hasClause } from "./items";
import type { Line } from "./line";

export const isHeading = ({ role, text }: Line): boolean =>
  role === "heading" || /^\s*[【■◆●▼<＜[]/.test(text);

const isList = (text: string): boolean =>
  /[、,]|・.+・|(?:など|等|etc\.?)$|^(?:例|e\.g)/.test(fold(text).replace(/\([^()]*\)/g, ""));

function awaitsDays(item: Item): boolean {
  if (item.is === "name") return isGarbageName(item.name);
  return (
    item.is === "rule" &&
    !hasClause(item.clauses, "pattern", "dates", "problem") &&
    item.says !== "exceptions" &&
    isGarbageName(item.name)
  );
}

/** Marks those lines as advice, so that the days go to the name above them. */
export function withExamplesAside(items: Item[]): Item[] {
  let named: Line | undefined;
  return items.map((item): Item => {
    const { source, context } = item;
    if (item.is === "advice") return item;
    if (named && !isHeading(source)) {
      const isOther = item.is === "problem" && item.code === "other_text";
      const isExamples =
        (item.is === "name" || isOther) &&
        isList(source.text) &&
        (isHeading(named) || !isList(named.text));
      const isAdvice = isOther && isHeading(named) && SENTENCE.test(fold(source.text));
      if (isExamples || isAdvice) return { is: "advice", source, context };
    }
    named = awaitsDays(item) ? source : undefined;
    return item;
  });
}
