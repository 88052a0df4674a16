// A line with days and no name is about whatever the lines above it are about. Below an office's
// hours, （祝日を除く） says nothing of collection.
import { isGarbageName, namesOneKind } from "../evidence";
import { fold } from "../grammar/tokenize";
import type { ProblemCode } from "../leaflet";
import { COLLECTION, DROP_OFF, OPENING_HOURS, SENTENCE } from "../vocabulary";
import { isBracketed, isForAllTypes } from "./block";
import { isHeading } from "./examples";
import type { Item, RuleItem } from "./items";

/**
 * Under "drop-off", which includes the garbage of businesses, a type's days are not the household's.
 * "unknown" follows a heading or a sentence that may or may not have changed the subject.
 */
type Subject = "collection" | "office" | "drop-off" | "other service" | "unknown";

/** Collections that have days off of their own. */
const OTHER_SERVICE =
  /粗大|大型|し尿|[く汲]み?取|浄化槽|ふれあい|動物|死体|(?:集団|拠点)回収|\b(?:bulky|oversized?)\b/;
const BUSINESS = /^事業(?:系|者)|^(?:business|commercial)\b/;

/** A heading that stays with the subject. */
const REMARKS =
  /注意|留意|備考|補足|その他|お願い|休み|休止|ルール|\b(?:notes?|notices?|remarks?|important|rules?)\b/;

const namesGarbage = (item: Item | undefined): boolean =>
  (item?.is === "name" || item?.is === "rule") && isGarbageName(item.name);

function subjectAfter(item: Item, subject: Subject): Subject {
  const words = fold(item.source.text.slice(0, 300));
  const opensSection = isHeading(item.source) || words.endsWith("について");
  if (opensSection && item.is !== "rule" && item.is !== "office") {
    if (BUSINESS.test(words)) return "drop-off";
    if (OTHER_SERVICE.test(words)) return "other service";
  }
  const givesDays = item.is === "rule" && item.says === "days";
  const endsService = givesDays || (opensSection && item.is !== "office" && !REMARKS.test(words));
  if (subject === "other service" && endsService) return "collection";
  if (item.is === "title" || item.is === "place") return "collection";
  if (item.is === "office") {
    const isSentence = SENTENCE.test(words) && !OPENING_HOURS.test(words);
    if (isSentence) return subject === "collection" ? "unknown" : subject;
    const headsDropOff = DROP_OFF.test(words) && !/\d|曜|[~:※]/.test(words);
    return headsDropOff || subject === "drop-off" ? "drop-off" : "office";
  }
  if (item.is !== "name" && (item.is !== "rule" || !item.name)) return subject;
  if (item.source.cells || namesGarbage(item)) {
    const endsDropOff = item.source.role === "heading" || COLLECTION.test(words);
    return subject === "drop-off" && !endsDropOff ? subject : "collection";
  }
  return subject === "collection" && !REMARKS.test(words) ? "unknown" : subject;
}

/** Why the line cannot be taken for a rule of collection, if it cannot. */
function doubtOf(
  item: RuleItem,
  subject: Subject,
  above?: Item,
  below?: Item,
): ProblemCode | undefined {
  const saysCollection = COLLECTION.test(fold(item.source.text.slice(0, 300)));
  if (item.name) return subject === "drop-off" && !saysCollection ? "ambiguous" : undefined;
  if (item.says === "limits" && !isBracketed(item)) return undefined;
  if (subject === "other service" && item.says === "exceptions") return "ambiguous";
  if (!saysCollection) {
    const headsTypes = item.says === "days" && below?.is === "name" && namesGarbage(below);
    if (subject === "drop-off" || (subject === "office" && !headsTypes)) return "other_text";
    if (item.says !== "exceptions") return undefined;
    if (isBracketed(item) && above?.is === "rule") return undefined;
    if (subject === "unknown" || (isBracketed(item) && above?.is === "problem")) return "ambiguous";
  }
  const mayBeForOneTable = item.source.isAmongTables && item.says === "exceptions";
  return mayBeForOneTable && !isForAllTypes(item) ? "ambiguous" : undefined;
}

/** Turns the lines that are not about collection into problems, and takes the titles out. */
export function aboutCollection(items: Item[]): Item[] {
  let subject: Subject = "collection";
  let hasBegun = false;
  return items.flatMap((item, at): Item[] => {
    const { source, context } = item;
    const reported = (code: ProblemCode): Item[] => [{ is: "problem", code, source, context }];
    const doubt = item.is === "rule" && doubtOf(item, subject, items[at - 1], items[at + 1]);
    hasBegun ||= item.is === "rule" || source.role === "table";
    subject = subjectAfter(item, subject);
    // What stands above the first rule may be the leaflet's title, whatever it says.
    if (subject === "unknown" && !hasBegun) subject = "collection";

    if (doubt) return reported(doubt);
    if (item.is === "office") return reported("other_text");
    if (item.is !== "title") return [item];
    return namesOneKind(source.text) && source.role !== "table" ? reported("other_text") : [];
  });
}
