// Settings on a phone: what the reminder's switches ask of the system, and the language.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { applicationId } from "expo-application";
import IntentLauncher from "expo-intent-launcher/build/ExpoIntentLauncher";
import { getLocales } from "expo-localization";
import * as Notifications from "expo-notifications";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { defineTask } from "expo-task-manager";
import { Alert, Linking, Platform } from "react-native";

import { currentMessages, useChosenLanguage, useMessages } from "@/lib/messages";
import { reminderOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";

import { answer, japan, launch, picker, press, resumeAt, settle, typeOf, weekly } from "./app";
import { chooseTime, firstOf, flip, launchReminding, pending } from "./reminding";

const { system } = Notifications;

afterEach(() => void (system.rejectsChannels = false));

describe("the reminders", () => {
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

  test("reminders switch on where the channel calls are rejected", async () => {
    system.rejectsChannels = true;
    await launchReminding({ reminder: {}, permission: { granted: false, canAskAgain: true } });
    await flip("Daily reminder", true);
    expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
    expect(firstOf(1)).toEqual([[japan("2027-01-06 07:00"), "Plastic・Cans"]]);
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

  test("the time picker opens at the stored time, and its answer keeps to steps of 5", async () => {
    await launch({ path: "/settings", reminder: { enabled: true, time: "06:45" } });
    if (Platform.OS === "android") await press(/^Reminder time/);
    const { value, minuteInterval, onValueChange } = picker("time", /^Reminder time/);
    expect([value.getHours(), value.getMinutes(), minuteInterval]).toEqual([6, 45, 5]);
    await act(async () => onValueChange({}, new Date(2001, 0, 10, 0, 9)));
    await settle();
    expect(reminderOf(device.state).time).toBe("00:05");
  });
});

describe("the language", () => {
  const firstTitle = () => [...system.pending.values()][0].content.title;

  async function chooseJapanese() {
    getLocales.mockReturnValue([{ languageCode: "en" }]);
    const types = [typeOf("Cans", weekly(4))];
    await launch({ path: "/settings", types, reminder: { enabled: true } });
    await press(/^Language/);
    await press("日本語", "radio");
  }

  /** All that is left of the app is its storage. */
  function quit() {
    screen.unmount();
    device.store.setState(device.store.getInitialState(), true);
    useChosenLanguage.setState(null, true);
    useMessages.setState(currentMessages(), true);
    system.pending.clear();
  }

  test("a chosen language words screens and reminders, until the device's is chosen again", async () => {
    await chooseJapanese();
    await resumeAt("2027-01-06 06:05");
    expect(screen.getByRole("radio", { name: "日本語" })).toBeChecked();
    expect(firstTitle()).toBe("今日のごみ");
    await press("端末の設定に合わせる", "radio");
    expect(firstTitle()).toBe("Today's garbage");

    await press("English", "radio");
    getLocales.mockReturnValue([{ languageCode: "ja" }]);
    await resumeAt("2027-01-06 06:10");
    expect(firstTitle()).toBe("Today's garbage");
    await press("Same as the device", "radio");
    expect(firstTitle()).toBe("今日のごみ");
  });

  test("the first screen after a restart is in the chosen language", async () => {
    await chooseJapanese();
    quit();
    const languages = new Set();
    const stop = device.store.subscribe(
      ({ loaded }) => loaded && languages.add(useMessages.getState().language),
    );
    renderRouter("./src/app", { initialUrl: "/settings" });
    await settle();
    stop();
    expect([...languages]).toEqual(["ja"]);
    expect(screen.getByRole("heading", { name: "設定" })).toBeOnTheScreen();
  });

  test("the background task plans in the chosen language, with no screen opened", async () => {
    await chooseJapanese();
    quit();
    const [[, task]] = defineTask.mock.calls;
    await task();
    expect(firstTitle()).toBe("今日のごみ");
  });

  test("a choice that cannot be stored is not shown as made", async () => {
    await chooseJapanese();
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("Disk full"));
    await press("English", "radio");
    expect(screen.getByRole("radio", { name: "日本語" })).toBeChecked();
    expect(screen.getByText(useMessages.getState().failure.general)).toBeOnTheScreen();
  });
});

test("only an iPhone is told that a closed app does not refresh its reminders", async () => {
  await launchReminding();
  const notes = screen.queryAllByText(/Open the app about once a week/);
  expect(notes).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});
