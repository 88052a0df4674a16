// A move or slip is "stranded" when new rules no longer name its original day. The user then
// chooses whether its new day stays as an added date.
import {
  type Holidays,
  type IsoDate,
  type Move,
  type Rule,
  type Schedule,
  lostMoves,
  occursOn,
  withoutStranded,
} from "@garbage/recurrence";

/** By the move's original day. */
export type Answers = Record<IsoDate, "keep" | "drop">;

function strandedMoves(before: Schedule, after: Schedule, holidays: Holidays): Move[] {
  const slips = Object.entries(before.slips ?? {})
    .map(([from, { to }]) => ({ from, to }))
    .filter(
      ({ from, to }) =>
        !after.slips?.[from] && occursOn(before, to, holidays) && !occursOn(after, to, holidays),
    );
  return [...lostMoves(before, after, holidays), ...slips];
}

/**
 * `before` with new rules. Stranded moves are dropped, or become added dates if the user kept them.
 */
export function settled(before: Schedule, rules: Rule[], answers: Answers): Schedule {
  const after = withoutStranded(before, { ...before, rules });
  const kept = Object.keys(answers)
    .filter((from) => answers[from] === "keep" && !after.movedDates?.[from] && !after.slips?.[from])
    .flatMap((from) => before.movedDates?.[from] ?? before.slips?.[from]?.to ?? []);
  if (kept.length === 0) return after;
  return {
    ...after,
    addedDates: [...new Set([...(after.addedDates ?? []), ...kept])].sort(),
    skippedDates: after.skippedDates?.filter((date) => !kept.includes(date)),
  };
}

/** The stranded moves that are still to come, and that the user has not answered for. */
export function openQuestions(
  before: Schedule,
  after: Schedule,
  answers: Answers,
  today: IsoDate,
  holidays: Holidays,
): Move[] {
  return strandedMoves(before, after, holidays).filter(
    ({ from, to }) => to >= today && !answers[from],
  );
}
