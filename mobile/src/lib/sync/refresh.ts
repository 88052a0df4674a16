// TanStack Query decides when to fetch. What is fetched lives in the device's own store.
import { QueryClient, focusManager, onlineManager, useQuery } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";

import { waitAtMost } from "../platform/wait-at-most";
import { isQueued } from "../store/selectors";
import { device, useDevice } from "../store/store";
import { sync } from "./sync";

const REFRESH_MS = 60_000;
const RETRY_MS = 5000;
const BRIEF_MS = 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always": a server on the home network can be reachable while the internet is not.
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (status) =>
    setFocused(status === "active"),
  );
  return () => subscription.remove();
});

onlineManager.setEventListener((setOnline) => {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    setOnline(isConnected !== false);
    if (isConnected !== false) return;
    device.connection.onReachable("unreachable");
    // Try anyway: a server on this same device answers with no network.
    void refresh();
  });
  return () => subscription.remove();
});

/** Resolves when the sync is over, however it went. */
export function refresh(): Promise<void> {
  // Only the active query: those of an earlier session or household would run the same sync again.
  return queryClient.refetchQueries(
    { queryKey: ["sync"], type: "active" },
    { cancelRefetch: false },
  );
}

/** Syncs to see others' changes, but waits at most a second. */
export async function refreshBriefly(): Promise<void> {
  if (device.state.offline) return;
  await waitAtMost(BRIEF_MS, refresh());
}

/** Syncs on launch, resume and reconnect, every minute, and sooner while something is stuck. */
export function useSyncLoop(): void {
  const token = useDevice((state) => state.session?.token);
  const householdId = useDevice((state) => state.account?.household?.id);
  const stuck = useDevice((state) => state.offline || state.stale || state.outbox.some(isQueued));
  useQuery({
    // A new session or household is a new query, and so is fetched at once.
    queryKey: ["sync", token, householdId],
    queryFn: () => sync(device).then(() => null),
    enabled: token !== undefined,
    refetchInterval: stuck ? RETRY_MS : REFRESH_MS,
    notifyOnChangeProps: [],
  });
}

export function useRefreshOnFocus(): void {
  useFocusEffect(useCallback(() => void refresh(), []));
}
