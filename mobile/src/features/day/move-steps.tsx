// Moving a day's collections: to which day, and whether a cycle's later dates go with it.
import {
  type IsoDate,
  breakOn,
  cancelDate,
  cycleEndAfter,
  cycleOn,
  moveCycle,
  moveDate,
  occursOn,
  startOfSlip,
} from "@garbage/recurrence";
import type { ReactNode } from "react";

import { holidayLook } from "@/components/holiday-look";
import { type DayLook, MonthPicker } from "@/components/ui/month-picker";
import { RowPanel } from "@/components/ui/panel";
import { calendarDays } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { monthAndDay, namesOf, shortDate } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";
import { breaksOf } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

import { ActionRow, type StepProps } from "./day-steps";
import { PickerKey } from "./picker-key";
import type { DayAction, TypeEdit } from "./use-day-edits";

type MoveMaker = (
  to: IsoDate,
  edit: TypeEdit,
  say: (names: string, day: string) => string,
  /** The types that are only skipped, since they go out on the new day anyway. */
  skipped?: GarbageType[],
) => DayAction;

/** Builds the action for a move, with a notice that says where the collection ends up. */
function useMove({ types, edits }: StepProps): MoveMaker {
  const t = useMessages();
  const today = useToday();
  const holidays = useHolidayBook().dates;
  return (to, edit, say, skipped = []) => {
    const result = edits.preview({ types: types.filter((type) => !skipped.includes(type)), edit });
    const moved = result.ok ? result.fields : [];
    const due = moved.filter((type) => occursOn(type, to, holidays));
    // If it is moved back to its original day, a holiday or a break there cancels it again.
    const off = moved.filter((type) => !due.includes(type));
    const day = shortDate(to, today, t);
    const sentences = [
      due.length > 0 && say(namesOf(due, t), day),
      skipped.length > 0 && t.calendar.onlySkipped(namesOf(skipped, t)),
      off.length > 0 && t.calendar.movedHome(namesOf(off, t), day),
    ];
    const text = sentences.filter(Boolean).join("\n");
    return { types, edit, notice: { text, undoLabel: t.calendar.undoMove } };
  };
}

export function MoveStep(props: StepProps): ReactNode {
  const { date, types, edits } = props;
  const t = useMessages();
  const today = useToday();
  const holidays = useHolidayBook();
  const { breaks } = useDevice(breaksOf);
  const moveTo = useMove(props);
  const areCycles = types.every((type) => cycleOn(type, date));
  const dueOn = (day: IsoDate): GarbageType[] =>
    types.filter((type) => occursOn(type, day, holidays.dates));

  function lookOf(day: IsoDate): DayLook {
    const due = dueOn(day);
    const holiday = holidayLook(day, holidays, t);
    const isBreak = breakOn(breaks, day) !== undefined;
    const notes = [
      holiday.note,
      isBreak && t.calendar.break,
      due.length > 0 && t.calendar.alreadyDue,
    ];
    return {
      tone: holiday.tone,
      isHoliday: holiday.note !== undefined,
      isBreak,
      hasDot: due.length > 0,
      note: notes.filter(Boolean).join(t.common.listSeparator) || undefined,
      // A whole cycle can slip onto its own next date. A single date moved there would just be
      // lost.
      disabled: day === date || (due.length === types.length && !areCycles),
    };
  }

  function choose(to: IsoDate): void {
    if (areCycles) return edits.setStep({ kind: "scope", types, to });
    // A type that is due on the new day anyway is skipped here instead of moved.
    const there = dueOn(to);
    const edit: TypeEdit = (type) =>
      there.some(({ id }) => id === type.id)
        ? cancelDate(type, date, holidays.dates)
        : moveDate(type, date, to, holidays.dates);
    edits.apply(moveTo(to, edit, t.calendar.moved, there));
  }

  return (
    <>
      <MonthPicker
        label={t.calendar.move}
        today={today}
        {...calendarDays(today)}
        opensAt={date}
        chosen={[]}
        lookOf={lookOf}
        onDayPress={choose}
      />
      <PickerKey hasBreaks={breaks.length > 0} />
    </>
  );
}

export function ScopeStep(props: StepProps & { to: IsoDate }): ReactNode {
  const { date, types, to, edits } = props;
  const t = useMessages();
  const today = useToday();
  const holidays = useHolidayBook().dates;
  const moveTo = useMove(props);
  const { calendar } = t;
  // A later slip, or a rule that takes over, keeps its own dates.
  const [until] = types.flatMap((type) => cycleEndAfter(type, date) ?? []).sort();
  const end = until && monthAndDay(until, today, t);
  const shared = { edits, datesFrom: startOfSlip({ from: date, to }) };
  return (
    <RowPanel>
      <ActionRow
        {...shared}
        label={calendar.onlyThis}
        action={moveTo(to, (type) => moveDate(type, date, to, holidays), calendar.moved)}
      />
      <ActionRow
        {...shared}
        label={end ? calendar.laterUntil(end) : calendar.allLater}
        action={moveTo(
          to,
          (type) => moveCycle(type, date, to, holidays),
          (names, day) =>
            end ? calendar.movedUntil(names, day, end) : calendar.movedWithLater(names, day),
        )}
      />
    </RowPanel>
  );
}
