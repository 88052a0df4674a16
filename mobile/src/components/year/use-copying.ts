// The year view's actions. Each one is a step that Undo takes back.
import {
  type Copy,
  type CopyContext,
  type Offer,
  type Span,
  type Suggestion,
  decline,
  knownUntilOf,
  startCopy,
  suggest,
  tapDay,
} from "@garbage/patterns";
import { type IsoDate, LIMITS, type Schedule, withoutPast } from "@garbage/recurrence";
import { selectionAsync } from "expo-haptics";
import { useMemo, useState } from "react";

import { calendarStart } from "@/lib/dates/calendar-range";
import { useMessages } from "@/lib/messages";

import { showDialog } from "../ui/overlays/dialog";
import { hideToast, showToast } from "../ui/overlays/toast";
import { showFailure } from "../use-action";

export type YearInput = {
  /** With the household's breaks, `newBreaks` among them. */
  schedule: Schedule;
  /** The breaks that the resident has accepted here. They are saved with the type. */
  newBreaks: Span[];
};

export type Copying = {
  context: CopyContext;
  suggestion: Suggestion | undefined;
  tap: (date: IsoDate) => void;
  /** Resolves to the days with the offer taken. */
  take: (offer: Offer) => Promise<YearInput>;
  decline: () => void;
  setKnownUntil: (date: IsoDate | undefined) => void;
  /** Absent until there is a step. */
  undo: (() => void) | undefined;
};

type Progress = {
  copy: Copy;
  /**
   * The schedule before this year was edited, to work out `knownUntil`. Absent once that is set by
   * hand.
   */
  opened: Schedule | undefined;
  /** The first day of the year that `opened` is for. */
  yearFrom: IsoDate;
  previous?: { progress: Progress; input: YearInput };
};

type Options = {
  /** When this changes, the state is reset for another type. */
  typeKey: number;
  input: YearInput;
  context: CopyContext;
  onChange: (input: YearInput) => void;
};

export function useCopying({ typeKey, input, context, onChange }: Options): Copying {
  const t = useMessages();
  const { schedule } = input;
  const { year, today, holidays } = context;
  const fresh: Progress = { copy: startCopy(schedule), opened: schedule, yearFrom: year.from };
  const [state, setState] = useState({ typeKey, progress: fresh });
  if (state.typeKey !== typeKey) setState({ typeKey, progress: fresh });
  const { progress } = state;
  const opened = progress.yearFrom === year.from ? progress.opened : schedule;
  const copy = useMemo(() => ({ ...progress.copy, schedule }), [progress.copy, schedule]);
  const suggestion = useMemo(() => suggest(copy, context), [copy, context]);

  function step(next: Copy, from: Schedule | undefined, newBreaks = input.newBreaks): YearInput {
    const knownUntil = from ? knownUntilOf(from, next.schedule, context) : next.schedule.knownUntil;
    setState({
      typeKey,
      progress: { copy: next, opened: from, yearFrom: year.from, previous: { progress, input } },
    });
    const changed = { schedule: { ...next.schedule, knownUntil }, newBreaks };
    onChange(changed);
    void selectionAsync();
    return changed;
  }

  function tap(date: IsoDate): void {
    // A toast lies over the days.
    hideToast();
    const tapped = tapDay(copy, date, holidays);
    if (tapped.ok) return void step(tapped.fields, opened);
    const start = calendarStart(today);
    const retried = tapDay({ ...copy, schedule: withoutPast(schedule, start) }, date, holidays);
    if (!retried.ok) {
      const isFull = retried.reason === "too_many_dates";
      return showFailure(
        isFull ? t.editor.dateLimit(LIMITS.datesPerList) : t.editor.dateOutOfRange,
      );
    }
    showToast(t.editor.madeRoom(t.date.monthDayYear(start)));
    step(retried.fields, opened);
  }

  /** Asks whether to keep each moved day whose original day the new pattern lacks. */
  async function withMovesDecided({ taken, lostMoves }: Offer): Promise<Copy> {
    const dates = [...new Set(lostMoves.map(({ to }) => to))];
    const isDropped = await showDialog({
      title: t.year.lostTitle(dates.map(t.date.monthDay).join(t.common.listSeparator)),
      body: t.year.lostBody,
      action: t.editor.dropMoved,
      cancel: t.editor.keepMoved,
    });
    return (isDropped ? [] : dates).reduce((kept, date) => {
      const tapped = tapDay(kept, date, holidays);
      return tapped.ok ? { ...kept, schedule: tapped.fields.schedule } : kept;
    }, taken);
  }

  async function take(offer: Offer): Promise<YearInput> {
    const { account } = offer;
    const next = offer.lostMoves.length > 0 ? await withMovesDecided(offer) : offer.taken;
    if (account.kind === "break") return step(next, opened, [...input.newBreaks, account.period]);
    return step(next, account.kind === "sameDays" ? next.schedule : opened);
  }

  const { previous } = progress;
  return {
    context,
    suggestion,
    tap,
    take,
    decline: () => suggestion && step(decline(copy, suggestion), opened),
    setKnownUntil: (knownUntil) =>
      step({ ...copy, schedule: { ...schedule, knownUntil } }, undefined),
    undo:
      previous &&
      (() => {
        setState({ typeKey, progress: previous.progress });
        onChange(previous.input);
      }),
  };
}
