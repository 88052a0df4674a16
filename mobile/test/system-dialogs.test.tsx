// What the system draws, and so no browser can show: pickers, alerts, the share sheet, a banner.
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { setNotificationHandler } from "expo-notifications";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Alert, Platform, Share } from "react-native";

import { reminderOf, typesOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";

import { answer, launch, press, settle, typeOf, weekly } from "./app";

/** What the picker that is on the screen was opened with. */
const picker = (mode) =>
  Platform.OS === "android"
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getAllByProps({ mode })[0].props;

async function openCans(rules = weekly(4)) {
  const app = await launch({ path: "/schedules", types: [typeOf("Cans", rules)] });
  act(() => router.push("/schedule/Cans"));
  await settle();
  return app;
}

test("the time picker opens at the stored time, and its answer keeps to steps of 5", async () => {
  await launch({ path: "/settings", reminder: { enabled: true, time: "06:45" } });
  if (Platform.OS === "android") await press(/^Reminder time/);
  const { value, minuteInterval, onValueChange } = picker("time");
  expect([value.getHours(), value.getMinutes(), minuteInterval]).toEqual([6, 45, 5]);
  await act(async () => onValueChange({}, new Date(2001, 0, 10, 0, 9)));
  await settle();
  expect(reminderOf(device.state).time).toBe("00:05");
});

test("the date picker opens on the stored day, and closing it changes nothing", async () => {
  const app = await openCans([{ kind: "biweekly", weekdays: [5], anchorDate: "2027-01-01" }]);
  await press(/^Start date/);
  expect(picker("date").value.toDateString()).toBe("Fri Jan 01 2027");
  Alert.alert.mockClear();
  await press("Close");
  expect([app.getPathname(), Alert.alert.mock.calls]).toEqual(["/schedules", []]);
});

test("a confirmation marks its destructive button, and every other way out means no", async () => {
  await openCans();
  await press(/^Delete/);
  const [, , buttons, { onDismiss }] = Alert.alert.mock.lastCall;
  expect(buttons).toMatchObject([
    { text: "Cancel", style: "cancel" },
    { text: "Delete", style: "destructive" },
  ]);
  // Android's Back, or a tap outside.
  await act(async () => onDismiss());
  await settle();
  await press(/^Delete/);
  await answer("Cancel");
  expect(device.state.outbox).toEqual([]);
  await press(/^Delete/);
  await answer("Delete");
  expect(typesOf(device.state)).toEqual([]);
});

test("going back from a changed form asks first, as Close does", async () => {
  const app = await openCans();
  fireEvent.changeText(screen.getByLabelText("Name"), "Tins");
  async function goBack(choice) {
    Alert.alert.mockClear();
    act(() => router.back());
    await settle();
    await answer(choice);
  }
  await goBack("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tins");
  await goBack("Discard");
  expect([app.getPathname(), device.state.outbox]).toEqual(["/schedules", []]);
});

test("a share sheet that is closed says nothing, and one that fails says so", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  await launch({ path: "/feed", replies: { "GET /me/calendar-feed": { path: "/secret" } } });
  await press("Share link");
  expect(share).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/copied|try again/i)).toBeNull();
  share.mockRejectedValue(new Error("No activity"));
  await press("Share link");
  expect(screen.getByText(/try again/i)).toBeOnTheScreen();
});

test("the system is told to show a notification that arrives while the app is open", async () => {
  await launch();
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
