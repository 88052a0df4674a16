import { twoDigits } from "@garbage/recurrence";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { usePalette } from "../theme";
import { PickerButton } from "./picker-button";
import { MINUTE_STEP, type TimeFieldProps, hoursOf } from "./picker-props";

/** The Date only carries the hour and minute. No zone changes its clock on this day. */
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
      // Android's dial offers all 24 hours. Fold them into the allowed half, so 8 becomes 20 for an
      // evening.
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
