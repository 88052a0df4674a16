import { putOutByText } from "@garbage/protocol";
import { type IsoDate, cancelDate, startOfSlip, undoOneOff } from "@garbage/recurrence";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { TypeName } from "@/components/type-name";
import { ActionButton } from "@/components/ui/action-button";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SPACE, TARGET } from "@/components/ui/theme";
import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { SIGNS } from "@/lib/dates/signs";
import { useMessages } from "@/lib/messages";
import { oneOffText } from "@/lib/messages/wording";

import type { DayEntry } from "./day-entries";
import type { DayEdits } from "./use-day-edits";

type Props = { entry: DayEntry; date: IsoDate; edits: DayEdits; onOpen: () => void };

/** A type in the day sheet. It opens the editor, and keeps the day's actions folded. */
export function TypeEntry({ entry, date, edits, onOpen }: Props): ReactNode {
  const { type, isDue, reason, oneOff, needsCheck } = entry;
  const t = useMessages();
  const today = useToday();
  const holidays = useHolidayBook().dates;
  const [isOpen, setOpen] = useState(false);
  // A skip is shown by `oneOff`, so it needs no reason here.
  const cancelledBy = reason === "skipped" ? undefined : reason;
  const canChange = isDue || cancelledBy !== undefined;
  // An extra date is taken away by Undo.
  const canSkip = isDue && oneOff?.kind !== "added";
  const detail = isDue ? type.note : cancelledBy && t.cancelled[cancelledBy];
  // While the bar above offers to undo this type's change, the row does not offer it too.
  const undoable = edits.undoable?.changes ?? [];
  const isInUndoBar = undoable.length === 1 && undoable[0]?.id === type.id;

  const types = [type];

  function skip(): void {
    setOpen(false);
    const notice = { text: t.calendar.skippedHere(type.name) };
    edits.apply({
      types,
      edit: (fields) => cancelDate(fields, date, holidays),
      // The skip is stored under the original day, so this row and its Undo vanish. Offer the bar.
      notice: oneOff?.kind === "moved" ? notice : undefined,
    });
  }

  function undo(): void {
    if (oneOff?.kind !== "cycle")
      return edits.apply({ types, edit: (fields) => undoOneOff(fields, date) });
    edits.setStep({ kind: "undoCycle", types, start: startOfSlip(oneOff.move) });
  }

  return (
    <View role="group" aria-label={type.name}>
      <View style={styles.row}>
        <AppPressable onPress={onOpen} style={styles.entry}>
          <View style={styles.mark}>
            <TypeMark mark={type.mark} size={MARK} faded={!isDue} />
          </View>
          <View style={styles.text}>
            <TypeName
              name={type.name}
              size="strong"
              tone={isDue ? "ink" : "muted"}
              style={!isDue && styles.struck}
            />
            {isDue && type.putOutBy !== undefined && (
              <AppText size="small">{putOutByText(type.putOutBy, t.language)}</AppText>
            )}
            {needsCheck && <AppText size="label">{`${SIGNS.check} ${t.checkYearEnd}`}</AppText>}
            {detail ? (
              <AppText size="small" tone="muted">
                {detail}
              </AppText>
            ) : null}
          </View>
        </AppPressable>
        {canChange && (
          <AppPressable
            aria-label={t.calendar.changeDay}
            accessibilityHint={type.name}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
            style={styles.more}
          >
            <Icon name="more" tone={isOpen ? "accent" : "muted"} />
          </AppPressable>
        )}
      </View>
      {oneOff && (
        <View style={styles.oneOff}>
          <AppText size="small" style={styles.oneOffText}>
            {`${SIGNS.changed} ${oneOffText(oneOff, date, today, t)}`}
          </AppText>
          {!isInUndoBar && <ActionButton kind="quiet" label={t.calendar.undo} onPress={undo} />}
        </View>
      )}
      {canChange && isOpen && (
        <View style={styles.actions}>
          {canSkip && (
            <ActionButton
              kind="secondary"
              label={t.calendar.skip}
              onPress={skip}
              style={styles.action}
            />
          )}
          <ActionButton
            kind="secondary"
            label={t.calendar.move}
            onPress={() => edits.setStep({ kind: "move", types })}
            style={styles.action}
          />
        </View>
      )}
    </View>
  );
}

const MARK = 20;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  entry: { flex: 1, flexDirection: "row", gap: SPACE.md, padding: SPACE.lg, paddingRight: 0 },
  mark: { paddingTop: 1 },
  text: { flex: 1, gap: 2 },
  struck: { textDecorationLine: "line-through" },
  more: { width: TARGET, height: TARGET + 6, alignItems: "center", justifyContent: "center" },
  oneOff: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    marginTop: -SPACE.lg,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.lg + MARK + SPACE.md,
  },
  oneOffText: { flex: 1, paddingVertical: SPACE.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingTop: 0,
  },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.md },
});
