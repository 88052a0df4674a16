import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { pickerGround } from "@/components/ui/month-picker";
import { SwatchEntry, SwatchKey } from "@/components/ui/swatch-key";
import { usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

/** What the move picker's marks mean. A screen reader hears them with each day instead. */
export function PickerKey({ hasBreaks }: { hasBreaks: boolean }): ReactNode {
  const { calendar } = useMessages();
  const palette = usePalette();
  return (
    <SwatchKey aria-hidden>
      <SwatchEntry
        label={calendar.alreadyDue}
        swatch={[styles.swatch, styles.dot, { backgroundColor: palette.ink }]}
      />
      <SwatchEntry
        label={calendar.holiday}
        swatch={[styles.swatch, pickerGround({ isHoliday: true }, palette)]}
      />
      {hasBreaks && (
        <SwatchEntry
          label={calendar.break}
          swatch={[styles.swatch, pickerGround({ isBreak: true }, palette)]}
        />
      )}
    </SwatchKey>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 16, height: 16, borderRadius: 8, borderWidth: 1, borderColor: "transparent" },
  dot: { width: 6, height: 6 },
});
