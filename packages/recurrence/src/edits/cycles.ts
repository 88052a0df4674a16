// Edits that make and remove slips. In a slip, a biweekly date moves and the rule's later dates
// move with it. A "turn" is one date of a biweekly rule.
import { type IsoDate, daysFrom, plusDays } from "../iso-date";
import { NO_HOLIDAYS, isNamed, occurrencesBetween, occursOn } from "../occurrences";
import {
  type BiweeklyRule,
  type Holidays,
  type Move,
  type Rule,
  type Schedule,
  type Slip,
  cycleWeeksOf,
} from "../rule";
import { slipsOf, startOfSlip } from "../slips";
import { isInRange } from "../validation/date";
import { cleared, listed, moved, movesOf, originsOf, pickDays } from "./day";
import { type EditResult, checked, refuse } from "./result";
import { withoutStrandedMoves } from "./stranded";

const alone = (rule: Rule, { slips }: Schedule): Schedule => ({
  rules: [rule],
  slips,
  skipHolidays: false,
});

/** The original day of the collection on `date`: where it was moved from, or else `date` itself. */
const turnOf = (schedule: Schedule, date: IsoDate): IsoDate => originsOf(schedule, date)[0] ?? date;

/** The biweekly rule that names a date, or the day that it was moved from. It need not be due. */
export function cycleOn(schedule: Schedule, date: IsoDate): BiweeklyRule | undefined {
  const turn = turnOf(schedule, date);
  return schedule.rules
    .filter((rule) => rule.kind === "biweekly")
    .find((rule) => isNamed(alone(rule, schedule), turn));
}

/**
 * The last day that a slip of this date would affect: the day before the next slip, or the rule's
 * end.
 */
export function cycleEndAfter(schedule: Schedule, date: IsoDate): IsoDate | undefined {
  const cycle = cycleOn(schedule, date);
  if (!cycle) return undefined;
  const turn = turnOf(schedule, date);
  const next = slipsOf(cycle, schedule.slips)
    .map(startOfSlip)
    .find((start) => start > turn);
  return next ? plusDays(next, -1) : cycle.until;
}

/** Removes a slip, and restores the moves and the skip that it had replaced. */
export function withoutCycleMove<T extends Schedule>(fields: T, { from }: Move): T {
  const { slips = {} } = fields;
  let rest = withoutStrandedMoves([fields], {
    ...fields,
    slips: pickDays(slips, (day) => day !== from),
  });
  for (const [day, to] of Object.entries(slips[from]?.replaced ?? {})) {
    const hasNewerChange = rest.movedDates?.[day] || rest.skippedDates?.includes(day);
    if (hasNewerChange || !isNamed(rest, day)) continue;
    // The move's new day may have been kept as an added date. Turn that back into the move.
    if (to && rest.addedDates?.includes(to)) rest = cleared(rest, to);
    rest = to ? moved(rest, { from: day, to }) : listed(rest, "skippedDates", day);
  }
  return rest;
}

function withSlip<T extends Schedule>(fields: T, { from, to }: Move, anchorDate: IsoDate): T {
  const isSkipped = fields.skippedDates?.includes(to);
  const open = isSkipped || fields.movedDates?.[to] ? cleared(fields, to) : fields;
  const slip: Slip = { to, anchorDate };
  const slipped = withoutStrandedMoves([fields], {
    ...open,
    slips: { ...open.slips, [from]: slip },
  });

  const replaced: Slip["replaced"] = isSkipped ? { [to]: null } : {};
  for (const move of movesOf(fields)) {
    if (!slipped.movedDates?.[move.from]) replaced[move.from] = move.to;
  }
  if (Object.keys(replaced).length > 0) slip.replaced = replaced;
  return slipped;
}

/**
 * Moves a biweekly date and the later ones of its rule, up to `cycleEndAfter`. Moving it again
 * changes the slip, and moving it back to its original day removes the slip. Moves of dates that
 * the rule no longer names are dropped: see `lostMoves`.
 */
export function moveCycle<T extends Schedule>(
  fields: T,
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays = NO_HOLIDAYS,
): EditResult<T> {
  const cycle = cycleOn(fields, from);
  if (!cycle) return refuse("not_in_cycle");
  if (from === to) return checked(fields);
  if (!isInRange(to)) return refuse("out_of_range");

  const turn = turnOf(fields, from);
  const unmoved =
    fields.movedDates?.[turn] || fields.addedDates?.includes(turn) ? cleared(fields, turn) : fields;
  const earlier = slipsOf(cycle, fields.slips).find((slip) => slip.to === turn);
  const original = earlier?.from ?? turn;
  const home = earlier ? withoutCycleMove(unmoved, earlier) : unmoved;
  if (to === original) return checked(home);

  const passed = occurrencesBetween(alone(cycle, home), to, plusDays(original, -1), NO_HOLIDAYS);
  if (passed.length > 0 || daysFrom(to, original) >= 7 * cycleWeeksOf(cycle))
    return refuse("too_early");
  const dayLater = withSlip(home, { from: original, to: plusDays(to, 1) }, cycle.anchorDate);
  if (occursOn(dayLater, to, holidays)) return refuse("already_due");
  return checked(withSlip(home, { from: original, to }, cycle.anchorDate));
}
