// The fixed words of the app's shared text, which its writer and its reader both use.
import type { Language } from "@garbage/recurrence";

type Wording = {
  /** Marks the text as the app's own, whose names and dates are read exactly as they stand. */
  title: string;
  colon: string;
  comma: string;
  rules: string;
  aside: (text: string) => string;
  anchor: (date: string) => string;
  skipsHolidays: string;
  added: string;
  skipped: string;
  knownUntil: string;
  putOutBy: string;
  note: string;
  breaks: string;
  yearly: (days: string) => string;
};

export const BULLET = "■";

export const WORDING: Record<Language, Wording> = {
  en: {
    title: "Garbage collection days (shared schedule)",
    colon: ": ",
    comma: ", ",
    rules: "; ",
    aside: (text) => ` (${text})`,
    anchor: (date) => `counted from ${date}`,
    skipsHolidays: "No collection on public holidays",
    added: "Also",
    skipped: "Except",
    knownUntil: "Leaflet ends",
    putOutBy: "Put out by",
    note: "Note",
    breaks: "No collection for any type",
    yearly: (days) => `${days} every year`,
  },
  ja: {
    title: "ごみ収集日（共有スケジュール）",
    colon: "：",
    comma: "、",
    rules: "；",
    aside: (text) => `（${text}）`,
    anchor: (date) => `基準日 ${date}`,
    skipsHolidays: "祝日は休み",
    added: "追加",
    skipped: "除く日",
    knownUntil: "案内の最終日",
    putOutBy: "出す期限",
    note: "メモ",
    breaks: "全品目の休み",
    yearly: (days) => `毎年${days}`,
  },
};

/** Text goes in quotes if a chat app would change its spaces, or if it starts like quoted text. */
export function quoted(text: string): string {
  if (!/^[" ]|[^\S ]| {2}| $|^$/.test(text)) return text;
  return JSON.stringify(text).replace(
    /[^\S ]|(?<= ) /g,
    (space) => `\\u${space.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

export function unquoted(text: string): string {
  const isQuoted = /^"(?:[^"\\\0-\x1f]|\\["\\/bfnrt]|\\u[\da-f]{4})*"$/.test(text);
  return isQuoted ? (JSON.parse(text) as string) : text;
}
