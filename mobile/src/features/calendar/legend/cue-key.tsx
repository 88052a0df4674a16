import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SwatchEntry, SwatchKey } from "@/components/ui/swatch-key";
import { usePalette } from "@/components/ui/theme";
import { SIGNS } from "@/lib/dates/signs";
import { useMessages } from "@/lib/messages";

import type { Cues } from "../day-facts";
import { groundOf } from "../grid/day-cell";
import { HolidayCorner } from "../grid/holiday-corner";

const sign = (text: string): ReactNode => (
  <AppText allowFontScaling={false} style={styles.sign}>
    {text}
  </AppText>
);

/** What the tints and signs in the shown month mean. */
export function CueKey({ hasHoliday, hasBreak, hasChange, hasCheck }: Cues): ReactNode {
  const t = useMessages();
  const palette = usePalette();
  const swatch = [styles.swatch, { borderColor: palette.line }];
  return (
    <SwatchKey>
      {hasHoliday && (
        <SwatchEntry
          label={t.calendar.holiday}
          swatch={[swatch, groundOf({ isHoliday: true }, palette)]}
        >
          <HolidayCorner />
        </SwatchEntry>
      )}
      {hasBreak && (
        <SwatchEntry
          label={t.calendar.break}
          swatch={[swatch, groundOf({ isBreak: true }, palette)]}
        />
      )}
      {hasChange && (
        <SwatchEntry label={t.calendar.changed} swatch={swatch}>
          {sign(SIGNS.changed)}
        </SwatchEntry>
      )}
      {hasCheck && (
        <SwatchEntry
          label={t.checkYearEnd}
          swatch={[swatch, groundOf({ needsCheck: true }, palette)]}
        >
          {sign(SIGNS.check)}
        </SwatchEntry>
      )}
    </SwatchKey>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 18, height: 18, margin: 1, borderWidth: 1, borderRadius: 4, overflow: "hidden" },
  sign: { fontSize: 13, lineHeight: 16, fontWeight: "700", textAlign: "center" },
});
