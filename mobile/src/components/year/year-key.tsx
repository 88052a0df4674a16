import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useMessages } from "@/lib/messages";

import { SwatchEntry, SwatchKey } from "../ui/swatch-key";
import { usePalette } from "../ui/theme";
import { discStyle, groundStyle } from "./day-styles";
import type { YearFacts } from "./year-days";

/** What the discs and tints mean. Hidden from screen readers: each month says it in words. */
export function YearKey({ facts }: { facts: YearFacts }): ReactNode {
  const t = useMessages();
  const { scheme } = usePalette();
  return (
    <SwatchKey aria-hidden>
      <SwatchEntry
        label={t.year.collected}
        swatch={[styles.swatch, styles.round, discStyle("due", facts.color, scheme)]}
      />
      {facts.hasOffered && (
        <SwatchEntry
          label={t.year.offered}
          swatch={[styles.swatch, styles.round, discStyle("offered", facts.color, scheme)]}
        />
      )}
      {facts.departures.size > 0 && (
        <SwatchEntry
          label={t.year.departs}
          swatch={[styles.swatch, groundStyle("departure", scheme)]}
        />
      )}
      <SwatchEntry
        label={t.calendar.holiday}
        swatch={[styles.swatch, groundStyle("holiday", scheme)]}
      />
      {facts.breakDays.size > 0 && (
        <SwatchEntry
          label={t.calendar.break}
          swatch={[styles.swatch, groundStyle("break", scheme)]}
        />
      )}
    </SwatchKey>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: 3 },
  round: { borderRadius: 7 },
});
