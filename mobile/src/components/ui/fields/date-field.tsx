import { LIMITS, fromLocalDate, toLocalNoon } from "@garbage/recurrence";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { useMessages } from "@/lib/messages";

import { usePalette } from "../theme";
import { PickerButton } from "./picker-button";
import type { DateFieldProps } from "./picker-props";

/** Android's date dialog, or iOS's calendar unfolding below the field. */
export function DateField({
  label,
  value,
  suggested,
  invalid,
  onChange,
}: DateFieldProps): ReactNode {
  const t = useMessages();
  const palette = usePalette();
  const [unfolded, setUnfolded] = useState(false);
  const picker = {
    mode: "date",
    value: toLocalNoon(value || suggested),
    minimumDate: toLocalNoon(LIMITS.earliestAnchor),
    maximumDate: toLocalNoon(LIMITS.latestAnchor),
    onValueChange: (_event: unknown, date: Date) => onChange(fromLocalDate(date)),
  } as const;

  function open(): void {
    if (Platform.OS === "android") return DateTimePickerAndroid.open(picker);
    // iOS shows its opening date as chosen, and reports no tap on it.
    if (!value) onChange(suggested);
    setUnfolded(!unfolded);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value ? t.date.shortWithYear(value) : t.date.choose}
        invalid={invalid}
        onPress={open}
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
