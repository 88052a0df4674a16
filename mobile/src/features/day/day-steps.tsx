// The questions that the day sheet asks in place of its list.
import {
  type IsoDate,
  type Move,
  cancelDate,
  isListedOn,
  nextOccurrences,
  setDue,
  undoOneOff,
} from "@garbage/recurrence";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { TypeName } from "@/components/type-name";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { SPACE } from "@/components/ui/theme";
import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { namesOf, shortDate } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";

import type { WholeDay } from "./day-entries";
import type { DayAction, DayEdits, TypeEdit } from "./use-day-edits";
import { useOrigin } from "./use-origin";

export type StepProps = { date: IsoDate; types: GarbageType[]; edits: DayEdits };

type ActionRowProps = { label: string; action: DayAction; edits: DayEdits; datesFrom: IsoDate };

/**
 * A choice with the next dates that it gives, to check against the leaflet, or why it is refused.
 */
export function ActionRow({ label, action, edits, datesFrom }: ActionRowProps): ReactNode {
  const t = useMessages();
  const holidays = useHolidayBook().dates;
  const result = edits.preview(action);
  if (!result.ok)
    return <Row label={label} tone="muted" detail={t.calendar.refused[result.reason]} />;
  const lines = result.fields.map((type) =>
    nextOccurrences(type, datesFrom, 3, holidays).map(t.date.monthDay).join(t.common.listSeparator),
  );
  const detail = [...new Set(lines)].join("\n");
  return <Row label={label} tone="accent" detail={detail} onPress={() => edits.apply(action)} />;
}

export function AddStep({ date, types, edits }: StepProps): ReactNode {
  const { calendar } = useMessages();
  const holidays = useHolidayBook().dates;
  const origin = useOrigin();

  function add(type: GarbageType): void {
    const notice = { text: calendar.addedHere(type.name) };
    edits.apply({
      types: [type],
      edit: (fields) => setDue(fields, date, true, holidays),
      // A listed date gets no Undo in its own row, so offer the undo bar.
      notice: isListedOn(type, date) ? notice : undefined,
    });
  }

  return (
    <RowPanel>
      {types.map((type) => (
        <AppPressable key={type.id} onPress={() => add(type)} style={styles.type}>
          <TypeMark mark={type.mark} size={20} />
          <TypeName name={type.name} />
        </AppPressable>
      ))}
      <Row
        leadsOn
        label={calendar.pickup.open}
        detail={calendar.pickup.help}
        onPress={() => router.replace(`/pickup?date=${date}&from=${origin}`)}
      />
    </RowPanel>
  );
}

export function WholeDayStep({
  date,
  day,
  edits,
}: Omit<StepProps, "types"> & { day: WholeDay }): ReactNode {
  const t = useMessages();
  const holidays = useHolidayBook().dates;
  const say = t.calendar.wholeDay;

  // A type needs a rule or a date, so a booked pickup cannot be skipped.
  const skipDay: TypeEdit = (type) => cancelDate(type, date, holidays);
  const spared = day.due.filter((type) => {
    const result = skipDay(type);
    return !result.ok && result.reason === "last_date";
  });
  const skippable = day.due.filter((type) => !spared.includes(type));

  function skip(): void {
    const skipped = t.calendar.skippedHere(namesOf(skippable, t));
    const text = spared.length > 0 ? `${skipped}\n${say.spared(namesOf(spared, t))}` : skipped;
    edits.apply({ types: skippable, edit: skipDay, notice: { text, undoLabel: say.undo } });
  }

  const choice = (label: string, types: GarbageType[], onPress: () => void): ReactNode =>
    types.length > 0 && (
      <Row label={label} tone="accent" detail={namesOf(types, t)} onPress={onPress} />
    );
  return (
    <RowPanel>
      {choice(say.skip, skippable, skip)}
      {choice(say.move, day.movable, () => edits.setStep({ kind: "move", types: day.movable }))}
      {choice(say.undo, day.changed, () =>
        edits.apply({
          types: day.changed,
          edit: (type) => undoOneOff(type, date),
          notice: { text: say.undone },
        }),
      )}
    </RowPanel>
  );
}

export function UndoCycleStep({
  date,
  types,
  edits,
  start,
}: StepProps & { start: IsoDate }): ReactNode {
  const { calendar } = useMessages();
  const action: DayAction = { types, edit: (type) => undoOneOff(type, date) };
  return (
    <RowPanel>
      <ActionRow label={calendar.undoCycle} action={action} edits={edits} datesFrom={start} />
    </RowPanel>
  );
}

type LostMovesProps = { action: DayAction; moves: Move[]; edits: DayEdits };

export function LostMovesStep({ action, moves, edits }: LostMovesProps): ReactNode {
  const t = useMessages();
  const today = useToday();
  const say = t.calendar.lostMoves;
  const day = (date: IsoDate): string => shortDate(date, today, t);
  const sentences = new Set(moves.map(({ from, to }) => say.gone(day(from), day(to))));
  const newDays = [...new Set(moves.map(({ to }) => t.date.monthDay(to)))].join(
    t.common.listSeparator,
  );
  return (
    <>
      <AppText>{[...sentences].join("\n")}</AppText>
      <RowPanel>
        <Row label={say.drop(newDays)} tone="accent" onPress={() => edits.apply(action, "drop")} />
        <Row label={say.keep(newDays)} tone="accent" onPress={() => edits.apply(action, "keep")} />
      </RowPanel>
    </>
  );
}

const styles = StyleSheet.create({
  type: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.lg },
});
