import { isGarbageName } from "../evidence";
import type { Item } from "./items";

const isBareRule = (item: Item): boolean =>
  item.is === "rule" && !item.name && item.says === "days";
const isGarbage = (item: Item | undefined): boolean =>
  item?.is === "name" && isGarbageName(item.name);

/**
 * A name stands on the line above its rule. But lines that start with a rule and end with a name go
 * the other way, as under a heading for each weekday, and there each name takes the rule above it.
 */
export function withRulesAbove(items: Item[]): Item[] {
  const bare = items.filter((item) => item.is === "name" || isBareRule(item));
  const firstRule = bare.findIndex(isBareRule);
  const hasInline = items.some((item) => item.is === "rule" && item.name && item.says === "days");
  const titles = bare.slice(0, firstRule);
  const opensWithRule =
    firstRule >= 0 &&
    titles.every((item) => !isGarbage(item) || (item.is === "name" && item.mayBeTitle));
  if (
    hasInline ||
    !opensWithRule ||
    !(titles.length > 0 ? isGarbage(bare.at(-1)) : bare.at(-1)?.is === "name")
  )
    return items;

  let above: Item | undefined;
  return items.flatMap((item, at): Item[] => {
    if (isBareRule(item)) {
      const isFollowed = items[at + 1]?.is === "name";
      // Of two rules in a row, neither is sure to be the whole rule of the names below.
      above =
        isFollowed && !(items[at - 1] && isBareRule(items[at - 1] as Item)) ? item : undefined;
      return above ? [] : [{ ...item, is: "problem", code: "no_name" }];
    }
    if (item.is !== "name") above = undefined;
    if (item.is !== "name" || above?.is !== "rule") return [item];
    return [
      {
        ...above,
        name: item.name,
        isNameLast: true,
        source: { line: item.source.line, text: `${above.rule} ${item.name}` },
      },
    ];
  });
}
