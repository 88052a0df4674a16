// Keeps what the household has for the days after a leaflet's end, where its pattern is only a
// guess.
import {
  type IsoDate,
  type Schedule,
  firstDateOf,
  isListedOn,
  moveCycle,
  plainDaysOf,
  plusDays,
  withoutStranded,
} from "@garbage/recurrence";

import type { Setting } from "./compare";
import { takeOver, withDaysOf } from "./take-over";

/** The leaflet's last day, and whether the household has a later leaflet. */
type Limit = { end: IsoDate; isSuperseded: boolean };

/**
 * The first day after `end` from which the household's type has its own schedule: from a later
 * leaflet, or by a rule that starts or ends there.
 */
function resumesOn(old: Schedule, { end, isSuperseded }: Limit): IsoDate | undefined {
  const hasLaterList = plainDaysOf(old).addedDates.some(
    (date) => date > end && isListedOn(old, date),
  );
  if (isSuperseded || hasLaterList) return plusDays(end, 1);
  return old.rules
    .flatMap(({ from, until }) => [from, until && plusDays(until, 1)])
    .filter((date) => date !== undefined && date > end)
    .sort()[0];
}

/** `next` with the one-off changes that reach past `end`, unless it has lost their original day. */
function withLaterOneOffs<T extends Schedule>(
  old: Schedule,
  next: T,
  end: IsoDate,
  { holidays }: Setting,
): T {
  const isLater = (...dates: IsoDate[]): boolean => dates.some((date) => date > end);
  let slipped = next;
  for (const [from, { to }] of Object.entries(old.slips ?? {}).sort()) {
    const result = isLater(from, to) && moveCycle(slipped, from, to, holidays);
    if (result && result.ok) slipped = result.fields;
  }

  const added = (old.addedDates ?? []).filter((date) => isLater(date));
  const skipped = (old.skippedDates ?? []).filter((date) => isLater(date));
  const moves = Object.entries(old.movedDates ?? {}).filter(([from, to]) => isLater(from, to));
  const changed = new Set([...added, ...skipped, ...moves.map(([from]) => from)]);
  const untouched = (dates: IsoDate[] = []): IsoDate[] =>
    dates.filter((date) => !changed.has(date));
  const ownMoves = Object.entries(slipped.movedDates ?? {}).filter(([from]) => !changed.has(from));
  return withoutStranded(old, {
    ...slipped,
    addedDates: [...untouched(slipped.addedDates), ...added].sort(),
    skippedDates: [...untouched(slipped.skippedDates), ...skipped].sort(),
    movedDates: Object.fromEntries([...ownMoves, ...moves]),
  });
}

/** The leaflet's type `next`, with all that the household's type `old` says of the days after `end`. */
export function keepingLaterDays<T extends Schedule>(
  old: Schedule,
  next: T,
  limit: Limit,
  setting: Setting,
): T {
  const changed = withLaterOneOffs(old, next, limit.end, setting);
  const resumed = resumesOn(old, limit);
  // A type has one holiday switch. It stays the household's only if a rule of theirs goes on.
  const goesOn = old.rules.some((rule) => resumed && firstDateOf(rule, resumed));
  const later = goesOn ? old : { ...old, skipHolidays: next.skipHolidays };
  const days = resumed ? takeOver(changed, later, resumed, setting) : changed;
  // The household has next year's days already, with no known end.
  const isOpenEnded = !old.knownUntil && resumed === plusDays(limit.end, 1);
  const ends = isOpenEnded ? [] : [old.knownUntil, next.knownUntil];
  const knownUntil = ends.filter(Boolean).sort().at(-1);
  return withDaysOf({ ...days, knownUntil }, next);
}
