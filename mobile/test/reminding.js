// A phone on Settings with the daily reminder on, and what it has scheduled.
import { system } from "expo-notifications";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { launch, picker, press, settle, typeOf, weekly } from "./app";

export const types = [
  typeOf("Plastic", weekly(1, 3), { skipHolidays: true }),
  typeOf("Cans", weekly(3)),
];
export const launchReminding = (more) =>
  launch({ path: "/settings", types, reminder: { enabled: true }, ...more });

export const pending = () =>
  [...system.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);
export const firstOf = (count) =>
  pending()
    .slice(0, count)
    .map(({ trigger, content }) => [trigger.date, content.body]);

export async function flip(name, value) {
  fireEvent(screen.getByLabelText(name), "valueChange", value);
  await settle();
}

export async function chooseTime(hours, minutes, label = /^Reminder time/) {
  if (Platform.OS === "android") await press(label);
  const { minuteInterval, onValueChange } = picker("time", label);
  expect(minuteInterval).toBe(5);
  await act(async () => onValueChange({}, new Date(2027, 0, 6, hours, minutes)));
  await settle();
}
