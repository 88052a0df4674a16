import { useQuery } from "@tanstack/react-query";

import { forgetKeyCookie, readKeyCookie, renewKeyCookie } from "@/lib/account/key-cookie";
import { device, useDevice } from "@/lib/store/store";

const RENEW_MS = 24 * 60 * 60 * 1000;
const RETRY_MS = 30_000;

async function updateKeyCookie(): Promise<null> {
  const { session, lastSession, server } = device.state;
  if (lastSession?.endedBy === "deletion") forgetKeyCookie();
  // Reading makes the server delete a forgotten key's HttpOnly cookie, which scripts cannot do.
  await (session ? renewKeyCookie(device) : readKeyCookie(server));
  return null;
}

/** Keeps a browser's cookies in step with its account: at once, on launch, and once a day. */
export function useKeyCookie(): void {
  const token = useDevice((state) => state.session?.token);
  const endedBy = useDevice((state) => state.lastSession?.endedBy);
  useQuery({
    queryKey: ["key-cookie", token, endedBy],
    queryFn: updateKeyCookie,
    staleTime: RENEW_MS,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : RENEW_MS),
    notifyOnChangeProps: [],
  });
}
