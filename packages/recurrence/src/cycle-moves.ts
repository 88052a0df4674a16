// `moveCycle` leaves a rule that ends and a copy that starts. This reads the move back.
import { type IsoDate, daysFrom, plusDays } from "./iso-date";
import { firstDateOf } from "./occurrences";
import { type Rule, type Schedule, cycleWeeksOf } from "./rule";

/** `rule` is the index of the rule that ends. The next one starts on `to`. */
export type CycleMove = { rule: number; from: IsoDate; to: IsoDate };

function moveBetween(ended?: Rule, started?: Rule): Omit<CycleMove, "rule"> | undefined {
  if (ended?.kind !== "biweekly" || started?.kind !== "biweekly") return undefined;
  const { until, ...endless } = ended;
  const weeks = cycleWeeksOf(ended);
  const isSameCycle =
    weeks === cycleWeeksOf(started) && String(ended.months) === String(started.months);
  if (!until || !isSameCycle) return undefined;

  const [cut, to] = [plusDays(until, 1), started.anchorDate];
  const from = firstDateOf(endless, cut);
  if (!from || from === to || (started.from ?? to) > to) return undefined;
  const follows = (from === cut && to > from) || Math.abs(daysFrom(from, to)) < 7 * weeks;
  return follows ? { from, to } : undefined;
}

export function cycleMovesOf({ rules }: Schedule): CycleMove[] {
  return rules.flatMap((ended, rule) => {
    const move = moveBetween(ended, rules[rule + 1]);
    return move ? [{ rule, ...move }] : [];
  });
}

/** The move, and the later moves of the same cycle, which have no meaning without it. */
export function withLaterMoves(schedule: Schedule, move: CycleMove): CycleMove[] {
  const next = cycleMovesOf(schedule).find(({ rule }) => rule === move.rule + 1);
  return [move, ...(next ? withLaterMoves(schedule, next) : [])];
}

/** The cycle runs on as it did before the move. */
export function withoutCycleMove<T extends Schedule>(schedule: T, move: CycleMove): T {
  const moves = withLaterMoves(schedule, move);
  const last = move.rule + moves.length;
  const until = schedule.rules[last]?.until;
  const rules = schedule.rules.flatMap((rule, index) => {
    if (index !== move.rule) return index > move.rule && index <= last ? [] : [rule];
    const { until: _cut, ...endless } = rule;
    return [until ? { ...endless, until } : endless];
  });
  const isOther = (date: IsoDate): boolean =>
    !moves.some(({ from, to }) => date === from || date === to);
  return {
    ...schedule,
    rules,
    addedDates: schedule.addedDates?.filter((date) => !moves.some(({ to }) => date === to)),
    skippedDates: schedule.skippedDates?.filter(isOther),
  };
}
