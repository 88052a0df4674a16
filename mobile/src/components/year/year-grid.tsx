import type { MonthIndex } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { COLUMN, SPACE } from "../ui/theme";
import { SmallMonth } from "./small-month";
import type { YearFacts } from "./year-days";
import { monthsFrom } from "./year-span";

const MARGIN = SPACE.md;
const LEAST_GAP = 10;
/** From this text size on, the months grow by standing two abreast. */
const LARGE_TEXT = 1.3;

type Props = { first: MonthIndex; facts: YearFacts; onOpen: (month: MonthIndex) => void };

/** Twelve small months, as a leaflet prints them. */
export function YearGrid({ first, facts, onOpen }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const abreast = fontScale >= LARGE_TEXT ? 2 : 3;
  const room = Math.min(width, COLUMN.maxWidth) - 2 * MARGIN - (abreast - 1) * LEAST_GAP;
  const cell = Math.floor(room / abreast / 7);
  return (
    <View style={styles.grid}>
      {monthsFrom(first).map((month) => (
        <SmallMonth
          key={month}
          month={month}
          facts={facts}
          cell={cell}
          showsYear={month === first || month % 12 === 0}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACE.sm,
    paddingHorizontal: MARGIN,
  },
});
