import { twoDigits } from "@garbage/recurrence";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { usePalette } from "../theme";
import { PickerButton } from "./picker-button";
import { MINUTE_STEP, type TimeFieldProps } from "./picker-props";

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const { accent, scheme } = usePalette();
  const picker = {
    mode: "time",
    minuteInterval: MINUTE_STEP,
    // The Date only carries the two numbers. On this day no zone changes its clock.
    value: new Date(2001, 0, 10, Number(value.slice(0, 2)), Number(value.slice(3))),
    onValueChange(_event: unknown, date: Date) {
      const minutes = date.getMinutes() - (date.getMinutes() % MINUTE_STEP);
      onChange(`${twoDigits(date.getHours())}:${twoDigits(minutes)}`);
    },
  } as const;
  if (Platform.OS === "android") {
    return (
      <PickerButton
        label={label}
        text={value}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      accentColor={accent}
      themeVariant={scheme}
    />
  );
}
