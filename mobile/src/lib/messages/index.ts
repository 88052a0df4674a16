import type { Language } from "@garbage/recurrence";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";

import { onForeground } from "../platform/foreground";
import { JsonStorage } from "../storage/json-storage";
import { SHARED_KEYS } from "../storage/keys";
import { type Messages, en } from "./en";
import { ja } from "./ja";

const storage = new JsonStorage(AsyncStorage);

/** The language chosen in Settings, or null to follow the device. It belongs to no account. */
export const useChosenLanguage = create<Language | null>(() => null);

/** The chosen language, or else the first of the device's that the app speaks. */
export function currentMessages(): Messages {
  const language =
    useChosenLanguage.getState() ??
    getLocales().find(({ languageCode }) => languageCode === "ja" || languageCode === "en")
      ?.languageCode;
  return language === "ja" ? ja : en;
}

export const useMessages = create<Messages>(currentMessages);

const updateMessages = (): void => useMessages.setState(currentMessages(), true);

// Android changes an app's language without restarting it.
onForeground(updateMessages);

function setLanguage(language: Language | null): void {
  useChosenLanguage.setState(language, true);
  updateMessages();
}

/** Call before any text is shown: the first screen, or a reminder planned in the background. */
export async function loadLanguage(): Promise<void> {
  setLanguage(await storage.read(SHARED_KEYS.language));
}

export async function chooseLanguage(language: Language | null): Promise<void> {
  if (language) await storage.write(SHARED_KEYS.language, language);
  else await storage.remove(SHARED_KEYS.language);
  setLanguage(language);
}
