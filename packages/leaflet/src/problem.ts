// Chooses which unread lines the review shows, and judges whether enough was understood.
import { kindsOf } from "@garbage/recurrence";

import { mentionsGarbage, speaksOfDays } from "./evidence";
import type { Problem, ProblemCode } from "./leaflet";
import { groupBy } from "./lists";
import { shorten } from "./names";
import { BY_REQUEST } from "./vocabulary";

/** A piece of the input, and the line that it starts on. */
export type Source = { line: number; text: string };

const QUOTED_LENGTH = 300;

export function problemAt({ line, text }: Source, code: ProblemCode): Problem {
  return { line, text: shorten(text.trim(), QUOTED_LENGTH), code };
}

/** The review lists at most this many problems, and says that there are more. */
const MOST_LISTED = 60;
/** A short text may have a line or two that the reader passed over. More are a page's furniture. */
const MOST_UNRELATED = 5;

const isAside = ({ code }: Problem): boolean => code === "other_text" || code === "notice";

const isUnrelated = ({ code, text }: Problem): boolean =>
  code === "other_text" && !mentionsGarbage(text) && !speaksOfDays(text);

/** A menu, a key and a line of advice name garbage too. Without days, they add nothing to its type. */
export function withoutEchoes(problems: Problem[], typeNames: string[]): Problem[] {
  if (!problems.some(({ code }) => code === "no_rule")) return problems;
  const kinds = new Set(typeNames.flatMap(kindsOf));
  const isEcho = ({ code, text }: Problem): boolean =>
    code === "no_rule" &&
    kinds.size > 0 &&
    !BY_REQUEST.test(text) &&
    !speaksOfDays(text) &&
    kindsOf(text).every((kind) => kinds.has(kind));
  return problems.map((problem) => (isEcho(problem) ? problemAt(problem, "other_text") : problem));
}

/** The problems worth a person's time, in the order of their lines. */
export function listedProblems(all: Problem[]): Problem[] {
  const byLine = (a: Problem, b: Problem): number => a.line - b.line;
  // One calendar is reported once, and so is a name that stands on each of its days.
  const keyOf = ({ code, text }: Problem): string =>
    code === "calendar_not_read" ? code : code + text;
  const distinct = Array.from(
    groupBy([...all].sort(byLine), keyOf).values(),
    ([first]) => first as Problem,
  );
  const asides = distinct.filter(isAside);
  const related = asides.filter((problem) => !isUnrelated(problem));
  const rankOf = ({ code }: Problem): number =>
    code === "calendar_not_read" ? 0 : code === "no_rule" ? 2 : 1;
  const ranked = [
    ...distinct.filter((problem) => !isAside(problem)).sort((a, b) => rankOf(a) - rankOf(b)),
    ...(asides.length - related.length > MOST_UNRELATED ? related : asides),
  ];
  const unlisted = ranked[MOST_LISTED];
  const rest = unlisted ? [problemAt(unlisted, "more_problems")] : [];
  return [...ranked.slice(0, MOST_LISTED), ...rest].sort(byLine);
}

/** Lines that hold days which the reader could not place. */
const UNREAD: ProblemCode[] = [
  "unreadable",
  "ambiguous",
  "contradiction",
  "wrong_weekday",
  "no_name",
  "unknown_name",
  "repeated_name",
  "uneven_row",
];
const FEWEST_UNREAD = 5;

/** `linesRead` counts a type with rules once, and each of a calendar's dates. */
export function isLittleUnderstood(problems: Problem[], linesRead: number): boolean {
  const understood = linesRead + problems.filter(({ draft }) => draft?.unfinishedRule).length;
  // A page's news has dates beside names that are no garbage.
  const isNews = ({ code, draft }: Problem): boolean =>
    code === "unknown_name" && draft?.rules.length === 0;
  const unread = problems.filter((problem) =>
    problem.code === "no_rule"
      ? !BY_REQUEST.test(problem.text)
      : UNREAD.includes(problem.code) && !isNews(problem),
  );
  return (
    understood === 0 ||
    problems.some(({ code }) => code === "calendar_not_read") ||
    (unread.length >= FEWEST_UNREAD && unread.length > understood * 2)
  );
}
