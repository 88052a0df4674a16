import { kindOf } from "@garbage/recurrence";

import { emptyEntry, leftOut } from "../entry";
import { isGarbageName, mentionsGarbage } from "../evidence";
import type { Problem } from "../leaflet";
import { type Source, problemAt } from "../problem";
import {
  type Block,
  headsHolidays,
  isBracketed,
  isEmptyDay,
  isForAllTypes,
  isTiedTo,
  saysHolidays,
  saysHowOften,
  takesDays,
} from "./block";
import { isHeading } from "./examples";
import type { Item, NameItem, RuleItem } from "./items";

/** A district's lines. `notices` are those that speak of all its types. */
export type Section = { name: string; blocks: Block[]; notices: RuleItem[]; problems: Problem[] };

/** So many lines above the first type may be a title, whatever they say. */
const TITLE_LINES = 3;

const emptySection = (name: string): Section => ({ name, blocks: [], notices: [], problems: [] });
const isGarbage = ({ name }: NameItem): boolean => isGarbageName(name);

/** Takes a text's items in order, and groups them into types and districts. */
class Outline {
  /** For all districts. It has the types too, if the text names no district. */
  readonly shared = emptySection("");
  readonly districts: Section[] = [];
  private section = this.shared;
  private block?: Block;
  private readonly blocksByName = new Map<string, Block>();
  /** Names that wait for a rule. */
  private names: NameItem[] = [];
  private lastPlace = "";
  private heading = "";
  /** The heading, until a type stands under it. */
  private unusedHeading?: Source;
  private unreadNames = 0;
  private typesHaveOwnExceptions = false;
  private typesHaveOwnHolidays = false;

  /** `isClosing` is for the lines below the last one that names days. */
  add(item: Item, next: Item | undefined, isClosing: boolean): void {
    const { problems, notices } = isClosing ? this.shared : this.section;
    if (item.is === "rule") {
      if (this.isHeading(item, next)) {
        this.dropNames();
        this.dropHeading();
        this.heading = item.rule;
        this.unusedHeading = item.source;
        this.block = undefined;
      } else if (!this.addRule(item, isClosing)) notices.push(item);
    } else if (item.is === "name") {
      this.names.push(item);
      this.block = undefined;
    } else if (item.is === "note" && this.block) this.block.notes.push(item.note);
    else if (item.is === "place" && !isClosing) this.openDistrict(item.name);
    else {
      if (item.is !== "advice") this.dropNames();
      problems.push(problemAt(item.source, item.is === "problem" ? item.code : "other_text"));
    }
  }

  /** Reports the names that got no rule. */
  dropNames(atEnd = false): void {
    const isOpening = !atEnd && this.districts.length === 0 && this.shared.blocks.length === 0;
    for (const item of this.names) {
      const { name, source, mayBeTitle } = item;
      if (isOpening && this.names.length <= TITLE_LINES && (mayBeTitle || !mentionsGarbage(name)))
        continue;
      this.section.problems.push(
        isGarbage(item) && !mayBeTitle
          ? leftOut(emptyEntry(name, source), "no_rule")
          : problemAt(source, "other_text"),
      );
    }
    if (this.names.length > 0) this.unreadNames += 1;
    this.names = [];
  }

  dropHeading(): void {
    if (this.unusedHeading) this.section.problems.push(problemAt(this.unusedHeading, "other_text"));
  }

  private openDistrict(name: string): void {
    this.dropNames();
    this.blocksByName.clear();
    this.block = undefined;
    if (this.section !== this.shared && this.section.blocks.length === 0)
      this.section.name = `${this.lastPlace} ${name}`;
    else this.districts.push((this.section = emptySection(name)));
    this.lastPlace = name;
  }

  /** Whether the line gives its months or its weeks to the types below it. */
  private isHeading(item: RuleItem, next: Item | undefined): boolean {
    const hasName = this.names.some(isGarbage);
    const standsAsOne = this.heading !== "" || isHeading(item.source) || (!this.block && !hasName);
    if (item.name || !standsAsOne) return false;
    if (item.says === "limits") return !isForAllTypes(item);
    const isAboveType = next?.is === "rule" && next.name !== "";
    const isUnderMonths = this.heading !== "" && !saysHowOften(this.heading);
    return (
      isAboveType && !hasName && !isUnderMonths && !isBracketed(item) && saysHowOften(item.rule)
    );
  }

  /** False if the line is for all types. */
  private addRule(item: RuleItem, isClosing: boolean): boolean {
    const { block, names } = this;
    if (item.name) {
      const earlier = item.says === "exceptions" ? this.blocksByName.get(item.name) : undefined;
      return earlier ? this.append(earlier, item) : this.openBlock(item);
    }
    if (item.says === "days") {
      if (names.length > 0) return this.openBlock(item, names.pop());
      return block && takesDays(block, item) ? this.append(block, item) : this.openBlock(item);
    }
    if (isForAllTypes(item) && (isClosing || !block || !isBracketed(item))) return false;
    if (isClosing && block?.hasDays && headsHolidays(item)) {
      this.block = undefined;
      return false;
    }
    if (block && isEmptyDay(block, item)) return false;
    const above = names.at(-1);
    if (above && !above.mayBeTitle && isGarbage(above)) return this.openBlock(item, names.pop());
    // Between two types a line is about the one above. Below the last it is about all, as a rule.
    const isAmongTypes = item.says !== "nothing" && (!isClosing || this.typesHaveOwnExceptions);
    if (!block || !(isAmongTypes || isTiedTo(block, item))) return false;
    if (isClosing && saysHolidays(item) && !isBracketed(item) && this.areOthersSilent())
      this.section.problems.push(problemAt(item.source, "holidays_of_last_type"));
    this.typesHaveOwnExceptions ||= item.says === "exceptions";
    return this.append(block, item);
  }

  /** Whether there are types above the last, and no line has spoken of holidays for any type. */
  private areOthersSilent(): boolean {
    return this.section.blocks.length > 1 && !this.typesHaveOwnHolidays;
  }

  private openBlock(item: RuleItem, above?: NameItem): true {
    const nameAbove = above !== undefined;
    const isStacked = nameAbove && this.names.some((name) => !name.mayBeTitle && isGarbage(name));
    const upper = this.names.at(-1);
    // 資源 above びん is the heading of a group of types.
    const isUnderName =
      isStacked &&
      upper?.source.line === above.source.line - 1 &&
      !isHeading(above.source) &&
      (kindOf(upper.name) ?? "recyclables") !== "recyclables";
    this.dropNames();
    this.unusedHeading = undefined;
    const { name, source } = above ?? item;
    const { heading, unreadNames: section } = this;
    this.block = {
      name,
      source,
      context: item.context,
      heading,
      lines: [],
      notes: [],
      hasDays: false,
      nameAbove,
      isStacked,
      isUnderName,
      section,
    };
    this.section.blocks.push(this.block);
    this.blocksByName.set(name, this.block);
    return this.append(this.block, item);
  }

  private append(block: Block, item: RuleItem): true {
    this.typesHaveOwnHolidays ||= saysHolidays(item);
    block.lines.push(item);
    block.notes.push(...item.notes);
    block.hasDays ||= item.says === "days";
    return true;
  }
}

export function outlineOf(items: Item[]): { shared: Section; districts: Section[] } {
  const outline = new Outline();
  const lastDays = items
    .map((item) => item.is === "rule" && item.says === "days")
    .lastIndexOf(true);
  for (const [at, item] of items.entries()) outline.add(item, items[at + 1], at > lastDays);
  outline.dropNames(true);
  outline.dropHeading();
  return outline;
}
