import type { ReactNode } from "react";
import { View } from "react-native";

import { HAIRLINE, usePalette } from "@/components/ui/theme";
import { WeekdayHeader } from "@/components/ui/weekday-header";

import { useDayWidth } from "../use-calendar-layout";

/** As wide as the grid, which scrolls beneath it. */
export function WeekdayRow(): ReactNode {
  const width = 7 * useDayWidth();
  const { line } = usePalette();
  return (
    <View style={{ width, alignSelf: "center", borderBottomWidth: HAIRLINE, borderColor: line }}>
      <WeekdayHeader />
    </View>
  );
}
