// Choosing the server that a phone talks to.
import { API_LEVEL, readInvitation } from "@garbage/protocol";

import { request } from "../api/request";
import { SHARED_KEYS, STORAGE_KEYS } from "../storage/keys";
import type { Device } from "../store/device";
import { readState } from "../store/load";

export type ServerProblem = "malformed" | "insecure" | "unreachable" | "notOurs" | "tooOld";

/** Normalises a typed or pasted server address. The scheme defaults to HTTPS. */
export function tidyAddress(text: string): string | undefined {
  const typed =
    readInvitation(text)?.serverUrl ??
    text.normalize("NFKC").replace(/。/g, ".").replace(/ー/g, "-").trim();
  try {
    const url = new URL(typed.includes("://") ? typed : `https://${typed}`);
    // A user name in an address can make one host pass for another.
    if (!/^https?:$/.test(url.protocol) || url.username || url.password || /\s/.test(typed))
      return undefined;
    return `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, "")}`;
  } catch {
    return undefined;
  }
}

export const isSameServer = (a: string, b: string): boolean => tidyAddress(a) === tidyAddress(b);

/** How a server is named on screen. */
export const serverName = (url: string): string => url.replace(/^https:\/\//, "");

/** Checks that `url` is a server of this app, and new enough. Sends no key or token. */
async function problemAt(device: Device, url: string): Promise<ServerProblem | undefined> {
  let status: number | undefined;
  const health = await request(device.serverAt(url).connection, undefined, (api) => {
    api.use({ onResponse: ({ response }) => void (status = response.status) });
    return api.GET("/health");
  }).catch(() => undefined);
  if (health?.status === "ok") return health.apiLevel >= API_LEVEL ? undefined : "tooOld";
  return status === undefined || status === 429 || status >= 500 ? "unreachable" : "notOurs";
}

/** Checks a typed server address, and returns the URL to store or what is wrong with it. */
export async function checkServer(
  device: Device,
  text: string,
): Promise<{ url: string; problem?: undefined } | { problem: ServerProblem }> {
  const url = tidyAddress(text);
  if (!url) return { problem: "malformed" };
  if (isSameServer(url, device.builtInUrl)) return { url: device.builtInUrl };
  if (!url.startsWith("https:")) return { problem: "insecure" };
  const problem = await problemAt(device, url);
  // An address that was copied from a browser ends in a page of the app, such as /today.
  const root = `https://${new URL(url).host}`;
  if (problem === "notOurs" && url !== root) return checkServer(device, root);
  return problem ? { problem } : { url };
}

/**
 * The previous server's key, session and unsent edits stay stored, in case the user switches back.
 */
export async function switchServer(device: Device, url: string): Promise<void> {
  if (url === device.connection.serverUrl) return;
  const state = await readState(device.serverAt(url));
  await device.sharedStorage.write(SHARED_KEYS.chosenServer, url);
  device.set(state);
}

/** Keeps a code for the Join form, through sign-in and a restart. */
export async function holdInviteCode(device: Device, inviteCode: string): Promise<void> {
  if (device.state.account?.household) return;
  device.set({ inviteCode });
  await device.storage.cache(STORAGE_KEYS.inviteCode, inviteCode);
}

export async function dropInviteCode(device: Device): Promise<void> {
  device.set({ inviteCode: null });
  await device.storage.remove(STORAGE_KEYS.inviteCode);
}
