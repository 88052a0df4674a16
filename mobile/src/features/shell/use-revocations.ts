import { useQuery } from "@tanstack/react-query";

import { sendRevocations } from "@/lib/account/sign-out";
import { device } from "@/lib/store/store";

const RETRY_MS = 30_000;

/** Tells the server of a sign-out made offline: on launch, resume and reconnect, and on a timer. */
export function useRevocations(): void {
  useQuery({
    queryKey: ["revocations"],
    queryFn: () => sendRevocations(device).then(() => null),
    refetchInterval: RETRY_MS,
    notifyOnChangeProps: [],
  });
}
