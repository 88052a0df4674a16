import { twoDigits } from "@garbage/recurrence";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { usePalette } from "../theme";
import { PickerButton } from "./picker-button";
import { MINUTE_STEP, type TimeFieldProps, hoursOf } from "./picker-props";

/** The Date only carries the two numbers. On this day no zone changes its clock. */
const dateAt = (hours: number, minutes: number): Date => new Date(2001, 0, 10, hours, minutes);

export function TimeField({ label, value, half, onChange }: TimeFieldProps): ReactNode {
  const { accent, scheme } = usePalette();
  const { first, count } = hoursOf(half);
  const picker = {
    mode: "time",
    minuteInterval: MINUTE_STEP,
    value: dateAt(Number(value.slice(0, 2)), Number(value.slice(3))),
    onValueChange(_event: unknown, date: Date) {
      const minutes = date.getMinutes() - (date.getMinutes() % MINUTE_STEP);
      // Android's dial offers every hour. For an evening, its 8 means 20.
      const hours = first + (date.getHours() % count);
      onChange(`${twoDigits(hours)}:${twoDigits(minutes)}`);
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
      minimumDate={half && dateAt(first, 0)}
      maximumDate={half && dateAt(first + count - 1, 60 - MINUTE_STEP)}
      accessibilityLabel={label}
      display="compact"
      accentColor={accent}
      themeVariant={scheme}
    />
  );
}
