import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { system } from "expo-notifications";
import { renderRouter, screen } from "expo-router/testing-library";
import { defineTask } from "expo-task-manager";

import { currentMessages, useChosenLanguage, useMessages } from "@/lib/messages";
import { device } from "@/lib/store/store";

import { launch, press, resumeAt, settle, typeOf, weekly } from "./app";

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
