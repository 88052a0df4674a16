import { LIMITS, fromLocalDate, toLocalNoon } from "@garbage/recurrence";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { useMessages } from "@/lib/messages";

import { PickerButton } from "./picker-button";
import type { DateFieldProps } from "./picker-props";
import { usePalette } from "./theme";

/** Android's date dialog, or iOS's calendar unfolding below the field. */
export function DateField({ label, value, today, invalid, onChange }: DateFieldProps): ReactNode {
  const [t, palette] = [useMessages(), usePalette()];
  const [unfolded, setUnfolded] = useState(false);
  const picker = {
    mode: "date",
    value: toLocalNoon(value || today),
    minimumDate: toLocalNoon(LIMITS.earliestAnchor),
    maximumDate: toLocalNoon(LIMITS.latestAnchor),
    onValueChange: (_event: unknown, date: Date) => onChange(fromLocalDate(date)),
  } as const;
  return (
    <>
      <PickerButton
        label={label}
        text={value ? t.date.shortWithYear(value) : t.date.choose}
        invalid={invalid}
        onPress={() =>
          Platform.OS === "android" ? DateTimePickerAndroid.open(picker) : setUnfolded(!unfolded)
        }
      />
      {unfolded && (
        <DateTimePicker
          {...picker}
          display="inline"
          accentColor={palette.accent}
          themeVariant={palette.scheme}
        />
      )}
    </>
  );
}
