import type { IsoDate } from "@garbage/recurrence";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { DateField } from "@/components/ui/fields/date-field";
import { FieldNote } from "@/components/ui/fields/field-note";
import { Section } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import { calendarStart } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";

type Props = { start: IsoDate; latest: IsoDate; onChange: (start: IsoDate) => void };

/** The first day for which the leaflet counts. It stays a link until someone wants another. */
export function StartField({ start, latest, onChange }: Props): ReactNode {
  const t = useMessages();
  const say = t.leaflet.review;
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  // An out-of-range value stays here, since a date passes through such values as it is typed.
  const [unusable, setUnusable] = useState<IsoDate>();
  if (!isOpen) {
    return (
      <ActionButton
        kind="quiet"
        label={say.changeStart(t.date.monthDayYear(start))}
        onPress={() => setOpen(true)}
        style={styles.closed}
      />
    );
  }

  const earliest = calendarStart(today);
  function choose(date: IsoDate): void {
    const isUsable = earliest <= date && date <= latest;
    setUnusable(isUsable ? undefined : date);
    if (isUsable && date !== start) onChange(date);
  }
  return (
    <Section title={say.start}>
      <DateField
        label={say.start}
        value={unusable ?? start}
        suggested={start}
        invalid={unusable !== undefined}
        onChange={choose}
      />
      {unusable !== undefined && (
        <FieldNote kind="error">
          {say.startWithin(t.date.monthDayYear(earliest), t.date.monthDayYear(latest))}
        </FieldNote>
      )}
      {start !== today && (
        <ActionButton kind="secondary" label={say.startToday} onPress={() => choose(today)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // Its text lines up with that of the hint above it.
  closed: {
    alignSelf: "flex-start",
    marginLeft: SPACE.xs + 2,
    marginTop: -SPACE.lg - SPACE.xs,
    marginBottom: -SPACE.md,
  },
});
