// TanStack Query decides when to fetch. What is fetched lives in the device's own store.
import {
  QueryClient,
  type UseQueryOptions,
  focusManager,
  onlineManager,
  useQuery,
} from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";

import { hasQueuedEdits } from "../store/selectors";
import { device, useDevice } from "../store/store";
import { sync } from "./sync";

const REFRESH_MS = 60_000;
const RETRY_MS = 5000;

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
  const subscription = addNetworkStateListener(({ isConnected }) =>
    setOnline(isConnected !== false),
  );
  return () => subscription.remove();
});

export function refresh(): void {
  // Only the active query: those of an earlier session or household would run the same sync again.
  void queryClient.refetchQueries({ queryKey: ["sync"], type: "active" }, { cancelRefetch: false });
}

/** A new session or household is a new query, and so is fetched at once. */
function useSyncQuery(): UseQueryOptions<null> {
  const token = useDevice((state) => state.session?.token);
  const householdId = useDevice((state) => state.account?.household?.id);
  return {
    queryKey: ["sync", token, householdId],
    queryFn: () => sync(device).then(() => null),
    enabled: token !== undefined,
  };
}

/** Syncs on launch, resume and reconnect, every minute, and sooner while something is stuck. */
export function useSyncLoop(): void {
  const stuck = useDevice((state) => state.offline || hasQueuedEdits(state));
  useQuery({
    ...useSyncQuery(),
    refetchInterval: ({ state }) => (stuck || state.error ? RETRY_MS : REFRESH_MS),
    notifyOnChangeProps: [],
  });
}

export function useSyncFailed(): boolean {
  return useQuery(useSyncQuery()).isError;
}

export function useRefreshOnFocus(): void {
  useFocusEffect(useCallback(() => refresh(), []));
}
