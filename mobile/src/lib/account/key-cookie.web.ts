// Safari erases localStorage after days without a visit, but keeps cookies that a server has set.
import { KEY_COOKIES } from "@garbage/protocol";

import { type Connection, request } from "../api/request";
import type { Device, Server } from "../store/device";
import type { RememberedAccount } from "./key-cookie";

const isHttps = window.location.protocol === "https:";

/** A connection whose requests do not change the app's online or offline state. */
const quietly = (connection: Connection): Connection => ({ ...connection, onReachable: () => {} });

/** Needs no network: the key cannot be read without the pad that this deletes. */
export function forgetKeyCookie(): void {
  const emptyPad = isHttps ? `__Secure-${KEY_COOKIES.pad}=; Secure` : `${KEY_COOKIES.pad}=`;
  document.cookie = `${emptyPad}; Path=${KEY_COOKIES.path}; SameSite=Strict; Max-Age=0`;
}

export async function renewKeyCookie(device: Device): Promise<void> {
  const { session, server } = device.state;
  const key = await server.accountKey.read();
  if (!session || !key) return;
  // Ask the browser to keep localStorage too, for unsent edits. Plain HTTP lacks this API.
  navigator.storage?.persist().catch(() => {});
  try {
    await request(quietly(server.connection), session.token, (api) =>
      api.PUT("/auth/key-cookie", { body: { key, isHttps } }),
    );
  } finally {
    // A slow reply must not bring back an account that was forgotten meanwhile.
    const hasSignedOut = device.state.session?.token !== session.token;
    if (hasSignedOut && (await server.accountKey.read()) !== key) forgetKeyCookie();
  }
}

/** The reply also deletes what is left of a forgotten key. */
export async function readKeyCookie({ connection }: Server): Promise<RememberedAccount | null> {
  const { account } = await request(quietly(connection), undefined, (api) =>
    api.POST("/auth/key-cookie/read", { body: { isHttps } }),
  );
  return account;
}
