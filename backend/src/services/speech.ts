// What a speaker says when it is asked about today's or tomorrow's garbage.
import { nameWithKind } from "@garbage/protocol";
import {
  distinctNames,
  dueOn,
  needsYearEndCheck,
  plusDays,
  todayIn,
  unknownOn,
} from "@garbage/recurrence";

import type { Context } from "./context";
import { readSchedules } from "./garbage-types";
import { HOLIDAY_DATES } from "./holidays";

type Day = "today" | "tomorrow";

type Phrases = {
  linked: string;
  notLinked: string;
  otherDay: string;
  due: (day: Day, names: string[]) => string;
  nothing: (day: Day) => string;
  unknown: (names: string[]) => string;
  checkYearEnd: string;
  /** Between two sentences. */
  gap: string;
};

const ENGLISH_LIST = new Intl.ListFormat("en");

const englishNames = (names: string[]): string =>
  ENGLISH_LIST.format(names.map((name) => nameWithKind(name, "en")));

const ENGLISH: Phrases = {
  linked: "This speaker is now linked. Ask me what garbage is today or tomorrow.",
  notLinked: "Please link this speaker in the Garbage Day app, under Settings, Voice assistant.",
  otherDay: "I can tell you today's or tomorrow's garbage",
  due: (day, names) =>
    `${day === "today" ? "Today" : "Tomorrow"}'s garbage is ${englishNames(names)}.`,
  nothing: (day) => `There is nothing to put out ${day}.`,
  unknown: (names) =>
    `The dates for ${englishNames(names)} are not known. Please check the new leaflet.`,
  checkYearEnd: "Please check the year-end break.",
  gap: " ",
};

const JAPANESE_DAY = { today: "今日", tomorrow: "明日" };

const JAPANESE: Phrases = {
  linked: "連携しました。今日か明日のごみを聞いてください。",
  notLinked: "ごみの日アプリの設定から、音声アシスタントを連携してください。",
  otherDay: "今日か明日のごみをお答えできます。",
  due: (day, names) => `${JAPANESE_DAY[day]}のごみは、${names.join("、")}です。`,
  nothing: (day) => `${JAPANESE_DAY[day]}出せるごみはありません。`,
  unknown: (names) =>
    `${names.join("、")}の収集日は未登録です。新しい収集カレンダーを確認してください。`,
  checkYearEnd: "年末年始の休みを確認してください。",
  gap: "",
};

const DAY_WORDS = new Map<string, Day>([
  ["today", "today"],
  ["今日", "today"],
  ["本日", "today"],
  ["ほんじつ", "today"],
  ["きょう", "today"],
  ["tomorrow", "tomorrow"],
  ["明日", "tomorrow"],
  ["あした", "tomorrow"],
  ["あす", "tomorrow"],
]);

const plain = (text = ""): string => text.normalize("NFKC").trim().toLowerCase();

export function phrasesFor(locale: string | undefined): Phrases {
  return /^ja($|[-_])/.test(plain(locale)) ? JAPANESE : ENGLISH;
}

/** The answer as plain text. Type names are in it as they were typed. */
export async function answerQuery(
  ctx: Context,
  query: { assistantUserId: string; day: string; locale?: string },
): Promise<string> {
  const say = phrasesFor(query.locale);
  const household = await ctx.db
    .selectFrom("speaker_links")
    .innerJoin("households", "households.id", "speaker_links.household_id")
    .select(["households.id", "timezone"])
    .where("assistant_user_id", "=", query.assistantUserId)
    .executeTakeFirst();
  if (!household) return say.notLinked;

  const day = DAY_WORDS.get(plain(query.day));
  if (!day) return say.otherDay;

  const today = todayIn(household.timezone, new Date(ctx.now()));
  const date = day === "today" ? today : plusDays(today, 1);
  const types = await readSchedules(ctx, household.id);
  const due = dueOn(types, date, HOLIDAY_DATES);
  const unknown = unknownOn(types, date);
  const sentences = [
    due.length > 0 && say.due(day, distinctNames(due)),
    due.some((type) => needsYearEndCheck(type, date)) && say.checkYearEnd,
    unknown.length > 0 && say.unknown(distinctNames(unknown)),
  ];
  return sentences.filter(Boolean).join(say.gap) || say.nothing(day);
}
