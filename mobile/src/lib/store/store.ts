import type { ReminderSetting } from "@garbage/protocol";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { SERVER_URL } from "../api/server-url";
import type { GarbageType } from "../storage/records";
import { Device, type DeviceState } from "./device";
import { reminderOf, withEdits } from "./selectors";

export const device = new Device({
  storage: AsyncStorage,
  serverUrl: SERVER_URL ?? "",
  fetch: (request) => fetch(request),
  now: () => Date.now(),
});

export function useDevice<T>(select: (state: DeviceState) => T): T {
  return useStore(device.store, select);
}

/** The household's types in creation order, or null until they have been fetched once. */
export function useTypes(): GarbageType[] | null {
  const stored = useDevice((state) => state.snapshot?.types);
  const outbox = useDevice((state) => state.outbox);
  return useMemo(() => (stored ? withEdits(stored, outbox) : null), [stored, outbox]);
}

export function useReminderSetting(): ReminderSetting {
  return useDevice(useShallow(reminderOf));
}
