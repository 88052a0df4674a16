import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { applicationId } from "expo-application";
import IntentLauncher from "expo-intent-launcher/build/ExpoIntentLauncher";
import { getLocales } from "expo-localization";
import * as Notifications from "expo-notifications";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { defineTask } from "expo-task-manager";
import { Alert, Linking, Platform } from "react-native";

import { shownOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { submit } from "@/lib/sync/edits";

import { ACCOUNT, answer, japan, launch, press, resumeAt, settle, typeOf, weekly } from "./app";

const { system } = Notifications;
const types = [typeOf("Plastic", weekly(1, 3), { skipHolidays: true }), typeOf("Cans", weekly(3))];
const launchReminding = (more) =>
  launch({ path: "/settings", types, reminder: { enabled: true }, ...more });

const pending = () => [...system.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);
const firstOf = (count) =>
  pending()
    .slice(0, count)
    .map(({ trigger, content }) => [trigger.date, content.body]);

async function flip(name, value) {
  fireEvent(screen.getByLabelText(name), "valueChange", value);
  await settle();
}

async function edit(kind, id, changes) {
  const base = shownOf(device.state, { kind, id });
  await act(async () => void submit(device, [{ kind, id, base, fields: { ...base, ...changes } }]));
  await settle();
}

async function chooseTime(hours, minutes, label = /^Reminder time/) {
  if (Platform.OS === "android") await press(label);
  const picker =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen
          .UNSAFE_getAllByType("DateTimePicker")
          .find(({ props }) => label.test(props.accessibilityLabel)).props;
  expect(picker.minuteInterval).toBe(5);
  await act(async () => picker.onValueChange({}, new Date(2027, 0, 6, hours, minutes)));
  await settle();
}

afterEach(() => void (system.rejectsChannels = false));

test("switching on makes the channel, asks, and schedules each due day at the household's 07:00", async () => {
  expect(new Date().getTimezoneOffset()).not.toBe(-540);
  await launchReminding({ reminder: {}, permission: { granted: false, canAskAgain: true } });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(pending()).toEqual([]);

  await flip("Daily reminder", true);
  const orderOf = (mock) => mock.mock.invocationCallOrder[0];
  expect(orderOf(Notifications.setNotificationChannelAsync)).toBeLessThan(
    orderOf(Notifications.requestPermissionsAsync),
  );
  expect(device.state.outbox).toMatchObject([{ kind: "reminder", fields: { enabled: true } }]);
  const sent = await Promise.all(fetch.mock.calls.map(([request]) => request.text()));
  expect(sent).toContainEqual(expect.stringContaining('"deviceToken":"local:'));
  expect(pending()[0]).toEqual({
    identifier: "2027-01-06",
    content: { title: "Today's garbage", body: "Plastic・Cans", sound: "default" },
    trigger: {
      type: "date",
      date: Date.parse("2027-01-05T22:00:00Z"),
      channelId: "daily-reminder",
    },
  });
  // Monday the 11th is a holiday.
  expect(firstOf(3).slice(1)).toEqual([
    [japan("2027-01-13 07:00"), "Plastic・Cans"],
    [japan("2027-01-18 07:00"), "Plastic"],
  ]);
  expect(pending().at(-1)).toMatchObject({
    content: { title: "Keep your reminders coming" },
    trigger: { date: japan("2027-03-07 07:00") },
  });
});

test("reminding on empty days fills all 60, which stays under iOS's 64", async () => {
  await launchReminding();
  await flip("Remind even when nothing is due", true);
  expect(pending()).toHaveLength(61);
  expect(firstOf(2)[1]).toEqual([japan("2027-01-07 07:00"), "Nothing to put out today"]);
  await resumeAt("2027-02-20 06:00");
  expect(pending().length).toBeLessThanOrEqual(64);
  expect(pending().at(-1).trigger.date).toBe(japan("2027-04-21 07:00"));
});

test("an offline edit changes the reminders at once", async () => {
  await launchReminding();
  await edit("type", "Cans", { name: "Tins", rules: weekly(4) });
  expect(firstOf(2)).toEqual([
    [japan("2027-01-06 07:00"), "Plastic"],
    [japan("2027-01-07 07:00"), "Tins"],
  ]);
});

test("a time that has passed is not scheduled", async () => {
  await launchReminding();
  await chooseTime(5, 55);
  expect(firstOf(1)).toEqual([[japan("2027-01-13 05:55"), "Plastic・Cans"]]);
});

test("a day that has had its reminder gets no second one", async () => {
  await launchReminding();
  system.pending.delete("2027-01-06");
  await resumeAt("2027-01-06 07:10");
  await chooseTime(8, 0);
  await flip("Daily reminder", false);
  expect(pending()).toEqual([]);
  await flip("Daily reminder", true);
  expect(firstOf(1)).toEqual([[japan("2027-01-13 08:00"), "Plastic・Cans"]]);
});

test("an alarm that the system is still holding back is not cancelled", async () => {
  await launchReminding();
  await resumeAt("2027-01-06 07:10");
  expect(firstOf(1)).toEqual([[japan("2027-01-06 07:00"), "Plastic・Cans"]]);
});

test("the background task brings in another member's edit", async () => {
  const replies = {};
  await launchReminding({ replies });
  replies["GET /me"] = { ...ACCOUNT, reminder: { ...ACCOUNT.reminder, enabled: true } };
  replies["GET /households/home/types"] = [typeOf("Glass", weekly(5))];
  screen.unmount();
  const [[, task]] = defineTask.mock.calls;
  await task();
  expect(firstOf(1)).toEqual([[japan("2027-01-08 07:00"), "Glass"]]);
});

test("a session that the server loses while the app is closed asks to open it, at the next reminder's time", async () => {
  await launchReminding();
  const [next] = pending();
  screen.unmount();
  fetch.mockImplementation(async () => new Response('{"code":"unauthenticated"}', { status: 401 }));
  const [[, task]] = defineTask.mock.calls;
  await task();
  await task();
  expect(device.state.session).toBeNull();
  expect(pending()).toMatchObject([
    { trigger: next.trigger, content: { title: "Keep your reminders coming" } },
  ]);
});

test("signing out cancels them all", async () => {
  await launchReminding();
  expect(pending()).not.toEqual([]);
  await press("Sign out");
  expect(pending()).toEqual([]);
});

test("being removed cancels them all", async () => {
  const replies = {};
  await launchReminding({ replies });
  replies["GET /me"] = {
    ...ACCOUNT,
    household: null,
    reminder: { ...ACCOUNT.reminder, enabled: true },
  };
  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(pending()).toEqual([]);
  expect(screen.getByText(/You are no longer in “Home”/)).toBeOnTheScreen();
});

test("a denied permission disables the toggle, until the user comes back having allowed it", async () => {
  await launchReminding({ permission: { granted: false, canAskAgain: false } });
  expect(screen.getByLabelText("Daily reminder").props).toMatchObject({
    [Platform.OS === "ios" ? "disabled" : "enabled"]: Platform.OS === "ios",
  });
  Linking.openSettings.mockResolvedValue();
  await press("Open system settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(pending()).toEqual([]);

  system.permission = { granted: true, canAskAgain: true };
  await resumeAt("2027-01-06 06:05");
  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
  expect(firstOf(1)).toEqual([[japan("2027-01-06 07:00"), "Plastic・Cans"]]);
});

test("a failed registration shows the banner", async () => {
  await launchReminding({ reminder: {}, permission: { granted: false, canAskAgain: true } });
  Notifications.requestPermissionsAsync.mockRejectedValueOnce(new Error("no activity"));
  await flip("Daily reminder", true);
  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  expect(device.state.outbox).toEqual([]);
});

test("switching notifications off in the system's settings shows the banner", async () => {
  await launchReminding();
  // Android still says that the app may ask again.
  system.permission = { granted: false, canAskAgain: Platform.OS === "android" };
  await resumeAt("2027-01-06 06:05");
  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
});

test("switching off the reminder's channel alone shows it too", async () => {
  await launchReminding();
  system.channel = { importance: Notifications.AndroidImportance.NONE };
  await resumeAt("2027-01-06 06:05");
  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
});

test.each(["/settings", "/household"])("tapping a reminder opens Today from %s", async (path) => {
  const app = await launchReminding({ path });
  await act(async () => system.tapListeners.forEach((listener) => listener({})));
  await settle();
  expect(app.getPathname()).toBe("/today");
});

test("a reminder that goes off while the app is open shows in it, until it is switched off", async () => {
  await launchReminding();
  const toast = /^Today's garbage\sPlastic・Cans$/;
  expect(screen.queryByText(toast)).toBeNull();
  await act(async () => system.deliver("2027-01-06"));
  expect(screen.getByText(toast)).toBeOnTheScreen();
  await flip("Daily reminder", false);
  expect(system.receivedListeners.size).toBe(0);
});

test("only Android leads to the app's Alarms & reminders, at the first switch and from a row", async () => {
  await launchReminding({ reminder: {} });
  const isAndroid = Platform.OS === "android";
  Alert.alert.mockClear();
  await flip("Evening before", true);
  if (isAndroid) await answer("Open system settings");
  await flip("Daily reminder", true);
  expect(Alert.alert).toHaveBeenCalledTimes(isAndroid ? 1 : 0);

  if (isAndroid) await press(/^Alarms & reminders/);
  else expect(screen.queryByText("Alarms & reminders")).toBeNull();
  expect(applicationId).toBeTruthy();
  const ownPage = [
    "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
    { data: `package:${applicationId}` },
  ];
  expect(IntentLauncher.startActivity.mock.calls).toEqual(isAndroid ? [ownPage, ownPage] : []);
});

test("reminders switch on where the channel calls are rejected", async () => {
  system.rejectsChannels = true;
  await launchReminding({ reminder: {}, permission: { granted: false, canAskAgain: true } });
  await flip("Daily reminder", true);
  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
  expect(firstOf(1)).toEqual([[japan("2027-01-06 07:00"), "Plastic・Cans"]]);
});

test("a launch and a resume each renew the reminders once", async () => {
  const renewals = Notifications.getAllScheduledNotificationsAsync.mockClear();
  await launchReminding();
  expect(renewals).toHaveBeenCalledTimes(1);
  await resumeAt("2027-01-06 06:05");
  expect(renewals).toHaveBeenCalledTimes(2);
});

test("a late daily time points to the evening before, which is folded until it is on", async () => {
  await launchReminding();
  const hint = /switch on “Evening before”/;
  expect(screen.queryByText(hint)).toBeNull();
  expect(screen.queryByText("Evening time")).toBeNull();
  await chooseTime(21, 0);
  expect(screen.getByText(hint)).toBeOnTheScreen();

  await flip("Evening before", true);
  expect(screen.queryByText(hint)).toBeNull();
  expect(screen.getByText(/Next reminder: Wed, Jan 6 21:00/)).toBeOnTheScreen();
  await flip("Daily reminder", false);
  expect(screen.getByText(/Next reminder: Tue, Jan 12 20:00/)).toBeOnTheScreen();
  expect(pending()[0]).toMatchObject({
    content: { title: "Tomorrow's garbage", body: "Plastic・Cans" },
    trigger: { date: japan("2027-01-12 20:00") },
  });
});

test("an evening that has had its reminder gets no second one, and the morning still comes", async () => {
  await launchReminding({ reminder: { enabled: true, eveningEnabled: true } });
  system.pending.delete("2027-01-06");
  await resumeAt("2027-01-12 20:10");
  // The system is still holding it back.
  expect(firstOf(1)).toEqual([[japan("2027-01-12 20:00"), "Plastic・Cans"]]);
  await act(async () => system.deliver("evening-2027-01-13"));
  await chooseTime(21, 0, /^Evening time/);
  expect(firstOf(2)).toEqual([
    [japan("2027-01-13 07:00"), "Plastic・Cans"],
    [japan("2027-01-17 21:00"), "Plastic"],
  ]);
});

test("a day that was announced while the clock ran ahead is announced when it comes", async () => {
  await launchReminding();
  system.pending.delete("2027-01-13");
  await resumeAt("2027-01-13 08:00");
  await resumeAt("2027-01-12 08:00");
  expect(firstOf(1)).toEqual([[japan("2027-01-13 07:00"), "Plastic・Cans"]]);
});

test("both reminders on every day stay under 64, and end by asking to open the app", async () => {
  await launchReminding({
    reminder: { enabled: true, eveningEnabled: true, remindWhenEmpty: true },
  });
  expect(firstOf(2)[1]).toEqual([japan("2027-01-06 20:00"), "Nothing to put out tomorrow"]);
  await resumeAt("2027-01-06 20:10");
  expect(pending()).toHaveLength(63);
  expect(pending().at(-1)).toMatchObject({
    content: { title: "Keep your reminders coming" },
    trigger: { date: japan("2027-02-06 07:00") },
  });
});

test("a break and a moved date, entered offline, change both reminders", async () => {
  await launchReminding({ reminder: { enabled: true, eveningEnabled: true } });
  await edit("breaks", "home", { breaks: [{ from: "2027-01-06", to: "2027-01-13" }] });
  await edit("type", "Plastic", { skippedDates: ["2027-01-18"], addedDates: ["2027-01-08"] });
  expect(firstOf(3)).toEqual([
    [japan("2027-01-07 20:00"), "Plastic"],
    [japan("2027-01-08 07:00"), "Plastic"],
    [japan("2027-01-19 20:00"), "Plastic・Cans"],
  ]);
});

test("the title asks to check the year-end break until the household has answered", async () => {
  await launchReminding({ reminder: { enabled: true, eveningEnabled: true } });
  await resumeAt("2027-12-27 06:00");
  const titles = () =>
    pending()
      .filter(({ identifier }) => /12-2[79]$/.test(identifier))
      .map(({ content }) => content.title);
  expect(titles()).toEqual([
    "Today's garbage",
    "Tomorrow's garbage: check the year-end break",
    "Today's garbage: check the year-end break",
  ]);
  await edit("breaks", "home", { collectsAtNewYear: true });
  expect(titles()).toEqual(["Today's garbage", "Tomorrow's garbage", "Today's garbage"]);
});

test("a type that this release cannot read is never passed off as not due", async () => {
  await launchReminding({ types: [...types, typeOf("Glass", [{ kind: "fullMoon" }])] });
  expect(firstOf(2)).toEqual([
    [japan("2027-01-06 07:00"), "Plastic・Cans\nUpdate the app to see the days for Glass."],
    [japan("2027-01-07 07:00"), "Update the app to see the days for Glass."],
  ]);
});

test("what the server sent to a browser does not stand for the phone's own reminder", async () => {
  const announced = { daily: "2027-01-06", evening: null };
  await launchReminding({ reminder: { enabled: true, announced } });
  expect(screen.getByText(/Next reminder: Wed, Jan 6 07:00/)).toBeOnTheScreen();
  expect(firstOf(1)).toEqual([[japan("2027-01-06 07:00"), "Plastic・Cans"]]);
});

test("reminders follow the device's language", async () => {
  await launchReminding();
  getLocales.mockReturnValue([{ languageCode: "fr" }, { languageCode: "ja" }]);
  await resumeAt("2027-01-06 06:05");
  getLocales.mockReturnValue([{ languageCode: "en" }]);
  expect(pending()[0].content).toMatchObject({ title: "今日のごみ", body: "Plastic・Cans" });
});
