import { type IsoDate, breakOn, isIsoDate, yearOf } from "@garbage/recurrence";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MissingHolidaysNote } from "@/components/missing-holidays-note";
import { NotLoaded } from "@/components/not-loaded";
import { UnreadableNotice } from "@/components/sync-notices";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/overlays/sheet";
import { RowPanel } from "@/components/ui/panel";
import { RADIUS, SPACE } from "@/components/ui/theme";
import { UndoBar } from "@/components/undo-bar";
import { useToday } from "@/lib/dates/clock";
import { agendaOn } from "@/lib/dates/day-agenda";
import { useHolidayBook } from "@/lib/dates/holidays";
import { isPastPickup } from "@/lib/dates/pickups";
import { useMessages } from "@/lib/messages";
import { breakText, holidayName, namesOf, shortDate, unknownText } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";
import { breaksOf, hasUnreadableTypes } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";

import { dayEntries, wholeDayOf } from "./day-entries";
import { AddStep, LostMovesStep, UndoCycleStep, WholeDayStep } from "./day-steps";
import { MoveStep, ScopeStep } from "./move-steps";
import { TypeEntry } from "./type-entry";
import { type DayEdits, type Step, useDayEdits } from "./use-day-edits";
import { useOrigin } from "./use-origin";

type Props = { date: IsoDate; types: GarbageType[]; edits: DayEdits };

function DayList({ date, types, edits }: Props): ReactNode {
  const origin = useOrigin();
  const isAllKnown = !useDevice(hasUnreadableTypes);
  const t = useMessages();
  const holidays = useHolidayBook();
  const { breaks } = useDevice(breaksOf);
  const agenda = agendaOn(date, types, holidays);
  const entries = dayEntries(date, types, agenda, useToday());
  const period = breakOn(breaks, date);
  return (
    <>
      {edits.wasInterrupted && <Notice text={t.calendar.interrupted} />}
      {edits.undoable && <UndoBar action={edits.undoable} style={styles.undo} />}
      {agenda.holiday && (
        <AppText size="strong" tone="holiday">
          {holidayName(agenda.holiday, t)}
        </AppText>
      )}
      {period && <AppText size="strong">{t.calendar.breakOf(breakText(period, t))}</AppText>}
      <UnreadableNotice />
      {agenda.unknown.length > 0 && <Notice text={unknownText(agenda.unknown, t)} />}
      {agenda.due.length + agenda.unknown.length === 0 && isAllKnown && (
        <AppText tone="muted">{t.calendar.nothing}</AppText>
      )}
      {entries.length > 0 && (
        <RowPanel>
          {entries.map((entry) => (
            <TypeEntry
              key={entry.type.id}
              entry={entry}
              date={date}
              edits={edits}
              onOpen={() => router.replace(`/schedule/${entry.type.id}?from=${origin}`)}
            />
          ))}
        </RowPanel>
      )}
      <MissingHolidaysNote year={yearOf(date)} />
      {entries.some(({ needsCheck }) => needsCheck) && (
        <ActionButton
          kind="secondary"
          label={t.calendar.enterBreak}
          onPress={() => router.replace("/breaks")}
        />
      )}
      <View style={styles.links}>
        <ActionButton
          kind="quiet"
          icon="add"
          label={t.calendar.addType}
          onPress={() => edits.setStep({ kind: "add", types: [] })}
          style={styles.link}
        />
        {Object.values(wholeDayOf(entries)).some((some) => some.length > 1) && (
          <ActionButton
            kind="quiet"
            label={t.calendar.wholeDay.title}
            onPress={() => edits.setStep({ kind: "wholeDay", types: [] })}
            style={styles.link}
          />
        )}
      </View>
    </>
  );
}

function Question({ step, date, types, edits }: Props & { step: Step }): ReactNode {
  const t = useMessages();
  const today = useToday();
  const holidays = useHolidayBook();
  const titled = (text: string, answers: ReactNode): ReactNode => (
    <>
      <AppText role="heading" aria-level={3} size="strong">
        {text}
      </AppText>
      {answers}
    </>
  );
  const agenda = agendaOn(date, types, holidays);
  const names = namesOf(step.types, t);
  const props = { date, types: step.types, edits };
  switch (step.kind) {
    case "add": {
      const others = types.filter(
        (type) => !agenda.due.includes(type) && !isPastPickup(type, today),
      );
      return titled(t.calendar.addTitle, <AddStep {...props} types={others} />);
    }
    case "wholeDay": {
      const day = wholeDayOf(dayEntries(date, types, agenda, today));
      return titled(t.calendar.wholeDay.title, <WholeDayStep {...props} day={day} />);
    }
    case "move":
      return titled(t.calendar.moveTitle(names), <MoveStep {...props} />);
    case "scope":
      return titled(
        t.calendar.scopeTitle(names, shortDate(step.to, today, t)),
        <ScopeStep {...props} to={step.to} />,
      );
    case "undoCycle":
      return titled(t.calendar.undoTitle(names), <UndoCycleStep {...props} start={step.start} />);
    case "lostMoves":
      return titled(t.calendar.lostMoves.title, <LostMovesStep {...step} edits={edits} />);
  }
}

function SheetOfDay({ date }: { date: IsoDate }): ReactNode {
  const t = useMessages();
  const types = useTypes();
  const today = useToday();
  const edits = useDayEdits(date, types ?? []);
  const origin = useOrigin();
  const { step } = edits;
  const longDate = yearOf(date) === yearOf(today) ? t.date.long(date) : t.date.longWithYear(date);
  const stepBefore =
    step?.kind === "scope" ? { kind: "move" as const, types: step.types } : undefined;
  return (
    <Sheet
      title={step ? shortDate(date, today, t) : longDate}
      page={step?.kind}
      onBack={step && (() => edits.setStep(stepBefore))}
      onClose={() => router.dismissTo(`/${origin}`)}
    >
      {types === null && <NotLoaded />}
      {types && step && <Question step={step} date={date} types={types} edits={edits} />}
      {types && !step && <DayList date={date} types={types} edits={edits} />}
    </Sheet>
  );
}

export function DaySheet(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  return isIsoDate(date) ? <SheetOfDay key={date} date={date} /> : <Redirect href="/calendar" />;
}

const styles = StyleSheet.create({
  undo: { borderRadius: RADIUS },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  link: { flexShrink: 1, paddingHorizontal: SPACE.xs },
});
