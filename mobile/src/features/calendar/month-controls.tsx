import type { MonthIndex } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GlyphButton } from "@/components/glyph-button";
import { Tappable } from "@/components/tappable";
import { TARGET } from "@/components/theme";
import { Words } from "@/components/words";
import type { CalendarRange } from "@/lib/calendar-range";
import { useMessages } from "@/lib/messages";

type Props = { shown: MonthIndex; range: CalendarRange; onChange: (index: MonthIndex) => void };

export function MonthControls({ shown, range, onChange }: Props): ReactNode {
  const { calendar } = useMessages();
  return (
    <>
      <GlyphButton
        glyph="previous"
        tone="accent"
        label={calendar.previous}
        disabled={shown <= range.first}
        onPress={() => onChange(shown - 1)}
      />
      <Tappable onPress={() => onChange(range.current)} style={styles.today}>
        <Words size="strong" tone="accent" maxFontSizeMultiplier={1.25}>
          {calendar.toToday}
        </Words>
      </Tappable>
      <GlyphButton
        glyph="next"
        tone="accent"
        label={calendar.next}
        disabled={shown >= range.last}
        onPress={() => onChange(shown + 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  today: { minWidth: TARGET, minHeight: TARGET, alignItems: "center", justifyContent: "center" },
});
