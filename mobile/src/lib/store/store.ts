import type { ReminderSetting } from "@garbage/protocol";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useStore } from "zustand";

import { SERVER_URL } from "../api/server-url";
import { secretStore } from "../storage/secret-store";
import { Device, type DeviceState } from "./device";
import type { GarbageType } from "./garbage-type";
import { reminderOf, typesOf } from "./selectors";

export const device = new Device({
  storage: AsyncStorage,
  secrets: secretStore,
  serverUrl: SERVER_URL ?? "",
  fetch: (request) => fetch(request),
  now: () => Date.now(),
});

export function useDevice<T>(select: (state: DeviceState) => T): T {
  return useStore(device.store, select);
}

/** The household's types in creation order, or null until they have been fetched once. */
export function useTypes(): GarbageType[] | null {
  return useDevice(typesOf);
}

export function useReminderSetting(): ReminderSetting {
  return useDevice(reminderOf);
}

/** Empty until a server is chosen, in a build that has none built in. */
export function useServerUrl(): string {
  return useDevice((state) => state.server.connection.serverUrl);
}
