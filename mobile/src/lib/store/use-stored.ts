import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { JsonStorage } from "../storage/json-storage";
import type { StorageKey } from "../storage/keys";
import { useServerUrl } from "./store";

/** Reads and writes one stored record. It is undefined until read, and null if there is none. */
export function useStored<T>(
  storage: JsonStorage,
  entry: StorageKey<T>,
): [value: T | null | undefined, keep: (value: T) => void] {
  const queryClient = useQueryClient();
  const queryKey = ["stored", useServerUrl(), entry.key];
  const { data } = useQuery({ queryKey, queryFn: () => storage.read(entry), gcTime: 0 });
  function keep(value: T): void {
    queryClient.setQueryData(queryKey, value);
    void storage.cache(entry, value);
  }
  return [data, keep];
}
