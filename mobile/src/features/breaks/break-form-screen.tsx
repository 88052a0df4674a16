import type { IsoDate } from "@garbage/recurrence";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { FieldNote } from "@/components/ui/fields/field-note";
import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { type DayLook, MonthPicker } from "@/components/ui/month-picker";
import { Page } from "@/components/ui/page";
import { Panel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import { calendarDays } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";

import { type End, lengthOf, withDay } from "./break-draft";
import { OptionPair } from "./option-pair";
import { closeForm, useBreakForm } from "./use-break-form";

const ENDS: End[] = ["from", "to"];

export function BreakFormScreen(): ReactNode {
  const t = useMessages();
  const today = useToday();
  const { old, draft, change, problem, save, isSaving, remove } = useBreakForm(
    useLocalSearchParams<Record<End, string>>(),
    today,
  );
  // The end that the next tap on a day sets. Choosing one by hand also turns to its month.
  const [end, setEnd] = useState<End>("from");
  const [turns, setTurns] = useState(0);
  const { min, max } = calendarDays(today);
  const chosen = [draft.from, draft.to].filter(Boolean);
  const reach = [min, max, ...chosen].sort();
  const say = draft.yearly ? t.date.monthDay : t.date.monthDayYear;

  function pick(date: IsoDate): void {
    change(withDay(draft, end, date));
    setEnd("to");
  }

  const lookOf = (date: IsoDate): DayLook =>
    draft.from && draft.from < date && date < draft.to
      ? { tone: "accent", note: t.breaks.inBreak }
      : {};

  return (
    <Page
      title={old ? t.breaks.editTitle : t.breaks.newTitle}
      leading={<IconOnlyButton icon="close" label={t.common.close} onPress={closeForm} />}
      trailing={
        <ActionButton label={t.common.save} busy={isSaving} onPress={save} style={styles.save} />
      }
    >
      <View style={styles.fields}>
        <OptionPair
          label={t.breaks.repeat}
          options={[true, false].map((yearly) => ({
            label: yearly ? t.breaks.yearly : t.breaks.once,
            isOn: draft.yearly === yearly,
            onPress: () => change({ ...draft, yearly }),
          }))}
        />
        <OptionPair
          label={t.date.choose}
          options={ENDS.map((one) => ({
            label: t.breaks[one],
            value: draft[one] ? say(draft[one]) : t.date.choose,
            isOn: end === one,
            invalid: problem?.at === one,
            onPress: () => {
              setEnd(one);
              if (draft[one]) setTurns(turns + 1);
            },
          }))}
        />
        {/* Always one line, so that the days below stay where they are. */}
        <FieldNote kind={problem ? "error" : "hint"}>
          {problem || chosen.length < ENDS.length
            ? t.breaks[problem?.code ?? "required"]
            : t.breaks.length(lengthOf(draft))}
        </FieldNote>
        <Panel style={styles.month}>
          <MonthPicker
            key={turns}
            multiple
            label={t.breaks[end]}
            today={today}
            min={reach[0] ?? today}
            max={reach.at(-1) ?? today}
            opensAt={draft[end] || undefined}
            chosen={chosen}
            lookOf={lookOf}
            onDayPress={pick}
          />
        </Panel>
      </View>
      {old && <ActionButton kind="danger" label={t.breaks.delete} onPress={remove} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: SPACE.md, paddingHorizontal: SPACE.xl },
  fields: { gap: SPACE.sm },
  month: { padding: SPACE.xs },
});
