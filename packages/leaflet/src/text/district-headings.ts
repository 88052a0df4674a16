// A heading such as 北野 does not look like a place. It is one if the same type starts again under each.
import { isGarbageName } from "../evidence";
import { groupBy, unique } from "../lists";
import { nameKey } from "../names";
import { isHeading } from "./examples";
import type { Item } from "./items";

function typeNamedBy(item: Item | undefined): string | undefined {
  const isType = (item?.is === "name" || item?.is === "rule") && isGarbageName(item.name);
  return isType ? nameKey(item.name) : undefined;
}

const givesDays = (item: Item): boolean => item.is === "rule" && item.says === "days";

export function withDistrictHeadings(items: Item[]): Item[] {
  const headings = items.flatMap((item, at) => {
    if (item.is !== "name" || !isHeading(item.source) || typeNamedBy(item)) return [];
    const type = typeNamedBy(items[at + 1]);
    return type && items.slice(at + 1, at + 3).some(givesDays) ? { item, type } : [];
  });
  const places = new Set<Item>(
    [...groupBy(headings, ({ type }) => type).values()]
      .map((same) => same.map(({ item }) => item))
      .filter(
        (same) => same.length > 1 && unique(same.map(({ name }) => name)).length === same.length,
      )
      .flat(),
  );
  return items.map((item) =>
    item.is === "name" && places.has(item) ? { ...item, is: "place" } : item,
  );
}
