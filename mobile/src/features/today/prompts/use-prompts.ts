import { STORAGE_KEYS } from "@/lib/storage/keys";
import type { Prompts } from "@/lib/storage/records";
import { device, useDevice } from "@/lib/store/store";
import { useStored } from "@/lib/store/use-stored";

/** What this device has put off for this household. Undefined until it has been read. */
export function usePrompts(): [Prompts | undefined, (changes: Prompts) => void] {
  const userId = useDevice((state) => state.session?.userId ?? "");
  const householdId = useDevice((state) => state.account?.household?.id ?? "");
  const [prompts, keep] = useStored(device.storage, STORAGE_KEYS.prompts(userId, householdId));
  return [prompts === null ? {} : prompts, (changes) => keep({ ...prompts, ...changes })];
}
