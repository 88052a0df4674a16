// Drops "stranded" moves and slips: those whose original day the rules no longer name. If one
// stayed, its new day would be an extra collection that nobody asked for.
import type { IsoDate } from "../iso-date";
import { isNamed, occursOn } from "../occurrences";
import type { Holidays, Move, Schedule, Slip } from "../rule";
import { slipsOf, startOfSlip } from "../slips";
import { movesOf, pickDays } from "./day";

/** Whether the slip's own cycle, as earlier slips leave it, has a turn on `from`. */
function hasTurn(
  { rules, slips = {} }: Schedule,
  from: IsoDate,
  { to, anchorDate }: Slip,
): boolean {
  const start = startOfSlip({ from, to });
  const cycle: Schedule = {
    rules: rules.filter((rule) => rule.kind === "biweekly" && rule.anchorDate === anchorDate),
    slips: pickDays(slips, (day, other) => startOfSlip({ from: day, to: other.to }) < start),
    skipHolidays: false,
  };
  return isNamed(cycle, from);
}

type Test = (schedule: Schedule) => boolean;

/**
 * Whether a change had its original day in every earlier version that holds it, and has lost it. A
 * change that never had one is kept, since that is how a listed date is moved.
 */
function isStranded(
  before: readonly Schedule[],
  after: Schedule,
  holdsIt: Test,
  hasItsDay: Test,
): boolean {
  if (hasItsDay(after)) return false;
  const holders = before.filter(holdsIt);
  return holders.length > 0 && holders.every(hasItsDay);
}

/** `after` without the moves that have lost their original day since the versions `before`. */
export function withoutStrandedMoves<T extends Schedule>(before: readonly Schedule[], after: T): T {
  if (!after.movedDates) return after;
  const movedDates = pickDays(after.movedDates, (from, to) => {
    const holdsIt: Test = (schedule) => schedule.movedDates?.[from] === to;
    return !isStranded(before, after, holdsIt, (schedule) => isNamed(schedule, from));
  });
  return { ...after, movedDates };
}

/**
 * Like `withoutStrandedMoves`, for slips too. Slips are checked in order, as each shifts later
 * turns.
 */
export function withoutStrandedChanges<T extends Schedule>(
  before: readonly Schedule[],
  after: T,
): T {
  const kept = { ...after };
  for (const [from, slip] of Object.entries(after.slips ?? {}).sort(([a], [b]) =>
    a < b ? -1 : 1,
  )) {
    const holdsIt: Test = ({ slips }) => slips?.[from]?.to === slip.to;
    if (isStranded(before, kept, holdsIt, (schedule) => hasTurn(schedule, from, slip))) {
      kept.slips = pickDays(kept.slips ?? {}, (day) => day !== from);
    }
  }
  return withoutStrandedMoves(before, kept);
}

/** Only the slips of rules that the schedule still has. */
export function withSlipsInUse<T extends Schedule>(schedule: T): T {
  const { rules, slips } = schedule;
  const inUse = new Set(rules.flatMap((rule) => slipsOf(rule, slips)).map(({ from }) => from));
  return slips ? { ...schedule, slips: pickDays(slips, (from) => inUse.has(from)) } : schedule;
}

/** For a change of pattern: `after` without the moves, slips and skips of days that it has lost. */
export function withoutStranded<T extends Schedule>(before: Schedule, after: T): T {
  const kept = withoutStrandedChanges([before], withSlipsInUse(after));
  const skippedDates = kept.skippedDates?.filter(
    (date) => isNamed(kept, date) || !isNamed(before, date),
  );
  return skippedDates ? { ...kept, skippedDates } : kept;
}

/** The moves that a change of rules has dropped. The app asks the user about these. */
export function lostMoves(before: Schedule, after: Schedule, holidays: Holidays): Move[] {
  return movesOf(before)
    .filter(({ from }) => isNamed(before, from) && !isNamed(after, from))
    .filter(({ to }) => !occursOn(after, to, holidays))
    .sort((a, b) => (a.from < b.from ? -1 : 1));
}
