// Rejoins a name that a narrow cell broke over several lines, and keeps two names apart.
import { kindsOf } from "@garbage/recurrence";

import { NOT_COLLECTED } from "./wording";

const NAME_START =
  /^(?:空き?|あき|廃|古|雑|小型|その他|使用済み?|容器|容器包装|製品|スプレー|アルミ|スチール)$|[・製]$/;
const NAME_END =
  /^(?:ごみ|ゴミ|類|物|等|など|の日|回収|収集|[A-Z\d①-⑨])$|^[・ー(（製]|^(?:容器)?包装(?!プラ)/;

const isOpen = (text: string): boolean => /[(（][^)）]*$/.test(text);

/** Whether `next` goes on with the name that `start` began on the line above. */
function isWrapped(start: string, next: string, wholeNames: string[]): boolean {
  if (isOpen(start)) return true;
  if (NOT_COLLECTED.test(start) || NOT_COLLECTED.test(next)) return false;
  if (NAME_START.test(start) || NAME_END.test(next)) return true;
  if (start === "大型" && /^(?:[可不]燃|金属)/.test(next)) return true;
  const ownKinds = [...kindsOf(start), ...kindsOf(next)];
  const kinds = kindsOf(start + next);
  if (kinds.some((kind) => !ownKinds.includes(kind))) return true;
  if (kindsOf(start).length > 0 && kindsOf(next).length > 0) return false;
  const isOneWord = /[ァ-ヺー]$/.test(start) && /^[ァ-ヺ]/.test(next) && kinds.length > 0;
  return (
    isOneWord || /^[ぁ-ん]$/.test(next) || wholeNames.some((name) => name.startsWith(start + next))
  );
}

/** `wholeNames` are those that stand on one line elsewhere. */
export function unwrapped(texts: string[], wholeNames: string[] = []): string[] {
  const joined: string[] = [];
  for (const text of texts) {
    const start = joined.at(-1);
    if (start && isWrapped(start, text, wholeNames)) joined[joined.length - 1] = start + text;
    else joined.push(text);
  }
  return joined;
}
