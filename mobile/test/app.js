// The real routes on a phone that is offline, with a household in storage.
import { DEFAULT_REMINDER } from "@garbage/protocol";
import { TYPE_COLORS } from "@garbage/recurrence";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { system } from "expo-notifications";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Alert, AppState, Platform } from "react-native";

import { useRegistration } from "@/lib/reminders/registration";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import { device } from "@/lib/store/store";
import { queryClient } from "@/lib/sync/refresh";

export const japan = (time) => Date.parse(`${time.replace(" ", "T")}+09:00`);
export const weekly = (...weekdays) => [{ kind: "weekly", weekdays }];

const updatedAt = "2027-01-01T00:00:00.000Z";
const owner = { userId: "me", displayName: "Owner", role: "owner", joinedAt: updatedAt };

export const ACCOUNT = {
  user: { id: "me", displayName: "Owner", createdAt: updatedAt },
  household: {
    id: "home",
    name: "Home",
    ownerId: "me",
    timezone: "Asia/Tokyo",
    createdAt: updatedAt,
    members: [owner],
  },
  reminder: { ...DEFAULT_REMINDER, deviceTokens: [] },
};

export const typeOf = (name, rules, more) => ({
  id: name,
  name,
  rules,
  color: TYPE_COLORS[0],
  skipHolidays: false,
  updatedAt,
  ...more,
});

/** Lets storage, effects and short timers finish. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(1100));

/** `replies` answers requests by "METHOD /path". Any other finds no network. */
export async function launch({
  path = "/",
  types = [],
  reminder = {},
  signedIn = true,
  permission,
  replies = {},
} = {}) {
  await AsyncStorage.clear();
  queryClient.clear();
  device.store.setState(device.store.getInitialState(), true);
  useRegistration.setState(useRegistration.getInitialState(), true);
  system.pending.clear();
  system.channel = null;
  system.permission = permission ?? { granted: true, canAskAgain: true };
  AppState.addEventListener.mockClear();
  jest.spyOn(Alert, "alert").mockImplementation(() => {});

  global.fetch = jest.fn(async (request) => {
    const reply =
      replies[`${request.method} ${new URL(request.url).pathname.replace("/api/v1", "")}`];
    if (!reply) throw new TypeError("Network request failed");
    return new Response(JSON.stringify(reply));
  });

  const { storage } = device;
  if (signedIn) await storage.write(STORAGE_KEYS.session, { token: "token", userId: "me" });
  await storage.write(STORAGE_KEYS.account("me"), {
    ...ACCOUNT,
    reminder: { ...ACCOUNT.reminder, ...reminder },
  });
  await storage.write(STORAGE_KEYS.snapshot("me", "home"), {
    types,
    syncedAt: japan("2027-01-05 21:00"),
  });
  await storage.write(STORAGE_KEYS.holidays(2027), [
    { date: "2027-01-11", name: "成人の日", nameEn: "Coming of Age Day" },
  ]);

  const app = renderRouter("./src/app", { initialUrl: path });
  jest.setSystemTime(japan("2027-01-06 06:00"));
  await settle();
  return app;
}

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Taps a button of the system dialog that is open. */
export async function answer(text) {
  const [, , buttons] = Alert.alert.mock.lastCall;
  await act(async () => buttons.find((button) => button.text === text).onPress());
  await settle();
}

/** What the system's picker was opened with. iOS has several in the page at once. */
export const picker = (mode, label = /^/) =>
  Platform.OS === "android"
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen
        .UNSAFE_getAllByType("DateTimePicker")
        .find(({ props }) => props.mode === mode && label.test(props.accessibilityLabel)).props;

/** The user comes back to the app at `time` in Japan. */
export async function resumeAt(time) {
  jest.setSystemTime(japan(time));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
  );
  await settle();
}
