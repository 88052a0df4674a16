// The questions that the day sheet asks in place of its list.
import {
  type IsoDate,
  type Schedule,
  cycleOn,
  isListed,
  moveCycle,
  nextOccurrences,
  occursOn,
  oneOffOn,
  withLaterMoves,
  withoutCycleMove,
} from "@garbage/recurrence";
import type { ReactNode } from "react";

import { holidayLook } from "@/components/holiday-look";
import { TypeMark } from "@/components/type-mark";
import { AppText } from "@/components/ui/app-text";
import { type DayLook, MonthPicker } from "@/components/ui/month-picker";
import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { calendarDays } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { monthAndDay, shortDate } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";

import { type ScheduleEdit, adding, moving, otherHalvesOf, undoing } from "./one-offs";
import type { DayEdits } from "./use-day-edits";

type Props = { date: IsoDate; type: GarbageType; edits: DayEdits };

type Wording = {
  day: (date: IsoDate) => string;
  /** What a choice leads to, to hold against the leaflet. */
  datesFrom: (schedule: Schedule, start: IsoDate) => string;
};

function useWording(): Wording {
  const [t, today, holidays] = [useMessages(), useToday(), useHolidayBook()];
  return {
    day: (date) => shortDate(date, today, t),
    datesFrom: (schedule, start) =>
      nextOccurrences(schedule, start, 3, holidays.dates)
        .map(t.date.monthDay)
        .join(t.common.listSeparator),
  };
}

export function AddStep(props: Omit<Props, "type"> & { types: GarbageType[] }): ReactNode {
  const { date, types, edits } = props;
  const [{ calendar }, holidays] = [useMessages(), useHolidayBook()];

  function add(type: GarbageType): void {
    // Among listed dates it is just one more, with nothing to mark it as a change.
    const notice = { text: calendar.addedHere(type.name), undoLabel: calendar.undo };
    edits.apply(type, adding(date, holidays.dates), isListed(type) ? notice : undefined);
  }

  return (
    <RowPanel>
      {types.map((type) => (
        <Row key={type.id} label={type.name} onPress={() => add(type)}>
          <TypeMark mark={type.mark} size={20} />
        </Row>
      ))}
    </RowPanel>
  );
}

export function MoveStep({ date, type, edits }: Props): ReactNode {
  const [t, today, holidays, { day }] = [useMessages(), useToday(), useHolidayBook(), useWording()];
  const isCycle = cycleOn(type, date) !== undefined;

  function lookOf(other: IsoDate): DayLook {
    const isDue = occursOn(type, other, holidays.dates);
    return {
      ...holidayLook(other, holidays, t),
      // A whole cycle can slip onto its own next turn. One date would only vanish there.
      disabled: other === date || (isDue && !isCycle),
      ...(isDue && { note: t.calendar.alreadyDue }),
    };
  }

  function choose(to: IsoDate): void {
    if (isCycle) edits.setStep({ kind: "scope", type, to });
    else {
      const notice = { text: t.calendar.moved(type.name, day(to)), undoLabel: t.calendar.undoMove };
      edits.apply(type, moving(date, to, holidays.dates), notice);
    }
  }

  return (
    <MonthPicker
      label={t.calendar.move}
      today={today}
      {...calendarDays(today)}
      opensAt={date}
      chosen={[]}
      lookOf={lookOf}
      onDayPress={choose}
    />
  );
}

export function ScopeStep({ date, type, to, edits }: Props & { to: IsoDate }): ReactNode {
  const [t, today, holidays] = [useMessages(), useToday(), useHolidayBook()];
  const [{ calendar }, { day, datesFrom }] = [t, useWording()];
  // The move ends with the rule. Whatever takes over from it keeps its own dates.
  const until = cycleOn(type, date)?.until;
  const end = until && monthAndDay(until, today, t);

  function choice(label: string, edit: ScheduleEdit, text: string): ReactNode {
    const result = edits.preview(type, edit);
    if (!result.ok)
      return <Row label={label} tone="muted" detail={calendar.refused[result.reason]} />;
    return (
      <Row
        label={label}
        tone="accent"
        detail={datesFrom(result.fields, to < date ? to : date)}
        onPress={() => edits.apply(type, edit, { text, undoLabel: calendar.undoMove })}
      />
    );
  }

  return (
    <RowPanel>
      {choice(
        calendar.onlyThis,
        moving(date, to, holidays.dates),
        calendar.moved(type.name, day(to)),
      )}
      {choice(
        end ? calendar.laterUntil(end) : calendar.allLater,
        (schedule) => moveCycle(schedule, date, to, holidays.dates),
        end
          ? calendar.movedUntil(type.name, day(to), end)
          : calendar.movedWithLater(type.name, day(to)),
      )}
    </RowPanel>
  );
}

export function UndoStep({ date, type, edits }: Props): ReactNode {
  const [{ calendar }, { day, datesFrom }] = [useMessages(), useWording()];
  const oneOff = oneOffOn(type, date);

  if (oneOff?.kind === "cycle") {
    const { move } = oneOff;
    const start = move.to < move.from ? move.to : move.from;
    return (
      <>
        {withLaterMoves(type, move).length > 1 && <AppText>{calendar.laterMovesToo}</AppText>}
        <RowPanel>
          <Row
            label={calendar.undoCycle}
            tone="accent"
            detail={datesFrom(withoutCycleMove(type, move), start)}
            onPress={() =>
              edits.apply(type, (fields) => ({ ok: true, fields: withoutCycleMove(fields, move) }))
            }
          />
        </RowPanel>
      </>
    );
  }

  const isSkipped = oneOff?.kind === "skipped";
  const thisDayOnly = (
    <Row
      label={calendar.undoThisDay}
      tone="accent"
      detail={calendar.othersStay}
      onPress={() => edits.apply(type, undoing(date))}
    />
  );
  return (
    <>
      <AppText size="small" tone="muted">
        {calendar.maybeMoved}
      </AppText>
      <RowPanel>
        {/* Any listed date looks like half of a move, and undoing that would take a real one away. */}
        {isListed(type) && thisDayOnly}
        {otherHalvesOf(type, date).map((other) => (
          <Row
            key={other}
            label={(isSkipped ? calendar.undoMoveTo : calendar.undoMoveFrom)(day(other))}
            tone="accent"
            detail={
              isSkipped
                ? calendar.backOn(day(date), day(other))
                : calendar.backOn(day(other), day(date))
            }
            onPress={() => edits.apply(type, undoing(date, other))}
          />
        ))}
        {!isListed(type) && thisDayOnly}
      </RowPanel>
    </>
  );
}
