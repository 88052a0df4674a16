import { useQuery, useQueryClient } from "@tanstack/react-query";

import { STORAGE_KEYS } from "@/lib/storage/keys";
import type { Prompts } from "@/lib/storage/records";
import { device, useDevice } from "@/lib/store/store";

/** What this device has put off for this household. Undefined until it has been read. */
export function usePrompts(): [Prompts | undefined, (changes: Prompts) => void] {
  const queryClient = useQueryClient();
  const userId = useDevice((state) => state.session?.userId ?? "");
  const householdId = useDevice((state) => state.account?.household?.id ?? "");
  const entry = STORAGE_KEYS.prompts(userId, householdId);
  const queryKey = [entry.key];
  const { data } = useQuery({
    queryKey,
    queryFn: async () => (await device.storage.read(entry)) ?? {},
  });

  function remember(changes: Prompts): void {
    const prompts = { ...data, ...changes };
    queryClient.setQueryData(queryKey, prompts);
    void device.storage.cache(entry, prompts);
  }

  return [data, remember];
}
