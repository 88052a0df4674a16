// Stores an account key in a browser's cookies, which Safari keeps when it erases localStorage.
import { randomBytes } from "node:crypto";

import { KEY_COOKIES } from "@garbage/protocol";
import type { Context } from "hono";
import { deleteCookie, getCookie, setCookie } from "hono/cookie";
import type { CookieOptions } from "hono/utils/cookie";

const KEY_BYTES = 16;
/** The most that browsers allow. */
const MAX_AGE_SECONDS = 400 * 24 * 60 * 60;

/**
 * Over HTTPS, the `__Host-` prefix stops a neighbouring subdomain from planting a key. That prefix
 * forces the path "/", so the pad uses `__Secure-` and keeps its narrow path.
 */
function cookieOptions(isHttps: boolean): Record<"encryptedKey" | "pad", CookieOptions> {
  const shared = { path: KEY_COOKIES.path, sameSite: "Strict", maxAge: MAX_AGE_SECONDS } as const;
  return {
    encryptedKey: { ...shared, httpOnly: true, prefix: isHttps ? "host" : undefined },
    pad: { ...shared, prefix: isHttps ? "secure" : undefined },
  };
}

/** A one-time pad: the same step encrypts and decrypts. */
function applyPad(hex: string, padHex: string): string {
  const pad = Buffer.from(padHex, "hex");
  const bytes = Buffer.from(hex, "hex").map((byte, index) => byte ^ (pad[index] ?? 0));
  return Buffer.from(bytes).toString("hex");
}

export function writeKeyCookies(c: Context, key: string, isHttps: boolean): void {
  const options = cookieOptions(isHttps);
  const pad = randomBytes(KEY_BYTES).toString("hex");
  setCookie(c, KEY_COOKIES.encryptedKey, applyPad(key, pad), options.encryptedKey);
  setCookie(c, KEY_COOKIES.pad, pad, options.pad);
}

/**
 * The app forgets a key by deleting its pad. If the pad is gone, this deletes the key's cookie too.
 */
export function readKeyCookies(c: Context, isHttps: boolean): string | undefined {
  const options = cookieOptions(isHttps);
  const encryptedKey = getCookie(c, KEY_COOKIES.encryptedKey, options.encryptedKey.prefix);
  const pad = getCookie(c, KEY_COOKIES.pad, options.pad.prefix);
  if (encryptedKey && !pad) deleteCookie(c, KEY_COOKIES.encryptedKey, options.encryptedKey);
  return encryptedKey && pad ? applyPad(encryptedKey, pad) : undefined;
}
