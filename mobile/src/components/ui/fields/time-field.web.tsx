import { twoDigits } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMessages } from "@/lib/messages";

import { AppText } from "../app-text";
import { SPACE, usePalette } from "../theme";
import { browserFieldStyle } from "./browser-field";
import { MINUTE_STEP, type TimeFieldProps, hoursOf } from "./picker-props";

function options(first: number, count: number, step: number): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <option key={index}>{twoDigits(first + index * step)}</option>
  ));
}

/** Two lists, since a browser's time picker offers every minute whatever its step. */
export function TimeField({ label, value, half, onChange }: TimeFieldProps): ReactNode {
  const t = useMessages();
  const style = { ...browserFieldStyle(usePalette()), padding: `0 ${SPACE.sm}px` };
  const [hour, minute] = value.split(":");
  const hours = hoursOf(half);
  return (
    <View
      role="group"
      aria-label={label}
      style={{ flexDirection: "row", alignItems: "center", gap: SPACE.xs }}
    >
      <select
        aria-label={t.date.hour}
        value={hour}
        style={style}
        onChange={({ target }) => onChange(`${target.value}:${minute}`)}
      >
        {options(hours.first, hours.count, 1)}
      </select>
      <AppText>:</AppText>
      <select
        aria-label={t.date.minute}
        value={minute}
        style={style}
        onChange={({ target }) => onChange(`${hour}:${target.value}`)}
      >
        {options(0, 60 / MINUTE_STEP, MINUTE_STEP)}
        {Number(minute) % MINUTE_STEP !== 0 && <option>{minute}</option>}
      </select>
    </View>
  );
}
