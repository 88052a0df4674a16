import { getLocales } from "expo-localization";
import { create } from "zustand";

import { onForeground } from "../platform/foreground";
import { type Messages, en } from "./en";
import { ja } from "./ja";

/** The first of the device's languages that the app speaks. */
export function currentMessages(): Messages {
  const language = getLocales().find(
    ({ languageCode }) => languageCode === "ja" || languageCode === "en",
  );
  return language?.languageCode === "ja" ? ja : en;
}

export const useMessages = create<Messages>(currentMessages);

// Android changes an app's language without restarting it.
onForeground(() => useMessages.setState(currentMessages(), true));
