// What the app offers after a tap. Nothing is filled in until the resident takes an offer.
import {
  type IsoDate,
  LIMITS,
  type Move,
  type Schedule,
  hasTooManyRules,
  isListedOn,
  lostMoves,
  occurrencesBetween,
} from "@garbage/recurrence";

import { type Span, isWithin } from "../days";
import { type Account, type Situation, candidatesOf } from "./candidates";
import type { Copy, CopyContext } from "./copy";
import { type Evidence, evidenceOf } from "./evidence";
import { breakingOn, newYearBreakOf } from "./new-year-break";
import { startOfNewRules, withPattern, withRules } from "./rewrite";

export type Offer = {
  account: Account | { kind: "sameDays"; name: string } | { kind: "break"; period: Span };
  /** The copy once the offer is taken. */
  taken: Copy;
  /** The year's due days then. */
  dates: IsoDate[];
  /** True if it fills in the rest of the year from tapped dates. False if it corrects a pattern. */
  fillsIn: boolean;
  /** Moved days that go with the old pattern. Ask whether to keep them. */
  lostMoves: Move[];
};

export type Suggestion = {
  offer: Offer;
  /** Another that fits as well, and the first day on which the two differ. */
  rival?: { offer: Offer; date: IsoDate };
};

const DATES_PER_EXCEPTION = 4;
/** After this many corrections, and no fewer than the due days, offer to drop the pattern. */
const HOPELESS = 6;

const keyOf = (account: Offer["account"]): string =>
  account.kind === "noPattern" ? account.kind : JSON.stringify(account);

function offerOf(
  account: Offer["account"],
  schedule: Schedule,
  copy: Copy,
  context: CopyContext,
): Offer {
  const { year, holidays } = context;
  const dates = occurrencesBetween(schedule, year.from, year.to, holidays);
  const lastDue = occurrencesBetween(copy.schedule, year.from, year.to, holidays).at(-1);
  return {
    account,
    taken: { ...copy, schedule },
    dates,
    fillsIn:
      lastDue !== undefined && isListedOn(copy.schedule, lastDue) && dates.at(-1) !== lastDue,
    lostMoves: lostMoves(copy.schedule, schedule, holidays),
  };
}

/** Of the candidates that are worth offering, those that leave the fewest exceptions. */
function* simplerAccounts(copy: Copy, situation: Situation): Generator<Offer> {
  const { schedule, evidence, context, exceptions } = situation;
  const dueCount = evidence.days.filter(({ date }) => evidence.due.has(date)).length;
  const worthy = candidatesOf(situation)
    .map((candidate) => ({ ...candidate, left: evidence.exceptionsTo(candidate.pattern).length }))
    .filter(({ left, leastSaving }) => exceptions.length - left >= leastSaving)
    .filter(
      ({ left, pattern }) =>
        left * DATES_PER_EXCEPTION <= dueCount && !hasTooManyRules(pattern.rules),
    );
  const fewest = Math.min(...worthy.map(({ left }) => left));
  const started = evidence.rules.length === 0 ? { ...copy, startedOn: evidence.span.from } : copy;
  for (const { account, pattern } of worthy.filter(({ left }) => left === fewest)) {
    const next = withPattern(schedule, pattern, evidence, context);
    if (next) yield offerOf(account, next, started, context);
  }
}

const isOneTime = ({ rules, addedDates = [] }: Schedule): boolean =>
  rules.length === 0 && addedDates.length === 1;

/** Types often share their days. Before any tap, only the type that was entered last is offered. */
function* sameDays(
  copy: Copy,
  evidence: Evidence | undefined,
  context: CopyContext,
): Generator<Offer> {
  const { schedule } = copy;
  const { rules, addedDates = [], movedDates = {} } = schedule;
  if (rules.length + Object.keys(movedDates).length > 0) return;
  const others = context.others.filter((other) => !isOneTime(other)).reverse();
  for (const other of evidence ? others : others.slice(0, 1)) {
    const days: Schedule = {
      ...schedule,
      rules: other.rules,
      skipHolidays: other.skipHolidays,
      addedDates: other.addedDates,
      skippedDates: other.skippedDates,
      movedDates: other.movedDates,
      slips: other.slips,
      knownUntil: other.knownUntil,
    };
    const offer = offerOf({ kind: "sameDays", name: other.name }, days, copy, context);
    const seen = offer.dates.filter((date) => evidence && isWithin(evidence.span, date));
    if (seen.join() === addedDates.join() && offer.dates.length > seen.length) yield offer;
  }
}

function* noPattern(
  copy: Copy,
  { schedule, evidence, context, exceptions }: Situation,
): Generator<Offer> {
  const dueCount = evidence.days.filter(({ date }) => evidence.due.has(date)).length;
  if (evidence.rules.length === 0 || dueCount === 0) return;
  if (exceptions.length < Math.max(HOPELESS, dueCount)) return;
  const start = startOfNewRules(schedule, evidence, context);
  const next = withPattern(
    schedule,
    withRules(schedule, evidence, [], start, context),
    evidence,
    context,
  );
  if (next) yield offerOf({ kind: "noPattern", until: evidence.span.to }, next, copy, context);
}

function* newYearBreak(copy: Copy, context: CopyContext): Generator<Offer> {
  const period = newYearBreakOf(copy, context);
  if (!period) return;
  const next = breakingOn(period, copy.schedule);
  if ((next.breaks?.length ?? 0) > LIMITS.breaksPerHousehold) return;
  yield offerOf({ kind: "break", period }, next, copy, context);
}

/** The resident goes forwards, so a day before `since` is asked about only if no later one differs. */
function dayToAskAbout(some: IsoDate[], others: IsoDate[], since = ""): IsoDate | undefined {
  const shared = new Set(some.filter((date) => others.includes(date)));
  const differing = [...some, ...others].filter((date) => !shared.has(date)).sort();
  return differing.find((date) => date > since) ?? differing[0];
}

/**
 * The first offer, and as its rival the next that gives other days. A declined offer ends its
 * group.
 */
function suggestionAmong(
  groups: Iterable<Offer>[],
  { declined, checked }: Copy,
): Suggestion | undefined {
  let first: Offer | undefined;
  for (const offers of groups) {
    for (const offer of offers) {
      if (declined.includes(keyOf(offer.account))) break;
      first ??= offer;
      const date = dayToAskAbout(first.dates, offer.dates, checked.at(-1));
      if (date) return { offer: first, rival: { offer, date } };
    }
  }
  return first && { offer: first };
}

export function suggest(copy: Copy, context: CopyContext): Suggestion | undefined {
  const { schedule } = copy;
  const evidence = evidenceOf(copy, context);
  if (!evidence) return suggestionAmong([sameDays(copy, evidence, context)], copy);
  const situation = { schedule, evidence, context, exceptions: evidence.exceptionsTo(schedule) };
  return (
    suggestionAmong([simplerAccounts(copy, situation), sameDays(copy, evidence, context)], copy) ??
    suggestionAmong([newYearBreak(copy, context)], copy) ??
    suggestionAmong([noPattern(copy, situation)], copy)
  );
}

export function decline(copy: Copy, { offer, rival }: Suggestion): Copy {
  const keys = [offer, ...(rival ? [rival.offer] : [])].map(({ account }) => keyOf(account));
  return { ...copy, declined: [...copy.declined, ...keys] };
}
